from django.utils import timezone
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from catalog.selectors import get_bottling
from config.renderers import OrjsonRenderer
from config.serializers import ErrorSerializer
from pricing.selectors import MissingExchangeRatesError, get_rate_table
from pricing.serializers import ValuationQuerySerializer, ValuationSerializer
from pricing.valuation import get_valuation


class ExchangeRatesUnavailable(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "exchange_rates_unavailable"
    default_detail = "No exchange rates are loaded."


class ValuationView(APIView):
    renderer_classes = [OrjsonRenderer]
    throttle_scope = "valuation"

    @extend_schema(
        operation_id="getValuation",
        description="Returns a bottling's market prices, in minor units of the requested currency.",
        parameters=[ValuationQuerySerializer],
        responses={
            200: ValuationSerializer,
            400: OpenApiResponse(ErrorSerializer, "catalogId or currency is missing or invalid."),
            404: OpenApiResponse(ErrorSerializer, "No bottling has this catalogId."),
            429: OpenApiResponse(ErrorSerializer, "The rate limit is exceeded; see Retry-After."),
            503: OpenApiResponse(
                ErrorSerializer, "The database or exchange rates are unavailable."
            ),
        },
    )
    def get(self, request: Request) -> Response:
        query = ValuationQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        currency = query.validated_data["currency"]

        try:
            rates = get_rate_table()
        except MissingExchangeRatesError as error:
            raise ExchangeRatesUnavailable from error
        if currency not in rates.units_per_euro:
            raise ValidationError(
                {"currency": [f"{currency} is not EUR or a currency that the ECB publishes."]}
            )
        bottling = get_bottling(query.validated_data["catalog_id"])
        if bottling is None:
            raise NotFound("No bottling has this catalogId.")

        valuation = get_valuation(bottling, currency, rates, timezone.localdate())
        return Response(ValuationSerializer(valuation).data)
