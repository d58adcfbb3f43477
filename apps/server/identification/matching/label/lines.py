"""OCR lines as corrected words."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from catalog.text import clean_text, fold_text
from identification.matching.index.lexicon import Lexicon
from identification.matching.label.layout import compute_prominences
from identification.matching.label.spelling import Spelling, correct_words
from identification.matching.vocabulary import KNOWN_WORDS
from identification.matching.words import find_words
from identification.text_line import TextLine

# These bound the time that a page of text takes.
MAX_LINE_COUNT = 60
MAX_LINE_LENGTH = 100
_SHORT_WORD_PATTERN = re.compile(r"\b(?=[01]*[A-Za-z])[A-Za-z01]{2,4}\b")
_ONE_PATTERN = re.compile(r"\b[Il](?=\d(?!\d))")
_ZERO_PATTERN = re.compile(r"(?<=\b\d)O(?=$| |Y|TH)")


@dataclass(frozen=True, slots=True, eq=False)
class Word:
    text: str
    spelling: Spelling
    line: "Line"
    start: int
    end: int
    """`start` and `end` index `line.text`."""

    @property
    def quality(self) -> float:
        return self.spelling.qualities.get(self.spelling.text, 0)


@dataclass(frozen=True, slots=True, eq=False)
class Line:
    box: TextLine
    text: str
    prominence: float
    words: list[Word]


def create_lines(text_lines: Sequence[TextLine], lexicon: Lexicon) -> list[Line]:
    boxes = sorted(text_lines, key=lambda box: -box.height)[:MAX_LINE_COUNT]
    boxes.sort(key=lambda box: box.center_y)
    lines = [
        Line(box, _fix_lookalikes(clean_text(box.text)[:MAX_LINE_LENGTH]), prominence, [])
        for box, prominence in zip(boxes, compute_prominences(boxes), strict=True)
    ]
    tokens_by_line = {line: find_words(fold_text(line.text)) for line in lines}
    sources = {source for tokens in tokens_by_line.values() for source, _, _ in tokens}
    spellings_by_source = correct_words(sources, lexicon)
    for line, tokens in tokens_by_line.items():
        for source, start, token_end in tokens:
            spellings = spellings_by_source[source]
            for spelling in spellings:
                end = token_end if spelling is spellings[-1] else start + len(spelling.source)
                chosen = spelling.limit_correction(line.box.confidence)
                for text in lexicon.split_compound(chosen.text):
                    line.words.append(Word(text, chosen, line, start, end))
                start = end
    return [line for line in lines if line.words]


def _fix_lookalikes(text: str) -> str:
    """Read "I2" as "12" and "1O" as "10", but "01d" as "old" and "N0" as "No"."""
    text = _SHORT_WORD_PATTERN.sub(_restore_letters, text)
    return _ZERO_PATTERN.sub("0", _ONE_PATTERN.sub("1", text))


def _restore_letters(match: re.Match[str]) -> str:
    word = match[0].replace("0", "o").replace("1", "l")
    return word if word.lower() in KNOWN_WORDS else match[0]
