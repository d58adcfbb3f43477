"""Removes importers, markets, packaging and lot codes, none of which changes the release."""

import re

from catalog.resolution.lot_condition import ACCESSORY

_PACKAGING = r"(?:box|tube|tin|case|pack|set)"
_NOISE = (
    r"\b(?:us|usa|uk|eu|\w+(?:ese|ian|an|ch|ish)) (?:import|market)\b",
    r"/ (?:uk|usa?|europe|export|taiwan|japan|asia|germany|france) *$",
    r"(?<=distillers edition )[a-z]{1,3}[-.:;]\S*\d\S*",
    r"^\W*(?:(?:whiske?y|distill(?:ing|ery|ers)) )?(?:co|company)\b\.?",
    r"\b(?:includes|including)\b.*",
    rf"(?:(?:\bwith|\bw/|\band|[&+,]) *(?:(?:\d|a|two) *x? *)?|\b\d *x *){ACCESSORY}"
    r"(?: x ?\d| set| pack)?",
    rf"\b(?:(?:with|in|no|without) )?(?:gift|wooden|presentation|original) {_PACKAGING}\b",
    r"\b(?:lighted )?display (?:box|case)\b|- collection only\b",
    r"\b(?:with|in|no|without) (?:box|tube|tin)\b|\b(?:boxed|unboxed|unopened|sealed)\b",
    r"\b[\d.]+ ?ppm\b|\bbtac\b|\b(?:buffalo trace )?antique collection\b",
    r"\b1 ?x(?= ?\d)",
)
_NOISE_PATTERN = re.compile("|".join(_NOISE), re.IGNORECASE)
# Moon Import is also a bottler, so its name stays and keeps its releases apart.
_IMPORTER_PATTERN = re.compile(r"/ (?:[^\s/\d]+ ){1,3}(?<!moon )imports?\b", re.IGNORECASE)


def remove_noise(text: str) -> str:
    return _IMPORTER_PATTERN.sub(" ", _NOISE_PATTERN.sub(" ", text))
