"""Holds the process's catalog index and replaces it when the catalog changes."""

import threading

from django.db import connection

from catalog.models import Bottling
from catalog.selectors import get_catalog_version
from identification.matching.index.catalog_index import CatalogIndex, build_index

# Up to this size a rebuild is quick enough for the request that notices the change to wait.
MAX_INLINE_BOTTLING_COUNT = 20_000


class IndexStore:
    """Requests never wait for another thread's rebuild once any index exists."""

    def __init__(self) -> None:
        self._index: CatalogIndex | None = None
        self._rebuild_lock = threading.Lock()

    def load_index(self) -> CatalogIndex:
        """Return the index of the current catalog version, waiting for it to be built."""
        with self._rebuild_lock:
            return self._rebuild_if_stale()

    def get_index(self) -> CatalogIndex:
        """Return the current index, or the previous one while a rebuild runs."""
        index = self._index
        if index is None:
            return self.load_index()
        if index.version == get_catalog_version() or self._rebuild_lock.locked():
            return index
        if not Bottling.objects.all()[MAX_INLINE_BOTTLING_COUNT:].exists():
            return self.load_index()
        threading.Thread(target=self._load_in_background, name="catalog-index", daemon=True).start()
        return index

    def _rebuild_if_stale(self) -> CatalogIndex:
        # The version is read first: a write during the build then causes another rebuild.
        version = get_catalog_version()
        if self._index is None or self._index.version != version:
            self._index = build_index(version)
        return self._index

    def _load_in_background(self) -> None:
        try:
            self.load_index()
        finally:
            connection.close()


_store = IndexStore()
load_index = _store.load_index
get_index = _store.get_index
