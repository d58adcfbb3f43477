"""Checks the data files that ship with the server."""

import pytest

from catalog.data_files import DATA_DIRECTORY, read_data_rows
from catalog.models import Bottling
from catalog.naming import get_full_name
from catalog.released_ids import RELEASED_ID_COLUMNS, RELEASED_IDS_FILE_NAME
from catalog.resolution import BottlingResolver
from catalog.starter import load_starter_catalog
from catalog.starter_data import read_starter_data


def test_released_ids_are_the_current_ids():
    rows = read_data_rows(DATA_DIRECTORY, RELEASED_IDS_FILE_NAME, RELEASED_ID_COLUMNS)
    released_ids = {row.cells["id"] for row in rows if not row.cells["replaced_by"]}

    differing_ids = released_ids ^ read_starter_data().bottlings.keys()

    assert not differing_ids, "Run manage.py release_catalog_ids"


@pytest.mark.django_db
def test_every_bottling_resolves_from_its_full_name():
    load_starter_catalog()
    resolver = BottlingResolver(can_create=False)

    unresolved_ids = [
        bottling.id
        for bottling in Bottling.objects.select_related("brand")
        if resolver.resolve_title(get_full_name(bottling), abv=bottling.abv).catalog_id
        != bottling.id
    ]

    assert unresolved_ids == []
