"""Compares a candidate with the other candidates of its brand."""

from collections.abc import Sequence

from identification.matching.features.candidate import Candidate, Features
from identification.matching.features.release import SINGLE_CASK_WORDS
from identification.matching.index.entry import Entry
from identification.matching.label.label_text import SCATTERED_NAME_FACTOR
from identification.matching.words import split_name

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
        if _get_release(other.entry) == _get_release(entry)
    ]
    has_standard_release = any(not other.edition for other, _ in editions)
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
        "sibling_name_read": any(
            _extends_name(other, candidate) and "contradiction" not in other_features
            for other, other_features in siblings
        ),
    }


def is_core_bottling(entry: Entry) -> bool:
    is_single_cask = SINGLE_CASK_WORDS.intersection(split_name(entry.expression))
    return entry.prior >= CORE_RANGE_PRIOR and not is_single_cask


def _get_release(entry: Entry) -> tuple[object, ...]:
    return entry.expression, entry.age_years, entry.vintage, entry.bottler


def _extends_name(other: Candidate, candidate: Candidate) -> bool:
    """Return whether the label shows "Peat Monster Arcana" and `candidate` is "Peat Monster"."""
    return (
        other.expression.evidence.quality > SCATTERED_NAME_FACTOR
        and other.entry.age_years == candidate.entry.age_years
        and other.entry.vintage == candidate.entry.vintage
        and other.expression.name == other.entry.expression
        and set(other.expression.words)
        > set(candidate.expression.words if candidate.entry.expression else ())
    )
