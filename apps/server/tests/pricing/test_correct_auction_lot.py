import pytest
from django.core.management import CommandError, call_command

from catalog.services import merge_bottlings
from pricing.models import AuctionSale
from tests.factories import create_bottling
from tests.pricing.factories import format_lot_row


@pytest.fixture
def matched_bottling(db):
    return create_bottling("Ardbeg", age_years=10)


@pytest.fixture
def other_bottling(db):
    return create_bottling("Ardbeg", expression="Uigeadail")


@pytest.fixture(autouse=True)
def imported_lot(matched_bottling, other_bottling, import_lots):
    import_lots(format_lot_row(lot_id="1"))


def run_correction(*arguments, lot_id="1"):
    call_command("correct_auction_lot", "northern auctions", lot_id, *arguments)


def test_correction_moves_the_sale(other_bottling):
    run_correction("--catalog-id", other_bottling.id)

    assert AuctionSale.objects.get().bottling == other_bottling


def test_correction_survives_the_next_import(import_lots, other_bottling):
    run_correction("--catalog-id", other_bottling.id)

    import_lots(format_lot_row(lot_id="1"))

    assert AuctionSale.objects.get().bottling == other_bottling


def test_correction_follows_a_merge(import_lots, other_bottling):
    merge_target = create_bottling("Ardbeg", expression="Corryvreckan")
    run_correction("--catalog-id", other_bottling.id)
    merge_bottlings(other_bottling.id, merge_target.id)

    import_lots(format_lot_row(lot_id="1"))

    assert AuctionSale.objects.get().bottling == merge_target


def test_correction_attaches_a_skipped_lot_at_the_next_import(import_lots, other_bottling):
    run_correction("--catalog-id", other_bottling.id, lot_id="2")

    import_lots(format_lot_row(lot_id="2", title="Mystery Malt"))

    assert AuctionSale.objects.get(lot_id="2").bottling == other_bottling


def test_exclusion_deletes_the_sale():
    run_correction("--exclude")

    assert not AuctionSale.objects.exists()


def test_exclusion_survives_the_next_import(import_lots):
    run_correction("--exclude")

    (outcome,) = import_lots(format_lot_row(lot_id="1"))

    assert outcome["reason"] == "excluded by the operator"
    assert not AuctionSale.objects.exists()


def test_reset_lets_the_next_import_resolve_the_title(import_lots, matched_bottling):
    run_correction("--exclude")
    run_correction("--reset")

    import_lots(format_lot_row(lot_id="1"))

    assert AuctionSale.objects.get().bottling == matched_bottling


def test_unknown_catalog_id_is_refused():
    with pytest.raises(CommandError, match="No bottling has the id 'no-such-bottling'"):
        run_correction("--catalog-id", "no-such-bottling")


def test_unknown_house_is_refused_with_the_known_ones():
    with pytest.raises(CommandError, match="Known houses: Northern Auctions"):
        call_command("correct_auction_lot", "Nordic Auctions", "1", "--exclude")
