"""Imports the ECB's history archive or daily file."""

import datetime
import re
import zipfile
from collections import Counter
from decimal import Decimal
from pathlib import Path

from django.db import transaction

from pricing.importing.cells import CellReader, FileOptions
from pricing.importing.errors import ImportFileError, InvalidCellError, InvalidRowError
from pricing.importing.table import Row, Table
from pricing.models import ExchangeRate

MISSING_RATE_TEXTS = ("", "N/A", "#N/A", "NA", "-")
MIN_RATE, MAX_RATE = Decimal("0.001"), Decimal(10_000_000)


@transaction.atomic
def import_exchange_rates(path: Path, options: FileOptions) -> tuple[datetime.date, Counter[str]]:
    """Store the rates of the file's newest date. Return that date and the counts by outcome."""
    date, rates = _read_newest_rates(
        Table(_locate_csv(path), ["date", "usd"], options.encoding), options
    )
    stored_rates = ExchangeRate.objects.in_bulk()
    latest_stored_date = max((rate.date for rate in stored_rates.values()), default=date)
    if date < latest_stored_date:
        return date, Counter({"older than the stored rates": len(rates)})

    counts: Counter[str] = Counter()
    for currency, units_per_euro in rates.items():
        stored = stored_rates.get(currency)
        if stored and (stored.date, stored.units_per_euro) == (date, units_per_euro):
            counts["unchanged"] += 1
        else:
            ExchangeRate(currency=currency, date=date, units_per_euro=units_per_euro).save()
            counts["updated" if stored else "added"] += 1
    return date, counts


def _locate_csv(path: Path) -> Path | zipfile.Path:
    if not (path.is_file() and zipfile.is_zipfile(path)):
        return path
    members = [member for member in zipfile.Path(path).iterdir() if member.suffix == ".csv"]
    if len(members) != 1:
        raise ImportFileError(f"{path} must contain one CSV file, not {len(members)}.")
    return members[0]


def _read_newest_rates(
    table: Table, options: FileOptions
) -> tuple[datetime.date, dict[str, Decimal]]:
    # A rate such as 24.504 looks like a thousands group, but the USD rate is never one.
    usd_texts = [text for _, text in table.read_columns("usd")]
    decimal_separator = "," if any("," in text for text in usd_texts) else "."
    reader = CellReader(
        options.resolve_date_order(table, "date"), options.decimal_separator or decimal_separator
    )
    newest: tuple[datetime.date, Row] | None = None
    for row in table:
        # Notes below the table fill only its first column.
        if sum(map(bool, row.cells.values())) <= 1:
            continue
        try:
            date = reader.read_date(row, "date")
        except InvalidRowError as error:
            raise ImportFileError(f"Row {row.number}: {error}.") from error
        if newest is None or date > newest[0]:
            newest = date, row
    if newest is None:
        raise ImportFileError("The file has no row of rates.")

    date, row = newest
    try:
        return date, _read_rates(row, table.columns, reader)
    except InvalidRowError as error:
        raise ImportFileError(f"Row {row.number}: {error}.") from error


def _read_rates(row: Row, columns: list[str], reader: CellReader) -> dict[str, Decimal]:
    row.validate_cell_count()
    rates = {}
    for column in columns:
        if not re.fullmatch(r"(?!eur)[a-z]{3}", column):
            continue
        if column not in row.cells:
            raise InvalidRowError(f"the row ends before column {column.upper()}")
        # USD is the app's fallback currency, so its rate may not be missing.
        if column != "usd" and row.cells[column].upper() in MISSING_RATE_TEXTS:
            continue
        rate, unit = reader.read_positive_number(row, column)
        if unit or not MIN_RATE <= rate <= MAX_RATE:
            raise InvalidCellError(column, row.get_text(column), "is not an exchange rate")
        rates[column.upper()] = round(rate, 6)
    return rates
