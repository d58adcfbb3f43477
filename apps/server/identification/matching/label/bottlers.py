"""Finds the independent bottler in a label's text."""

import re
from dataclasses import dataclass, replace

from rapidfuzz import fuzz

from catalog.attributes.smws_code import SMWS_BOTTLER
from identification.matching.index.catalog_index import CatalogIndex
from identification.matching.index.entry import BottlerEntry
from identification.matching.label.facts import LabelFacts
from identification.matching.label.label_text import LabelText
from identification.matching.label.lines import Line, Word
from identification.matching.label.names import (
    DISTINCTIVE_LETTER_COUNT,
    find_entry_indexes,
    rate_distinctiveness,
)
from identification.matching.label.readings import Evidence, create_evidence
from identification.matching.vocabulary import BOILERPLATE_WORDS, KNOWN_WORDS
from identification.matching.words import is_frequent_fragment, split_name

MIN_BOTTLER_QUALITY = 0.6
MIN_ORDINARY_NAME_QUALITY = 0.75
MIN_OWN_WORD_SIMILARITY = 76
MIN_FRAGMENT_LENGTH = 3
MAX_FRAGMENT_LENGTH = 12
MIN_FRAGMENT_COVERAGE = 0.6
FIRM_BOTTLER_STRENGTH = 0.6
CUSTOMER_PATTERN = re.compile(
    r"(?:(?:selected|imported|distributed) by|for|importato da)(?: the)?$"
)


@dataclass(frozen=True, slots=True)
class BottlerReading:
    name: str
    series: str
    spellings: tuple[str, ...]
    evidence: Evidence
    strength: float

    @property
    def is_firm(self) -> bool:
        return self.strength >= FIRM_BOTTLER_STRENGTH


def read_bottler(text: LabelText, facts: LabelFacts, index: CatalogIndex) -> BottlerReading | None:
    if facts.attributes.smws_code:
        return BottlerReading(SMWS_BOTTLER, "", (SMWS_BOTTLER,), text.find_name(SMWS_BOTTLER), 1)
    bottlers = [index.bottlers[row] for row in find_entry_indexes(text, index.bottler_postings)]
    # A shop's name beside a bottler's only says who ordered the cask.
    return (
        _read_named_bottler(text, [bottler for bottler in bottlers if not bottler.is_retailer])
        or _read_fragmented_bottler(text, index)
        or _read_named_bottler(text, [bottler for bottler in bottlers if bottler.is_retailer])
    )


def _read_named_bottler(text: LabelText, bottlers: list[BottlerEntry]) -> BottlerReading | None:
    readings = []
    for bottler in bottlers:
        for name in bottler.spellings:
            evidence = text.find_name(name)
            if _is_bottler_evidence(name, evidence):
                distinctiveness = rate_distinctiveness(text, name, evidence)
                strength = evidence.quality * max(distinctiveness, evidence.prominence)
                series_name = name if name in bottler.series else ""
                readings.append(
                    BottlerReading(
                        bottler.name,
                        series_name,
                        (name, bottler.name, *bottler.aliases),
                        evidence,
                        strength,
                    )
                )
    if not readings:
        return None
    readings.sort(key=lambda reading: -reading.strength)
    series = next((reading for reading in readings if reading.series), None)
    if series is None:
        return readings[0]
    # Series change hands, so a company's own name outranks the series' present owner.
    company = next((reading for reading in readings if not reading.series), series)
    return replace(
        readings[0],
        name=company.name,
        series=series.series,
        spellings=series.spellings + company.spellings,
    )


def _read_fragmented_bottler(text: LabelText, index: CatalogIndex) -> BottlerReading | None:
    """Find a curved logo that OCR broke into lines, such as "ATORY", "SIGN" and "VINTAGE"."""
    fragments = {
        fragment: line
        for line in text.lines
        if line.words[0].text not in BOILERPLATE_WORDS
        for letters in ["".join(word.spelling.source for word in line.words)]
        # The letter at a break is often misread.
        for fragment in (letters, letters[:-1], letters[1:])
        if MIN_FRAGMENT_LENGTH <= len(fragment) <= MAX_FRAGMENT_LENGTH
        and not is_frequent_fragment(fragment)
    }
    for bottler in index.bottlers:
        for name in (bottler.name, *bottler.aliases):
            letters = "".join(split_name(name))
            found = [fragment for fragment in fragments if fragment in letters]
            if len(found) < 2:
                continue
            lines = list(dict.fromkeys(fragments[fragment] for fragment in found))
            covered = {letters.index(item) + i for item in found for i in range(len(item))}
            if (
                len(lines) > 1
                and len(covered) >= MIN_FRAGMENT_COVERAGE * len(letters)
                and len(covered) >= DISTINCTIVE_LETTER_COUNT
                and any(_is_broken_word(item, fragments[item], name) for item in found)
            ):
                words = tuple(word for line in lines for word in line.words)
                evidence = create_evidence(len(covered) / len(letters), words)
                return BottlerReading(bottler.name, "", (name,), evidence, evidence.quality)
    return None


def _is_broken_word(fragment: str, line: Line, name: str) -> bool:
    is_unknown = any(word.quality < 1 for word in line.words)
    return is_unknown and any(fragment in word for word in _get_own_words(name))


def _get_own_words(name: str) -> list[str]:
    return [word for word in split_name(name) if word not in KNOWN_WORDS]


def _is_bottler_evidence(name: str, evidence: Evidence) -> bool:
    """A bottler withholds the official bottling's price, so a doubtful reading does not count."""
    if not evidence.is_phrase or evidence.quality < MIN_BOTTLER_QUALITY:
        return False
    line_count = len({word.line for word in evidence.words})
    if line_count > len(split_name(name)) or _follows_customer_phrase(evidence.words[0]):
        return False
    return _has_own_words(name, evidence)


def _has_own_words(name: str, evidence: Evidence) -> bool:
    """Return whether the part of `name` that other labels lack was read: "Asta", not "Morris"."""
    own_words = _get_own_words(name)
    if not own_words or all(word.text in KNOWN_WORDS for word in evidence.words):
        return len(evidence.words) > 1 and evidence.quality > MIN_ORDINARY_NAME_QUALITY
    sources = [word.spelling.source for word in evidence.words]
    letters = "".join(sources)
    if sum(map(len, own_words)) < DISTINCTIVE_LETTER_COUNT:
        is_whole = letters == "".join(split_name(name)) or set(own_words).issubset(sources)
        return is_whole and len(sources) <= len(split_name(name))
    return all(
        fuzz.partial_ratio(word, letters) >= MIN_OWN_WORD_SIMILARITY
        for word in own_words
        if len(word) > MIN_FRAGMENT_LENGTH
    )


def _follows_customer_phrase(word: Word) -> bool:
    """An importer or a shop that chose a cask did not bottle it."""
    previous_words = word.line.words[: word.line.words.index(word)]
    return bool(CUSTOMER_PATTERN.search(" ".join(other.text for other in previous_words)))
