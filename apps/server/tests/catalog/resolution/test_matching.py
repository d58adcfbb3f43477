import pytest

from catalog.resolution import BottlingResolver, SkipReason, Status
from tests.factories import create_bottling


def assert_match(resolution, expected_id):
    assert (resolution.status, resolution.catalog_id) == (Status.MATCHED, expected_id)


@pytest.mark.parametrize(
    "title",
    [
        "Lagavulin 16 Year Old",
        "LAGAVULIN - 16YR SINGLE MALT",
        "The Lagavulin Aged Sixteen Years Islay Single Malt Scotch Whisky 43% 75cl",
        "16 Year Old Lagavulin",
        "Lagavulin 16",
        "Lagavulin 16 Year Old / US Import",
        "Lagavulin 16 Year Old / Rinaldi Import",
        "Lagavulin 16 Year Old / Bottle #52",
        "Lagavulin 16 Year Old, 2 x Glasses",
        "Lagavulin 16 Year Old &amp; Water Jug",
        "Lagavulin Original Bottling 16 years old 40% vol",
    ],
)
def test_spellings_of_the_standard_bottle_match_it(resolver, title):
    assert_match(resolver.resolve_title(title), "lagavulin-16")


@pytest.mark.parametrize(
    "title",
    [
        "Lagavulin-16 year old (1)",
        "Lagavulin 16 Year Old (1 bottle)",
        "Lagavulin 16 Year Old 43.0 abv NV (1 BT70)",
        "One bottle of Lagavulin 16 year old",
        "1 x Lagavulin 16 Year Old",
        "Lot 55: Lagavulin 16 Year Old",
        "Lagavulin 16 Year Old (.75L)",
        "Lagavulin 16 Y.O. 75cl w/ box",
        "Lagavulin 16 Year Old w/o box",
        "Lagavulin 16 Year Old in wooden presentation case",
        "Lagavulin 16 Year Old (wooden box)",
        "Lagavulin 16 Year Old, Wooden Box",
        "Lagavulin 16 Year Old Original Wooden Case",
        "Lagavulin 16 Year Old Gift Box",
        "Lagavulin 16 Year Old L24B0995",
        "Lagavulin 16 Year Old with hip flask",
        "Lagavulin 16 Year Old (level into neck)",
        "Lagavulin 16 Year Old - never opened",
        "Lagavulin 16 Year Old Duty Free",
        "Lagavulin 16 Year Old, high fill level",
        "Lagavulin 16 Year Old, UK",
        "Lagavulin 16 Year Old 70cl (700ml)",
    ],
)
def test_wording_about_the_lot_does_not_prevent_the_match(resolver, title):
    assert_match(resolver.resolve_title(title), "lagavulin-16")


@pytest.mark.parametrize("suffix", ["2023 Bottling", "2023 Release", "(bottled 2021)", "(2022)"])
def test_recent_bottling_year_of_a_regular_release_matches_it(resolver, suffix):
    assert_match(resolver.resolve_title(f"Lagavulin 16 Year Old {suffix}"), "lagavulin-16")


@pytest.mark.parametrize(
    ("title", "expected_id"),
    [
        ("Ardbeg Traigh Bhan TB/02-18.09.00/20.JT", "ardbeg-bhan-2"),
        ("Booker's 2022-02 'The Lumberyard Batch'", "bookers-lumberyard"),
        ("Monkey Shoulder Batch 27", "monkey-shoulder"),
        ("Ardbeg Uigeadail (2022)", "ardbeg-uigeadail"),
        ("Macallan Edition No.6 bottled 2020", "macallan-edition-6"),
        ("Laphroaig Cairdeas 2019 Triple Wood", "cairdeas"),
        ("Lagavulin 16 Year Old 1980's", "lagavulin-16-1980s"),
        ("Lagavulin 16 Year Old '80s", "lagavulin-16-1980s"),
        ("Lagavulin 16 Year Old bottled 1988", "lagavulin-16-1980s"),
        ("Lagavulin 16 Year Old 1L", "lagavulin-16-litre"),
        ("Aberlour Abunadh Batch No. 038", "abunadh-38"),
        ("Macallan 18 Year Old 1997", "macallan-18-1997"),
    ],
)
def test_era_size_batch_and_vintage_select_the_release(resolver, title, expected_id):
    assert_match(resolver.resolve_title(title), expected_id)


@pytest.mark.parametrize(
    ("title", "expected_id"),
    [
        ("Macallan Sherry Wood 12 Years", "macallan-12-sherry"),
        ("Macallan Edition Number Six", "macallan-edition-6"),
        ("Macallan No.6", "macallan-6"),
        ("Nikka Coffey Grain Whisky", "coffey-grain"),
        ("Johnnie Walker Black", "walker-black"),
        ("Wild Turkey 101 Proof Kentucky Straight Bourbon", "wild-turkey-101"),
        ("Glen Dronach 18 Allardice", "glendronach-18"),
        ("Ardbeg Ten", "ardbeg-10"),
        ("Ardbeg Uigedail", "ardbeg-uigeadail"),
        ("Aberlour A Bunadh Batch 39", "abunadh-39"),
    ],
)
def test_name_selects_the_release(resolver, title, expected_id):
    assert_match(resolver.resolve_title(title), expected_id)


