from typing import Any

import psycopg
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from django.utils import timezone

from dev.database import create_database_if_missing
from dev.sample_sales import load_sample_sales
from pricing.management.import_command import format_counts


class Command(BaseCommand):
    help = "Creates and migrates the development database, and loads the catalog and sample sales."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        try:
            is_created = create_database_if_missing(connection.get_connection_params())
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(
                f"Cannot open the database {name!r}. Start PostgreSQL, or set DATABASE_URL to "
                f"postgres://USER:PASSWORD@HOST:PORT/NAME ({cause})."
            ) from error
        if is_created:
            self.stdout.write(f"Created the database {name!r}.")

        call_command("migrate", verbosity=0)
        call_command("load_catalog", stdout=self.stdout, stderr=self.stderr)
        self.stdout.write(f"Sample sales: {format_counts(load_sample_sales(timezone.localdate()))}")
