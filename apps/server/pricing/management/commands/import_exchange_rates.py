from pathlib import Path
from typing import Any

from pricing.importing.cells import FileOptions
from pricing.importing.exchange_rates import import_exchange_rates
from pricing.management.import_command import ImportCommand, format_counts


class Command(ImportCommand):
    help = "Imports the newest rates of the ECB's history archive or daily file, zipped or not."

    def import_file(self, path: Path, file_options: FileOptions, options: dict[str, Any]) -> None:
        self.stdout.write(f"Reading {path}")
        date, counts = import_exchange_rates(path, file_options)
        self.stdout.write(f"Exchange rates of {date}: {format_counts(counts)}")
