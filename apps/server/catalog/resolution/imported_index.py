from django.db import transaction

from catalog.models import Bottling
from catalog.resolution.draft import Draft, build_bottling
from catalog.services import create_catalog_revision
from catalog.strength_variants import build_variant, build_variant_id, parse_plain_id


class ImportedIndex:
    """The ids and strengths of imported bottlings, including those that are not saved yet."""

    def __init__(self) -> None:
        self._abv_by_id: dict[str, float | None] = {}
        self._ids_with_variants: set[str] = set()
        self._unsaved_bottlings: dict[str, Bottling] = {}
        self._unsaved_abvs: dict[str, float] = {}

    def __contains__(self, catalog_id: str) -> bool:
        return catalog_id in self._abv_by_id

    def add_id(self, catalog_id: str, abv: float | None) -> None:
        self._abv_by_id[catalog_id] = abv
        if plain_id := parse_plain_id(catalog_id):
            self._ids_with_variants.add(plain_id)

    def select_id(self, draft: Draft) -> str:
        """Return the plain id or the variant id of `draft`. The bottling may not exist yet."""
        variant_id = build_variant_id(draft.catalog_id, draft.abv)
        if draft.is_strength_variant or variant_id in self:
            return variant_id
        if draft.catalog_id not in self:
            return variant_id if draft.catalog_id in self._ids_with_variants else draft.catalog_id
        abv = self._abv_by_id[draft.catalog_id]
        return variant_id if abv and draft.abv and abv != draft.abv else draft.catalog_id

    def find_unsplit_ids(self) -> set[str]:
        """Return the plain ids that are still in use although they have a variant."""
        return self._ids_with_variants & self._abv_by_id.keys()

    def record_abv(self, catalog_id: str, abv: float | None) -> None:
        """Store the first stated strength, so that a sister cask does not join this bottling."""
        if abv is not None and self._abv_by_id[catalog_id] is None:
            self._abv_by_id[catalog_id] = self._unsaved_abvs[catalog_id] = abv

    def create_bottling(self, draft: Draft, catalog_id: str) -> None:
        bottling = build_bottling(draft)
        if catalog_id != bottling.id:
            bottling = build_variant(bottling, draft.abv)
        self._unsaved_bottlings[catalog_id] = bottling
        self.add_id(catalog_id, draft.abv)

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
