"""Alcoholic strength, as a percentage or as US or British proof."""

import re
from dataclasses import dataclass

from catalog.attributes.working_text import WorkingText

MIN_ABV = 10
MAX_ABV = 80
MIN_WHISKY_ABV = 40
ABV_PER_BRITISH_DEGREE = 4 / 7

_NUMBER = r"(?<!\d)(?<!\d[.,])(?P<number>\d{2,3}(?:[.,]\d{1,2})?)"
_ALCOHOL = r"(?:alc(?:ohol)?\b\.?)"
_VOLUME = r"(?:(?:by\s*)?vol(?:ume)?\.?|abv)"
_ABV_PATTERN = re.compile(
    rf"(?:(?:{_ALCOHOL}|abv)[ :]*)?{_NUMBER} *"
    rf"(?:%(?! *(?:rye|corn|wheat|malt|barley|sherry))(?: *{_ALCOHOL})?(?:[ /]*{_VOLUME})?"
    rf"|°? *(?:g\.?l\b\.?|gradi)|{_VOLUME}|度)"
)
_PROOF_PATTERN = re.compile(
    rf"{_NUMBER}\s*(?P<degree>°)?\s*(?P<us>u\.?s\.?\s*)?(?:proof|prf|pf\b|pr\b)"
)
_BRITISH_PATTERN = re.compile(r"scotch|scotland|26\s*2/3")


@dataclass(frozen=True, slots=True)
class Strength:
    abv: float | None = None
    proof: float | None = None
    is_british_proof: bool = False


def extract_strength(text: WorkingText) -> Strength:
    """Return the stated ABV, else the ABV that the proof implies."""
    abv = None
    for match in _ABV_PATTERN.finditer(text.folded):
        value = _parse_number(match)
        if MIN_ABV <= value <= MAX_ABV:
            abv = abv or value
            text.consume_match(match, "abv")

    proof_match = _PROOF_PATTERN.search(text.folded)
    if proof_match is None or not MIN_ABV * 2 <= _parse_number(proof_match) <= MAX_ABV * 2:
        return Strength(abv)
    proof = _parse_number(proof_match)
    is_british = _is_british_proof(text, proof_match, abv)
    text.consume_match(proof_match, "proof")
    text.sources.setdefault("abv", text.sources["proof"])
    implied_abv = round(proof * ABV_PER_BRITISH_DEGREE, 1) if is_british else proof / 2
    return Strength(abv or implied_abv, proof, is_british)


def _parse_number(match: re.Match[str]) -> float:
    return float(match["number"].replace(",", "."))


def _is_british_proof(text: WorkingText, match: re.Match[str], abv: float | None) -> bool:
    proof = _parse_number(match)
    if abv is not None:
        return abs(proof * ABV_PER_BRITISH_DEGREE - abv) < abs(proof / 2 - abv)
    if match["us"] or proof * ABV_PER_BRITISH_DEGREE > MAX_ABV:
        return False
    is_scotch = bool(_BRITISH_PATTERN.search(text.original.lower()))
    if proof / 2 < MIN_WHISKY_ABV:
        return proof * ABV_PER_BRITISH_DEGREE >= MIN_WHISKY_ABV
    # Scotch for the US market states 86 or 86.8 proof, with or without the degree sign.
    return bool(match["degree"]) and is_scotch and proof % 5 == 0
