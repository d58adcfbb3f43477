"""Corrects OCR words against the lexicon: misread letters, cut-off ends and missing spaces."""

from collections.abc import Iterable
from dataclasses import dataclass, field, replace
from itertools import pairwise

from identification.matching.index.lexicon import Lexicon
from identification.matching.vocabulary import FREQUENT_WORDS, KNOWN_WORDS
from identification.matching.words import is_number

Span = tuple[int, int]

MIN_SIMILARITY = 0.66
# Quality runs from 0 at this similarity to 1 for an exact reading.
ZERO_QUALITY_SIMILARITY = 0.55
MIN_CORRECTION_QUALITY = 0.5
CLOSE_QUALITY = 0.65
SURE_CONFIDENCE = 0.98
ALTERNATIVE_MARGIN = 0.25
MIN_CORRECTED_LENGTH = 4
MIN_FRAGMENT_LENGTH = 3
FRAGMENT_QUALITY = 0.5
MIN_PIECE_LENGTH = 4
MAX_PIECE_LENGTH = 24
# Each piece of a split costs this many letters, so that few long pieces win.
PIECE_COST = 1.2


@dataclass(frozen=True, slots=True)
class Spelling:
    """A stretch of an OCR word, with the lexicon words that it may stand for."""

    source: str
    text: str
    """The best correction, or `source` if none is likely."""
    qualities: dict[str, float] = field(default_factory=dict)
    """0 to 1 for each possible word. Empty for a stretch that resembles no known word."""

    def limit_correction(self, confidence: float) -> "Spelling":
        """Keep a word that OCR was sure of, such as "night", rather than make it "eight"."""
        is_doubtful = (
            self.qualities.get(self.text, 0) < CLOSE_QUALITY and self.source not in self.text
        )
        return (
            replace(self, text=self.source)
            if is_doubtful and confidence >= SURE_CONFIDENCE
            else self
        )


def convert_to_quality(similarity: float) -> float:
    return (similarity - ZERO_QUALITY_SIMILARITY) / (1 - ZERO_QUALITY_SIMILARITY)


def correct_words(words: Iterable[str], lexicon: Lexicon) -> dict[str, list[Spelling]]:
    """Return the spellings of each word: several where it runs words together."""
    pieces_by_word = {word: _split_word(word, lexicon) for word in words}
    texts = {*pieces_by_word, *(piece for pieces in pieces_by_word.values() for piece in pieces)}
    unknown_texts = [
        text
        for text in texts
        if text not in lexicon and not is_number(text) and len(text) >= MIN_CORRECTED_LENGTH
    ]
    similar_words = lexicon.find_similar_words(unknown_texts, MIN_SIMILARITY)
    similarities = dict(zip(unknown_texts, similar_words, strict=True))
    spellings = {text: _spell_text(text, similarities.get(text, {}), lexicon) for text in texts}
    return {
        word: _choose_spellings(spellings[word], [spellings[piece] for piece in pieces])
        for word, pieces in pieces_by_word.items()
    }


def _spell_text(text: str, similarities: dict[str, float], lexicon: Lexicon) -> Spelling:
    if text in lexicon or is_number(text):
        return Spelling(text, text, {text: 1})
    qualities = {word: _rate_correction(text, word, value) for word, value in similarities.items()}
    for word in FREQUENT_WORDS if len(text) >= MIN_FRAGMENT_LENGTH else ():
        if text in word:
            qualities[word] = max(qualities.get(word, 0), FRAGMENT_QUALITY)
    if not qualities:
        return Spelling(text, text)
    # A frequent label word is the likelier source of a misreading than a rare name.
    best_word = max(
        qualities, key=lambda word: (qualities[word] + 0.1 * (word in KNOWN_WORDS), word)
    )
    best_quality = qualities[best_word]
    alternative_factor = 0.4 if best_word in KNOWN_WORDS else 0.8
    likely_qualities = {
        word: quality if word == best_word else quality * alternative_factor
        for word, quality in qualities.items()
        if quality >= best_quality - ALTERNATIVE_MARGIN
    }
    is_corrected = best_quality >= MIN_CORRECTION_QUALITY
    return Spelling(text, best_word if is_corrected else text, likely_qualities)


def _rate_correction(text: str, word: str, similarity: float) -> float:
    quality = convert_to_quality(similarity)
    if len(text) > MIN_CORRECTED_LENGTH and text in word:
        # The bottle's edge cuts off the end of a word without garbling the rest.
        return (1 + 2 * quality) / 3
    return quality


def _split_word(word: str, lexicon: Lexicon) -> list[str]:
    """Split into lexicon words that cover the most letters, and the stretches between them."""
    if word in lexicon or is_number(word):
        return [word]
    # best[end] is the score and the known spans of the best split of word[:end].
    best: list[tuple[float, tuple[Span, ...]]] = [(0, ())]
    for end in range(1, len(word) + 1):
        best.append(best[-1])
        for start in range(max(end - MAX_PIECE_LENGTH, 0), end):
            piece = word[start:end]
            if piece in lexicon and _is_valid_piece(piece):
                score = best[start][0] + len(piece) - PIECE_COST * piece.isascii()
                if score > best[end][0]:
                    best[end] = (score, (*best[start][1], (start, end)))
    spans = best[-1][1]
    edges = {0, len(word)}.union(*spans)
    firm_spans = [span for span in spans if not word.isascii() or _is_firm(span, spans, edges)]
    boundaries = sorted({0, len(word)}.union(*firm_spans))
    return [word[start:end] for start, end in pairwise(boundaries)]


def _is_firm(span: Span, spans: tuple[Span, ...], edges: set[int]) -> bool:
    """Return whether a known piece is a word, not a chance part of the unknown text beside it."""
    start, end = span
    gap_lengths = [
        gap_end - gap_start
        for gap_start, gap_end in pairwise(sorted(edges))
        if (gap_start, gap_end) not in spans and (gap_end == start or gap_start == end)
    ]
    return (
        not gap_lengths
        or (end - start > MIN_PIECE_LENGTH and min(gap_lengths) > 2)
        or end - start > 6
    )


def _is_valid_piece(piece: str) -> bool:
    if not piece.isascii():
        return len(piece) > 1
    return len(piece) >= MIN_PIECE_LENGTH or piece in KNOWN_WORDS


def _choose_spellings(whole: Spelling, pieces: list[Spelling]) -> list[Spelling]:
    """Return the pieces if they explain the word better than a correction of the whole."""
    if not whole.source.isascii():
        return pieces
    piece_error = sum(map(_count_errors, pieces)) + PIECE_COST * (len(pieces) - 1)
    has_long_piece = any(
        len(piece.source) >= MIN_PIECE_LENGTH for piece in pieces if piece.qualities
    )
    max_error = min(_count_errors(whole), 0.6 * len(whole.source))
    return pieces if has_long_piece and piece_error < max_error else [whole]


def _count_errors(spelling: Spelling) -> float:
    """Estimate how many letters of the source its best reading leaves unexplained."""
    return len(spelling.source) * (1 - max(spelling.qualities.values(), default=0))
