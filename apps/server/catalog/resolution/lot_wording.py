"""Rewrites a house's notation for lot number, count, size and date into what the parser reads."""

import re

_SHORT_DATE = r"\b(dumped|bottled)(?: on)? \d\d?[-./]\d\d?[-./]"
_REPLACEMENTS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        # "Lot 40" is a brand.
        (r"^lot #?(?!40\b)\d+ ?[-:.] ?| - lot #?\d{3,}$", ""),
        # In the wine trade's notation, "1 BT70" is one bottle of 70 cl.
        (r"\b1 bt ?(\d{2,3})(?: ?cl)?\b", r"\1cl"),
        (
            r"(?:^|(?<=\()|(?<=[-,] )|(?<=\dcl )|(?<=\dml ))(?:1|one) (?:bottle|btl?)\b(?: of\b)?",
            "",
        ),
        (r"(?<![\w.#])1 ?x(?= |\d)|[(\[](?:x ?)?1[)\]]|\bqty:? ?1\b", ""),
        (r"(?<![\w.])(\.\d+ ?l)", r"0\1"),
        # A date with a two-digit year, as on Blanton's labels, which began in 1984.
        (rf"{_SHORT_DATE}([89]\d)\b", r"\1 19\2"),
        (rf"{_SHORT_DATE}([0-3]\d)\b", r"\1 20\2"),
        # Magnums vary in volume, so the usual one applies only if the title states none.
        (r"^(?!.*\d ?(?:[cm]?l|lit\w+)\b)(.*)\b(?:1 mag|magnum)\b", r"\g<1>1.5L"),
        (r"\b(?:1 mag|magnum)\b", ""),
    )
]


def normalize_lot_wording(title: str) -> str:
    for pattern, replacement in _REPLACEMENTS:
        title = pattern.sub(replacement, title)
    return title.strip()
