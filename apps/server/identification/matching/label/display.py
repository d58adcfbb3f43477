"""Turns a label's words into a name that a user can read."""

from collections.abc import Iterable

from identification.matching.label.lines import Word
from identification.matching.vocabulary import KNOWN_WORDS

MIN_DISPLAY_QUALITY = 0.8
CERTAIN_CONFIDENCE = 0.99
_LOWER_CASE_WORDS = frozenset({"a", "an", "and", "at", "de", "du", "for", "in", "of", "on", "the"})
_UPPER_CASE_WORDS = frozenset({"ii", "iii", "iv", "vi", "vii", "viii", "ix", "xo", "px", "str"})


def format_words(words: Iterable[Word]) -> str:
    """Return the words in title case, as printed unless their correction is near certain."""
    text = ""
    previous = None
    for word in words:
        is_joined = previous and _is_one_printed_word(previous, word)
        text += ("" if is_joined else " ") + _spell_word(word)
        previous = word
    return " ".join(_capitalize_word(word, index) for index, word in enumerate(text.split()))


def _spell_word(word: Word) -> str:
    is_part_of_compound = word.text != word.spelling.text
    is_corrected = word.quality < 1 and (
        word.text in KNOWN_WORDS
        or (word.quality >= MIN_DISPLAY_QUALITY and word.line.box.confidence < CERTAIN_CONFIDENCE)
    )
    return (
        word.text if is_part_of_compound or is_corrected else word.line.text[word.start : word.end]
    )


def _is_one_printed_word(first: Word, second: Word) -> bool:
    """ "GOLDLABEL" lost a space, but "BLACKBERRY" only happens to contain two catalog words."""
    is_adjacent = first.line is second.line and first.end == second.start
    return is_adjacent and KNOWN_WORDS.isdisjoint((first.text, second.text))


def _capitalize_word(word: str, index: int) -> str:
    if word.lower() in _UPPER_CASE_WORDS:
        return word.upper()
    return word.lower() if index and word.lower() in _LOWER_CASE_WORDS else word.capitalize()
