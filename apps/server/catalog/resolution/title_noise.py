"""Removes importers, markets, packaging and condition, none of which changes the release."""

import re

from catalog.models import Brand
from catalog.resolution.lot_condition import ACCESSORY
from catalog.text import normalize_text

_PACKAGING = r"(?:box|tube|tin|case|pack|set|carton|canister|packaging)"
_PACKAGING_QUALITY = r"(?:gift|wood(?:en)?|presentation|original|outer|cardboard|metal)"
# "In a wooden box" and "(wooden box)" describe the lot. As part of the name, the box marks an
# edition with its own price: "Macallan Edition No.1 Wooden Box".
_WOODEN_BOX = r"wooden (?:box|case)\b"
_GOOD_LEVEL = r"(?:good|excellent|(?:in(?:to)?|mid|low(?:er)?|base of)[ -](?:the )?neck)"
_NOISE = (
    r"\b(?:us|usa|uk|eu|\w+(?:ese|ian|an|ch|ish)) (?:import|market)\b",
    r"[/,] (?:uk|usa?|europe|export|taiwan|japan|asia|germany|france) *$",
    r"(?<=distillers edition )[a-z]{1,3}[-.:;]\S*\d\S*",
    r"^\W*(?:(?:whiske?y|distill(?:ing|ery|ers)) )?(?:co|company)\b\.?",
    r"\b(?:includes|including)\b.*",
    rf"(?:(?:\bwith|\bw/|\band|[&+,]) *(?:(?:\d|a|two) *x? *)?|\b\d *x *){ACCESSORY}"
    r"(?: x ?\d| set| pack)?",
    rf"(?:\b(?:with|in|no|without|w/o) (?:its |an? )?|\bw/ ?)"
    rf"(?:{_PACKAGING_QUALITY} )*{_PACKAGING}\b",
    rf"(?:(?<=\()|(?<=, )|\b(?!{_WOODEN_BOX}))(?:{_PACKAGING_QUALITY} )+{_PACKAGING}\b",
    r"- collection only\b|\bcharity lot\b",
    # A bottling line's lot code, such as L24B0995.
    r"\bL\d\d[a-z]\d{3,4}\b",
    r"\b(?:boxed|unboxed|owc|bottle only|unopened|never opened|sealed|undamaged)\b",
    rf"\b(?:fill )?level:? {_GOOD_LEVEL}\b",
    r"\b(?:good|excellent|high|mint) (?:condition|(?:fill )?level)\b",
    r"\b[\d.]+ ?ppm\b|\bbtac\b|\b(?:buffalo trace )?antique collection\b|\bnv\b",
    r"\b(?:duty free|travel retail)(?: exclusive)?\b|\bletter [a-z]\b",
)
_NOISE_PATTERN = re.compile("|".join(_NOISE), re.IGNORECASE)
# Moon Import is also a bottler, so its name stays and keeps its releases apart.
_IMPORTER_PATTERN = re.compile(r"/ (?:[^\s/\d]+ ){1,3}(?<!moon )imports?\b", re.IGNORECASE)
# Batch numbers without the keyword: "TB/02-18.09.00/20.JT" and "Batch Strength No.4".
_BATCH_CODE_PATTERN = re.compile(
    r"\bTB/(\d\d)-\S+|(?<=batch strength )(?:no\.? ?|#)(\d+)", re.IGNORECASE
)
_WOODEN_BOX_PATTERN = re.compile(_WOODEN_BOX, re.IGNORECASE)
# A comma or a dash and the words up to the next separator, or words in parentheses.
_SEGMENT_PATTERN = re.compile(r"(?:,| - )(?P<listed>[^,(/\d]+?)(?=[,(/]| - |$)|\((?P<inner>\D+?)\)")


def remove_noise(text: str, brand: Brand) -> str:
    text = _BATCH_CODE_PATTERN.sub(r"Batch \1\2", _remove_origin(text, brand))
    text = _IMPORTER_PATTERN.sub(" ", _NOISE_PATTERN.sub(" ", text))
    return _WOODEN_BOX_PATTERN.sub("Wooden Box", text)


def _remove_origin(text: str, brand: Brand) -> str:
    """Remove each segment that names only where `brand` is from: ", Hokkaido, Japan"."""

    def replace_segment(match: re.Match[str]) -> str:
        words = set(normalize_text(match["listed"] or match["inner"]).split())
        origin_words = normalize_text(f"{brand.region} {brand.country} prefecture").split()
        return " " if words and words.issubset(origin_words) else match[0]

    return _SEGMENT_PATTERN.sub(replace_segment, text)
