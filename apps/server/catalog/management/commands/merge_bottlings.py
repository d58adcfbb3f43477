from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from catalog.services import MergeError, merge_bottlings


class Command(BaseCommand):
    help = "Merge a duplicate bottling into another. The merged id keeps resolving."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("source_id", help="Catalog id of the duplicate")
        parser.add_argument("target_id", help="Catalog id of the bottling to keep")

    def handle(self, *args: Any, source_id: str, target_id: str, **options: Any) -> None:
        try:
            target = merge_bottlings(source_id, target_id)
        except MergeError as error:
            raise CommandError(error) from error
        self.stdout.write(f"Merged {source_id} into {target.id}.")
