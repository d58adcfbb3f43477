from identification.matching.index.entry import BrandEntry
from identification.matching.label.label import Label
from identification.matching.label.lines import Word
from identification.matching.log_linear import Features


def compare_brand(label: Label, brand: BrandEntry, brand_words: set[Word]) -> Features:
    phrase_qualities = [label.text.find_name(phrase).quality for phrase in brand.phrases]
    features = {
        "parent_brand_read": label.text.find_name(brand.parent_name).quality,
        "brand_phrase_read": max(phrase_qualities, default=0) ** 2,
        "country_conflict": _rate_conflict(label.countries, brand.country),
        "region_conflict": _rate_conflict(label.regions, brand.region),
    }
    reading = label.get_brand_reading(brand.name)
    if reading is None:
        other_strengths = [
            other.strength for other in label.brands if not _is_printed_by(other.brand, brand)
        ]
        return features | {"brand_unread": 1, "other_brand_read": max(other_strengths, default=0)}
    quality = reading.evidence.quality
    rival_strengths = [
        other.strength
        for other in label.brands
        if other.brand.parent_name == brand.name or not brand_words >= {*other.evidence.words}
    ]
    other_name_sizes = [
        salience * word.line.prominence
        for word, salience in label.saliences.items()
        if word not in brand_words
    ]
    return features | {
        "brand_quality": quality,
        "brand_prominence": quality * reading.evidence.prominence,
        "brand_distinctiveness": quality * reading.distinctiveness,
        "rival_brand": max(rival_strengths, default=0),
        # A doubtful brand beside a large other name is probably a misreading.
        "larger_name": (1 - quality) * max(other_name_sizes, default=0),
    }


def _is_printed_by(other: BrandEntry, brand: BrandEntry) -> bool:
    """Return whether the labels of `brand` name `other`, as Lagavulin's name Port Ellen."""
    return any(other.name in name for name in (brand.parent_name, *brand.phrases))


def _rate_conflict(stated_origins: dict[str, float], origin: str) -> float:
    return 0 if not origin or origin in stated_origins else max(stated_origins.values(), default=0)
