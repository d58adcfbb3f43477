import html
from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple

from catalog.drink_type import find_other_drink
from catalog.models import Bottling, Brand
from catalog.resolution.brand_finder import BrandedTitle, BrandFinder
from catalog.resolution.brand_matcher import BrandMatcher
from catalog.resolution.candidates import select_match
from catalog.resolution.draft import Draft, build_draft
from catalog.resolution.lot_condition import check_lot_condition
from catalog.resolution.lot_wording import normalize_lot_wording
from catalog.resolution.other_drinks import is_other_drink
from catalog.resolution.outcomes import SkippedLotError, SkipReason
from catalog.resolution.title import read_title
from catalog.text import clean_text, fold_text

MAX_TITLE_LENGTH = 400


class StarterMatch(NamedTuple):
    bottling: Bottling
    stated_abv: float | None


class TitleClassifier:
    """Decides all that depends on the starter catalog alone, and so not on the import order."""

    def __init__(self, brands: Iterable[Brand], starter_bottlings: Iterable[Bottling]) -> None:
        self._brand_finder = BrandFinder(brands)
        self._bottlings_by_brand_id: dict[int, list[Bottling]] = defaultdict(list)
        for bottling in starter_bottlings:
            self._bottlings_by_brand_id[bottling.brand_id].append(bottling)
        self._matchers: dict[int, BrandMatcher] = {}

    def classify_title(
        self, title: str, size: str, abv: float | None
    ) -> StarterMatch | Draft | SkipReason:
        """Return the starter bottling, the bottling to create, or why there is neither."""
        if len(title) + len(size) > MAX_TITLE_LENGTH:
            return SkipReason.TITLE_TOO_LONG
        text, folded_size = _clean_cell(title), _fold_size(size)
        try:
            check_lot_condition(fold_text(text), folded_size)
            for branded_title in self._brand_finder.split_title(text):
                if outcome := self._match_brand(branded_title, folded_size, abv):
                    return outcome
        except SkippedLotError as error:
            return error.reason
        return SkipReason.OTHER_DRINK if find_other_drink(text) else SkipReason.UNKNOWN_BRAND

    def _match_brand(
        self, branded_title: BrandedTitle, folded_size: str, abv: float | None
    ) -> StarterMatch | Draft | None:
        matcher = self._get_matcher(branded_title.brand)
        text = matcher.spelling_corrector.correct_text(branded_title.text)
        titles = read_title(branded_title.brand, text, folded_size, abv, matcher.official_names)
        for title in titles:
            candidates = matcher.find_candidates(title)
            if entry := select_match(title, candidates) or matcher.find_only_release(title):
                return StarterMatch(entry.bottling, title.get_abv())
            if candidates:
                break
        if not branded_title.can_create:
            return None
        if is_other_drink(title):
            raise SkippedLotError(SkipReason.OTHER_DRINK)
        if matcher.lists_several_releases(title):
            raise SkippedLotError(SkipReason.MULTIPLE_BOTTLES)
        matcher.check_unambiguous(title, candidates)
        return build_draft(title, candidates, matcher.has_malt)

    def _get_matcher(self, brand: Brand) -> BrandMatcher:
        if brand.pk not in self._matchers:
            self._matchers[brand.pk] = BrandMatcher(self._bottlings_by_brand_id[brand.pk])
        return self._matchers[brand.pk]


def _clean_cell(text: str) -> str:
    # PostgreSQL cannot store NUL, which the parser also uses to mark consumed text.
    words = clean_text(html.unescape(text)).replace("\x00", " ").split()
    return normalize_lot_wording(" ".join(words))


@lru_cache(maxsize=1024)
def _fold_size(size: str) -> str:
    return fold_text(_clean_cell(size))
