from identification.matching.as_read import AsRead
from identification.matching.label.label import Label
from identification.matching.label.numbers import compute_ages_from_dates, get_strength
from identification.matching.log_linear import Features


def rate_reading(label: Label, as_read: AsRead) -> Features:
    """Rate how much the label itself says about a whisky that the catalog lacks."""
    entry = as_read.entry
    expression_salience = sum(label.saliences.get(word, 0) for word in as_read.expression_words)
    brand_saliences = [label.saliences.get(word, 0) for word in as_read.brand_words]
    return _rate_age(label, entry.age_years) | {
        "as_read": 1,
        "as_read_vintage": get_strength(label.facts.vintages, entry.vintage),
        "as_read_bottler": bool(entry.bottler),
        "as_read_expression": min(expression_salience, 1),
        "as_read_known_name": bool(as_read.known_name),
        "unlisted_brand": bool(as_read.brand_words),
        "unlisted_brand_salience": max(brand_saliences, default=0),
    }


def _rate_age(label: Label, age_years: int | None) -> Features:
    facts = label.facts
    strength = get_strength(facts.ages, age_years)
    features = {
        "as_read_age": strength,
        "as_read_other_age": max((age.strength for age in facts.ages), default=0) - strength,
        "as_read_age_missing": age_years is None and bool(facts.age_keyword_lines),
    }
    dated_ages = compute_ages_from_dates(facts.attributes)
    if age_years in dated_ages:
        features["as_read_age_from_dates"] = 1 / (1 + dated_ages.index(age_years))
        features["as_read_age_guessed"] = not strength and len(dated_ages) > 1
    return features
