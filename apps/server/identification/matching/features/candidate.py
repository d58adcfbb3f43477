from dataclasses import dataclass

from identification.matching.index.entry import Entry
from identification.matching.label.label import Label
from identification.matching.label.lines import Word
from identification.matching.label.readings import NO_EVIDENCE, Evidence
from identification.matching.vocabulary import KNOWN_WORDS
from identification.matching.words import split_name

MIN_SUBTITLE_QUALITY = 0.7
OPTIONAL_SUFFIXES = ("Label", "Edition", "Release", "Collection", "Series")


@dataclass(frozen=True, slots=True)
class ExpressionReading:
    """The spelling of an entry's expression that the label supports best."""

    name: str = ""
    words: tuple[str, ...] = ()
    evidence: Evidence = NO_EVIDENCE


@dataclass(frozen=True, slots=True)
class Candidate:
    """A catalog entry beside a label."""

    label: Label
    entry: Entry
    expression: ExpressionReading
    subtitle_quality: float
    explained_words: set[Word]
    """The label's words that one of the entry's names accounts for."""


def create_candidate(label: Label, entry: Entry, brand_words: set[Word]) -> Candidate:
    subtitle_qualities = {
        part: label.text.find_name(part).quality for part in entry.subtitle.split(",")
    }
    names = (
        entry.expression,
        *entry.aliases,
        # A subtitle's words are mostly common ones, so they only count together.
        *(part for part, quality in subtitle_qualities.items() if quality >= MIN_SUBTITLE_QUALITY),
        entry.edition,
        entry.bottler,
        entry.cask,
    )
    explained_words = brand_words.union(*map(label.text.find_occurrences, filter(None, names)))
    if label.bottler and label.bottler.name == entry.bottler:
        explained_words.update(label.bottler.evidence.words)
    expression = read_expression(label, entry)
    if brand_words.issuperset(expression.evidence.words):
        expression = ExpressionReading()
    return Candidate(label, entry, expression, max(subtitle_qualities.values()), explained_words)


def read_expression(label: Label, entry: Entry) -> ExpressionReading:
    readings = []
    for name in filter(None, (entry.expression, *entry.aliases)):
        # The brand's own name is no evidence for an expression such as "Ardbeg Day".
        own_name = _remove_suffix(name.replace(entry.brand.name, ""))
        words, evidence = split_name(own_name), label.text.find_name(own_name)
        # Siblings' aliases share most of their words, so an alias only counts as a whole.
        is_whole = evidence.is_phrase or all(word in label.text.readings for word in words)
        if name == entry.expression or is_whole:
            readings.append(ExpressionReading(name, words, evidence))
    return max(readings, key=lambda item: item.evidence.quality, default=ExpressionReading())


def _remove_suffix(name: str) -> str:
    """A "Black Label" may say only "Black"; "Limited Edition" needs both its words."""
    stem, _, last_word = name.rpartition(" ")
    is_distinctive = not KNOWN_WORDS.issuperset(split_name(stem))
    return stem if last_word in OPTIONAL_SUFFIXES and is_distinctive else name
