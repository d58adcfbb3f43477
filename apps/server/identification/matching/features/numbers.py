"""Age, vintage, strength and size. A clearly stated other value is a "contradiction"."""

from catalog.models import STANDARD_VOLUME_ML
from identification.matching.features.candidate import Candidate
from identification.matching.label.label import Label
from identification.matching.label.numbers import Number, get_strength
from identification.matching.log_linear import Features
from identification.matching.words import is_distinctive_name

ABV_TOLERANCE = 0.11
FAR_ABV_DIFFERENCE = 5
COMMON_ABVS = (40, 43, 45, 46)
# Many standard bottlings are sold at 40% in one market and 43% in another.
MARKET_ABVS = {40, 43}
MARKET_ABV_CONFLICT = 0.3


def compare_age(candidate: Candidate) -> Features:
    label, entry = candidate.label, candidate.entry
    facts, age_years = label.facts, entry.age_years
    others = [
        age
        for age in _find_other_numbers(candidate, facts.ages, age_years)
        if not _is_digit_of(age, age_years)
    ]
    conflict = max((age.strength for age in others), default=0)
    if agreement := get_strength(facts.ages, age_years):
        return {"age_equal": agreement, "age_conflict": max(conflict - agreement, 0)}

    features: Features = {"contradiction": 1} if any(age.is_firm for age in others) else {}
    if age_years is None:
        keyword = {
            "age_keyword_unexpected": float(bool(facts.age_keyword_lines) and not facts.ages)
        }
        # The catalog often omits the age of a bottling that its vintage identifies.
        return keyword if entry.vintage else features | keyword | {"age_unexpected": conflict}
    return features | {
        "age_conflict": conflict,
        "age_unread": 1,
        "age_absent": 0 if facts.age_keyword_lines else label.completeness,
        "age_half_read": any(_is_digit_of(age, age_years) for age in facts.ages),
        "age_in_other_text": _rate_embedded_number(label, age_years),
    }


def compare_vintage(candidate: Candidate) -> Features:
    label, entry = candidate.label, candidate.entry
    if entry.vintage and (agreement := label.text.find_reading(str(entry.vintage)).quality):
        return {"vintage_equal": agreement}
    others = _find_other_numbers(candidate, label.facts.vintages, entry.vintage)
    conflict = max((vintage.strength for vintage in others), default=0)
    if entry.expression and not (entry.vintage or entry.age_years):
        # A named release without an age may print a distillation year that the catalog omits.
        name_quality = candidate.expression.evidence.quality * is_distinctive_name(entry.expression)
        return {
            "vintage_unexpected": conflict * (1 - name_quality),
            "vintage_beside_name": conflict * name_quality,
        }
    features: Features = (
        {"vintage_conflict": conflict, "vintage_unread": 1}
        if entry.vintage
        else {"vintage_unexpected": conflict}
    )
    if any(vintage.is_firm for vintage in others):
        features["contradiction"] = 1
    return features


def compare_abv(candidate: Candidate) -> Features:
    abv, listed_abv = candidate.label.facts.abv, candidate.entry.abv
    if not abv or not listed_abv:
        return {}
    if abs(abv - listed_abv) <= ABV_TOLERANCE:
        return {"abv_equal": 1} if abv in COMMON_ABVS else {"rare_abv_equal": 1}
    return {
        "abv_conflict": MARKET_ABV_CONFLICT if {abv, listed_abv} == MARKET_ABVS else 1,
        "abv_far": abs(abv - listed_abv) > FAR_ABV_DIFFERENCE,
    }


def compare_volume(candidate: Candidate) -> Features:
    volume_ml, listed_volume_ml = candidate.label.facts.volume_ml, candidate.entry.volume_ml
    if volume_ml is None:
        return {"volume_unread": listed_volume_ml != STANDARD_VOLUME_ML}
    return {} if volume_ml == listed_volume_ml else {"other_size": 1}


def _find_other_numbers(
    candidate: Candidate, numbers: list[Number], value: int | None
) -> list[Number]:
    """Return the numbers that differ from `value` and are no part of the entry's own names."""
    return [
        number
        for number in numbers
        if number.value != value
        and not any(
            word.text == str(number.value) or not number.is_stated
            for word in candidate.explained_words.intersection(number.line.words)
        )
    ]


def _is_digit_of(age: Number, age_years: int | None) -> bool:
    """One digit of a large two-digit numeral is often lost."""
    return age.value < 10 and len(age.line.words) == 1 and str(age.value) in str(age_years)


def _rate_embedded_number(label: Label, value: int) -> float:
    """Rate digits amid garbled text, unless they are an ordinal or a percentage."""
    quality = 0.0
    for reading in label.text.readings.get(str(value), ()):
        word = reading.words[-1]
        if not word.line.text.lower().startswith(("th", "%"), word.end):
            quality = max(quality, reading.quality)
    return quality
