"""Turns what is left of a title into an expression that users can read."""

import re
import string

from catalog.attributes.working_text import GAP
from catalog.terms import AMERICAN_COUNTRY, build_terms
from catalog.text import tokenize_text

_ORIGIN = (
    r"(?:islay|highland|speyside|lowland|campbeltown|scotch|irish|canadian|japanese|american"
    r"|kentucky|tennessee|straight)"
)
_CATEGORY_PATTERN = re.compile(
    rf"\b(?:{_ORIGIN} )*(?:single (?:{_ORIGIN} )?malt(?: {_ORIGIN})*(?: whiske?y)?"
    rf"|(?:blended )?(?:{_ORIGIN} )+whiske?y|blended whiske?y|(?<=kentucky )straight|scotch$"
    r"|whiske?y(?= *$))\b",
    re.IGNORECASE,
)
_BOURBON_PATTERN = re.compile(
    rf"\b(?:{_ORIGIN} )*bourbon(?: whiske?y)?\b(?! cask| barrel)", re.IGNORECASE
)
_SEPARATOR_PATTERN = re.compile(rf"[{GAP}\x01-\x1f,;:=()\[\]\"<>|]|(?<!\w)(?:[-/]+|[.'#]+(?!\w))")
_QUOTED_PATTERN = re.compile(r"(?<!\w)'(.+?)'(?!\w)")
_DANGLING_PATTERN = re.compile(
    r"^(?:(?:and|&|by|for|of|release)(?: |$))+"
    r"|(?:(?:^| )(?:and|&|by|for|in|of|the|from|with|bottled|bottling|distilled))+$",
    re.IGNORECASE,
)


def clean_name(text: str, country: str) -> str:
    """Remove separators, and words such as "Single Malt Scotch Whisky" that name no release."""
    terms = build_terms(tokenize_text(text), country)
    if not terms.distinctive:
        return ""
    name = _collapse_spaces(_SEPARATOR_PATTERN.sub(" ", _QUOTED_PATTERN.sub(r"\1", text)))
    if country == AMERICAN_COUNTRY:
        name = _BOURBON_PATTERN.sub(" ", name)
    name = _collapse_spaces(_CATEGORY_PATTERN.sub(" ", name))
    name = _DANGLING_PATTERN.sub("", name).strip()
    is_abbreviation = len(name) <= 4
    if name.islower() or (name.isupper() and not is_abbreviation):
        return string.capwords(name)
    return name


def _collapse_spaces(text: str) -> str:
    return " ".join(text.split())
