from functools import lru_cache

from catalog.models import Bottling, BottlingAlias, Brand
from catalog.resolution.draft import Draft
from catalog.resolution.imported_index import ImportedIndex
from catalog.resolution.outcomes import Resolution, SkippedLotError, SkipReason, Status
from catalog.resolution.title_classifier import TitleClassifier

TITLE_CACHE_SIZE = 10_000


class BottlingResolver:
    """Resolves titles against the catalog as it was at construction, plus what it creates.

    Call `save_created_bottlings` before saving rows that refer to a returned id.
    """

    def __init__(self, *, can_create: bool = True) -> None:
        self._can_create = can_create
        brands = Brand.objects.order_by("name").in_bulk()
        aliases = list(BottlingAlias.objects.all())
        self._target_ids = {alias.id: alias.bottling_id for alias in aliases}
        # A merged bottling still matches its titles, and its alias then redirects them.
        merged = [Bottling(**alias.merged_fields) for alias in aliases if alias.merged_fields]

        starter = list(Bottling.objects.filter(origin=Bottling.Origin.STARTER))
        starter += [bottling for bottling in merged if bottling.origin == Bottling.Origin.STARTER]
        for bottling in starter:
            bottling.brand = brands[bottling.brand_id]
        self._reserved_ids = {bottling.id for bottling in starter} | self._target_ids.keys()
        classifier = TitleClassifier(brands.values(), starter)
        self._classify_title = lru_cache(maxsize=TITLE_CACHE_SIZE)(classifier.classify_title)

        self._imported_index = ImportedIndex()
        imported = Bottling.objects.filter(origin=Bottling.Origin.IMPORTED)
        for catalog_id, abv in imported.values_list("id", "abv").iterator():
            self._imported_index.add_id(catalog_id, abv)
        for bottling in merged:
            if bottling.origin == Bottling.Origin.IMPORTED:
                self._imported_index.add_id(bottling.id, bottling.abv)

    def resolve_title(self, title: str, size: str = "", abv: float | None = None) -> Resolution:
        outcome = self._classify_title(title, size, abv)
        if isinstance(outcome, SkipReason):
            return Resolution(Status.SKIPPED, reason=outcome)
        if isinstance(outcome, Bottling):
            return self._build_match(outcome.id)
        try:
            return self._resolve_draft(outcome)
        except SkippedLotError as error:
            return Resolution(Status.SKIPPED, reason=error.reason)

    def find_starter_id(self, title: str, abv: float | None) -> str | None:
        """Return the id that `title` matches through the starter catalog, if any."""
        outcome = self._classify_title(title, "", abv)
        return self._build_match(outcome.id).catalog_id if isinstance(outcome, Bottling) else None

    def save_created_bottlings(self) -> int:
        """Insert the bottlings created since the last call, and return their count."""
        return self._imported_index.save_changes()

    def _resolve_draft(self, draft: Draft) -> Resolution:
        if catalog_id := self._imported_index.find_id(draft):
            if self._can_create:
                self._imported_index.record_abv(catalog_id, draft.abv)
            return self._build_match(catalog_id)
        if draft.catalog_id in self._reserved_ids:
            # The ids are equal though the attributes disagree, as a vintage and a release year can.
            raise SkippedLotError(SkipReason.AMBIGUOUS)
        if not self._can_create:
            raise SkippedLotError(SkipReason.NOT_IN_CATALOG)
        return Resolution(Status.CREATED, self._imported_index.create_bottling(draft))

    def _build_match(self, catalog_id: str) -> Resolution:
        return Resolution(Status.MATCHED, self._target_ids.get(catalog_id, catalog_id))
