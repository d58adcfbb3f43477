from datetime import date

import pytest
from django.core.management import CommandError, call_command

from catalog.models import Bottling
from pricing.models import RetailPrice
from tests.factories import create_bottling

BC_SOURCE = "BC Liquor Distribution Branch"
BC_HEADER = (
    "ITEM_SUBCATEGORY_NAME,ITEM_CLASS_NAME,PRODUCT_LONG_NAME,PRODUCT_LITRES_PER_CONTAINER,"
    "PRD_CONTAINER_PER_SELL_UNIT,PRODUCT_ALCOHOL_PERCENT,PRODUCT_PRICE"
)
BC_ROW = "Whisky,Single Malt Scotch Whisky,ARDBEG - 10 YEAR OLD,0.75,1,46,99.99"
OREGON_HEADER = "as_of_date,description,category,size,proof,age,container_type,price_per_bottle"
GENERIC_HEADER = "name,catalog_id,source,market,includes_tax,date,price,currency"


@pytest.fixture(autouse=True)
def bottling(db):
    return create_bottling("Ardbeg", age_years=10, abv=46)


@pytest.fixture
def import_prices(run_import):
    def import_lines(format_name, *lines, arguments=(), file_name="prices-2024-06.csv"):
        return run_import(
            "import_retail_prices",
            "\n".join(lines),
            *("--format", format_name, *arguments),
            file_name=file_name,
        )

    return import_lines


def get_stored_price():
    return RetailPrice.objects.values_list(
        "market", "includes_tax", "date", "amount", "currency"
    ).get()


def test_reads_the_bc_list(import_prices):
    import_prices("bc", BC_HEADER, BC_ROW)

    assert get_stored_price() == ("CA-BC", False, date(2024, 6, 1), 9_999, "CAD")


def test_bc_date_may_be_a_month_name_in_the_file_name(import_prices):
    import_prices("bc", BC_HEADER, BC_ROW, file_name="product_price_list_March_2024.csv")

    assert RetailPrice.objects.get().date == date(2024, 3, 1)


def test_date_option_overrides_the_file_name(import_prices):
    import_prices("bc", BC_HEADER, BC_ROW, arguments=["--date", "2024-02-15"])

    assert RetailPrice.objects.get().date == date(2024, 2, 15)


@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [("prices.csv", "Pass --date"), ("prices-2099-01.csv", "2099-01-01 is in the future")],
)
def test_bc_list_without_a_valid_date_is_refused(import_prices, file_name, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_prices("bc", BC_HEADER, BC_ROW, file_name=file_name)


@pytest.mark.parametrize(
    "row",
    [
        "Gin,Dry Gin,ARDBEG - 10 YEAR OLD,0.75,1,46,99.99",
        "Whisky,Flavoured Whisky,ARDBEG - 10 YEAR OLD,0.75,1,46,99.99",
        "Whisky,Single Malt Scotch Whisky,ARDBEG - 10 YEAR OLD,0.75,6,46,599.99",
        "Whisky,Single Malt Scotch Whisky,ARDBEG - 10 YEAR OLD,1.14,1,46,139.99",
        "Whisky,Single Malt Scotch Whisky,ARDBEG - 10 YEAR OLD GIFT PACK,0.75,1,46,109.99",
        "Whisky,Single Malt Scotch Whisky,ARDBEG - 10 YEAR OLD,0.75,1,57.1,199.99",
        "Whisky,Single Malt Scotch Whisky,ARDBEG - 17 YEAR OLD,0.75,1,40,299.99",
    ],
    ids=["gin", "flavored", "case", "size", "gift-pack", "strength", "age"],
)
def test_another_product_is_skipped_and_creates_no_bottling(import_prices, row):
    import_prices("bc", BC_HEADER, row)

    assert (RetailPrice.objects.count(), Bottling.objects.count()) == (0, 1)


def test_one_whisky_under_two_codes_gets_the_lower_price(import_prices):
    import_prices("bc", BC_HEADER, BC_ROW, BC_ROW.replace("99.99", "94.99"))

    assert RetailPrice.objects.get().amount == 9_499


def test_conflicting_prices_for_one_bottling_are_skipped(import_prices):
    report = import_prices("bc", BC_HEADER, BC_ROW, BC_ROW.replace("99.99", "499.99"))

    assert report[0]["reason"].startswith("conflicting prices: rows [2, 3]")
    assert not RetailPrice.objects.exists()


@pytest.mark.parametrize(
    "lines",
    [
        (OREGON_HEADER, "2024-11-01,ARDBEG 10YR,SCOTCH,750 ML,92.0,10 YRS,Bottle,64.95"),
        (
            '"As Of Date","Description","Category","Size","Age","Proof","Price Per Bottle"',
            '"11/01/2024","ARDBEG 10YR","SCOTCH","750 ML",,"92","$64.95"',
        ),
    ],
    ids=["renamed-header", "published-header"],
)
def test_reads_the_oregon_list(import_prices, lines):
    import_prices("oregon", *lines)

    assert get_stored_price() == ("US-OR", True, date(2024, 11, 1), 6_495, "USD")


def test_oregon_list_saved_day_first_is_refused(import_prices):
    with pytest.raises(CommandError, match="--date-order"):
        import_prices(
            "oregon", OREGON_HEADER, "01/11/2024,ARDBEG 10YR,SCOTCH,750 ML,92,,Bottle,64.95"
        )


@pytest.mark.parametrize(
    "row",
    [
        "2024-11-01,ARDBEG 10YR,SCOTCH,750 ML,92,,VAP,64.95",
        "2024-11-01,ARDBEG 10YR,SCOTCH,LITER,92,,Bottle,84.95",
        "2024-11-01,ARDBEG 10YR,SCOTCH,750 ML,92,17 YRS,Bottle,264.95",
    ],
    ids=["gift-pack", "size", "age"],
)
def test_oregon_columns_that_show_another_product_skip_it(import_prices, row):
    import_prices("oregon", OREGON_HEADER, row)

    assert not RetailPrice.objects.exists()


@pytest.mark.parametrize("identity", ["Ardbeg 10 Year Old,", ",ardbeg-10-year-old"])
def test_generic_list_identifies_by_name_or_catalog_id(import_prices, identity):
    import_prices("generic", GENERIC_HEADER, f"{identity},Corner Shop,gb,yes,2024-05-17,£48,GBP")

    assert get_stored_price() == ("GB", True, date(2024, 5, 17), 4_800, "GBP")


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",absent,Shop,GB,yes,2024-05-17,48,GBP", "catalog_id 'absent' is not in the catalog"),
        ("Ardbeg 10,,Shop,UK Mainland,yes,2024-05-17,48,GBP", "market 'UK MAINLAND' is not"),
        ("Ardbeg 10,,Shop,GB,yes,2024-05-17,0,GBP", "price '0' is not positive"),
    ],
)
def test_invalid_generic_row_is_reported(import_prices, row, expected_reason):
    valid_row = "Ardbeg 10 Year Old,,Shop,GB,yes,2024-05-17,48,GBP"

    report = import_prices("generic", GENERIC_HEADER, row, valid_row)

    assert report[0]["reason"].startswith(f"row 2: {expected_reason}")


