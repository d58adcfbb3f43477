import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from identification.matching.index.catalog_index import CatalogIndex
from identification.matching.index.entry import BrandEntry
from identification.matching.label.bottlers import BottlerReading, read_bottler
from identification.matching.label.brands import BrandReading, read_brands
from identification.matching.label.drink import Drink, classify_drink, rate_whisky
from identification.matching.label.facts import LabelFacts, read_facts
from identification.matching.label.label_text import LabelText
from identification.matching.label.lines import Word
from identification.matching.label.origin import PHRASES_BY_COUNTRY, PHRASES_BY_REGION, read_origins
from identification.matching.label.salience import compute_saliences
from identification.matching.vocabulary import BRANDS_BY_OWNER
from identification.matching.words import split_name
from identification.text_line import TextLine

FULLY_READ_WORD_COUNT = 15
CLEAR_BRAND_STRENGTH = 0.65
_CASK_DETAIL_PATTERN = re.compile(
    r"\d\d[./]\d\d[./](?:19|20)\d\d|(?:19|20)\d\d[./]\d\d[./]\d\d|\d\d ?bottles", re.IGNORECASE
)
MIN_SINGLE_CASK_QUALITY = 0.8
RYE_PHRASES = ("straightrye", "ryewhiskey", "ryewhisky", "100rye")
MIN_RYE_QUALITY = 0.8


@dataclass(frozen=True)
class Label:
    """Everything read from one photo."""

    text: LabelText
    facts: LabelFacts
    brands: list[BrandReading]
    bottler: BottlerReading | None
    saliences: dict[Word, float]
    """For each word that could be part of a name, 0 to 1: how much it looks like one."""
    whisky_strength: float
    drink: Drink
    countries: dict[str, float]
    regions: dict[str, float]

    @cached_property
    def completeness(self) -> float:
        """1 if so much text is legible that a printed age or expression would have been read."""
        return min(len(self.text.words) / FULLY_READ_WORD_COUNT, 1)

    @cached_property
    def has_clear_brand(self) -> bool:
        return bool(self.brands) and self.brands[0].strength >= CLEAR_BRAND_STRENGTH

    @cached_property
    def is_single_cask(self) -> bool:
        return self.text.find_reading("singlecask").quality >= MIN_SINGLE_CASK_QUALITY

    @cached_property
    def is_rye(self) -> bool:
        qualities = [self.text.find_reading(phrase).quality for phrase in RYE_PHRASES]
        return max(qualities) >= MIN_RYE_QUALITY and not self.text.find_reading("bourbon").quality

    @cached_property
    def has_cask_details(self) -> bool:
        """Whether it prints a full date or a bottle count, as no core range's front label does."""
        return any(_CASK_DETAIL_PATTERN.search(line.text) for line in self.text.lines)

    def find_independent_bottler(
        self, brand: BrandEntry, explained_words: set[Word]
    ) -> BottlerReading | None:
        """Return the bottler, unless it owns `brand` or its name is part of the whisky's own."""
        bottler = self.bottler
        if bottler is None or _is_owner(bottler, brand):
            return None
        words = bottler.evidence.words
        return None if words and explained_words.issuperset(words) else bottler

    def get_brand_reading(self, brand_name: str) -> BrandReading | None:
        return next((reading for reading in self.brands if reading.brand.name == brand_name), None)


def read_label(lines: Sequence[TextLine], index: CatalogIndex) -> Label:
    text = LabelText(lines, index.lexicon)
    facts = read_facts(text.lines)
    bottler = read_bottler(text, facts, index)
    brands = read_brands(text, facts, index)
    if bottler and brands and _is_misread_brand(bottler, brands[0].brand):
        bottler = None
    bottler_words = set(bottler.evidence.words if bottler else ())
    brands = [
        reading for reading in brands if not _is_part_of_bottler(text, reading, bottler_words)
    ]
    whisky_strength = rate_whisky(text)
    main_brand = brands[0] if brands else None
    saliences = compute_saliences(text, main_brand)
    if main_brand and bottler and _is_owner(bottler, main_brand.brand):
        saliences = {word: value for word, value in saliences.items() if word not in bottler_words}
    return Label(
        text=text,
        facts=facts,
        brands=brands,
        bottler=bottler,
        saliences=saliences,
        whisky_strength=whisky_strength,
        drink=classify_drink(text, whisky_strength, main_brand),
        countries=read_origins(text, PHRASES_BY_COUNTRY),
        regions=read_origins(text, PHRASES_BY_REGION),
    )


def _is_misread_brand(bottler: BottlerReading, brand: BrandEntry) -> bool:
    """The cut-off "LENSCO" on a Glen Scotia box is not the bottler Glenscoma."""
    letters = "".join(word.spelling.source for word in bottler.evidence.words)
    names = ("".join(split_name(name)) for name in (brand.name, *brand.phrases))
    return bottler.evidence.quality < 1 and any(letters in name for name in names)


def _is_part_of_bottler(text: LabelText, reading: BrandReading, bottler_words: set[Word]) -> bool:
    """ "Hunter Laing" is no reading of Canadian Hunter, nor "Gordon & MacPhail" of MacPhail's."""
    if reading.evidence.is_phrase:
        return (
            text.find_occurrences(reading.brand.name).union(reading.evidence.words) < bottler_words
        )
    return not bottler_words.isdisjoint(reading.evidence.words)


def _is_owner(bottler: BottlerReading, brand: BrandEntry) -> bool:
    return brand.name in BRANDS_BY_OWNER.get(bottler.name, ())
