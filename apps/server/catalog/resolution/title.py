"""Reads what a title states about its bottling."""

import re
from dataclasses import dataclass, replace

from catalog.attributes import Attributes, parse_attributes
from catalog.attributes.age import NUMBER_WORDS
from catalog.attributes.strength import ABV_PER_BRITISH_DEGREE
from catalog.attributes.working_text import GAP
from catalog.identity import Identity
from catalog.models import Brand
from catalog.resolution.lot_size import get_lot_volume, has_imperial_size
from catalog.resolution.outcomes import SkippedLotError, SkipReason
from catalog.resolution.title_noise import remove_noise
from catalog.terms import AMERICAN_COUNTRY, CASK_STRENGTH, build_terms, canonicalize_words
from catalog.text import normalize_text, tokenize_text

# Britain and the United States changed to metric bottles in 1980.
IMPERIAL_ERA = "pre-1980"
MIN_IMPLIED_CASK_STRENGTH_ABV = 55

_OFFICIAL_PATTERN = re.compile(r"\b(?:original|official|distillery) bottling\b", re.IGNORECASE)
_OLD_LABEL_PATTERN = re.compile(
    r"(?<!^)(?<!year )(?<!years )(?<!year-)\b(?:old(?:er)?|previous|discontinued|vintage) "
    r"(?:bottling|bottle|label|style|presentation|version)\b",
    re.IGNORECASE,
)
_SHORT_DECADE_PATTERN = re.compile(r"(?<![\w/-])'?([3-9]0)'?s\b", re.IGNORECASE)
_MATURATION_PATTERN = re.compile(rf"\b(?:matured|finished) in ([^{GAP}]+)", re.IGNORECASE)
_LEADING_AGE_PATTERN = re.compile(r"^\W*([3-9]|[1-5]\d)(?![\w.,/%°]| ?(?:%|c?l\b|x\b))")


@dataclass(frozen=True, slots=True)
class Title:
    brand: Brand
    identity: Identity
    attributes: Attributes
    name: str
    """The source text of the expression."""
    cask: str
    """A description of the maturation that is not part of the name."""
    abv_options: tuple[float, ...]
    """The stated strength: none, one, or both readings of a proof that may be British."""
    implied_terms: frozenset[str]
    """Terms that a catalog name may require, but that need no counterpart in it."""
    bare_numbers: frozenset[int]
    """Numbers without a unit, which may be the age: "Ardbeg Ten", "Balvenie DoubleWood 12"."""
    has_leading_year: bool
    has_stated_size: bool

    def get_abv(self) -> float | None:
        return _round_abv(self.attributes, self.abv_options)

    def get_stated_vintage(self) -> int | None:
        """Return the vintage only if a keyword or a second year shows that it is one."""
        attributes = self.attributes
        is_bare_year = attributes.sources.get("vintage", "").isdigit()
        return None if is_bare_year and not attributes.bottling_year else attributes.vintage


def read_title(
    brand: Brand, text: str, folded_size: str, abv: float | None, official_names: str
) -> list[Title]:
    """Return the readings of a title. A bottling that the catalog lacks takes the last one.

    `official_names` is the normalized text of the brand's official expressions.
    """
    text, official_count = _OFFICIAL_PATTERN.subn(" ", text)
    text = _SHORT_DECADE_PATTERN.sub(r"19\1s", remove_noise(text, brand))
    text, old_label_count = _OLD_LABEL_PATTERN.subn(" ", text)
    attributes = parse_attributes(text)
    if old_label_count and not (attributes.era or attributes.vintage or attributes.bottling_year):
        raise SkippedLotError(SkipReason.AMBIGUOUS)
    readings = [attributes]
    if attributes.age_years is None and (aged_text := _add_age_unit(text)):
        # The number is the name in "Maker's Mark 46", and the age in "Lagavulin 16".
        readings.append(parse_attributes(aged_text))

    if attributes.bottler and not attributes.smws_code:
        official_readings = [_read_as_official(reading, brand) for reading in readings]
        if official_count or attributes.bottler == brand.distillery:
            readings = official_readings
        elif _is_official_name(attributes, official_names):
            readings = official_readings + readings
    return [_build_title(brand, text, reading, folded_size, abv) for reading in readings]


def read_abv(title: str, brand: Brand) -> float | None:
    """Return the ABV if `title` gives one. On Scotch, "100 Proof" is either 50% or 57%."""
    attributes = parse_attributes(remove_noise(title, brand))
    return _round_abv(attributes, _get_abv_options(attributes, brand, None))


