"""Describes a whisky from its label alone, for when the catalog does not list it."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from catalog.models import STANDARD_VOLUME_ML
from identification.matching.index.entry import BrandEntry, Entry
from identification.matching.label.display import format_words
from identification.matching.label.label import Label
from identification.matching.label.lines import Word
from identification.matching.label.numbers import Number, compute_ages_from_dates
from identification.matching.name_lines import (
    rate_lines,
    select_expression_words,
    select_name_words,
    trim_line,
)
from identification.matching.vocabulary import CASK_TYPE_WORDS, KNOWN_WORDS
from identification.matching.words import split_name

MIN_NUMBER_STRENGTH = 0.3
MAX_AGE_COUNT = 2
MIN_LINE_SALIENCE = 0.2
MIN_ADDITIONAL_SALIENCE = 0.55


@dataclass(frozen=True, slots=True)
class AsRead:
    entry: Entry
    brand_words: tuple[Word, ...]
    """Set if the brand is not in the catalog."""
    known_name: str
    """The start of the expression, if it is a catalog expression or a bottler's series."""
    expression_words: tuple[Word, ...]
    """The rest of the expression."""


def read_bottlings(
    label: Label, brand: BrandEntry, listed_expression: str = "", brand_words: tuple[Word, ...] = ()
) -> list[AsRead]:
    """Return one reading for each age that the label may state.

    `listed_expression` is a catalog expression that the label shows, as a miniature's does.
    """
    facts = label.facts
    named_words = find_brand_words(label, brand).union(brand_words)
    bottler = label.find_independent_bottler(brand, named_words)
    if bottler and not bottler.is_firm:
        bottler = None
    known_name = (bottler and bottler.series) or listed_expression
    named_words |= _find_cask_words(label)
    named_words |= _find_name_words(label, (known_name, *(bottler.spellings if bottler else ())))
    # Where these already identify the bottle, small print adds only noise to its name.
    min_salience = MIN_ADDITIONAL_SALIENCE if bottler or known_name else MIN_LINE_SALIENCE
    expression_words = select_expression_words(label, named_words, min_salience)
    vintages = _select_numbers(facts.vintages, brand)
    entry = Entry(
        brand=brand,
        expression=_add_grain(label, brand, f"{known_name} {format_words(expression_words)}"),
        bottler=bottler.name if bottler else "",
        edition=_read_release(label),
        cask=_read_cask(label),
        # The Society's code names its bottling, whose label gives the date only as small print.
        vintage=None if facts.attributes.smws_code else next(iter(vintages), None),
        abv=facts.abv,
        volume_ml=facts.volume_ml or STANDARD_VOLUME_ML,
    )
    return [
        AsRead(replace(entry, age_years=age_years), brand_words, known_name, expression_words)
        for age_years in _list_possible_ages(label, brand)
    ]


def _add_grain(label: Label, brand: BrandEntry, expression: str) -> str:
    """A rye's label often says so only in its line of category, which is no part of a name."""
    is_named = "rye" in split_name(f"{brand.name} {expression}")
    return (f"{expression} Rye" if label.is_rye and not is_named else expression).strip()


def _list_possible_ages(label: Label, brand: BrandEntry) -> list[int | None]:
    facts = label.facts
    ages: list[int | None] = [*_select_numbers(facts.ages, brand)[:MAX_AGE_COUNT]]
    if any(age.is_firm for age in facts.ages):
        return ages or [None]
    ages += compute_ages_from_dates(facts.attributes)
    return list(dict.fromkeys([*ages, None]))


def read_unlisted_brand(label: Label) -> list[AsRead]:
    """Take the most prominent name on the label as a brand that the catalog lacks."""
    if label.has_clear_brand:
        return []
    bottler_words = set(label.bottler.evidence.words) if label.bottler else set()
    lines = [
        line
        for line in rate_lines(label, bottler_words)
        if any(word.text not in KNOWN_WORDS for word in line.words)
    ]
    if not lines:
        return []
    words = select_name_words(label, max(lines, key=lambda line: line.prominence), bottler_words)
    for reading in label.brands:
        if reading.evidence.quality > 0.6 and find_brand_words(label, reading.brand) >= {*words}:
            return []
    brand = BrandEntry(format_words(words))
    return read_bottlings(label, brand, brand_words=words) if words else []


def find_brand_words(label: Label, brand: BrandEntry) -> set[Word]:
    return _find_name_words(label, (*brand.spellings, brand.parent_name))


def _find_name_words(label: Label, names: Sequence[str]) -> set[Word]:
    """Return the label's words that spell one of `names`, or a cut-off part of one."""
    compact_names = "|".join("".join(split_name(name)) for name in names)
    fragments = {word for word in label.saliences if word.spelling.source in compact_names}
    return fragments.union(*map(label.text.find_occurrences, names))


def _find_cask_words(label: Label) -> set[Word]:
    """Return the words of "Single Cask" and "Cask No. 312", which the edition gives."""
    number = label.facts.attributes.cask_number
    numbered_words = {
        word
        for line in label.text.lines
        if any(word.text == number for word in line.words)
        for word in line.words
    }
    return numbered_words.union(label.text.find_reading("singlecask").words)


def _select_numbers(numbers: list[Number], brand: BrandEntry) -> list[int]:
    brand_words = split_name(brand.name)
    return [
        number.value
        for number in numbers
        if number.strength >= MIN_NUMBER_STRENGTH and str(number.value) not in brand_words
    ]


def _read_release(label: Label) -> str:
    attributes = label.facts.attributes
    if cask_number := attributes.smws_code or attributes.cask_number:
        return f"Cask {cask_number}"
    return "Single Cask" if label.is_single_cask else (label.facts.old_measure or "").title()


def _read_cask(label: Label) -> str:
    """Return a line such as "Refill Sherry Butt" if every word of it is legible."""
    for line in label.text.lines:
        words = trim_line(line, set())
        texts = {word.text for word in words}
        if 1 < len(words) <= 5 and texts & CASK_TYPE_WORDS and all(w.quality == 1 for w in words):
            return format_words(words)
    return ""
