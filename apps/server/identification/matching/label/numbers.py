"""The ages and vintages on a label, each with how firmly it was read."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from django.utils import timezone
from rapidfuzz.distance import Indel

from catalog.attributes import Attributes
from catalog.attributes.age import NUMBER_WORDS
from identification.matching.label.layout import compute_centrality, is_adjacent
from identification.matching.label.lines import Line
from identification.matching.words import is_number

FIRM_STRENGTH = 0.85
LIKELY_STRENGTH = 0.4
GARBLED_AGE_FACTOR = 0.8
DOUBTFUL_FACTOR = 0.4
AGE_RANGE = range(3, 61)
COMMON_AGES = (10, 12, 15, 18, 21, 25, 30)
# Few labels state a lower age: it is more often a numeral that lost a digit.
MIN_LIKELY_AGE = 6
AGE_KEYWORDS = ("years", "aged", "yearsold", "agedyears", "ans", "jahre")
MIN_KEYWORD_SIMILARITY = 0.66
MAX_NUMERAL_LINE_WORD_COUNT = 4
MAX_YEAR_LINE_WORD_COUNT = 6
_DATE_ATTRIBUTES = ("vintage", "bottling_year")
_MONTH_NAMES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
_NUMERIC_MONTH_PATTERN = re.compile(r"(?<!\d)(0?[1-9]|1[0-2])[./-]\d{4}")
_YEAR_PATTERN = re.compile(r"19[3-9][0-9]|20[0-9][0-9]")
# "AGED" or an ornament can be read as digits that join the age: "A01012 YEARS".
_GARBLED_AGE_PATTERN = re.compile(r"\d([1-5]\d) ?(?:.ears|y.ars|ye.rs|yea.s)", re.IGNORECASE)
# "No. 7", "20th", "46%", "#18" and "01" are not ages.
_OTHER_NUMBER_WORDS = frozenset({"no", "n", "th"})
_OTHER_NUMBER_PATTERN = re.compile(r"[%#]|^0")


@dataclass(frozen=True, slots=True)
class Number:
    value: int
    strength: float
    is_stated: bool
    """Whether the label says what the number is, as in "aged 12" or "distilled 1990"."""
    line: Line

    @property
    def is_firm(self) -> bool:
        return self.is_stated and self.strength >= FIRM_STRENGTH


def get_strength(numbers: Sequence[Number], value: int | None) -> float:
    return max((number.strength for number in numbers if number.value == value), default=0)


def read_numbers(
    attributes_by_line: dict[Line, Attributes], label_attributes: Attributes, lines: list[Line]
) -> tuple[list[Number], list[Number]]:
    """Return the ages and the vintages, strongest first."""
    ages: list[Number] = []
    vintages: list[Number] = []
    for line, attributes in attributes_by_line.items():
        ages += _read_age(line, attributes, lines)
        vintages += _read_vintage(line, attributes, label_attributes)
    ages, vintages = _rank_numbers(ages), _rank_numbers(vintages)
    if ages and label_attributes.vintage and label_attributes.bottling_year:
        ages[0] = _restore_lost_digit(
            ages[0], label_attributes.bottling_year - label_attributes.vintage
        )
    if ages and ages[0].strength >= LIKELY_STRENGTH:
        ages[0], vintages = _reconcile_years(ages[0], vintages, lines)
    return ages, vintages


def compute_ages_from_dates(attributes: Attributes) -> list[int]:
    """Return the ages that the dates allow: two, unless they are in different known months."""
    if not (attributes.vintage and attributes.bottling_year):
        return []
    year_count = attributes.bottling_year - attributes.vintage
    start, end = (_read_month(attributes.sources.get(name, "")) for name in _DATE_ATTRIBUTES)
    if start and end and start != end:
        ages = [year_count - (end < start)]
    else:
        ages = [year_count, year_count - 1]
    return [age for age in ages if age in AGE_RANGE]


def _read_month(date_text: str) -> int | None:
    if match := _NUMERIC_MONTH_PATTERN.search(date_text):
        return int(match[1])
    months = enumerate(_MONTH_NAMES, 1)
    return next((number for number, name in months if name in date_text.lower()), None)


def has_age_keyword(line: Line) -> bool:
    """Return whether the line says "years" or "aged" and little else, unlike "aged in oak"."""
    sources = [word.spelling.source for word in line.words if not is_number(word.text)]
    letters = "".join(source for source in sources if source not in NUMBER_WORDS)
    return len(letters) >= 3 and any(
        Indel.normalized_similarity(letters, keyword) >= MIN_KEYWORD_SIMILARITY
        for keyword in AGE_KEYWORDS
    )


def is_age_numeral(line: Line, lines: list[Line]) -> bool:
    """Return whether the line's number is short and an age keyword is on or beside the line."""
    if any(len(word.text) > 2 for word in line.words if is_number(word.text)):
        return False
    neighbors = [other for other in lines if other is line or is_adjacent(line.box, other.box)]
    return any(map(has_age_keyword, neighbors))


