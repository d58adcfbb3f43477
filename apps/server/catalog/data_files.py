"""Reads the CSV files of the starter catalog."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class DataRow:
    location: str
    cells: dict[str, str]

    def get_list(self, column: str) -> list[str]:
        return [item.strip() for item in self.cells[column].split("|") if item.strip()]


class CatalogDataError(ValueError):
    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n".join(["The starter catalog is invalid:", *problems]))
        self.problems = problems


def read_data_rows(directory: Path, pattern: str, columns: tuple[str, ...]) -> Iterator[DataRow]:
    """Yield the rows of every file in `directory` that matches the glob `pattern`."""
    for path in sorted(directory.glob(pattern)):
        file_name = path.relative_to(directory)
        with path.open(encoding="utf-8-sig", newline="") as file:
            reader = csv.reader(file)
            if tuple(next(reader, ())) != columns:
                raise CatalogDataError([f"{file_name}, row 1: expected {','.join(columns)}"])
            for cells in filter(any, reader):
                location = f"{file_name}, row {reader.line_num}"
                if len(cells) != len(columns):
                    problem = f"{location}: expected {len(columns)} cells, found {len(cells)}"
                    raise CatalogDataError([problem])
                yield DataRow(location, dict(zip(columns, map(str.strip, cells), strict=True)))
