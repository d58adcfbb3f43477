"""A valuation that was served before shows every later change."""

from datetime import date
from decimal import Decimal

import pytest
from django.db import connection, transaction

from catalog.services import merge_bottlings
from pricing.corrections import correct_lot
from pricing.models import AuctionHouse, ExchangeRate
from pricing.selectors import get_rate_table
from pricing.valuation import get_valuation
from tests.factories import create_bottling
from tests.pricing.factories import create_sale, format_lot_row

TODAY = date(2024, 6, 1)


@pytest.fixture
def bottling(exchange_rates):
    return create_bottling("Ardbeg", age_years=10)


@pytest.fixture
def get_sales(bottling):
    def get_current_sales(currency="EUR", today=TODAY):
        return get_valuation(bottling, currency, get_rate_table(), today).sales

    return get_current_sales


@pytest.fixture(autouse=True)
def sale(bottling, get_sales):
    """A sale of 100 EUR, whose valuation is cached."""
    sale = create_sale(bottling, lot_id="1", sold_at=date(2024, 4, 20), hammer=8_000)
    get_sales()
    return sale


def list_hammers(sales):
    return [sale["hammer"] for sale in sales]


def test_repeated_valuation_reads_no_sales(get_sales, django_assert_max_num_queries):
    with django_assert_max_num_queries(3) as queries:
        get_sales()

    assert not any("pricing_auctionsale" in query["sql"] for query in queries)


def test_shows_an_imported_lot(get_sales, import_lots):
    import_lots(format_lot_row(lot_id="2", hammer="40"))

    assert list_hammers(get_sales()) == [5_000, 10_000]


def test_shows_the_new_price_of_a_lot(get_sales, import_lots):
    import_lots(format_lot_row(lot_id="1", hammer="40"))

    assert list_hammers(get_sales()) == [5_000]


def test_omits_an_excluded_lot(get_sales, sale):
    correct_lot(sale.auction_house, sale.lot_id, None)

    assert get_sales() == []


def test_omits_a_lot_that_moved_to_another_bottling(get_sales, sale):
    correct_lot(sale.auction_house, sale.lot_id, create_bottling("Ardbeg", age_years=17))

    assert get_sales() == []


def test_shows_the_sales_of_a_merged_bottling(get_sales, bottling):
    duplicate = create_bottling("Ardbeg", expression="Ten")
    create_sale(duplicate, sold_at=date(2024, 1, 1), hammer=4_000)
    get_sales()

    merge_bottlings(duplicate.id, bottling.id)

    assert list_hammers(get_sales()) == [10_000, 5_000]


def test_converts_at_a_corrected_rate_of_the_same_date(get_sales):
    ExchangeRate.objects.filter(currency="GBP").update(units_per_euro=Decimal("0.5"))

    assert list_hammers(get_sales()) == [16_000]


def test_converts_to_another_currency(get_sales):
    assert list_hammers(get_sales("GBP")) == [8_000]


def test_omits_a_sale_that_has_left_the_window(get_sales):
    assert get_sales(today=date(2026, 5, 21)) == []


def test_shows_the_new_name_of_a_house(get_sales):
    AuctionHouse.objects.update(name="Southern Auctions")

    assert get_sales()[0]["auctionHouse"] == "Southern Auctions"


def test_omits_truncated_sales(get_sales):
    connection.check_constraints()
    with connection.cursor() as cursor:
        cursor.execute("TRUNCATE pricing_auctionsale")

    assert get_sales() == []


def test_omits_a_sale_that_was_rolled_back(get_sales, bottling):
    with transaction.atomic():
        create_sale(bottling, sold_at=TODAY, hammer=800)
        get_sales()
        transaction.set_rollback(True)

    create_sale(bottling, sold_at=TODAY, hammer=4_000)

    assert list_hammers(get_sales()) == [5_000, 10_000]
