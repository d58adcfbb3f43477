"""The words that the catalog and whisky labels use, and how much each one identifies."""

import math
from collections.abc import Iterable, Mapping, Sequence

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import Indel

from identification.matching.vocabulary import BOILERPLATE_WORDS, DESCRIPTIVE_WORDS, KNOWN_WORDS
from identification.matching.words import is_number

BOILERPLATE_WEIGHT = 0.08
MAX_DESCRIPTIVE_WEIGHT = 0.35
MIN_WEIGHT = 0.25
# A word that this many brands use has MIN_WEIGHT.
COMMON_BRAND_COUNT = 60
MIN_FUZZY_LENGTH = 3
# Bounds the time of a fuzzy lookup in a large catalog. Rarer words still match exactly.
MAX_FUZZY_WORD_COUNT = 8_000


class Lexicon:
    def __init__(
        self, brand_counts: Mapping[str, int], proper_names: Iterable[tuple[str, ...]]
    ) -> None:
        """`brand_counts` maps each catalog word to the number of brands that use it.

        It lists the words of common bottlings first. `proper_names` are brands and bottlers.
        """
        self._brand_counts = brand_counts
        self._words_by_name = {"".join(words): words for words in proper_names if words}
        name_words = {word for words in self._words_by_name.values() for word in words}
        self._words = KNOWN_WORDS | name_words | brand_counts.keys() | self._words_by_name.keys()
        common_words = list(brand_counts)[:MAX_FUZZY_WORD_COUNT]
        self._fuzzy_words = sorted(
            word
            for word in {*KNOWN_WORDS, *name_words, *self._words_by_name, *common_words}
            if len(word) >= MIN_FUZZY_LENGTH and word.isalpha()
        )
        self._names = sorted(self._words_by_name)

    def __contains__(self, word: str) -> bool:
        return word in self._words

    def get_weight(self, word: str) -> float:
        """Return 1 for a word that at most one brand uses, down to near 0 for boilerplate."""
        if word in BOILERPLATE_WORDS:
            return BOILERPLATE_WEIGHT
        brand_count = max(self._brand_counts.get(word, 1), 1)
        weight = 1 - (1 - MIN_WEIGHT) * min(math.log(brand_count, COMMON_BRAND_COUNT), 1)
        if word in DESCRIPTIVE_WORDS:
            return min(weight, MAX_DESCRIPTIVE_WEIGHT)
        if word.isascii() and not is_number(word):
            # OCR noise produces short words by chance.
            return weight * min(len(word) / 4, 1)
        return weight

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
