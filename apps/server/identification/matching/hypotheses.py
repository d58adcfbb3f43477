"""The competing explanations of a label, each with its features."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from identification.matching.as_read import (
    AsRead,
    find_brand_words,
    read_bottlings,
    read_unlisted_brand,
)
from identification.matching.details import complete_entry
from identification.matching.features import expression, numbers, release
from identification.matching.features.brand import compare_brand
from identification.matching.features.candidate import create_candidate
from identification.matching.features.reading import rate_reading
from identification.matching.features.siblings import Sibling, compare_siblings, is_core_bottling
from identification.matching.index.entry import Entry
from identification.matching.label.brands import BrandReading
from identification.matching.label.label import Label
from identification.matching.label.label_text import SCATTERED_NAME_FACTOR
from identification.matching.label.lines import Word
from identification.matching.log_linear import Features
from identification.matching.words import is_distinctive_name, split_name

COMPARISONS = (
    expression.compare_expression,
    expression.compare_grain,
    expression.compare_flavoring,
    expression.rate_unexplained_text,
    numbers.compare_age,
    numbers.compare_vintage,
    numbers.compare_abv,
    numbers.compare_volume,
    release.compare_bottler,
    release.compare_era,
    release.compare_cask_number,
    release.compare_edition,
)
MIDDLE_PRIOR = 3
OWN_EVIDENCE = ("expression_read", "age_equal", "vintage_equal", "edition_equal", "rare_abv_equal")
MIN_OWN_EVIDENCE = 0.2
MAX_AS_READ_BRAND_COUNT = 2
MIN_AS_READ_BRAND_QUALITY = 0.5
MIN_CHILD_QUALITY = 0.8
MIN_RIVAL_STRENGTH_SHARE = 0.75


@dataclass(frozen=True, slots=True)
class Hypothesis:
    """With `entry` None, the bottle is one that the legible text does not name."""

    entry: Entry | None
    features: Features


def create_hypotheses(label: Label, entries: list[Entry]) -> list[Hypothesis]:
    """Return the hypotheses. The first is that the photo shows no whisky that we can name."""
    hypotheses = [Hypothesis(None, {"unknown": 1, "no_whisky_word": 1 - label.whisky_strength})]
    hypotheses += _create_catalog_hypotheses(label, entries)
    for reading in _select_distinct_brands(label):
        hypotheses += _create_unlisted_hypotheses(label, reading, entries)
    for as_read in read_unlisted_brand(label) if label.whisky_strength else ():
        hypotheses.append(Hypothesis(as_read.entry, rate_reading(label, as_read)))
    return hypotheses


def _create_catalog_hypotheses(label: Label, entries: list[Entry]) -> Iterator[Hypothesis]:
    named_entries = list(entries)
    for brand in dict.fromkeys(entry.brand for entry in entries):
        brand_words = find_brand_words(label, brand)
        brand_features = compare_brand(label, brand, brand_words)
        siblings = [
            _compare_entry(label, entry, brand_words) for entry in entries if entry.brand is brand
        ]
        for sibling, sibling_features in zip(siblings, compare_siblings(siblings), strict=True):
            features = brand_features | sibling.features | sibling_features
            entry = sibling.candidate.entry
            is_contradicted = "contradiction" in features
            if "other_size" in features:
                # The catalog still names the whisky, but its id would give another size's price.
                entry = replace(entry, catalog_id=None, volume_ml=label.facts.volume_ml)
                if is_contradicted or any(_is_same_bottle(entry, other) for other in named_entries):
                    continue
                named_entries.append(entry)
            yield Hypothesis(entry if is_contradicted else complete_entry(label, entry), features)


def _compare_entry(label: Label, entry: Entry, brand_words: set[Word]) -> Sibling:
    candidate = create_candidate(label, entry, brand_words)
    features = {"prior": entry.prior - MIDDLE_PRIOR, "share_of_brand": entry.share_of_brand}
    for compare in COMPARISONS:
        features |= compare(candidate)
    if not any(features.get(name, 0) >= MIN_OWN_EVIDENCE for name in OWN_EVIDENCE):
        # Only the prior speaks for this entry, so unread or unexplained text weighs more.
        features["guess_from_sparse_text"] = 1 - label.completeness
        features["guess_beside_name"] = features["unexplained_name"]
    return Sibling(candidate, features)


def _create_unlisted_hypotheses(
    label: Label, reading: BrandReading, entries: list[Entry]
) -> Iterator[Hypothesis]:
    """Yield "some other bottling of this brand", and that bottling as read from the label."""
    brand = reading.brand
    features = compare_brand(label, brand, find_brand_words(label, brand))
    yield Hypothesis(
        None, features | {"unknown_bottling": 1, "sparse_text": 1 - label.completeness}
    )
    if reading.evidence.quality < MIN_AS_READ_BRAND_QUALITY:
        return
    siblings = [entry for entry in entries if entry.brand is brand]
    for as_read in read_bottlings(label, brand, _find_listed_expression(label, siblings)):
        listings = [entry for entry in siblings if _is_listed_as(as_read, entry)]
        if not listings or (label.has_cask_details and any(map(is_core_bottling, listings))):
            yield Hypothesis(
                complete_entry(label, as_read.entry), features | rate_reading(label, as_read)
            )


def _find_listed_expression(label: Label, entries: list[Entry]) -> str:
    """Return the longest expression of `entries` that the label shows in full."""
    expressions = [
        entry.expression
        for entry in entries
        if label.text.find_name(entry.expression).quality > SCATTERED_NAME_FACTOR
        and is_distinctive_name(entry.expression)
    ]
    return max(expressions, key=len, default="")


def _is_same_bottle(entry: Entry, other: Entry) -> bool:
    fields = ("brand", "expression", "age_years", "vintage", "bottler", "edition", "volume_ml")
    return all(getattr(entry, name) == getattr(other, name) for name in fields)


def _select_distinct_brands(label: Label) -> list[BrandReading]:
    """Return the strongest brand and its close rivals, unless they only reuse its words."""
    # A Ledaig label also names its distillery, Tobermory.
    parent_names = {
        reading.brand.parent_name
        for reading in label.brands
        if reading.evidence.quality >= MIN_CHILD_QUALITY
    }
    readings = [reading for reading in label.brands if reading.brand.name not in parent_names]
    brands: list[BrandReading] = []
    claimed_words: set[Word] = set()
    for reading in readings:
        is_close = reading.strength >= MIN_RIVAL_STRENGTH_SHARE * readings[0].strength
        if is_close and claimed_words.isdisjoint(reading.evidence.words):
            brands.append(reading)
        claimed_words.update(reading.evidence.words)
    return brands[:MAX_AS_READ_BRAND_COUNT]


def _is_listed_as(as_read: AsRead, entry: Entry) -> bool:
    """Return whether the reading says nothing that `entry` does not, so it is no alternative."""
    read = as_read.entry
    if read.edition not in ("", entry.edition):
        return False
    if not (read.age_years or read.vintage or read.bottler or read.expression):
        return True
    entry_letters = "".join(
        split_name(" ".join((entry.expression, *entry.aliases, entry.subtitle, entry.edition)))
    )
    return (
        (read.age_years, read.vintage, read.bottler)
        == (entry.age_years, entry.vintage, entry.bottler)
        and bool(read.expression or not entry.expression)
        and (bool(read.bottler) or as_read.known_name in ("", entry.expression))
        and all(word.text in entry_letters for word in as_read.expression_words)
    )
