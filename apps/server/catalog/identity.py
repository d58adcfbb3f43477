"""The attributes that make a bottling one release, and the catalog id derived from them."""

import hashlib
from dataclasses import dataclass

from catalog.attributes import Attributes, parse_attributes
from catalog.models import STANDARD_VOLUME_ML, Bottling
from catalog.terms import Terms, build_terms
from catalog.text import normalize_text, tokenize_text

MAX_ID_LENGTH = 100
ABV_ID_SEPARATOR = "-abv"


@dataclass(frozen=True, slots=True)
class Identity:
    brand_name: str
    terms: Terms
    age_years: int | None = None
    years: frozenset[int] = frozenset()
    """Vintage and release year together, because a title often does not say which a year is."""
    bottler: str | None = None
    era: str | None = None
    batch: str | None = None
    cask_number: str | None = None
    volume_ml: int = STANDARD_VOLUME_ML


def build_catalog_id(identity: Identity) -> str:
    """Return the URL-safe id, such as "macallan-18yo-oak-sherry-2018"."""
    parts = [
        normalize_text(identity.brand_name),
        f"{identity.age_years}yo" if identity.age_years else "",
        *sorted(identity.terms.distinctive | identity.terms.descriptive),
        *map(str, sorted(identity.years)),
        normalize_text(f"by {identity.bottler}") if identity.bottler else "",
        normalize_text(identity.era or ""),
        normalize_text(f"batch {identity.batch}") if identity.batch else "",
        normalize_text(f"cask {identity.cask_number}") if identity.cask_number else "",
        "" if identity.volume_ml == STANDARD_VOLUME_ML else f"{identity.volume_ml}ml",
    ]
    slug = "-".join(map(_encode_word, " ".join(parts).split()))
    if len(slug) <= MAX_ID_LENGTH:
        return slug
    digest = hashlib.sha256(slug.encode()).hexdigest()[:12]
    return f"{slug[: MAX_ID_LENGTH - len(digest) - 1]}-{digest}"


def append_abv_to_id(catalog_id: str, abv: float) -> str:
    """Return the id of a release that differs from `catalog_id` only in strength."""
    return f"{catalog_id}{ABV_ID_SEPARATOR}{_encode_word(f'{abv:g}')}"


def build_starter_id(bottling: Bottling) -> str:
    attributes = parse_name(bottling.expression, bottling.edition)
    catalog_id = build_catalog_id(build_starter_identity(bottling, attributes))
    has_abv_edition = attributes.abv and not attributes.proof
    return append_abv_to_id(catalog_id, attributes.abv or 0) if has_abv_edition else catalog_id


def parse_name(expression: str, edition: str = "") -> Attributes:
    """Parse a catalog name with the title parser, so that both sides are read the same way."""
    return parse_attributes(f"{expression} ; {edition}")


def build_starter_identity(bottling: Bottling, attributes: Attributes) -> Identity:
    years = (bottling.vintage, attributes.vintage, attributes.bottling_year)
    return Identity(
        brand_name=bottling.brand.name,
        terms=build_name_terms(bottling, attributes),
        age_years=bottling.age_years or attributes.age_years,
        years=frozenset(year for year in years if year),
        bottler=bottling.bottler or None,
        era=attributes.era,
        batch=attributes.batch,
        cask_number=attributes.smws_code or attributes.cask_number,
        volume_ml=bottling.volume_ml,
    )


def build_name_terms(bottling: Bottling, attributes: Attributes) -> Terms:
    """Return the terms of one of `bottling`'s names, given as parsed `attributes`."""
    words = list(attributes.words)
    if attributes.proof:
        words.append(f"{attributes.proof:g}")
    # In the catalog a series name is part of the expression: Ardbeg Provenance is official.
    words += tokenize_text(attributes.sources.get("series", ""))
    if attributes.bottler != bottling.bottler:
        words += tokenize_text(attributes.sources.get("bottler", ""))
    return build_terms(words, bottling.brand.country)


def _encode_word(word: str) -> str:
    return word.replace(".", "p") if word.isascii() else word.encode().hex()
