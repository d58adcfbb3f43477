import re
from itertools import permutations

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from catalog.models import Bottling
from catalog.naming import get_full_name
from catalog.resolution import BottlingResolver, Status
from catalog.selectors import get_bottling, get_catalog_version


def import_title(resolver, title):
    catalog_id = resolver.resolve_title(title).catalog_id
    resolver.save_created_bottlings()
    return get_bottling(catalog_id)


@pytest.mark.parametrize(
    "suffix",
    [
        "1990s",
        "pre-2017",
        "2019 Release",
        "2023 Edition",
        "Wooden Box",
        "/ Lighted Display Box",
        "bottled 2003",
        "Magnum",
        "(1 BT50)",
        "26 2/3 fl oz",
        "70° Proof",
        "50cl",
        "1.75 L",
        "Batch 2",
        "Single Cask #1275",
        "57.1%",
        "Cask Strength",
        "Limited Edition",
        "Sherry Cask Finish",
        "Signatory Vintage",
        "Old Malt Cask",
        "First Cask",
        "/ Unheard Of Bottlers",
    ],
)
def test_variant_never_joins_the_standard_bottle(resolver, suffix):
    assert resolver.resolve_title(f"Ardbeg 10 Year Old {suffix}").status == Status.CREATED


@pytest.mark.parametrize(
    "title",
    [
        "Ardbeg 8 Year Old Cask Strength bottled 2022",
        "Chichibu 2009 Chibidaru",
        "Ardbeg Smoketrails 70cl",
        "Glenfiddich 18 Year Old 58.8%",
        "Laphroaig 10 Year Old 48%",
        "Ardbeg 25 Year Old 2023 Release",
        "Ardbeg Uigeadail Batch 1",
        "Booker's Rye Batch 2",
        "Lagavulin 16 Year Old 1985",
        "Wild Turkey 1991 8 Year Old",
        "Yamazaki 12 Year Old, Hokkaido",
        "Yamazaki 12 Year Old, Osaka Expo",
    ],
)
def test_attribute_that_tells_releases_apart_creates_a_bottling(resolver, title):
    assert resolver.resolve_title(title).status == Status.CREATED


def test_malt_and_grain_of_one_name_stay_apart(resolver):
    malt = import_title(resolver, "Nikka Discovery Single Malt")

    assert import_title(resolver, "Nikka Discovery Single Grain") != malt


def test_pure_malt_label_never_joins_the_current_scotch(resolver):
    assert resolver.resolve_title("Lagavulin 16 Year Old Pure Malt").catalog_id != "lagavulin-16"


def test_independent_bottling_never_joins_the_official_vintage(resolver):
    assert resolver.resolve_title("Macallan 1997 Signatory 18 Year Old").status == Status.CREATED


def test_release_year_never_joins_the_vintage_of_that_year(resolver):
    resolution = resolver.resolve_title("Macallan 18 Year Old bottled 1997")

    assert resolution.catalog_id != "macallan-18-1997"


def test_age_never_joins_a_regular_release_without_one(resolver):
    assert resolver.resolve_title("Ardbeg Uigeadail 12 Year Old").status == Status.CREATED