def _rank_numbers(numbers: list[Number]) -> list[Number]:
    """Return each value once, strongest first. A repetition, as on a box, adds to its strength.

    A number near the photo's edge counts less, because it may be on a neighboring bottle.
    """
    numbers_by_value: dict[int, Number] = {}
    for number in sorted(numbers, key=lambda number: (not number.is_stated, -number.strength)):
        strength = number.strength * compute_centrality(number.line.box)
        first = numbers_by_value.get(number.value, replace(number, strength=0))
        strength = 1 - (1 - first.strength) * (1 - strength)
        numbers_by_value[number.value] = replace(first, strength=strength)
    return sorted(numbers_by_value.values(), key=lambda number: -number.strength)


def _read_age(line: Line, attributes: Attributes, lines: list[Line]) -> Iterator[Number]:
    confidence = line.box.confidence
    if attributes.age_years:
        # OCR noise often ends in one "y", as in "A06Y".
        is_abbreviated = attributes.sources["age_years"].lower().endswith("y")
        factor = 1 if attributes.age_years in AGE_RANGE and not is_abbreviated else DOUBTFUL_FACTOR
        yield Number(attributes.age_years, factor * confidence, True, line)
        return
    if (match := _GARBLED_AGE_PATTERN.search(line.text)) and int(match[1]) in AGE_RANGE:
        yield Number(int(match[1]), GARBLED_AGE_FACTOR * confidence, True, line)
        return
    value = None if attributes.sources else _read_numeral(line)
    if value is None or value not in AGE_RANGE:
        return
    if is_age_numeral(line, lines):
        yield Number(value, confidence * (1 if value >= MIN_LIKELY_AGE else 0.5), True, line)
    elif len(line.words) <= 2:
        # Another line can stand between a numeral and its "years old".
        has_keyword = any(map(has_age_keyword, lines))
        size_factor = min(0.3 + line.prominence + 0.4 * has_keyword, 1)
        strength = _rate_age_plausibility(value) * size_factor * confidence**2
        yield Number(value, strength, has_keyword and value in COMMON_AGES, line)


def _rate_age_plausibility(value: int) -> float:
    """Ornaments are often read as one digit, and a lone number from 40 up is usually a strength."""
    if value in COMMON_AGES:
        return 0.9
    if 10 <= value < 40:
        return 0.7
    return 0.35 if MIN_LIKELY_AGE <= value < 10 else 0.25


def _read_numeral(line: Line) -> int | None:
    """Return the one number of a short line, in digits or in words."""
    words = [word.text for word in line.words if word.text != "the"]
    if len(words) > MAX_NUMERAL_LINE_WORD_COUNT or _OTHER_NUMBER_WORDS.intersection(words):
        return None
    numbers = [word for word in words if is_number(word)]
    if len(numbers) == 1 and numbers[0].isdecimal():
        return None if _OTHER_NUMBER_PATTERN.search(line.text) else int(numbers[0])
    # "TENN" is not a misread "ten".
    if any(
        word.text in NUMBER_WORDS and len(word.text) < 6 and word.quality < 1 for word in line.words
    ):
        return None
    return NUMBER_WORDS.get("".join(word for word in words if word not in (*AGE_KEYWORDS, "old")))


def _read_vintage(line: Line, attributes: Attributes, label: Attributes) -> Iterator[Number]:
    year = attributes.vintage
    if year is None:
        return
    if not attributes.sources["vintage"].isdigit():
        yield Number(year, line.box.confidence, True, line)
    elif year == label.vintage and len(line.words) <= MAX_YEAR_LINE_WORD_COUNT:
        # A single cask's label always dates it; on other labels a small year is rarely a vintage.
        is_dated = label.cask_number or label.bottler or label.bottling_year
        size_factor = min((0.6 if is_dated else 0.2) + line.prominence, 1)
        yield Number(year, 0.8 * size_factor * line.box.confidence**2, False, line)


def _restore_lost_digit(age: Number, year_count: int) -> Number:
    """An "8" on a label dated 1991 and 2009 is the end of 18."""
    for value in (year_count, year_count - 1):
        if value >= 10 and value % 10 == age.value:
            return replace(age, value=value)
    return age


def _reconcile_years(
    age: Number, vintages: list[Number], lines: list[Line]
) -> tuple[Number, list[Number]]:
    """Two years that lie the age apart confirm the age, and the earlier one is the vintage."""
    line_by_year = {
        int(word.text): line
        for line in lines
        for word in line.words
        if _YEAR_PATTERN.fullmatch(word.text)
    }
    for year, line in line_by_year.items():
        if year + age.value in line_by_year or year + age.value + 1 in line_by_year:
            return Number(age.value, 1, True, age.line), [Number(year, 1, True, line)]
    # A year too recent for the age is the year of bottling.
    last_vintage = timezone.now().year - age.value
    return age, [vintage for vintage in vintages if vintage.value <= last_vintage]
