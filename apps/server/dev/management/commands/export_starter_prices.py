import csv
from decimal import Decimal
from typing import Any

from django.core.management.base import BaseCommand

from catalog.models import Bottling
from pricing.models import RetailPrice
from pricing.money import get_minor_units_per_unit
from pricing.starter import STARTER_PRICES_PATH


class Command(BaseCommand):
    help = "Rewrites the starter prices with each starter bottling's newest price per source."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        prices = list(
            RetailPrice.objects.filter(bottling__origin=Bottling.Origin.STARTER)
            .order_by("bottling_id", "source", "-date")
            .distinct("bottling_id", "source")
        )
        with STARTER_PRICES_PATH.open("w", encoding="utf-8", newline="") as file:
            writer = csv.writer(file, lineterminator="\n")
            writer.writerow(
                ["catalog_id", "source", "market", "includes_tax", "date", "price", "currency"]
            )
            writer.writerows(
                [
                    price.bottling_id,
                    price.source,
                    price.market,
                    "yes" if price.includes_tax else "no",
                    price.date,
                    Decimal(price.amount) / get_minor_units_per_unit(price.currency),
                    price.currency,
                ]
                for price in prices
            )
        bottling_count = len({price.bottling_id for price in prices})
        self.stdout.write(f"Wrote {len(prices):,} prices of {bottling_count:,} bottlings.")
