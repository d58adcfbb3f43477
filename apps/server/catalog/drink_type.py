"""Detects drinks that are not whisky, also when a whisky distillery made them."""

import re

from catalog.text import normalize_text

# These also name the cask that matured a whisky.
_CASK_DRINKS = (
    r"rum|rhum|ron|cognac|armagnac|brandy|calvados|tequila|mezcal|wine|vin|vino|champagne"
    r"|beer|stout|porter|ale|ipa|lager|cider|sake|umeshu|vermouth"
)
_OTHER_DRINKS = (
    # "Liqueur Scotch Whisky" is an old term for a blend of high quality.
    r"liqueur(?! (?:blended )?scotch whisky)"
    r"|gin|genever|vodka|liquor|likor|schnapps|absinthe|aquavit|akvavit|grappa|pisco"
    r"|cachaca|shochu|soju|baijiu|moonshine|cocktail|bitters|highball|new make|spirit drink"
    r"|irish cream|bourbon cream|cream liqueur|flavou?red|botanist"
    r"|new spirit|white dog|eau de vie|rtd|premix"
)
_CASK_WORDS = (
    r"casks?|caskmates|barrels?|barriques?|butts?|hogsheads?|puncheons?|pipes?|wood|oak"
    r"|finish|finished|matured|maturation|seasoned|edition"
)
_DRINK_PATTERN = re.compile(rf"\b(?:(?P<cask_drink>{_CASK_DRINKS})|{_OTHER_DRINKS})\b")
_CASK_AFTER_PATTERN = re.compile(rf"(?: (?:and \w+|{_CASK_DRINKS}))* (?:{_CASK_WORDS})\b")
_CASK_BEFORE_PATTERN = re.compile(r"\b(?:ex|(?:finished|matured|aged) in(?: \w+){0,3}) $")


def find_other_drink(text: str) -> str | None:
    """Return the word that makes `text` another drink, such as "gin", or None.

    "Rum Cask Finish" and "matured in wine barrels" describe a whisky's cask and give None.
    """
    normalized_text = normalize_text(text)
    for match in _DRINK_PATTERN.finditer(normalized_text):
        if not (match["cask_drink"] and _describes_cask(match)):
            return match[0]
    return None


def _describes_cask(match: re.Match[str]) -> bool:
    return bool(
        _CASK_AFTER_PATTERN.match(match.string, match.end())
        or _CASK_BEFORE_PATTERN.search(match.string, 0, match.start())
    )
