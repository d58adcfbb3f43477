"""Attaches the lots of a results file to bottlings, and stores their sales."""

import itertools
from collections import Counter
from collections.abc import Iterator, Sequence
from contextlib import closing
from functools import cache
from pathlib import Path

from django.db import connection, transaction

from catalog.resolution import BottlingResolver, SkipReason, Status
from catalog.services import lock_catalog
from pricing.auction_houses import get_or_create_auction_house
from pricing.importing.cells import FileOptions
from pricing.importing.errors import InvalidCellError, InvalidRowError
from pricing.importing.lot_registry import LotRegistry
from pricing.importing.lots import LotFile, SoldLot, UnsoldLot
from pricing.importing.outcomes import ImportResult, OutcomeListener, RowOutcome
from pricing.importing.sale_batch import SaleBatch
from pricing.importing.strength_split import split_imported_bottling, split_starter_bottling
from pricing.importing.table import Row
from pricing.models import AuctionSale, LotCorrection
from pricing.selectors import get_rate_table

BATCH_SIZE = 1_000
MIN_ANALYZE_SALE_COUNT = 10_000
ANALYZE_GROWTH_FACTOR = 4


@transaction.atomic
def import_auction_results(
    path: Path, options: FileOptions, listener: OutcomeListener
) -> ImportResult:
    """Pass each row's outcome to `listener`, and store the sales."""
    lot_file = LotFile(path, options, get_rate_table())
    # Another import or a merge would invalidate the resolver's copy of the catalog.
    lock_catalog()
    change_counts: Counter[str] = Counter()
    with closing(LotRegistry()) as registry:
        importer = _LotImporter(lot_file, registry, listener)
        rows = iter(lot_file.rows)
        analyze_threshold = MIN_ANALYZE_SALE_COUNT
        while batch_rows := list(itertools.islice(rows, BATCH_SIZE)):
            change_counts += importer.import_rows(batch_rows)
            if change_counts["added"] >= analyze_threshold:
                _analyze_sales()
                analyze_threshold *= ANALYZE_GROWTH_FACTOR
        return ImportResult(change_counts, importer.split_bottlings())


def _analyze_sales() -> None:
    """Update the planner's statistics, which autovacuum cannot do for uncommitted rows.

    Without them, each batch scans the whole table for its lots, and the import is quadratic.
    """
    with connection.cursor() as cursor:
        cursor.execute(f"ANALYZE {AuctionSale._meta.db_table}")


class _LotImporter:
    def __init__(self, lot_file: LotFile, registry: LotRegistry, listener: OutcomeListener) -> None:
        self._lot_file = lot_file
        self._registry = registry
        self._listener = listener
        self._resolver = BottlingResolver()
        self._get_house = cache(get_or_create_auction_house)
        self._corrections = {
            (correction.auction_house_id, correction.lot_id): correction
            for correction in LotCorrection.objects.all()
        }

    def import_rows(self, rows: Sequence[Row]) -> Counter[str]:
        batch = SaleBatch(row.cells.get("lot_id", "") for row in rows)
        for row in rows:
            try:
                outcome = self._import_lot(self._lot_file.read_lot(row), batch)
            except InvalidRowError as error:
                lot_id = row.cells.get("lot_id", "")
                outcome = RowOutcome(row.number, lot_id, Status.SKIPPED, None, str(error), True)
            self._listener(outcome)
        self._resolver.save_created_bottlings()
        return batch.save_changes()

    def split_bottlings(self) -> dict[int, str]:
        """Split each bottling that gained a second ABV, and return the new ids by row number."""
        catalog_ids = {}
        for sale in self._move_sales_to_variants():
            if row_number := self._registry.find_row_number(sale.auction_house_id, sale.lot_id):
                catalog_ids[row_number] = sale.bottling_id
        return catalog_ids

    def _move_sales_to_variants(self) -> Iterator[AuctionSale]:
        for plain_id in self._resolver.find_unsplit_ids():
            yield from split_imported_bottling(plain_id)
        for bottling in self._resolver.find_starter_bottlings_to_check():
            yield from split_starter_bottling(bottling, self._resolver)

    def _import_lot(self, lot: SoldLot | UnsoldLot, batch: SaleBatch) -> RowOutcome:
        house_id = self._get_house(lot.house_name).id
        stored_sale = batch.get_stored_sale(house_id, lot.lot_id)
        first_row_number = self._registry.find_row_number(house_id, lot.lot_id)
        if isinstance(lot, UnsoldLot):
            # On another date, this is an earlier or later listing, and the stored sale stands.
            if stored_sale and stored_sale.sold_at == lot.auction_date and not first_row_number:
                batch.remove_sale(stored_sale)
            return RowOutcome(lot.row_number, lot.lot_id, Status.SKIPPED, reason=SkipReason.UNSOLD)

        if first_row_number:
            raise InvalidCellError("lot_id", lot.lot_id, f"repeats row {first_row_number}")
        if stored_sale and stored_sale.sold_at != lot.sold_at and stored_sale.title != lot.title:
            raise InvalidCellError(
                "lot_id",
                lot.lot_id,
                f"already identifies {stored_sale.title!r}, sold on {stored_sale.sold_at}; "
                "if the house reuses lot numbers, prefix them with the auction",
            )
        self._registry.add_lot(house_id, lot.lot_id, lot.row_number)

        outcome = self._resolve_lot(lot, house_id)
        if outcome.catalog_id:
            batch.put_sale(_build_sale(lot, house_id, outcome.catalog_id))
            if lot.url_error:
                return outcome._replace(reason=lot.url_error, is_invalid=True)
        elif stored_sale:
            batch.remove_sale(stored_sale)
        return outcome

    def _resolve_lot(self, lot: SoldLot, house_id: int) -> RowOutcome:
        correction = self._corrections.get((house_id, lot.lot_id))
        if correction is None:
            resolution = self._resolver.resolve_title(lot.title, size=lot.size)
            status, catalog_id, reason = resolution.status, resolution.catalog_id, resolution.reason
        elif correction.bottling_id:
            status, catalog_id = Status.MATCHED, correction.bottling_id
            reason = "corrected by the operator"
        else:
            status, catalog_id, reason = Status.SKIPPED, None, "excluded by the operator"
        return RowOutcome(lot.row_number, lot.lot_id, status, catalog_id, reason)


def _build_sale(lot: SoldLot, house_id: int, catalog_id: str) -> AuctionSale:
    return AuctionSale(
        bottling_id=catalog_id,
        auction_house_id=house_id,
        lot_id=lot.lot_id,
        title=lot.title,
        sold_at=lot.sold_at,
        hammer=lot.hammer,
        currency=lot.currency,
        url=lot.url,
    )
