from collections.abc import Callable
from contextlib import suppress

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from rest_framework import status

from config.errors import build_error_response

MAX_DRAIN_BYTES = 64 * 1024 * 1024
DRAIN_CHUNK_BYTES = 64 * 1024


class RequestBodyMiddleware:
    """Refuses bodies that Django's memory upload handler would silently parse as empty."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        response = _check_body_length(request) or self.get_response(request)
        if response.status_code != status.HTTP_408_REQUEST_TIMEOUT:
            _drain_body(request)
        return response


def _check_body_length(request: HttpRequest) -> HttpResponse | None:
    if "Transfer-Encoding" in request.headers:
        detail = "The request needs a Content-Length header; chunked bodies are not supported."
        return build_error_response(status.HTTP_411_LENGTH_REQUIRED, "length_required", detail)
    if int(request.META.get("CONTENT_LENGTH") or 0) > settings.FILE_UPLOAD_MAX_MEMORY_SIZE:
        detail = f"The upload is larger than {settings.FILE_UPLOAD_MAX_MEMORY_SIZE >> 20} MB."
        return build_error_response(
            status.HTTP_413_REQUEST_ENTITY_TOO_LARGE, "upload_too_large", detail
        )
    return None


def _drain_body(request: HttpRequest) -> None:
    """Discard the unread body: a client that is still sending sees a broken pipe, not our error."""
    # Django's own stream is empty for a chunked body.
    stream = request.META["wsgi.input"] if "Transfer-Encoding" in request.headers else request
    with suppress(OSError):
        for _ in range(MAX_DRAIN_BYTES // DRAIN_CHUNK_BYTES):
            if not stream.read(DRAIN_CHUNK_BYTES):
                return
