"""The unit of comparison: catalog names, labels and queries all split into the same words."""

import re
from functools import lru_cache

from catalog.text import clean_text, find_tokens, fold_text
from identification.matching.vocabulary import BOILERPLATE_WORDS, FREQUENT_WORDS

_NUMBER_OR_LETTERS_PATTERN = re.compile(r"\d+(?:\.\d+)*|[^\d.]+")
_FOUNDING_YEAR_PATTERN = re.compile(r"1[5-8]\d\d")
_ARTICLES = ("the",)


def find_words(folded_text: str) -> list[tuple[str, int, int]]:
    """Return each word with its start and end index. Digits are split from adjacent letters."""
    words = []
    for token, start, end in find_tokens(folded_text):
        if token.isalpha() or token.isdigit():
            words.append((token, start, end))
            continue
        for match in _NUMBER_OR_LETTERS_PATTERN.finditer(folded_text, start, end):
            if word := match[0].replace("'", ""):
                words.append((word, *match.span()))
    return words


@lru_cache(maxsize=20_000)
def split_name(name: str) -> tuple[str, ...]:
    """Return the words of a name without its leading article: "The Lot40" is lot, 40."""
    words = tuple(word for word, _, _ in find_words(fold_text(clean_text(name))))
    return words[1:] if len(words) > 1 and words[0] in _ARTICLES else words


def is_distinctive_name(name: str) -> bool:
    """Return False for "Single Malt" or "1608", which a brand's other labels also print."""
    return any(
        word not in BOILERPLATE_WORDS and not _FOUNDING_YEAR_PATTERN.fullmatch(word)
        for word in split_name(name)
    )


def is_frequent_fragment(word: str) -> bool:
    """Return True for "NGLE" or "HISK", which is part of a word that most labels print."""
    return any(word in frequent_word for frequent_word in FREQUENT_WORDS)


def is_number(word: str) -> bool:
    return word[0].isdigit()
