"""Recognizes titles of drinks that are not whisky."""

from catalog.drink_type import find_other_drink
from catalog.models import ABV_RANGE
from catalog.resolution.brand_finder import SUBTITLE_SEPARATOR
from catalog.resolution.title import Title
from catalog.terms import AMERICAN_COUNTRY

# Japan and Australia allow 37%; flavoured whiskey is 35% or less.
MIN_WHISKY_ABV = 37

_FLAVOUR_TERMS = frozenset(
    {"apple", "blackberry", "caramel", "cherry", "cinnamon", "fire", "honey", "peach", "vanilla"}
)


def is_other_drink(title: Title) -> bool:
    if any(not MIN_WHISKY_ABV <= abv <= ABV_RANGE[1] for abv in title.abv_options):
        return True
    identity = title.identity
    # The Society names its whiskies after tasting notes, such as "Rum and raisin".
    if title.attributes.smws_code:
        return False
    may_be_flavoured = title.brand.country in (AMERICAN_COUNTRY, "Canada") and not (
        identity.age_years
        or identity.cask_number
        or {"finish", "wood"} & identity.terms.descriptive
    )
    if may_be_flavoured and identity.terms.distinctive & _FLAVOUR_TERMS:
        return True
    # After a slash, a numbered cask names its buyer, such as "Total Wine".
    name = title.name.partition(SUBTITLE_SEPARATOR)[0] if identity.cask_number else title.name
    return find_other_drink(name) is not None
