import pytest

from catalog.drink_type import find_other_drink


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Islay Dry Gin", "gin"),
        ("Plum Liqueur / Yamazaki Casks", "liqueur"),
        ("Suntory VSOP Brandy", "brandy"),
        ("Dark Rum aged 12 years", "rum"),
    ],
)
def test_other_drink_is_named(text, expected):
    assert find_other_drink(text) == expected


@pytest.mark.parametrize(
    "text",
    ["Rum Cask Finish", "Single Cognac Cask", "Finished in red wine barrels", "Virgin Oak"],
)
def test_cask_description_is_whisky(text):
    assert find_other_drink(text) is None
