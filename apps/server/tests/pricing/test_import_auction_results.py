from datetime import date

import pytest
from django.core.management import CommandError, call_command
from django.db import connection

from catalog.models import Bottling
from pricing.importing.auction_results import BATCH_SIZE
from pricing.models import AuctionHouse, AuctionSale, ExchangeRate
from tests.factories import create_bottling
from tests.pricing.factories import LOT_HEADER, format_lot_row


@pytest.fixture(autouse=True)
def bottling(db):
    return create_bottling("Ardbeg", age_years=10)


def format_full_batch():
    return [format_lot_row(lot_id=str(number)) for number in range(1, BATCH_SIZE + 1)]


def test_stores_a_matched_lot(import_lots, bottling):
    import_lots(format_lot_row(hammer="45.50", url="https://lots.example/1"))

    assert AuctionSale.objects.values(
        "bottling", "auction_house__name", "lot_id", "title", "sold_at", "hammer", "currency", "url"
    ).get() == {
        "bottling": bottling.id,
        "auction_house__name": "Northern Auctions",
        "lot_id": "1",
        "title": "Ardbeg 10 Year Old",
        "sold_at": date(2024, 4, 20),
        "hammer": 4_550,
        "currency": "GBP",
        "url": "https://lots.example/1",
    }


def test_report_names_the_outcome_of_each_lot(import_lots, bottling):
    report = import_lots(format_lot_row(), format_lot_row(lot_id="2", is_sold="no"))

    assert report == [
        {"lot_id": "1", "status": "matched", "catalog_id": bottling.id, "reason": ""},
        {"lot_id": "2", "status": "skipped", "catalog_id": "", "reason": "unsold"},
    ]


def test_whisky_that_the_catalog_lacks_creates_a_bottling(import_lots):
    (outcome,) = import_lots(format_lot_row(title="Ardbeg 17 Year Old"))

    assert outcome["status"] == "created"
    assert AuctionSale.objects.get().bottling.age_years == 17


def test_another_size_does_not_join_the_standard_bottle(import_lots, bottling):
    import_lots(format_lot_row(size="1 Litre"))

    assert not bottling.auction_sales.exists()


def test_file_saved_by_a_spreadsheet_gives_the_same_sales(run_import):
    content = (
        "\ufeffApril results;;;;;\r\n\r\n"
        "Auction House;Lot ID;Title;Sold At;Hammer;Currency\r\n"
        "Northern Auctions;1;Ardbeg 10 Year Old;02/04/2024;45,50;gbp\r\n;;;;;\r\n"
        "Northern Auctions;2;Ardbeg 10 Year Old;20/04/2024;£1,250;GBP\r\n"
    )

    run_import("import_auction_results", content)

    assert list(AuctionSale.objects.order_by("lot_id").values_list("sold_at", "hammer")) == [
        (date(2024, 4, 2), 4_550),
        (date(2024, 4, 20), 125_000),
    ]


def test_date_order_option_resolves_an_ambiguous_file(import_lots):
    import_lots(format_lot_row(sold_at="02/04/2024"), arguments=["--date-order", "mdy"])

    assert AuctionSale.objects.get().sold_at == date(2024, 2, 4)


def test_decimal_separator_option_resolves_an_ambiguous_file(import_lots):
    import_lots(format_lot_row(hammer="1.250"), arguments=["--decimal-separator", ","])

    assert AuctionSale.objects.get().hammer == 125_000


def test_second_import_changes_nothing(import_lots, capsys):
    rows = [format_lot_row(), format_lot_row(lot_id="2", title="Ardbeg 17 Year Old")]
    import_lots(*rows)

    import_lots(*rows)

    assert capsys.readouterr().out.endswith("Sales: 2 unchanged\n")
    assert (AuctionSale.objects.count(), Bottling.objects.count()) == (2, 2)


def test_house_name_in_another_case_is_the_same_house(import_lots):
    import_lots(format_lot_row())

    import_lots(format_lot_row(auction_house="NORTHERN AUCTIONS"))

    assert (AuctionHouse.objects.count(), AuctionSale.objects.count()) == (1, 1)


def test_lot_id_saved_as_a_decimal_is_the_same_lot(import_lots):
    import_lots(format_lot_row(lot_id="12"))

    import_lots(format_lot_row(lot_id="12.0"))

    assert AuctionSale.objects.get().lot_id == "12"


def test_two_houses_may_use_the_same_lot_id(import_lots):
    import_lots(format_lot_row(), format_lot_row(auction_house="Alpine Bids"))

    assert AuctionSale.objects.count() == 2


def test_revised_hammer_updates_the_sale(import_lots):
    import_lots(format_lot_row(hammer="45"))

    import_lots(format_lot_row(hammer="50"))

    assert AuctionSale.objects.get().hammer == 5_000


@pytest.mark.parametrize("revision", [{"is_sold": "no"}, {"size": "2 x 70cl"}])
def test_lot_revised_to_a_skipped_one_loses_its_sale(import_lots, revision):
    import_lots(format_lot_row())

    import_lots(format_lot_row(**revision))

    assert not AuctionSale.objects.exists()


def test_unsold_listing_on_another_date_keeps_the_sale(import_lots):
    import_lots(format_lot_row(sold_at="2024-04-20"))

    import_lots(format_lot_row(sold_at="2024-03-20", is_sold="no"))

    assert AuctionSale.objects.exists()


