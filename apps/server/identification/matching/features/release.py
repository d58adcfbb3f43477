"""Bottler, era, batch and cask: what tells releases of one name and age apart."""

from functools import lru_cache

from catalog.attributes import Attributes, parse_attributes
from identification.matching.features.candidate import Candidate
from identification.matching.label.label_text import SCATTERED_NAME_FACTOR
from identification.matching.log_linear import Features
from identification.matching.words import split_name

LAST_OLD_MEASURE_ERA = "1980s"
# Each bottle of an expression with one of these words comes from one numbered cask.
SINGLE_CASK_WORDS = frozenset({"single", "barrel", "private", "solist"})


def compare_bottler(candidate: Candidate) -> Features:
    label, entry = candidate.label, candidate.entry
    if label.bottler and label.bottler.name == entry.bottler:
        # A bottler's series spans many distilleries, so it does not stand in for the brand.
        is_other_brand = label.has_clear_brand and not label.get_brand_reading(entry.brand.name)
        if is_other_brand:
            return {"contradiction": 1}
        return {
            "bottler_equal": label.bottler.strength,
            "series_unread": bool(entry.expression) and not candidate.expression.evidence.is_phrase,
        }
    features: Features = {"bottler_unread": bool(entry.bottler)}
    if bottler := label.find_independent_bottler(entry.brand, candidate.explained_words):
        features["bottler_conflict"] = bottler.strength
        if bottler.is_firm:
            features["contradiction"] = 1
    return features


def compare_era(candidate: Candidate) -> Features:
    if not candidate.label.facts.old_measure:
        return {}
    era = _parse_edition(candidate.entry.edition).era
    if era is not None and era <= LAST_OLD_MEASURE_ERA:
        return {"era_equal": 1}
    return {} if candidate.entry.vintage else {"contradiction": 1}


def compare_cask_number(candidate: Candidate) -> Features:
    label, entry = candidate.label, candidate.entry
    may_be_single_cask = (
        (entry.vintage and (entry.expression or entry.bottler))
        or _parse_edition(entry.edition).cask_number
        or SINGLE_CASK_WORDS.intersection(split_name(entry.expression))
    )
    if may_be_single_cask:
        return {}
    if label.is_single_cask:
        return {"contradiction": 1}
    if label.facts.attributes.cask_number:
        return {"cask_number_unexpected": 1}
    return {}


def compare_edition(candidate: Candidate) -> Features:
    if not candidate.entry.edition:
        return {}
    text, stated = candidate.label.text, candidate.label.facts.attributes
    listed = _parse_edition(candidate.entry.edition)
    pairs = (
        (listed.batch, stated.batch),
        (listed.cask_number, stated.cask_number),
        (listed.smws_code, stated.smws_code),
        (listed.bottling_year, stated.bottling_year),
    )
    stated_by_code = {str(code): stated_code for code, stated_code in pairs if code}
    if (
        any(code == str(stated_code) for code, stated_code in stated_by_code.items())
        or any(len(code) > 2 and text.find_name(code).is_phrase for code in stated_by_code)
        or text.find_name(candidate.entry.edition).quality > SCATTERED_NAME_FACTOR
        or any(line.text == f"#{listed.batch}" for line in text.lines)
    ):
        return {"edition_equal": 1}
    features: Features = {"edition_unread": 1, "edition_conflict": any(stated_by_code.values())}
    if listed.cask_number and stated.cask_number:
        features["contradiction"] = 1
    return features


@lru_cache(maxsize=4096)
def _parse_edition(edition: str) -> Attributes:
    return parse_attributes(edition)
