"""Every word, and every phrase without its spaces, that a label's lines may show."""

from collections.abc import Iterator
from dataclasses import dataclass

from identification.matching.index.lexicon import Lexicon
from identification.matching.label.distillery_line import find_distillery_names
from identification.matching.label.founding_year import find_founding_years
from identification.matching.label.layout import is_continued_by
from identification.matching.label.lines import Line, Word
from identification.matching.label.spelling import convert_to_quality
from identification.matching.vocabulary import BOILERPLATE_WORDS, KNOWN_WORDS, STOCK_PHRASES
from identification.matching.words import is_number

MAX_PHRASE_WORD_COUNT = 6
MIN_PHRASE_SIMILARITY = 0.76
MIN_DISTILLERY_SIMILARITY = 0.7
MIN_INNER_PHRASE_LENGTH = 4
MAX_WORD_PART_LENGTH = 5
WORD_PART_FACTOR = 0.2
MIN_FUZZY_PHRASE_LENGTH = 6
MAX_FUZZY_PHRASE_WORD_COUNT = 4
_COMPACT_STOCK_PHRASES = {phrase.replace(" ", "") for phrase in STOCK_PHRASES}

Phrase = tuple[Word, ...]


@dataclass(frozen=True, slots=True)
class Evidence:
    """The label's words that support a name. `quality` is 1 if the whole name was read exactly."""

    quality: float = 0
    prominence: float = 0
    words: Phrase = ()
    is_phrase: bool = False
    """Whether the words stand together, in the name's order."""

    @property
    def strength(self) -> float:
        return self.quality * (1 + self.prominence) / 2


NO_EVIDENCE = Evidence()


def collect_readings(lines: list[Line], lexicon: Lexicon) -> dict[str, list[Evidence]]:
    readings: dict[str, list[Evidence]] = {}
    founding_years = find_founding_years(lines)
    name_words = [word for line in lines for word in line.words if word not in founding_years]
    phrases = [phrase for phrase in _find_phrases(lines) if founding_years.isdisjoint(phrase)]
    literal_readings = [
        *(item for word in name_words for item in _read_word(word)),
        *(item for phrase in phrases for item in _read_phrase(phrase)),
    ]
    for text, quality, words in literal_readings:
        if quality > 0:
            readings.setdefault(text, []).append(create_evidence(quality, words))
    for name, quality, words in _read_garbled_names(phrases, lexicon):
        # A name plus a neighboring word still resembles the name, but is no reading of it.
        is_read_better = any(
            other.quality >= quality and not set(other.words).isdisjoint(words)
            for other in readings.get(name, ())
        )
        if quality > 0 and not is_read_better:
            readings.setdefault(name, []).append(create_evidence(quality, words))
    for name, evidence in _read_distillery_names(lines, lexicon):
        readings.setdefault(name, []).append(evidence)
    return readings


def create_evidence(quality: float, words: Phrase) -> Evidence:
    prominence = sum(word.line.prominence for word in words) / len(words)
    return Evidence(quality, prominence, words, is_phrase=True)


def rate_similarity(words: Phrase, name: str, similarity: float) -> float:
    """Return the quality of a fuzzy match, giving no credit for words that any label has."""
    if name not in _COMPACT_STOCK_PHRASES:
        common_length = sum(len(word.text) for word in words if word.text in BOILERPLATE_WORDS)
        similarity = 1 - (1 - similarity) * len(name) / max(len(name) - common_length, 1)
    return max(convert_to_quality(similarity), 0)


def _find_phrases(lines: list[Line]) -> Iterator[Phrase]:
    """Yield runs of two or more words, within a line or continued on an adjoining line."""
    half_count = MAX_PHRASE_WORD_COUNT // 2
    for line in lines:
        words = tuple(line.words)
        for start in range(len(words)):
            for end in range(start + 2, min(start + MAX_PHRASE_WORD_COUNT, len(words)) + 1):
                yield words[start:end]
        for other in lines:
            if other is not line and is_continued_by(line.box, other.box):
                for head_count in range(1, min(len(words), half_count) + 1):
                    for tail_count in range(1, min(len(other.words), half_count) + 1):
                        yield (*words[-head_count:], *other.words[:tail_count])


