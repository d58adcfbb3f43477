import os
from collections.abc import Iterable
from typing import Any

from django.core.wsgi import get_wsgi_application
from django.utils.http import parse_header_parameters

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

django_application = get_wsgi_application()

from config.errors import build_error_response  # noqa: E402 (DRF reads the settings on import)

SUPPORTED_CHARSETS = {"utf-8", "utf8", "us-ascii", "iso-8859-1"}


def is_content_type_valid(content_type: str) -> bool:
    try:
        _, parameters = parse_header_parameters(content_type)
    except (TypeError, ValueError):
        return False
    return parameters.get("charset", "utf-8").lower() in SUPPORTED_CHARSETS


def application(environ: dict[str, Any], start_response: Any) -> Iterable[bytes]:
    """Check Content-Type first: Django raises on a malformed one before any middleware runs."""
    if is_content_type_valid(environ.get("CONTENT_TYPE", "")):
        return django_application(environ, start_response)
    detail = "The Content-Type header has a malformed parameter or an unsupported charset."
    response = build_error_response(400, "invalid_content_type", detail)
    start_response("400 Bad Request", list(response.items()))
    return response
