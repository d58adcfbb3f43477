"""The competing explanations of a label, each with its features."""

from dataclasses import dataclass

from identification.matching.as_read import (
    AsRead,
    find_brand_words,
    read_bottling,
    read_unlisted_brand,
)
from identification.matching.candidates import find_candidates
from identification.matching.details import complete_entry
from identification.matching.features import (
    Features,
    compute_as_read_features,
    compute_brand_features,
    compute_catalog_features,
)
from identification.matching.index.catalog_index import CatalogIndex
from identification.matching.index.entry import Entry
from identification.matching.label.label import Label
from identification.matching.label.label_text import Word
from identification.matching.label.names import BrandReading
from identification.matching.words import split_name

MAX_AS_READ_BRAND_COUNT = 2
MIN_AS_READ_BRAND_QUALITY = 0.5
MIN_RIVAL_STRENGTH_SHARE = 0.75
VARIANT_EVIDENCE = {"edition_equal", "era_equal", "rare_abv_equal"}


@dataclass(frozen=True, slots=True)
class Hypothesis:
    """With `entry` None, the bottle is one that the label does not let us name."""

    entry: Entry | None
    features: Features


def create_hypotheses(label: Label, index: CatalogIndex) -> list[Hypothesis]:
    """Return the hypotheses. The first is that the photo shows no whisky that we can name."""
    candidates = find_candidates(label, index)
    readings = _select_distinct_brands(label)
    brands = {reading.brand for reading in readings} | {entry.brand for entry in candidates}
    brand_features = {brand: compute_brand_features(label, brand) for brand in brands}
    brand_words = {brand: find_brand_words(label, brand) for brand in brands}

    standard_releases = {_get_release(entry) for entry in candidates if not entry.edition}

    hypotheses = [Hypothesis(None, {"unknown": 1, "no_whisky_word": 1 - label.whisky_strength})]
    for entry in candidates:
        features = compute_catalog_features(label, entry, brand_words[entry.brand])
        is_variant = entry.edition and _get_release(entry) in standard_releases
        if is_variant and VARIANT_EVIDENCE.isdisjoint(features):
            features["variant_unread"] = 1
        hypotheses.append(
            Hypothesis(
                entry if features["contradiction"] else complete_entry(label, entry),
                brand_features[entry.brand] | features,
            )
        )
    for reading in readings:
        brand = reading.brand
        features = {"unknown_bottling": 1, "sparse_text": 1 - label.completeness}
        hypotheses.append(Hypothesis(None, brand_features[brand] | features))
        as_read = read_bottling(label, brand)
        siblings = [entry for entry in candidates if entry.brand == brand]
        if reading.evidence.quality >= MIN_AS_READ_BRAND_QUALITY and not any(
            _is_listed_as(as_read, entry) for entry in siblings
        ):
            features = compute_as_read_features(label, as_read)
            hypotheses.append(Hypothesis(as_read.entry, brand_features[brand] | features))
    if label.whisky_strength and (unlisted := read_unlisted_brand(label)):
        hypotheses.append(Hypothesis(unlisted.entry, compute_as_read_features(label, unlisted)))
    return hypotheses


def _get_release(entry: Entry) -> tuple[object, ...]:
    return entry.brand, entry.expression, entry.age_years, entry.vintage, entry.bottler


def _select_distinct_brands(label: Label) -> list[BrandReading]:
    """Return the strongest brand and its close rivals, unless they only reuse its words."""
    brands: list[BrandReading] = []
    claimed_words: set[Word] = set()
    for reading in label.brands:
        is_close = reading.strength >= MIN_RIVAL_STRENGTH_SHARE * label.brands[0].strength
        if is_close and claimed_words.isdisjoint(reading.evidence.words):
            brands.append(reading)
        claimed_words.update(reading.evidence.words)
    return brands[:MAX_AS_READ_BRAND_COUNT]


def _is_listed_as(as_read: AsRead, entry: Entry) -> bool:
    """Return whether the reading says nothing that `entry` does not, so it is no alternative."""
    read = as_read.entry
    entry_letters = "".join(split_name(" ".join((entry.expression, *entry.aliases, entry.edition))))
    is_bare_brand = not (read.age_years or read.vintage or read.bottler or read.expression)
    return (
        read.edition in ("", entry.edition)
        and read.volume_ml == entry.volume_ml
        and (
            is_bare_brand
            or (
                (read.age_years, read.vintage, read.bottler)
                == (entry.age_years, entry.vintage, entry.bottler)
                and bool(entry.expression) <= bool(read.expression)
                and all(word.text in entry_letters for word in as_read.expression_words)
            )
        )
    )
