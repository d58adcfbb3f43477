import pytest

from catalog.data_files import CatalogDataError
from catalog.models import Bottling
from catalog.released_ids import write_released_ids
from catalog.resolution import BottlingResolver
from catalog.selectors import get_bottling, get_catalog_version
from catalog.services import merge_bottlings
from catalog.starter import load_starter_catalog
from catalog.starter_data import BOTTLING_COLUMNS, read_starter_data

pytestmark = pytest.mark.django_db

ARDBEG_10 = "Ardbeg,,10,,,,,46,,5,,"
UIGEADAIL = "Ardbeg,Uigeadail,,,,,,54.2,,5,,"


@pytest.fixture
def write_catalog(tmp_path):
    def write_files(*bottling_rows, brand_rows=("Ardbeg,,,Islay,Scotland,",), released_rows=()):
        lines_by_name = {
            "brands/islay.csv": ["name,aliases,distillery,region,country,phrases", *brand_rows],
            "bottlings/islay.csv": [",".join(BOTTLING_COLUMNS), *bottling_rows],
            "released-ids.csv": ["id,replaced_by", *released_rows],
        }
        for name, lines in lines_by_name.items():
            (tmp_path / name).parent.mkdir(exist_ok=True)
            (tmp_path / name).write_text("\n".join(lines), encoding="utf-8")
        return tmp_path

    return write_files


def test_load_creates_bottlings_with_derived_ids(write_catalog):
    load_starter_catalog(write_catalog(ARDBEG_10, UIGEADAIL))

    assert set(Bottling.objects.values_list("id", flat=True)) == {"ardbeg-10yo", "ardbeg-uigeadail"}


def test_second_load_writes_nothing(write_catalog):
    directory = write_catalog(ARDBEG_10)
    load_starter_catalog(directory)
    version = get_catalog_version()

    result = load_starter_catalog(directory)

    assert (result.is_changed, get_catalog_version()) == (False, version)


def test_load_updates_a_corrected_fact(write_catalog):
    load_starter_catalog(write_catalog("Ardbeg,,10,,,,,40,,5,,"))

    load_starter_catalog(write_catalog(ARDBEG_10))

    assert get_bottling("ardbeg-10yo").abv == 46


def test_load_deletes_nothing(write_catalog):
    load_starter_catalog(write_catalog(ARDBEG_10, UIGEADAIL))

    load_starter_catalog(write_catalog(ARDBEG_10))

    assert get_bottling("ardbeg-uigeadail") is not None


@pytest.mark.parametrize("expression", ["Kelpie", "Kelpie Cask"])
def test_load_merges_an_equal_imported_bottling(write_catalog, expression):
    load_starter_catalog(write_catalog(ARDBEG_10))
    resolver = BottlingResolver()
    imported_id = resolver.resolve_title("Ardbeg Kelpie").catalog_id
    resolver.save_created_bottlings()

    load_starter_catalog(write_catalog(ARDBEG_10, f"Ardbeg,{expression},,,,,,46,,2,,"))

    assert get_bottling(imported_id).origin == Bottling.Origin.STARTER
    assert Bottling.objects.count() == 2


def test_load_keeps_an_imported_edition_apart_from_the_regular_release(write_catalog):
    load_starter_catalog(write_catalog(ARDBEG_10))
    resolver = BottlingResolver()
    imported_id = resolver.resolve_title("Ardbeg 10 Year Old 2023 Edition").catalog_id
    resolver.save_created_bottlings()

    load_starter_catalog(write_catalog(ARDBEG_10, UIGEADAIL))

    assert get_bottling(imported_id).origin == Bottling.Origin.IMPORTED


def test_load_keeps_an_operators_merge(write_catalog):
    load_starter_catalog(write_catalog(ARDBEG_10, UIGEADAIL))
    merge_bottlings("ardbeg-uigeadail", "ardbeg-10yo")

    load_starter_catalog(write_catalog(UIGEADAIL, ARDBEG_10))

    assert get_bottling("ardbeg-uigeadail").id == "ardbeg-10yo"


