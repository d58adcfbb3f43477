from django.db.models import Max, QuerySet

from catalog.models import Bottling, BottlingAlias, CatalogRevision


def get_bottling(catalog_id: str) -> Bottling | None:
    """Return the bottling with its brand, following the alias of a merged id, in one query."""
    own_id = Bottling.objects.filter(id=catalog_id).values("id")
    merged_id = BottlingAlias.objects.filter(id=catalog_id).values("bottling_id")
    return Bottling.objects.select_related("brand").filter(id__in=own_id.union(merged_id)).first()


def get_catalog_version() -> int:
    """Return a number that increases with every committed write to brands or bottlings."""
    version: int = CatalogRevision.objects.aggregate(version=Max("id", default=0))["version"]
    return version


def get_changed_bottlings(since_version: int) -> QuerySet[Bottling]:
    """Return the bottlings written after `since_version`.

    A merge rewrites its target, whose `merged_ids` name the bottlings that no longer exist.
    """
    return Bottling.objects.filter(revision__gt=since_version).select_related("brand")
