"""The independent bottler, named directly or through one of its series."""

import re
from dataclasses import dataclass
from functools import cache

from catalog.attributes.working_text import WorkingText
from catalog.data_files import DATA_DIRECTORY, read_data_rows
from catalog.phrase_index import PhraseIndex
from catalog.text import find_tokens

BOTTLER_COLUMNS = ("name", "aliases", "series")

_COMPANY_SUFFIX_PATTERN = re.compile(
    r"(?:[ ,]*(?:(?:scotch )?(?:whisky )?(?:(?:&|and) )?(?:co|company)|ltd|limited(?! [er]))\b\.?)+"
)


@dataclass(frozen=True, slots=True)
class Bottler:
    name: str | None = None
    series: str | None = None


def extract_bottler(text: WorkingText) -> Bottler:
    """Return the first bottler that `text` names. A later one is a shop or an importer."""
    tokens = find_tokens(text.folded)
    name = series = None
    matches = list(_get_bottler_index().find_phrases([token for token, _, _ in tokens]))
    for match in matches:
        start, end = tokens[match.start][1], tokens[match.end - 1][2]
        if name not in (None, match.value.name):
            continue
        name = match.value.name
        series = series or match.value.series
        if suffix := _COMPANY_SUFFIX_PATTERN.match(text.folded, end):
            end = suffix.end()
        text.consume_span(start, end, "series" if match.value.series else "bottler")
    return Bottler(name, series)


@cache
def _get_bottler_index() -> PhraseIndex[Bottler]:
    index = PhraseIndex[Bottler]()
    for row in read_data_rows(DATA_DIRECTORY, "bottlers.csv", BOTTLER_COLUMNS):
        name = row.cells["name"]
        phrases = {phrase: Bottler(name) for phrase in [name, *row.get_list("aliases")]}
        phrases |= {series: Bottler(name, series) for series in row.get_list("series")}
        for phrase, bottler in phrases.items():
            index.add_phrase(phrase, bottler)
            # "The Whisky Agency" is also written without its article; "The Bottlers" is not.
            if phrase.startswith("The ") and phrase.count(" ") > 1:
                index.add_phrase(phrase.removeprefix("The "), bottler)
    return index
