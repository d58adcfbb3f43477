"""Finds the catalog's brands in a label's text."""

from dataclasses import dataclass

from catalog.attributes.smws_code import get_smws_brand_name
from identification.matching.index.catalog_index import CatalogIndex
from identification.matching.index.entry import BrandEntry
from identification.matching.label.facts import LabelFacts
from identification.matching.label.label_text import LabelText
from identification.matching.label.names import find_entry_indexes, rate_distinctiveness
from identification.matching.label.readings import Evidence

MAX_BRAND_COUNT = 5
MIN_BRAND_QUALITY = 0.25
MIN_PARTIAL_DISTINCTIVENESS = 0.45
MIN_SUFFIXED_QUALITY = 0.8


@dataclass(frozen=True, slots=True)
class BrandReading:
    brand_index: int
    brand: BrandEntry
    evidence: Evidence
    distinctiveness: float

    @property
    def strength(self) -> float:
        return self.evidence.strength * (1 + self.distinctiveness) / 2


def read_brands(text: LabelText, facts: LabelFacts, index: CatalogIndex) -> list[BrandReading]:
    """Return the brands that the label may name, strongest first."""
    smws_brand_name = get_smws_brand_name(facts.attributes.smws_code or "")
    readings = [
        BrandReading(brand_index, brand, Evidence(1, 1), 1)
        for brand_index, brand in enumerate(index.brands if smws_brand_name else ())
        if brand.name == smws_brand_name
    ]
    for brand_index in find_entry_indexes(text, index.brand_postings):
        brand = index.brands[brand_index]
        spelling_readings = [
            BrandReading(brand_index, brand, evidence, rate_distinctiveness(text, name, evidence))
            for name in brand.spellings
            if (evidence := text.find_name(name)).quality >= MIN_BRAND_QUALITY
        ]
        best = max(spelling_readings, key=lambda reading: reading.strength, default=None)
        if best and (
            best.evidence.is_phrase or best.distinctiveness >= MIN_PARTIAL_DISTINCTIVENESS
        ):
            readings.append(best)
    readings = [reading for reading in readings if not _is_glenlivet_suffix(reading, readings)]
    return sorted(readings, key=lambda reading: -reading.strength)[:MAX_BRAND_COUNT]


def _is_glenlivet_suffix(reading: BrandReading, readings: list[BrandReading]) -> bool:
    """Many Speyside distilleries once added the valley to their names: "Dailuaine-Glenlivet"."""
    if reading.brand.name != "Glenlivet":
        return False
    first_line = reading.evidence.words[0].line if reading.evidence.words else None
    return any(
        other is not reading
        and other.evidence.quality >= MIN_SUFFIXED_QUALITY
        and other.brand.region == "Speyside"
        and any(word.line is first_line for word in other.evidence.words)
        for other in readings
    )
