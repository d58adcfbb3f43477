"""The attributes that a label states, each with how firmly it was read."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from django.utils import timezone
from rapidfuzz.distance import Indel

from catalog.attributes import Attributes, parse_attributes
from catalog.attributes.age import NUMBER_WORDS
from identification.matching.label.label_text import LabelText, Line
from identification.matching.label.layout import is_adjacent
from identification.matching.vocabulary import KNOWN_WORDS
from identification.matching.words import is_number

AGE_RANGE = range(3, 61)
COMMON_AGES = (10, 12, 15, 18, 21, 25, 30)
# Few labels state a lower age: it is more often a numeral that lost a digit.
MIN_LIKELY_AGE = 6
MIN_LIKELY_STRENGTH = 0.4
YEAR_PATTERN = re.compile(r"19[3-9][0-9]|20[0-9][0-9]")
ABV_RANGE = (35, 73)
# Any other size is a misreading, such as "7cl" for "70cl".
BOTTLE_SIZES_ML = (30, 50, 100, 180, 200, 350, 375, 500, 700, 1000, 1125, 1140, 1500, 1750, 3000)
# Printed beside a number, these words say what it is.
KEYWORD_LINE_PATTERN = re.compile(
    r"(?:(?:date of |year of )?(?:distilled|distillation|vintage|bottled|filled)(?: in| on| date)?"
    r"|(?:date of )bottling|bottling date|est[bd]?|established|since|founded"
    r"|(?:batch|(?:cask|barrel|bottle) (?:no|number))(?: no)?)|(?P<unit>proof|vol|alc vol)"
)
AGE_KEYWORDS = ("years", "aged", "yearsold", "agedyears", "ans", "jahre")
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
    age_keyword_lines: list[Line] = field(default_factory=list)


def read_facts(text: LabelText) -> LabelFacts:
    lines = sorted(text.lines, key=lambda line: -line.prominence)
    statements = {line: _compose_statement(line, lines) for line in lines}
    # The separator stops a pattern from joining lines that only the sort order made neighbors.
    attributes = parse_attributes("\n|\n".join(statements.values()))
    ages: list[Number] = []
    vintages: list[Number] = []
    for line, statement in statements.items():
        if any(is_number(word.text) or word.text in NUMBER_WORDS for word in line.words):
            line_attributes = parse_attributes(statement)
            ages += _read_ages(line, line_attributes, lines)
            vintages += _read_vintages(line, line_attributes, attributes)
    ages.sort(key=lambda age: -age.strength)
    if ages and ages[0].strength >= MIN_LIKELY_STRENGTH:
        ages[0], vintages = _reconcile_years(ages[0], vintages, text)
    abv = attributes.abv
    return LabelFacts(
        attributes=attributes,
        ages=ages,
        vintages=sorted(vintages, key=lambda vintage: -vintage.strength),
        abv=abv if abv and ABV_RANGE[0] <= abv <= ABV_RANGE[1] else None,
        volume_ml=attributes.volume_ml if attributes.volume_ml in BOTTLE_SIZES_ML else None,
        old_measure=_find_old_measure(attributes),
        age_keyword_lines=[line for line in lines if _has_age_keyword(line)],
    )


def _reconcile_years(
    age: Number, vintages: list[Number], text: LabelText
) -> tuple[Number, list[Number]]:
    """Two years that lie the age apart confirm the age, and the earlier one is the vintage."""
    lines = {int(word.text): word.line for word in text.words if YEAR_PATTERN.fullmatch(word.text)}
    for year, line in lines.items():
        if year + age.value in lines or year + age.value + 1 in lines:
            return Number(age.value, 1, True, age.line), [Number(year, 1, True, line)]
    # A year too recent for the age is the year of bottling.
    last_vintage = timezone.now().year - age.value
    return age, [vintage for vintage in vintages if vintage.value <= last_vintage]


def _compose_statement(line: Line, lines: list[Line]) -> str:
    """Return the line's text, and for a lone number the keyword that adjoins it."""
    statement = _correct_keywords(line)
    if not all(is_number(word.text) for word in line.words) or _is_beside_age_keyword(line, lines):
        return statement
    neighbors = [other for other in lines if is_adjacent(line.box, other.box)]
    for other in sorted(neighbors, key=lambda other: _compute_distance(line, other)):
        match = KEYWORD_LINE_PATTERN.fullmatch(" ".join(word.text for word in other.words))
        if match:
            return f"{statement} {match[0]}" if match["unit"] else f"{match[0]} {statement}"
    return statement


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
    if _is_beside_age_keyword(line, lines):
        yield Number(value, confidence * (1 if value >= MIN_LIKELY_AGE else 0.5), True, line)
    elif len(line.words) <= 2:
        # Ornaments are often read as one digit.
        digit_factor = 0.9 if value in COMMON_AGES else 0.7 if 10 <= value < 40 else 0.3
        size_factor = min(0.3 + line.prominence + 0.4 * any(map(_has_age_keyword, lines)), 1)
        yield Number(value, digit_factor * size_factor * confidence**2, False, line)


def _read_numeral(line: Line, attributes: Attributes) -> int | None:
    """Return the number of a short line, in digits or in words, if it is no other attribute."""
    words = [word.text for word in line.words if word.text != "the"]
    if len(words) > 4 or attributes.sources or {"no", "n", "th"}.intersection(words):
        return None
    numbers = [word.lstrip("0") for word in words if is_number(word)]
    if len(numbers) == 1 and numbers[0].isdecimal():
        return None if re.search(r"[%#]|^0", line.text) else int(numbers[0])
    return NUMBER_WORDS.get("".join(word for word in words if word not in (*AGE_KEYWORDS, "old")))


def _read_vintages(line: Line, attributes: Attributes, label: Attributes) -> Iterator[Number]:
    year = attributes.vintage
    if year is None:
        return
    if not attributes.sources["vintage"].isdigit():
        yield Number(year, line.box.confidence, True, line)
    elif year == label.vintage and len(line.words) <= 6:
        # A single cask's label always dates it; on other labels a small year is rarely a vintage.
        is_dated = label.cask_number or label.bottler or label.bottling_year
        size_factor = min((0.6 if is_dated else 0.2) + line.prominence, 1)
        yield Number(year, 0.8 * size_factor * line.box.confidence**2, False, line)


def _has_age_keyword(line: Line) -> bool:
    """Return whether the line says "years" or "aged" and little else, unlike "aged in oak"."""
    sources = [word.spelling.source for word in line.words if not is_number(word.text)]
    letters = "".join(source for source in sources if source not in NUMBER_WORDS)
    return len(letters) >= 3 and any(
        Indel.normalized_similarity(letters, keyword) >= MIN_KEYWORD_SIMILARITY
        for keyword in AGE_KEYWORDS
    )


def _is_beside_age_keyword(line: Line, lines: list[Line]) -> bool:
    return not any(len(word.text) > 2 for word in line.words if is_number(word.text)) and any(
        _has_age_keyword(other)
        for other in lines
        if other is line or is_adjacent(line.box, other.box)
    )


def _compute_distance(line: Line, other: Line) -> float:
    return abs(line.box.center_x - other.box.center_x) + abs(line.box.center_y - other.box.center_y)


def _find_old_measure(attributes: Attributes) -> str | None:
    if attributes.is_british_proof and attributes.proof in (65.5, 70, 75, 80):
        return attributes.sources["proof"]
    sources = (attributes.sources.get(name, "") for name in ("volume_ml", "abv"))
    return next((text for text in sources if any(u in text.lower() for u in OLD_MEASURES)), None)