def test_reused_lot_id_does_not_overwrite_another_sale(import_lots):
    import_lots(format_lot_row())

    _, outcome = import_lots(
        format_lot_row(lot_id="2"), format_lot_row(title="Ardbeg 17 Year Old", sold_at="2024-05-20")
    )

    assert "already identifies 'Ardbeg 10 Year Old'" in outcome["reason"]
    assert AuctionSale.objects.get(lot_id="1").title == "Ardbeg 10 Year Old"


def test_lot_repeated_in_a_later_batch_is_reported(import_lots):
    report = import_lots(*format_full_batch(), format_lot_row(lot_id="1", hammer="999"))

    assert report[-1]["reason"] == f"row {BATCH_SIZE + 2}: lot_id '1' repeats row 2"
    assert AuctionSale.objects.get(lot_id="1").hammer == 4_500


@pytest.mark.parametrize(
    ("cells", "expected_error"),
    [
        ({"sold_at": "2999-01-01"}, "sold_at '2999-01-01' is in the future"),
        ({"sold_at": "soon"}, "sold_at 'soon' is not a date"),
        ({"hammer": "0"}, "hammer '0' is not positive"),
        ({"hammer": "-45"}, "hammer '-45' is not positive"),
        ({"hammer": "0.001"}, "hammer '0.001' rounds to zero"),
        ({"hammer": ""}, "hammer is empty"),
        ({"hammer": "€45"}, "hammer '€45' is not an amount in GBP"),
        ({"hammer": "1.2k"}, "hammer '1.2k' is not an amount in GBP"),
        ({"hammer": "9" * 20}, "exceeds 10,000,000 EUR"),
        ({"hammer": "1,250"}, "cells ['https://lots.example/1'] are beyond the last column"),
        ({"currency": "$"}, "currency '$' is not EUR or a code that the ECB publishes"),
        ({"currency": "RUB"}, "currency 'RUB' is not EUR or a code that the ECB publishes"),
        ({"is_sold": "maybe"}, "is_sold 'maybe' is not yes or no"),
        ({"title": ""}, "title is empty"),
        ({"lot_id": "1\0"}, "contains a NUL character"),
        ({"lot_id": "6.18204E+06"}, "was rounded by a spreadsheet"),
    ],
)
def test_invalid_row_is_reported_and_the_others_import(import_lots, capsys, cells, expected_error):
    import_lots(format_lot_row(lot_id="2"), format_lot_row(url="https://lots.example/1", **cells))

    errors = capsys.readouterr().err
    assert errors.startswith("Row 3: ")
    assert expected_error in errors
    assert AuctionSale.objects.get().lot_id == "2"


@pytest.mark.parametrize("url", ["http://lots.example/1", "javascript:alert(1)", "https://"])
def test_sale_is_stored_without_a_url_that_is_not_https(import_lots, url):
    (outcome,) = import_lots(format_lot_row(url=url))

    assert f"row 2: url {url!r} is not an HTTPS URL" in outcome["reason"]
    assert AuctionSale.objects.get().url == ""


def test_sale_is_stored_without_a_url_that_is_too_long_when_encoded(import_lots):
    (outcome,) = import_lots(format_lot_row(url=f"https://lots.example/{'山' * 300}"))

    assert "is longer than 2048 bytes when encoded" in outcome["reason"]
    assert AuctionSale.objects.get().url == ""


def test_large_import_updates_the_planner_statistics(import_lots, monkeypatch):
    monkeypatch.setattr("pricing.importing.auction_results.MIN_ANALYZE_SALE_COUNT", BATCH_SIZE)

    import_lots(*format_full_batch())

    with connection.cursor() as cursor:
        cursor.execute("SELECT attname FROM pg_stats WHERE tablename = 'pricing_auctionsale'")
        assert ("lot_id",) in cursor.fetchall()


def test_file_without_a_valid_row_fails(import_lots):
    with pytest.raises(CommandError, match="no valid row"):
        import_lots(format_lot_row(hammer="free"))


def test_failure_after_the_first_batch_stores_nothing(import_lots, tmp_path):
    options = ["--date-order", "dmy", "--decimal-separator", "."]
    new_bottling_row = format_lot_row(lot_id="0", title="Ardbeg 17 Year Old")

    with pytest.raises(CommandError, match="not valid CSV"):
        import_lots(new_bottling_row, *format_full_batch(), '"unclosed', arguments=options)

    assert (AuctionSale.objects.count(), Bottling.objects.count()) == (0, 1)
    assert not (tmp_path / "report.csv").exists()


def test_dry_run_reports_but_stores_nothing(import_lots):
    (outcome,) = import_lots(format_lot_row(title="Ardbeg 17 Year Old"), arguments=["--dry-run"])

    assert outcome["status"] == "created"
    assert (AuctionSale.objects.count(), Bottling.objects.count()) == (0, 1)


def test_summary_counts_each_outcome(import_lots, capsys):
    import_lots(format_lot_row(), format_lot_row(lot_id="2", is_sold="no"))

    assert "Rows: 1 matched, 0 created, 1 skipped" in capsys.readouterr().out


def test_report_keeps_a_formula_as_text(import_lots):
    (outcome,) = import_lots(format_lot_row(lot_id="=1+1"))

    assert outcome["lot_id"] == "'=1+1"


def test_report_may_not_overwrite_the_input(tmp_path):
    path = tmp_path / "lots.csv"
    path.write_text(LOT_HEADER)

    with pytest.raises(CommandError, match="would overwrite the input"):
        call_command("import_auction_results", path, "--report", path)


def test_missing_exchange_rates_name_the_remedy(import_lots):
    ExchangeRate.objects.all().delete()

    with pytest.raises(CommandError, match="load_catalog"):
        import_lots(format_lot_row())
