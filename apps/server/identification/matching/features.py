"""The named features of the ranking model. weights.json holds the weight of each.

A feature is 0 where the label is silent, because an attribute that it does not show is unknown.
"""

from collections.abc import Iterator
from functools import lru_cache

from catalog.attributes import Attributes, parse_attributes
from catalog.models import STANDARD_VOLUME_ML
from identification.matching.as_read import AsRead, find_brand_words
from identification.matching.index.entry import BrandEntry, Entry
from identification.matching.label.facts import Number
from identification.matching.label.label import Label
from identification.matching.label.label_text import NO_EVIDENCE, Evidence, Word
from identification.matching.vocabulary import BRANDS_BY_OWNER
from identification.matching.words import split_name

Features = dict[str, float]
FeatureValues = Iterator[tuple[str, float]]

MAX_EXPRESSION_WEIGHT = 1.5
MAX_UNEXPLAINED_SALIENCE = 1.5
ABV_TOLERANCE = 0.11
COMMON_ABVS = (40, 43, 45, 46)
LAST_OLD_MEASURE_ERA = "1980s"
# A label with this many legible words would have shown the expression or age too.
FULLY_READ_WORD_COUNT = 15


def compute_brand_features(label: Label, brand: BrandEntry) -> Features:
    reading = label.get_brand_reading(brand.name)
    brand_words = find_brand_words(label, brand)
    features = {"parent_brand_read": label.text.find_name(brand.parent_name).quality}
    if reading is None:
        return features | {"brand_unread": 1}
    quality = reading.evidence.quality
    rivals = [
        other.strength
        for other in label.brands
        if other.brand.parent_name == brand.name or not brand_words >= {*other.evidence.words}
    ]
    return features | {
        "brand_quality": quality,
        "brand_prominence": quality * reading.evidence.prominence,
        "brand_distinctiveness": quality * reading.distinctiveness,
        "rival_brand": max(rivals, default=0),
    }


def compute_catalog_features(label: Label, entry: Entry, brand_words: set[Word]) -> Features:
    names = (entry.expression, *entry.aliases, entry.edition, entry.bottler, entry.cask)
    explained_words = brand_words.union(*map(label.text.find_occurrences, filter(None, names)))
    if label.bottler and label.bottler.name == entry.bottler:
        explained_words.update(label.bottler.evidence.words)
    return {
        "prior": entry.prior - 3,
        "unexplained_text": _sum_unexplained_salience(label, explained_words),
        **dict(_compare_expression(label, entry, brand_words)),
        **dict(_compare_age(label, entry, explained_words)),
        **dict(_compare_vintage(label, entry, explained_words)),
        **dict(_compare_bottler(label, entry, explained_words)),
        **dict(_compare_edition(label, entry)),
        **dict(_compare_measures(label, entry)),
        **dict(_compare_grain(label, entry)),
    }


def compute_as_read_features(label: Label, as_read: AsRead) -> Features:
    entry = as_read.entry
    features: Features = {
        "as_read": 1,
        "as_read_age": _get_strength(label.facts.ages, entry.age_years),
        "as_read_vintage": _get_strength(label.facts.vintages, entry.vintage),
        "as_read_bottler": bool(entry.bottler),
        "as_read_expression": min(
            sum(label.saliences.get(word, 0) for word in as_read.expression_words), 1
        ),
    }
    if as_read.brand_words:
        features["unlisted_brand"] = 1
        features["unlisted_brand_salience"] = max(
            label.saliences.get(word, 0) for word in as_read.brand_words
        )
    return features


def find_expression(label: Label, entry: Entry) -> tuple[str, Evidence]:
    """Return the spelling of the entry's expression that the label supports best."""
    names = [name for name in (entry.expression, *entry.aliases) if name]
    return max(
        ((name, label.text.find_name(name)) for name in names),
        key=lambda pair: pair[1].quality,
        default=("", NO_EVIDENCE),
    )


def _compare_expression(label: Label, entry: Entry, brand_words: set[Word]) -> FeatureValues:
    name, evidence = find_expression(label, entry)
    if evidence.words and brand_words.issuperset(evidence.words):
        evidence = NO_EVIDENCE
    words = split_name(name)
    weight = min(sum(map(label.text.lexicon.get_weight, words)), MAX_EXPRESSION_WEIGHT)
    yield "expression_read", weight * evidence.quality
    yield "expression_prominence", weight * evidence.quality * evidence.prominence
    if evidence.is_phrase and len(words) > 1:
        yield "expression_phrase", evidence.quality
    if entry.expression:
        own_words = split_name(entry.expression)
        own_weight = min(sum(map(label.text.lexicon.get_weight, own_words)), 1)
        unread_share = max(1 - evidence.quality / 0.8, 0)
        yield "expression_unread", unread_share * own_weight
        yield "expression_absent", unread_share * _rate_completeness(label)


