"""Turns a row's text into validated values."""

import datetime
import unicodedata
from dataclasses import dataclass
from decimal import Decimal

from django.utils import timezone

from pricing.importing.date_cells import DateOrder, infer_date_order, parse_date
from pricing.importing.errors import InvalidCellError
from pricing.importing.number_cells import Number, infer_decimal_separator, parse_number
from pricing.importing.table import DEFAULT_ENCODING, Row, Table
from pricing.money import MoneyConverter, RateTable, convert_to_minor_units

EARLIEST_DATE = datetime.date(1970, 1, 1)
MAX_PRICE_EUROS = 10_000_000
DOLLAR_CURRENCIES = ("AUD", "CAD", "HKD", "MXN", "NZD", "SGD", "USD")
CURRENCIES_BY_SYMBOL = {
    "£": ("GBP",),
    "€": ("EUR",),
    "$": DOLLAR_CURRENCIES,
    "A$": ("AUD",),
    "AU$": ("AUD",),
    "C$": ("CAD",),
    "CA$": ("CAD",),
    "HK$": ("HKD",),
    "NZ$": ("NZD",),
    "S$": ("SGD",),
    "US$": ("USD",),
    "R$": ("BRL",),
    "R": ("ZAR",),
    "¥": ("CNY", "JPY"),
    "円": ("JPY",),
    "₩": ("KRW",),
    "₹": ("INR",),
    "KR": ("DKK", "ISK", "NOK", "SEK"),
    "ZŁ": ("PLN",),
    "KČ": ("CZK",),
}
BOOLEAN_BY_TEXT = {
    **dict.fromkeys(("yes", "y", "true", "t", "1", "sold"), True),
    **dict.fromkeys(("no", "n", "false", "f", "0", "unsold", "not sold"), False),
}


@dataclass(frozen=True)
class FileOptions:
    """The operator's statements about a file; None means infer it from the file."""

    encoding: str = DEFAULT_ENCODING
    date_order: DateOrder | None = None
    decimal_separator: str | None = None

    def resolve_date_order(self, table: Table, column: str) -> DateOrder:
        return self.date_order or infer_date_order(table.read_columns(column))

    def resolve_decimal_separator(self, table: Table, column: str) -> str:
        return self.decimal_separator or infer_decimal_separator(
            table.read_columns(column), table.delimiter
        )


class CellReader:
    """Reads the cells of one file, and raises InvalidCellError for an unusable one."""

    def __init__(self, date_order: DateOrder, decimal_separator: str) -> None:
        self._date_order = date_order
        self._decimal_separator = decimal_separator
        # Time zones east of UTC are already on the next date.
        self.latest_date = (timezone.now() + datetime.timedelta(hours=14)).date()

    def read_date(self, row: Row, column: str) -> datetime.date:
        text = row.get_text(column)
        date = parse_date(text, self._date_order)
        if date is None:
            raise InvalidCellError(column, text, "is not a date")
        if date > self.latest_date:
            raise InvalidCellError(column, text, "is in the future")
        if date < EARLIEST_DATE:
            raise InvalidCellError(column, text, f"is before {EARLIEST_DATE}")
        return date

    def read_positive_number(self, row: Row, column: str) -> Number:
        text = row.get_text(column)
        number = parse_number(text, self._decimal_separator)
        if number is None:
            raise InvalidCellError(column, text, "is not a number")
        if number.value <= 0:
            raise InvalidCellError(column, text, "is not positive")
        return number

    def read_optional_number(self, row: Row, column: str) -> Decimal | None:
        number = parse_number(row.get_text(column), self._decimal_separator)
        return number.value if number and number.value > 0 else None


class PriceReader:
    """Reads currencies and prices that the stored exchange rates can convert."""

    def __init__(self, cell_reader: CellReader, rates: RateTable) -> None:
        self._cell_reader = cell_reader
        self._max_amount_by_currency = {
            currency: MoneyConverter(rates, currency).convert_amount(MAX_PRICE_EUROS * 100, "EUR")
            for currency in rates.units_per_euro
        }

    def read_currency(self, row: Row, column: str) -> str:
        text = row.get_text(column)
        currency, *alternatives = _get_possible_currencies(text)
        if alternatives or currency not in self._max_amount_by_currency:
            raise InvalidCellError(column, text, "is not EUR or a code that the ECB publishes")
        return currency

    def read_price(self, row: Row, column: str, currency: str) -> int:
        """Return minor units of `currency`."""
        value, unit = self._cell_reader.read_positive_number(row, column)
        if unit and currency not in _get_possible_currencies(unit):
            raise InvalidCellError(column, row.get_text(column), f"is not an amount in {currency}")
        amount = convert_to_minor_units(value, currency)
        if amount == 0:
            raise InvalidCellError(column, row.get_text(column), "rounds to zero")
        if amount > self._max_amount_by_currency[currency]:
            raise InvalidCellError(column, row.get_text(column), f"exceeds {MAX_PRICE_EUROS:,} EUR")
        return amount


def read_boolean(row: Row, column: str) -> bool:
    text = row.get_text(column)
    if text.casefold() not in BOOLEAN_BY_TEXT:
        raise InvalidCellError(column, text, "is not yes or no")
    return BOOLEAN_BY_TEXT[text.casefold()]


def _get_possible_currencies(symbol_or_code: str) -> tuple[str, ...]:
    text = unicodedata.normalize("NFKC", symbol_or_code).upper()
    return CURRENCIES_BY_SYMBOL.get(text, (text,))
