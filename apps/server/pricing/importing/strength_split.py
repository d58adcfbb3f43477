"""Divides the sales of a bottling between its strength variants."""

from functools import cache

from django.db.models import Exists, OuterRef

from catalog.models import Bottling
from catalog.resolution import BottlingResolver, read_abv
from catalog.starter_strengths import has_several_strengths, is_distinctive_abv
from catalog.strength_variants import get_or_create_variant, get_variant_abvs, retire_plain_id
from pricing.models import AuctionSale, LotCorrection

UPDATE_BATCH_SIZE = 200


def split_imported_bottling(plain_id: str) -> list[AuctionSale]:
    """Move each sale to the variant that its title states, and return the moved sales."""
    bottling = Bottling.objects.select_related("brand").get(id=plain_id)
    sales = _get_uncorrected_sales(bottling)

    @cache
    def get_variant_id(has_stated_abv: bool) -> str:
        return get_or_create_variant(bottling, bottling.abv if has_stated_abv else None).id

    for sale in sales:
        sale.bottling_id = get_variant_id(read_abv(sale.title, bottling.brand) is not None)
    AuctionSale.objects.bulk_update(sales, ["bottling"], batch_size=UPDATE_BATCH_SIZE)
    # Phones and corrections hold the plain id, so it keeps the meaning that its first lot gave it.
    successor_id = sales[0].bottling_id if sales else get_variant_id(True)
    corrected_sales = list(bottling.auction_sales.all())
    retire_plain_id(plain_id, successor_id)
    for sale in corrected_sales:
        sale.bottling_id = successor_id
    return sales + corrected_sales


def split_starter_bottling(bottling: Bottling, resolver: BottlingResolver) -> list[AuctionSale]:
    """If the lots state several strengths, move the distinctive ones, and return those sales."""
    sales = _get_uncorrected_sales(bottling)
    titles = {sale.title for sale in sales}
    abv_by_title = {
        title: abv for title in titles if (abv := resolver.read_matching_abv(title, bottling))
    }
    abvs = set(abv_by_title.values())
    if not has_several_strengths(bottling, abvs | get_variant_abvs(bottling.id)):
        return []

    variant_ids = {
        abv: get_or_create_variant(bottling, abv).id
        for abv in abvs
        if is_distinctive_abv(bottling, abv)
    }
    moved_sales = [sale for sale in sales if abv_by_title.get(sale.title) in variant_ids]
    for sale in moved_sales:
        sale.bottling_id = variant_ids[abv_by_title[sale.title]]
    AuctionSale.objects.bulk_update(moved_sales, ["bottling"], batch_size=UPDATE_BATCH_SIZE)
    return moved_sales


def _get_uncorrected_sales(bottling: Bottling) -> list[AuctionSale]:
    corrections = LotCorrection.objects.filter(
        auction_house=OuterRef("auction_house"), lot_id=OuterRef("lot_id")
    )
    return list(bottling.auction_sales.filter(~Exists(corrections)).order_by("id"))
