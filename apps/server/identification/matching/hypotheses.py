"""The competing explanations of a label, each with its features."""

from dataclasses import dataclass

from identification.matching.as_read import (
    AsRead,
    find_brand_words,
    read_bottling,
    read_unlisted_brand,
)
from identification.matching.candidates import find_candidates
from identification.matching.features import (
    Features,
    compute_as_read_features,
    compute_brand_features,
    compute_catalog_features,
)
from identification.matching.index.catalog_index import CatalogIndex
from identification.matching.index.entry import Entry
from identification.matching.label.label import Label
from identification.matching.words import split_name

MAX_AS_READ_BRAND_COUNT = 2


@dataclass(frozen=True, slots=True)
class Hypothesis:
    """With `entry` None, the bottle is one that the label does not let us name."""

    entry: Entry | None
    features: Features


def create_hypotheses(label: Label, index: CatalogIndex) -> list[Hypothesis]:
    """Return the hypotheses. The first is that the photo shows no whisky that we can name."""
    candidates = find_candidates(label, index)
    read_brands = [reading.brand for reading in label.brands[:MAX_AS_READ_BRAND_COUNT]]
    brands = {*read_brands, *(entry.brand for entry in candidates)}
    brand_features = {brand: compute_brand_features(label, brand) for brand in brands}
    brand_words = {brand: find_brand_words(label, brand) for brand in brands}

    hypotheses = [Hypothesis(None, {"unknown": 1, "no_whisky_word": 1 - label.whisky_strength})]
    for entry in candidates:
        features = compute_catalog_features(label, entry, brand_words[entry.brand])
        hypotheses.append(Hypothesis(entry, brand_features[entry.brand] | features))
    for brand in read_brands:
        hypotheses.append(Hypothesis(None, brand_features[brand] | {"unknown_bottling": 1}))
        as_read = read_bottling(label, brand)
        if not any(_is_listed_as(as_read, entry) for entry in candidates):
            features = compute_as_read_features(label, as_read)
            hypotheses.append(Hypothesis(as_read.entry, brand_features[brand] | features))
    if label.whisky_strength and (unlisted := read_unlisted_brand(label)):
        hypotheses.append(Hypothesis(unlisted.entry, compute_as_read_features(label, unlisted)))
    return hypotheses


def _is_listed_as(as_read: AsRead, entry: Entry) -> bool:
    """Return whether the reading says nothing that `entry` does not, so it is no alternative."""
    read = as_read.entry
    entry_words = split_name(" ".join((entry.expression, *entry.aliases, entry.edition)))
    return (
        read.brand == entry.brand
        and read.age_years in (None, entry.age_years)
        and read.vintage in (None, entry.vintage)
        and read.bottler in ("", entry.bottler)
        and read.edition in ("", entry.edition)
        and read.volume_ml == entry.volume_ml
        and all(word.text in entry_words for word in as_read.expression_words)
        # An entry that adds a name or a number is only a guess at what was not read.
        and bool(entry.expression) <= bool(read.expression)
        and (read.age_years, read.vintage) == (entry.age_years, entry.vintage)
    )
