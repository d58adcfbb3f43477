"""Collects a bottling's market prices in one currency."""

import datetime
from collections import Counter, defaultdict
from dataclasses import dataclass
from typing import NamedTuple
from urllib.parse import quote_plus

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import DateField, Func

from catalog.models import Bottling
from catalog.naming import get_full_name
from pricing.dates import subtract_months
from pricing.models import AuctionHouse, RetailPrice
from pricing.money import MoneyConverter, RateTable, compute_median

# One month more than the app's window, so that the device's time zone cannot lose a sale.
SALES_WINDOW_MONTHS = 25
RETAIL_WINDOW_MONTHS = 24


class FirstOfMonth(Func):
    """TruncMonth, without the time zone conversion that doubles the history query's time."""

    template = "date_trunc('month', %(expressions)s::timestamp)::date"
    output_field = DateField()


class Sale(NamedTuple):
    sold_at: datetime.date
    hammer: int
    auction_house: str
    url: str | None


class PricePoint(NamedTuple):
    month: str
    median: int
    sale_count: int


class MonthlyHammers(NamedTuple):
    month: datetime.date
    auction_house_id: int
    currency: str
    hammers: list[int]


@dataclass(frozen=True)
class Valuation:
    sales: list[Sale]
    retail: int | None
    retail_source: RetailPrice | None
    listings_url: str | None
    history: list[PricePoint]
    history_source_names: list[str]
    currency: str
    volume_ml: int
    exchange_rates: RateTable


def get_valuation(
    bottling: Bottling, currency: str, rates: RateTable, today: datetime.date
) -> Valuation:
    converter = MoneyConverter(rates, currency)
    monthly_hammers = _get_monthly_hammers(bottling)
    auction_houses = _get_auction_houses(monthly_hammers)
    shelf_price = _get_shelf_price(bottling, currency, today)
    return Valuation(
        sales=_get_recent_sales(bottling, converter, today),
        retail=(
            converter.convert_amount(shelf_price.amount, shelf_price.currency)
            if shelf_price
            else None
        ),
        retail_source=shelf_price,
        listings_url=_get_listings_url(bottling, auction_houses),
        history=_build_history(monthly_hammers, converter),
        history_source_names=[house.name for house in auction_houses],
        currency=currency,
        volume_ml=bottling.volume_ml,
        exchange_rates=rates,
    )


def _get_recent_sales(
    bottling: Bottling, converter: MoneyConverter, today: datetime.date
) -> list[Sale]:
    rows = (
        bottling.auction_sales.filter(sold_at__gte=subtract_months(today, SALES_WINDOW_MONTHS))
        .order_by("-sold_at", "-id")
        .values_list("sold_at", "hammer", "currency", "auction_house__name", "url")
    )
    return [
        Sale(sold_at, converter.convert_amount(hammer, currency), house_name, url or None)
        for sold_at, hammer, currency, house_name, url in rows
    ]


def _get_monthly_hammers(bottling: Bottling) -> list[MonthlyHammers]:
    # Arrays, because a row per sale of all years costs several times more to fetch.
    rows = (
        bottling.auction_sales.annotate(month=FirstOfMonth("sold_at"))
        .values_list("month", "auction_house_id", "currency")
        .annotate(hammers=ArrayAgg("hammer"))
    )
    return [MonthlyHammers._make(row) for row in rows]


def _build_history(
    monthly_hammers: list[MonthlyHammers], converter: MoneyConverter
) -> list[PricePoint]:
    amounts_by_month: defaultdict[datetime.date, list[int]] = defaultdict(list)
    for month, _, currency, hammers in monthly_hammers:
        amounts_by_month[month] += converter.convert_amounts(hammers, currency)
    return [
        PricePoint(f"{month:%Y-%m}", compute_median(amounts), len(amounts))
        for month, amounts in sorted(amounts_by_month.items())
    ]


def _get_shelf_price(bottling: Bottling, currency: str, today: datetime.date) -> RetailPrice | None:
    prices = list(
        bottling.retail_prices.filter(
            date__gte=subtract_months(today, RETAIL_WINDOW_MONTHS)
        ).order_by("-date", "source", "market")
    )
    preferred_prices = [price for price in prices if price.currency == currency] or prices
    return preferred_prices[0] if preferred_prices else None


def _get_auction_houses(monthly_hammers: list[MonthlyHammers]) -> list[AuctionHouse]:
    """Return the houses of `monthly_hammers`, the one with the most sales first."""
    sale_counts: Counter[int] = Counter()
    for group in monthly_hammers:
        sale_counts[group.auction_house_id] += len(group.hammers)
    houses = AuctionHouse.objects.filter(id__in=list(sale_counts))
    return sorted(houses, key=lambda house: (-sale_counts[house.id], house.id))


def _get_listings_url(bottling: Bottling, auction_houses: list[AuctionHouse]) -> str | None:
    if not auction_houses:
        return None
    template = auction_houses[0].search_url_template
    if template:
        return template.format(query=quote_plus(get_full_name(bottling)))
    sales_with_url = bottling.auction_sales.exclude(url="").order_by("-sold_at", "-id")
    return sales_with_url.values_list("url", flat=True).first()
