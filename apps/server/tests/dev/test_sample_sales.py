from collections import Counter
from datetime import date, timedelta

import pytest

from catalog.models import Bottling
from catalog.services import merge_bottlings
from dev.sample_market import generate_sample_sales
from dev.sample_sales import SAMPLE_HOUSE_NAME, load_sample_sales
from pricing.dates import subtract_months
from pricing.models import AuctionSale
from pricing.selectors import get_rate_table
from pricing.valuation import get_valuation
from tests.factories import create_bottling
from tests.pricing.factories import create_exchange_rates, create_retail_price, create_sale

TODAY = date(2026, 6, 15)


@pytest.fixture
def common_bottling(db):
    create_exchange_rates()
    return create_bottling("Ardbeg", age_years=10, prior=5)


def get_house_names(bottling):
    return set(bottling.auction_sales.values_list("auction_house__name", flat=True))


def count_recent_sales(sales):
    return sum(sale.sold_at >= subtract_months(TODAY, 24) for sale in sales)


def test_common_bottling_has_a_rich_history(common_bottling):
    load_sample_sales(TODAY)

    valuation = get_valuation(common_bottling, "GBP", get_rate_table(), TODAY)

    assert len(valuation.sales) >= 12
    assert len(valuation.history) >= 20


def test_listings_url_is_a_search_and_no_lot_url_is_invented(common_bottling):
    load_sample_sales(TODAY)

    valuation = get_valuation(common_bottling, "GBP", get_rate_table(), TODAY)

    assert valuation.listings_url.endswith("keyword=Ardbeg+10+Year+Old")
    assert {sale["url"] for sale in valuation.sales} == {None}


def test_prices_follow_the_shelf_price(common_bottling):
    create_retail_price(common_bottling, amount=50_000)

    load_sample_sales(TODAY)

    hammers = AuctionSale.objects.values_list("hammer", flat=True)
    assert 15_000 < min(hammers) < max(hammers) < 65_000


def test_less_common_bottlings_cover_every_sales_pattern():
    bottlings = [Bottling(id=f"bottling-{index}", age_years=12, prior=3) for index in range(100)]

    histories = [generate_sample_sales(bottling, None, TODAY) for bottling in bottlings]

    patterns = {(min(count_recent_sales(sales), 2), min(len(sales), 2)) for sales in histories}
    assert patterns == {(0, 0), (0, 2), (1, 1), (2, 2)}


def test_second_load_changes_nothing(common_bottling):
    sale_count = load_sample_sales(TODAY)["added"]

    assert load_sample_sales(TODAY) == Counter(unchanged=sale_count)


def test_samples_move_with_today(common_bottling):
    load_sample_sales(TODAY)
    expected_dates = {sale.sold_at + timedelta(days=400) for sale in AuctionSale.objects.all()}

    load_sample_sales(TODAY + timedelta(days=400))

    assert {sale.sold_at for sale in AuctionSale.objects.all()} == expected_dates


def test_bottling_with_a_real_sale_gets_no_samples(common_bottling):
    create_sale(common_bottling, "Northern Auctions")

    load_sample_sales(TODAY)

    assert get_house_names(common_bottling) == {"Northern Auctions"}


def test_later_real_sale_displaces_the_samples_of_its_bottling_only(common_bottling):
    other_bottling = create_bottling("Bowmore", age_years=12, prior=5)
    load_sample_sales(TODAY)

    create_sale(common_bottling, "Northern Auctions")

    assert get_house_names(common_bottling) == {"Northern Auctions"}
    assert get_house_names(other_bottling) == {SAMPLE_HOUSE_NAME}


@pytest.mark.parametrize("has_target_real_sale", [True, False])
def test_merge_does_not_mix_samples_with_real_sales(common_bottling, has_target_real_sale):
    target = create_bottling("Ardbeg", expression="Ten", prior=5)
    create_sale(target if has_target_real_sale else common_bottling, "Northern Auctions")
    load_sample_sales(TODAY)

    merge_bottlings(common_bottling.id, target.id)

    assert get_house_names(target) == {"Northern Auctions"}
