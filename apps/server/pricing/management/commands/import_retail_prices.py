import datetime
from argparse import ArgumentParser, ArgumentTypeError
from pathlib import Path
from typing import Any

from pricing.importing.cells import FileOptions
from pricing.importing.outcomes import ImportResult, OutcomeListener
from pricing.importing.price_lists import PRICE_LIST_FORMATS
from pricing.importing.retail_prices import import_retail_prices
from pricing.management.import_command import RowImportCommand
from pricing.selectors import get_rate_table


class Command(RowImportCommand):
    help = "Imports the shelf prices of a price list."
    identifier_column = "name"
    record_name = "Prices"

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--format", required=True, choices=PRICE_LIST_FORMATS)
        parser.add_argument(
            "--date", type=_parse_iso_date, help="The date of every price, as YYYY-MM-DD."
        )

    def import_rows(
        self,
        path: Path,
        file_options: FileOptions,
        options: dict[str, Any],
        listener: OutcomeListener,
    ) -> ImportResult:
        price_list_class = PRICE_LIST_FORMATS[options["format"]]
        price_list = price_list_class(path, file_options, get_rate_table(), options["date"])
        return ImportResult(import_retail_prices(price_list, listener), revised_catalog_ids={})


def _parse_iso_date(text: str) -> datetime.date:
    try:
        return datetime.date.fromisoformat(text)
    except ValueError:
        raise ArgumentTypeError(f"{text!r} is not a date in the form YYYY-MM-DD") from None
