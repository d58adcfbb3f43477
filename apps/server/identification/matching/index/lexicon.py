"""The words that the catalog and whisky labels use, and how much each one identifies."""

import math
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import Indel

from identification.matching.vocabulary import (
    BOILERPLATE_WORDS,
    DESCRIPTIVE_WORDS,
    KNOWN_WORDS,
    OPTIONAL_WORDS,
    STOCK_PHRASES,
)
from identification.matching.words import split_name

BOILERPLATE_WEIGHT = 0.08
OPTIONAL_WEIGHT = 0.15
DESCRIPTIVE_WEIGHT = 0.35
MIN_NAME_WEIGHT = 0.65
COMMON_BRAND_COUNT = 12
MIN_FUZZY_LENGTH = 3
# Bounds the time of a fuzzy lookup in a large catalog. Rarer words still match exactly.
MAX_FUZZY_WORD_COUNT = 8_000


class Lexicon:
    def __init__(
        self,
        brand_counts: Mapping[str, int],
        proper_names: Iterable[tuple[str, ...]],
        shared_expressions: Iterable[tuple[str, ...]],
    ) -> None:
        """`brand_counts` maps each catalog word to the number of brands that use it.

        It lists the words of common bottlings first. `proper_names` are brands and bottlers.
        `shared_expressions` are those that several brands use, such as "Full Proof".
        """
        self._shared_expressions = frozenset(shared_expressions)
        names = [*proper_names, *map(split_name, STOCK_PHRASES)]
        self._words_by_name = {"".join(words): words for words in names if words}
        name_counts = Counter(word for words in self._words_by_name.values() for word in words)
        # Aliases repeat a brand's words, so only a word of three or more names counts as shared.
        self._brand_counts = Counter(brand_counts) | (name_counts - Counter(name_counts.keys()))
        name_words = {word for words in self._words_by_name.values() for word in words}
        self._words = KNOWN_WORDS | name_words | brand_counts.keys() | self._words_by_name.keys()
        common_words = list(brand_counts)[:MAX_FUZZY_WORD_COUNT]
        self._fuzzy_words = sorted(
            word
            for word in {*KNOWN_WORDS, *name_words, *self._words_by_name, *common_words}
            if len(word) >= MIN_FUZZY_LENGTH and word.isalpha()
        )
        self._names = sorted(self._words_by_name)
        self._weights: dict[str, float] = {}
        self._trigram_counts = Counter(
            trigram for word in self._fuzzy_words for trigram in set(_split_trigrams(word))
        )

    def __contains__(self, word: str) -> bool:
        return word in self._words

    def has_name(self, compact_name: str) -> bool:
        return compact_name in self._words_by_name

    def is_shared_expression(self, words: Sequence[str]) -> bool:
        return split_name(" ".join(words)) in self._shared_expressions

    def rate_oddity(self, word: str) -> float:
        """Return the share of letter trigrams that no two known words have. OCR noise has many."""
        trigrams = _split_trigrams(word)
        return sum(self._trigram_counts[trigram] < 2 for trigram in trigrams) / len(trigrams)

    def get_weight(self, word: str) -> float:
        """Return 0 to 1: how unlikely a label is to show `word` other than in the whisky's name."""
        weight = self._weights.get(word) or self._compute_weight(word)
        if word in self._words:
            self._weights[word] = weight
        return weight

    def _compute_weight(self, word: str) -> float:
        if word in BOILERPLATE_WORDS:
            return BOILERPLATE_WEIGHT
        if word in OPTIONAL_WORDS:
            return OPTIONAL_WEIGHT
        if word in DESCRIPTIVE_WORDS:
            return DESCRIPTIVE_WEIGHT
        weight = MIN_NAME_WEIGHT + (1 - MIN_NAME_WEIGHT) * self.get_rarity(word)
        # OCR noise produces short words by chance.
        return weight * min(len(word) / 4, 1) if word.isascii() else weight

    def get_rarity(self, word: str) -> float:
        """Return 1 for a word that at most one brand uses, down to 0 for one that many use."""
        brand_count = COMMON_BRAND_COUNT if word in KNOWN_WORDS else self._brand_counts[word]
        return 1 - min(math.log(max(brand_count, 1), COMMON_BRAND_COUNT), 1)

    def split_compound(self, word: str) -> tuple[str, ...]:
        """Return the words of a proper name that is written without spaces, else `word` alone."""
        return self._words_by_name.get(word, (word,))

    def find_similar_words(
        self, texts: Sequence[str], min_similarity: float
    ) -> list[dict[str, float]]:
        return _find_similar(texts, self._fuzzy_words, min_similarity)

    def find_similar_names(
        self, texts: Sequence[str], min_similarity: float
    ) -> list[dict[str, float]]:
        return _find_similar(texts, self._names, min_similarity)


def _split_trigrams(word: str) -> list[str]:
    return [f" {word} "[start : start + 3] for start in range(len(word))]


def _find_similar(
    texts: Sequence[str], choices: Sequence[str], min_similarity: float
) -> list[dict[str, float]]:
    """Return, for each text, the similarity of every choice that reaches `min_similarity`."""
    results: list[dict[str, float]] = [{} for _ in texts]
    similarities = process.cdist(
        texts, choices, scorer=Indel.normalized_similarity, score_cutoff=min_similarity
    )
    for flat_index in np.flatnonzero(similarities > 0).tolist():
        text_index, choice_index = divmod(flat_index, len(choices))
        results[text_index][choices[choice_index]] = float(similarities[text_index, choice_index])
    return results
