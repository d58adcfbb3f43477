"""Rules for whether a title and a starter bottling agree, one attribute at a time."""

import math
import re

from catalog.models import PRIOR_RANGE
from catalog.resolution.single_release import (
    MAX_ONE_OFF_PRIOR,
    MIN_CASK_STRENGTH_ABV,
    is_one_off,
    is_only_batch,
    is_single_release,
)
from catalog.resolution.starter_entry import StarterEntry
from catalog.resolution.title import Title
from catalog.starter_strengths import ABV_TOLERANCE, EXPORT_ABV_RANGE, MAX_MARKET_ABV
from catalog.terms import (
    AMERICAN_COUNTRY,
    CASK_STRENGTH,
    FEIS_ILE,
    LIMITED,
    SPECIAL_RELEASE,
    STYLE_TERMS,
    UNCHILLFILTERED,
)

MIN_UNCHILLFILTERED_ABV = 46
MAX_LIMITED_RELEASE_PRIOR = 3
# A constant, because a limit relative to today would move sales when a file is imported again.
MIN_CURRENT_BOTTLING_YEAR = 2020
# From this age, each year's release has its own price.
MIN_ANNUAL_RELEASE_AGE = 20
# An entry's facts can explain these terms, though its names lack them.
CONDITIONAL_TERMS = frozenset({CASK_STRENGTH, FEIS_ILE, LIMITED, UNCHILLFILTERED})
# Labels there state no vintage, so a year after the name dates the bottle.
NON_VINTAGE_COUNTRIES = (AMERICAN_COUNTRY, "Canada")


def is_same_abv(abv: float, other_abv: float) -> bool:
    return abs(abv - other_abv) <= ABV_TOLERANCE


def _is_compatible_abv(abv: float, other_abv: float) -> bool:
    low, high = EXPORT_ABV_RANGE
    return is_same_abv(abv, other_abv) or (low <= abv <= high and low <= other_abv <= high)


def agrees_in_abv(title: Title, entry: StarterEntry) -> bool:
    entry_abv = entry.bottling.abv
    if not title.abv_options:
        return True
    if entry_abv is None:
        return min(title.abv_options) < _get_abv_limit(entry)
    return any(_is_compatible_abv(abv, entry_abv) for abv in title.abv_options)


def _get_abv_limit(entry: StarterEntry) -> float:
    """Bound an entry that has no ABV only because markets or years differ: Laphroaig 10."""
    if not entry.identity.age_years or CASK_STRENGTH in entry.allowed_terms:
        return math.inf
    if entry.bottling.prior > MAX_LIMITED_RELEASE_PRIOR:
        return MAX_MARKET_ABV
    return MIN_CASK_STRENGTH_ABV if entry.identity.era else math.inf


def agrees_in_style(title: Title, entry: StarterEntry) -> bool:
    """Return False for "Coffey Malt" against "Coffey Grain"."""
    title_styles = title.identity.terms.descriptive & STYLE_TERMS
    entry_styles = entry.identity.terms.descriptive & STYLE_TERMS
    return not title_styles or not entry_styles or not title_styles.isdisjoint(entry_styles)


def explains_terms(title: Title, entry: StarterEntry) -> bool:
    """Return whether every distinctive term of the title is true of the entry."""
    is_special_release = SPECIAL_RELEASE in title.identity.terms.descriptive
    if is_special_release and entry.bottling.prior > MAX_LIMITED_RELEASE_PRIOR:
        return False
    if _has_obsolete_wording(title, entry):
        return False
    unexplained = title.identity.terms.distinctive - entry.allowed_terms
    return all(_is_implied_by_facts(term, entry) for term in unexplained)


def _has_obsolete_wording(title: Title, entry: StarterEntry) -> bool:
    """Return True for "Pure Malt" against a core release: Scotch rules banned it in 2009."""
    identity = title.identity
    return (
        "pure" in identity.terms.descriptive - entry.identity.terms.descriptive
        and title.brand.country == "Scotland"
        and not (identity.era or identity.years)
        and entry.bottling.prior > MAX_LIMITED_RELEASE_PRIOR
    )


def _is_implied_by_facts(term: str, entry: StarterEntry) -> bool:
    abv, identity = entry.bottling.abv, entry.identity
    if term == CASK_STRENGTH:
        # A dated release has no ABV in the catalog when its casks differ in strength.
        is_strong = bool(identity.years) if abv is None else abv >= MIN_CASK_STRENGTH_ABV
        return is_strong or is_one_off(entry)
    if term == UNCHILLFILTERED:
        return (abv or 0) >= MIN_UNCHILLFILTERED_ABV
    if term == LIMITED:
        is_named = bool(identity.terms.distinctive or identity.years) and not identity.era
        return (is_named and entry.bottling.prior <= MAX_LIMITED_RELEASE_PRIOR) or is_one_off(entry)
    if term == FEIS_ILE:
        return bool(identity.terms.distinctive) and bool(entry.release_year or is_one_off(entry))
    return False


