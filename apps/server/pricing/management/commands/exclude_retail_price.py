from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from catalog.selectors import get_bottling
from pricing.corrections import delete_retail_exclusion, exclude_retail_prices


class Command(BaseCommand):
    help = "Deletes a source's shelf prices for a bottling. Later imports keep the decision."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("source")
        parser.add_argument("catalog_id")
        parser.add_argument("--reset", action="store_true", help="Delete the exclusion.")

    def handle(self, *args: Any, **options: Any) -> None:
        source, bottling = options["source"], get_bottling(options["catalog_id"])
        if bottling is None:
            raise CommandError(f"No bottling has the id {options['catalog_id']!r}.")
        if options["reset"]:
            if not delete_retail_exclusion(bottling, source):
                raise CommandError(f"{bottling.id} has no exclusion for {source!r}.")
            self.stdout.write(f"The next import from {source} prices {bottling.id} again.")
        elif exclude_retail_prices(bottling, source):
            self.stdout.write(f"Prices from {source} are excluded for {bottling.id}.")
        else:
            sources = sorted(set(bottling.retail_prices.values_list("source", flat=True)))
            raise CommandError(f"{bottling.id} has no price from {source!r}, only from {sources}.")
