"""The options, progress, report and summary that the import commands share."""

from argparse import ArgumentParser, ArgumentTypeError
from collections import Counter
from contextlib import closing
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import OperationalError, transaction

from catalog.resolution import Status
from pricing.importing.cells import FileOptions
from pricing.importing.date_cells import DateOrder
from pricing.importing.errors import ImportFileError
from pricing.importing.outcomes import ImportResult, OutcomeListener, RowOutcome
from pricing.importing.report import Report
from pricing.importing.table import DEFAULT_ENCODING
from pricing.selectors import MissingExchangeRatesError

PROGRESS_INTERVAL_ROWS = 10_000
MAX_PRINTED_ERROR_COUNT = 50
MAX_PRINTED_REASON_COUNT = 20


class ImportCommand(BaseCommand):
    # The URL checks would import the OCR runtime, which no import needs.
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--encoding", type=_validate_encoding, default=DEFAULT_ENCODING)
        parser.add_argument(
            "--date-order",
            choices=[order.value for order in DateOrder],
            help="How to read a date such as 01/02/2026.",
        )
        parser.add_argument(
            "--decimal-separator",
            choices=[".", ","],
            metavar="{. or ,}",
            help="How to read a number such as 1.250.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        file_options = FileOptions(
            encoding=options["encoding"],
            date_order=options["date_order"] and DateOrder(options["date_order"]),
            decimal_separator=options["decimal_separator"],
        )
        try:
            self.import_file(options["file"], file_options, options)
        except (ImportFileError, MissingExchangeRatesError) as error:
            raise CommandError(f"{error} Nothing was imported.") from error
        except OperationalError as error:
            cause = str(error).partition("\n")[0]
            raise CommandError(
                f"The database at DATABASE_URL failed ({cause}). Nothing was imported."
            ) from error

    def import_file(self, path: Path, file_options: FileOptions, options: dict[str, Any]) -> None:
        raise NotImplementedError


class RowImportCommand(ImportCommand):
    """An import that gives each row an outcome."""

    identifier_column: str
    record_name: str

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--report", type=Path, help="Write each row's outcome to this CSV.")
        parser.add_argument("--dry-run", action="store_true", help="Store nothing.")

    def import_rows(
        self,
        path: Path,
        file_options: FileOptions,
        options: dict[str, Any],
        listener: OutcomeListener,
    ) -> ImportResult:
        raise NotImplementedError

    def import_file(self, path: Path, file_options: FileOptions, options: dict[str, Any]) -> None:
        if options["report"] and options["report"].resolve() == path.resolve():
            raise ImportFileError(f"--report would overwrite the input file {path}.")
        self._status_counts: Counter[str] = Counter(dict.fromkeys(Status, 0))
        self._skip_reason_counts: Counter[str] = Counter()
        self._error_count = 0
        self.stdout.write(f"Reading {path}")

        report = Report(options["report"], self.identifier_column)
        with transaction.atomic(), closing(report):

            def record_outcome(outcome: RowOutcome) -> None:
                report.add_outcome(outcome)
                self._count_outcome(outcome)

            result = self.import_rows(path, file_options, options, record_outcome)
            report.write_file(result.revised_catalog_ids)
            transaction.set_rollback(options["dry_run"])

        self._print_summary(result.change_counts, is_dry_run=options["dry_run"])
        if self._skip_reason_counts["invalid row"] == self._status_counts.total():
            raise ImportFileError("The file has no valid row.")

    def _count_outcome(self, outcome: RowOutcome) -> None:
        self._status_counts[outcome.status] += 1
        if outcome.status == Status.SKIPPED:
            # The text after a colon is particular to the row.
            category = "invalid row" if outcome.is_invalid else outcome.reason.partition(":")[0]
            self._skip_reason_counts[category] += 1
        if outcome.is_invalid:
            self._error_count += 1
            if self._error_count <= MAX_PRINTED_ERROR_COUNT:
                self.stderr.write(f"Row {outcome.row_number}: {outcome.reason}")
        if self._status_counts.total() % PROGRESS_INTERVAL_ROWS == 0:
            self.stdout.write(f"{self._status_counts.total():,} rows processed")
            self.stdout.flush()

    def _print_summary(self, change_counts: Counter[str], *, is_dry_run: bool) -> None:
        if (unprinted_count := self._error_count - MAX_PRINTED_ERROR_COUNT) > 0:
            self.stderr.write(f"{unprinted_count:,} more rows have errors; --report lists all.")
        self.stdout.write(f"Rows: {format_counts(self._status_counts)}")
        for reason, count in self._skip_reason_counts.most_common(MAX_PRINTED_REASON_COUNT):
            self.stdout.write(f"{count:>9,}  {reason}")
        self.stdout.write(f"{self.record_name}: {format_counts(change_counts)}")
        if is_dry_run:
            self.stdout.write("Dry run: nothing was stored.")


def format_counts(counts: Counter[str]) -> str:
    return ", ".join(f"{count:,} {outcome}" for outcome, count in counts.items()) or "none"


def _validate_encoding(name: str) -> str:
    try:
        "a".encode(name)
    except LookupError:
        raise ArgumentTypeError(f"unknown encoding {name!r}") from None
    return name
