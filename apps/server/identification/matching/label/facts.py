"""The attributes that a label states, each with how firmly it was read."""

from collections.abc import Iterator
from dataclasses import dataclass, field

from rapidfuzz.distance import Indel

from catalog.attributes import Attributes, parse_attributes
from catalog.attributes.age import NUMBER_WORDS
from identification.matching.label.label_text import LabelText, Line
from identification.matching.label.layout import is_adjacent
from identification.matching.vocabulary import KNOWN_WORDS
from identification.matching.words import is_number

AGE_RANGE = range(3, 61)
ABV_RANGE = (35, 73)
# Any other size is a misreading, such as "7cl" for "70cl".
BOTTLE_SIZES_ML = (30, 50, 100, 180, 200, 350, 375, 500, 700, 1000, 1125, 1140, 1500, 1750, 3000)
# Printed beside a number, these words say what it is.
NUMBER_KEYWORDS = frozenset(
    """
    distilled distillation vintage bottled bottling release est estd estb established since founded
    batch cask barrel bottle no proof vol alc edition anniversary
    """.split()  # noqa: SIM905
)
AGE_KEYWORDS = ("years", "aged", "year", "yearsold", "ans", "jahre", "年")
MIN_KEYWORD_SIMILARITY = 0.66
OLD_MEASURES = ("oz", "ounce", "2/3", "quart", "pint", "gradi", "g.l")


@dataclass(frozen=True, slots=True)
class Number:
    """An age or a vintage. `strength` is near 1 if the label says what the number is."""

    value: int
    strength: float
    is_stated: bool
    line: Line


@dataclass(frozen=True)
class LabelFacts:
    attributes: Attributes
    """The whole label's attributes. Prefer the fields below, which discard misreadings."""
    ages: list[Number] = field(default_factory=list)
    vintages: list[Number] = field(default_factory=list)
    abv: float | None = None
    volume_ml: int | None = None
    old_measure: str | None = None
    """The text of a unit that labels dropped by 1990, such as British proof."""
    has_age_keyword: bool = False


def read_facts(text: LabelText) -> LabelFacts:
    lines = sorted(text.lines, key=lambda line: -line.prominence)
    statements = {line: _compose_statement(line, lines) for line in lines}
    # The separator stops a pattern from joining lines that only the sort order made neighbors.
    attributes = parse_attributes("\n|\n".join(statements.values()))
    ages, vintages = [], []
    for line, statement in statements.items():
        if any(is_number(word.text) or word.text in NUMBER_WORDS for word in line.words):
            line_attributes = parse_attributes(statement)
            ages += _read_ages(line, line_attributes, lines)
            vintages += _read_vintages(line, line_attributes)
    abv = attributes.abv
    return LabelFacts(
        attributes=attributes,
        ages=sorted(ages, key=lambda age: -age.strength),
        vintages=sorted(vintages, key=lambda vintage: -vintage.strength),
        abv=abv if abv and ABV_RANGE[0] <= abv <= ABV_RANGE[1] else None,
        volume_ml=attributes.volume_ml if attributes.volume_ml in BOTTLE_SIZES_ML else None,
        old_measure=_find_old_measure(attributes),
        has_age_keyword=any(word.text == "years" for word in text.words),
    )


def _compose_statement(line: Line, lines: list[Line]) -> str:
    """Return the line's text, and for a lone number the keyword that adjoins it."""
    statement = _correct_keywords(line)
    if not _is_lone_number(line):
        return statement
    keyword_lines = [
        other
        for other in lines
        if len(other.words) <= 3
        and not any(is_number(word.text) for word in other.words)
        and NUMBER_KEYWORDS.intersection(word.text for word in other.words)
        and is_adjacent(line.box, other.box)
    ]
    if not keyword_lines:
        return statement
    nearest = min(keyword_lines, key=lambda other: _compute_distance(line, other))
    if nearest.words[0].text in ("proof", "vol", "alc", "anniversary", "release"):
        return f"{statement} {_correct_keywords(nearest)}"
    return f"{_correct_keywords(nearest)} {statement}"


def _correct_keywords(line: Line) -> str:
    """Return the line's text with misread keywords, such as "VEARS", corrected."""
    text = line.text
    for word in reversed(line.words):
        if word.text == word.spelling.text and word.text in KNOWN_WORDS:
            gap = " " if text[word.end : word.end + 1].isalpha() else ""
            text = f"{text[: word.start]}{word.text}{gap}{text[word.end :]}"
    return text


def _read_ages(line: Line, attributes: Attributes, lines: list[Line]) -> Iterator[Number]:
    confidence = line.box.confidence
    if attributes.age_years:
        yield Number(attributes.age_years, confidence, True, line)
        return
    value = _read_numeral(line, attributes)
    if value not in AGE_RANGE or value is None:
        return
    nearby_lines = [other for other in lines if other is line or is_adjacent(line.box, other.box)]
    if any(map(_has_age_keyword, nearby_lines)):
        yield Number(value, confidence, True, line)
    elif len(line.words) <= 2:
        # Ornaments are often read as one digit.
        digit_factor = 0.8 if value >= 10 else 0.4
        size_factor = min(0.3 + line.prominence, 1)
        yield Number(value, digit_factor * size_factor * confidence**2, False, line)


def _read_numeral(line: Line, attributes: Attributes) -> int | None:
    """Return the number of a short line, in digits or in words, if it is no other attribute."""
    words = [word.text for word in line.words if word.text != "the"]
    if len(words) > 4 or attributes.sources or {"no", "n", "th"}.intersection(words):
        return None
    numbers = [word for word in words if is_number(word)]
    if len(numbers) == 1 and numbers[0].isdecimal() and numbers[0][0] != "0":
        return None if "%" in line.text else int(numbers[0])
    return NUMBER_WORDS.get("".join(word for word in words if word not in (*AGE_KEYWORDS, "old")))


def _read_vintages(line: Line, attributes: Attributes) -> Iterator[Number]:
    if attributes.vintage is None:
        return
    if not attributes.sources["vintage"].isdigit():
        yield Number(attributes.vintage, line.box.confidence, True, line)
    elif len(line.words) <= 4:
        strength = 0.8 * min(0.2 + line.prominence, 1) * line.box.confidence**2
        yield Number(attributes.vintage, strength, False, line)


def _has_age_keyword(line: Line) -> bool:
    return len(line.words) <= 4 and any(
        Indel.normalized_similarity(word.spelling.source, keyword) >= MIN_KEYWORD_SIMILARITY
        for word in line.words
        for keyword in AGE_KEYWORDS
        if len(word.spelling.source) >= min(len(keyword), 4)
    )


def _is_lone_number(line: Line) -> bool:
    return all(is_number(word.text) for word in line.words)


def _compute_distance(line: Line, other: Line) -> float:
    return abs(line.box.center_x - other.box.center_x) + abs(line.box.center_y - other.box.center_y)


def _find_old_measure(attributes: Attributes) -> str | None:
    if attributes.is_british_proof and attributes.proof in (65.5, 70, 75, 80):
        return attributes.sources["proof"]
    sources = (attributes.sources.get(name, "") for name in ("volume_ml", "abv"))
    return next((text for text in sources if any(u in text.lower() for u in OLD_MEASURES)), None)
