"""Monthly median prices, computed on arrays because a bottling can have thousands of sales."""

from collections.abc import Sequence
from typing import NamedTuple, TypedDict

import numpy as np
from django.db.models import Aggregate, BinaryField, Count, QuerySet

from pricing.models import AuctionSale
from pricing.money import MoneyConverter, compute_median

# PostgreSQL's binary formats: a date is a big-endian count of days since POSTGRES_EPOCH.
PACKED_SALE_DTYPE = np.dtype([("day", ">i4"), ("hammer", ">i8")])
POSTGRES_EPOCH = np.datetime64("2000-01-01")


class PackSales(Aggregate):
    """Concatenates (date, hammer) pairs as PACKED_SALE_DTYPE records."""

    template = "string_agg(date_send(%(expressions)s), '')"
    arg_joiner = ") || int8send("
    output_field = BinaryField()


class SaleGroup(NamedTuple):
    auction_house_id: int
    currency: str
    sale_count: int
    packed_sales: bytes


class PricePoint(TypedDict):
    month: str
    median: int
    count: int


def group_sales(sales: QuerySet[AuctionSale]) -> list[SaleGroup]:
    rows = sales.values_list("auction_house_id", "currency").annotate(
        sale_count=Count("*"), packed_sales=PackSales("sold_at", "hammer")
    )
    return [SaleGroup._make(row) for row in rows]


def build_history(groups: Sequence[SaleGroup], converter: MoneyConverter) -> list[PricePoint]:
    """Order each month's sales by approximate value, and convert the middle ones exactly."""
    sales = np.frombuffer(b"".join(group.packed_sales for group in groups), PACKED_SALE_DTYPE)
    group_sizes = [group.sale_count for group in groups]
    currencies = np.repeat([group.currency for group in groups], group_sizes)
    rates = np.repeat([converter.get_float_rate(group.currency) for group in groups], group_sizes)
    hammers = sales["hammer"]
    months = (POSTGRES_EPOCH + sales["day"]).astype("datetime64[M]")

    order = np.lexsort((hammers * rates, months))
    distinct_months, counts = np.unique(months, return_counts=True)
    starts = np.cumsum(counts) - counts
    middle_pairs = order[np.column_stack((starts + (counts - 1) // 2, starts + counts // 2))]
    return [
        PricePoint(
            month=month, median=compute_median(map(converter.convert_amount, *pair)), count=count
        )
        for month, count, *pair in zip(
            distinct_months.astype(str).tolist(),
            counts.tolist(),
            hammers[middle_pairs].tolist(),
            currencies[middle_pairs].tolist(),
            strict=True,
        )
    ]
