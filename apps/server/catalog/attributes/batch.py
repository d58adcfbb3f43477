"""The batch: "Batch #38", "Batch No. 006", "Batch A120", Booker's "#2022-02"."""

import re

from catalog.attributes.working_text import WorkingText

_BATCH_PATTERN = re.compile(
    r"(?P<small>small[ -]*)?batch[\s:]*(?P<marker>(?:n[o°]|nr|number)\b[.:]?\s*#?|no(?=\d)|#)?\s*"
    r"(?P<code>[a-z]{0,3}\d{1,6}[a-z]?(?:[-./]\d{1,4}[a-z]?)*)(?![a-z\d])"
)
_DATED_BATCH_PATTERN = re.compile(
    r"(?:batch ?)?(?:#|\b(?=20(?:1[3-9]|[2-9]\d)-0[1-6](?![-./]\d)))"
    r"(?P<code>20\d\d-(?:0\d|[a-z]{2}))\b"
)
_YEAR_PATTERN = re.compile(r"(?:19|20)\d\d")


def extract_batch(text: WorkingText) -> str | None:
    """Return the batch code in upper case without leading zeros."""
    if match := _DATED_BATCH_PATTERN.search(text.folded):
        text.consume_match(match, "batch")
        return match["code"].upper()
    for match in _BATCH_PATTERN.finditer(text.folded):
        # In "Small Batch 2018" and "Small Batch 1792" the number is no batch.
        if not match["marker"] and (match["small"] or _YEAR_PATTERN.fullmatch(match["code"])):
            continue
        start = match.start("marker") if match["small"] else match.start()
        text.consume_span(start, match.end(), "batch")
        return match["code"].lstrip("0").upper() or "0"
    return None
