"""Divides the sales of a bottling between its strength variants."""

from functools import cache

from django.db.models import Exists, OuterRef

from catalog.models import Bottling
from catalog.resolution import states_abv
from catalog.strength_variants import get_or_create_variant, retire_plain_id
from pricing.models import AuctionSale, LotCorrection


def split_sales_by_abv(plain_id: str) -> list[AuctionSale]:
    """Move each sale to the variant that its title states, and return the moved sales."""
    bottling = Bottling.objects.select_related("brand").get(id=plain_id)
    corrections = LotCorrection.objects.filter(
        auction_house=OuterRef("auction_house"), lot_id=OuterRef("lot_id")
    )
    sales = list(bottling.auction_sales.annotate(is_corrected=Exists(corrections)).order_by("id"))

    @cache
    def get_variant_id(has_stated_abv: bool) -> str:
        return get_or_create_variant(bottling, bottling.abv if has_stated_abv else None).id

    variant_ids = {
        sale.id: get_variant_id(states_abv(sale.title, bottling.brand))
        for sale in sales
        if not sale.is_corrected
    }
    # Phones and corrections hold the plain id, so it keeps the meaning that its first lot gave it.
    successor_id = next(iter(variant_ids.values()), None) or get_variant_id(True)
    for sale in sales:
        sale.bottling_id = variant_ids.get(sale.id, successor_id)
    AuctionSale.objects.bulk_update(sales, ["bottling"], batch_size=200)
    retire_plain_id(plain_id, successor_id)
    return list(sales)
