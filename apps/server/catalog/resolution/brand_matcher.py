"""Matches a title against the starter bottlings of its brand."""

import re
from collections import defaultdict
from collections.abc import Sequence

from catalog.models import Bottling
from catalog.resolution import agreement
from catalog.resolution.candidates import COMMON_TERMS, Candidate, build_candidate
from catalog.resolution.outcomes import SkippedLotError, SkipReason
from catalog.resolution.spelling import SpellingCorrector
from catalog.resolution.starter_entry import StarterEntry, build_starter_entry
from catalog.resolution.title import Title
from catalog.terms import CASK_STRENGTH, build_terms
from catalog.text import normalize_text, tokenize_text

MIN_CORE_RANGE_PRIOR = 3
MIN_DEFAULT_RELEASE_PRIOR = 4

_LIST_SEPARATOR_PATTERN = re.compile(r"[&+]|,(?= *[a-z])| and ", re.IGNORECASE)


class BrandMatcher:
    def __init__(self, bottlings: Sequence[Bottling]) -> None:
        official = [bottling for bottling in bottlings if not bottling.bottler]
        names = {name for bottling in official for name in (bottling.expression, *bottling.aliases)}
        self.official_names = "\n".join(map(normalize_text, names))
        self.spelling_corrector = SpellingCorrector(names)

        self._entries_by_term: dict[str, list[StarterEntry]] = defaultdict(list)
        self._entries_by_bottler: dict[str | None, list[StarterEntry]] = defaultdict(list)
        self._official_entries_by_age: dict[int | None, list[StarterEntry]] = defaultdict(list)
        for entry in map(build_starter_entry, bottlings):
            self._entries_by_bottler[entry.identity.bottler].append(entry)
            for term in entry.allowed_terms:
                self._entries_by_term[term].append(entry)
            if not entry.identity.bottler:
                self._official_entries_by_age[entry.identity.age_years].append(entry)
        self._shared_terms_by_age = {
            age_years: _find_shared_terms(entries)
            for age_years, entries in self._official_entries_by_age.items()
        }
        self._proper_names = {
            entry.identity.terms.distinctive
            for entry in self._entries_by_bottler[None]
            if entry.identity.terms.distinctive - COMMON_TERMS
        }
        self.has_malt = "malt" in self.official_names
        current = [entry for entry in self._entries_by_bottler[None] if not entry.bottling.edition]
        is_only_release = len(current) == 1 and current[0].bottling.prior >= MIN_CORE_RANGE_PRIOR
        self._only_release = current[0] if is_only_release else None

    def find_candidates(self, title: Title) -> list[Candidate]:
        """Return the entries with the title's bottler, age and name, closest first."""
        entries = self._preselect_entries(title)
        stated_terms = title.identity.terms.distinctive | title.implied_terms
        stated_terms |= {str(title.identity.age_years)}
        if not (title.identity.bottler or title.identity.era or title.has_leading_year):
            stated_terms |= self._shared_terms_by_age.get(title.identity.age_years, frozenset())
        candidates = (build_candidate(title, entry, stated_terms) for entry in entries)
        return sorted(filter(None, candidates), key=lambda candidate: candidate.rank, reverse=True)

    def find_only_release(self, title: Title) -> StarterEntry | None:
        """Match a title that states nothing but a brand with one release, such as Yellow Spot."""
        identity, entry = title.identity, self._only_release
        if entry is None:
            return None
        if identity.terms.distinctive or identity.age_years or identity.years or identity.bottler:
            return None
        rules = (agreement.agrees_in_release, agreement.agrees_in_abv, agreement.agrees_in_style)
        is_same_size = agreement.agrees_in_size(title, entry, is_only_size=False)
        return entry if is_same_size and all(rule(title, entry) for rule in rules) else None

    def lists_several_releases(self, title: Title) -> bool:
        """Return True for "Uigeadail & Corryvreckan" and "10 Year Old + Uigeadail"."""
        parts = _LIST_SEPARATOR_PATTERN.split(title.name)
        if len(parts) == 1 or title.identity.bottler or title.identity.cask_number:
            return False
        names = {
            build_terms(tokenize_text(part), title.brand.country).distinctive for part in parts
        }
        has_bare_age = title.identity.age_years and frozenset() in names and "," not in title.name
        return len(names & self._proper_names) + bool(has_bare_age) > 1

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

    def _preselect_entries(self, title: Title) -> list[StarterEntry]:
        """Narrow the entries through the indexes, leaving out only those that cannot agree."""
        identity = title.identity
        entries = self._entries_by_bottler.get(identity.bottler, [])
        if identity.cask_number:
            return [e for e in entries if e.identity.cask_number == identity.cask_number]
        for term in identity.terms.distinctive - agreement.CONDITIONAL_TERMS:
            entries = min(entries, self._entries_by_term.get(term, []), key=len)
        return [
            entry
            for entry in entries
            if entry.identity.bottler == identity.bottler
            and (not identity.age_years or entry.identity.age_years in (None, identity.age_years))
        ]

    def _has_several_core_releases(self, title: Title) -> bool:
        entries = self._official_entries_by_age.get(title.identity.age_years, [])
        core_count = sum(entry.bottling.prior >= MIN_CORE_RANGE_PRIOR for entry in entries)
        return not title.identity.bottler and core_count > 1


def _find_shared_terms(entries: list[StarterEntry]) -> frozenset[str]:
    """Return the terms that go without saying: every Pappy Van Winkle 15 is a Family Reserve."""
    if max(entry.bottling.prior for entry in entries) < MIN_DEFAULT_RELEASE_PRIOR:
        has_annual_releases = sum(entry.release_year is not None for entry in entries) > 1
        if not has_annual_releases:
            return frozenset()
    terms = frozenset.intersection(*(entry.identity.terms.distinctive for entry in entries))
    return terms - {CASK_STRENGTH}
