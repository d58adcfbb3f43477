from pathlib import Path
from typing import Any

from pricing.importing.auction_results import import_auction_results
from pricing.importing.cells import FileOptions
from pricing.importing.outcomes import ImportResult, OutcomeListener
from pricing.management.import_command import RowImportCommand


class Command(RowImportCommand):
    help = (
        "Imports a CSV with the columns auction_house, lot_id, title, sold_at, hammer and "
        "currency, and optionally is_sold, size and url."
    )
    identifier_column = "lot_id"
    record_name = "Sales"

    def import_rows(
        self,
        path: Path,
        file_options: FileOptions,
        options: dict[str, Any],
        listener: OutcomeListener,
    ) -> ImportResult:
        return import_auction_results(path, file_options, listener)
