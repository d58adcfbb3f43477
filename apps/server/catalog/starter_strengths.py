"""Starter bottlings without an ABV, which may stand for releases of several strengths.

Such a bottling takes every lot while its lots state one strength. Once they state two, each lot
with a distinctive ABV belongs to a strength variant, and the others stay.
"""

from collections.abc import Collection

from catalog.identity import build_starter_identity, parse_name
from catalog.models import Bottling

# Covers rounding and proof conversion: 45.7, 45.8 and 46% are one strength.
ABV_TOLERANCE = 0.35
# Many standard releases are 40% in Europe and 43% elsewhere.
EXPORT_ABV_RANGE = (40, 43.5)
# A common release varies more between markets: Buffalo Trace is 40% or 45%.
MAX_MARKET_ABV = 47
MIN_COMMON_PRIOR = 3


def may_have_several_strengths(bottling: Bottling) -> bool:
    """Return whether an ABV can tell apart releases that the starter `bottling` stands for."""
    if bottling.abv is not None:
        return False
    identity = build_starter_identity(bottling, parse_name(bottling.expression, bottling.edition))
    # Every barrel of a single-barrel range has its own strength, but the market prices the range.
    is_barrel_range = "single" in identity.terms.distinctive and bottling.prior >= MIN_COMMON_PRIOR
    return not (identity.batch or identity.cask_number or is_barrel_range)


def is_distinctive_abv(bottling: Bottling, abv: float) -> bool:
    return abv > _get_max_standard_abv(bottling)


def has_several_strengths(bottling: Bottling, abvs: Collection[float]) -> bool:
    """Return whether `abvs` differ, where all that are not distinctive count as one."""
    strengths = [max(abv, _get_max_standard_abv(bottling)) for abv in abvs]
    return bool(strengths) and max(strengths) - min(strengths) > ABV_TOLERANCE


def _get_max_standard_abv(bottling: Bottling) -> float:
    return MAX_MARKET_ABV if bottling.prior >= MIN_COMMON_PRIOR else EXPORT_ABV_RANGE[1]
