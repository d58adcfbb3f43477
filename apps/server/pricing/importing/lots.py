"""Reads the lots of an auction results file."""

import datetime
import re
from dataclasses import dataclass
from pathlib import Path

from django.core.exceptions import ValidationError
from django.core.validators import URLValidator
from django.utils.encoding import iri_to_uri

from pricing.importing.cells import CellReader, FileOptions, PriceReader, read_boolean
from pricing.importing.errors import InvalidCellError
from pricing.importing.number_cells import SCIENTIFIC_NOTATION
from pricing.importing.table import Row, Table
from pricing.models import MAX_URL_LENGTH
from pricing.money import RateTable

REQUIRED_COLUMNS = ("auction_house", "lot_id", "title", "sold_at", "hammer", "currency")
MAX_KEY_LENGTH = 200

validate_https_url = URLValidator(schemes=["https"])


@dataclass(frozen=True, slots=True)
class UnsoldLot:
    row_number: int
    house_name: str
    lot_id: str
    auction_date: datetime.date | None


@dataclass(frozen=True, slots=True)
class SoldLot:
    row_number: int
    house_name: str
    lot_id: str
    title: str
    size: str
    sold_at: datetime.date
    hammer: int
    currency: str
    url: str
    url_error: str
    """Why the file's URL was dropped; the sale itself is still valid."""


class LotFile:
    def __init__(self, path: Path, options: FileOptions, rates: RateTable) -> None:
        self.rows = Table(path, REQUIRED_COLUMNS, options.encoding)
        self._cell_reader = CellReader(
            options.resolve_date_order(self.rows, "sold_at"),
            options.resolve_decimal_separator(self.rows, "hammer"),
        )
        self._price_reader = PriceReader(self._cell_reader, rates)

    def read_lot(self, row: Row) -> SoldLot | UnsoldLot:
        row.validate_cell_count()
        house_name, lot_id = _read_key(row, "auction_house"), _read_key(row, "lot_id")
        if row.get_text("is_sold") and not read_boolean(row, "is_sold"):
            date = self._cell_reader.read_date(row, "sold_at") if row.get_text("sold_at") else None
            return UnsoldLot(row.number, house_name, lot_id, date)

        currency = self._price_reader.read_currency(row, "currency")
        try:
            url, url_error = _read_url(row), ""
        except InvalidCellError as error:
            url, url_error = "", f"{error}; the URL is not stored"
        return SoldLot(
            row_number=row.number,
            house_name=house_name,
            lot_id=lot_id,
            title=row.get_required_text("title"),
            size=row.get_text("size"),
            sold_at=self._cell_reader.read_date(row, "sold_at"),
            hammer=self._price_reader.read_price(row, "hammer", currency),
            currency=currency,
            url=url,
            url_error=url_error,
        )


def _read_key(row: Row, column: str) -> str:
    text = row.get_required_text(column)
    if len(text) > MAX_KEY_LENGTH:
        raise InvalidCellError(column, text, f"is longer than {MAX_KEY_LENGTH} characters")
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidCellError(column, text, "was rounded by a spreadsheet; format it as text")
    # Data tools write a column of whole numbers as 12.0 once one of its cells is empty.
    return re.sub(r"^(\d+)[.,]0$", r"\1", text)


def _read_url(row: Row) -> str:
    text = row.get_text("url")
    if not text:
        return ""
    try:
        validate_https_url(text)
    except ValidationError:
        raise InvalidCellError("url", text, "is not an HTTPS URL") from None
    url = iri_to_uri("https" + text[len("https") :])
    if len(url) > MAX_URL_LENGTH:
        raise InvalidCellError("url", text, f"is longer than {MAX_URL_LENGTH} bytes when encoded")
    return url
