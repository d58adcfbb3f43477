"""The label's words after correction, and the lookup of a catalog name among them."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from rapidfuzz import fuzz

from catalog.text import clean_text, fold_text
from identification.matching.index.lexicon import Lexicon
from identification.matching.label.layout import compute_prominences, is_continued_by
from identification.matching.label.spelling import Spelling, convert_to_quality, correct_words
from identification.matching.vocabulary import BOILERPLATE_WORDS, KNOWN_WORDS, STOCK_PHRASES
from identification.matching.words import find_words, is_number, split_name
from identification.text_line import TextLine

# A page of text must cost no more time than a label.
MAX_LINE_COUNT = 60
MAX_LINE_LENGTH = 100
MAX_PHRASE_WORD_COUNT = 6
MIN_PHRASE_SIMILARITY = 0.76
MIN_FUZZY_PHRASE_LENGTH = 6
MAX_FUZZY_PHRASE_WORD_COUNT = 4
MIN_ALIGNED_LENGTH = 8
MIN_OCCURRENCE_QUALITY = 0.35
# Applies to a name whose words were read, but not next to each other.
SCATTERED_NAME_FACTOR = 0.8
_STOCK_PHRASES = {phrase.replace(" ", "") for phrase in STOCK_PHRASES}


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


@dataclass(frozen=True, slots=True)
class Evidence:
    """The label's words that support a name. `quality` is 1 if the whole name was read exactly."""

    quality: float = 0
    prominence: float = 0
    words: tuple[Word, ...] = ()
    is_phrase: bool = False

    @property
    def strength(self) -> float:
        return self.quality * (1 + self.prominence) / 2


NO_EVIDENCE = Evidence()


class LabelText:
    def __init__(self, text_lines: Sequence[TextLine], lexicon: Lexicon) -> None:
        self.lexicon = lexicon
        self.lines = _create_lines(text_lines, lexicon)
        self.words = [word for line in self.lines for word in line.words]
        self.readings: dict[str, list[Evidence]] = {}
        """Every word, and every phrase without its spaces, that the label may show."""
        self._evidence_by_name: dict[str, Evidence] = {}
        sourced_words = {(word.line, word.start): word for word in self.words}.values()
        self._word_by_letter = [word for word in sourced_words for _ in word.spelling.source]
        self._letters = "".join(word.spelling.source for word in sourced_words)
        for word in self.words:
            self._add_word_readings(word)
        self._add_phrase_readings(list(self._find_phrases()))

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
        return _create_evidence(_rate_similarity(words, compact_name, alignment.score / 100), words)

    def _find_scattered_words(self, words: tuple[str, ...]) -> Evidence:
        readings = [self.find_reading(word) for word in words]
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

    def _add_reading(self, text: str, quality: float, words: tuple[Word, ...]) -> None:
        if quality > 0:
            self.readings.setdefault(text, []).append(_create_evidence(quality, words))

    def _add_word_readings(self, word: Word) -> None:
        spelling = word.spelling
        # A digit or two letters prove little unless the recognizer was sure of them.
        factor = word.line.box.confidence ** (2 if len(spelling.source) <= 3 else 0.3)
        for text, quality in spelling.qualities.items():
            self._add_reading(text, factor * quality, (word,))
        if spelling.source not in spelling.qualities:
            self._add_reading(spelling.source, factor, (word,))
        if word.text != spelling.text:
            self._add_reading(word.text, factor * word.quality, (word,))

    def _find_phrases(self) -> Iterator[tuple[Word, ...]]:
        """Yield runs of two or more words, within a line or continued on an adjoining line."""
        for line in self.lines:
            words = tuple(line.words)
            for start in range(len(words)):
                for end in range(start + 2, min(start + MAX_PHRASE_WORD_COUNT, len(words)) + 1):
                    yield words[start:end]
            for other in self.lines:
                if other is not line and is_continued_by(line.box, other.box):
                    for head_count in range(1, min(len(words), 3) + 1):
                        for tail_count in range(1, min(len(other.words), 3) + 1):
                            yield (*words[-head_count:], *other.words[:tail_count])

    def _add_phrase_readings(self, phrases: list[tuple[Word, ...]]) -> None:
        garbled_phrases = []
        for phrase in phrases:
            text = "".join([word.text for word in phrase])
            spellings = dict.fromkeys((word.line, word.start) for word in phrase)
            if is_number(text) and all(is_number(word.text) for word in phrase):
                continue
            source = _join_sources(phrase)
            if source == text:
                self._add_reading(text, 1, phrase)
            else:
                quality = sum(len(word.text) * word.quality for word in phrase) / len(text)
                self._add_reading(text, quality, phrase)
                self._add_reading(source, 1, phrase)
            if 1 < len(spellings) <= MAX_FUZZY_PHRASE_WORD_COUNT and _is_garbled(phrase, source):
                garbled_phrases.append((phrase, source))

        sources = [source for _, source in garbled_phrases]
        similar_names = self.lexicon.find_similar_names(sources, MIN_PHRASE_SIMILARITY)
        fuzzy_readings = [
            (name, _rate_similarity(phrase, name, similarity), phrase)
            for (phrase, _), similarities in zip(garbled_phrases, similar_names, strict=True)
            for name, similarity in similarities.items()
        ]
        for name, quality, phrase in sorted(fuzzy_readings, key=lambda reading: -reading[1]):
            # A name plus a neighboring word still resembles the name, but is no reading of it.
            if not any(
                other.quality >= quality and not set(other.words).isdisjoint(phrase)
                for other in self.readings.get(name, ())
            ):
                self._add_reading(name, quality, phrase)


def _create_evidence(quality: float, words: tuple[Word, ...]) -> Evidence:
    prominence = sum(word.line.prominence for word in words) / len(words)
    return Evidence(quality, prominence, words, is_phrase=True)


def _rate_similarity(words: tuple[Word, ...], name: str, similarity: float) -> float:
    """Return the quality of a fuzzy match, giving no credit for words that any label has."""
    common_length = sum(len(word.text) for word in words if word.text in BOILERPLATE_WORDS)
    if name not in _STOCK_PHRASES:
        similarity = 1 - (1 - similarity) * len(name) / max(len(name) - common_length, 1)
    return max(convert_to_quality(similarity), 0)


def _join_sources(phrase: tuple[Word, ...]) -> str:
    """Join the OCR text of `phrase`. The words of a compound name share one source."""
    return "".join({(word.line, word.start): word.spelling.source for word in phrase}.values())


def _is_garbled(phrase: tuple[Word, ...], source: str) -> bool:
    """Return whether `phrase` may be a misread name, rather than words that make sense."""
    return (
        len(source) >= MIN_FUZZY_PHRASE_LENGTH
        and any(word.quality < 1 or len(word.text) <= 3 for word in phrase)
        and not all(word.text in KNOWN_WORDS or is_number(word.text) for word in phrase)
    )


def _create_lines(text_lines: Sequence[TextLine], lexicon: Lexicon) -> list[Line]:
    boxes = sorted(text_lines, key=lambda box: -box.height)[:MAX_LINE_COUNT]
    boxes.sort(key=lambda box: box.center_y)
    lines = [
        Line(box, clean_text(box.text)[:MAX_LINE_LENGTH], prominence, [])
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
