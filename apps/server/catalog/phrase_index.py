from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from catalog.text import compact_text

Value = TypeVar("Value")


@dataclass(frozen=True, slots=True)
class PhraseMatch(Generic[Value]):
    """A phrase that covers tokens[start:end]."""

    value: Value
    start: int
    end: int


class PhraseIndex(Generic[Value]):
    """Finds known names in a token list, however the names are split into words."""

    def __init__(self) -> None:
        self._values: dict[str, Value] = {}
        self._prefixes: set[str] = set()

    def add_phrase(self, phrase: str, value: Value) -> None:
        """Index `phrase`. The first value added for a spelling is kept."""
        key = compact_text(phrase)
        self._values.setdefault(key, value)
        self._prefixes.update(key[:length] for length in range(1, len(key) + 1))

    def find_phrases(self, tokens: Sequence[str]) -> Iterator[PhraseMatch[Value]]:
        """Yield matches from left to right without overlap, the longest at each position."""
        start = 0
        while start < len(tokens):
            match = self._find_longest(tokens, start)
            if match:
                yield match
            start = match.end if match else start + 1

    def _find_longest(self, tokens: Sequence[str], start: int) -> PhraseMatch[Value] | None:
        match = None
        key = ""
        for index in range(start, len(tokens)):
            key += tokens[index]
            if key not in self._prefixes:
                break
            if key in self._values:
                match = PhraseMatch(self._values[key], start, index + 1)
        return match
