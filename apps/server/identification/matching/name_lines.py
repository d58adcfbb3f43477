"""Selects the lines and words of a label that form a name which the catalog lacks."""

import math

from catalog.attributes.age import NUMBER_WORDS
from identification.matching.label.label import Label
from identification.matching.label.layout import is_adjacent
from identification.matching.label.lines import Line, Word
from identification.matching.label.spelling import MIN_CORRECTION_QUALITY
from identification.matching.vocabulary import (
    BOILERPLATE_WORDS,
    FREQUENT_WORDS,
    HEADING_WORDS,
    REGION_WORDS,
)
from identification.matching.words import is_number

MIN_UNKNOWN_WORD_CONFIDENCE = 0.95
MAX_FRAGMENT_LENGTH = 3
MAX_UNKNOWN_WORD_ODDITY = 0.6
# Further lines join the expression if they reach this share of the first line's salience.
MIN_SALIENCE_SHARE = 0.45
# A line that continues a selected one, in lettering of similar height, needs less salience.
CONTINUATION_FACTOR = 0.5
MIN_TITLE_HEIGHT_RATIO = 0.7
MAX_SHORT_NAME_WORD_COUNT = 3
MAX_EXPRESSION_LINE_COUNT = 3
MAX_EXPRESSION_WORD_COUNT = 7


def select_expression_words(
    label: Label, named_words: set[Word], min_salience: float
) -> tuple[Word, ...]:
    """Return the words of the most name-like lines, in reading order."""
    age_words = {
        word for age in label.facts.ages for word in age.line.words if word.text in NUMBER_WORDS
    }
    named_words = named_words | age_words
    saliences = rate_lines(label, named_words)
    min_salience = max(min_salience, MIN_SALIENCE_SHARE * max(saliences.values(), default=0))
    selected: dict[Line, tuple[Word, ...]] = {}
    for line in sorted(saliences, key=lambda line: -saliences[line]):
        garbled_words = {word for word in line.words if _is_garbled(label, word)}
        words = select_name_words(label, line, named_words | garbled_words)
        previous_texts = [word.text for words in selected.values() for word in words]
        is_repeated = any(word.text in "".join(previous_texts) for word in words[:1])
        is_continuation = any(_is_same_title(line, other) for other in selected)
        if (
            saliences[line] >= min_salience * (CONTINUATION_FACTOR if is_continuation else 1)
            and not is_repeated
            and (is_continuation or not HEADING_WORDS.issuperset(word.text for word in words))
            and len(selected) < MAX_EXPRESSION_LINE_COUNT
            and len(previous_texts) + len(words) <= MAX_EXPRESSION_WORD_COUNT
        ):
            selected[line] = words
    return tuple(word for line in label.text.lines for word in selected.get(line, ()))


def _is_same_title(line: Line, other: Line) -> bool:
    heights = (line.box.height, other.box.height)
    is_similar = min(heights) >= MIN_TITLE_HEIGHT_RATIO * max(heights)
    return is_similar and is_adjacent(line.box, other.box)


def _is_garbled(label: Label, word: Word) -> bool:
    if is_number(word.text) or word.quality == 1:
        return False
    if len(word.spelling.source) <= MAX_FRAGMENT_LENGTH:
        return len(word.line.words) == 1
    if word.quality >= MIN_CORRECTION_QUALITY:
        return False
    is_odd = label.text.lexicon.rate_oddity(word.text) > MAX_UNKNOWN_WORD_ODDITY
    return is_odd or word.line.box.confidence < MIN_UNKNOWN_WORD_CONFIDENCE


def rate_lines(label: Label, named_words: set[Word]) -> dict[Line, float]:
    """Return each line's salience, to which a long line's many words add little."""
    saliences: dict[Line, float] = {}
    for word, salience in label.saliences.items():
        if word not in named_words and not _is_heading(word.line, named_words):
            saliences[word.line] = math.hypot(saliences.get(word.line, 0), salience)
    return saliences


def _is_heading(line: Line, named_words: set[Word]) -> bool:
    return ":" in line.text or HEADING_WORDS.issuperset(
        word.text for word in line.words if word not in named_words and not is_number(word.text)
    )


def select_name_words(label: Label, line: Line, named_words: set[Word]) -> tuple[Word, ...]:
    """Keep the boilerplate of a short name, such as "Full Proof" or "Distiller's Select"."""
    words = tuple(word for word in line.words if word not in named_words)
    texts = [word.text for word in words]
    is_short_name = (
        len(line.words) == len(words) <= MAX_SHORT_NAME_WORD_COUNT
        and all(text.isascii() and text.isalpha() and len(text) > 1 for text in texts)
        and FREQUENT_WORDS.isdisjoint(set(texts) - REGION_WORDS)
    )
    if is_short_name or label.text.lexicon.is_shared_expression(texts):
        return words
    return trim_line(line, named_words)


def trim_line(line: Line, named_words: set[Word]) -> tuple[Word, ...]:
    """Return the line from its first to its last word that can be part of a name."""
    words = [word for word in line.words if word not in named_words and word.text.isascii()]
    indexes = [
        index
        for index, word in enumerate(words)
        if word.text not in BOILERPLATE_WORDS and not is_number(word.text) and len(word.text) > 1
    ]
    return tuple(words[indexes[0] : indexes[-1] + 1]) if indexes else ()
