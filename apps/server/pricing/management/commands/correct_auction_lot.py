from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from catalog.selectors import get_bottling
from pricing.corrections import correct_lot, delete_correction
from pricing.models import AuctionHouse


class Command(BaseCommand):
    help = "Attaches a lot to another bottling, or excludes it. Later imports keep the decision."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("auction_house")
        parser.add_argument("lot_id")
        action = parser.add_mutually_exclusive_group(required=True)
        action.add_argument("--catalog-id", help="The bottling that the lot belongs to.")
        action.add_argument("--exclude", action="store_true", help="Count the lot for no bottling.")
        action.add_argument("--reset", action="store_true", help="Delete the lot's correction.")

    def handle(self, *args: Any, **options: Any) -> None:
        house, lot_id = _get_auction_house(options["auction_house"]), options["lot_id"]
        if options["reset"]:
            if not delete_correction(house, lot_id):
                raise CommandError(f"Lot {lot_id!r} of {house} has no correction.")
            self.stdout.write(f"The next import resolves lot {lot_id} by its title.")
            return

        bottling = None if options["exclude"] else get_bottling(options["catalog_id"])
        if bottling is None and not options["exclude"]:
            raise CommandError(f"No bottling has the id {options['catalog_id']!r}.")
        decision = f"belongs to {bottling.id}" if bottling else "is excluded"
        if correct_lot(house, lot_id, bottling):
            self.stdout.write(f"Lot {lot_id} {decision}.")
        else:
            self.stdout.write(
                f"No sale is stored for lot {lot_id!r}. It {decision} from the next import on."
            )


def _get_auction_house(name: str) -> AuctionHouse:
    house = AuctionHouse.objects.filter(name__iexact=name).first()
    if house is None:
        names = ", ".join(AuctionHouse.objects.order_by("name").values_list("name", flat=True))
        raise CommandError(f"No auction house is named {name!r}. Known houses: {names or 'none'}.")
    return house
