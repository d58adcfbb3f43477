"""The Scotch Malt Whisky Society's code: in "33.66", 33 is the distillery and 66 its cask."""

import re
from functools import cache

from catalog.attributes.working_text import WorkingText
from catalog.data_files import DATA_DIRECTORY, read_data_rows

SMWS_BOTTLER = "Scotch Malt Whisky Society"
SMWS_COLUMNS = ("code", "brand")

_SOCIETY_PATTERN = re.compile(r"smws|malt\s*whisky\s*society|society\s*(?:single\s*)?cask")
_CODE_PATTERN = re.compile(
    r"(?:(?:cask\s*)?no[.:]*\s*|#|(?<![a-z\d.]))(?P<code>(?:[a-z]{1,2})?\d{1,3}\.\d{1,3})"
    r"(?!\d|\.\d| *(?:%|°|vol|abv|proof|c?l\b|lit))"
)


def extract_smws_code(text: WorkingText) -> str | None:
    is_society_named = _SOCIETY_PATTERN.search(text.folded)
    if not (is_society_named or "outturn" in text.folded):
        return None
    match = _CODE_PATTERN.search(text.folded)
    # Other bottlers also print an outturn, so that word needs a code of a known distillery.
    if match is None or not (is_society_named or get_smws_brand_name(match["code"].upper())):
        return None
    text.consume_match(match, "smws_code")
    return match["code"].upper()


def get_smws_brand_name(smws_code: str) -> str | None:
    """Return the brand that `smws_code` stands for, such as "Ardbeg" for "33.66"."""
    return _get_brand_names_by_code().get(smws_code.partition(".")[0])


@cache
def _get_brand_names_by_code() -> dict[str, str]:
    rows = read_data_rows(DATA_DIRECTORY, "smws-codes.csv", SMWS_COLUMNS)
    return {row.cells["code"]: row.cells["brand"] for row in rows}
