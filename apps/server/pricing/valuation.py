"""Collects a bottling's market prices in one currency."""

import datetime
from dataclasses import dataclass
from urllib.parse import quote_plus

from catalog.models import Bottling
from catalog.naming import get_full_name
from pricing.auction_summary import AuctionSummary, Sale, get_auction_summary
from pricing.dates import subtract_months
from pricing.history import PricePoint
from pricing.models import RetailPrice
from pricing.money import MoneyConverter, RateTable

# One month more than the app's window, so that the device's time zone cannot lose a sale.
SALES_WINDOW_MONTHS = 25
RETAIL_WINDOW_MONTHS = 24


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
    first_recent_date = subtract_months(today, SALES_WINDOW_MONTHS)
    auctions = get_auction_summary(bottling.id, currency, rates, first_recent_date)
    shelf_price = _get_shelf_price(bottling, currency, today)
    return Valuation(
        sales=auctions.recent_sales,
        retail=(
            converter.convert_amount(shelf_price.amount, shelf_price.currency)
            if shelf_price
            else None
        ),
        retail_source=shelf_price,
        listings_url=_get_listings_url(bottling, auctions),
        history=auctions.history,
        history_source_names=[house.name for house in auctions.auction_houses],
        currency=currency,
        volume_ml=bottling.volume_ml,
        exchange_rates=rates,
    )


def _get_shelf_price(bottling: Bottling, currency: str, today: datetime.date) -> RetailPrice | None:
    prices = list(
        bottling.retail_prices.filter(
            date__gte=subtract_months(today, RETAIL_WINDOW_MONTHS)
        ).order_by("-date", "source", "market")
    )
    preferred_prices = [price for price in prices if price.currency == currency] or prices
    return preferred_prices[0] if preferred_prices else None


def _get_listings_url(bottling: Bottling, auctions: AuctionSummary) -> str | None:
    if auctions.auction_houses and (template := auctions.auction_houses[0].search_url_template):
        return template.format(query=quote_plus(get_full_name(bottling)))
    return auctions.newest_lot_url
