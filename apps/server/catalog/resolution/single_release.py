"""Recognizes starter bottlings that were released once."""

import re

from catalog.resolution.starter_entry import StarterEntry
from catalog.terms import AMERICAN_COUNTRY

MIN_CASK_STRENGTH_ABV = 52
MAX_ONE_OFF_PRIOR = 2
MIN_ONE_OFF_ABV = 47
# From this age, a strength such as 43.2% is the cask's own.
MIN_NATURALLY_WEAK_AGE = 40

_OCCASION_PATTERN = re.compile(
    r"\b(?:inaugural|(?:first|1st) (?:edition|release)|\d+(?:st|nd|rd|th) anniversary"
    r"|(?:bi)?centenary|bicentennial|jubilee)\b",
    re.IGNORECASE,
)
_DATED_BATCH_PATTERN = re.compile(r"20\d\d-")


def is_one_off(entry: StarterEntry) -> bool:
    """Return whether the entry's strength shows that it was bottled once.

    A recurring release has a round strength, or none in the catalog because its batches vary.
    """
    abv = entry.bottling.abv or 0.0
    is_rare = entry.bottling.prior <= MAX_ONE_OFF_PRIOR
    # A whole number of US proof is a multiple of 0.5% ABV.
    round_abv_step = 0.5 if entry.bottling.brand.country == AMERICAN_COUNTRY else 1
    is_undiluted = (
        abv > MIN_ONE_OFF_ABV or (entry.identity.age_years or 0) >= MIN_NATURALLY_WEAK_AGE
    )
    return is_rare and is_undiluted and abv % round_abv_step != 0


def is_single_release(entry: StarterEntry) -> bool:
    """Return whether the entry was released once, so that a title's year or age adds nothing."""
    is_occasion = _OCCASION_PATTERN.search(entry.bottling.expression) is not None
    return is_one_off(entry) or _is_named_batch(entry) or is_occasion


def is_only_batch(batch: str | None, entry: StarterEntry) -> bool:
    """Return whether `batch` adds nothing to an entry that has none."""
    if batch is None or entry.identity.batch:
        return False
    if batch == "1":
        # A rare release whose later batches differed in strength would have no ABV.
        is_rare = entry.bottling.prior <= MAX_ONE_OFF_PRIOR
        is_strong = (entry.bottling.abv or 0) >= MIN_CASK_STRENGTH_ABV
        return (is_rare and is_strong) or is_single_release(entry)
    is_dated = _DATED_BATCH_PATTERN.match(batch) is not None
    return _is_named_batch(entry) or (is_dated and is_single_release(entry))


def _is_named_batch(entry: StarterEntry) -> bool:
    """Return True for "The Lumberyard Batch", to which a batch code adds nothing."""
    name = entry.bottling.expression
    return name.endswith(" Batch") and "Small" not in name and not entry.identity.batch
