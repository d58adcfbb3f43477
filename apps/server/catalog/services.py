from django.db import connection, transaction
from django.db.models import Exists, ForeignKey, OuterRef
from django.forms.models import model_to_dict

from catalog.models import Bottling, BottlingAlias, CatalogRevision
from catalog.selectors import get_bottling

CATALOG_LOCK_KEY = 0x4452414D


class MergeError(ValueError):
    pass


def lock_catalog() -> None:
    """Block other catalog writers until the current transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [CATALOG_LOCK_KEY])


def create_catalog_revision(starter_checksum: str = "") -> int:
    """Return a new catalog version. Call it inside the transaction that writes the bottlings."""
    # The lock makes revisions commit in id order, so a reader never misses a lower one.
    lock_catalog()
    return CatalogRevision.objects.create(starter_checksum=starter_checksum).pk


@transaction.atomic
def merge_bottlings(source_id: str, target_id: str) -> Bottling:
    """Move every related row from source to target, and keep `source_id` as an alias."""
    lock_catalog()
    source = _get_existing_bottling(source_id)
    target = _get_existing_bottling(target_id)
    if source.id != source_id:
        if source == target:
            return target
        raise MergeError(f"'{source_id}' is already merged into '{source.id}'.")
    if source == target:
        raise MergeError(f"'{source_id}' and '{target_id}' are the same bottling.")

    for relation in Bottling._meta.related_objects:
        if isinstance(relation.field, ForeignKey):
            _move_related_rows(relation.field, source, target)
    merged_fields = model_to_dict(source, exclude=["brand"]) | {"brand_id": source.brand_id}
    source.delete()
    BottlingAlias.objects.create(id=source_id, bottling=target, merged_fields=merged_fields)
    create_catalog_revision()
    return target


def _get_existing_bottling(catalog_id: str) -> Bottling:
    bottling = get_bottling(catalog_id)
    if bottling is None:
        raise MergeError(f"No bottling has the id '{catalog_id}'.")
    return bottling


def _move_related_rows(field: "ForeignKey[Bottling]", source: Bottling, target: Bottling) -> None:
    manager = field.model._default_manager
    source_rows = manager.filter(**{field.name: source})
    for constraint in field.model._meta.total_unique_constraints:
        if field.name in constraint.fields:
            # Where both bottlings have a row for one unique key, the target's row is kept.
            unique_key = {name: OuterRef(name) for name in constraint.fields}
            source_rows.filter(Exists(manager.filter(**unique_key | {field.name: target}))).delete()
    source_rows.update(**{field.name: target})
