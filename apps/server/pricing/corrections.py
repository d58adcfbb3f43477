"""An operator's decisions about single lots and shelf prices."""

from django.db import transaction

from catalog.models import Bottling
from catalog.services import lock_catalog
from pricing.models import AuctionHouse, LotCorrection, RetailExclusion


@transaction.atomic
def correct_lot(house: AuctionHouse, lot_id: str, bottling: Bottling | None) -> bool:
    """Attach the lot to `bottling`, or exclude it if None. Return whether a sale was stored."""
    # A running import has already read the corrections, and would overwrite this one's sale.
    lock_catalog()
    LotCorrection.objects.update_or_create(
        auction_house=house, lot_id=lot_id, defaults={"bottling": bottling}
    )
    sales = house.sales.filter(lot_id=lot_id)
    if bottling is None:
        deleted_count, _ = sales.delete()
        return deleted_count > 0
    return sales.update(bottling=bottling) > 0


def delete_correction(house: AuctionHouse, lot_id: str) -> bool:
    """Return whether the lot had a correction."""
    deleted_count, _ = LotCorrection.objects.filter(auction_house=house, lot_id=lot_id).delete()
    return deleted_count > 0


@transaction.atomic
def exclude_retail_prices(bottling: Bottling, source: str) -> int:
    """Delete and block the source's prices for `bottling`. Return how many were stored."""
    lock_catalog()
    deleted_count, _ = bottling.retail_prices.filter(source=source).delete()
    if deleted_count:
        RetailExclusion.objects.get_or_create(bottling=bottling, source=source)
    return deleted_count


def delete_retail_exclusion(bottling: Bottling, source: str) -> bool:
    """Return whether the exclusion existed."""
    deleted_count, _ = bottling.retail_exclusions.filter(source=source).delete()
    return deleted_count > 0