@pytest.mark.parametrize(
    ("title", "expected_id"),
    [
        ("Suntory Yamazaki 12 Year Old", "yamazaki-12"),
        ("山崎12年", "yamazaki-12"),
        ("Black Bowmore 1964", "black-bowmore"),
    ],
)
def test_brand_is_found_after_other_words_and_in_native_script(resolver, title, expected_id):
    assert_match(resolver.resolve_title(title), expected_id)


@pytest.mark.parametrize(
    ("title", "expected_id"),
    [
        ("Ardbeg Galileo", "ardbeg-galileo"),
        ("Ardbeg Smoketrails", "ardbeg-smoketrails"),
        ("Yellow Spot Irish Whiskey", "yellow-spot"),
        ("Pappy Van Winkle 15 Year Old", "pappy-15"),
    ],
)
def test_title_may_omit_what_only_one_release_can_be(resolver, title, expected_id):
    assert_match(resolver.resolve_title(title), expected_id)


@pytest.mark.parametrize(
    ("abv", "expected_id"), [("43%", "laphroaig-10"), ("57.3%", "laphroaig-10-strength")]
)
def test_abv_selects_the_cask_strength_sibling(resolver, abv, expected_id):
    assert_match(resolver.resolve_title(f"Laphroaig 10 Year Old {abv}"), expected_id)


def test_one_off_release_matches_with_an_age_and_year_that_the_catalog_lacks(resolver):
    assert_match(resolver.resolve_title("Ardbeg Ardbog 10 Year Old 2013 Release"), "ardbeg-ardbog")


@pytest.mark.parametrize(
    ("title", "expected_id"),
    [
        ("Raasay Inaugural Release 2020", "raasay-inaugural"),
        ("Booker's 7 Year Old The Lumberyard Batch", "bookers-lumberyard"),
        ("Ardbeg 2000 Traigh Bhan Batch 2", "ardbeg-bhan-2"),
        ("Booker's Rye #2016-LE", "bookers-rye"),
        ("Wild Turkey Lineage Batch #1", "wild-turkey-lineage"),
        ("Carsebridge 1970 Cask Strength 48 Year Old", "carsebridge-48"),
        ("Teaninich 1999 17 Year Old Limited Release", "teaninich-17"),
        ("Ardbeg Something b. 2017, 23 years old 46.3%", "ardbeg-23"),
    ],
)
def test_year_age_or_batch_adds_nothing_to_a_single_release(resolver, title, expected_id):
    assert_match(resolver.resolve_title(title), expected_id)


def test_year_after_the_name_of_a_bourbon_selects_its_decade(resolver):
    assert_match(resolver.resolve_title("Wild Turkey 8 Year Old 1991"), "wild-turkey-8-1990s")


@pytest.mark.parametrize(
    "suffix",
    [
        ", Osaka",
        ", Osaka, Japan",
        " - Osaka",
        " (Osaka Prefecture)",
        ", Osaka (70cl)",
        ", Osaka, 43%",
    ],
)
def test_origin_of_the_brand_does_not_prevent_the_match(resolver, suffix):
    assert_match(resolver.resolve_title(f"Yamazaki 12 Year Old{suffix}"), "yamazaki-12")


def test_official_name_that_is_also_a_bottlers_series_matches(resolver):
    assert_match(resolver.resolve_title("Ardbeg 1974 Provenance"), "ardbeg-provenance")


def test_size_column_selects_the_release(resolver):
    assert_match(resolver.resolve_title("Lagavulin 16 Year Old", "1 litre"), "lagavulin-16-litre")


@pytest.mark.parametrize("size", ["70cl", "750", "0,7", "Full Size", "n/a", ""])
def test_full_bottle_sizes_are_one_size(resolver, size):
    assert_match(resolver.resolve_title("Lagavulin 16 Year Old", size), "lagavulin-16")


def test_price_list_mode_creates_nothing(catalog):
    resolver = BottlingResolver(can_create=False)

    resolution = resolver.resolve_title("Lagavulin 21 Year Old")

    assert (resolution.reason, resolver.save_created_bottlings()) == (SkipReason.NOT_IN_CATALOG, 0)


def test_contradicting_abv_column_prevents_the_match(catalog):
    resolution = BottlingResolver(can_create=False).resolve_title("ARDBEG 10YR", abv=57.1)

    assert resolution.reason == SkipReason.NOT_IN_CATALOG


def test_title_may_include_the_subtitle(db):
    bottling = create_bottling("Glenrothes", age_years=12, subtitle="Soleo Collection")
    resolution = BottlingResolver().resolve_title("Glenrothes 12 Year Old Soleo Collection")
    assert_match(resolution, bottling.id)
