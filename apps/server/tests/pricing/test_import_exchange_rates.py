import zipfile
from datetime import date
from decimal import Decimal

import pytest
from django.core.management import CommandError, call_command

from pricing.selectors import get_rate_table

pytestmark = pytest.mark.django_db

DAILY_FILE = "Date, USD, JPY, CZK, \n31 May 2024, 1.0852, 170.52, 24.705, \n"
HISTORY_FILE = (
    "Date,USD,JPY,CYP,CZK,\n2024-05-31,1.0852,170.52,N/A,24.705,\n"
    "2007-12-31,1.4721,164.93,0.585274,26.628,\n"
)
EXPECTED_RATES = {
    "EUR": 1,
    "USD": Decimal("1.0852"),
    "JPY": Decimal("170.52"),
    "CZK": Decimal("24.705"),
}


@pytest.fixture
def import_rates(tmp_path):
    def run_import(content):
        path = tmp_path / "rates.csv"
        path.write_text(content)
        call_command("import_exchange_rates", path)

    return run_import


@pytest.mark.parametrize(
    "content", [DAILY_FILE, HISTORY_FILE, "DATE;USD;JPY;CZK\n31.05.2024;1,0852;170,52;24,705\n"]
)
def test_stores_the_rates_of_the_newest_date(import_rates, content):
    import_rates(content)

    rates = get_rate_table()
    assert (rates.date, rates.units_per_euro) == (date(2024, 5, 31), EXPECTED_RATES)


def test_reads_the_zipped_archive(tmp_path):
    path = tmp_path / "eurofxref-hist.zip"
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("eurofxref-hist.csv", HISTORY_FILE)

    call_command("import_exchange_rates", path)

    assert get_rate_table().units_per_euro == EXPECTED_RATES


def test_corrupt_archive_is_refused(tmp_path):
    path = tmp_path / "eurofxref-hist.zip"
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("eurofxref-hist.csv", HISTORY_FILE)
    path.write_bytes(path.read_bytes().replace(b"1.0852", b"9.0852"))

    with pytest.raises(CommandError, match="corrupt"):
        call_command("import_exchange_rates", path)


def test_older_file_does_not_replace_newer_rates(import_rates):
    import_rates(DAILY_FILE)

    import_rates("Date,USD\n2024-05-30,1.5\n")

    assert get_rate_table().units_per_euro == EXPECTED_RATES


def test_second_import_changes_nothing(import_rates, capsys):
    import_rates(DAILY_FILE)

    import_rates(DAILY_FILE)

    assert capsys.readouterr().out.endswith("Exchange rates of 2024-05-31: 3 unchanged\n")


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("2024-06-03,1.2,0", "Row 2: jpy '0' is not positive"),
        ("2024-06-03,1.2,high", "Row 2: jpy 'high' is not a number"),
        ("2024-06-03,N/A,170", "Row 2: usd 'N/A' is not a number"),
        ("2024-06-03,1.2", "Row 2: the row ends before column JPY"),
        ("2999-01-01,1.2,170", "Row 2: date '2999-01-01' is in the future"),
    ],
)
def test_invalid_row_refuses_the_file(import_rates, row, expected_message):
    import_rates(DAILY_FILE)

    with pytest.raises(CommandError, match=expected_message):
        import_rates(f"Date,USD,JPY\n{row}\n")

    assert get_rate_table().units_per_euro == EXPECTED_RATES
