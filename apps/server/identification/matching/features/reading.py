from identification.matching.as_read import AsRead
from identification.matching.features.candidate import Features
from identification.matching.label.label import Label
from identification.matching.label.numbers import get_strength


def rate_reading(label: Label, as_read: AsRead) -> Features:
    """Rate how much the label itself says about a whisky that the catalog lacks."""
    entry = as_read.entry
    expression_salience = sum(label.saliences.get(word, 0) for word in as_read.expression_words)
    brand_saliences = [label.saliences.get(word, 0) for word in as_read.brand_words]
    return {
        "as_read": 1,
        "as_read_age": get_strength(label.facts.ages, entry.age_years),
        "as_read_vintage": get_strength(label.facts.vintages, entry.vintage),
        "as_read_bottler": bool(entry.bottler),
        "as_read_expression": min(expression_salience, 1),
        "as_read_known_name": bool(as_read.known_name),
        "unlisted_brand": bool(as_read.brand_words),
        "unlisted_brand_salience": max(brand_saliences, default=0),
    }
