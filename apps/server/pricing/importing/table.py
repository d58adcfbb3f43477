"""Streams the rows of a delimited text file as spreadsheets save it."""

import csv
import itertools
import re
import zipfile
import zlib
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO

from pricing.importing.errors import ImportFileError, InvalidCellError, InvalidRowError

DEFAULT_ENCODING = "utf-8-sig"
DELIMITERS = ",;\t|"
HEADER_SEARCH_LINE_COUNT = 50
MAX_LINE_LENGTH = 100_000
MAX_CELL_LENGTH = 2_000


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    """The row number that a spreadsheet shows."""
    cells: Mapping[str, str]
    """Trimmed text by normalized column name."""
    surplus_cells: Sequence[str]

    def get_text(self, column: str) -> str:
        text = self.cells.get(column, "")
        if "\0" in text:
            raise InvalidCellError(column, text, "contains a NUL character")
        if len(text) > MAX_CELL_LENGTH:
            raise InvalidCellError(column, text, f"is longer than {MAX_CELL_LENGTH} characters")
        return text

    def get_required_text(self, column: str) -> str:
        text = self.get_text(column)
        if not text:
            raise InvalidCellError(column, text, "is empty")
        return text

    def validate_cell_count(self) -> None:
        """Reject a row whose cells an unquoted delimiter has shifted."""
        if any(self.surplus_cells):
            raise InvalidRowError(
                f"cells {list(self.surplus_cells)} are beyond the last column; "
                "quote each value that contains the delimiter"
            )


class Table:
    """The rows below the first line that names every required column.

    Each iteration reads the file again, so memory does not grow with its size.
    """

    def __init__(
        self,
        path: Path | zipfile.Path,
        required_columns: Sequence[str],
        encoding: str = DEFAULT_ENCODING,
    ) -> None:
        # A pipe would lose the rows that the first of several passes reads.
        if path.exists() and not path.is_file():
            raise ImportFileError(f"{path} is not a regular file.")
        self._path = path
        self._encoding = encoding
        with self._open_lines() as lines:
            leading_lines = list(itertools.islice(lines, HEADER_SEARCH_LINE_COUNT))
        self._header_index, self.delimiter, self.columns = _find_header(
            leading_lines, required_columns
        )

    def __iter__(self) -> Iterator[Row]:
        row_number = self._header_index + 1
        with self._open_lines() as lines:
            records = csv.reader(
                itertools.islice(lines, row_number, None),
                delimiter=self.delimiter,
                skipinitialspace=True,
                strict=True,
            )
            try:
                for record in records:
                    row_number += 1
                    cells = [" ".join(cell.split()) for cell in record]
                    if any(cells):
                        named_cells = dict(zip(self.columns, cells, strict=False))
                        yield Row(row_number, named_cells, cells[len(self.columns) :])
            except csv.Error as error:
                raise ImportFileError(
                    f"Row {row_number + 1} is not valid CSV ({error}). Check its quotation marks."
                ) from error

    def read_columns(self, *columns: str) -> Iterator[tuple[int, str]]:
        """Yield the row number and text of each non-empty cell in `columns`."""
        for row in self:
            for column in columns:
                if text := row.cells.get(column):
                    yield row.number, text

    @contextmanager
    def _open_lines(self) -> Iterator[Iterator[str]]:
        try:
            file = self._path.open("r", encoding=self._encoding, newline="")
        except OSError as error:
            raise ImportFileError(f"Cannot read {self._path}: {error.strerror}.") from error
        with file:
            try:
                yield _read_lines(file)
            except UnicodeError as error:
                raise ImportFileError(
                    f"{self._path} is not text in encoding {self._encoding}. Save it as "
                    '"CSV UTF-8", or pass --encoding (such as cp1252 or utf-16).'
                ) from error
            except (zipfile.BadZipFile, zlib.error) as error:
                raise ImportFileError(f"The archive of {self._path} is corrupt.") from error


def _read_lines(file: IO[str]) -> Iterator[str]:
    for line_number in itertools.count(1):
        line = file.readline(MAX_LINE_LENGTH + 1)
        if not line:
            return
        if len(line) > MAX_LINE_LENGTH:
            raise ImportFileError(f"Line {line_number} exceeds {MAX_LINE_LENGTH} characters.")
        yield line


def _find_header(
    lines: Sequence[str], required_columns: Sequence[str]
) -> tuple[int, str, list[str]]:
    """Return the header's line index, delimiter and normalized column names."""
    if not any(line.strip() for line in lines):
        raise ImportFileError("The file is empty.")
    candidates = [
        (index, delimiter, _parse_column_names(line, delimiter))
        for index, line in enumerate(lines)
        for delimiter in DELIMITERS
    ]
    index, delimiter, columns = max(
        candidates, key=lambda candidate: len(set(required_columns) & set(candidate[2]))
    )
    if missing_columns := [column for column in required_columns if column not in columns]:
        raise ImportFileError(
            f"Missing column {', '.join(missing_columns)}: one of the first "
            f"{HEADER_SEARCH_LINE_COUNT} rows must name {', '.join(required_columns)}."
        )
    if repeated_columns := {column for column in columns if column and columns.count(column) > 1}:
        raise ImportFileError(
            f"Row {index + 1} repeats column {', '.join(sorted(repeated_columns))}."
        )
    return index, delimiter, columns


def _parse_column_names(line: str, delimiter: str) -> list[str]:
    names = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True), [])
    return ["_".join(re.findall(r"[^\W_]+", name.casefold())) for name in names]
