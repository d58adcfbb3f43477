"""The cask number: "Cask No. 1275", "Single Cask 35 Year Old #8223", "Sherry Butt 11242"."""

import re

from catalog.attributes.working_text import WorkingText

_CASK = r"(?:cask|barrel|butt|hogshead|puncheon|barrique)s?"
_CODE = r"(?P<code>(?:[a-z]{1,3}[ -]?)?\d[a-z\d]{0,11}(?:[-/.]\d[a-z\d]{0,8}){0,3})"
_NUMBER_MARKER = r"(?:(?:n[o°]s?|nr|number|ref)[.:]*\s*#?|#)"

_BOTTLE_NUMBER_PATTERN = re.compile(
    rf"\b(?:bottle|decanter)\s*{_NUMBER_MARKER}\s*\d+(?:\s*(?:of|/)\s*\d[\d,]*)?"
    r"|\b(?:bottle\s*)?(?:one|\d+) of (?:only )?\d[\d,]*(?: bottles)?\b"
    r"|\bbottle (?!(?:19|20)\d\d(?![\d/]))\d+(?:/\d+)?\b(?![.,]\d|[ -]?(?:y|c?l|ml|%))"
)
# A vatting of several casks is identified by the first.
_FURTHER_CODES = r"(?:(?:, | ?[&+] ?)#?(?!(?:19|20)\d\d\b)\d{3,9}(?![\d.]| ?(?:ml|bottles)))*"
_MARKED_PATTERN = re.compile(
    rf"{_CASK}(?P<number>[\s:]*(?:{_NUMBER_MARKER}\s*(?:cask )?)?{_NUMBER_MARKER}\s*{_CODE}"
    rf"{_FURTHER_CODES})"
)
_UNMARKED_PATTERN = re.compile(
    rf"{_CASK}(?P<number> +(?!(?:19|20)\d\d\b)(?P<code>\d{{3,9}}))(?![a-z\d]|[.,]\d)"
)
_HASH_PATTERN = re.compile(rf"(?P<number>#\s*{_CODE}{_FURTHER_CODES})")
_SINGLE_CASK_PATTERN = re.compile(
    rf"{_CASK}\b(?! strength| proof| finish)|#\s*(?:\d{{3}}|[a-z]-\d)"
)
_EDITION_PATTERN = re.compile(r"(?:edition|release|series|project|chapter|exp)\s*$")


def discard_bottle_number(text: WorkingText) -> None:
    """Consume "Bottle #52" and "One of 300", which tell bottles of one release apart."""
    for match in _BOTTLE_NUMBER_PATTERN.finditer(text.folded):
        text.consume_match(match)


def extract_cask_number(text: WorkingText) -> str | None:
    """Return the cask number in upper case without leading zeros."""
    match = (
        _MARKED_PATTERN.search(text.folded)
        or _find_hash_number(text.folded)
        or _UNMARKED_PATTERN.search(text.folded)
    )
    if match is None:
        return None
    text.consume_span(*match.span("number"), "cask_number")
    return match["code"].replace(" ", "").lstrip("0").upper() or "0"


def _find_hash_number(folded_text: str) -> re.Match[str] | None:
    """Find a "#1275" that numbers a cask. "Icons of Wales #7" numbers an edition."""
    if "#" not in folded_text or not _SINGLE_CASK_PATTERN.search(folded_text):
        return None
    for match in _HASH_PATTERN.finditer(folded_text):
        if not _EDITION_PATTERN.search(folded_text, 0, match.start()):
            return match
    return None
