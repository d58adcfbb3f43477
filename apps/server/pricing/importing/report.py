import csv
import tempfile
from collections.abc import Mapping
from pathlib import Path

from pricing.importing.errors import ImportFileError
from pricing.importing.outcomes import RowOutcome

FORMULA_PREFIXES = ("=", "+", "-", "@")


class Report:
    """Buffers outcomes on disk, so that `path` is written only if the import completes."""

    def __init__(self, path: Path | None, identifier_column: str) -> None:
        if path and (path.is_dir() or not path.parent.is_dir()):
            raise ImportFileError(f"--report {path} is not a file in an existing directory.")
        self._path = path
        self._identifier_column = identifier_column
        self._buffer = tempfile.TemporaryFile("w+", encoding="utf-8", newline="")  # noqa: SIM115
        self._buffer_writer = csv.writer(self._buffer)

    def add_outcome(self, outcome: RowOutcome) -> None:
        if self._path is None:
            return
        reason = outcome.reason
        if outcome.is_invalid:
            reason = f"row {outcome.row_number}: {reason}"
        identifier = _escape_formula(outcome.identifier)
        self._buffer_writer.writerow(
            [outcome.row_number, identifier, outcome.status, outcome.catalog_id, reason]
        )

    def write_file(self, revised_catalog_ids: Mapping[int, str]) -> None:
        if self._path is None:
            return
        self._buffer.seek(0)
        try:
            with self._path.open("w", encoding="utf-8", newline="") as file:
                writer = csv.writer(file)
                writer.writerow([self._identifier_column, "status", "catalog_id", "reason"])
                for row_number, identifier, status, catalog_id, reason in csv.reader(self._buffer):
                    final_id = revised_catalog_ids.get(int(row_number), catalog_id)
                    writer.writerow([identifier, status, final_id, reason])
        except OSError as error:
            raise ImportFileError(
                f"Cannot write --report {self._path}: {error.strerror}."
            ) from error

    def close(self) -> None:
        self._buffer.close()


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
