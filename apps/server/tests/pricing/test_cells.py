from datetime import date
from decimal import Decimal

import pytest

from pricing.importing.date_cells import DateOrder, infer_date_order, parse_date
from pricing.importing.errors import ImportFileError
from pricing.importing.number_cells import infer_decimal_separator, parse_number


def parse_date_column(*texts):
    order = infer_date_order(enumerate(texts, start=2))
    return [parse_date(text, order) for text in texts]


def parse_number_column(*texts, delimiter=","):
    separator = infer_decimal_separator(enumerate(texts, start=2), delimiter)
    return [parse_number(text, separator).value for text in texts]


@pytest.mark.parametrize(
    "text",
    [
        "2023-09-21",
        "2023/9/21",
        "20230921",
        "2023-09-21T19:00:00+01:00",
        "2023-09-21 19:00",
        "21/09/2023",
        "21.9.23",
        "9/21/2023 7:00 PM",
        "21 September 2023",
        "21st Sept 2023",
        "21-Sep-23",
        "Thursday, September 21, 2023",
        "45190",
        "２０２３年９月２１日",
    ],
)
def test_reads_date_spellings(text):
    assert parse_date_column(text) == [date(2023, 9, 21)]


@pytest.mark.parametrize("text", ["", "soon", "2023-02-30", "31/31/2023", "April 2023", "2023"])
def test_rejects_text_that_is_not_a_date(text):
    assert parse_date(text, DateOrder.DAY_FIRST) is None


@pytest.mark.parametrize(
    ("decisive_text", "expected"),
    [("25/04/2023", date(2023, 2, 1)), ("04/25/2023", date(2023, 1, 2))],
)
def test_one_row_decides_the_date_order_of_the_file(decisive_text, expected):
    assert parse_date_column("01/02/2023", decisive_text)[0] == expected


@pytest.mark.parametrize("text", ["01/02/2023", "1.2.23", "Mon 01/02/2023 19:00"])
def test_ambiguous_date_order_is_refused_with_the_option(text):
    with pytest.raises(ImportFileError, match=f"row 3 has '{text}'.*--date-order"):
        parse_date_column("2023-04-25", text)


def test_mixed_date_orders_are_refused():
    with pytest.raises(ImportFileError, match="row 2 has '25/04/2023' but row 3 has '04/25/2023'"):
        parse_date_column("25/04/2023", "04/25/2023")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1250", "1250"),
        ("1250.5", "1250.5"),
        ("1250,50", "1250.5"),
        ("£1,250", "1250"),
        ("1,250", "1250"),
        ("$1,250.50", "1250.5"),
        ("1.250,50 €", "1250.5"),
        ("1 250,50", "1250.5"),
        ("CHF 1'250.-", "1250"),
        ("1.250.000", "1250000"),
        ("12,50,000", "1250000"),
        ("0.750", "0.75"),
        ("1.25E+03", "1250"),
        ("１，２５０円", "1250"),
        ("-£5", "-5"),
        ("£-5", "-5"),
    ],
)
def test_reads_number_spellings(text, expected):
    assert parse_number_column(text) == [Decimal(expected)]


@pytest.mark.parametrize("text", ["", "n/a", "NaN", "1e5", "100-200", "1,2,3", "12 34", "(50)"])
def test_rejects_text_that_is_not_a_number(text):
    assert parse_number(text, ".") is None


def test_point_groups_thousands_in_a_file_with_decimal_commas():
    assert parse_number_column("1.250", "99,50") == [1250, Decimal("99.5")]


def test_point_groups_thousands_in_a_file_with_semicolons():
    assert parse_number_column("1.250", delimiter=";") == [1250]


def test_pound_amount_keeps_its_thousands_among_decimal_commas():
    assert parse_number_column("£1,250", "99,50") == [1250, Decimal("99.5")]


@pytest.mark.parametrize("texts", [["1.250"], ["1.250", "99.50"], ["1,250", "99,50"]])
def test_ambiguous_number_is_refused_with_the_option(texts):
    with pytest.raises(ImportFileError, match=r"row 2 has '1.250'.*--decimal-separator"):
        parse_number_column(*texts)
