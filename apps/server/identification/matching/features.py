"""The named features of the ranking model. weights.json holds the weight of each.

A feature is 0 where the label is silent, because an attribute that it does not show is unknown.
"""

from collections.abc import Iterator
from functools import lru_cache

from catalog.attributes import Attributes, parse_attributes
from catalog.models import STANDARD_VOLUME_ML
from identification.matching.as_read import MIN_BOTTLER_STRENGTH, AsRead, find_brand_words
from identification.matching.index.entry import BrandEntry, Entry
from identification.matching.label.facts import Number
from identification.matching.label.label import Label
from identification.matching.label.label_text import NO_EVIDENCE, Evidence, Word
from identification.matching.words import split_name

Features = dict[str, float]
FeatureValues = Iterator[tuple[str, float]]

MAX_EXPRESSION_WEIGHT = 1.5
MAX_UNEXPLAINED_SALIENCE = 1.5
FIRM_STRENGTH = 0.85
SINGLE_CASK_WORDS = frozenset({"single", "barrel", "private", "solist"})
ABV_TOLERANCE = 0.11
COMMON_ABVS = (40, 43, 45, 46)
LAST_OLD_MEASURE_ERA = "1980s"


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
        "larger_name": (1 - quality) * _find_largest_name(label, brand_words),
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
        "contradiction": _is_contradicted(label, entry, explained_words),
        **dict(_rate_unexplained_text(label, entry, explained_words)),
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
        ((name, label.text.find_name(_remove_brand(name, entry.brand))) for name in names),
        key=lambda pair: pair[1].quality,
        default=("", NO_EVIDENCE),
    )


def _remove_brand(name: str, brand: BrandEntry) -> str:
    """The brand's own name is no evidence for an expression such as "Ardbeg Day"."""
    return name.replace(brand.name, "")


def _is_contradicted(label: Label, entry: Entry, explained_words: set[Word]) -> bool:
    """Return whether the label clearly states another age, vintage, bottler, size or era."""
    facts = label.facts
    edition_features = dict(_compare_edition(label, entry))
    ages = _find_other_numbers(facts.ages, entry.age_years, explained_words)
    vintages = _find_other_numbers(facts.vintages, entry.vintage, explained_words)
    # The catalog often omits the age of a bottling that its vintage identifies.
    is_age_settled = _get_strength(facts.ages, entry.age_years) or (
        entry.vintage and not entry.age_years
    )
    return bool(
        (
            not is_age_settled
            and any(_is_firm(age) and not _is_part_of_age(age, entry) for age in ages)
        )
        or (
            (entry.vintage or entry.age_years)
            and not _get_strength(facts.vintages, entry.vintage)
            and any(map(_is_firm, vintages))
        )
        or dict(_compare_bottler(label, entry, explained_words)).get("bottler_conflict", 0)
        >= MIN_BOTTLER_STRENGTH
        or "era_conflict" in edition_features
        or (
            "cask_number_unexpected" in edition_features
            and label.text.find_reading("singlecask").quality
        )
        or facts.volume_ml not in (None, entry.volume_ml)
    )


def _is_firm(number: Number) -> bool:
    return number.is_stated and number.strength >= FIRM_STRENGTH


def _is_part_of_age(age: Number, entry: Entry) -> bool:
    """One digit of a large two-digit numeral is often lost."""
    return age.value < 10 and len(age.line.words) == 1 and str(age.value) in str(entry.age_years)


def _compare_expression(label: Label, entry: Entry, brand_words: set[Word]) -> FeatureValues:
    name, evidence = find_expression(label, entry)
    if evidence.words and brand_words.issuperset(evidence.words):
        evidence = NO_EVIDENCE
    words = split_name(_remove_brand(name, entry.brand))
    weight = min(sum(map(label.text.lexicon.get_weight, words)), MAX_EXPRESSION_WEIGHT)
    yield "expression_read", weight * evidence.quality
    yield "expression_prominence", weight * evidence.quality * evidence.prominence
    if not label.get_brand_reading(entry.brand.name):
        rarities = [label.text.lexicon.get_rarity(word) * min(len(word) / 7, 1) for word in words]
        yield "expression_implies_brand", min(sum(rarities), 1) * evidence.quality**2
    if evidence.is_phrase and len(words) > 1:
        yield "expression_phrase", evidence.quality
    if entry.expression:
        own_words = split_name(entry.expression)
        own_weight = min(sum(map(label.text.lexicon.get_weight, own_words)), 1)
        unread_share = max(1 - evidence.quality / 0.8, 0)
        yield "expression_complete", evidence.quality**4
        yield "expression_unread", unread_share * own_weight
        yield "expression_absent", unread_share * label.completeness


