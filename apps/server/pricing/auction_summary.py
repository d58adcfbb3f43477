"""A bottling's auction sales and price history in one currency."""

import datetime
from collections import Counter
from dataclasses import dataclass
from functools import lru_cache
from typing import TypedDict
from uuid import UUID

from django.db.models import QuerySet

from pricing.history import PricePoint, SaleGroup, build_history, group_sales
from pricing.models import AuctionHouse, AuctionSale, SalesRevision
from pricing.money import MoneyConverter, RateTable

# Per process. A summary with 2,000 recent sales holds about 1 MB.
SUMMARY_CACHE_SIZE = 64


class Sale(TypedDict):
    """In the API's form, because converting thousands of objects would dominate a response."""

    soldAt: datetime.date
    hammer: int
    auctionHouse: str
    url: str | None


@dataclass(frozen=True)
class AuctionSummary:
    """Shared between requests, so callers must not modify it."""

    recent_sales: list[Sale]
    history: list[PricePoint]
    auction_houses: list[AuctionHouse]
    """The house with the most sales first."""
    newest_lot_url: str | None
    """None also if the first house has a search URL, which takes precedence."""


def get_auction_summary(
    catalog_id: str, currency: str, rates: RateTable, first_recent_date: datetime.date
) -> AuctionSummary:
    # The revision is read before the sales, so a summary is never older than its cache key.
    revision = SalesRevision.objects.values_list("token", flat=True).first()
    return _build_summary(catalog_id, currency, rates, first_recent_date, revision)


@lru_cache(maxsize=SUMMARY_CACHE_SIZE)
def _build_summary(
    catalog_id: str,
    currency: str,
    rates: RateTable,
    first_recent_date: datetime.date,
    revision: UUID | None,
) -> AuctionSummary:
    """`revision` serves only as part of the cache key."""
    converter = MoneyConverter(rates, currency)
    sales = AuctionSale.objects.filter(bottling_id=catalog_id)
    newest_first = sales.order_by("-sold_at", "-id")
    groups = group_sales(sales)
    houses = _get_auction_houses(groups)
    needs_lot_url = houses and not houses[0].search_url_template
    return AuctionSummary(
        recent_sales=_convert_sales(newest_first.filter(sold_at__gte=first_recent_date), converter),
        history=build_history(groups, converter),
        auction_houses=houses,
        newest_lot_url=_find_lot_url(newest_first) if needs_lot_url else None,
    )


def _convert_sales(sales: QuerySet[AuctionSale], converter: MoneyConverter) -> list[Sale]:
    rows = sales.values_list("sold_at", "hammer", "currency", "auction_house__name", "url")
    return [
        {
            "soldAt": sold_at,
            "hammer": converter.convert_amount(hammer, currency),
            "auctionHouse": house_name,
            "url": url or None,
        }
        for sold_at, hammer, currency, house_name, url in rows
    ]


def _find_lot_url(sales: QuerySet[AuctionSale]) -> str | None:
    return sales.exclude(url="").values_list("url", flat=True).first()


def _get_auction_houses(groups: list[SaleGroup]) -> list[AuctionHouse]:
    sale_counts: Counter[int] = Counter()
    for group in groups:
        sale_counts[group.auction_house_id] += group.sale_count
    houses = AuctionHouse.objects.filter(id__in=list(sale_counts))
    return sorted(houses, key=lambda house: (-sale_counts[house.id], house.id))
