from decimal import Decimal

from pricing.models import ExchangeRate
from pricing.money import RateTable


class MissingExchangeRatesError(Exception):
    def __init__(self) -> None:
        super().__init__("No exchange rates are stored. Run `manage.py load_catalog` first.")


def get_rate_table() -> RateTable:
    rows = list(
        ExchangeRate.objects.order_by("currency").values_list("currency", "date", "units_per_euro")
    )
    if not rows:
        raise MissingExchangeRatesError
    latest_date = max(date for _, date, _ in rows)
    published = {currency: rate for currency, date, rate in rows if date == latest_date}
    return RateTable(
        date=latest_date,
        units_per_euro={"EUR": Decimal(1), **published},
        discontinued_units_per_euro={
            currency: rate for currency, date, rate in rows if date < latest_date
        },
    )
