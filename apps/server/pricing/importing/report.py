import csv
import shutil
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from pricing.importing.errors import ImportFileError
from pricing.importing.outcomes import OutcomeListener, RowOutcome

FORMULA_PREFIXES = ("=", "+", "-", "@")


@contextmanager
def open_report(path: Path | None, identifier_column: str) -> Iterator[OutcomeListener]:
    """Collect outcomes, and write them to `path` only if the import completes."""
    if path is None:
        yield lambda _: None
        return
    if path.is_dir() or not path.parent.is_dir():
        raise ImportFileError(f"--report {path} is not a file in an existing directory.")

    with tempfile.TemporaryFile("w+", encoding="utf-8", newline="") as buffer:
        writer = csv.writer(buffer)
        writer.writerow([identifier_column, "status", "catalog_id", "reason"])

        def write_outcome(outcome: RowOutcome) -> None:
            reason = outcome.reason
            if outcome.is_invalid:
                reason = f"row {outcome.row_number}: {reason}"
            identifier = _escape_formula(outcome.identifier)
            writer.writerow([identifier, outcome.status, outcome.catalog_id, reason])

        yield write_outcome

        buffer.seek(0)
        try:
            with path.open("w", encoding="utf-8", newline="") as report:
                shutil.copyfileobj(buffer, report)
        except OSError as error:
            raise ImportFileError(f"Cannot write --report {path}: {error.strerror}.") from error


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
