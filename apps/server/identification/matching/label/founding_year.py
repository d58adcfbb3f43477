"""Finds a founding year, which must not support an expression such as Johnnie Walker 1820."""

from catalog.attributes.years import FOUNDING_PATTERN
from identification.matching.label.layout import is_adjacent
from identification.matching.label.lines import Line, Word


def find_founding_years(lines: list[Line]) -> set[Word]:
    return {word for line in lines for word in line.words if _is_founding_year(word, lines)}


def _is_founding_year(word: Word, lines: list[Line]) -> bool:
    if len(word.text) != 4 or not word.text.isdecimal():
        return False
    line = word.line
    if len(line.words) > 1:
        preceding_words = line.words[: line.words.index(word) + 1]
        return _ends_with_founding_year(preceding_words)
    return any(
        len(other.words) == 1
        and is_adjacent(line.box, other.box)
        and _ends_with_founding_year([*other.words, word])
        for other in lines
    )


def _ends_with_founding_year(words: list[Word]) -> bool:
    text = " ".join(word.text for word in words)
    return any(match.end() == len(text) for match in FOUNDING_PATTERN.finditer(text))
