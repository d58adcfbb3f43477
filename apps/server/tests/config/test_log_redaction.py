import logging

import pytest

from config.log_redaction import GunicornRequestFilter, RedactingFormatter


def format_chained_exception(message):
    try:
        try:
            raise KeyError(message)
        except KeyError as error:
            raise ValueError(message) from error
    except ValueError as error:
        return RedactingFormatter().formatException((ValueError, error, error.__traceback__))


def test_exception_messages_are_omitted():
    assert "Ardbeg" not in format_chained_exception("Ardbeg")


def test_exception_types_and_stacks_are_kept():
    text = format_chained_exception("Ardbeg")

    assert text.index("builtins.KeyError") < text.index("builtins.ValueError")
    assert text.count("in format_chained_exception") == 2


@pytest.mark.parametrize(
    ("message", "arguments", "expected"),
    [
        ("Invalid request from ip=192.0.2.1: Invalid header", (), "Invalid request"),
        ("Error handling request %s %s", ("GET", "/valuation?a=b"), "Error handling request"),
        ("Worker exiting (pid: %s)", (7,), "Worker exiting (pid: 7)"),
    ],
)
def test_gunicorn_messages_lose_only_request_data(message, arguments, expected):
    record = logging.makeLogRecord({"msg": message, "args": arguments})

    assert GunicornRequestFilter().filter(record)
    assert record.getMessage() == expected
