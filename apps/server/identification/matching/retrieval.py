"""Selects the few catalog rows that are worth scoring in full."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

from identification.matching.index.catalog_index import CatalogIndex
from identification.matching.index.entry import Entry
from identification.matching.label.label import Label

MAX_ENTRY_COUNT = 40
BRAND_SCORE = 8
WORD_SCORE = 4
NUMBER_SCORE = 3
ABV_SCORE = 1
PRIOR_SCORE = 0.8
UNREAD_WORD_SCORE = -0.3
# Without its brand, a bottling needs this score from its own words.
MIN_WORD_SCORE = 0.6 * WORD_SCORE


def retrieve_entries(label: Label, index: CatalogIndex) -> list[Entry]:
    brand_scores = np.zeros(len(index.brands), dtype=np.float32)
    for reading in label.brands:
        brand_scores[reading.brand_index] = BRAND_SCORE * reading.strength
    word_scores = np.zeros(len(index), dtype=np.float32)
    for word in label.text.readings:
        if word in index.lexicon:
            score = index.lexicon.get_weight(word) * label.text.find_reading(word).quality
            word_scores[index.bottling_postings.get_rows(word)] += WORD_SCORE * score

    row_brand_scores = brand_scores[index.brand_indexes]
    rows = np.flatnonzero((row_brand_scores > 0) | (word_scores >= MIN_WORD_SCORE))
    scores = (
        row_brand_scores[rows]
        + word_scores[rows]
        + PRIOR_SCORE * index.priors[rows]
        + UNREAD_WORD_SCORE * index.word_counts[rows]
        + NUMBER_SCORE * np.isin(index.ages[rows], [age.value for age in label.facts.ages])
        + NUMBER_SCORE * np.isin(index.vintages[rows], [v.value for v in label.facts.vintages])
        + ABV_SCORE * (index.abvs[rows] == label.facts.abv)
    )
    best_rows = rows[select_highest(scores, MAX_ENTRY_COUNT)]
    return [index.get_entry(row) for row in best_rows.tolist()]


def select_highest(scores: NDArray[np.floating[Any]], count: int) -> NDArray[np.intp]:
    """Return the positions of the `count` highest scores, in order, without sorting the rest."""
    threshold = np.partition(scores, -count)[-count] if len(scores) > count else -np.inf
    positions = np.flatnonzero(scores >= threshold)
    return positions[np.argsort(-scores[positions], kind="stable")[:count]]
