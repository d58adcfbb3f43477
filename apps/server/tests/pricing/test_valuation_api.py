from datetime import date, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from catalog.services import merge_bottlings
from pricing.dates import subtract_months
from pricing.models import ExchangeRate
from tests.factories import create_bottling
from tests.pricing.factories import RATE_DATE, create_retail_price, create_sale


@pytest.fixture
def bottling(exchange_rates):
    return create_bottling("Ardbeg", age_years=10)


@pytest.fixture
def request_valuation(client, bottling):
    def send_request(currency="GBP", catalog_id=bottling.id):
        return client.get("/valuation", {"catalogId": catalog_id, "currency": currency})

    return send_request


def subtract_days(day_count):
    return timezone.localdate() - timedelta(days=day_count)


def test_bottling_without_prices_has_an_empty_valuation(request_valuation):
    assert request_valuation().json() == {
        "sales": [],
        "retail": None,
        "retailSource": None,
        "listingsUrl": None,
        "history": [],
        "historySourceNames": [],
        "currency": "GBP",
        "volumeMl": 700,
        "exchangeRates": {
            "date": "2024-06-03",
            "unitsPerEuro": {
                "EUR": 1,
                "CAD": 1.5,
                "GBP": 0.8,
                "HUF": 400,
                "IDR": 20000,
                "JPY": 160,
                "USD": 1.1,
            },
        },
    }


def test_sales_are_converted_to_the_requested_currency(bottling, request_valuation):
    create_sale(bottling, sold_at=subtract_days(9), hammer=8_000, url="https://lots.example/1")
    create_sale(bottling, sold_at=subtract_days(2), hammer=15_001, currency="JPY")

    assert request_valuation("JPY").json()["sales"] == [
        {
            "soldAt": subtract_days(2).isoformat(),
            "hammer": 15_001,
            "auctionHouse": "Northern Auctions",
            "url": None,
        },
        {
            "soldAt": subtract_days(9).isoformat(),
            "hammer": 16_000,
            "auctionHouse": "Northern Auctions",
            "url": "https://lots.example/1",
        },
    ]


def test_amounts_may_exceed_32_bits(bottling, request_valuation):
    create_sale(bottling, hammer=5_000_000_000, currency="IDR")

    assert request_valuation("IDR").json()["sales"][0]["hammer"] == 5_000_000_000


def test_sales_of_another_bottling_are_left_out(request_valuation):
    create_sale(create_bottling("Ardbeg", age_years=17))

    assert request_valuation().json()["sales"] == []


def test_sale_older_than_25_months_is_only_in_the_history(bottling, request_valuation):
    create_sale(bottling, sold_at=subtract_months(timezone.localdate(), 26))

    valuation = request_valuation().json()

    assert (len(valuation["sales"]), len(valuation["history"])) == (0, 1)


def test_history_has_one_median_per_month_across_houses_and_currencies(bottling, request_valuation):
    create_sale(bottling, sold_at=date(2021, 3, 1), hammer=8_001)
    create_sale(bottling, "Alpine Bids", sold_at=date(2021, 3, 31), hammer=20_000, currency="EUR")
    create_sale(bottling, sold_at=date(2015, 12, 5), hammer=4_000)

    assert request_valuation().json()["history"] == [
        {"month": "2015-12", "median": 4_000, "count": 1},
        {"month": "2021-03", "median": 12_001, "count": 2},
    ]


def test_history_names_its_auction_houses_by_sale_count(bottling, request_valuation):
    create_sale(bottling, sold_at=date(2015, 12, 5))
    create_sale(bottling, "Alpine Bids", sold_at=date(2016, 3, 1))
    create_sale(bottling, "Alpine Bids", sold_at=date(2017, 3, 1))

    assert request_valuation().json()["historySourceNames"] == ["Alpine Bids", "Northern Auctions"]


def test_retail_prefers_the_newest_price_in_the_requested_currency(bottling, request_valuation):
    create_retail_price(bottling, date=subtract_days(90), amount=4_000)
    create_retail_price(bottling, date=subtract_days(60), amount=4_500)
    create_retail_price(bottling, date=subtract_days(1), amount=9_000, currency="CAD")

    assert request_valuation("GBP").json()["retail"] == 4_500


