from django.core.management import call_command

from catalog.data_files import DATA_DIRECTORY
from catalog.starter_data import read_starter_data
from pricing.importing.table import Table
from pricing.models import RetailPrice
from pricing.selectors import get_rate_table
from pricing.starter import STARTER_PRICES_PATH


def read_priced_ids():
    return [row.cells["catalog_id"] for row in Table(STARTER_PRICES_PATH, ["catalog_id"])]


def test_every_priced_id_is_in_the_starter_catalog():
    assert set(read_priced_ids()) - read_starter_data(DATA_DIRECTORY).bottlings.keys() == set()


def test_at_least_700_bottlings_have_a_price():
    assert len(set(read_priced_ids())) >= 700


def test_load_catalog_stores_every_price_and_the_bundled_rates(db):
    call_command("load_catalog")

    assert RetailPrice.objects.count() == len(read_priced_ids())
    assert {"EUR", "GBP", "JPY", "USD"} <= get_rate_table().units_per_euro.keys()


def test_load_catalog_keeps_prices_that_the_operator_imported(db):
    call_command("load_catalog")
    RetailPrice.objects.update(amount=1)

    call_command("load_catalog")

    assert not RetailPrice.objects.exclude(amount=1).exists()
