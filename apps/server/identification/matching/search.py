"""Search by name while the user types: prefixes, typos and any word order."""

import numpy as np
from numpy.typing import NDArray
from rapidfuzz import process
from rapidfuzz.distance import OSA

from catalog.attributes import Attributes, parse_attributes
from catalog.attributes.age import NUMBER_WORDS
from catalog.models import STANDARD_VOLUME_ML
from catalog.text import GENERIC_WORDS, clean_text
from identification.matching.index.catalog_index import CatalogIndex
from identification.matching.index.postings import Postings
from identification.matching.index.store import get_index
from identification.matching.match import MAX_MATCH_COUNT, Match, create_match
from identification.matching.retrieval import select_highest
from identification.matching.words import is_number, split_name

Scores = NDArray[np.float32]

MAX_TERM_COUNT = 10
MIN_TYPO_LENGTH = 4
MIN_TYPO_SIMILARITY = 0.74
PREFIX_QUALITY = 0.85
ALIAS_QUALITY = 0.9
NUMBER_PREFIX_QUALITY = 0.4
GENERIC_TERM_WEIGHT = 0.15
# A bottling must match this share of the query's weight.
MIN_MATCHED_SHARE = 0.4

TERM_SCORE = 8
BRAND_SCORE = 1.5
PRIOR_SCORE = 0.7
OTHER_SIZE_SCORE = -4
ABV_SCORE = 1
# Among equal matches, the bottling with the fewest details that the query omits comes first.
# It applies to the square root of their count, so that a long name does not bury a flagship.
OMITTED_DETAIL_SCORE = -0.6
# The score of "none of these". A common bottling that matches every term scores about 5.
NO_MATCH_SCORE = -0.5


def search_bottlings(query: str) -> list[Match]:
    index = get_index()
    attributes = parse_attributes(query)
    terms = _split_query(query, attributes, index)
    if not terms or not len(index):
        return []
    rows, scores = _score_terms(terms, index)
    volume_ml = attributes.volume_ml or STANDARD_VOLUME_ML
    size_score = OTHER_SIZE_SCORE if attributes.volume_ml else OMITTED_DETAIL_SCORE
    scores += size_score * (index.volumes[rows] != volume_ml)
    scores += ABV_SCORE * (index.abvs[rows] == attributes.abv) + PRIOR_SCORE * index.priors[rows]
    odds = np.exp(scores)
    probabilities = odds / (odds.sum() + np.exp(NO_MATCH_SCORE))
    return [
        create_match(index.get_entry(rows[position]), float(probabilities[position]), ())
        for position in select_highest(scores, MAX_MATCH_COUNT)
    ]


def _score_terms(terms: list[str], index: CatalogIndex) -> tuple[NDArray[np.intp], Scores]:
    """Return the rows that match enough of the terms, and their scores."""
    weights = [GENERIC_TERM_WEIGHT if term in GENERIC_WORDS else 1 for term in terms]
    matched_weights = np.zeros(len(index), dtype=np.float32)
    brand_qualities = np.zeros(len(index), dtype=np.float32)
    omitted_counts = index.word_counts + (index.ages > 0) + (index.vintages > 0)
    for term, weight in zip(terms, weights, strict=True):
        typos = _find_typos(term, index)
        brand_quality = _rate_brands(term, typos, index).take(index.brand_indexes)
        own_quality = _rate_bottlings(term, typos, index)
        matched_weights += weight * np.maximum(brand_quality, own_quality)
        brand_qualities = np.maximum(brand_qualities, weight * brand_quality)
        omitted_counts -= own_quality > brand_quality
    rows = np.flatnonzero(matched_weights >= MIN_MATCHED_SHARE * sum(weights))
    return rows, (
        TERM_SCORE * (matched_weights[rows] - sum(weights))
        + BRAND_SCORE * brand_qualities[rows]
        + OMITTED_DETAIL_SCORE * np.sqrt(np.maximum(omitted_counts[rows], 0))
    )


def _split_query(query: str, attributes: Attributes, index: CatalogIndex) -> list[str]:
    """Return the query's words, with "twelve years" or "12yo" as 12 and "glen livet" as one."""
    text = " ".join(clean_text(query).split())
    if attributes.age_years:
        text = text.replace(attributes.sources["age_years"], f" {attributes.age_years} ")
    if attributes.volume_ml:
        text = text.replace(attributes.sources["volume_ml"], " ")
    if attributes.abv and not attributes.proof:
        text = text.replace(attributes.sources["abv"], " ")
    terms: list[str] = []
    for word in split_name(text):
        if terms and len(index.brand_postings.get_rows(terms[-1] + word)):
            terms[-1] += word
        else:
            terms.append(word)
    return list(dict.fromkeys(terms))[:MAX_TERM_COUNT]


def _find_typos(term: str, index: CatalogIndex) -> dict[str, float]:
    """Return the words that `term` may be a typo of, or a mistyped beginning of."""
    if len(term) < MIN_TYPO_LENGTH or is_number(term) or term in index.lexicon:
        return {}
    brand_words = index.brand_postings.words
    similar_prefixes = process.extract(
        term, [word[: len(term)] for word in brand_words], scorer=OSA.distance, score_cutoff=1
    )
    typos = {brand_words[position]: MIN_TYPO_SIMILARITY for _, _, position in similar_prefixes}
    return typos | index.lexicon.find_similar_words([term], MIN_TYPO_SIMILARITY)[0]


def _rate_brands(term: str, typos: dict[str, float], index: CatalogIndex) -> Scores:
    qualities = _rate_words(term, typos, index.brand_postings, len(index.brands))
    # A brand's own name outranks an alias that contains it, such as "Aberlour-Glenlivet".
    qualities[index.brand_postings.get_rows(term)] = ALIAS_QUALITY
    qualities[index.brand_name_postings.get_rows(term)] = 1
    return qualities


def _rate_bottlings(term: str, typos: dict[str, float], index: CatalogIndex) -> Scores:
    qualities = _rate_words(term, typos, index.bottling_postings, len(index))
    number = int(term) if term.isdecimal() and len(term) <= 4 else NUMBER_WORDS.get(term)
    if number:
        if len(term) == 1:
            qualities[index.ages // 10 == number] = NUMBER_PREFIX_QUALITY
        qualities[(index.ages == number) | (index.vintages == number)] = 1
    return qualities


def _rate_words(term: str, typos: dict[str, float], postings: Postings, row_count: int) -> Scores:
    """Return how well `term` matches each row: 1 for a whole word, less for a prefix or typo."""
    qualities = np.zeros(row_count, dtype=np.float32)
    for word in sorted(typos, key=typos.__getitem__):
        qualities[postings.get_rows(word)] = PREFIX_QUALITY * typos[word]
    prefix_quality = NUMBER_PREFIX_QUALITY if is_number(term) else PREFIX_QUALITY
    qualities[postings.get_prefix_rows(term)] = prefix_quality
    qualities[postings.get_rows(term)] = 1
    return qualities
