"""Describes a whisky from its label alone, for when the catalog does not list it."""

from collections.abc import Iterable
from dataclasses import dataclass

from catalog.attributes.age import NUMBER_WORDS
from catalog.models import STANDARD_VOLUME_ML
from identification.matching.index.entry import BrandEntry, Entry
from identification.matching.label.facts import Number
from identification.matching.label.label import Label
from identification.matching.label.label_text import Line, Word
from identification.matching.vocabulary import BOILERPLATE_WORDS, BRANDS_BY_OWNER
from identification.matching.words import is_number, split_name

MIN_NUMBER_STRENGTH = 0.4
MIN_BOTTLER_STRENGTH = 0.5
MIN_LINE_SALIENCE = 0.12
MIN_BRAND_SALIENCE = 0.3
# Further lines join the expression if they reach this share of the first line's salience.
MIN_SALIENCE_SHARE = 0.35
MAX_EXPRESSION_LINE_COUNT = 3
MAX_EXPRESSION_WORD_COUNT = 7
MIN_DISPLAY_QUALITY = 0.7
_LOWER_CASE_WORDS = frozenset({"a", "and", "de", "du", "for", "in", "of", "on", "the"})
_UPPER_CASE_WORDS = frozenset({"ii", "iii", "iv", "vi", "vii", "viii", "ix", "xo", "px", "str"})


@dataclass(frozen=True, slots=True)
class AsRead:
    entry: Entry
    brand_words: tuple[Word, ...]
    """Set if the brand is not in the catalog."""
    expression_words: tuple[Word, ...]


def read_bottling(label: Label, brand: BrandEntry, brand_words: tuple[Word, ...] = ()) -> AsRead:
    facts = label.facts
    named_words = find_brand_words(label, brand).union(brand_words)
    bottler = label.bottler
    if bottler and (
        bottler.strength < MIN_BOTTLER_STRENGTH
        or brand.name in BRANDS_BY_OWNER.get(bottler.name, ())
        or named_words.issuperset(bottler.evidence.words or [None])
    ):
        bottler = None
    if bottler:
        named_words |= label.text.find_occurrences(bottler.name).union(bottler.evidence.words)
    expression_words = _select_expression_words(label, named_words)
    series = bottler.series if bottler else ""
    cask_number = facts.attributes.smws_code or facts.attributes.cask_number
    entry = Entry(
        brand=brand,
        expression=f"{series} {_format_words(expression_words)}".strip(),
        bottler=bottler.name if bottler else "",
        edition=f"Cask {cask_number}" if cask_number else (facts.old_measure or "").title(),
        age_years=_select_number(facts.ages, brand),
        vintage=_select_number(facts.vintages, brand),
        abv=facts.abv,
        volume_ml=facts.volume_ml or STANDARD_VOLUME_ML,
    )
    return AsRead(entry, brand_words, expression_words)


def read_unlisted_brand(label: Label) -> AsRead | None:
    """Take the most prominent name on the label as a brand that the catalog lacks."""
    bottler_words = set(label.bottler.evidence.words) if label.bottler else set()
    saliences = _sum_line_saliences(label, bottler_words)
    lines = [line for line, salience in saliences.items() if salience >= MIN_BRAND_SALIENCE]
    if not lines:
        return None
    words = _trim_line(max(lines, key=lambda line: line.prominence), bottler_words)
    for reading in label.brands:
        if reading.evidence.quality > 0.6 and find_brand_words(label, reading.brand) >= {*words}:
            return None
    return read_bottling(label, BrandEntry(_format_words(words)), words) if words else None


def find_brand_words(label: Label, brand: BrandEntry) -> set[Word]:
    """Return the label's words that spell `brand` or its parent, or a cut-off part of either."""
    names = (*brand.spellings, brand.parent_name)
    compact_names = "|".join("".join(split_name(name)) for name in names)
    fragments = {word for word in label.saliences if word.spelling.source in compact_names}
    return fragments.union(*map(label.text.find_occurrences, names))


def _select_number(numbers: list[Number], brand: BrandEntry) -> int | None:
    brand_words = split_name(brand.name)
    return next(
        (
            number.value
            for number in numbers
            if number.strength >= MIN_NUMBER_STRENGTH and str(number.value) not in brand_words
        ),
        None,
    )


def _select_expression_words(label: Label, named_words: set[Word]) -> tuple[Word, ...]:
    """Return the words of the most name-like lines, in reading order."""
    age_lines = {age.line for age in label.facts.ages}
    named_words = named_words | {
        word for line in age_lines for word in line.words if word.text in NUMBER_WORDS
    }
    saliences = _sum_line_saliences(label, named_words)
    min_salience = max(MIN_LINE_SALIENCE, MIN_SALIENCE_SHARE * max(saliences.values(), default=0))
    selected: dict[Line, tuple[Word, ...]] = {}
    for line in sorted(saliences, key=lambda line: -saliences[line]):
        words = _trim_line(line, named_words)
        previous_texts = [word.text for words in selected.values() for word in words]
        is_repeated = all(word.spelling.source in "".join(previous_texts) for word in words)
        if (
            saliences[line] >= min_salience
            and not is_repeated
            and len(selected) < MAX_EXPRESSION_LINE_COUNT
            and len(previous_texts) + len(words) <= MAX_EXPRESSION_WORD_COUNT
        ):
            selected[line] = words
    return tuple(word for line in label.text.lines for word in selected.get(line, ()))


def _sum_line_saliences(label: Label, named_words: set[Word]) -> dict[Line, float]:
    saliences: dict[Line, float] = {}
    for word, salience in label.saliences.items():
        if word not in named_words:
            saliences[word.line] = saliences.get(word.line, 0) + salience
    return saliences


def _trim_line(line: Line, named_words: set[Word]) -> tuple[Word, ...]:
    """Return the line from its first to its last word that can be part of a name."""
    words = [word for word in line.words if word not in named_words and word.text.isascii()]
    indexes = [
        index
        for index, word in enumerate(words)
        if word.text not in BOILERPLATE_WORDS and not is_number(word.text) and len(word.text) > 1
    ]
    return tuple(words[indexes[0] : indexes[-1] + 1]) if indexes else ()


def _format_words(words: Iterable[Word]) -> str:
    """Return the words in title case, as printed unless their correction is near certain."""
    text = ""
    previous = None
    for word in words:
        is_corrected = MIN_DISPLAY_QUALITY <= word.quality < 1 and word.line.box.confidence < 0.99
        shares_source = previous and (previous.line, previous.start) == (word.line, word.start)
        if is_corrected or word.text != word.spelling.text:
            text += f" {word.text}"
        elif not shares_source:
            is_piece = previous and (previous.line, previous.end) == (word.line, word.start)
            is_doubtful_split = previous and is_piece and min(previous.quality, word.quality) < 1
            text += ("" if is_doubtful_split else " ") + word.line.text[word.start : word.end]
        previous = word
    return " ".join(_capitalize_word(word, index) for index, word in enumerate(text.split()))


def _capitalize_word(word: str, index: int) -> str:
    if word.lower() in _UPPER_CASE_WORDS:
        return word.upper()
    return word.lower() if index and word.lower() in _LOWER_CASE_WORDS else word.capitalize()
