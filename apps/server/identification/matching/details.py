"""What a match shows of its label: the supporting snippets, and details the catalog lacks."""

from dataclasses import replace

from identification.matching.features.candidate import read_expression
from identification.matching.index.entry import Entry
from identification.matching.label.label import Label
from identification.matching.label.numbers import LIKELY_STRENGTH
from identification.matching.words import split_name

MIN_DETAIL_QUALITY = 0.6
MIN_TERM_QUALITY = 0.75
RELEASE_TERMS = (
    "Cask Strength",
    "Barrel Proof",
    "Barrel Strength",
    "Bottled in Bond",
    "Single Barrel",
    "Small Batch",
    "Double Cask",
    "Triple Cask",
    "Pot Still",
    "Single Grain",
    "Limited Edition",
)


def complete_entry(label: Label, entry: Entry) -> Entry:
    """Add what the label states and the catalog leaves open: batches differ in these details."""
    age_years = entry.age_years
    if entry.is_listed and entry.vintage and not age_years:
        age_years = next((a.value for a in label.facts.ages if a.strength >= LIKELY_STRENGTH), None)
    edition = entry.edition
    # Otherwise the text may belong to a sibling: "Double Cask" is no edition of Sherry Oak.
    if not (entry.is_listed and entry.expression) or _is_expression_read(label, entry):
        edition = edition or _read_edition(label) or _find_release_terms(label, entry)
    return replace(entry, age_years=age_years, edition=edition, abv=entry.abv or label.facts.abv)


def _read_edition(label: Label) -> str:
    attributes = label.facts.attributes
    if attributes.batch:
        return f"Batch {attributes.batch}"
    if any(vintage.value == attributes.bottling_year for vintage in label.facts.vintages):
        return ""
    is_stated = attributes.bottling_year and not attributes.sources["bottling_year"].isdigit()
    return f"{attributes.bottling_year} Release" if is_stated else ""


def _find_release_terms(label: Label, entry: Entry) -> str:
    """Return the first two of RELEASE_TERMS that the label adds to the entry's name."""
    name_words = set(split_name(f"{entry.brand.name} {entry.expression} {entry.subtitle}"))
    terms = [
        term
        for term in RELEASE_TERMS
        if label.text.find_reading("".join(split_name(term))).quality >= MIN_TERM_QUALITY
        and not name_words.issuperset(split_name(term))
    ]
    return ", ".join(terms[:2])


def _is_expression_read(label: Label, entry: Entry) -> bool:
    return read_expression(label, entry).evidence.quality >= MIN_DETAIL_QUALITY


def collect_details(label: Label, entry: Entry) -> tuple[str, ...]:
    """Return what the label shows of `entry`, in the catalog's spelling rather than the OCR's."""
    facts = label.facts
    is_as_read = not entry.is_listed
    age = next((age for age in facts.ages if age.value == entry.age_years), None)
    expression = read_expression(label, entry)
    details = []
    if is_as_read or label.get_brand_reading(entry.brand.name):
        details.append(entry.brand.name.upper())
    if is_as_read or expression.evidence.quality >= MIN_DETAIL_QUALITY:
        details.append(expression.name.upper())
    if age:
        details.append(f"AGED {age.value} YEARS" if age.is_stated else str(age.value))
    if entry.vintage and label.text.find_reading(str(entry.vintage)).quality:
        details.append(str(entry.vintage))
    if label.bottler and label.bottler.name == entry.bottler:
        details.append(entry.bottler.upper())
    if label.text.find_name(entry.edition).is_phrase:
        details.append(entry.edition.upper())
    if facts.abv and facts.abv == entry.abv:
        details.append(f"{facts.abv:g}% vol")
    return tuple(dict.fromkeys(filter(None, details)))
