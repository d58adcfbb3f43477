from datetime import date, timedelta

import pytest
from django.db import transaction
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from pricing.dates import subtract_months
from pricing.selectors import get_rate_table
from pricing.valuation import get_valuation
from tests.factories import create_bottling
from tests.pricing.factories import create_exchange_rates, create_retail_price, create_sale

dates = st.dates(date(2020, 1, 1), date(2040, 1, 1))


@pytest.mark.parametrize(
    ("today", "month_count", "expected"),
    [
        (date(2026, 1, 15), 25, date(2023, 12, 15)),
        (date(2026, 3, 31), 25, date(2024, 2, 29)),
        (date(2028, 2, 29), 24, date(2026, 2, 28)),
    ],
)
def test_subtracts_calendar_months(today, month_count, expected):
    assert subtract_months(today, month_count) == expected


@seed(1)
@given(dates, st.integers(-1, 1))
def test_sales_window_covers_24_months_in_every_device_time_zone(today, day_offset):
    device_today = today + timedelta(days=day_offset)

    assert subtract_months(today, 25) <= subtract_months(device_today, 24)


@pytest.mark.django_db
@seed(1)
@settings(max_examples=25, deadline=None)
@given(dates, st.lists(st.integers(0, 1_500) | st.integers(755, 768), max_size=6))
def test_sales_are_those_of_the_last_25_months_newest_first(today, ages_in_days):
    sale_dates = [today - timedelta(days=age) for age in ages_in_days]
    with transaction.atomic():
        create_exchange_rates()
        bottling = create_bottling()
        for sold_at in sale_dates:
            create_sale(bottling, sold_at=sold_at)
        valuation = get_valuation(bottling, "GBP", get_rate_table(), today)
        transaction.set_rollback(True)

    expected = [sold_at for sold_at in sale_dates if sold_at >= subtract_months(today, 25)]
    assert [sale["soldAt"] for sale in valuation.sales] == sorted(expected, reverse=True)


@pytest.mark.parametrize(
    ("price_date", "expected"), [(date(2024, 6, 15), 5_000), (date(2024, 6, 14), None)]
)
def test_shelf_price_is_at_most_24_months_old(exchange_rates, price_date, expected):
    bottling = create_bottling()
    create_retail_price(bottling, date=price_date, amount=5_000)

    valuation = get_valuation(bottling, "GBP", get_rate_table(), date(2026, 6, 15))

    assert valuation.retail == expected
