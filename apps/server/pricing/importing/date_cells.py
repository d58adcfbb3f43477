"""Reads dates. Whether day or month comes first is decided once for a whole file."""

import datetime
import re
import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from enum import StrEnum
from functools import lru_cache

from pricing.importing.errors import ImportFileError


class DateOrder(StrEnum):
    DAY_FIRST = "dmy"
    MONTH_FIRST = "mdy"


TIME_SUFFIX = re.compile(r"(?:T|,? )\d{1,2}:\d{2}.*$")
WEEKDAY_OR_ORDINAL = re.compile(
    r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th)\b|(?<=sep)t\b", re.IGNORECASE
)
NUMERIC_FORMATS = {
    DateOrder.DAY_FIRST: ("%d %m %Y", "%d %m %y"),
    DateOrder.MONTH_FIRST: ("%m %d %Y", "%m %d %y"),
}
UNAMBIGUOUS_FORMATS = (
    *("%Y %m %d", "%Y %b %d", "%Y %B %d"),
    *("%d %b %Y", "%d %B %Y", "%d %b %y", "%d %B %y"),
    *("%b %d %Y", "%B %d %Y"),
)
SPREADSHEET_EPOCH = datetime.date(1899, 12, 30)


def infer_date_order(cells: Iterable[tuple[int, str]]) -> DateOrder:
    """Return the one order that fits all (row number, text) `cells`, or refuse the file."""
    evidence: dict[DateOrder, str] = {}
    ambiguous_cell = None
    for row_number, text in cells:
        day_first = parse_date(text, DateOrder.DAY_FIRST)
        month_first = parse_date(text, DateOrder.MONTH_FIRST)
        if day_first == month_first:
            continue
        description = f"row {row_number} has {text!r}"
        if day_first and month_first:
            ambiguous_cell = ambiguous_cell or description
        else:
            order = DateOrder.DAY_FIRST if day_first else DateOrder.MONTH_FIRST
            evidence.setdefault(order, description)

    remedy = "Pass --date-order dmy or --date-order mdy."
    if len(evidence) > 1:
        raise ImportFileError(f"Date orders are mixed: {' but '.join(evidence.values())}. {remedy}")
    if ambiguous_cell and not evidence:
        raise ImportFileError(f"The date order is ambiguous: {ambiguous_cell}. {remedy}")
    # Without evidence or ambiguity, both orders give the same dates.
    return next(iter(evidence), DateOrder.DAY_FIRST)


def parse_date(text: str, order: DateOrder) -> datetime.date | None:
    """Return None if `text` is not a date. A time of day is ignored."""
    return _parse_date_without_time(TIME_SUFFIX.sub("", unicodedata.normalize("NFKC", text)), order)


@lru_cache(maxsize=16_384)
def _parse_date_without_time(text: str, order: DateOrder) -> datetime.date | None:
    if re.fullmatch(r"[3-6]\d{4}", text):
        return SPREADSHEET_EPOCH + datetime.timedelta(days=int(text))
    with suppress(ValueError):
        return datetime.date.fromisoformat(text)
    fields = " ".join(re.findall(r"[0-9]+|[A-Za-z]+", WEEKDAY_OR_ORDINAL.sub("", text)))
    for date_format in (*NUMERIC_FORMATS[order], *UNAMBIGUOUS_FORMATS):
        with suppress(ValueError):
            return datetime.datetime.strptime(fields, date_format).date()  # noqa: DTZ007
    return None