def _compare_age(label: Label, entry: Entry, explained_words: set[Word]) -> FeatureValues:
    agreement = _get_strength(label.facts.ages, entry.age_years)
    conflict = max(
        (
            age.strength
            for age in _find_other_numbers(label.facts.ages, entry.age_years, explained_words)
            # One digit of a two-digit age is often lost.
            if not (age.value < 10 and str(age.value) in str(entry.age_years))
        ),
        default=0,
    )
    if entry.age_years is None:
        yield "age_unexpected", conflict
        yield "age_keyword_unexpected", label.facts.has_age_keyword and not label.facts.ages
    elif agreement:
        yield "age_equal", agreement
        yield "age_conflict", max(conflict - agreement, 0)
    else:
        yield "age_conflict", conflict
        yield "age_unread", 1
        yield "age_digits_read", label.text.find_reading(str(entry.age_years)).quality


def _compare_vintage(label: Label, entry: Entry, explained_words: set[Word]) -> FeatureValues:
    others = _find_other_numbers(label.facts.vintages, entry.vintage, explained_words)
    conflict = max((vintage.strength for vintage in others), default=0)
    if entry.vintage is None:
        yield "vintage_unexpected", conflict
    elif agreement := label.text.find_reading(str(entry.vintage)).quality:
        yield "vintage_equal", agreement
    else:
        yield "vintage_conflict", conflict
        yield "vintage_unread", 1


def _compare_bottler(label: Label, entry: Entry, explained_words: set[Word]) -> FeatureValues:
    bottler = label.bottler
    if bottler and bottler.name == entry.bottler:
        yield "bottler_equal", bottler.strength
        return
    yield "bottler_unread", bool(entry.bottler)
    if (
        bottler
        and entry.brand.name not in BRANDS_BY_OWNER.get(bottler.name, ())
        and not explained_words.issuperset(bottler.evidence.words or [None])
    ):
        yield "bottler_conflict", bottler.strength


def _compare_edition(label: Label, entry: Entry) -> FeatureValues:
    edition, stated = _parse_edition(entry.edition), label.facts.attributes
    if label.facts.old_measure:
        is_old = edition.era is not None and edition.era <= LAST_OLD_MEASURE_ERA
        if is_old or not entry.vintage:
            yield ("era_equal" if is_old else "era_conflict"), 1
    if not entry.edition:
        return
    pairs = [
        (edition.batch, stated.batch),
        (edition.cask_number, stated.cask_number),
        (edition.smws_code, stated.smws_code),
        (edition.bottling_year, stated.bottling_year),
    ]
    codes = [str(code) for code, _ in pairs if code]
    if (
        any(code and code == stated_code for code, stated_code in pairs)
        or any(len(code) > 2 and label.text.find_name(code).is_phrase for code in codes)
        or label.text.find_name(entry.edition).is_phrase
    ):
        yield "edition_equal", 1
    else:
        yield "edition_unread", 1
        yield "edition_conflict", any(code and stated_code for code, stated_code in pairs)


def _compare_measures(label: Label, entry: Entry) -> FeatureValues:
    abv, volume_ml = label.facts.abv, label.facts.volume_ml
    if abv and entry.abv:
        if abs(abv - entry.abv) <= ABV_TOLERANCE:
            yield ("abv_equal" if abv in COMMON_ABVS else "rare_abv_equal"), 1
        else:
            # Many standard bottlings are sold at 40% in one market and 43% in another.
            yield "abv_conflict", 0.3 if {abv, entry.abv} == {40, 43} else 1
    if volume_ml:
        yield "volume_conflict", volume_ml != entry.volume_ml
    else:
        yield "volume_unread", entry.volume_ml != STANDARD_VOLUME_ML


def _compare_grain(label: Label, entry: Entry) -> FeatureValues:
    """Tell a brand's rye from its bourbon, whose names often omit the grain."""
    is_rye = "rye" in split_name(f"{entry.brand.name} {entry.expression}")
    rye, bourbon = label.text.find_reading("rye"), label.text.find_reading("bourbon")
    if not is_rye and not bourbon.quality:
        yield "grain_conflict", rye.quality
    elif is_rye and not rye.quality:
        yield "grain_conflict", bourbon.quality


def _find_other_numbers(
    numbers: list[Number], value: int | None, explained_words: set[Word]
) -> list[Number]:
    """Return the numbers that differ from `value` and are no part of the entry's own names."""
    return [
        number
        for number in numbers
        if number.value != value
        and not any(
            word in explained_words and (word.text == str(number.value) or not number.is_stated)
            for word in number.line.words
        )
    ]


def _get_strength(numbers: list[Number], value: int | None) -> float:
    return max((number.strength for number in numbers if number.value == value), default=0)


def _sum_unexplained_salience(label: Label, explained_words: set[Word]) -> float:
    saliences = {
        word.text: salience
        for word, salience in label.saliences.items()
        if word not in explained_words
    }
    return min(sum(salience**2 for salience in saliences.values()), MAX_UNEXPLAINED_SALIENCE)


def _rate_completeness(label: Label) -> float:
    return min(len(label.text.words) / FULLY_READ_WORD_COUNT, 1)


@lru_cache(maxsize=4096)
def _parse_edition(edition: str) -> Attributes:
    return parse_attributes(edition)
