"""Reads numbers. The meaning of the separator in "1,250" is decided once for a whole file."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from pricing.importing.errors import ImportFileError

OTHER_SEPARATOR = {".": ",", ",": "."}
UNIT = r"[^\d\s.,'()+−-]{0,4}"
NUMBER_WITH_UNIT = re.compile(
    rf"(?P<sign>[-−]?)(?P<prefix>{UNIT}) ?(?P<digits>-?\d[\d.,'’ ]{{0,30}}?)(?:[.,]-)?"
    rf" ?(?P<suffix>{UNIT})"
)
SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d{1,20})?E[-+]\d\d?", re.IGNORECASE)
AMBIGUOUS_DIGITS = re.compile(r"[1-9]\d{0,2}([.,])\d{3}")
DIGITS_BY_DECIMAL_SEPARATOR = {
    ".": re.compile(r"(\d+|[1-9]\d{0,2}(?:,\d{2})*(?:[,'’ ]\d{3})+)(?:\.(\d+))?"),
    ",": re.compile(r"(\d+|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?"),
}


class Number(NamedTuple):
    value: Decimal
    unit: str
    """The symbol or code beside the digits, such as £, EUR or %."""


def infer_decimal_separator(cells: Iterable[tuple[int, str]], delimiter: str) -> str:
    """Return the decimal separator of the (row number, text) `cells`, or refuse the file."""
    proven_separators: set[str] = set()
    ambiguous_cells: dict[str, str] = {}
    for row_number, text in cells:
        match = None if text.isdigit() else _match_number(text)
        if not match or _has_english_grouping(match):
            continue
        if ambiguous := AMBIGUOUS_DIGITS.fullmatch(match["digits"]):
            ambiguous_cells.setdefault(ambiguous[1], f"row {row_number} has {text!r}")
            continue
        separators = [key for key in ".," if _parse_digits(match["digits"], key) is not None]
        if len(separators) == 1:
            proven_separators.update(separators)

    if not ambiguous_cells:
        return "," if proven_separators == {","} else "."
    # Prices have at most two decimals, so three digits are a thousands group, unless the file
    # also uses that separator for decimals. Only a file from a decimal-comma locale groups by ".".
    group_separator, description = next(iter(ambiguous_cells.items()))
    is_grouping_plausible = group_separator == "," or delimiter == ";" or "," in proven_separators
    if (
        len(ambiguous_cells) > 1
        or group_separator in proven_separators
        or not is_grouping_plausible
    ):
        raise ImportFileError(
            f"The number format is ambiguous: {description}. "
            "Pass --decimal-separator . or --decimal-separator ,"
        )
    return OTHER_SEPARATOR[group_separator]


def parse_number(text: str, decimal_separator: str) -> Number | None:
    """Return None if `text` is not a number. `decimal_separator` settles ambiguous digits."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        return Number(Decimal(text.replace(",", ".")), unit="")
    match = _match_number(text)
    if not match or (match["prefix"] and match["suffix"] and not match["suffix"].isupper()):
        return None
    digits = match["digits"].removeprefix("-")
    separator = "." if _has_english_grouping(match) else decimal_separator
    value = _parse_digits(digits, separator)
    if value is None:
        value = _parse_digits(digits, OTHER_SEPARATOR[separator])
    if value is None:
        return None
    is_negative = bool(match["sign"]) or digits != match["digits"]
    return Number(-value if is_negative else value, match["suffix"] or match["prefix"])


def _match_number(text: str) -> re.Match[str] | None:
    return NUMBER_WITH_UNIT.fullmatch(unicodedata.normalize("NFKC", text))


def _has_english_grouping(match: re.Match[str]) -> bool:
    """Recognize "£1,250", which people type whatever their spreadsheet's locale."""
    ambiguous = AMBIGUOUS_DIGITS.fullmatch(match["digits"])
    return match["prefix"].endswith(("£", "$")) and ambiguous is not None and ambiguous[1] == ","


def _parse_digits(digits: str, decimal_separator: str) -> Decimal | None:
    match = DIGITS_BY_DECIMAL_SEPARATOR[decimal_separator].fullmatch(digits)
    if not match:
        return None
    integer_part = "".join(filter(str.isdigit, match[1]))
    return Decimal(f"{integer_part}.{match[2] or 0}")
