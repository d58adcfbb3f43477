from typing import Any

from rest_framework import serializers


class ValuationQuerySerializer(serializers.Serializer[Any]):
    catalogId = serializers.CharField(source="catalog_id", max_length=500)
    currency = serializers.RegexField(
        r"^[A-Za-z]{3}$",
        help_text="ISO 4217 code: EUR or a currency that the ECB currently publishes.",
        error_messages={"invalid": "Must be a three-letter ISO 4217 code."},
    )

    def validate_currency(self, currency: str) -> str:
        return currency.upper()


class DictListSerializer(serializers.ListSerializer[Any]):
    """For long lists of dictionaries that already have the child serializer's fields."""

    def to_representation(self, data: Any) -> list[Any]:
        return list(data)


class SaleSerializer(serializers.Serializer[Any]):
    soldAt = serializers.DateField()
    hammer = serializers.IntegerField()
    auctionHouse = serializers.CharField()
    url = serializers.URLField(allow_null=True)

    class Meta:
        list_serializer_class = DictListSerializer


class RetailSourceSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(source="source")
    market = serializers.CharField(help_text="ISO 3166 code, such as GB or CA-BC.")
    date = serializers.DateField()
    includesTax = serializers.BooleanField(source="includes_tax")


class PricePointSerializer(serializers.Serializer[Any]):
    month = serializers.CharField(help_text="YYYY-MM")
    median = serializers.IntegerField()
    count = serializers.IntegerField()

    class Meta:
        list_serializer_class = DictListSerializer


class ExchangeRatesSerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    unitsPerEuro = serializers.DictField(source="units_per_euro", child=serializers.FloatField())


class ValuationSerializer(serializers.Serializer[Any]):
    sales = SaleSerializer(many=True)
    retail = serializers.IntegerField(allow_null=True)
    retailSource = RetailSourceSerializer(source="retail_source", allow_null=True)
    listingsUrl = serializers.URLField(source="listings_url", allow_null=True)
    history = PricePointSerializer(many=True)
    historySourceNames = serializers.ListField(
        source="history_source_names",
        child=serializers.CharField(),
        help_text="The auction houses behind `history`, the one with the most sales first.",
    )
    currency = serializers.CharField()
    volumeMl = serializers.IntegerField(source="volume_ml")
    exchangeRates = ExchangeRatesSerializer(source="exchange_rates")
