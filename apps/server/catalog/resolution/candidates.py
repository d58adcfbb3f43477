"""Compares a title's name with starter bottlings, and selects the one that it stands for."""

from dataclasses import dataclass
from typing import NamedTuple

from catalog.resolution import agreement
from catalog.resolution.outcomes import SkippedLotError, SkipReason
from catalog.resolution.single_release import is_single_release
from catalog.resolution.starter_entry import StarterEntry
from catalog.resolution.title import Title
from catalog.terms import CASK_STRENGTH, LIMITED, Terms

# Too many releases carry these for them to identify one whose age or vintage is left out.
COMMON_TERMS = frozenset(
    {CASK_STRENGTH, LIMITED, "single", "small", "batch", "special", "reserve", "decanter", "rare"}
    | {"sherry", "oloroso", "px", "port", "madeira", "bourbon", "rum", "wine", "peated", "rye"}
)


class Rank(NamedTuple):
    """How closely a name fits a title. Ranks compare field by field, and higher is closer."""

    is_same_cask: bool = False
    distinctive_fit: int = 0
    implied_term_count: int = 0
    omitted_term_fit: int = 0
    descriptive_fit: int = 0
    is_age_stated: bool = False
    is_expression: bool = False
    is_same_abv: bool = False
    is_same_years: bool = False

    def get_name_fit(self) -> tuple[int, ...]:
        """Return the part that depends on the name alone, which all its releases share."""
        return self[: self._fields.index("is_expression")]


@dataclass(frozen=True, slots=True)
class Candidate:
    """An entry whose name fits the title."""

    entry: StarterEntry
    rank: Rank
    is_age_omitted: bool


def select_match(title: Title, candidates: list[Candidate]) -> StarterEntry | None:
    """Return the one candidate that agrees in every attribute. Raise SkippedLotError for a tie."""
    agreeing = [
        candidate
        for candidate in candidates
        if agrees_apart_from_abv(title, candidate, candidates)
        and agreement.agrees_in_abv(title, candidate.entry)
    ]
    if not agreeing:
        return None
    best, *others = agreeing
    has_several_ages = best.is_age_omitted and any(other.is_age_omitted for other in others)
    if has_several_ages or (others and others[0].rank == best.rank):
        raise SkippedLotError(SkipReason.AMBIGUOUS)
    return best.entry


def agrees_apart_from_abv(title: Title, candidate: Candidate, candidates: list[Candidate]) -> bool:
    entry = candidate.entry
    has_proper_name = bool(title.identity.terms.distinctive - COMMON_TERMS)
    is_only_size = has_proper_name and len(candidates) == 1
    if not agreement.agrees_in_size(title, entry, is_only_size):
        return False
    if not agreement.agrees_in_release(title, entry):
        return False
    if candidate.is_age_omitted and not (has_proper_name or entry.identity.cask_number):
        return False
    if agreement.agrees_in_years(title, entry):
        return True
    has_dated_release = any(other.entry.identity.years for other in candidates)
    if agreement.is_current_bottling(title, entry) and not has_dated_release:
        return True
    # "Ardbeg Galileo" needs no vintage, because the name has only one.
    is_only_vintage = len(candidates) == 1 and entry.bottling.vintage is not None
    return not title.identity.years and is_only_vintage and has_proper_name


def build_candidate(
    title: Title, entry: StarterEntry, stated_terms: frozenset[str]
) -> Candidate | None:
    stated, known = title.identity, entry.identity
    is_same_cask = stated.cask_number is not None and stated.cask_number == known.cask_number
    is_age_omitted = stated.age_years is None and known.age_years not in {None, *title.bare_numbers}
    if stated.age_years not in (None, known.age_years):
        has_same_vintage = entry.bottling.vintage in stated.years
        has_one_age = has_same_vintage or is_single_release(entry)
        is_named = is_same_cask or known.terms.distinctive - COMMON_TERMS
        if known.age_years or not (has_one_age and is_named):
            return None
    if is_same_cask and (stated.years or stated.bottler):
        return Candidate(entry, Rank(is_same_cask=True), is_age_omitted)
    if not agreement.explains_terms(title, entry) or not agreement.agrees_in_style(title, entry):
        return None

    ranks = [
        _rank_name(title, entry, name, is_age_omitted)
        for name in entry.names
        if name.distinctive <= stated_terms and _is_name_evident(title, entry, name, is_age_omitted)
    ]
    return Candidate(entry, max(ranks), is_age_omitted) if ranks else None


def _is_name_evident(title: Title, entry: StarterEntry, name: Terms, is_age_omitted: bool) -> bool:
    if is_age_omitted:
        return bool(name.distinctive and title.identity.terms.distinctive)
    if name.distinctive or entry.identity.age_years or entry.identity.years:
        return True
    # "Single Grain" has no distinctive term, so the title must contain the descriptive ones.
    return name.descriptive <= title.identity.terms.descriptive | title.implied_terms


def _rank_name(title: Title, entry: StarterEntry, name: Terms, is_age_omitted: bool) -> Rank:
    stated = title.identity.terms
    # "Johnnie Walker Black" is the Black Label, not the Black Cask.
    missing_terms = name.descriptive - stated.descriptive - {"label"}
    entry_abv = entry.bottling.abv or 0
    return Rank(
        distinctive_fit=-len(stated.distinctive - name.distinctive),
        implied_term_count=len(name.distinctive & title.implied_terms),
        omitted_term_fit=-len(name.distinctive - stated.distinctive),
        descriptive_fit=len(name.descriptive & stated.descriptive) - len(missing_terms),
        is_age_stated=not is_age_omitted,
        is_expression=name is entry.names[0],
        is_same_abv=any(agreement.is_same_abv(abv, entry_abv) for abv in title.abv_options),
        is_same_years=entry.identity.years == title.identity.years,
    )
