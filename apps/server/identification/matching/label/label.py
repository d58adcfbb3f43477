from collections.abc import Sequence
from dataclasses import dataclass

from catalog.drink_type import find_other_drink
from identification.matching.index.catalog_index import CatalogIndex
from identification.matching.label.facts import LabelFacts, read_facts
from identification.matching.label.label_text import LabelText, Word
from identification.matching.label.names import (
    BottlerReading,
    BrandReading,
    read_bottler,
    read_brands,
)
from identification.matching.vocabulary import (
    BOILERPLATE_WORDS,
    OTHER_DRINK_WORDS,
    WHISKY_PHRASES,
    WHISKY_WORDS,
)
from identification.matching.words import is_number
from identification.text_line import TextLine

MIN_DRINK_WORD_QUALITY = 0.55
MAX_NAME_WORD_COUNT = 6
MIN_NAME_CONFIDENCE = 0.85
MIN_NAME_PROMINENCE = 0.15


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
    other_drink_strength: float

    def get_brand_reading(self, brand_name: str) -> BrandReading | None:
        return next((reading for reading in self.brands if reading.brand.name == brand_name), None)


def read_label(lines: Sequence[TextLine], index: CatalogIndex) -> Label:
    text = LabelText(lines, index.lexicon)
    facts = read_facts(text)
    whisky_readings = [text.find_reading(word) for word in WHISKY_WORDS | WHISKY_PHRASES]
    return Label(
        text=text,
        facts=facts,
        brands=read_brands(text, facts, index),
        bottler=read_bottler(text, facts, index),
        saliences={word: value for word in text.words if (value := _rate_salience(word, text))},
        whisky_strength=max(reading.quality for reading in whisky_readings),
        other_drink_strength=_rate_other_drink(text),
    )


def _rate_salience(word: Word, text: LabelText) -> float:
    line = word.line
    if (
        word.text in BOILERPLATE_WORDS
        or is_number(word.text)
        or not word.text.isascii()
        or len(word.text) < 3
        or len(line.words) > MAX_NAME_WORD_COUNT
        or line.box.confidence < MIN_NAME_CONFIDENCE
        or line.prominence < MIN_NAME_PROMINENCE
    ):
        return 0
    legibility = (line.box.confidence - MIN_NAME_CONFIDENCE) / (1 - MIN_NAME_CONFIDENCE)
    # An unknown word may be a garbled one, so it needs a higher confidence than a known word.
    certainty = legibility**0.5 if word.quality == 1 else legibility**2
    return min(1.5 * line.prominence, 1) * certainty * text.lexicon.get_weight(word.text)


def _rate_other_drink(text: LabelText) -> float:
    """Return 0 to 1: how clearly the label names a drink other than whisky."""
    strength = 0.0
    for line in text.lines:
        words = [word.text for word in line.words if word.quality >= MIN_DRINK_WORD_QUALITY]
        if OTHER_DRINK_WORDS.intersection(words) or find_other_drink(" ".join(words)):
            strength = max(strength, line.box.confidence)
    return strength
