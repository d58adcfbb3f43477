import re
from functools import lru_cache

from catalog.models import Bottling, BottlingAlias, Brand
from catalog.naming import get_full_name
from catalog.resolution.draft import Draft
from catalog.resolution.imported_index import ImportedIndex
from catalog.resolution.outcomes import Resolution, SkipReason, Status
from catalog.resolution.title_classifier import StarterMatch, TitleClassifier
from catalog.starter_strengths import may_have_several_strengths
from catalog.strength_variants import build_variant_id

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
        self._starter_by_id = {bottling.id: bottling for bottling in starter}
        self._starter_ids_with_stated_abv: set[str] = set()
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
        if isinstance(outcome, StarterMatch):
            return self._resolve_starter_match(outcome)
        return self._resolve_draft(outcome)

    def find_starter_id(self, bottling: Bottling) -> str | None:
        """Return the id that an imported `bottling` matches through the starter catalog, if any."""
        # The stored name says "2023 Release" also for a title that named a special edition.
        name = re.sub(r"(?<=\d{4} )Release\b", "Edition", get_full_name(bottling))
        outcome = self._classify_title(name, f"{bottling.volume_ml}ml", bottling.abv)
        if not isinstance(outcome, StarterMatch):
            return None
        return self._build_match(outcome.bottling.id).catalog_id

    def read_matching_abv(self, title: str, starter: Bottling) -> float | None:
        """Return the ABV that `title` states, if it matches `starter` without a merge."""
        outcome = self._classify_title(title, f"{starter.volume_ml}ml", None)
        if isinstance(outcome, StarterMatch) and outcome.bottling == starter:
            return outcome.stated_abv
        return None

    def save_created_bottlings(self) -> int:
        """Insert the bottlings created since the last call, and return their count."""
        return self._imported_index.save_changes()

    def find_unsplit_ids(self) -> list[str]:
        """Return the bottlings that the caller must split by ABV after saving their sales."""
        # An operator's merge has decided which titles belong to its source and its target.
        merged_ids = {*self._target_ids, *self._target_ids.values()}
        return sorted(self._imported_index.find_unsplit_ids() - merged_ids)

    def find_starter_bottlings_to_check(self) -> list[Bottling]:
        """Return the starter bottlings whose lots may now state more than one strength."""
        catalog_ids = sorted(self._starter_ids_with_stated_abv - self._target_ids.keys())
        bottlings = (self._starter_by_id[catalog_id] for catalog_id in catalog_ids)
        return list(filter(may_have_several_strengths, bottlings))

    def _resolve_starter_match(self, match: StarterMatch) -> Resolution:
        # A price list states the current batch's ABV, and prices the release as a whole.
        if self._can_create and match.stated_abv and match.bottling.abv is None:
            variant_id = build_variant_id(match.bottling.id, match.stated_abv)
            if variant_id in self._imported_index:
                return self._build_match(variant_id)
            self._starter_ids_with_stated_abv.add(match.bottling.id)
        return self._build_match(match.bottling.id)

    def _resolve_draft(self, draft: Draft) -> Resolution:
        if draft.catalog_id in self._starter_by_id:
            if not draft.is_strength_variant:
                # The ids are equal though the attributes disagree: a vintage and a release year.
                return Resolution(Status.SKIPPED, reason=SkipReason.AMBIGUOUS)
            self._starter_ids_with_stated_abv.add(draft.catalog_id)
        catalog_id = self._imported_index.select_id(draft)
        if catalog_id in self._imported_index:
            if self._can_create:
                self._imported_index.record_abv(catalog_id, draft.abv)
            return self._build_match(catalog_id)
        if catalog_id in self._starter_by_id or catalog_id in self._target_ids:
            return Resolution(Status.SKIPPED, reason=SkipReason.AMBIGUOUS)
        if not self._can_create:
            return Resolution(Status.SKIPPED, reason=SkipReason.NOT_IN_CATALOG)
        self._imported_index.create_bottling(draft, catalog_id)
        return Resolution(Status.CREATED, catalog_id)

    def _build_match(self, catalog_id: str) -> Resolution:
        return Resolution(Status.MATCHED, self._target_ids.get(catalog_id, catalog_id))
