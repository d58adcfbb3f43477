"""Bottlings that differ only in ABV.

An imported release has its plain id while at most one ABV is known for it. With a second ABV it is
split: each ABV has a variant, titles without an ABV have their own, and the plain id becomes an
alias. A starter bottling keeps its id; see `starter_strengths`.
"""

import copy
import re

from catalog.identity import ABV_ID_SEPARATOR, append_abv_to_id
from catalog.models import IMPORTED_PRIOR, Bottling, BottlingAlias
from catalog.selectors import get_bottling
from catalog.services import create_catalog_revision, merge_bottlings

_VARIANT_ID_PATTERN = re.compile(rf"(.+){ABV_ID_SEPARATOR}(?:[\dp]+|-unstated)")


def build_variant_id(plain_id: str, abv: float | None) -> str:
    return append_abv_to_id(plain_id, abv) if abv else f"{plain_id}{ABV_ID_SEPARATOR}-unstated"


def parse_plain_id(catalog_id: str) -> str | None:
    """Return the plain id of a variant's `catalog_id`, or None for any other id."""
    match = _VARIANT_ID_PATTERN.fullmatch(catalog_id)
    return match[1] if match else None


def build_variant(bottling: Bottling, abv: float | None) -> Bottling:
    """Return an unsaved copy of `bottling` whose id and edition state `abv`."""
    variant = copy.copy(bottling)
    variant.id = build_variant_id(bottling.id, abv)
    variant.abv = abv
    variant.origin, variant.prior = Bottling.Origin.IMPORTED, IMPORTED_PRIOR
    variant.edition = ", ".join(filter(None, [bottling.edition, f"{abv:g}%" if abv else ""]))
    return variant


def get_or_create_variant(bottling: Bottling, abv: float | None) -> Bottling:
    variant = build_variant(bottling, abv)
    if stored_variant := get_bottling(variant.id):
        return stored_variant
    create_catalog_revision()
    variant.save(force_insert=True)
    return variant


def get_variant_abvs(plain_id: str) -> set[float]:
    variants = Bottling.objects.filter(id__startswith=f"{plain_id}{ABV_ID_SEPARATOR}")
    return {abv for abv in variants.values_list("abv", flat=True) if abv}


def retire_plain_id(plain_id: str, variant_id: str) -> None:
    """Make `plain_id` an alias that resolves for phones, but no longer attracts titles."""
    merge_bottlings(plain_id, variant_id)
    BottlingAlias.objects.filter(id=plain_id).update(merged_fields={})