def _read_word(word: Word) -> Iterator[tuple[str, float, Phrase]]:
    spelling = word.spelling
    # A few digits or letters prove little unless the recognizer was sure of them.
    factor = word.line.box.confidence ** (2 if len(spelling.source) <= 3 else 0.3)
    if _is_start_of_longer_word(word):
        factor *= WORD_PART_FACTOR
    qualities = {spelling.source: 1, **spelling.qualities}
    if word.text != spelling.text:
        qualities[word.text] = word.quality
    for text, quality in qualities.items():
        yield text, factor * quality, (word,)


def _is_start_of_longer_word(word: Word) -> bool:
    """Return whether `word` is only a short part of one printed word, as in "BLACKberry"."""
    return (
        word.text.isascii()
        and word.text.isalpha()
        and len(word.text) <= MAX_WORD_PART_LENGTH
        and any(
            other.start == word.end and other.text.isalpha() and other.text not in KNOWN_WORDS
            for other in word.line.words
        )
    )


def _read_phrase(phrase: Phrase) -> Iterator[tuple[str, float, Phrase]]:
    if all(is_number(word.text) for word in phrase):
        return
    source = "".join(_get_sources(phrase))
    if len(source) < MIN_INNER_PHRASE_LENGTH and len(phrase) < len(phrase[0].line.words):
        # Short words amid other text spell a short name by chance: "of C" is not "OFC".
        return
    yield source, 1, phrase
    text = "".join([word.text for word in phrase])
    if text != source:
        yield text, sum(len(word.text) * word.quality for word in phrase) / len(text), phrase


def _read_garbled_names(phrases: list[Phrase], lexicon: Lexicon) -> list[tuple[str, float, Phrase]]:
    """Return the brands, bottlers and stock phrases that each phrase resembles, best first."""
    garbled_phrases = [
        phrase
        for phrase in phrases
        if _is_garbled(phrase) and not _extends_exact_name(phrase, lexicon)
    ]
    sources = ["".join(_get_sources(phrase)) for phrase in garbled_phrases]
    similar_names = lexicon.find_similar_names(sources, MIN_PHRASE_SIMILARITY)
    readings = [
        (name, rate_similarity(phrase, name, similarity), phrase)
        for phrase, similarities in zip(garbled_phrases, similar_names, strict=True)
        for name, similarity in similarities.items()
    ]
    return sorted(readings, key=lambda reading: -reading[1])


def _read_distillery_names(lines: list[Line], lexicon: Lexicon) -> Iterator[tuple[str, Evidence]]:
    """What a label calls its distillery is a brand, however small or garbled it is."""
    phrases = [
        phrase
        for phrase in find_distillery_names(lines)
        if not all(word.text in KNOWN_WORDS and word.quality == 1 for word in phrase)
    ]
    sources = ["".join(_get_sources(phrase)) for phrase in phrases]
    similar_names = lexicon.find_similar_names(sources, MIN_DISTILLERY_SIMILARITY)
    for phrase, similarities in zip(phrases, similar_names, strict=True):
        if similarities:
            name = max(similarities, key=similarities.__getitem__)
            yield name, Evidence(similarities[name] ** 2, 1, phrase, is_phrase=True)


def _get_sources(phrase: Phrase) -> list[str]:
    """Return the OCR text of each word. The words of a compound name share one source."""
    return list({(word.line, word.start): word.spelling.source for word in phrase}.values())


def _is_garbled(phrase: Phrase) -> bool:
    """Return whether `phrase` may be a misread name, rather than words that make sense."""
    sources = _get_sources(phrase)
    return (
        1 < len(sources) <= MAX_FUZZY_PHRASE_WORD_COUNT
        and sum(map(len, sources)) >= MIN_FUZZY_PHRASE_LENGTH
        and any(word.quality < 1 or len(word.text) <= 3 for word in phrase)
        and not all(word.text in KNOWN_WORDS or is_number(word.text) for word in phrase)
    )


def _extends_exact_name(phrase: Phrase, lexicon: Lexicon) -> bool:
    """Return True for "Johnnie Walker Red", which is no misreading of "John Walker & Sons"."""
    return all(word.quality == 1 for word in phrase) and any(
        lexicon.has_name("".join(word.text for word in part)) for part in (phrase[:-1], phrase[1:])
    )
