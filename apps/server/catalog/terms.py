"""Reduces the words of an expression to terms that do not depend on spelling or order."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from catalog.attributes.age import NUMBER_WORDS

AMERICAN_COUNTRY = "United States"
CASK_STRENGTH = "caskstrength"
LIMITED = "limited"
SPECIAL_RELEASE = "specialrelease"
FEIS_ILE = "feisile"
UNCHILLFILTERED = "unchillfiltered"


def _build_word_set(words: str) -> frozenset[str]:
    return frozenset(words.split())


_FILLER_WORDS = _build_word_set(
    """a an and the of in by from for with de du la ex no nr number release bottling
    bottled bottle whisky whiskey whiskie distilled distilling vintage aged year
    annual yo yr pet nas official ob proof abv s"""
)
_CASK_WORDS = _build_word_set("cask barrel oak wood finish matured hogshead butt")
STYLE_TERMS = _build_word_set("malt grain blend potstill")
_ORIGIN_WORDS = _build_word_set(
    """scotch scotland islay highland speyside lowland campbeltown island orkney irish canadian
    japanese american kentucky tennessee texas indiana colorado indian welsh english swedish
    taiwanese australian tasmanian"""
)
_DESCRIPTIVE_WORDS = (
    _CASK_WORDS
    | STYLE_TERMS
    | {SPECIAL_RELEASE}
    | _ORIGIN_WORDS
    | _build_word_set("straight pure old original label edition serie collection range distillery")
)

_PHRASE_REPLACEMENTS = {
    rf"single (?:(?:{'|'.join(_ORIGIN_WORDS)}) )?(?:malt|mlt)": "malt",
    r"(?:blended|vatted) malt": "malt",
    r"(?:single|blended) grain": "grain",
    r"(?:single |pure )?pot still": "potstill",
    r"(?:natural |original )?(?:cask|barrel) (?:strength|proof)": CASK_STRENGTH,
    r"bottled? in bond": "bonded",
    r"s b": "single barrel",
    r"s m|sgl mlt": "malt",
    r"i i i": "3",
    r"lt wgt|classic malts(?: selection)?": "",
    r"(?:diageo )?special releases?": SPECIAL_RELEASE,
    r"pedro ximenez": "px",
    r"feis ile": FEIS_ILE,
    r"from the barrel": "fromthebarrel",
    r"de luxe": "deluxe",
    r"hand ?fill(?:ed)?": "handfilled",
    r"(?:non|un) ?chill ?filtered": UNCHILLFILTERED,
    r"double double": "doubledouble",
    r"natural colou?r|isle of (?:skye|islay|arran|jura|mull)|west(?= highland)": "",
    # None joins the words, so that they are looked up as one number.
    r"(?:twenty|thirty|forty) (?:one|two|three|four|five|six|seven|eight|nine)": None,
}
_PHRASE_PATTERN = re.compile(rf"\b(?:{'|'.join(f'({key})' for key in _PHRASE_REPLACEMENTS)})\b")
_REPLACEMENTS_BY_GROUP = dict(enumerate(_PHRASE_REPLACEMENTS.values(), 1))

_ORDINAL_WORDS = "first second third fourth fifth sixth seventh eighth ninth tenth"
_ROMAN_NUMERALS = "i ii iii iv v vi vii viii ix"
_SYNONYMS = {
    **{word: str(number) for word, number in NUMBER_WORDS.items()},
    **{word: str(number) for number, word in enumerate(_ROMAN_NUMERALS.split(), 1)},
    **{word: str(number) for number, word in enumerate(_ORDINAL_WORDS.split(), 1)},
    "anniv": "anniversary",
    "bbl": "barrel",
    "bbn": "bourbon",
    "bib": "bonded",
    "blended": "blend",
    "blk": "black",
    "bond": "bonded",
    "bourb": "bourbon",
    "bourbn": "bourbon",
    "brbn": "bourbon",
    "brl": "barrel",
    "cndn": "canadian",
    "co": "company",
    "cs": CASK_STRENGTH,
    "dbl": "double",
    "doublewood": "double wood",
    "ed": "edition",
    "finished": "finish",
    "ksbw": "bourbon",
    "ky": "kentucky",
    "lny": "lunar new year",
    "ltd": LIMITED,
    "maturation": "matured",
    "portwood": "port wood",
    "res": "reserve",
    "rsv": "reserve",
    "sherrywood": "sherry wood",
    "tn": "tennessee",
    "vol": "volume",
    "whk": "whisky",
    "whky": "whisky",
    "whsk": "whisky",
    "whsky": "whisky",
    "wky": "whisky",
}
_WORD_PART_PATTERN = re.compile(r"0*(\d+(?:\.\d+)*)(?:st|nd|rd|th)?|([^\d.]+)")


@dataclass(frozen=True, slots=True)
class Terms:
    distinctive: frozenset[str] = frozenset()
    """Terms that tell one bottling from another, such as "sherry" or "uigeadail"."""
    descriptive: frozenset[str] = frozenset()
    """Terms that one house writes and another leaves out, such as "malt" or "cask"."""


def build_terms(words: Iterable[str], country: str) -> Terms:
    """Classify normalized `words` of a bottling whose brand is from `country`."""
    terms = canonicalize_words(words)
    distinctive, descriptive = set(), set()
    for term, next_term in zip(terms, [*terms[1:], ""], strict=False):
        if term in _FILLER_WORDS:
            continue
        is_origin = term in _ORIGIN_WORDS or (term == "bourbon" and country == AMERICAN_COUNTRY)
        # "Islay" describes any Laphroaig, but "Islay Cask" and "Islay Barley" name a release.
        names_release = is_origin and (next_term in _CASK_WORDS or next_term == "barley")
        names_release |= term == "distillery" and next_term in ("edition", "cask", "release")
        if (is_origin or term in _DESCRIPTIVE_WORDS) and not names_release:
            descriptive.add(term)
        else:
            distinctive.add(term)
    return Terms(frozenset(distinctive), frozenset(descriptive))


def canonicalize_words(words: Iterable[str]) -> list[str]:
    """Unify phrases, abbreviations, numerals and plurals: "Distiller's 1st" is distiller 1."""
    terms = []
    for word in _PHRASE_PATTERN.sub(_replace_phrase, " ".join(words)).split():
        for number, letters in _WORD_PART_PATTERN.findall(word):
            if number:
                terms.append(number)
            elif letters in _SYNONYMS:
                terms.extend(_SYNONYMS[letters].split())
            else:
                is_plural = len(letters) > 3 and letters[-1] == "s" and letters[-2] not in "su"
                terms.append(letters[:-1] if is_plural else letters)
    return terms


def _replace_phrase(match: re.Match[str]) -> str:
    replacement = _REPLACEMENTS_BY_GROUP[match.lastindex or 0]
    return match[0].replace(" ", "") if replacement is None else replacement
