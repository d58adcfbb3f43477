import pytest

from catalog.selectors import get_bottling, get_catalog_version
from catalog.services import merge_bottlings
from tests.factories import create_bottling

pytestmark = pytest.mark.django_db


def test_get_bottling_returns_none_for_an_unknown_id():
    assert get_bottling("no-such-bottling") is None


def test_get_bottling_follows_a_merged_id_in_one_query(django_assert_num_queries):
    source, target = create_bottling(expression="Ten"), create_bottling(age_years=10)
    merge_bottlings(source.id, target.id)

    with django_assert_num_queries(1):
        bottling = get_bottling(source.id)
        assert (bottling.id, bottling.brand.name) == (target.id, "Ardbeg")


def test_catalog_version_increases_with_a_merge():
    source, target = create_bottling(expression="Ten"), create_bottling(age_years=10)
    previous_version = get_catalog_version()

    merge_bottlings(source.id, target.id)

    assert get_catalog_version() > previous_version
