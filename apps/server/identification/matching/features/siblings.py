"""Compares a candidate with the other candidates of its brand."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from typing import NamedTuple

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


class Sibling(NamedTuple):
    candidate: Candidate
    features: Features


def compare_siblings(siblings: Sequence[Sibling]) -> Iterator[Features]:
    """Yield the features of each of `siblings`, which are the candidates of one brand."""
    editions_by_release = defaultdict(list)
    for sibling in siblings:
        editions_by_release[get_release(sibling.candidate.entry)].append(sibling)
    named = [sibling for sibling in siblings if sibling.candidate.expression.evidence.is_phrase]
    aged_expressions = {
        candidate.entry.expression for candidate, features in siblings if "age_equal" in features
    }
    standard_names = {
        name for sibling in siblings for name in _list_standard_names(sibling.candidate.entry)
    }
    has_fitting_grain = any(
        {"grain_conflict", "contradiction"}.isdisjoint(sibling.features) for sibling in siblings
    )
    for candidate, features in siblings:
        entry = candidate.entry
        editions = editions_by_release[get_release(entry)]
        is_edition_read = any(
            "edition_equal" in other.features and "contradiction" not in other.features
            for other in editions
        )
        yield {
            "cask_details_unexpected": candidate.label.has_cask_details
            and any(is_core_bottling(other.candidate.entry) for other in editions),
            "variant_unread": bool(entry.edition)
            and get_release(entry) in standard_names
            and VARIANT_EVIDENCE.isdisjoint(features),
            "sibling_edition_read": is_edition_read and "edition_equal" not in features,
            "sibling_grain_read": has_fitting_grain
            and features.get("grain_conflict", 0) >= MIN_GRAIN_CONFLICT,
            "sibling_age_read": not entry.age_years and entry.expression in aged_expressions,
            "sibling_expression_read": _rate_other_expressions(candidate, named),
            "sibling_name_read": any(
                _extends_name(other.candidate, candidate) and "contradiction" not in other.features
                for other in named
            ),
        }


def is_core_bottling(entry: Entry) -> bool:
    is_single_cask = SINGLE_CASK_WORDS.intersection(split_name(entry.expression))
    return entry.prior >= CORE_RANGE_PRIOR and not is_single_cask


def get_release(entry: Entry, expression: str | None = None) -> tuple[object, ...]:
    """Return what all eras, batches and sizes of `entry` share, optionally under another name."""
    name = entry.expression if expression is None else expression
    return entry.brand.name, name, entry.age_years, entry.vintage, entry.bottler


def _list_standard_names(entry: Entry) -> list[tuple[object, ...]]:
    """GlenDronach 15, with the alias "Revival", is the standard release of an earlier Revival."""
    names = () if entry.edition else (entry.expression, *entry.aliases)
    return [get_release(entry, name) for name in names]


def _rate_other_expressions(candidate: Candidate, named: Sequence[Sibling]) -> float:
    """Rate a sibling's name on a label that lacks the candidate's own, whatever its age is."""
    strengths = [
        features["expression_prominence"] * other.expression.evidence.quality
        for other, features in named
        if is_distinctive_name(other.expression.name)
        and not candidate.explained_words.issuperset(other.expression.evidence.words)
    ]
    return (1 - candidate.expression.evidence.quality) * max(strengths, default=0)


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
