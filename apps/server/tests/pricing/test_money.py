import statistics
from decimal import ROUND_HALF_UP, Decimal
from fractions import Fraction

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from pricing.money import MoneyConverter, RateTable, compute_median, convert_to_minor_units
from tests.pricing.factories import RATE_DATE

RATE_TEXTS = {"EUR": "1", "GBP": "0.83300", "HUF": "364.45", "IDR": "19605.54", "JPY": "172.11"}
RATES = RateTable(RATE_DATE, {code: Decimal(text) for code, text in RATE_TEXTS.items()}, {})
EXPONENTS = {"EUR": 2, "GBP": 2, "HUF": 2, "IDR": 2, "JPY": 0}

amounts = st.integers(1, 10**13)
currencies = st.sampled_from(sorted(RATE_TEXTS))


@pytest.mark.parametrize(
    ("amount", "source", "target", "expected"),
    [
        (10_000, "EUR", "GBP", 8_330),
        (10_000, "EUR", "JPY", 17_211),
        (17_211, "JPY", "EUR", 10_000),
        (10_000, "EUR", "HUF", 3_644_500),
        (500, "EUR", "GBP", 417),
    ],
)
def test_converts_between_exponents_and_rounds_half_up(amount, source, target, expected):
    assert MoneyConverter(RATES, target).convert_amount(amount, source) == expected


@seed(1)
@given(amounts, currencies)
def test_amount_in_its_own_currency_stays_exact(amount, currency):
    assert MoneyConverter(RATES, currency).convert_amount(amount, currency) == amount


@seed(1)
@given(amounts, currencies, currencies)
def test_conversion_is_within_half_a_minor_unit(amount, source, target):
    euros = Fraction(amount, 10 ** EXPONENTS[source]) / Fraction(RATE_TEXTS[source])
    exact = euros * Fraction(RATE_TEXTS[target]) * 10 ** EXPONENTS[target]

    converted = MoneyConverter(RATES, target).convert_amount(amount, source)

    assert abs(converted - exact) <= Fraction(1, 2)


@seed(1)
@given(st.lists(amounts, min_size=1))
def test_median_is_rounded_half_up(values):
    expected = statistics.median(map(Decimal, values)).quantize(Decimal(1), ROUND_HALF_UP)

    assert compute_median(values) == expected


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("19.99", "USD", 1_999),
        ("1.005", "EUR", 101),
        ("1500", "JPY", 1_500),
        ("1500", "ISK", 1_500),
    ],
)
def test_converts_major_to_minor_units(amount, currency, expected):
    assert convert_to_minor_units(Decimal(amount), currency) == expected
