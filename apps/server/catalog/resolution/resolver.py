import html
from collections import defaultdict
from functools import lru_cache

from catalog.drink_type import find_other_drink
from catalog.models import Bottling, BottlingAlias, Brand
from catalog.resolution.brand_finder import BrandFinder
from catalog.resolution.brand_matcher import BrandMatcher, Candidate, select_match
from catalog.resolution.draft import Draft, build_draft
from catalog.resolution.imported_index import ImportedIndex
from catalog.resolution.lot_condition import check_lot_condition
from catalog.resolution.other_drinks import is_other_drink
from catalog.resolution.outcomes import Resolution, SkippedLotError, SkipReason, Status
from catalog.resolution.title import read_title
from catalog.text import clean_text, fold_text

MAX_TITLE_LENGTH = 400
TITLE_CACHE_SIZE = 10_000


class BottlingResolver:
    """Resolves titles against the catalog as it was at construction, plus what it creates.

    Call `save_created_bottlings` before saving rows that refer to a returned id.
    """

    def __init__(self, *, can_create: bool = True) -> None:
        self._can_create = can_create
        self._imported_index = ImportedIndex()
        self._starter_ids: set[str] = set()
        self._starter_bottlings: dict[int, list[Bottling]] = defaultdict(list)
        self._target_ids: dict[str, str] = {}
        self._matchers: dict[int, BrandMatcher] = {}
        brands = Brand.objects.order_by("name").in_bulk()
        self._brand_finder = BrandFinder(brands.values())
        self._load_bottlings(brands)
        self._classify_title = lru_cache(maxsize=TITLE_CACHE_SIZE)(self._classify_uncached_title)

    def resolve_title(self, title: str, size: str = "", abv: float | None = None) -> Resolution:
        outcome = self._classify_title(title, size, abv)
        if isinstance(outcome, Resolution):
            return outcome
        try:
            return self._resolve_draft(outcome)
        except SkippedLotError as error:
            return Resolution(Status.SKIPPED, reason=error.reason)

    def find_starter_id(self, title: str, abv: float | None) -> str | None:
        """Return the id that `title` matches through the starter catalog, if any."""
        outcome = self._classify_title(title, "", abv)
        return outcome.catalog_id if isinstance(outcome, Resolution) else None

    def save_created_bottlings(self) -> int:
        """Insert the bottlings created since the last call, and return their count."""
        return self._imported_index.save_changes()

    def _load_bottlings(self, brands: dict[int, Brand]) -> None:
        bottlings = list(Bottling.objects.filter(origin=Bottling.Origin.STARTER))
        for alias in BottlingAlias.objects.all():
            self._target_ids[alias.id] = alias.bottling_id
            if alias.merged_fields:
                bottlings.append(Bottling(**alias.merged_fields))
        for bottling in bottlings:
            if bottling.origin == Bottling.Origin.STARTER:
                bottling.brand = brands[bottling.brand_id]
                self._starter_bottlings[bottling.brand_id].append(bottling)
                self._starter_ids.add(bottling.id)
            else:
                self._imported_index.add_id(bottling.id, bottling.abv)
        imported = Bottling.objects.filter(origin=Bottling.Origin.IMPORTED)
        for catalog_id, abv in imported.values_list("id", "abv").iterator():
            self._imported_index.add_id(catalog_id, abv)

    def _classify_uncached_title(
        self, title: str, size: str, abv: float | None
    ) -> Resolution | Draft:
        """Decide all that does not depend on imported bottlings, and so can be cached."""
        try:
            return self._match_title(title, size, abv)
        except SkippedLotError as error:
            return Resolution(Status.SKIPPED, reason=error.reason)

    def _match_title(self, text: str, size: str, abv: float | None) -> Resolution | Draft:
        if len(text) + len(size) > MAX_TITLE_LENGTH:
            raise SkippedLotError(SkipReason.TITLE_TOO_LONG)
        text, folded_size = _clean_cell(text), fold_text(_clean_cell(size))
        check_lot_condition(fold_text(text), folded_size)
        branded_title = self._brand_finder.split_title(text)
        if branded_title is None:
            raise _build_unknown_brand_error(text)

        matcher = self._get_matcher(branded_title.brand)
        titles = read_title(branded_title, folded_size, abv)
        candidates: list[Candidate] = []
        for title in titles:
            candidates = matcher.find_candidates(title)
            if entry := select_match(title, candidates) or matcher.find_only_release(title):
                return self._build_match(entry.bottling.id)
            if candidates:
                break
        if branded_title.is_only_mentioned:
            raise _build_unknown_brand_error(text)
        if is_other_drink(title):
            raise SkippedLotError(SkipReason.OTHER_DRINK)
        matcher.check_unambiguous(title, candidates)
        return build_draft(title, candidates)

    def _resolve_draft(self, draft: Draft) -> Resolution:
        if catalog_id := self._imported_index.find_id(draft):
            if self._can_create:
                self._imported_index.record_abv(catalog_id, draft.abv)
            return self._build_match(catalog_id)
        if draft.catalog_id in self._starter_ids or draft.catalog_id in self._target_ids:
            # The ids are equal though the attributes disagree, as a vintage and a release year can.
            raise SkippedLotError(SkipReason.AMBIGUOUS)
        if not self._can_create:
            raise SkippedLotError(SkipReason.NOT_IN_CATALOG)
        return Resolution(Status.CREATED, self._imported_index.create_bottling(draft))

    def _get_matcher(self, brand: Brand) -> BrandMatcher:
        if brand.pk not in self._matchers:
            self._matchers[brand.pk] = BrandMatcher(self._starter_bottlings[brand.pk])
        return self._matchers[brand.pk]

    def _build_match(self, catalog_id: str) -> Resolution:
        return Resolution(Status.MATCHED, self._target_ids.get(catalog_id, catalog_id))


def _build_unknown_brand_error(text: str) -> SkippedLotError:
    is_whisky = find_other_drink(text) is None
    return SkippedLotError(SkipReason.UNKNOWN_BRAND if is_whisky else SkipReason.OTHER_DRINK)


def _clean_cell(text: str) -> str:
    return " ".join(clean_text(html.unescape(text)).split())
