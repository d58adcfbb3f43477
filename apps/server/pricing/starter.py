"""The market data that ships with the server."""

from collections import Counter
from pathlib import Path

from currency_converter import SINGLE_DAY_CURRENCY_FILE

from pricing.importing.cells import FileOptions
from pricing.importing.exchange_rates import import_exchange_rates
from pricing.importing.outcomes import OutcomeListener
from pricing.importing.price_lists import GenericPriceList
from pricing.importing.retail_prices import import_retail_prices
from pricing.selectors import get_rate_table

STARTER_PRICES_PATH = Path(__file__).parent / "data" / "starter_prices.csv"


def load_starter_exchange_rates() -> Counter[str]:
    _, counts = import_exchange_rates(Path(SINGLE_DAY_CURRENCY_FILE), FileOptions())
    return counts


def load_starter_prices(listener: OutcomeListener) -> Counter[str]:
    price_list = GenericPriceList(STARTER_PRICES_PATH, FileOptions(), get_rate_table(), date=None)
    # An operator's own import of the same list, or correction of it, takes precedence.
    return import_retail_prices(price_list, listener, overwrite=False)
