from functools import lru_cache

from catalog.models import Bottling, BottlingAlias, Brand
from catalog.naming import get_full_name
from catalog.resolution.draft import Draft
from catalog.resolution.imported_index import ImportedIndex
from catalog.resolution.outcomes import Resolution, SkipReason, Status
from catalog.resolution.title_classifier import TitleClassifier

TITLE_CACHE_SIZE = 10_000


class BottlingResolver:
    """Resolves titles against the catalog as it was at construction, plus what it creates.

    Call `save_created_bottlings` before saving rows that refer to a returned id.
    """

    def __init__(self, *, can_create: bool = True) -> None:
        self._can_create = can_create
        brands = Brand.objects.order_by("name").in_bulk()
        aliases = list(BottlingAlias.objects.select_related("bottling"))
        self._target_ids = {alias.id: alias.bottling_id for alias in aliases}
        # A merged bottling still matches its titles, and its alias then redirects them.
        merged = [Bottling(**alias.merged_fields) for alias in aliases if alias.merged_fields]

        starter = list(Bottling.objects.filter(origin=Bottling.Origin.STARTER))
        starter += [bottling for bottling in merged if bottling.origin == Bottling.Origin.STARTER]
        for bottling in starter:
            bottling.brand = brands[bottling.brand_id]
        self._starter_ids = {bottling.id for bottling in starter}
        classifier = TitleClassifier(brands.values(), starter)
        self._classify_title = lru_cache(maxsize=TITLE_CACHE_SIZE)(classifier.classify_title)

        self._imported_index = ImportedIndex()
        imported = Bottling.objects.filter(origin=Bottling.Origin.IMPORTED)
        for catalog_id, abv in imported.values_list("id", "abv").iterator():
            self._imported_index.add_id(catalog_id, abv)
        for alias in aliases:
            if alias.merged_fields.get("origin") == Bottling.Origin.IMPORTED:
                abv = alias.merged_fields["abv"] or alias.bottling.abv
                self._imported_index.add_id(alias.id, abv)

    def resolve_title(self, title: str, size: str = "", abv: float | None = None) -> Resolution:
        outcome = self._classify_title(title, size, abv)
        if isinstance(outcome, SkipReason):
            return Resolution(Status.SKIPPED, reason=outcome)
        if isinstance(outcome, Bottling):
            return self._build_match(outcome.id)
        return self._resolve_draft(outcome)

    def find_starter_id(self, bottling: Bottling) -> str | None:
        """Return the id that an imported `bottling` matches through the starter catalog, if any."""
        size = f"{bottling.volume_ml}ml"
        outcome = self._classify_title(get_full_name(bottling), size, bottling.abv)
        return self._build_match(outcome.id).catalog_id if isinstance(outcome, Bottling) else None

    def save_created_bottlings(self) -> int:
        """Insert the bottlings created since the last call, and return their count."""
        return self._imported_index.save_changes()

    def find_unsplit_ids(self) -> list[str]:
        """Return the bottlings that the caller must split by ABV after saving their sales."""
        # An operator's merge has decided which titles belong to its source and its target.
        merged_ids = {*self._target_ids, *self._target_ids.values()}
        return sorted(self._imported_index.find_unsplit_ids() - merged_ids)

    def _resolve_draft(self, draft: Draft) -> Resolution:
        if draft.catalog_id in self._starter_ids and not draft.is_strength_variant:
            # The ids are equal though the attributes disagree, as a vintage and a release year can.
            return Resolution(Status.SKIPPED, reason=SkipReason.AMBIGUOUS)
        catalog_id = self._imported_index.select_id(draft)
        if catalog_id in self._imported_index:
            if self._can_create:
                self._imported_index.record_abv(catalog_id, draft.abv)
            return self._build_match(catalog_id)
        if catalog_id in self._starter_ids or catalog_id in self._target_ids:
            return Resolution(Status.SKIPPED, reason=SkipReason.AMBIGUOUS)
        if not self._can_create:
            return Resolution(Status.SKIPPED, reason=SkipReason.NOT_IN_CATALOG)
        self._imported_index.create_bottling(draft, catalog_id)
        return Resolution(Status.CREATED, catalog_id)

    def _build_match(self, catalog_id: str) -> Resolution:
        return Resolution(Status.MATCHED, self._target_ids.get(catalog_id, catalog_id))
