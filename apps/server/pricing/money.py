"""Arithmetic on integer minor units. Every result is exact, then rounded half up once."""

import datetime
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from decimal import Decimal
from fractions import Fraction
from functools import cache

ZERO_EXPONENT_CURRENCIES = frozenset({"ISK", "JPY", "KRW"})


def get_minor_units_per_unit(currency: str) -> int:
    return 1 if currency in ZERO_EXPONENT_CURRENCIES else 100


def divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def convert_to_minor_units(amount: Decimal, currency: str) -> int:
    numerator, denominator = amount.as_integer_ratio()
    return divide_half_up(numerator * get_minor_units_per_unit(currency), denominator)


def compute_median(amounts: Iterable[int]) -> int:
    ordered = sorted(amounts)
    return divide_half_up(ordered[(len(ordered) - 1) // 2] + ordered[len(ordered) // 2], 2)


@dataclass(frozen=True)
class RateTable:
    date: datetime.date
    units_per_euro: Mapping[str, Decimal] = field(hash=False)
    """EUR and the currencies published on `date`: those offered for display and import."""
    discontinued_units_per_euro: Mapping[str, Decimal] = field(hash=False)
    """Final rates, for amounts that were stored before their currency was discontinued."""

    def get_minor_units_per_euro(self, currency: str) -> Fraction:
        rate = self.units_per_euro.get(currency) or self.discontinued_units_per_euro[currency]
        return Fraction(rate) * get_minor_units_per_unit(currency)


class MoneyConverter:
    """Converts amounts into `target_currency`."""

    def __init__(self, rates: RateTable, target_currency: str) -> None:
        self._rates = rates
        self._target_units_per_euro = rates.get_minor_units_per_euro(target_currency)
        self._get_ratio = cache(self._compute_ratio)

    def convert_amount(self, amount: int, currency: str) -> int:
        numerator, denominator = self._get_ratio(currency)
        return divide_half_up(amount * numerator, denominator)

    def get_float_rate(self, currency: str) -> float:
        """Return the factor that `convert_amount` applies, for ordering amounts only."""
        numerator, denominator = self._get_ratio(currency)
        return numerator / denominator

    def _compute_ratio(self, currency: str) -> tuple[int, int]:
        ratio = self._target_units_per_euro / self._rates.get_minor_units_per_euro(currency)
        return ratio.as_integer_ratio()
