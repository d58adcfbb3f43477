"""These tests run the production settings under real gunicorn, on the test database."""

from urllib.parse import quote, urlencode

import pytest
from django.db import connection

from benchmarks.server_process import run_server
from tests.factories import create_bottling
from tests.pricing.factories import create_exchange_rates, create_retail_price, create_sale


@pytest.fixture(scope="session")
def database_url(django_db_setup):
    database = connection.settings_dict
    names = ("HOST", "PORT", "USER", "PASSWORD")
    parameters = {name.lower(): database[name] for name in names if database[name]}
    return f"postgres:///{quote(database['NAME'])}?{urlencode(parameters)}"


@pytest.fixture(scope="session")
def server(database_url):
    with run_server({"DATABASE_URL": database_url}) as process:
        yield process


@pytest.fixture(autouse=True)
def bottling(transactional_db):
    """Commit a priced bottling, so that the server's connections see it."""
    create_exchange_rates()
    bottling = create_bottling("Ardbeg", age_years=10)
    create_sale(bottling)
    create_retail_price(bottling)
    return bottling
