"""Stores sample sales for the bottlings that have no real ones."""

import datetime
from collections import Counter

from django.db import connection, transaction
from django.db.models import Exists, OuterRef

from catalog.models import Bottling
from dev.sample_market import generate_sample_sales
from pricing.auction_houses import SEARCH_URL_TEMPLATES
from pricing.models import AuctionHouse, AuctionSale, RetailPrice
from pricing.money import MoneyConverter
from pricing.selectors import get_rate_table

SAMPLE_HOUSE_NAME = "Sample data"
SAMPLE_CURRENCY = "GBP"

# The database itself drops a bottling's samples when it gains a real sale, so the rule holds for
# imports, corrections and merges under any settings, and production code knows nothing of it.
DISPLACE_SAMPLES_SQL = """
CREATE INDEX IF NOT EXISTS sample_sale_bottling ON pricing_auctionsale (bottling_id)
    WHERE auction_house_id = %(house_id)s;

CREATE OR REPLACE FUNCTION delete_displaced_samples() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.auction_house_id <> %(house_id)s OR EXISTS (
        SELECT FROM pricing_auctionsale
        WHERE bottling_id = NEW.bottling_id AND auction_house_id <> %(house_id)s
    ) THEN
        DELETE FROM pricing_auctionsale
        WHERE bottling_id = NEW.bottling_id AND auction_house_id = %(house_id)s;
    END IF;
    RETURN NULL;
END $$;

CREATE OR REPLACE TRIGGER real_sale_inserted AFTER INSERT ON pricing_auctionsale FOR EACH ROW
    WHEN (NEW.auction_house_id <> %(house_id)s) EXECUTE FUNCTION delete_displaced_samples();

CREATE OR REPLACE TRIGGER sale_moved AFTER UPDATE ON pricing_auctionsale FOR EACH ROW
    WHEN (NEW.bottling_id <> OLD.bottling_id) EXECUTE FUNCTION delete_displaced_samples();
"""


@transaction.atomic
def load_sample_sales(today: datetime.date) -> Counter[str]:
    """Make the stored samples equal those for `today`, and return the counts of changes."""
    house, is_created = AuctionHouse.objects.get_or_create(
        name=SAMPLE_HOUSE_NAME,
        # Samples have no lots to link to, so "View auction listings" opens a real search.
        defaults={"search_url_template": SEARCH_URL_TEMPLATES["Whisky Auctioneer"]},
    )
    if is_created:
        # PostgreSQL creates no index on a table with deferred checks pending.
        connection.check_constraints()
        with connection.cursor() as cursor:
            cursor.execute(DISPLACE_SAMPLES_SQL, {"house_id": house.id})

    expected_sales = _generate_sales(house, today)
    stored_sales = set(house.sales.values_list("bottling_id", "lot_id", "sold_at", "hammer"))
    outdated_sales, new_sales = stored_sales - expected_sales, expected_sales - stored_sales
    house.sales.filter(lot_id__in=[lot_id for _, lot_id, _, _ in outdated_sales]).delete()
    AuctionSale.objects.bulk_create(
        (
            AuctionSale(
                bottling_id=bottling_id,
                auction_house_id=house.id,
                lot_id=lot_id,
                title=bottling_id,
                sold_at=sold_at,
                hammer=hammer,
                currency=SAMPLE_CURRENCY,
            )
            for bottling_id, lot_id, sold_at, hammer in sorted(new_sales)
        ),
        batch_size=2_000,
    )
    return +Counter(
        added=len(new_sales),
        removed=len(outdated_sales),
        unchanged=len(stored_sales & expected_sales),
    )


def _generate_sales(
    house: AuctionHouse, today: datetime.date
) -> set[tuple[str, str, datetime.date, int]]:
    converter = MoneyConverter(get_rate_table(), SAMPLE_CURRENCY)
    # Ascending dates leave each bottling's newest price in the dictionary.
    shelf_prices_pounds = {
        price.bottling_id: converter.convert_amount(price.amount, price.currency) / 100
        for price in RetailPrice.objects.order_by("date", "source", "amount")
    }
    real_sales = AuctionSale.objects.filter(bottling=OuterRef("id")).exclude(auction_house=house)
    bottlings = Bottling.objects.filter(~Exists(real_sales), origin=Bottling.Origin.STARTER)
    return {
        (bottling.id, f"{bottling.id}/{index}", sale.sold_at, sale.hammer_pence)
        for bottling in bottlings
        for index, sale in enumerate(
            generate_sample_sales(bottling, shelf_prices_pounds.get(bottling.id), today)
        )
    }