def agrees_in_size(title: Title, entry: StarterEntry, is_only_size: bool) -> bool:
    """A title without a size is a full bottle, unless the release has only another size."""
    is_same_size = title.identity.volume_ml == entry.identity.volume_ml
    return is_same_size or (is_only_size and not title.has_stated_size)


def agrees_in_release(title: Title, entry: StarterEntry) -> bool:
    """Return whether era, batch and cask number are the same, stated or not."""
    stated, known = title.identity, entry.identity
    return (
        (stated.era == known.era or is_bottled_in_era(title, entry))
        and (stated.batch in entry.batches or is_only_batch(stated.batch, entry))
        and stated.cask_number == known.cask_number
    )


def is_bottled_in_era(title: Title, entry: StarterEntry) -> bool:
    """Return whether the title's only year is a bottling year within the entry's decade."""
    if len(title.identity.years) != 1 or title.identity.era:
        return False
    may_be_vintage = (
        title.brand.country not in NON_VINTAGE_COUNTRIES
        or title.has_leading_year
        or title.get_stated_vintage()
    )
    if title.attributes.vintage and may_be_vintage:
        return False
    return entry.identity.era == f"{min(title.identity.years) // 10}0s"


def is_current_bottling(title: Title, entry: StarterEntry) -> bool:
    """Return whether the title only dates a recent bottle of a regular release: "bottled 2023"."""
    years = title.identity.years
    return (
        len(years) == 1
        and min(years) >= MIN_CURRENT_BOTTLING_YEAR
        and not (title.has_leading_year or title.get_stated_vintage())
        and not _names_annual_edition(title)
        and not entry.identity.years
        and entry.bottling.prior > MAX_ONE_OFF_PRIOR
        # Without an ABV the entry stands for batches, which their year tells apart.
        and (entry.bottling.abv is not None or entry.bottling.prior == PRIOR_RANGE[1])
    )


def _names_annual_edition(title: Title) -> bool:
    source = title.attributes.sources.get("bottling_year", "").lower()
    if not source or source.isdigit():
        # A year without a keyword of its own takes that of the name: "Special Release 2021".
        return re.search("release|edition", title.name, re.IGNORECASE) is not None
    # One house writes "2023 Release" where another writes "2023 Bottling".
    is_old = (title.identity.age_years or 0) >= MIN_ANNUAL_RELEASE_AGE
    return "edition" in source or ("release" in source and is_old)


def agrees_in_years(title: Title, entry: StarterEntry) -> bool:
    """Return whether the years that the title states, if any, select the entry."""
    stated_years, known_years = title.identity.years, entry.identity.years
    if not stated_years:
        return not known_years
    if not known_years:
        return _has_only_one_date(title, entry) or is_bottled_in_era(title, entry)
    if stated_years.isdisjoint(known_years):
        return False
    if title.get_stated_vintage() == (entry.release_year or 0):
        return False
    is_bare_year = title.attributes.sources.get("bottling_year", "").isdigit()
    if title.attributes.bottling_year == (entry.bottling.vintage or 0) and not is_bare_year:
        # Some houses write "1997 Release" for the vintage of a bottling without an age.
        return entry.bottling.age_years is None and not title.attributes.vintage
    if stated_years <= known_years:
        return True
    # The entry lacks one of the two years, which the age or the name then determines.
    is_determined = entry.identity.age_years or entry.identity.terms.distinctive
    return len(known_years) == 1 and bool(is_determined)


def _has_only_one_date(title: Title, entry: StarterEntry) -> bool:
    """Return whether an entry without years can only be from the year that the title states."""
    bottling = entry.bottling
    if entry.identity.batch and title.has_leading_year:
        # A batch has one vintage, whereas its number can return in another release year.
        return True
    is_named = bool(entry.identity.terms.distinctive)
    # Several vintages of one name can share a strength such as 53.5%, but hardly 53.7%.
    may_have_other_vintages = title.has_leading_year and (bottling.abv or 0) % 0.5 == 0
    if is_single_release(entry) and not may_have_other_vintages:
        # "Dailuaine 1980 34 Year Old Cask Strength" is the only Dailuaine 34 of its kind.
        is_special = bool({CASK_STRENGTH, LIMITED} & title.identity.terms.distinctive)
        return is_named or is_special or not title.attributes.vintage
    # A rare release with its own name, age and strength has one date: Timeless 31 is a 1988.
    has_vintage = title.has_leading_year and title.attributes.vintage is not None
    has_same_uneven_abv = title.get_abv() == bottling.abv and (bottling.abv or 0) % 0.5 != 0
    return (
        (has_vintage or has_same_uneven_abv)
        and is_named
        and bottling.age_years is not None
        and bottling.prior <= MAX_ONE_OFF_PRIOR
        and (bottling.abv or 0) > EXPORT_ABV_RANGE[1]
    )
