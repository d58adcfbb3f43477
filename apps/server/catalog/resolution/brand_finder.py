"""Finds the brand that a title is about."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from catalog.attributes import parse_attributes
from catalog.attributes.smws_code import get_smws_brand_name
from catalog.models import Brand
from catalog.phrase_index import PhraseIndex
from catalog.resolution.outcomes import SkippedLotError, SkipReason
from catalog.terms import build_terms
from catalog.text import compact_text, find_tokens, fold_text

# Auction houses put a series, a buyer or the malts of a blend after this separator.
SUBTITLE_SEPARATOR = " / "

_UNDISCLOSED_PATTERN = re.compile(
    r"(?:an? )?(?:(?:secret|unnamed) )?(?P<region>speyside|islay|orkney|highland|lowland)"
    r"(?: single malt| distillery)?(?= [\d(])"
)
_LIST_SEPARATOR_PATTERN = re.compile(r"(?:&|\+|\b(?:and|with|plus)) *(?:the *)?$", re.IGNORECASE)
_CASK_SOURCE_PATTERN = re.compile(r" (?:(?:casks?|barrels?)(?: finish|$)|finish)")


@dataclass(frozen=True, slots=True)
class BrandedTitle:
    brand: Brand
    text: str
    """The title without the names of the brand and its parent."""
    can_create: bool = True
    """False if the brand is uncertain, so that only a full match can confirm it."""


@dataclass(frozen=True, slots=True)
class BrandMention:
    brand: Brand
    start: int
    end: int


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

    def split_title(self, title: str) -> list[BrandedTitle]:
        """Return the brands to try, in order. Raise SkippedLotError if the title lists several."""
        folded_title = fold_text(title)
        mentions = self._find_mentions(folded_title)
        if smws_brand := self._find_smws_brand(title, folded_title):
            return [BrandedTitle(smws_brand, _remove_brand(title, mentions, smws_brand))]

        for index, mention in enumerate(mentions):
            if not _has_own_words(title[: mention.start], mention.brand):
                return _split_at_brand(title, mentions[index:])

        if undisclosed_title := self._split_undisclosed_title(title, folded_title):
            return [undisclosed_title]
        # Other words come first, which may be part of the name, as in "Black Bowmore".
        return [
            BrandedTitle(mention.brand, _remove_brand(title, mentions, mention.brand), False)
            for mention in mentions[:1]
        ]

    def _find_mentions(self, folded_title: str) -> list[BrandMention]:
        tokens = find_tokens(folded_title)
        mentions = (
            BrandMention(match.value, tokens[match.start][1], tokens[match.end - 1][2])
            for match in self._index.find_phrases([token for token, _, _ in tokens])
        )
        return [mention for mention in mentions if not _names_cask(folded_title, mention)]

    def _find_smws_brand(self, title: str, folded_title: str) -> Brand | None:
        if "smws" not in folded_title and "society" not in folded_title:
            return None
        smws_code = parse_attributes(title).smws_code
        return self._brands_by_name.get(get_smws_brand_name(smws_code or "") or "")

    def _split_undisclosed_title(self, title: str, folded_title: str) -> BrandedTitle | None:
        """Handle an independent bottling that names a region in place of its distillery."""
        match = _UNDISCLOSED_PATTERN.match(folded_title)
        if match is None or parse_attributes(title).bottler is None:
            return None
        brand = self._brands_by_name.get(f"Undisclosed {match['region'].title()}")
        return BrandedTitle(brand, title[match.end() :].strip()) if brand else None


def _split_at_brand(title: str, mentions: list[BrandMention]) -> list[BrandedTitle]:
    first, *others = mentions
    others = [other for other in others if SUBTITLE_SEPARATOR not in title[: other.start]]
    if any(_is_second_bottle(title, first, other) for other in others):
        raise SkippedLotError(SkipReason.MULTIPLE_BOTTLES)
    brands = [first.brand]
    # "Suntory Yamazaki" is a Yamazaki, unless the parent has the name: "Loch Lomond Inchmoan".
    if others and _is_parent(first.brand, others[0].brand):
        brands.append(others[0].brand)
    return [
        BrandedTitle(brand, _remove_brand(title, mentions, brand), can_create=brand is brands[-1])
        for brand in brands
    ]


def _remove_brand(title: str, mentions: list[BrandMention], brand: Brand) -> str:
    own_mentions = [mention for mention in mentions if mention.brand is brand]
    parent_mentions = [mention for mention in mentions if _is_parent(mention.brand, brand)]
    for mention in own_mentions[:1] + parent_mentions:
        title = title[: mention.start].ljust(mention.end) + title[mention.end :]
    return title.strip()


def _has_own_words(prefix: str, brand: Brand) -> bool:
    """Return whether `prefix` holds more than attributes, a bottler and the brand's parent."""
    if not prefix:
        return False
    words = parse_attributes(prefix).words
    if compact_text(brand.distillery) == "".join(words):
        return False
    return bool(build_terms(words, brand.country).distinctive)


def _names_cask(folded_title: str, mention: BrandMention) -> bool:
    """Return whether the brand only supplied the cask, as in "Laphroaig Cask Finish"."""
    prefix = folded_title[: mention.start]
    if prefix.endswith(("ex-", " ex ")):
        return True
    return prefix not in ("", "the ") and bool(
        _CASK_SOURCE_PATTERN.match(folded_title, mention.end)
    )


def _is_second_bottle(title: str, first: BrandMention, mention: BrandMention) -> bool:
    """Return whether `mention` starts another item: "Ardbeg 10 & Oban", "Ardbeg-1975 Oban-1977"."""
    if _LIST_SEPARATOR_PATTERN.search(title, 0, mention.start):
        bottler_source = parse_attributes(title).sources.get("bottler", "")
        return title[mention.start : mention.end] not in bottler_source
    before, after = title[first.end : mention.start], title[mention.end :]
    earlier, later = parse_attributes(before), parse_attributes(after)
    if earlier.age_years and later.age_years:
        return True
    if earlier.vintage and after.startswith(f"-{later.vintage}"):
        return True
    # A comma also precedes an owner or an origin, but no name of a release follows those.
    if not before.rstrip().endswith((",", ";")) or _is_parent(mention.brand, first.brand):
        return False
    return _has_own_words(after.partition(",")[0], mention.brand)


def _is_parent(parent: Brand, brand: Brand) -> bool:
    return brand.distillery == parent.name and parent is not brand
