"""Reads the products of each supported price list format."""

import calendar
import datetime
import re
from abc import ABC, abstractmethod
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path

from pricing.importing.cells import CellReader, FileOptions, PriceReader, read_boolean
from pricing.importing.date_cells import DateOrder
from pricing.importing.errors import ImportFileError, InvalidCellError
from pricing.importing.table import Row, Table
from pricing.money import RateTable


class ExcludedProductError(Exception):
    """The list's own columns show that the product is not one plain bottle of whisky."""


@dataclass(frozen=True)
class Source:
    name: str
    market: str
    includes_tax: bool


@dataclass(frozen=True)
class Product:
    name: str
    source: Source
    date: datetime.date
    amount: int
    currency: str
    size: str
    abv: Decimal | None
    age_years: int | None = None
    catalog_id: str = ""


class PriceList(ABC):
    name_column: str
    price_column: str
    required_columns: tuple[str, ...]

    def __init__(
        self, path: Path, options: FileOptions, rates: RateTable, date: datetime.date | None
    ) -> None:
        """`date` is the date of every price, whatever the file states."""
        self.rows = Table(path, self.required_columns, options.encoding)
        self._date = date
        self._cell_reader = CellReader(
            DateOrder.DAY_FIRST if date else self._resolve_date_order(options),
            options.resolve_decimal_separator(self.rows, self.price_column),
        )
        self._price_reader = PriceReader(self._cell_reader, rates)
        if date and date > self._cell_reader.latest_date:
            raise ImportFileError(f"The price list's date {date} is in the future.")

    @abstractmethod
    def read_product(self, row: Row) -> Product: ...

    def _resolve_date_order(self, options: FileOptions) -> DateOrder:
        return options.resolve_date_order(self.rows, "date")

    def _read_date(self, row: Row, column: str) -> datetime.date:
        return self._date or self._cell_reader.read_date(row, column)


class BritishColumbiaPriceList(PriceList):
    source = Source("BC Liquor Distribution Branch", "CA-BC", includes_tax=False)
    name_column = "product_long_name"
    price_column = "product_price"
    required_columns = (
        "item_subcategory_name",
        "item_class_name",
        name_column,
        "product_litres_per_container",
        "prd_container_per_sell_unit",
        "product_alcohol_percent",
        price_column,
    )

    def __init__(
        self, path: Path, options: FileOptions, rates: RateTable, date: datetime.date | None
    ) -> None:
        super().__init__(path, options, rates, date or _parse_month_in_file_name(path))

    def read_product(self, row: Row) -> Product:
        if row.get_text("item_subcategory_name").casefold() != "whisky":
            raise ExcludedProductError("not whisky")
        if "flavoured" in row.get_text("item_class_name").casefold():
            raise ExcludedProductError("flavored")
        if self._cell_reader.read_positive_number(row, "prd_container_per_sell_unit").value != 1:
            raise ExcludedProductError("several bottles")
        litres = self._cell_reader.read_positive_number(row, "product_litres_per_container").value
        return Product(
            name=re.sub(r"(?i)\(repack\)", "", row.get_required_text(self.name_column)),
            source=self.source,
            date=self._read_date(row, "date"),
            amount=self._price_reader.read_price(row, self.price_column, "CAD"),
            currency="CAD",
            size=f"{litres * 1000:.0f}ml",
            abv=self._cell_reader.read_optional_number(row, "product_alcohol_percent"),
        )


class OregonPriceList(PriceList):
    # Oregon has no sales tax, so the shelf price is what a buyer pays.
    source = Source("Oregon Liquor and Cannabis Commission", "US-OR", includes_tax=True)
    name_column = "description"
    price_column = "price_per_bottle"
    required_columns = ("as_of_date", name_column, "category", "size", "proof", price_column)

    def read_product(self, row: Row) -> Product:
        if not re.search(r"(?i)whisk|scotch|irish|canadian", row.get_text("category")):
            raise ExcludedProductError("not whisky")
        if row.get_text("container_type").casefold() not in ("", "bottle"):
            raise ExcludedProductError("gift pack")
        if (self._cell_reader.read_optional_number(row, "container_count") or 1) > 1:
            raise ExcludedProductError("several bottles")
        size = row.get_required_text("size")
        proof = self._cell_reader.read_optional_number(row, "proof")
        age = re.fullmatch(r"(?i)(\d{1,2}) ?yrs?", row.get_text("age"))
        return Product(
            name=row.get_required_text(self.name_column),
            source=self.source,
            date=self._read_date(row, "as_of_date"),
            amount=self._price_reader.read_price(row, self.price_column, "USD"),
            currency="USD",
            size="1 litre" if size.casefold() == "liter" else size,
            abv=proof / 2 if proof else None,
            age_years=int(age[1]) if age else None,
        )

    def _resolve_date_order(self, options: FileOptions) -> DateOrder:
        # As published, each date is the first of a month, written month first.
        dates = {text for _, text in self.rows.read_columns("as_of_date") if text[0].isdigit()}
        if not options.date_order and all(re.match(r"\d\d?/0?1/", text) for text in dates):
            return DateOrder.MONTH_FIRST
        return options.resolve_date_order(self.rows, "as_of_date")


class GenericPriceList(PriceList):
    name_column = "name"
    price_column = "price"
    required_columns = ("source", "market", "includes_tax", price_column, "currency")

    def read_product(self, row: Row) -> Product:
        catalog_id = row.get_text("catalog_id")
        market = row.get_text("market").upper()
        if not re.fullmatch(r"[A-Z]{2}(-[A-Z0-9]{1,3})?", market):
            raise InvalidCellError("market", market, "is not an ISO 3166 code such as GB or US-OR")
        currency = self._price_reader.read_currency(row, "currency")
        return Product(
            name="" if catalog_id else row.get_required_text(self.name_column),
            source=Source(
                row.get_required_text("source"), market, read_boolean(row, "includes_tax")
            ),
            date=self._read_date(row, "date"),
            amount=self._price_reader.read_price(row, self.price_column, currency),
            currency=currency,
            size=row.get_text("size"),
            abv=self._cell_reader.read_optional_number(row, "abv"),
            catalog_id=catalog_id,
        )


PRICE_LIST_FORMATS: dict[str, type[PriceList]] = {
    "bc": BritishColumbiaPriceList,
    "oregon": OregonPriceList,
    "generic": GenericPriceList,
}


def _parse_month_in_file_name(path: Path) -> datetime.date:
    """Read "…2026-06" or "…june_2026" as the first day of that month."""
    name = path.stem.casefold()
    if match := re.search(r"(20\d\d)[-_ ](0[1-9]|1[0-2])(?!\d)", name):
        return datetime.date(int(match[1]), int(match[2]), 1)
    for month in range(1, 13):
        abbreviation = calendar.month_abbr[month].casefold()
        if match := re.search(rf"(?<![a-z]){abbreviation}[a-z]*[-_ ]?(20\d\d)", name):
            return datetime.date(int(match[1]), month, 1)
    raise ImportFileError(f"The file name {path.name!r} states no month. Pass --date YYYY-MM-DD.")
