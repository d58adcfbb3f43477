"""Finds the name in "Distilled at … Distillery", which independent labels print small."""

from collections.abc import Iterator

from identification.matching.label.layout import is_continued_by
from identification.matching.label.lines import Line, Word

OPENING_WORDS = ("distilled", "at")
CLOSING_WORD = "distillery"
MAX_NAME_WORD_COUNT = 3


def find_distillery_names(lines: list[Line]) -> Iterator[tuple[Word, ...]]:
    """Yield the words after "distilled at", and a line that stands above "distillery"."""
    for line in lines:
        texts = tuple(word.text for word in line.words)
        if texts == OPENING_WORDS:
            runs = [other.words for other in lines if is_continued_by(line.box, other.box)]
        elif texts[: len(OPENING_WORDS)] == OPENING_WORDS:
            runs = [line.words[len(OPENING_WORDS) :]]
        elif texts == (CLOSING_WORD,):
            runs = [other.words for other in lines if is_continued_by(other.box, line.box)]
        else:
            continue
        for run in runs:
            words = tuple(word for word in run if word.text not in ("the", CLOSING_WORD))
            if 0 < len(words) <= MAX_NAME_WORD_COUNT:
                yield words
