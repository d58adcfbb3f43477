from collections.abc import Iterable
from itertools import pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA

from catalog.text import GENERIC_WORDS, find_tokens, fold_text, tokenize_text

# Shorter words are one edit away from too many other real words.
MIN_CORRECTABLE_LENGTH = 8


class SpellingCorrector:
    """Respells a title's words as the names of one brand's bottlings have them."""

    def __init__(self, names: Iterable[str]) -> None:
        self._words: set[str] = set()
        self._pairs_by_compound: dict[str, str] = {}
        for words in map(tokenize_text, names):
            self._words.update(filter(str.isalpha, words))
            pairs = (pair for pair in pairwise(words) if "".join(pair).isalpha())
            self._pairs_by_compound.update({"".join(pair): " ".join(pair) for pair in pairs})
        # "Distiller's" is no misspelling of the generic "Distillery".
        self._long_words = sorted(
            word for word in self._words - GENERIC_WORDS if len(word) >= MIN_CORRECTABLE_LENGTH
        )

    def correct_text(self, text: str) -> str:
        """Join "A Bunadh", split "Blackbush" and repair "Uigedail"."""
        tokens = find_tokens(fold_text(text))
        # From right to left, so that a replacement does not move the remaining spans.
        while tokens:
            word, start, end = tokens.pop()
            if word in self._words or word in GENERIC_WORDS:
                continue
            if tokens and (compound := tokens[-1][0] + word) in self._words:
                replacement: str | None = compound
                start = tokens.pop()[1]
            else:
                replacement = self._pairs_by_compound.get(word) or self._find_similar_word(word)
            if replacement:
                text = text[:start] + replacement.title() + text[end:]
        return text

    def _find_similar_word(self, word: str) -> str | None:
        if len(word) < MIN_CORRECTABLE_LENGTH:
            return None
        matches = process.extract(word, self._long_words, scorer=OSA.distance, score_cutoff=1)
        return matches[0][0] if len(matches) == 1 else None
