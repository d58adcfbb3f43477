"""Invents a plausible auction history for a bottling. The result depends only on its inputs."""

import datetime
import random
from typing import NamedTuple

from catalog.models import Bottling

COMMON_PRIOR = 4
MIN_TRADED_PRICE_POUNDS = 22
AUCTION_TO_SHELF_RATIO = 0.8
DAYS_PER_YEAR = 365
# Inside and outside the app's 24-month window, with a margin.
RECENT_DAYS = range(3, 700)
OLD_DAYS = range(800, 6 * DAYS_PER_YEAR)


class SampleSale(NamedTuple):
    sold_at: datetime.date
    hammer_pence: int


def generate_sample_sales(
    bottling: Bottling, shelf_price_pounds: float | None, today: datetime.date
) -> list[SampleSale]:
    generator = random.Random(bottling.id)
    if shelf_price_pounds:
        price = shelf_price_pounds * AUCTION_TO_SHELF_RATIO
    else:
        price = _estimate_price_pounds(bottling) * generator.uniform(0.85, 1.2)
    yearly_growth = generator.uniform(0.98, 1.09)

    recent_count, old_count = _choose_sale_counts(bottling, price, generator)
    ages_in_days = [
        *generator.sample(RECENT_DAYS, recent_count),
        *generator.sample(OLD_DAYS, old_count),
    ]
    sales = []
    for age_in_days in ages_in_days:
        trend = yearly_growth ** (-age_in_days / DAYS_PER_YEAR)
        hammer = _round_to_bid_increment(price * trend * generator.lognormvariate(0, 0.09))
        sales.append(SampleSale(today - datetime.timedelta(days=age_in_days), hammer * 100))
    return sales


def _choose_sale_counts(
    bottling: Bottling, price_pounds: float, generator: random.Random
) -> tuple[int, int]:
    """Return the number of recent and of old sales."""
    if price_pounds < MIN_TRADED_PRICE_POUNDS:
        return 0, 0
    if bottling.prior >= COMMON_PRIOR:
        return generator.randint(14, 24), generator.randint(14, 20)
    count_weights = {
        (generator.randint(2, 2 * bottling.prior + 1), generator.randint(1, 3)): 60,
        (1, 0): 15,
        (0, generator.randint(2, 4)): 10,
        (0, 0): 15,
    }
    return generator.choices(list(count_weights), list(count_weights.values()))[0]


def _estimate_price_pounds(bottling: Bottling) -> float:
    price = 16 * 1.125 ** min(bottling.age_years or 9, 55)
    if bottling.vintage and bottling.vintage < 2000:
        price *= 1.04 ** min(2000 - bottling.vintage, 60)
    rarity_factor = {1: 3.0, 2: 1.7}.get(bottling.prior, 1.0)
    return price * rarity_factor * bottling.volume_ml / 700


def _round_to_bid_increment(pounds: float) -> int:
    increment = 1 if pounds < 50 else 5 if pounds < 300 else 25 if pounds < 2_000 else 100
    return round(pounds / increment) * increment