def test_second_import_changes_nothing(import_prices, capsys):
    import_prices("bc", BC_HEADER, BC_ROW)

    import_prices("bc", BC_HEADER, BC_ROW)

    assert capsys.readouterr().out.endswith("Prices: 1 unchanged\n")


def test_revised_list_replaces_the_price(import_prices):
    import_prices("bc", BC_HEADER, BC_ROW)

    import_prices("bc", BC_HEADER, BC_ROW.replace("99.99", "89.99"))

    assert RetailPrice.objects.get().amount == 8_999


def test_oregon_age_column_tells_siblings_apart(import_prices):
    create_bottling("Ardbeg", abv=46)

    import_prices("oregon", OREGON_HEADER, "2024-11-01,ARDBEG,SCOTCH,750 ML,92,10 YRS,Bottle,64.95")

    assert RetailPrice.objects.get().bottling.age_years == 10


def test_series_of_an_independent_bottler_gets_no_price(import_prices):
    create_bottling("Ardbeg", expression="Connoisseurs Choice", bottler="Gordon & MacPhail")

    row = BC_ROW.replace("10 YEAR OLD", "G&M CONNOISSEURS CHOICE")
    (outcome,) = import_prices("bc", BC_HEADER, row)

    assert outcome["reason"] == "ambiguous title"


def test_listing_that_is_known_to_be_unreliable_is_skipped(import_prices):
    create_bottling("Shelter Point", id="shelter-point-10yo", age_years=10)

    (outcome,) = import_prices("bc", BC_HEADER, BC_ROW.replace("ARDBEG", "SHELTER POINT"))

    assert outcome["reason"].startswith("unreliable listing")


def test_exclusion_deletes_the_price_and_survives_the_next_import(import_prices, bottling):
    import_prices("bc", BC_HEADER, BC_ROW)
    call_command("exclude_retail_price", BC_SOURCE, bottling.id)

    (outcome,) = import_prices("bc", BC_HEADER, BC_ROW)

    assert outcome["reason"] == "excluded by the operator"
    assert not RetailPrice.objects.exists()


def test_reset_exclusion_lets_the_next_import_store_the_price(import_prices, bottling):
    import_prices("bc", BC_HEADER, BC_ROW)
    call_command("exclude_retail_price", BC_SOURCE, bottling.id)
    call_command("exclude_retail_price", BC_SOURCE, bottling.id, "--reset")

    import_prices("bc", BC_HEADER, BC_ROW)

    assert RetailPrice.objects.exists()


def test_exclusion_of_an_unknown_source_names_the_stored_ones(import_prices, bottling):
    import_prices("bc", BC_HEADER, BC_ROW)

    with pytest.raises(CommandError, match=BC_SOURCE):
        call_command("exclude_retail_price", "BC", bottling.id)
