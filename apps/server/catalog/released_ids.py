"""The list of ids that phones may have stored, and that must therefore keep resolving."""

import csv
from collections.abc import Collection
from pathlib import Path

from catalog.data_files import CatalogDataError, DataRow, read_data_rows

RELEASED_IDS_FILE_NAME = "released-ids.csv"
RELEASED_ID_COLUMNS = ("id", "replaced_by")


def read_replacements(directory: Path, current_ids: Collection[str]) -> dict[str, str]:
    """Return the replacement of each retired id. Raise CatalogDataError if one has none."""
    replacements = {}
    problems = []
    for row in _read_rows(directory):
        released_id, replaced_by = row.cells["id"], row.cells["replaced_by"]
        if released_id in current_ids:
            if replaced_by:
                problems.append(f"{row.location}: '{released_id}' is both current and replaced")
        elif replaced_by in current_ids:
            replacements[released_id] = replaced_by
        else:
            problems.append(
                f"{row.location}: released id '{released_id}' has disappeared; restore its "
                "bottling or set replaced_by to a current id"
            )
    if problems:
        raise CatalogDataError(problems)
    return replacements


def write_released_ids(directory: Path, current_ids: Collection[str]) -> int:
    """Add `current_ids` to the file, and return how many are new."""
    previous_count = len(_read_rows(directory))
    entries = dict.fromkeys(current_ids, "") | read_replacements(directory, current_ids)
    with (directory / RELEASED_IDS_FILE_NAME).open("w", encoding="utf-8", newline="") as file:
        csv.writer(file, lineterminator="\n").writerows(
            [RELEASED_ID_COLUMNS, *sorted(entries.items())]
        )
    return len(entries) - previous_count


def _read_rows(directory: Path) -> list[DataRow]:
    return list(read_data_rows(directory, RELEASED_IDS_FILE_NAME, RELEASED_ID_COLUMNS))
