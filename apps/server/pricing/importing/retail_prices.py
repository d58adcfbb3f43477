"""Attaches the products of a price list to existing bottlings, and stores their prices."""

import datetime
from collections import Counter, defaultdict
from typing import NamedTuple

from django.db import transaction

from catalog.resolution import Status
from catalog.services import lock_catalog
from pricing.importing.errors import InvalidRowError
from pricing.importing.outcomes import OutcomeListener, RowOutcome
from pricing.importing.price_lists import ExcludedProductError, PriceList, Product
from pricing.importing.product_matcher import ProductMatcher
from pricing.models import RetailPrice

# A list sells one whisky at similar prices under several codes, such as 700 and 750 ml.
MAX_DUPLICATE_PRICE_RATIO = 1.25


class PriceKey(NamedTuple):
    bottling_id: str
    source: str
    market: str
    date: datetime.date


@transaction.atomic
def import_retail_prices(
    price_list: PriceList, listener: OutcomeListener, *, overwrite: bool = True
) -> Counter[str]:
    """Pass each row's outcome to `listener`, and return the counts of changes to stored prices."""
    lock_catalog()
    matcher = ProductMatcher()
    products_by_key: defaultdict[PriceKey, dict[int, Product]] = defaultdict(dict)
    for row in price_list.rows:
        name = row.cells.get(price_list.name_column, "")
        try:
            row.validate_cell_count()
            product = price_list.read_product(row)
            catalog_id = matcher.match_product(product)
        except InvalidRowError as error:
            listener(RowOutcome(row.number, name, Status.SKIPPED, None, str(error), True))
        except ExcludedProductError as error:
            listener(RowOutcome(row.number, name, Status.SKIPPED, reason=str(error)))
        else:
            key = PriceKey(catalog_id, product.source.name, product.source.market, product.date)
            products_by_key[key][row.number] = product

    chosen_products = {}
    for key, products_by_row in products_by_key.items():
        chosen_product = _choose_product(list(products_by_row.values()))
        if chosen_product:
            chosen_products[key] = chosen_product
            status, matched_id, reason = Status.MATCHED, key.bottling_id, ""
        else:
            status, matched_id = Status.SKIPPED, None
            reason = f"conflicting prices: rows {list(products_by_row)} name {key.bottling_id}"
        for row_number, product in products_by_row.items():
            listener(RowOutcome(row_number, product.name, status, matched_id, reason))
    return _save_prices(chosen_products, overwrite=overwrite)


def _choose_product(products: list[Product]) -> Product | None:
    """Return the cheapest, or None if the prices suggest that the products differ."""
    cheapest = min(products, key=lambda product: product.amount)
    is_consistent = all(
        product.currency == cheapest.currency
        and product.amount <= cheapest.amount * MAX_DUPLICATE_PRICE_RATIO
        for product in products
    )
    return cheapest if is_consistent else None


def _save_prices(products: dict[PriceKey, Product], *, overwrite: bool) -> Counter[str]:
    stored_values = {
        PriceKey(price.bottling_id, price.source, price.market, price.date): (
            price.amount,
            price.currency,
            price.includes_tax,
        )
        for price in RetailPrice.objects.filter(date__in={key.date for key in products})
    }
    changed_prices = []
    counts: Counter[str] = Counter()
    for key, product in products.items():
        values = (product.amount, product.currency, product.source.includes_tax)
        if key in stored_values and (stored_values[key] == values or not overwrite):
            counts["unchanged"] += 1
            continue
        counts["updated" if key in stored_values else "added"] += 1
        changed_prices.append(
            RetailPrice(
                **key._asdict(),
                amount=product.amount,
                currency=product.currency,
                includes_tax=product.source.includes_tax,
            )
        )
    RetailPrice.objects.bulk_create(
        changed_prices,
        batch_size=1_000,
        update_conflicts=True,
        unique_fields=["bottling", "source", "market", "date"],
        update_fields=["amount", "currency", "includes_tax"],
    )
    return counts