def test_invalid_row_loads_nothing(write_catalog):
    with pytest.raises(CatalogDataError):
        load_starter_catalog(write_catalog(ARDBEG_10, "Ardbeg,,200,,,,,,,1,,"))

    assert not Bottling.objects.exists()


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("Ardbeg,The Uigeadail Whisky,,,,,,,,1,,", "duplicates bottlings/islay.csv, row 2"),
        ("Ardbog,,10,,,,,,,1,,", "unknown brand 'Ardbog'"),
        ("Ardbeg,,10,,Nobody,,,,,1,,", "unknown bottler 'Nobody'"),
        ("Ardbeg,,200,,,,,,,1,,", "age '200'"),
        ("Ardbeg,,10.5,,,,,,,1,,", "age '10.5' is not an integer"),
        ("Ardbeg,,10,,,,,4.6,,1,,", "abv '4.6'"),
        ("Ardbeg,,10,,,,,nan,,1,,", "abv 'nan'"),
        ("Ardbeg,,,2999,,,,,,1,,", "vintage '2999'"),
        ("Ardbeg,,18,2000,,2010 Release,,,,1,,", "end after 2010"),
        ("Ardbeg,,10,,,,,,,,,", "prior is empty"),
        ("Ardbeg,,10", "expected 12 cells, found 3"),
    ],
)
def test_validation_names_file_row_and_value(write_catalog, row, expected):
    with pytest.raises(CatalogDataError, match=rf"bottlings/islay\.csv, row 3: .*{expected}"):
        read_starter_data(write_catalog(UIGEADAIL, row))


def test_validation_rejects_an_alias_of_two_brands(write_catalog):
    directory = write_catalog(brand_rows=["Ardbeg,,,,,", "Ardmore,Ard Beg,,,,"])

    with pytest.raises(CatalogDataError, match="row 3: 'Ard Beg' duplicates"):
        read_starter_data(directory)


def test_load_fails_when_a_released_id_disappears(write_catalog):
    directory = write_catalog(ARDBEG_10, released_rows=["ardbeg-uigeadail,"])

    with pytest.raises(CatalogDataError, match="'ardbeg-uigeadail' has disappeared"):
        load_starter_catalog(directory)


@pytest.mark.parametrize("earlier_rows", [[], ["Ardbeg,Ugadale,,,,,,,,1,,"]])
def test_replaced_id_keeps_resolving(write_catalog, earlier_rows):
    load_starter_catalog(write_catalog(*earlier_rows))

    load_starter_catalog(
        write_catalog(UIGEADAIL, released_rows=["ardbeg-ugadale,ardbeg-uigeadail"])
    )

    assert get_bottling("ardbeg-ugadale").id == "ardbeg-uigeadail"


def test_write_released_ids_adds_new_ids_and_keeps_replacements(write_catalog):
    directory = write_catalog(released_rows=["old,new"])

    write_released_ids(directory, ["new"])

    assert (directory / "released-ids.csv").read_text() == "id,replaced_by\nnew,\nold,new\n"


def test_load_keeps_strength_variants_apart_from_a_new_bottling_without_an_abv(write_catalog):
    load_starter_catalog(write_catalog(ARDBEG_10))
    resolver = BottlingResolver()
    resolver.resolve_title("Ardbeg Rare Malts 58.7%")
    variant_id = resolver.resolve_title("Ardbeg Rare Malts 61.1%").catalog_id
    resolver.save_created_bottlings()

    load_starter_catalog(write_catalog(ARDBEG_10, "Ardbeg,Rare Malts,,,,,,,,1,,"))

    assert get_bottling(variant_id).id == "ardbeg-malt-rare-abv61p1"


def test_subtitle_does_not_change_the_id(write_catalog):
    load_starter_catalog(write_catalog(f"{UIGEADAIL}Dark Loch"))

    assert get_bottling("ardbeg-uigeadail").subtitle == "Dark Loch"
