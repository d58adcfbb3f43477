"""A logistic model of whether a word of a label is part of the whisky's name."""

import math
import re
from collections import Counter
from pathlib import Path
from statistics import median

from identification.matching.label.brands import BrandReading
from identification.matching.label.label_text import LabelText
from identification.matching.label.layout import is_adjacent
from identification.matching.label.lines import Line, Word
from identification.matching.label.numbers import has_age_keyword
from identification.matching.log_linear import Features, compute_score, read_weights
from identification.matching.vocabulary import (
    BOILERPLATE_WORDS,
    CASK_TYPE_WORDS,
    COMPANY_WORDS,
    STATEMENT_OPENERS,
    STOCK_PHRASES,
)
from identification.matching.words import is_frequent_fragment, is_number

WEIGHTS_PATH = Path(__file__).with_name("salience_weights.json")
WEIGHTS = read_weights(WEIGHTS_PATH)

MIN_NAME_CONFIDENCE = 0.85
MIN_STOCK_PHRASE_QUALITY = 0.5
MIN_BRAND_PHRASE_QUALITY = 0.5
LONG_WORD_LENGTH = 8
_PUNCTUATION_PATTERN = re.compile(r",|[a-z]{3}[.:] ?[a-z]", re.IGNORECASE)


def compute_saliences(text: LabelText, brand: BrandReading | None) -> dict[Word, float]:
    """Return the probability for each word that could be part of a name."""
    return {
        word: 1 / (1 + math.exp(-compute_score(features, WEIGHTS)))
        for word, features in describe_name_words(text, brand).items()
    }


def describe_name_words(text: LabelText, brand: BrandReading | None) -> dict[Word, Features]:
    """Return the features of each word that could be part of a name. Other words are left out."""
    brand_words = set(brand.evidence.words if brand else ())
    excluded_words = (_find_stock_words(text) | _find_phrase_words(text, brand)) - brand_words
    words = [word for word in text.words if word not in excluded_words and _is_name_word(word)]
    rival_lines = {word.line for word in words if word not in brand_words}
    typical_prominence = max(median([line.prominence for line in text.lines] or [0]), 0.01)
    top_prominence = max([0.01, *(line.prominence for line in rival_lines)])
    counts = Counter(word.text for word in text.words)
    line_features = {
        line: _describe_line(text, line, brand_words)
        | {
            # Beside a huge brand name, an expression still stands out from the small print.
            "above_small_print": min(0.6 * line.prominence / typical_prominence, 1),
            "largest_besides_brand": min(line.prominence / top_prominence, 1),
            "rival_line_count": math.log1p(len(rival_lines)),
        }
        for line in {word.line for word in words}
    }
    return {
        word: line_features[word.line]
        | _describe_word(text, word)
        | {"repeated": counts[word.text] > 1}
        for word in words
    }


def _describe_line(text: LabelText, line: Line, brand_words: set[Word]) -> Features:
    words = [word.text for word in line.words]
    own_words = [word.text for word in line.words if word not in brand_words]
    return {
        "bias": 1,
        "prominence": line.prominence,
        "legibility": (line.box.confidence - MIN_NAME_CONFIDENCE) / (1 - MIN_NAME_CONFIDENCE),
        "word_count": math.log(len(words)),
        "statement": words[0] in STATEMENT_OPENERS or not COMPANY_WORDS.isdisjoint(words),
        "sentence": line.text[0].islower() or bool(_PUNCTUATION_PATTERN.search(line.text)),
        "cask_description": not CASK_TYPE_WORDS.isdisjoint(words),
        "age_statement": has_age_keyword(line),
        "boilerplate_share": sum(w in BOILERPLATE_WORDS for w in words if w != "the") / len(words),
        "beside_brand": any(
            word.line is not line and is_adjacent(line.box, word.line.box) for word in brand_words
        ),
        "shared_expression": text.lexicon.is_shared_expression(own_words),
    }


def _describe_word(text: LabelText, word: Word) -> Features:
    """A word that only one brand uses counts as unknown, as an unlisted bottling's name is."""
    source = word.spelling.source
    if text.lexicon.get_rarity(word.text) < 1:
        return {"corrected": 1 - word.quality}
    return {
        "unknown": 1,
        "unknown_length": min(len(source) / LONG_WORD_LENGTH, 1),
        "odd_letters": text.lexicon.rate_oddity(source),
    }


def _find_stock_words(text: LabelText) -> set[Word]:
    return {
        word
        for phrase in STOCK_PHRASES
        for reading in text.readings.get(phrase.replace(" ", ""), ())
        if reading.quality >= MIN_STOCK_PHRASE_QUALITY
        for word in reading.words
    }


def _find_phrase_words(text: LabelText, brand: BrandReading | None) -> set[Word]:
    """Return the words of the mottos, signatures and addresses that the brand always prints."""
    return {
        word
        for phrase in (brand.brand.phrases if brand else ())
        if text.find_name(phrase).quality >= MIN_BRAND_PHRASE_QUALITY
        for word in text.find_occurrences(phrase)
    }


def _is_name_word(word: Word) -> bool:
    return (
        word.line.box.confidence >= MIN_NAME_CONFIDENCE
        and word.text not in BOILERPLATE_WORDS
        and not is_number(word.text)
        and word.text.isascii()
        and len(word.text) >= 3
        and not is_frequent_fragment(word.text)
    )
