"""Normalization of names, titles and label text, so that spellings compare equal."""

import re
import unicodedata
from functools import lru_cache

# Words that describe any whisky and so name no brand or expression, in normalized form.
GENERIC_WORDS = frozenset(
    """
    a an and the of in by from for with de du la
    whisky whiskey whiskies scotch single malt blended straight kentucky irish canadian japanese
    distillery distilleries distilled distilling bottled bottling product produce scotland
    aged year years old co company ltd limited alc vol
    """.split()  # noqa: SIM905
)

_UNDECOMPOSED_LETTERS = {"ø": "o", "ł": "l", "đ": "d", "ı": "i"}
_PUNCTUATION = str.maketrans("º˚⁄–—‐’‘`´“”", "°°/---''''\"\"", "™®\u00ad\u200b\u200e\u200f\ufeff")
_CJK = "\u3040-\u30fa\u30fc-\u30ff\u3400-\u9fff\uac00-\ud7af"
# A run of CJK characters is its own token, because those scripts put no space before a number.
_TOKEN_PATTERN = re.compile(rf"[{_CJK}]+|\d+(?:\.\d+)+|[^\W_{_CJK}]+(?:'+[^\W_{_CJK}]+)*|&")


def clean_text(text: str) -> str:
    """Unify full-width forms and typographic punctuation. Case and accents are kept."""
    if text.isascii():
        return text.replace("`", "'")
    text = text.replace("⅔", " 2/3").translate(_PUNCTUATION)
    return unicodedata.normalize("NFKC", text)


def fold_text(text: str) -> str:
    """Lower the case and remove Latin accents. Every character keeps its index."""
    return text.lower() if text.isascii() else "".join(map(_fold_character, text))


def find_tokens(folded_text: str) -> list[tuple[str, int, int]]:
    """Return each token of `folded_text` with its start and end index."""
    return [
        ("and" if match[0] == "&" else match[0].replace("'", ""), *match.span())
        for match in _TOKEN_PATTERN.finditer(folded_text)
    ]


def split_words(folded_text: str) -> list[str]:
    return [
        "and" if word == "&" else word.replace("'", "")
        for word in _TOKEN_PATTERN.findall(folded_text)
    ]


def tokenize_text(text: str) -> list[str]:
    """Split into lower-case words without accents: "Jack Daniel's No.7" is jack daniels no 7."""
    return split_words(fold_text(clean_text(text)))


def normalize_text(text: str) -> str:
    return " ".join(tokenize_text(text))


def compact_text(text: str) -> str:
    """Normalize without spaces, so that "Glen Dronach" equals "GlenDronach"."""
    return "".join(tokenize_text(text))


@lru_cache(maxsize=4096)
def _fold_character(character: str) -> str:
    # Only Latin letters lose their marks: a kana's voicing mark and a Hangul final are not accents.
    base_character = unicodedata.normalize("NFD", character)[0]
    folded = (base_character if base_character.isascii() else character).lower()[0]
    return _UNDECOMPOSED_LETTERS.get(folded, folded)
