"""Removes importers, markets, packaging and condition, none of which changes the release."""

import re

from catalog.resolution.lot_condition import ACCESSORY

_PACKAGING = r"(?:box|tube|tin|case|pack|set|carton|canister|packaging)"
_PACKAGING_QUALITY = r"(?:gift|wood(?:en)?|presentation|original|outer|cardboard|metal)"
_GOOD_LEVEL = r"(?:good|excellent|(?:in(?:to)?|mid|low(?:er)?|base of)[ -](?:the )?neck)"
_NOISE = (
    r"\b(?:us|usa|uk|eu|\w+(?:ese|ian|an|ch|ish)) (?:import|market)\b",
    r"[/,] (?:uk|usa?|europe|export|taiwan|japan|asia|germany|france) *$",
    r"(?<=distillers edition )[a-z]{1,3}[-.:;]\S*\d\S*",
    r"^\W*(?:(?:whiske?y|distill(?:ing|ery|ers)) )?(?:co|company)\b\.?",
    r"\b(?:includes|including)\b.*",
    rf"(?:(?:\bwith|\bw/|\band|[&+,]) *(?:(?:\d|a|two) *x? *)?|\b\d *x *){ACCESSORY}"
    r"(?: x ?\d| set| pack)?",
    rf"(?:\b(?:with|in|no|without|w/o) (?:its |an? )?|\bw/ ?|\b(?={_PACKAGING_QUALITY} ))"
    rf"(?:{_PACKAGING_QUALITY} )*{_PACKAGING}\b",
    r"\b(?:lighted )?display (?:box|case)\b|- collection only\b|\bcharity lot\b",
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


def remove_noise(text: str) -> str:
    text = _BATCH_CODE_PATTERN.sub(r"Batch \1\2", text)
    return _IMPORTER_PATTERN.sub(" ", _NOISE_PATTERN.sub(" ", text))
