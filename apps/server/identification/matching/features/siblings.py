"""Compares a candidate with the other candidates of its brand."""

from collections import Counter
from collections.abc import Sequence

from identification.matching.features.candidate import Candidate
from identification.matching.features.release import SINGLE_CASK_WORDS
from identification.matching.index.entry import Entry
from identification.matching.label.label_text import SCATTERED_NAME_FACTOR
from identification.matching.log_linear import Features
from identification.matching.words import is_distinctive_name, split_name

# With one of these features, an era or batch variant may outrank its standard release.
VARIANT_EVIDENCE = {"edition_equal", "era_equal", "rare_abv_equal"}
MIN_GRAIN_CONFLICT = 0.5
CORE_RANGE_PRIOR = 4


def compare_siblings(
    candidate: Candidate, features: Features, siblings: Sequence[tuple[Candidate, Features]]
) -> Features:
    entry = candidate.entry
    editions = [
        (other.entry, other_features)
        for other, other_features in siblings
        if get_release(other.entry) == get_release(entry)
    ]
    has_standard_release = any(_is_standard_release_of(other.entry, entry) for other, _ in siblings)
    is_edition_read = any(
        "edition_equal" in other_features and "contradiction" not in other_features
        for _, other_features in editions
    )
    is_core_range = any(is_core_bottling(other) for other, _ in editions)
    return {
        "cask_details_unexpected": is_core_range and candidate.label.has_cask_details,
        "variant_unread": bool(
            entry.edition and has_standard_release and VARIANT_EVIDENCE.isdisjoint(features)
        ),
        "sibling_edition_read": is_edition_read and "edition_equal" not in features,
        "sibling_grain_read": features.get("grain_conflict", 0) >= MIN_GRAIN_CONFLICT
        and any(
            "grain_conflict" not in other_features and "contradiction" not in other_features
            for _, other_features in siblings
        ),
        "sibling_age_read": not entry.age_years
        and any(
            other.entry.expression == entry.expression and "age_equal" in other_features
            for other, other_features in siblings
        ),
        "sibling_expression_read": max(
            (
                other_features["expression_prominence"] * other.expression.evidence.quality
                for other, other_features in siblings
                if other.expression.evidence.is_phrase
                and is_distinctive_name(other.expression.name)
                and not candidate.explained_words.issuperset(other.expression.evidence.words)
            ),
            default=0,
        ),
        "sibling_name_read": any(
            _extends_name(other, candidate) and "contradiction" not in other_features
            for other, other_features in siblings
        ),
    }


def is_core_bottling(entry: Entry) -> bool:
    is_single_cask = SINGLE_CASK_WORDS.intersection(split_name(entry.expression))
    return entry.prior >= CORE_RANGE_PRIOR and not is_single_cask


def get_release(entry: Entry) -> tuple[object, ...]:
    return entry.brand.name, entry.expression, entry.age_years, entry.vintage, entry.bottler


def _is_standard_release_of(other: Entry, entry: Entry) -> bool:
    """GlenDronach 15, with the alias "Revival", is the standard release of an earlier Revival."""
    return (
        not other.edition
        and entry.expression in (other.expression, *other.aliases)
        and (other.age_years, other.vintage, other.bottler)
        == (entry.age_years, entry.vintage, entry.bottler)
    )


def _extends_name(other: Candidate, candidate: Candidate) -> bool:
    """Return whether the label shows "Peat Monster Arcana" and `candidate` is "Peat Monster"."""
    return (
        other.expression.evidence.quality > SCATTERED_NAME_FACTOR
        and other.entry.age_years == candidate.entry.age_years
        and other.entry.vintage == candidate.entry.vintage
        and other.expression.name == other.entry.expression
        and Counter(other.expression.words)
        > Counter(candidate.expression.words if candidate.entry.expression else ())
    )
