from collections import Counter
from collections.abc import Iterable
from operator import attrgetter

from pricing.models import AuctionSale

MUTABLE_FIELDS = ("bottling_id", "title", "sold_at", "hammer", "currency", "url")

get_mutable_values = attrgetter(*MUTABLE_FIELDS)


class SaleBatch:
    """Collects changes to the sales of `lot_ids`, and writes only those that differ."""

    def __init__(self, lot_ids: Iterable[str]) -> None:
        # PostgreSQL rejects a NUL even in a query; such a row is reported when it is read.
        valid_lot_ids = [lot_id for lot_id in lot_ids if "\0" not in lot_id]
        self._stored_sales = {
            (sale.auction_house_id, sale.lot_id): sale
            for sale in AuctionSale.objects.filter(lot_id__in=valid_lot_ids)
        }
        self._changed_sales: list[AuctionSale] = []
        self._removed_sale_ids: list[int] = []
        self._change_counts: Counter[str] = Counter()

    def get_stored_sale(self, house_id: int, lot_id: str) -> AuctionSale | None:
        return self._stored_sales.get((house_id, lot_id))

    def put_sale(self, sale: AuctionSale) -> None:
        stored_sale = self.get_stored_sale(sale.auction_house_id, sale.lot_id)
        if stored_sale and get_mutable_values(stored_sale) == get_mutable_values(sale):
            self._change_counts["unchanged"] += 1
        else:
            self._changed_sales.append(sale)
            self._change_counts["updated" if stored_sale else "added"] += 1

    def remove_sale(self, stored_sale: AuctionSale) -> None:
        del self._stored_sales[stored_sale.auction_house_id, stored_sale.lot_id]
        self._removed_sale_ids.append(stored_sale.id)
        self._change_counts["removed"] += 1

    def save_changes(self) -> Counter[str]:
        AuctionSale.objects.filter(id__in=self._removed_sale_ids).delete()
        AuctionSale.objects.bulk_create(
            self._changed_sales,
            update_conflicts=True,
            unique_fields=["lot_id", "auction_house"],
            update_fields=MUTABLE_FIELDS,
        )
        return self._change_counts
