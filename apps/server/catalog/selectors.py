from django.db.models import Max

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
