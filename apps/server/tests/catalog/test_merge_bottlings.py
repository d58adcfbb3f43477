import pytest
from django.core.management import CommandError, call_command

from catalog.models import Bottling
from catalog.resolution import BottlingResolver
from catalog.selectors import get_bottling
from catalog.services import MergeError, merge_bottlings
from tests.factories import create_bottling
from tests.pricing.factories import create_retail_price, create_sale

pytestmark = pytest.mark.django_db


@pytest.fixture
def source():
    return create_bottling(expression="Old Smoke")


@pytest.fixture
def target():
    return create_bottling(expression="Uigeadail")


def test_merge_deletes_the_source(source, target):
    call_command("merge_bottlings", source.id, target.id)

    assert list(Bottling.objects.all()) == [target]


def test_merge_moves_sales_to_the_target(source, target):
    sale = create_sale(source)

    merge_bottlings(source.id, target.id)

    sale.refresh_from_db()
    assert sale.bottling == target


def test_merge_keeps_the_targets_row_where_both_have_one(source, target):
    create_retail_price(source)
    target_price = create_retail_price(target)

    merge_bottlings(source.id, target.id)

    assert list(type(target_price).objects.all()) == [target_price]


def test_id_resolves_after_its_target_is_merged_too(source, target):
    final_target = create_bottling(expression="Corryvreckan")

    merge_bottlings(source.id, target.id)
    merge_bottlings(target.id, final_target.id)

    assert get_bottling(source.id) == final_target


def test_title_of_a_merged_starter_bottling_resolves_to_the_target(source, target):
    merge_bottlings(source.id, target.id)

    assert BottlingResolver().resolve_title("Ardbeg Old Smoke").catalog_id == target.id


def test_title_of_a_merged_imported_bottling_resolves_to_the_target(target):
    resolver = BottlingResolver()
    created_id = resolver.resolve_title("Ardbeg Oogie 54.2%").catalog_id
    resolver.save_created_bottlings()

    merge_bottlings(created_id, target.id)

    assert BottlingResolver().resolve_title("Ardbeg Oogie 54.2%").catalog_id == target.id


def test_repeating_a_merge_changes_nothing(source, target):
    merge_bottlings(source.id, target.id)

    assert merge_bottlings(source.id, target.id) == target


def test_merge_into_itself_is_refused(source):
    with pytest.raises(MergeError, match="same bottling"):
        merge_bottlings(source.id, source.id)


def test_merge_back_into_the_merged_id_is_refused(source, target):
    merge_bottlings(source.id, target.id)

    with pytest.raises(MergeError, match="same bottling"):
        merge_bottlings(target.id, source.id)


def test_command_names_an_unknown_id(target):
    with pytest.raises(CommandError, match="no-such-id"):
        call_command("merge_bottlings", "no-such-id", target.id)
