import threading

import pytest

from catalog.services import merge_bottlings
from identification.matching import search_bottlings
from identification.matching.index import store
from tests.factories import create_bottling


def test_new_bottling_is_found_without_a_restart(catalog):
    search_bottlings("ardbeg")
    bottling = create_bottling("Ardbeg", expression="Thunderclap")
    assert search_bottlings("thunderclap")[0].catalog_id == bottling.id


def test_merged_bottling_disappears(catalog):
    search_bottlings("ardbeg")
    merge_bottlings("ardbeg-corryvreckan", "ardbeg-an-oa")
    assert search_bottlings("corryvreckan") == []


def test_unchanged_catalog_is_not_read_again(catalog, django_assert_num_queries):
    search_bottlings("ardbeg")
    with django_assert_num_queries(1):
        search_bottlings("ardbeg")


@pytest.mark.django_db(transaction=True)
def test_large_catalog_is_rebuilt_without_blocking_the_request(monkeypatch):
    index_store = store.IndexStore()
    create_bottling("Ardbeg", age_years=10)
    index_store.load_index()
    create_bottling("Ardbeg", age_years=17)
    may_finish = threading.Event()
    build_index = store.build_index

    def build_when_allowed(version):
        may_finish.wait(timeout=10)
        return build_index(version)

    monkeypatch.setattr(store, "MAX_INLINE_BOTTLING_COUNT", 1)
    monkeypatch.setattr(store, "build_index", build_when_allowed)

    count_during_rebuild = len(index_store.get_index())
    may_finish.set()
    for thread in threading.enumerate():
        if thread.name == "catalog-index":
            thread.join()

    assert (count_during_rebuild, len(index_store.get_index())) == (1, 2)