def _round_abv(attributes: Attributes, abv_options: tuple[float, ...]) -> float | None:
    """Return the only option as a label prints it: 58.65% is 58.6%, and 80° proof is 46%."""
    if len(abv_options) != 1:
        return None
    if attributes.is_british_proof and attributes.sources["abv"] == attributes.sources["proof"]:
        return round(abv_options[0], 0)
    return round(abv_options[0] * 100) // 10 / 10


def _add_age_unit(text: str) -> str | None:
    aged_text, count = _LEADING_AGE_PATTERN.subn(r"\1 Year Old ", text)
    return aged_text if count else None


def _is_official_name(attributes: Attributes, official_names: str) -> bool:
    """Return True for "Ardbeg Provenance", though Douglas Laing has a series of that name."""
    sources = (attributes.sources.get(name, "") for name in ("bottler", "series"))
    return all(normalize_text(source) in official_names for source in sources)


def _read_as_official(attributes: Attributes, brand: Brand) -> Attributes:
    names = [attributes.sources.get("series", "")]
    if attributes.bottler != brand.distillery:
        names.append(attributes.sources.get("bottler", ""))
    remainder = " ".join([attributes.remainder, *names])
    return replace(attributes, bottler=None, series=None, remainder=remainder)


def _build_title(
    brand: Brand, text: str, attributes: Attributes, folded_size: str, abv: float | None
) -> Title:
    name, cask = _split_maturation(attributes, brand)
    abv_options = _get_abv_options(attributes, brand, abv)
    implied_words = tokenize_text(f"{cask} {attributes.series or ''}")
    if attributes.proof:
        implied_words.append(f"{attributes.proof:g}")
    elif abv_options and brand.country == AMERICAN_COUNTRY:
        implied_words.append(f"{abv_options[0] * 2:g}")

    if abv_options and min(abv_options) >= MIN_IMPLIED_CASK_STRENGTH_ABV:
        implied_words.append(CASK_STRENGTH)

    years = frozenset(year for year in (attributes.vintage, attributes.bottling_year) if year)
    if attributes.batch and not attributes.batch.isdigit():
        # A code such as B522 includes the year, whereas batch numbers can restart each year.
        years -= {attributes.bottling_year}
    era = attributes.era
    if attributes.vintage and attributes.age_years:
        era = None
    elif not era and not years and _has_imperial_measures(attributes, folded_size):
        era = IMPERIAL_ERA
    identity = Identity(
        brand_name=brand.name,
        terms=build_terms(tokenize_text(name), brand.country),
        age_years=attributes.age_years,
        years=years,
        bottler=attributes.bottler,
        era=era,
        batch=attributes.batch,
        cask_number=attributes.smws_code or attributes.cask_number,
        volume_ml=get_lot_volume(attributes, folded_size),
    )
    return Title(
        brand=brand,
        identity=identity,
        attributes=attributes,
        name=name,
        cask=cask,
        abv_options=abv_options,
        implied_terms=frozenset(canonicalize_words(implied_words)),
        bare_numbers=_find_bare_numbers(attributes.words),
        has_leading_year=text.lstrip(" -,").startswith(str(attributes.vintage)),
        has_stated_size=bool(attributes.volume_ml or folded_size),
    )


def _find_bare_numbers(words: tuple[str, ...]) -> frozenset[int]:
    if "edition" in words or "no" in words:
        return frozenset()
    numbers = (int(word) if word.isdecimal() else NUMBER_WORDS.get(word) for word in words)
    return frozenset(filter(None, numbers))


def _split_maturation(attributes: Attributes, brand: Brand) -> tuple[str, str]:
    """Separate "Matured in Sherry Butt" from the name, if the rest identifies the release."""
    match = _MATURATION_PATTERN.search(attributes.remainder)
    if match is None:
        return attributes.remainder, ""
    name = attributes.remainder.replace(match[0], " ")
    is_identified = (
        attributes.cask_number
        or (attributes.bottler and attributes.vintage)
        or build_terms(tokenize_text(name), brand.country).distinctive
    )
    return (name, match[1]) if is_identified else (attributes.remainder, "")


def _get_abv_options(attributes: Attributes, brand: Brand, abv: float | None) -> tuple[float, ...]:
    if attributes.proof and attributes.sources["abv"] == attributes.sources["proof"]:
        if abv:
            return (abv,)
        if brand.country == "Scotland" and not attributes.is_british_proof:
            return (attributes.proof / 2, attributes.proof * ABV_PER_BRITISH_DEGREE)
    stated_abv = attributes.abv or abv
    return (stated_abv,) if stated_abv else ()


def _has_imperial_measures(attributes: Attributes, folded_size: str) -> bool:
    # A few modern releases are named "100° Proof", but only old labels state 70° or 75°.
    has_low_british_proof = attributes.is_british_proof and (attributes.proof or 0) < 100
    return has_low_british_proof or has_imperial_size(attributes, folded_size)
