"""Gives every error response the shape `{code, detail}`."""

import logging
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse, UnreadablePostError
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)


class DatabaseUnavailable(exceptions.APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is unreachable."


class UploadInterrupted(exceptions.APIException):
    status_code = status.HTTP_408_REQUEST_TIMEOUT
    default_code = "upload_interrupted"
    default_detail = "The request body stopped arriving."


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("The database is unreachable", exc_info=exception)
        exception = DatabaseUnavailable()
    elif isinstance(exception, UnreadablePostError):
        exception = UploadInterrupted()
    elif isinstance(exception, Http404):
        exception = exceptions.NotFound(*exception.args)

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, exceptions.APIException):
        errors = _flatten_errors(exception.detail)
        response.data = {"code": errors[0][0], "detail": " ".join(text for _, text in errors)}
    return response


def _flatten_errors(detail: Any, prefix: str = "") -> list[tuple[str, str]]:
    """Return the code and message of each error; a field's message starts with its name."""
    if isinstance(detail, dict):
        return [
            error
            for field, value in detail.items()
            for error in _flatten_errors(value, "" if field == "non_field_errors" else f"{field}: ")
        ]
    if isinstance(detail, list):
        return [error for value in detail for error in _flatten_errors(value, prefix)]
    return [(detail.code, f"{prefix}{detail}")]


def build_error_response(status_code: int, code: str, detail: str) -> JsonResponse:
    return JsonResponse({"code": code, "detail": detail}, status=status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    detail = "The Host header is not allowed, or the request has too many or too large fields."
    return build_error_response(status.HTTP_400_BAD_REQUEST, "bad_request", detail)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    detail = "The routes are POST /identify and GET /valuation."
    return build_error_response(status.HTTP_404_NOT_FOUND, "not_found", detail)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    detail = "An unexpected error occurred."
    return build_error_response(status.HTTP_500_INTERNAL_SERVER_ERROR, "server_error", detail)
