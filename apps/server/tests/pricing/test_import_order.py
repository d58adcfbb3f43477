"""Releases that differ only in ABV, imported in any order."""

from itertools import permutations

import pytest
from django.core.management import call_command

from catalog.selectors import get_bottling, get_catalog_version
from catalog.services import merge_bottlings
from pricing.models import AuctionSale
from tests.factories import create_bottling, create_brand
from tests.pricing.factories import format_lot_row

NAME = "Ardbeg 1972 Adelphi 28 Year Old"
PLAIN_ID = "ardbeg-28yo-1972-by-adelphi"
UNSTATED_LOT = format_lot_row(lot_id="unstated", title=NAME)
STRONG_LOT = format_lot_row(lot_id="strong", title=f"{NAME} 50%")
WEAK_LOT = format_lot_row(lot_id="weak", title=f"{NAME} 48.8%")
LOTS = (UNSTATED_LOT, STRONG_LOT, WEAK_LOT)
SPLIT_IDS_BY_LOT_ID = {
    "unstated": f"{PLAIN_ID}-abv-unstated",
    "strong": f"{PLAIN_ID}-abv50",
    "weak": f"{PLAIN_ID}-abv48p8",
}


@pytest.fixture(autouse=True)
def standard_bottling(db):
    return create_bottling("Ardbeg", age_years=10, abv=46)


def get_stored_ids():
    return dict(AuctionSale.objects.values_list("lot_id", "bottling_id"))


def get_lot_ids(catalog_id):
    return {sale.lot_id for sale in get_bottling(catalog_id).auction_sales.all()}


@pytest.mark.parametrize("lots", list(permutations([UNSTATED_LOT, STRONG_LOT])))
def test_release_with_one_known_strength_is_one_bottling(import_lots, lots):
    for lot in lots:
        import_lots(lot)

    assert get_stored_ids() == {"unstated": PLAIN_ID, "strong": PLAIN_ID}


@pytest.mark.parametrize("lots", list(permutations(LOTS)))
def test_ids_do_not_depend_on_the_order_of_files(import_lots, lots):
    for lot in lots:
        import_lots(lot)

    assert get_stored_ids() == SPLIT_IDS_BY_LOT_ID


@pytest.mark.parametrize("lots", list(permutations(LOTS)))
def test_report_has_the_stored_ids_in_any_order_of_rows(import_lots, lots):
    report = import_lots(*lots)

    reported_ids = {row["lot_id"]: row["catalog_id"] for row in report}
    assert reported_ids == get_stored_ids() == SPLIT_IDS_BY_LOT_ID


@pytest.mark.parametrize("lots", list(permutations(LOTS)))
def test_second_import_changes_nothing(import_lots, lots):
    import_lots(*lots)
    previous_state = (list(AuctionSale.objects.order_by("id").values()), get_catalog_version())

    import_lots(*lots)

    state = (list(AuctionSale.objects.order_by("id").values()), get_catalog_version())
    assert state == previous_state


@pytest.mark.parametrize("lots", list(permutations(LOTS)))
def test_plain_id_keeps_resolving_to_its_first_lot(import_lots, lots):
    (first_outcome,) = import_lots(lots[0])

    import_lots(*lots[1:])

    assert get_lot_ids(first_outcome["catalog_id"]) == {first_outcome["lot_id"]}


def test_proof_that_may_be_british_counts_as_no_strength(import_lots):
    create_brand("Ardbeg", country="Scotland")
    titles = [f"Ardbeg 1972 Cask #12 {strength}" for strength in ("46%", "100 Proof", "48%")]

    import_lots(*(format_lot_row(lot_id=title, title=title) for title in titles))

    assert get_lot_ids("ardbeg-1972-cask-12-abv-unstated") == {titles[1]}


def test_variants_show_their_strength(import_lots):
    import_lots(*LOTS)

    variants = [get_bottling(catalog_id) for catalog_id in SPLIT_IDS_BY_LOT_ID.values()]

    assert [(variant.abv, variant.edition) for variant in variants] == [
        (None, ""),
        (50, "50%"),
        (48.8, "48.8%"),
    ]


def test_corrected_lot_stays_with_the_bottling_that_the_operator_chose(import_lots):
    import_lots(STRONG_LOT, UNSTATED_LOT)
    call_command("correct_auction_lot", "Northern Auctions", "unstated", catalog_id=PLAIN_ID)

    import_lots(WEAK_LOT)

    assert get_lot_ids(PLAIN_ID) == {"strong", "unstated"}


def test_merge_of_two_variants_survives_the_next_import(import_lots):
    import_lots(*LOTS)
    merge_bottlings(SPLIT_IDS_BY_LOT_ID["unstated"], SPLIT_IDS_BY_LOT_ID["strong"])

    import_lots(*LOTS)

    assert get_lot_ids(SPLIT_IDS_BY_LOT_ID["strong"]) == {"strong", "unstated"}


def test_new_strength_does_not_follow_a_merge(import_lots, standard_bottling):
    import_lots(STRONG_LOT, UNSTATED_LOT)
    merge_bottlings(PLAIN_ID, standard_bottling.id)

    import_lots(*LOTS)

    assert get_lot_ids(standard_bottling.id) == {"strong", "unstated"}
