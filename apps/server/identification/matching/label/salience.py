"""Rates how much each word of a label looks like part of the whisky's name."""

from statistics import median

from identification.matching.label.label_text import LabelText
from identification.matching.label.lines import Line, Word
from identification.matching.vocabulary import (
    BOILERPLATE_WORDS,
    CASK_TYPE_WORDS,
    FREQUENT_WORDS,
    STOCK_PHRASES,
)
from identification.matching.words import is_number

MAX_NAME_WORD_COUNT = 6
MIN_NAME_CONFIDENCE = 0.85
DESCRIPTION_FACTOR = 0.25
MIN_STOCK_PHRASE_QUALITY = 0.5
# A line that starts with one of these is a statement about the whisky, not its name.
STATEMENT_OPENERS = frozenset(
    "bottled distilled imported produced product selected matured by from with".split()  # noqa: SIM905
)
COMPANY_WORDS = frozenset(
    {
        "distilleries",
        "ltd",
        "lto",
        "co",
        "company",
        "inc",
        "son",
        "sons",
        "importato",
        "imbottigliato",
    }
)


def compute_saliences(text: LabelText, excluded_lines: list[Line]) -> dict[Word, float]:
    """Return 0 to 1 for each word that could be part of a name. Other words are left out."""
    stock_words = {
        word
        for phrase in STOCK_PHRASES
        for reading in text.readings.get(phrase.replace(" ", ""), ())
        if reading.quality >= MIN_STOCK_PHRASE_QUALITY
        for word in reading.words
    }
    typical_prominence = median([line.prominence for line in text.lines] or [0])
    saliences = {}
    for line in text.lines:
        line_factor = 0 if line in excluded_lines else _rate_line(line, typical_prominence)
        for word in line.words:
            if line_factor and word not in stock_words and _is_name_word(word):
                weight = text.lexicon.get_weight(word.text)
                saliences[word] = line_factor * _rate_certainty(word) * weight
    return saliences


def _rate_line(line: Line, typical_prominence: float) -> float:
    words = [word.text for word in line.words]
    if (
        len(words) > MAX_NAME_WORD_COUNT
        or line.box.confidence < MIN_NAME_CONFIDENCE
        or words[0] in STATEMENT_OPENERS
        or not COMPANY_WORDS.isdisjoint(words)
        or not line.prominence
    ):
        return 0
    # Beside a huge brand name, an expression still stands out from the label's small print.
    size = (line.prominence + min(0.6 * line.prominence / max(typical_prominence, 0.01), 1)) / 2
    return min(1.25 * size, 1) * (DESCRIPTION_FACTOR if _is_description(line) else 1)


def _is_description(line: Line) -> bool:
    """Return whether the line is a sentence, such as a tasting note, or describes the cask."""
    return (
        line.text[0].islower()
        or "," in line.text
        or sum(word.islower() and len(word) > 3 for word in line.text.split()) >= 2
        or any(word.text in CASK_TYPE_WORDS for word in line.words)
    )


def _is_name_word(word: Word) -> bool:
    return (
        word.text not in BOILERPLATE_WORDS
        and not is_number(word.text)
        and word.text.isascii()
        and len(word.text) >= 3
        and not any(word.text in frequent_word for frequent_word in FREQUENT_WORDS)
    )


def _rate_certainty(word: Word) -> float:
    legibility = (word.line.box.confidence - MIN_NAME_CONFIDENCE) / (1 - MIN_NAME_CONFIDENCE)
    if word.quality == 1:
        return float(legibility**0.5)
    # An unknown word may be a garbled or cut-off one, above all a short one.
    return legibility**2 * min((len(word.text) - 2) / 3, 1)
