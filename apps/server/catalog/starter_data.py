"""Reads and validates the starter catalog's data files."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path

from django.utils import timezone

from catalog.attributes.bottler import BOTTLER_COLUMNS
from catalog.attributes.smws_code import SMWS_COLUMNS
from catalog.attributes.volume import MAX_VOLUME_ML, MIN_VOLUME_ML, normalize_volume
from catalog.data_files import DATA_DIRECTORY, CatalogDataError, DataRow, read_data_rows
from catalog.identity import build_starter_id, parse_name
from catalog.models import (
    ABV_RANGE,
    AGE_RANGE,
    PRIOR_RANGE,
    STANDARD_VOLUME_ML,
    VINTAGE_RANGE,
    Bottling,
    Brand,
)
from catalog.text import compact_text

BRAND_COLUMNS = ("name", "aliases", "distillery", "region", "country", "phrases")
BOTTLING_COLUMNS = (
    *("brand", "expression", "age", "vintage", "bottler", "edition"),
    *("cask", "abv", "volume_ml", "prior", "aliases", "subtitle"),
)


@dataclass
class StarterData:
    """Unsaved brands by name and bottlings by id."""

    brands: dict[str, Brand] = field(default_factory=dict)
    bottlings: dict[str, Bottling] = field(default_factory=dict)


def read_starter_data(directory: Path = DATA_DIRECTORY) -> StarterData:
    """Raise CatalogDataError with the file and row of every duplicate or impossible value."""
    data = StarterData()
    bottler_rows = list(read_data_rows(directory, "bottlers.csv", BOTTLER_COLUMNS))
    brand_rows = list(read_data_rows(directory, "brands/*.csv", BRAND_COLUMNS))
    data.brands = {row.cells["name"]: _build_brand(row) for row in brand_rows}
    problems = [
        *_find_duplicate_names(brand_rows),
        *_find_duplicate_names(bottler_rows),
        *_find_smws_problems(directory, data),
    ]

    bottler_names = {"", *(row.cells["name"] for row in bottler_rows)}
    locations: dict[str, str] = {}
    for row in read_data_rows(directory, "bottlings/*.csv", BOTTLING_COLUMNS):
        try:
            bottling = _build_bottling(row, data.brands, bottler_names)
        except ValueError as error:
            problems.append(f"{row.location}: {error}")
            continue
        if bottling.id in locations:
            problems.append(f"{row.location}: '{bottling.id}' duplicates {locations[bottling.id]}")
        locations[bottling.id] = row.location
        data.bottlings[bottling.id] = bottling
    if problems:
        raise CatalogDataError(problems)
    return data


def _build_brand(row: DataRow) -> Brand:
    return Brand(**{**row.cells, **{name: row.get_list(name) for name in ("aliases", "phrases")}})


def _find_duplicate_names(rows: list[DataRow]) -> Iterator[str]:
    rows_by_key: dict[str, DataRow] = {}
    for row in rows:
        if not compact_text(row.cells["name"]):
            yield f"{row.location}: name is empty"
        for name in [row.cells["name"], *row.get_list("aliases")]:
            first_row = rows_by_key.setdefault(compact_text(name), row)
            if first_row is not row:
                yield f"{row.location}: '{name}' duplicates {first_row.location}"


def _find_smws_problems(directory: Path, data: StarterData) -> Iterator[str]:
    codes = set()
    for row in read_data_rows(directory, "smws-codes.csv", SMWS_COLUMNS):
        if row.cells["brand"] not in data.brands:
            yield f"{row.location}: unknown brand '{row.cells['brand']}'"
        if row.cells["code"] in codes:
            yield f"{row.location}: duplicate code '{row.cells['code']}'"
        codes.add(row.cells["code"])


def _build_bottling(row: DataRow, brands: dict[str, Brand], bottler_names: set[str]) -> Bottling:
    cells = row.cells
    if cells["brand"] not in brands:
        raise ValueError(f"unknown brand '{cells['brand']}'")
    if cells["bottler"] not in bottler_names:
        raise ValueError(f"unknown bottler '{cells['bottler']}'")
    prior = _parse_integer(row, "prior", PRIOR_RANGE)
    if prior is None:
        raise ValueError("prior is empty")
    volume_ml = _parse_integer(row, "volume_ml", (MIN_VOLUME_ML, MAX_VOLUME_ML))
    bottling = Bottling(
        brand=brands[cells["brand"]],
        expression=cells["expression"],
        aliases=row.get_list("aliases"),
        subtitle=cells["subtitle"],
        age_years=_parse_integer(row, "age", AGE_RANGE),
        vintage=_parse_integer(row, "vintage", (VINTAGE_RANGE[0], timezone.now().year)),
        bottler=cells["bottler"],
        edition=cells["edition"],
        cask=cells["cask"],
        abv=_parse_number(row, "abv", ABV_RANGE),
        volume_ml=normalize_volume(volume_ml or STANDARD_VOLUME_ML),
        origin=Bottling.Origin.STARTER,
        prior=prior,
    )
    _check_years(bottling)
    bottling.id = build_starter_id(bottling)
    return bottling


def _check_years(bottling: Bottling) -> None:
    if bottling.vintage is None:
        return
    latest_year = parse_name("", bottling.edition).bottling_year or timezone.now().year
    if bottling.vintage + (bottling.age_years or 0) > latest_year:
        raise ValueError(
            f"vintage {bottling.vintage} and age {bottling.age_years} end after {latest_year}"
        )


def _parse_integer(row: DataRow, column: str, bounds: tuple[int, int]) -> int | None:
    value = _parse_number(row, column, bounds)
    if value is not None and not value.is_integer():
        raise ValueError(f"{column} '{row.cells[column]}' is not an integer")
    return None if value is None else int(value)


def _parse_number(row: DataRow, column: str, bounds: tuple[int, int]) -> float | None:
    cell = row.cells[column]
    if not cell:
        return None
    if not cell.replace(".", "", 1).isdecimal() or not bounds[0] <= float(cell) <= bounds[1]:
        raise ValueError(f"{column} '{cell}' is not a number from {bounds[0]} to {bounds[1]}")
    return float(cell)
