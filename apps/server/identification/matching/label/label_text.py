"""Looks up a catalog name among a label's words."""

from collections.abc import Sequence

from rapidfuzz import fuzz

from identification.matching.index.lexicon import Lexicon
from identification.matching.label.lines import Word, create_lines
from identification.matching.label.readings import (
    MIN_PHRASE_SIMILARITY,
    NO_EVIDENCE,
    Evidence,
    collect_readings,
    create_evidence,
    rate_similarity,
)
from identification.matching.vocabulary import KNOWN_WORDS
from identification.matching.words import split_name
from identification.text_line import TextLine

MIN_ALIGNED_LENGTH = 7
MIN_OCCURRENCE_QUALITY = 0.35
# Applies to a name whose words were read, but not next to each other.
SCATTERED_NAME_FACTOR = 0.8


class LabelText:
    def __init__(self, text_lines: Sequence[TextLine], lexicon: Lexicon) -> None:
        self.lexicon = lexicon
        self.lines = create_lines(text_lines, lexicon)
        self.words = [word for line in self.lines for word in line.words]
        self.readings = collect_readings(self.lines, lexicon)
        self._evidence_by_name: dict[str, Evidence] = {}
        self._occurrences_by_name: dict[str, set[Word]] = {}
        sourced_words = {(word.line, word.start): word for word in self.words}.values()
        self._word_by_letter = [word for word in sourced_words for _ in word.spelling.source]
        self._letters = "".join(word.spelling.source for word in sourced_words)

    def find_reading(self, text: str) -> Evidence:
        """Return the best occurrence of a word, or of a phrase without its spaces."""
        readings = self.readings.get(text)
        return max(readings, key=lambda reading: reading.strength) if readings else NO_EVIDENCE

    def find_name(self, name: str) -> Evidence:
        if name not in self._evidence_by_name:
            words = split_name(name)
            phrase = self.find_reading("".join(words))
            self._evidence_by_name[name] = max(
                phrase if phrase.quality else self._find_garbled_name("".join(words)),
                self._find_scattered_words(words),
                key=lambda evidence: evidence.strength,
            )
        return self._evidence_by_name[name]

    def find_occurrences(self, name: str) -> set[Word]:
        """Return every word that `name` accounts for, also where the label repeats it."""
        if name not in self._occurrences_by_name:
            self._occurrences_by_name[name] = self._collect_occurrences(name)
        return self._occurrences_by_name[name]

    def _collect_occurrences(self, name: str) -> set[Word]:
        words, evidence = split_name(name), self.find_name(name)
        return {
            word
            for text in ("".join(words), *words)
            for reading in self.readings.get(text, ())
            if reading.quality >= MIN_OCCURRENCE_QUALITY
            for word in reading.words
        }.union(evidence.words if evidence.is_phrase else ())

    def _find_garbled_name(self, compact_name: str) -> Evidence:
        """Align the name with the label's letters, whatever words OCR made of them."""
        if not MIN_ALIGNED_LENGTH <= len(compact_name) <= len(self._letters):
            return NO_EVIDENCE
        alignment = fuzz.partial_ratio_alignment(
            compact_name, self._letters, score_cutoff=100 * MIN_PHRASE_SIMILARITY
        )
        if alignment is None:
            return NO_EVIDENCE
        words = tuple(
            dict.fromkeys(self._word_by_letter[alignment.dest_start : alignment.dest_end])
        )
        if all(word.quality == 1 or word.text in KNOWN_WORDS for word in words):
            return NO_EVIDENCE
        return create_evidence(rate_similarity(words, compact_name, alignment.score / 100), words)

    def _find_scattered_words(self, words: tuple[str, ...]) -> Evidence:
        if self.readings.keys().isdisjoint(words):
            return NO_EVIDENCE
        # One printed word supports only one word of a name such as "Triple Triple".
        readings = [
            NO_EVIDENCE if word in words[:index] else self.find_reading(word)
            for index, word in enumerate(words)
        ]
        weights = [self.lexicon.get_weight(word) for word in words]
        shares = [weight * item.quality for weight, item in zip(weights, readings, strict=True)]
        if not any(shares):
            return NO_EVIDENCE
        prominence = sum(s * item.prominence for s, item in zip(shares, readings, strict=True))
        return Evidence(
            quality=SCATTERED_NAME_FACTOR * sum(shares) / sum(weights),
            prominence=prominence / sum(shares),
            words=tuple(word for reading in readings for word in reading.words),
        )
