import re
from collections.abc import Iterable
from dataclasses import dataclass

from catalog.attributes import parse_attributes
from catalog.attributes.smws_code import get_smws_brand_name
from catalog.models import Brand
from catalog.phrase_index import PhraseIndex, PhraseMatch
from catalog.resolution.outcomes import SkippedLotError, SkipReason
from catalog.terms import build_terms
from catalog.text import compact_text, find_tokens, fold_text

_UNDISCLOSED_PATTERN = re.compile(
    r"(?:an? )?(?:(?:secret|unnamed) )?(?P<region>speyside|islay|orkney|highland|lowland)"
    r"(?: single malt| distillery)?(?= [\d(])"
)
_LIST_SEPARATOR_PATTERN = re.compile(r"(?:&|\+|\band) *(?:the *)?$", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class BrandedTitle:
    brand: Brand
    text: str
    """The title without the names of the brand and its parent."""
    is_only_mentioned: bool = False
    """Other words come first: a name ("Black Bowmore") or another brand that used its casks."""


class BrandFinder:
    def __init__(self, brands: Iterable[Brand]) -> None:
        self._brands_by_name = {brand.name: brand for brand in brands}
        self._index = PhraseIndex[Brand]()
        for brand in self._brands_by_name.values():
            self._index.add_phrase(brand.name, brand)
        for brand in self._brands_by_name.values():
            # One house writes "Blanton's" and another "Blanton".
            for name in [*brand.aliases, brand.name.removesuffix("'s"), f"{brand.name}s"]:
                self._index.add_phrase(name, brand)

    def split_title(self, title: str) -> BrandedTitle | None:
        folded_title = fold_text(title)
        tokens = find_tokens(folded_title)
        matches = list(self._index.find_phrases([token for token, _, _ in tokens]))
        spans = [(tokens[match.start][1], tokens[match.end - 1][2]) for match in matches]
        brand = self._find_smws_brand(title, folded_title) or _find_leading_brand(
            title, matches, spans
        )
        is_only_mentioned = brand is None
        if brand is None:
            undisclosed_title = self._split_undisclosed_title(title, folded_title)
            if undisclosed_title or not matches:
                return undisclosed_title
            brand = matches[0].value

        has_own_name = False
        for match, (start, end) in zip(matches, spans, strict=True):
            if has_own_name and _is_second_bottle(title, start, end):
                raise SkippedLotError(SkipReason.MULTIPLE_BOTTLES)
            if (match.value is brand and not has_own_name) or _is_parent(match.value, brand):
                title = title[:start] + " " * (end - start) + title[end:]
            has_own_name |= match.value is brand
        return BrandedTitle(brand, title.strip(), is_only_mentioned)

    def _split_undisclosed_title(self, title: str, folded_title: str) -> BrandedTitle | None:
        """Handle an independent bottling that names a region in place of its distillery."""
        match = _UNDISCLOSED_PATTERN.match(folded_title)
        if match is None or parse_attributes(title).bottler is None:
            return None
        brand = self._brands_by_name.get(f"Undisclosed {match['region'].title()}")
        return BrandedTitle(brand, title[match.end() :].strip()) if brand else None

    def _find_smws_brand(self, title: str, folded_title: str) -> Brand | None:
        if "smws" not in folded_title and "society" not in folded_title:
            return None
        smws_code = parse_attributes(title).smws_code
        return self._brands_by_name.get(get_smws_brand_name(smws_code or "") or "")


def _find_leading_brand(
    title: str, matches: list[PhraseMatch[Brand]], spans: list[tuple[int, int]]
) -> Brand | None:
    for index, match in enumerate(matches):
        prefix = title[: spans[index][0]]
        if prefix and _has_own_words(prefix, match.value):
            continue
        # "Suntory Yamazaki" and "Bruichladdich Octomore" start with the parent brand.
        later_brands = (later.value for later in matches[index + 1 : index + 2])
        if " / " in title[: spans[min(index + 1, len(spans) - 1)][0]]:
            return match.value
        return next(
            (brand for brand in later_brands if _is_parent(match.value, brand)), match.value
        )
    return None


def _has_own_words(prefix: str, brand: Brand) -> bool:
    """Return whether `prefix` holds more than attributes, a bottler and the brand's parent."""
    words = parse_attributes(prefix).words
    if compact_text(brand.distillery) == "".join(words):
        return False
    return bool(build_terms(words, brand.country).distinctive)


def _is_second_bottle(title: str, start: int, end: int) -> bool:
    """Return whether the brand at this span is listed, as in "Ardbeg 10 & Laphroaig 10"."""
    if not _LIST_SEPARATOR_PATTERN.search(title, 0, start) or " / " in title[:start]:
        return False
    return title[start:end] not in parse_attributes(title).sources.get("bottler", "")


def _is_parent(parent: Brand, brand: Brand) -> bool:
    return brand.distillery == parent.name and parent is not brand
