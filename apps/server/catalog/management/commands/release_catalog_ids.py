from typing import Any

from django.core.management.base import BaseCommand, CommandError

from catalog.data_files import DATA_DIRECTORY, CatalogDataError
from catalog.released_ids import RELEASED_IDS_FILE_NAME, write_released_ids
from catalog.starter_data import read_starter_data


class Command(BaseCommand):
    help = f"Validate the starter catalog and add its new ids to {RELEASED_IDS_FILE_NAME}."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            new_id_count = write_released_ids(DATA_DIRECTORY, read_starter_data().bottlings)
        except CatalogDataError as error:
            raise CommandError(error) from error
        self.stdout.write(f"Added {new_id_count} ids to {RELEASED_IDS_FILE_NAME}.")
