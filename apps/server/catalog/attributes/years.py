"""Calendar years: the vintage, the bottling or release year, and the era of an old label."""

import re
from dataclasses import dataclass

from django.utils import timezone

from catalog.attributes.working_text import WorkingText

# An earlier year without "distilled" is a name, such as Old Forester 1920 or Macallan 1824.
MIN_BARE_YEAR = 1926

_YEAR = r"(?<![\d#])(?<!\d[.,])(?P<year>(?:19|20)\d\d)(?!\d|[.,]\d|\s*ml)"
_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}"
_DAY_AND_MONTH = (
    rf"(?:(?:\d\d?(?:st|nd|rd|th)?\s*)?{_MONTH}[\s.,]*(?:\d\d?,\s*)?|(?:\d\d?[./-]){{1,2}})?"
)
_DATE = rf"[\s:.]*(?:(?:in|on)[\s:]*)?{_DAY_AND_MONTH}(?P<year>(?:19|20)\d\d)(?!\d|'?s\b)"
_DECADE = r"(?:(?:early|mid|late)[\s-]*)?(?:19|20)\d0'?s\b"

FOUNDING_PATTERN = re.compile(
    r"(?:\best(?:ablished|abd?|'?d|b)?|since|founded|licen[sc]ed|depuis|anno|copyright|©)"
    r"[\s.:,]*(?:in\s*)?(?:1[5-9]|20)\d\d(?!\d)"
)
_ERA_PATTERN = re.compile(
    r"(?:(?:bottled|b\.)\s*(?:in\s*)?(?:the\s*)?)?"
    r"(?:\bpre[\s-]*(?P<before>(?:19|20)\d\d)(?:'?s)?\b"
    rf"|(?:\b(?:circa|ca?\.)\s*)?(?<!\d)(?P<decade>{_DECADE})(?:\s*[/-]\s*(?:{_DECADE}|\d0'?s\b))?"
    r"|\b(?:circa|ca?\.)\s*(?P<circa>(?:19|20)\d\d)\b)(?:\s*bottling)?"
)
_VINTAGE_PATTERNS = (
    re.compile(rf"(?:distilled|(?<!hand )filled|distillation(?:\s*date)?|\bdist\.|\bd\.){_DATE}"),
    re.compile(rf"vintage[ :]*{_YEAR}"),
    re.compile(rf"{_YEAR} *vintage(?! reserve)"),
)
_BOTTLING_PATTERNS = (
    re.compile(rf"(?:bottled|bottling(?:\s*date)?|dumped|released|\bbot\.|\bb\.){_DATE}"),
    re.compile(rf"{_YEAR} *(?:release|edition|bottling)\b"),
    # These keywords belong to the expression, so only the year is consumed.
    re.compile(rf"(?:releases?|edition|feis\s*ile|festival)[ :]*(?P<consumed>{_YEAR})"),
)
# With an age the year can be the vintage: "Hazelburn 2007 Limited Edition 13 Year Old".
_AGELESS_BOTTLING_PATTERNS = (
    *_BOTTLING_PATTERNS,
    re.compile(rf"(?P<consumed>{_YEAR}) *(?:special|limited) *(?:release|edition)"),
)
_YEAR_PATTERN = re.compile(_YEAR)


@dataclass(frozen=True, slots=True)
class Years:
    vintage: int | None = None
    bottling_year: int | None = None
    era: str | None = None


def extract_years(text: WorkingText, age_years: int | None) -> Years:
    for match in FOUNDING_PATTERN.finditer(text.folded):
        text.consume_match(match)
    if "19" not in text.folded and "20" not in text.folded:
        return Years()

    current_year = timezone.now().year
    era = _extract_era(text)
    vintage = _extract_year(text, _VINTAGE_PATTERNS, "vintage", current_year)
    bottling_patterns = _BOTTLING_PATTERNS if age_years else _AGELESS_BOTTLING_PATTERNS
    bottling_year = _extract_year(text, bottling_patterns, "bottling_year", current_year + 1)

    bare_matches = _YEAR_PATTERN.finditer(text.folded)
    for match in sorted(bare_matches, key=lambda match: match["year"]):
        year = int(match["year"])
        if not MIN_BARE_YEAR <= year <= current_year + 1:
            continue
        if vintage in (None, year) and year + (age_years or 3) <= (bottling_year or current_year):
            vintage = year
            text.consume_match(match, "vintage")
        elif bottling_year in (None, year) and year >= (vintage or 0) + (age_years or 3):
            bottling_year = year
            text.consume_match(match, "bottling_year")
    return Years(vintage, bottling_year, era)


def _extract_era(text: WorkingText) -> str | None:
    match = _ERA_PATTERN.search(text.folded)
    if match is None:
        return None
    text.consume_match(match, "era")
    if match["before"]:
        return f"pre-{match['before']}"
    year = re.sub(r"\D", "", match["decade"] or match["circa"])
    return f"{year[:3]}0s"


def _extract_year(
    text: WorkingText, patterns: tuple[re.Pattern[str], ...], attribute_name: str, max_year: int
) -> int | None:
    for pattern in patterns:
        match = pattern.search(text.folded)
        if match and int(match["year"]) <= max_year:
            span = match.span("consumed") if "consumed" in pattern.groupindex else match.span()
            text.consume_span(*span, attribute_name)
            return int(match["year"])
    return None
