"""Loads the starter catalog into the database."""

import hashlib
from dataclasses import dataclass
from pathlib import Path

from django.db import transaction

from catalog.data_files import DATA_DIRECTORY
from catalog.models import Bottling, BottlingAlias, Brand, CatalogRevision
from catalog.released_ids import read_replacements
from catalog.resolution import BottlingResolver
from catalog.selectors import get_bottling
from catalog.services import create_catalog_revision, lock_catalog, merge_bottlings
from catalog.starter_data import BRAND_COLUMNS, StarterData, read_starter_data
from catalog.starter_strengths import is_distinctive_abv, may_have_several_strengths
from catalog.strength_variants import get_or_create_variant, parse_plain_id


@dataclass(frozen=True)
class StarterLoadResult:
    is_changed: bool
    brand_count: int
    bottling_count: int
    merged_count: int


@transaction.atomic
def load_starter_catalog(directory: Path = DATA_DIRECTORY) -> StarterLoadResult:
    """Insert or update the starter catalog. Raise CatalogDataError if its files are invalid."""
    lock_catalog()
    checksum = _compute_checksum(directory)
    last_load = CatalogRevision.objects.exclude(starter_checksum="").last()
    is_changed = last_load is None or last_load.starter_checksum != checksum
    merged_count = 0
    if is_changed:
        data = read_starter_data(directory)
        replacements = read_replacements(directory, data.bottlings)
        create_catalog_revision(checksum)
        _save_starter_data(data)
        _replace_retired_ids(replacements)
        merged_count = _merge_imported_bottlings()
    bottling_count = Bottling.objects.filter(origin=Bottling.Origin.STARTER).count()
    return StarterLoadResult(is_changed, Brand.objects.count(), bottling_count, merged_count)


def _compute_checksum(directory: Path) -> str:
    digest = hashlib.sha256()
    for path in sorted(directory.rglob("*.csv")):
        digest.update(path.read_bytes())
    return digest.hexdigest()


def _save_starter_data(data: StarterData) -> None:
    Brand.objects.bulk_create(
        data.brands.values(),
        update_conflicts=True,
        unique_fields=["name"],
        update_fields=BRAND_COLUMNS[1:],
    )
    # An operator's merge of two starter bottlings survives the load.
    merged_ids = set(BottlingAlias.objects.values_list("id", flat=True))
    bottlings = [bottling for bottling in data.bottlings.values() if bottling.id not in merged_ids]
    Bottling.objects.bulk_create(
        bottlings,
        batch_size=1000,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in Bottling._meta.fields if not field.primary_key],
    )


def _replace_retired_ids(replacements: dict[str, str]) -> None:
    for retired_id, current_id in replacements.items():
        retired, current = get_bottling(retired_id), get_bottling(current_id)
        if retired is None and current is not None:
            BottlingAlias.objects.create(id=retired_id, bottling=current)
        elif retired is not None and retired.id == retired_id and retired != current:
            merge_bottlings(retired_id, current_id)


def _merge_imported_bottlings() -> int:
    """Merge each imported bottling whose name now matches a starter bottling."""
    imported = Bottling.objects.filter(origin=Bottling.Origin.IMPORTED).select_related("brand")
    if not imported.exists():
        return 0
    resolver = BottlingResolver(can_create=False)
    merged_count = 0
    for bottling in imported.iterator():
        starter_id = resolver.find_starter_id(bottling)
        starter = get_bottling(starter_id) if starter_id else None
        if starter and (target := _select_merge_target(bottling, starter)) != bottling:
            merge_bottlings(bottling.id, target.id)
            merged_count += 1
    return merged_count


def _select_merge_target(bottling: Bottling, starter: Bottling) -> Bottling:
    """Keep a strength variant apart from a `starter` that would also take its sister casks."""
    is_distinct_variant = (
        bottling.abv is not None
        and parse_plain_id(bottling.id) is not None
        and is_distinctive_abv(starter, bottling.abv)
        and may_have_several_strengths(starter)
    )
    return get_or_create_variant(starter, bottling.abv) if is_distinct_variant else starter
