"""Decides a lot's bottle size from its title and its size column."""

import re
from functools import lru_cache

from catalog.attributes import Attributes, parse_attributes
from catalog.attributes.volume import normalize_volume
from catalog.models import STANDARD_VOLUME_ML
from catalog.resolution.outcomes import SkippedLotError, SkipReason

MAX_MINIATURE_VOLUME_ML = 100

_UNSTATED_SIZE_PATTERN = re.compile(r"full size|standard|bottle|n/?a|unknown|not stated|\W*")
_NUMBER_PATTERN = re.compile(r"\d{1,4}(?:[.,]\d{1,3})?")
_IMPERIAL_UNIT_PATTERN = re.compile(r"26 ?2/3|4/5|\bfl|\d ?oz", re.IGNORECASE)


def get_lot_volume(attributes: Attributes, folded_size: str) -> int:
    """Return the volume in ml. Raise SkippedLotError for a miniature or an unclear size."""
    volumes = {attributes.volume_ml, _parse_size(folded_size)}
    volume_ml, *other_volumes = sorted(filter(None, volumes)) or [STANDARD_VOLUME_ML]
    if volume_ml <= MAX_MINIATURE_VOLUME_ML:
        raise SkippedLotError(SkipReason.MINIATURE)
    if other_volumes:
        raise SkippedLotError(SkipReason.UNKNOWN_SIZE)
    return volume_ml


def has_imperial_size(attributes: Attributes, folded_size: str) -> bool:
    sizes = f"{attributes.sources.get('volume_ml', '')} {folded_size}"
    return bool(_IMPERIAL_UNIT_PATTERN.search(sizes))


@lru_cache(maxsize=1024)
def _parse_size(folded_size: str) -> int | None:
    if _UNSTATED_SIZE_PATTERN.fullmatch(folded_size):
        return None
    if _NUMBER_PATTERN.fullmatch(folded_size):
        return _parse_unitless_size(float(folded_size.replace(",", ".")))
    volume_ml = parse_attributes(folded_size).volume_ml
    if volume_ml is None:
        raise SkippedLotError(SkipReason.UNKNOWN_SIZE)
    return volume_ml


def _parse_unitless_size(number: float) -> int:
    if 0.01 <= number < 2:
        return normalize_volume(number * 1000)
    if number in (70, 75):
        return STANDARD_VOLUME_ML
    if number >= 200:
        return normalize_volume(number)
    # 5 and 50 are as likely to be a miniature as a large bottle.
    raise SkippedLotError(SkipReason.UNKNOWN_SIZE)
