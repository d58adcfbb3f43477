"""A starter bottling without an ABV whose lots state several strengths."""

from itertools import permutations

import pytest
from django.core.management import call_command

from catalog.models import Bottling
from catalog.resolution import BottlingResolver
from catalog.selectors import get_bottling, get_catalog_version
from catalog.services import merge_bottlings
from pricing.models import AuctionSale
from tests.factories import create_bottling
from tests.pricing.factories import format_lot_row

NAME = "Brora 1972 22 Year Old"
STRENGTHS = ("", "58.7%", "61.1%")
SPLIT_IDS = {NAME: "brora", f"{NAME} 58.7%": "brora-abv58p7", f"{NAME} 61.1%": "brora-abv61p1"}


@pytest.fixture(autouse=True)
def starter(db):
    return create_bottling("Brora", id="brora", age_years=22, vintage=1972, prior=2)


def format_lots(strengths, name=NAME):
    titles = [f"{name} {strength}".strip() for strength in strengths]
    return [format_lot_row(lot_id=title, title=title) for title in titles]


def get_stored_ids():
    return dict(AuctionSale.objects.values_list("lot_id", "bottling_id"))


@pytest.mark.parametrize("strengths", [("", "58.7%"), ("45.7%", "46%"), ("40%", "43%")])
def test_lots_of_one_strength_stay_together(import_lots, strengths):
    import_lots(*format_lots(strengths))

    assert set(get_stored_ids().values()) == {"brora"}


@pytest.mark.parametrize("strengths", list(permutations(STRENGTHS)))
def test_each_strength_has_a_variant_in_any_order_of_files(import_lots, strengths):
    for lot in format_lots(strengths):
        import_lots(lot)

    assert get_stored_ids() == SPLIT_IDS


def test_report_has_the_variant_ids(import_lots):
    report = import_lots(*format_lots(STRENGTHS))

    assert {row["lot_id"]: row["catalog_id"] for row in report} == SPLIT_IDS


def test_second_import_changes_nothing(import_lots):
    import_lots(*format_lots(STRENGTHS))
    previous_version = get_catalog_version()

    import_lots(*format_lots(STRENGTHS))

    assert (get_stored_ids(), get_catalog_version()) == (SPLIT_IDS, previous_version)


def test_third_strength_has_a_variant_too(import_lots):
    import_lots(*format_lots(STRENGTHS))

    (outcome,) = import_lots(*format_lots(["60.02%"]))

    assert outcome["catalog_id"] == "brora-abv60"


def test_variant_is_a_rare_imported_bottling_that_shows_its_strength(import_lots):
    import_lots(*format_lots(STRENGTHS))

    variant = get_bottling("brora-abv58p7")

    assert (variant.origin, variant.prior, variant.edition) == (
        Bottling.Origin.IMPORTED,
        1,
        "58.7%",
    )


def test_variant_changes_the_catalog_version(import_lots):
    previous_version = get_catalog_version()

    import_lots(*format_lots(STRENGTHS))

    assert get_catalog_version() > previous_version


def test_standard_strength_stays_with_the_starter_bottling(import_lots):
    import_lots(*format_lots(["43%", "58.7%"]))

    assert get_stored_ids() == {f"{NAME} 43%": "brora", f"{NAME} 58.7%": "brora-abv58p7"}


@pytest.mark.parametrize(
    ("fields", "name", "strengths"),
    [
        ({"expression": "Reserve", "prior": 5}, "Reserve", ("40%", "45%")),
        ({"expression": "Single Barrel", "prior": 3}, "Single Barrel", ("58.7%", "61.1%")),
        ({"expression": "Tun", "edition": "Batch 2"}, "Tun Batch 2", ("58.7%", "57.8%")),
    ],
    ids=["market strengths", "single-barrel range", "one batch"],
)
def test_release_that_the_market_prices_as_one_is_not_split(import_lots, fields, name, strengths):
    bottling = create_bottling("Brora", **fields)

    import_lots(*format_lots(strengths, f"Brora {name}"))

    assert set(get_stored_ids().values()) == {bottling.id}


def test_corrected_lot_stays(import_lots):
    import_lots(*format_lots(["58.7%"]))
    call_command("correct_auction_lot", "Northern Auctions", f"{NAME} 58.7%", catalog_id="brora")

    import_lots(*format_lots(["61.1%", "60.02%"]))

    assert get_stored_ids()[f"{NAME} 58.7%"] == "brora"


@pytest.mark.parametrize("strength", ["58.7%", "Decanter 59.9%"])
def test_merge_into_the_starter_bottling_survives_the_next_import(import_lots, strength):
    import_lots(*format_lots([*STRENGTHS, "Decanter 59.9%"]))
    merge_bottlings(get_stored_ids()[f"{NAME} {strength}"], "brora")

    import_lots(*format_lots([strength, "60.02%"]))

    assert get_stored_ids()[f"{NAME} {strength}"] == "brora"


def test_price_list_matches_the_starter_bottling(import_lots):
    import_lots(*format_lots(STRENGTHS))

    assert BottlingResolver(can_create=False).resolve_title(NAME, abv=58.7).catalog_id == "brora"
