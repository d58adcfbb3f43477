"""The independent bottler, named directly or through one of its series."""

import re
from dataclasses import dataclass
from functools import cache

from catalog.attributes.working_text import WorkingText
from catalog.data_files import DATA_DIRECTORY, read_data_rows
from catalog.phrase_index import PhraseIndex
from catalog.text import find_tokens, tokenize_text

BOTTLER_COLUMNS = ("name", "aliases", "series", "is_retailer")

_CUSTOMER_BEFORE_PATTERN = re.compile(r" / |\b(?:for|to|selected by|imported by)\s*(?:the\s*)?$")
_CUSTOMER_AFTER_PATTERN = re.compile(r"\s*exclusive")
# In "17 Year Old Master's Keep", "Old" belongs to the age and not to the series Old Master's.
_AGE_OLD_PATTERN = re.compile(r"(?:(?<=year.)|(?<=years.)|(?<=yr.)|(?<=yrs.))old\b", re.DOTALL)
_COMPANY_SUFFIX_PATTERN = re.compile(
    r"(?:[ ,]*(?:(?:scotch )?(?:whisky )?(?:(?:&|and) )?(?:co|company)|ltd|limited(?! [er]))\b\.?)+"
)


@dataclass(frozen=True, slots=True)
class Bottler:
    name: str | None = None
    series: str | None = None
    is_retailer: bool = False


def extract_bottler(text: WorkingText) -> Bottler:
    """Return the first bottler that `text` names, and a retailer only if it names no other."""
    tokens = find_tokens(text.folded)
    name = series = None
    matches = _get_bottler_index().find_phrases([token for token, _, _ in tokens])
    for match in sorted(matches, key=lambda match: match.value.is_retailer):
        start, end = tokens[match.start][1], tokens[match.end - 1][2]
        if name not in (None, match.value.name) or _AGE_OLD_PATTERN.match(text.folded, start):
            continue
        if match.value.is_retailer and _is_customer(text.folded, start, end):
            continue
        name = match.value.name
        series = series or match.value.series
        if suffix := _COMPANY_SUFFIX_PATTERN.match(text.folded, end):
            end = suffix.end()
        text.consume_span(start, end, "series" if match.value.series else "bottler")
    return Bottler(name, series)


def is_retailer(bottler_name: str) -> bool:
    matches = _get_bottler_index().find_phrases(tokenize_text(bottler_name))
    return any(match.value.is_retailer for match in matches)


def _is_customer(folded_text: str, start: int, end: int) -> bool:
    """Return whether the retailer named at this span had the bottling made by someone else."""
    return bool(
        _CUSTOMER_BEFORE_PATTERN.search(folded_text, 0, start)
        or _CUSTOMER_AFTER_PATTERN.match(folded_text, end)
    )


@cache
def _get_bottler_index() -> PhraseIndex[Bottler]:
    index = PhraseIndex[Bottler]()
    for row in read_data_rows(DATA_DIRECTORY, "bottlers.csv", BOTTLER_COLUMNS):
        name = row.cells["name"]
        company = Bottler(name, is_retailer=row.cells["is_retailer"] == "yes")
        phrases = dict.fromkeys([name, *row.get_list("aliases")], company)
        phrases |= {series: Bottler(name, series) for series in row.get_list("series")}
        for phrase, bottler in phrases.items():
            index.add_phrase(phrase, bottler)
            # "The Whisky Agency" is also written without its article; "The Bottlers" is not.
            if phrase.startswith("The ") and phrase.count(" ") > 1:
                index.add_phrase(phrase.removeprefix("The "), bottler)
    return index
