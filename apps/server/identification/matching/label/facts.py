"""Passes a label to the catalog's attribute parser, and discards what OCR must have misread."""

import re
from dataclasses import dataclass

from catalog.attributes import Attributes, parse_attributes
from catalog.attributes.age import NUMBER_WORDS
from identification.matching.label.founding_year import find_founding_years
from identification.matching.label.layout import compute_distance, is_adjacent
from identification.matching.label.lines import Line
from identification.matching.label.numbers import (
    Number,
    has_age_keyword,
    is_age_numeral,
    read_numbers,
)
from identification.matching.vocabulary import KNOWN_WORDS
from identification.matching.words import is_number

MIN_ABV, MAX_ABV = 35, 73
# A size far from all of these is a misreading, such as "7cl" for "70cl".
BOTTLE_SIZES_ML = (
    *(20, 30, 40, 50, 100, 180, 200, 250, 350, 375, 500, 700),
    *(1000, 1125, 1140, 1500, 1750, 2000, 3000, 4500),
)
LITRE_WORDS = ("litre", "liter")
SIZE_TOLERANCE = 0.06
OLD_BRITISH_PROOFS = (65.5, 70, 75, 80)
OLD_UNITS = ("oz", "ounce", "2/3", "quart", "pint", "gradi", "g.l")
# Printed beside a lone number, such a line says what the number is.
_KEYWORD_LINE_PATTERN = re.compile(
    r"(?:date of |year of )?(?:distilled|distillation|vintage|bottled|filled)(?: in| on| date)?"
    r"|date of bottling|bottling date"
    r"|batch(?: no)?|(?:cask|barrel|bottle) (?:no|number)|(?P<unit>proof|vol|alc vol)"
)


@dataclass(frozen=True)
class LabelFacts:
    attributes: Attributes
    """The whole label's attributes. The fields below replace those of the same meaning."""
    ages: list[Number]
    vintages: list[Number]
    abv: float | None
    volume_ml: int | None
    old_measure: str | None
    """The text of a unit that labels dropped by 1990, such as British proof."""
    age_keyword_lines: list[Line]


def read_facts(label_lines: list[Line]) -> LabelFacts:
    # The parser keeps the first value of each attribute.
    lines = sorted(label_lines, key=lambda line: -line.prominence)
    founding_lines = {word.line for word in find_founding_years(lines) if len(word.line.words) == 1}
    statements = {
        line: _compose_statement(line, lines) for line in lines if line not in founding_lines
    }
    # The separator stops a pattern from joining lines that only the sort order made neighbors.
    attributes = parse_attributes("\n|\n".join(statements.values()))
    attributes_by_line = {
        line: parse_attributes(statement)
        for line, statement in statements.items()
        if any(is_number(word.text) or word.text in NUMBER_WORDS for word in line.words)
    }
    ages, vintages = read_numbers(attributes_by_line, attributes, lines)
    return LabelFacts(
        attributes=attributes,
        ages=ages,
        vintages=vintages,
        abv=attributes.abv if MIN_ABV <= (attributes.abv or 0) <= MAX_ABV else None,
        volume_ml=_find_bottle_size(attributes.volume_ml or 0),
        old_measure=_find_old_measure(attributes),
        age_keyword_lines=[line for line in lines if has_age_keyword(line)],
    )


def _compose_statement(line: Line, lines: list[Line]) -> str:
    """Return the line's text, and for a lone number the keyword that adjoins it."""
    statement = _correct_keywords(line)
    if not all(is_number(word.text) for word in line.words) or is_age_numeral(line, lines):
        return statement
    neighbors = [other for other in lines if is_adjacent(line.box, other.box)]
    for other in sorted(neighbors, key=lambda other: compute_distance(line.box, other.box)):
        match = _KEYWORD_LINE_PATTERN.fullmatch(" ".join(word.text for word in other.words))
        if match:
            return f"{statement} {match[0]}" if match["unit"] else f"{match[0]} {statement}"
    return statement


def _correct_keywords(line: Line) -> str:
    """Return the line's text with misread keywords, such as "VEARS", corrected."""
    text = line.text
    for word in reversed(line.words):
        # The parser takes "liter" alone as a size, so a misread "FILTERED" must not become it.
        is_guessed_size = word.text in LITRE_WORDS and word.quality < 1 and len(line.words) > 2
        if word.text == word.spelling.text and word.text in KNOWN_WORDS and not is_guessed_size:
            gap = " " if text[word.end : word.end + 1].isalpha() else ""
            text = f"{text[: word.start]}{word.text}{gap}{text[word.end :]}"
    return text


def _find_bottle_size(volume_ml: int) -> int | None:
    size_ml = min(BOTTLE_SIZES_ML, key=lambda size_ml: abs(size_ml - volume_ml))
    return size_ml if abs(size_ml - volume_ml) <= SIZE_TOLERANCE * size_ml else None


def _find_old_measure(attributes: Attributes) -> str | None:
    if attributes.is_british_proof and attributes.proof in OLD_BRITISH_PROOFS:
        return attributes.sources["proof"]
    sources = (attributes.sources.get(name, "") for name in ("volume_ml", "abv"))
    return next((text for text in sources if any(unit in text.lower() for unit in OLD_UNITS)), None)
