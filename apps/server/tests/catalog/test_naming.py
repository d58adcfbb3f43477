import pytest

from catalog.models import Bottling, Brand
from catalog.naming import get_display_expression, get_full_name


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"age_years": 15}, "15 Year Old"),
        ({"age_years": 18, "expression": "Sherry Oak"}, "18 Year Old Sherry Oak"),
        ({"age_years": 18, "vintage": 1969}, "1969 18 Year Old"),
        ({}, ""),
    ],
)
def test_display_expression(fields, expected):
    assert get_display_expression(Bottling(**fields)) == expected


def test_full_name_includes_bottler_edition_and_unusual_size():
    bottling = Bottling(
        brand=Brand(name="Mortlach"),
        age_years=21,
        bottler="Sestante",
        edition="1980s",
        volume_ml=1000,
    )

    assert get_full_name(bottling) == "Mortlach 21 Year Old Sestante 1980s 1 Litre"
