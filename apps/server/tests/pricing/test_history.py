from collections import defaultdict
from datetime import date

import pytest
from django.db import transaction
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from pricing.history import build_history, group_sales
from pricing.money import MoneyConverter, compute_median
from pricing.selectors import get_rate_table
from tests.factories import create_bottling
from tests.pricing.factories import create_exchange_rates, create_sale

currencies = st.sampled_from(["EUR", "GBP", "IDR", "JPY"])
sale_fields = st.fixed_dictionaries(
    {
        # The dates surround PostgreSQL's epoch, before which its day count is negative.
        "sold_at": st.dates(date(1999, 11, 25), date(2000, 2, 5)),
        "hammer": st.integers(1, 300) | st.integers(1, 10**13),
        "currency": currencies,
        "auction_house": st.sampled_from(["Northern Auctions", "Alpine Bids"]),
    }
)


@pytest.mark.django_db
@seed(1)
@settings(max_examples=60, deadline=None)
@given(st.lists(sale_fields, max_size=15), currencies)
def test_history_has_the_median_of_each_months_converted_sales(sales, target_currency):
    with transaction.atomic():
        create_exchange_rates()
        converter = MoneyConverter(get_rate_table(), target_currency)
        bottling = create_bottling()
        for fields in sales:
            create_sale(bottling, **fields)
        history = build_history(group_sales(bottling.auction_sales.all()), converter)
        transaction.set_rollback(True)

    amounts_by_month = defaultdict(list)
    for sale in sales:
        amount = converter.convert_amount(sale["hammer"], sale["currency"])
        amounts_by_month[f"{sale['sold_at']:%Y-%m}"].append(amount)
    assert history == [
        {"month": month, "median": compute_median(amounts), "count": len(amounts)}
        for month, amounts in sorted(amounts_by_month.items())
    ]
