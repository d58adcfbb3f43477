from collections.abc import Sequence

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import Throttled, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.serializers import ErrorSerializer
from identification.matching import Match, search_bottlings
from identification.ocr_worker import OcrBusyError
from identification.parsers import UploadParser
from identification.photo import InvalidPhotoError
from identification.serializers import IdentifyResultSerializer, IdentifySerializer
from identification.services import identify_photo

BUSY_RETRY_AFTER_SECONDS = 3


class IdentifyView(APIView):
    parser_classes = [UploadParser]

    @property
    def throttle_scope(self) -> str:
        return "identify" if "photo" in self.request.FILES else "search"

    @extend_schema(
        operation_id="identifyBottle",
        description="Returns up to five bottlings for a label photo or a typed name, best first.",
        request=IdentifySerializer,
        responses={
            200: IdentifyResultSerializer,
            **dict.fromkeys([400, 408, 411, 413, 415, 429, 503], ErrorSerializer),
        },
    )
    def post(self, request: Request) -> Response:
        serializer = IdentifySerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        if photo := serializer.validated_data.get("photo"):
            matches = _identify_upload(photo.read())
        else:
            matches = search_bottlings(serializer.validated_data["query"])
        return Response(IdentifyResultSerializer({"matches": matches}).data)


def _identify_upload(jpeg: bytes) -> Sequence[Match]:
    try:
        return identify_photo(jpeg)
    except InvalidPhotoError as error:
        raise ValidationError({"photo": error.detail}, code=error.code) from error
    except OcrBusyError as error:
        raise Throttled(BUSY_RETRY_AFTER_SECONDS, str(error), code="server_busy") from error
