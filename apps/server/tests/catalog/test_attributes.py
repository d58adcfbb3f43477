import pytest

from catalog.attributes import parse_attributes
from catalog.attributes.smws_code import SMWS_BOTTLER, get_smws_brand_name


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Lagavulin 16 Year Old", 16),
        ("AGED12YEARS", 12),
        ("AGED\n18\nYEARS", 18),
        ("TEN YEARS OLD", 10),
        ("Twenty-One Years", 21),
        ("12 ANS D'AGE", 12),
        ("山崎12年", 12),
        ("BALVENIE 14YR", 14),
        ("16 y.o.", 16),
        ("20th Anniversary", None),
        ("Celebrating 25 Years", None),
        ("500 Years of Scotch", None),
        ("finished for 2 years, 12 Year Old", 12),
    ],
)
def test_age(text, expected):
    assert parse_attributes(text).age_years == expected


@pytest.mark.parametrize(
    ("text", "vintage", "bottling_year"),
    [
        ("Macallan 1969 18 Year Old", 1969, None),
        ("Springbank 21 Year Old 2021 Release", None, 2021),
        ("Springbank 2021 21 Year Old", None, 2021),
        ("Ardbeg 1972, b. 2000", 1972, 2000),
        ("Distilled 12.03.1998 Bottled May 2015", 1998, 2015),
        ("Lagavulin Feis Ile 2016", None, 2016),
        ("Yamazaki 2023 Limited Edition", None, 2023),
        ("Hazelburn 2007 Limited Edition 13 Year Old", 2007, None),
        ("Hand Filled 2023 15 Year Old", None, 2023),
        ("Est. 1815", None, None),
        ("SINCE1957", None, None),
        ("Old Forester 1920", None, None),
        ("Cask #1998", None, None),
    ],
)
def test_years(text, vintage, bottling_year):
    attributes = parse_attributes(text)

    assert (attributes.vintage, attributes.bottling_year) == (vintage, bottling_year)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Bowmore 12 Year Old 1980s", "1980s"),
        ("circa 1980", "1980s"),
        ("Late 1960's/1970's Bottling", "1960s"),
        ("Pre-2017", "pre-2017"),
    ],
)
def test_era_is_no_vintage(text, expected):
    attributes = parse_attributes(text)

    assert (attributes.era, attributes.vintage) == (expected, None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("46% vol", 46),
        ("ALC. 57,1 % BY VOL.", 57.1),
        ("101 Proof", 50.5),
        ("70° Proof", 40),
        ("100° Proof Scotch Whisky", 57.1),
        ("100 Proof Kentucky Bourbon", 50),
        ("100% Islay", None),
        ("SMWS 33.66", None),
    ],
)
def test_abv(text, expected):
    assert parse_attributes(text).abv == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("70cl", 700),
        ("750 ML", 700),
        ("0,7 L", 700),
        ("26 2/3 fl oz", 700),
        ("26⅔ FL. OZS.", 700),
        ("4/5 Quart", 700),
        ("1 Litre", 1000),
        ("1,000 ml", 1000),
        ("37.5cl", 375),
        ("Mini", 50),
        ("Label 5 Lowland", None),
    ],
)
def test_volume(text, expected):
    assert parse_attributes(text).volume_ml == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("A'Bunadh Batch #38", "38"),
        ("Batch No. 006", "6"),
        ("batch a120", "A120"),
        ("Booker's #2022-02", "2022-02"),
        ("Small Batch 2018", None),
    ],
)
def test_batch(text, expected):
    assert parse_attributes(text).batch == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Single Cask #1275", "1275"),
        ("Single Cask 35 Year Old #8223", "8223"),
        ("cask no. MoS 15076", "MOS15076"),
        ("Sherry Butt 11242", "11242"),
        ("Cask #50143 & #50144", "50143"),
        ("Icons of Wales #7", None),
        ("Sherry Cask Edition #2", None),
        ("Single Cask / Bottle #52", None),
    ],
)
def test_cask_number(text, expected):
    assert parse_attributes(text).cask_number == expected


@pytest.mark.parametrize(
    ("text", "bottler", "series"),
    [
        ("Glen Grant 1964 Signatory Vintage", "Signatory", None),
        ("Gordon and MacPhail", "Gordon & MacPhail", None),
        ("CONNOISSEURS\nCHOICE", "Gordon & MacPhail", "Connoisseurs Choice"),
        ("Port Ellen 1983 Shinanoya", "Shinanoya", None),
        ("Shinanoya Springbank Adelphi", "Adelphi", None),
        ("Karuizawa 1965 Single Cask / LMDW", None, None),
        ("Bottled for The Whisky Exchange", None, None),
        ("17 Year Old Master's Keep", None, None),
    ],
)
def test_bottler(text, bottler, series):
    attributes = parse_attributes(text)

    assert (attributes.bottler, attributes.series) == (bottler, series)


def test_company_suffix_leaves_no_words():
    assert parse_attributes("Ardbeg Douglas Laing & Co. Ltd.").words == ("ardbeg",)


def test_smws_code_implies_the_bottler():
    attributes = parse_attributes("SOCIETY CASK NO: 33.66")

    assert (attributes.smws_code, attributes.bottler) == ("33.66", SMWS_BOTTLER)


def test_smws_code_names_the_distillery():
    assert get_smws_brand_name("33.66") == "Ardbeg"


def test_decimal_number_without_the_society_is_no_smws_code():
    assert parse_attributes("Octomore 10.1").smws_code is None


def test_sources_keep_the_original_spelling():
    sources = parse_attributes("GLENFIDDICH\nAged 12 Years\n40% Vol").sources

    assert sources == {"age_years": "Aged 12 Years", "abv": "40% Vol"}


def test_words_exclude_attributes_and_the_founding_year():
    words = parse_attributes("Ardbeg Est. 1815 Uigeadail 54.2% 70cl").words

    assert words == ("ardbeg", "uigeadail")