def test_retail_falls_back_to_the_newest_price_in_any_currency(bottling, request_valuation):
    create_retail_price(bottling, date=subtract_days(60), amount=4_500)
    create_retail_price(
        bottling,
        source="Provincial Store",
        market="CA-BC",
        includes_tax=False,
        date=subtract_days(1),
        amount=9_000,
        currency="CAD",
    )

    valuation = request_valuation("EUR").json()

    assert valuation["retail"] == 6_000
    assert valuation["retailSource"] == {
        "name": "Provincial Store",
        "market": "CA-BC",
        "date": subtract_days(1).isoformat(),
        "includesTax": False,
    }


def test_listings_url_searches_the_house_with_the_most_sales(request_valuation):
    bottling = create_bottling("Smith & Sons", expression="Cask #5")
    create_sale(bottling, "Unicorn Auctions")
    create_sale(bottling, "Whisky Auctioneer", sold_at=subtract_days(100))
    create_sale(bottling, "Whisky Auctioneer", sold_at=subtract_days(200))

    assert request_valuation(catalog_id=bottling.id).json()["listingsUrl"] == (
        "https://whiskyauctioneer.com/search/past-auctions?keyword=Smith+%26+Sons+Cask+%235"
    )


def test_listings_url_falls_back_to_the_newest_lot_url(bottling, request_valuation):
    create_sale(bottling, sold_at=subtract_days(1))
    create_sale(bottling, sold_at=subtract_days(2), url="https://lots.example/new")
    create_sale(bottling, sold_at=subtract_days(3), url="https://lots.example/old")

    assert request_valuation().json()["listingsUrl"] == "https://lots.example/new"


def test_merged_id_returns_the_sales_of_both_bottlings(bottling, request_valuation):
    duplicate = create_bottling("Ardbeg", expression="Ten")
    create_sale(bottling)
    create_sale(duplicate)
    merge_bottlings(duplicate.id, bottling.id)

    assert len(request_valuation(catalog_id=duplicate.id).json()["sales"]) == 2


def test_discontinued_currency_is_not_offered(request_valuation):
    ExchangeRate.objects.filter(currency="HUF").update(date=RATE_DATE - timedelta(days=1))

    assert "HUF" not in request_valuation().json()["exchangeRates"]["unitsPerEuro"]


def test_sale_in_a_discontinued_currency_converts_at_its_final_rate(bottling, request_valuation):
    create_sale(bottling, hammer=4_000_000, currency="HUF")
    ExchangeRate.objects.filter(currency="HUF").update(date=RATE_DATE - timedelta(days=1))

    assert request_valuation("EUR").json()["sales"][0]["hammer"] == 10_000


def test_query_count_does_not_grow_with_the_sales(
    bottling, request_valuation, django_assert_num_queries
):
    create_sale(bottling)
    with CaptureQueriesContext(connection) as queries:
        request_valuation()
    expected_query_count = len(queries)
    for index in range(30):
        create_sale(bottling, f"House {index % 5}", sold_at=subtract_days(index * 40))
        create_retail_price(bottling, date=subtract_days(index))

    with django_assert_num_queries(expected_query_count):
        request_valuation()


def test_currency_may_be_lowercase(request_valuation):
    assert request_valuation("gbp").json()["currency"] == "GBP"


@pytest.mark.parametrize("currency", ["", "POUND", "RUB", "G\0P"])
def test_invalid_currency_is_named_in_a_400(request_valuation, currency):
    response = request_valuation(currency)

    assert response.status_code == 400
    assert "currency" in response.json()["detail"]


@pytest.mark.parametrize("catalog_id", ["", "a\0b", "a" * 501], ids=["empty", "nul", "long"])
def test_invalid_catalog_id_is_named_in_a_400(request_valuation, catalog_id):
    response = request_valuation(catalog_id=catalog_id)

    assert response.status_code == 400
    assert "catalogId" in response.json()["detail"]


def test_unknown_catalog_id_is_404(request_valuation):
    response = request_valuation(catalog_id="no-such-bottling")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_missing_exchange_rates_are_503(request_valuation):
    ExchangeRate.objects.all().delete()

    response = request_valuation()

    assert (response.status_code, response.json()["code"]) == (503, "exchange_rates_unavailable")