def _compare_age(label: Label, entry: Entry, explained_words: set[Word]) -> FeatureValues:
    agreement = _get_strength(label.facts.ages, entry.age_years)
    conflict = max(
        (
            age.strength
            for age in _find_other_numbers(label.facts.ages, entry.age_years, explained_words)
            if not _is_part_of_age(age, entry)
        ),
        default=0,
    )
    if entry.age_years is None:
        yield "age_unexpected", 0 if entry.vintage else conflict
        yield "age_keyword_unexpected", bool(label.facts.age_keyword_lines) and not label.facts.ages
    elif agreement:
        yield "age_equal", agreement
        yield "age_conflict", max(conflict - agreement, 0)
    else:
        yield "age_conflict", conflict
        yield "age_unread", 1
        yield "age_absent", 0 if label.facts.age_keyword_lines else label.completeness
        yield "age_digit_read", any(_is_part_of_age(age, entry) for age in label.facts.ages)
        yield "age_digits_read", _rate_unattributed_number(label, entry.age_years)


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
    if label.bottler and label.bottler.name == entry.bottler:
        yield "bottler_equal", label.bottler.strength
        return
    yield "bottler_unread", bool(entry.bottler)
    if bottler := label.find_independent_bottler(entry.brand, explained_words):
        yield "bottler_conflict", bottler.strength


def _compare_edition(label: Label, entry: Entry) -> FeatureValues:
    edition, stated = _parse_edition(entry.edition), label.facts.attributes
    if label.facts.old_measure:
        is_old = edition.era is not None and edition.era <= LAST_OLD_MEASURE_ERA
        if is_old or not entry.vintage:
            yield ("era_equal" if is_old else "era_conflict"), 1
    if stated.cask_number and not (edition.cask_number or _is_single_cask(entry)):
        yield "cask_number_unexpected", 1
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
        or label.text.find_name(entry.edition).quality > 0.8
        or any(line.text == f"#{edition.batch}" for line in label.text.lines)
    ):
        yield "edition_equal", 1
    else:
        yield "edition_unread", 1
        yield "edition_conflict", any(code and stated_code for code, stated_code in pairs)


def _is_single_cask(entry: Entry) -> bool:
    """Return whether each bottle of the release comes from one numbered cask."""
    return bool(entry.vintage) or not SINGLE_CASK_WORDS.isdisjoint(split_name(entry.expression))


def _compare_measures(label: Label, entry: Entry) -> FeatureValues:
    abv, volume_ml = label.facts.abv, label.facts.volume_ml
    if abv and entry.abv:
        if abs(abv - entry.abv) <= ABV_TOLERANCE:
            yield ("abv_equal" if abv in COMMON_ABVS else "rare_abv_equal"), 1
        else:
            # Many standard bottlings are sold at 40% in one market and 43% in another.
            yield "abv_conflict", 0.3 if {abv, entry.abv} == {40, 43} else 1
    if volume_ml is None:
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


def _rate_unattributed_number(label: Label, value: int) -> float:
    """Rate digits amid garbled text, unless they are an ordinal or a percentage."""
    return max(
        (
            reading.quality
            for reading in label.text.readings.get(str(value), ())
            if not (word := reading.words[-1]).line.text.lower().startswith(("th", "%"), word.end)
        ),
        default=0,
    )


def _get_strength(numbers: list[Number], value: int | None) -> float:
    return max((number.strength for number in numbers if number.value == value), default=0)


def _rate_unexplained_text(label: Label, entry: Entry, explained_words: set[Word]) -> FeatureValues:
    saliences = {
        word.text: salience
        for word, salience in label.saliences.items()
        if word not in explained_words
    }
    total = sum(salience**2 for salience in saliences.values())
    yield "unexplained_text", min(total, MAX_UNEXPLAINED_SALIENCE)
    largest = max(saliences.values(), default=0)
    yield "unexplained_name", largest
    # Beside the entry's own expression a further name is a slogan; without it, another bottling.
    yield "other_expression", largest**2 * (1 - find_expression(label, entry)[1].quality)


def _find_largest_name(label: Label, brand_words: set[Word]) -> float:
    return max(
        (
            s * word.line.prominence
            for word, s in label.saliences.items()
            if word not in brand_words
        ),
        default=0,
    )


@lru_cache(maxsize=4096)
def _parse_edition(edition: str) -> Attributes:
    return parse_attributes(edition)
