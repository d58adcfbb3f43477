"""Matches a title against the starter bottlings of its brand."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from catalog.models import Bottling
from catalog.resolution import agreement
from catalog.resolution.outcomes import SkippedLotError, SkipReason
from catalog.resolution.spelling import SpellingCorrector
from catalog.resolution.starter_entry import StarterEntry, build_starter_entry
from catalog.resolution.title import Title
from catalog.terms import CASK_STRENGTH, LIMITED, Terms

MIN_CORE_RANGE_PRIOR = 3
MIN_DEFAULT_RELEASE_PRIOR = 4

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


class BrandMatcher:
    def __init__(self, bottlings: Sequence[Bottling]) -> None:
        self.spelling_corrector = SpellingCorrector(
            name
            for bottling in bottlings
            if not bottling.bottler
            for name in (bottling.expression, *bottling.aliases)
        )
        self._entries_by_bottler: dict[str | None, list[StarterEntry]] = defaultdict(list)
        entries_by_age: dict[int | None, list[StarterEntry]] = defaultdict(list)
        for entry in map(build_starter_entry, bottlings):
            self._entries_by_bottler[entry.identity.bottler].append(entry)
            if not entry.identity.bottler:
                entries_by_age[entry.identity.age_years].append(entry)
        self._entries_by_age = dict(entries_by_age)
        self._shared_terms_by_age = {
            age_years: _find_shared_terms(entries) for age_years, entries in entries_by_age.items()
        }

    def find_candidates(self, title: Title) -> list[Candidate]:
        """Return the entries with the title's bottler, age and name, closest first."""
        entries = self._entries_by_bottler.get(title.identity.bottler, [])
        stated_terms = title.identity.terms.distinctive | title.implied_terms
        stated_terms |= {str(title.identity.age_years)}
        if not (title.identity.bottler or title.identity.era or title.has_leading_year):
            stated_terms |= self._shared_terms_by_age.get(title.identity.age_years, frozenset())
        candidates = (_build_candidate(title, entry, stated_terms) for entry in entries)
        return sorted(filter(None, candidates), key=lambda candidate: candidate.rank, reverse=True)

    def find_only_release(self, title: Title) -> StarterEntry | None:
        """Match a title that states nothing but a brand with one release, such as Yellow Spot."""
        entries = [e for e in self._entries_by_bottler.get(None, []) if not e.bottling.edition]
        if len(entries) != 1 or entries[0].bottling.prior < MIN_CORE_RANGE_PRIOR:
            return None
        identity, entry = title.identity, entries[0]
        if identity.terms.distinctive or identity.age_years or identity.years or identity.bottler:
            return None
        rules = (agreement.agrees_in_release, agreement.agrees_in_abv, agreement.agrees_in_style)
        return entry if all(rule(title, entry) for rule in rules) else None

    def check_unambiguous(self, title: Title, candidates: list[Candidate]) -> None:
        """Raise SkippedLotError if an unmatched title leaves out what tells entries apart."""
        identity = title.identity
        if identity.years or identity.era or identity.batch or identity.cask_number:
            return
        siblings = [c.entry for c in candidates if agreement.agrees_in_abv(title, c.entry)]
        is_release_omitted = any(
            (entry.release_year or entry.identity.batch or identity.terms.distinctive)
            and (entry.identity.years or entry.identity.batch)
            and entry.identity.volume_ml == identity.volume_ml
            for entry in siblings
        )
        is_age_omitted = len({entry.identity.age_years for entry in siblings}) > 1 and all(
            candidate.is_age_omitted for candidate in candidates
        )
        has_standard_release = any(
            not (c.entry.identity.years or c.entry.identity.era) for c in candidates
        )
        is_name_omitted = not (has_standard_release or identity.terms.distinctive) and (
            identity.age_years is None or self._has_several_core_releases(title)
        )
        if is_release_omitted or is_age_omitted or is_name_omitted:
            raise SkippedLotError(SkipReason.AMBIGUOUS)

    def _has_several_core_releases(self, title: Title) -> bool:
        entries = self._entries_by_age.get(title.identity.age_years, [])
        core_count = sum(entry.bottling.prior >= MIN_CORE_RANGE_PRIOR for entry in entries)
        return not title.identity.bottler and core_count > 1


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
    if not agreement.agrees_in_release(title, entry):
        return False
    has_proper_name = bool(title.identity.terms.distinctive - COMMON_TERMS)
    if candidate.is_age_omitted and not (has_proper_name or entry.identity.cask_number):
        return False
    if agreement.agrees_in_years(title, entry):
        return True
    # "Ardbeg Galileo" needs no vintage, because the name has only one.
    is_only_vintage = len(candidates) == 1 and entry.bottling.vintage is not None
    return not title.identity.years and is_only_vintage and has_proper_name


def _build_candidate(
    title: Title, entry: StarterEntry, stated_terms: frozenset[str]
) -> Candidate | None:
    stated, known = title.identity, entry.identity
    is_same_cask = stated.cask_number is not None and stated.cask_number == known.cask_number
    is_age_omitted = stated.age_years is None and known.age_years not in {None, *title.bare_numbers}
    if stated.age_years not in (None, known.age_years):
        has_same_vintage = entry.bottling.vintage in stated.years
        is_single_release = has_same_vintage or agreement.is_one_off(entry)
        is_named = is_same_cask or known.terms.distinctive - COMMON_TERMS
        if known.age_years or not (is_single_release and is_named):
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


def _find_shared_terms(entries: list[StarterEntry]) -> frozenset[str]:
    """Return the terms that go without saying: every Pappy Van Winkle 15 is a Family Reserve."""
    if max(entry.bottling.prior for entry in entries) < MIN_DEFAULT_RELEASE_PRIOR:
        has_annual_releases = sum(entry.release_year is not None for entry in entries) > 1
        if not has_annual_releases:
            return frozenset()
    terms = frozenset.intersection(*(entry.identity.terms.distinctive for entry in entries))
    return terms - {CASK_STRENGTH}
