"""The bottle size: "70cl", "0,7 L", "1 Litre", "26 2/3 fl oz", "4/5 Quart", "Miniature"."""

import re

from catalog.attributes.working_text import WorkingText
from catalog.models import STANDARD_VOLUME_ML

# 26 2/3 fluid ounces, 4/5 quart and Japan's 720 and 760 ml are all the full bottle of their market.
STANDARD_VOLUME_RANGE_ML = (690, 770)
MINIATURE_VOLUME_ML = 50
MIN_VOLUME_ML = 10
MAX_VOLUME_ML = 20_000

_ML_PER_UNIT = {"ml": 1, "cl": 10, "l": 1000, "pint": 473.2, "quart": 946.4, "gallon": 3785.4}
_ML_PER_OUNCE = 28.413
_ML_PER_IMPERIAL_PINT = 568.3

_OUNCES = r"(?:fl(?:uid)?[\s.]*)?(?:ozs?|ounces?)\b\.?"
_VOLUME_PATTERN = re.compile(
    r"(?<![\d#])(?<!\d[.,])(?:"
    rf"(?P<fifth>26\s*2/3(?:\s*{_OUNCES})?)"
    rf"|(?P<pints>\d)\s*pints?\s*(?P<extra_ounces>\d\d?)\s*{_OUNCES}"
    r"|(?:(?P<whole>\d\d?)\s+)?(?P<numerator>\d)/(?P<denominator>[1-9]0?)\s*"
    rf"(?P<fraction_unit>{_OUNCES}|pint|quart|gallon)"
    r"|(?P<amount>\d,\d{3}(?= *ml)|\d{1,4}(?:[.,]\d{1,3})?)[ -]*"
    rf"(?P<unit>(?:ml|cl|l(?:it(?:re|er)s?|tr?)?)(?: ?[e℮])?(?![a-z'])|{_OUNCES}|pint|quart\b)"
    r")"
)
_NAMED_SIZE_PATTERN = re.compile(
    r"\b(?:(?P<miniature>mini(?:ature)?s?)|(?P<half>half[ -]bottle)|(?:one )?lit(?:re|er))\b"
)


def normalize_volume(volume_ml: float) -> int:
    """Return the size that the market prices: 700 for every full bottle, else whole millilitres."""
    low, high = STANDARD_VOLUME_RANGE_ML
    return STANDARD_VOLUME_ML if low <= volume_ml <= high else round(volume_ml)


def extract_volume(text: WorkingText) -> int | None:
    volume_ml = None
    for match in _VOLUME_PATTERN.finditer(text.folded):
        value = _convert_to_ml(match)
        if MIN_VOLUME_ML <= value <= MAX_VOLUME_ML:
            volume_ml = volume_ml or normalize_volume(value)
            text.consume_match(match, "volume_ml")
    for match in _NAMED_SIZE_PATTERN.finditer(text.folded):
        named_volume_ml = MINIATURE_VOLUME_ML if match["miniature"] else 1000
        volume_ml = volume_ml or (350 if match["half"] else named_volume_ml)
        text.consume_match(match, "volume_ml")
    return volume_ml


def _convert_to_ml(match: re.Match[str]) -> float:
    if match["fifth"]:
        return STANDARD_VOLUME_ML
    if match["pints"]:
        ounces_ml = int(match["extra_ounces"]) * _ML_PER_OUNCE
        return int(match["pints"]) * _ML_PER_IMPERIAL_PINT + ounces_ml
    if match["numerator"]:
        amount = int(match["whole"] or 0) + int(match["numerator"]) / int(match["denominator"])
        return amount * _get_ml_per_unit(match["fraction_unit"])
    ml_per_unit = _get_ml_per_unit(match["unit"])
    # A comma separates thousands in "1,000 ml" and decimals in "0,7 L".
    return float(match["amount"].replace(",", "" if ml_per_unit == 1 else ".")) * ml_per_unit


def _get_ml_per_unit(unit: str) -> float:
    return next((ml for name, ml in _ML_PER_UNIT.items() if unit.startswith(name)), _ML_PER_OUNCE)
