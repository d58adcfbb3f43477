import re

from catalog.text import clean_text, fold_text

# Fills a consumed span. It is no whitespace, so a later pattern cannot match across the gap.
GAP = "\x00"


class WorkingText:
    """Text from which each extractor consumes its attribute, so no number is read twice.

    Patterns run on `folded` (lower case, no accents), whose indexes equal those of `original`.
    `remainder` is the unconsumed text in its original spelling.
    """

    def __init__(self, text: str) -> None:
        self.original = clean_text(text)
        self.folded = fold_text(self.original)
        self.remainder = self.original
        self.sources: dict[str, str] = {}

    def consume_match(self, match: re.Match[str], attribute_name: str | None = None) -> None:
        self.consume_span(*match.span(), attribute_name)

    def consume_span(self, start: int, end: int, attribute_name: str | None = None) -> None:
        """Remove the span, and record it if it is the first source of `attribute_name`."""
        if attribute_name:
            self.sources.setdefault(attribute_name, " ".join(self.original[start:end].split()))
        gap = GAP * (end - start)
        self.folded = self.folded[:start] + gap + self.folded[end:]
        self.remainder = self.remainder[:start] + gap + self.remainder[end:]
