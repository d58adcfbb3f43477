"""The label snippets that a match shows as its evidence."""

from identification.matching.features import find_expression
from identification.matching.index.entry import Entry
from identification.matching.label.label import Label

MIN_DETAIL_QUALITY = 0.5


def collect_details(label: Label, entry: Entry) -> tuple[str, ...]:
    """Return what the label shows of `entry`, in the catalog's spelling rather than the OCR's."""
    facts = label.facts
    is_as_read = entry.catalog_id is None
    expression, evidence = find_expression(label, entry)
    age = next((age for age in facts.ages if age.value == entry.age_years), None)
    details = []
    if is_as_read or label.get_brand_reading(entry.brand.name):
        details.append(entry.brand.name.upper())
    if is_as_read or evidence.quality >= MIN_DETAIL_QUALITY:
        details.append(expression.upper())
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
