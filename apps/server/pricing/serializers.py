from typing import Any

from rest_framework import serializers


class ValuationQuerySerializer(serializers.Serializer[Any]):
    catalogId = serializers.CharField(source="catalog_id")
    currency = serializers.CharField()


class SaleSerializer(serializers.Serializer[Any]):
    soldAt = serializers.DateField()
    hammer = serializers.IntegerField()
    auctionHouse = serializers.CharField()
    url = serializers.URLField(allow_null=True)


class RetailSourceSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    market = serializers.CharField()
    date = serializers.DateField()
    includesTax = serializers.BooleanField()


class PricePointSerializer(serializers.Serializer[Any]):
    month = serializers.CharField(help_text="YYYY-MM")
    median = serializers.IntegerField()
    count = serializers.IntegerField()


class ExchangeRatesSerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    unitsPerEuro = serializers.DictField(child=serializers.FloatField())


class ValuationSerializer(serializers.Serializer[Any]):
    sales = SaleSerializer(many=True)
    retail = serializers.IntegerField(allow_null=True)
    retailSource = RetailSourceSerializer(allow_null=True)
    listingsUrl = serializers.URLField(allow_null=True)
    history = PricePointSerializer(many=True)
    currency = serializers.CharField()
    volumeMl = serializers.IntegerField()
    exchangeRates = ExchangeRatesSerializer()
