"""Keeps label text, queries and client addresses out of the logs."""

import logging
import traceback
from typing import Any

GUNICORN_REQUEST_PREFIXES = ("Invalid request", "Error handling request")


class GunicornRequestFilter(logging.Filter):
    """Removes the client address and URL that gunicorn appends to its request errors."""

    def filter(self, record: logging.LogRecord) -> bool:
        for prefix in GUNICORN_REQUEST_PREFIXES:
            if str(record.msg).startswith(prefix):
                record.msg, record.args = prefix, ()
        return True


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message, which can quote request data."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        sections = []
        seen_ids = set()
        exception = exc_info[1]
        while exception is not None and id(exception) not in seen_ids:
            seen_ids.add(id(exception))
            stack = "".join(traceback.format_tb(exception.__traceback__))
            name = f"{type(exception).__module__}.{type(exception).__qualname__}"
            sections.append(f"Traceback (most recent call last):\n{stack}{name}")
            exception = exception.__cause__ or exception.__context__
        return "\nwhich led to:\n".join(reversed(sections))
