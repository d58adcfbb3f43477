from django.utils.text import slugify

from catalog.models import Bottling, Brand
from catalog.naming import get_full_name
from catalog.services import create_catalog_revision


def create_brand(name="Ardbeg", **fields):
    """Create the brand, or set `fields` on the one that has this name."""
    brand, _ = Brand.objects.update_or_create(name=name, defaults=fields)
    create_catalog_revision()
    return brand


def create_bottling(brand="Ardbeg", **fields):
    """Create a starter bottling. `brand` is a Brand or its name."""
    bottling = Bottling(
        brand=create_brand(brand) if isinstance(brand, str) else brand,
        **{"origin": Bottling.Origin.STARTER, "prior": 3, **fields},
    )
    bottling.id = bottling.id or slugify(get_full_name(bottling))
    bottling.save(force_insert=True)
    create_catalog_revision()
    return bottling