@pytest.mark.parametrize(
    ("titles", "expected_id"),
    [
        (
            [
                "Glen Grant 1964 Signatory Vintage 25 Year Old",
                "Signatory Glen Grant 25yo 1964 Single Cask (750ml)",
                "Glen Grant Signatory Vintage Scotch Whisky Co. Ltd. 1964, b. 1989, 25 years 46%",
            ],
            "glen-grant-25yo-1964-by-signatory",
        ),
        (
            [
                "Ardbeg 1998 Single Bourbon Cask #1275",
                "Ardbeg 1998, b. 2009 cask no. 01275",
                "Ardbeg 1998 LMDW Cask 1275",
            ],
            "ardbeg-1998-cask-1275",
        ),
        (
            ["SMWS 9 Year Old 33.66", "Ardbeg 1998 Scotch Malt Whisky Society 33.66 Rum toffee"],
            "ardbeg-by-scotch-malt-whisky-society-cask-33p66",
        ),
        (
            ["Glen Grant Limited Edition 2021", "GLEN GRANT 2021 LIMITED EDITION SINGLE MALT"],
            "glen-grant-limited-2021",
        ),
        (
            ["GlenDronach 18 Year Old Allardice 2017 Bottling", "Glendronach 18yo 2017 Release"],
            "glendronach-18yo-2017",
        ),
        (
            ["Macallan Edition No.6 Wooden Box", "Macallan Edition No. 6 / Wooden Case"],
            "macallan-6-box-wooden",
        ),
        (
            ["Wild Turkey Red Dumped 3-18-24", "Wild Turkey Red dumped 6/7/24"],
            "wild-turkey-red-2024",
        ),
    ],
)
def test_spellings_of_one_release_share_an_id_in_any_order(catalog, titles, expected_id):
    for ordered_titles in permutations(titles):
        resolver = BottlingResolver()

        assert {resolver.resolve_title(title).catalog_id for title in ordered_titles} == {
            expected_id
        }


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        (
            "Ardbeg Douglas Laing &amp; Co. Ltd. 1972, b. 2000, 28 years old 50% ALC/VOL, 700ml",
            "Ardbeg 1972 28 Year Old Douglas Laing",
        ),
        (
            "GLEN GRANT - 15YR AUTUMN HARVEST SINGLE MALT SCOTCH",
            "Glen Grant 15 Year Old Autumn Harvest",
        ),
        ("Ardbeg Cage Bottle 2012 10 Year Old", "Ardbeg 10 Year Old Cage Bottle 2012"),
        ("Bowmore 1973 'The Dragon' / Bottle #3", "Bowmore 1973 The Dragon"),
        ("Macallan Sherry Wood 12yo (1000ml)", "Macallan 12 Year Old Sherry Oak 1 Litre"),
        ("Wild Turkey Kentucky Straight Bourbon 1970s", "Wild Turkey 1970s"),
        ("Ardbeg 10 Year Old 57.1%", "Ardbeg 10 Year Old 57.1%"),
        ("Glenlivet 1953 15 Year Old", "Glenlivet 1953 15 Year Old"),
        ("Bowmore Distiller's Anthology", "Bowmore Distiller's Anthology"),
        ("Speyside Single Malt 1973 Adelphi", "Undisclosed Speyside 1973 Adelphi"),
    ],
)
def test_created_bottling_has_a_clean_name(resolver, title, expected_name):
    assert get_full_name(import_title(resolver, title)) == expected_name


def test_created_bottling_is_imported_and_rare(resolver):
    bottling = import_title(resolver, "Ardbeg 21 Year Old")

    assert (bottling.origin, bottling.prior) == (Bottling.Origin.IMPORTED, 1)


def test_saving_changes_the_catalog_version(resolver):
    previous_version = get_catalog_version()

    import_title(resolver, "Ardbeg 21 Year Old")

    assert get_catalog_version() > previous_version


def test_later_import_matches_the_created_bottling(resolver):
    bottling = import_title(resolver, "Ardbeg 21 Year Old")

    resolution = BottlingResolver().resolve_title("Ardbeg 21yo")

    assert (resolution.status, resolution.catalog_id) == (Status.MATCHED, bottling.id)


@pytest.mark.parametrize(
    "titles",
    [
        ["Ardbeg 1972 Adelphi 28 Year Old", "Ardbeg 1972 Adelphi 28 Year Old 50%"],
        ["Wild Turkey 17 Year Old 117.3 Proof", "Wild Turkey 17 Year Old 58.6%"],
        ["Ardbeg 1960 Adelphi 70° Proof", "Ardbeg 1960 Adelphi 40%"],
    ],
)
def test_spellings_of_one_strength_share_an_id(resolver, titles):
    assert len({resolver.resolve_title(title).catalog_id for title in titles}) == 1


def test_sister_casks_of_close_strength_stay_apart(resolver):
    first = import_title(resolver, "Ardbeg 1972 Adelphi 28 Year Old 57.2%")

    second = import_title(BottlingResolver(), "Ardbeg 1972 Adelphi 28 Year Old 56.9%")

    assert (first.abv, second.abv) == (57.2, 56.9)


TITLE_FRAGMENTS = [
    *("10 Year Old", "1974", "2005 Release", "1980s", "55.5%", "100 Proof", "1.5L", "Batch 2"),
    *("Cask #12", "Adelphi", "SMWS 33.1", "Provenance", "Sherry", "山崎", "/", "-", "0", "\x00"),
]


@settings(
    derandomize=True,
    max_examples=150,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(st.lists(st.sampled_from(TITLE_FRAGMENTS) | st.text(max_size=30), max_size=6))
def test_any_title_is_skipped_or_saved_under_a_url_safe_id(resolver, fragments):
    resolution = resolver.resolve_title(" ".join(["Ardbeg", *fragments]))
    resolver.save_created_bottlings()

    if resolution.status == Status.SKIPPED:
        assert resolution.reason
    else:
        assert re.fullmatch(r"[a-z0-9-]{1,120}", get_bottling(resolution.catalog_id).id)
