import re
from functools import cached_property
from pathlib import Path

from catalog.data_files import read_data_rows
from catalog.models import Bottling, BottlingAlias
from catalog.resolution import BottlingResolver, Resolution, SkipReason
from pricing.importing.errors import InvalidCellError
from pricing.importing.price_lists import ExcludedProductError, Product
from pricing.models import RetailExclusion

DATA_DIRECTORY = Path(__file__).parent.parent / "data"
# At auction a bottle counts with or without extras, but a shop prices the pack on its own.
GIFT_PACK = re.compile(r"\b(?:gift|vap|pack|set|glass(?:es)?|gls|flask)\b|\bw/", re.IGNORECASE)


class ProductMatcher:
    """Finds the existing bottling that a price list's product is."""

    def __init__(self) -> None:
        self._age_by_id = dict(Bottling.objects.values_list("id", "age_years"))
        self._current_id_by_merged_id = dict(BottlingAlias.objects.values_list("id", "bottling_id"))
        self._exclusions = set(RetailExclusion.objects.values_list("bottling_id", "source"))
        listings = read_data_rows(
            DATA_DIRECTORY, "unreliable_listings.csv", ("source", "catalog_id", "reason")
        )
        self._reasons_by_listing = {
            (row.cells["catalog_id"], row.cells["source"]): row.cells["reason"] for row in listings
        }
        # Such an entry stands for every release of a bottler's series.
        series = Bottling.objects.exclude(bottler="").filter(age_years=None, vintage=None, abv=None)
        self._series_ids = set(series.filter(edition="").values_list("id", flat=True))

    @cached_property
    def _resolver(self) -> BottlingResolver:
        return BottlingResolver(can_create=False)

    def match_product(self, product: Product) -> str:
        """Return the catalog id, or raise ExcludedProductError or InvalidCellError."""
        catalog_id = self._current_id_by_merged_id.get(product.catalog_id, product.catalog_id)
        catalog_id = catalog_id or self._match_name(product)
        if catalog_id not in self._age_by_id:
            raise InvalidCellError("catalog_id", catalog_id, "is not in the catalog")
        if (catalog_id, product.source.name) in self._exclusions:
            raise ExcludedProductError("excluded by the operator")
        if reason := self._reasons_by_listing.get((catalog_id, product.source.name)):
            raise ExcludedProductError(f"unreliable listing: {reason}")
        return catalog_id

    def _match_name(self, product: Product) -> str:
        if GIFT_PACK.search(product.name):
            raise ExcludedProductError("gift pack")
        # An age column tells siblings apart, but lists also fill it for labels without an age.
        if product.age_years and str(product.age_years) not in re.findall(r"\d+", product.name):
            title_with_age = f"{product.name} {product.age_years} Year Old"
            if catalog_id := self._resolve_title(title_with_age, product).catalog_id:
                return catalog_id

        resolution = self._resolve_title(product.name, product)
        if resolution.catalog_id is None:
            raise ExcludedProductError(resolution.reason)
        if resolution.catalog_id in self._series_ids:
            raise ExcludedProductError(SkipReason.AMBIGUOUS)
        age_years = self._age_by_id[resolution.catalog_id]
        if product.age_years and age_years and product.age_years != age_years:
            raise ExcludedProductError(f"another age: {product.age_years} years")
        return resolution.catalog_id

    def _resolve_title(self, title: str, product: Product) -> Resolution:
        abv = float(product.abv) if product.abv else None
        return self._resolver.resolve_title(title, size=product.size, abv=abv)
