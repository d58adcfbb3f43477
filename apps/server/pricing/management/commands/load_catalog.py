from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from catalog.data_files import CatalogDataError
from catalog.starter import load_starter_catalog
from pricing.importing.outcomes import RowOutcome
from pricing.management.import_command import format_counts
from pricing.starter import load_starter_exchange_rates, load_starter_prices


class Command(BaseCommand):
    help = "Loads or updates the starter catalog, its shelf prices and the bundled exchange rates."
    requires_system_checks = []

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        try:
            catalog = load_starter_catalog()
        except CatalogDataError as error:
            raise CommandError(str(error)) from error
        change = f"loaded, {catalog.merged_count:,} merged" if catalog.is_changed else "unchanged"
        self.stdout.write(f"Catalog: {catalog.bottling_count:,} bottlings {change}")
        self.stdout.write(f"Exchange rates: {format_counts(load_starter_exchange_rates())}")
        self.stdout.write(f"Shelf prices: {format_counts(load_starter_prices(self._print_error))}")

    def _print_error(self, outcome: RowOutcome) -> None:
        if outcome.is_invalid:
            self.stderr.write(f"Starter price in row {outcome.row_number}: {outcome.reason}")
