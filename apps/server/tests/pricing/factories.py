import datetime
import itertools
from decimal import Decimal

from django.utils import timezone

from pricing.auction_houses import get_or_create_auction_house
from pricing.models import AuctionSale, ExchangeRate, RetailPrice

RATE_DATE = datetime.date(2024, 6, 3)
UNITS_PER_EURO = {
    "CAD": "1.5",
    "GBP": "0.8",
    "HUF": "400",
    "IDR": "20000",
    "JPY": "160",
    "USD": "1.1",
}
DEFAULT_LOT_CELLS = {
    "auction_house": "Northern Auctions",
    "lot_id": "1",
    "title": "Ardbeg 10 Year Old",
    "sold_at": "2024-04-20",
    "hammer": "45",
    "currency": "GBP",
    "is_sold": "yes",
    "size": "70cl",
    "url": "",
}
LOT_HEADER = ",".join(DEFAULT_LOT_CELLS)

lot_numbers = itertools.count(1)


def create_exchange_rates():
    for currency, rate in UNITS_PER_EURO.items():
        ExchangeRate.objects.create(currency=currency, date=RATE_DATE, units_per_euro=Decimal(rate))


def create_sale(bottling, auction_house="Northern Auctions", **fields):
    defaults = {
        "lot_id": str(next(lot_numbers)),
        "title": bottling.id,
        "sold_at": timezone.localdate(),
        "hammer": 10_000,
        "currency": "GBP",
    }
    return AuctionSale.objects.create(
        bottling=bottling,
        auction_house=get_or_create_auction_house(auction_house),
        **defaults | fields,
    )


def create_retail_price(bottling, **fields):
    defaults = {
        "source": "Corner Shop",
        "market": "GB",
        "includes_tax": True,
        "date": timezone.localdate(),
        "amount": 5_000,
        "currency": "GBP",
    }
    return RetailPrice.objects.create(bottling=bottling, **defaults | fields)


def format_lot_row(**cells):
    return ",".join((DEFAULT_LOT_CELLS | cells).values())
