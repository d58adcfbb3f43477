from collections import defaultdict

from django.db import transaction

from catalog.identity import ABV_ID_SEPARATOR
from catalog.models import Bottling
from catalog.resolution.agreement import is_compatible_abv
from catalog.resolution.draft import Draft, build_bottling, build_strength_variant
from catalog.resolution.outcomes import SkippedLotError, SkipReason
from catalog.services import create_catalog_revision


class ImportedIndex:
    """The ids and strengths of imported bottlings, including those that are not saved yet."""

    def __init__(self) -> None:
        self._abv_by_id: dict[str, float | None] = {}
        self._variant_ids_by_id: dict[str, list[str]] = defaultdict(list)
        self._unsaved_bottlings: dict[str, Bottling] = {}
        self._unsaved_abvs: dict[str, float] = {}

    def add_id(self, catalog_id: str, abv: float | None) -> None:
        self._abv_by_id[catalog_id] = abv
        plain_id, separator, _ = catalog_id.rpartition(ABV_ID_SEPARATOR)
        if separator:
            self._variant_ids_by_id[plain_id].append(catalog_id)

    def find_id(self, draft: Draft) -> str | None:
        """Return the bottling with the draft's identity and strength."""
        if draft.catalog_id not in self._abv_by_id:
            return None
        catalog_ids = [draft.catalog_id, *self._variant_ids_by_id.get(draft.catalog_id, [])]
        if draft.abv is None and len(catalog_ids) > 1:
            raise SkippedLotError(SkipReason.AMBIGUOUS)
        for catalog_id in catalog_ids:
            abv = self._abv_by_id[catalog_id]
            if abv is None or draft.abv is None or is_compatible_abv(abv, draft.abv):
                return catalog_id
        return None

    def record_abv(self, catalog_id: str, abv: float | None) -> None:
        """Store the first stated strength, so that a sister cask does not join this bottling."""
        if abv is not None and self._abv_by_id[catalog_id] is None:
            self._abv_by_id[catalog_id] = self._unsaved_abvs[catalog_id] = abv

    def create_bottling(self, draft: Draft) -> str:
        if draft.catalog_id in self._abv_by_id:
            draft = build_strength_variant(draft)
        self._unsaved_bottlings[draft.catalog_id] = build_bottling(draft)
        self.add_id(draft.catalog_id, draft.abv)
        return draft.catalog_id

    def save_changes(self) -> int:
        """Write what is unsaved, and return the count of new bottlings."""
        bottlings = list(self._unsaved_bottlings.values())
        if not bottlings and not self._unsaved_abvs:
            return 0
        with transaction.atomic():
            create_catalog_revision()
            # A concurrent import may have created the same bottling.
            Bottling.objects.bulk_create(bottlings, batch_size=1000, ignore_conflicts=True)
            updates = [
                Bottling(id=catalog_id, abv=abv) for catalog_id, abv in self._unsaved_abvs.items()
            ]
            Bottling.objects.bulk_update(updates, ["abv"], batch_size=200)
        self._unsaved_bottlings.clear()
        self._unsaved_abvs.clear()
        return len(bottlings)
