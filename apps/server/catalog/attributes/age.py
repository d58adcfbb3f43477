"""The age statement: "12 Year Old", "AGED12YEARS", "TEN YEARS OLD", "14YR", "12 ANS", "12年"."""

import re

from catalog.attributes.working_text import WorkingText

MIN_AGE_YEARS = 2
MAX_AGE_YEARS = 90

_UNITS = "one two three four five six seven eight nine".split()  # noqa: SIM905
_TEENS = (  # noqa: SIM905
    "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen"
).split()
_TENS = ["twenty", "thirty", "forty", "fifty"]
NUMBER_WORDS = {word: value for value, word in enumerate(_UNITS + _TEENS, 1)} | {
    tens_word + unit_word: tens * 10 + unit
    for tens, tens_word in enumerate(_TENS, 2)
    for unit, unit_word in enumerate(["", *_UNITS])
}

_WORD = rf"(?:{'|'.join(_TENS)})(?:[\s-]?(?:{'|'.join(_UNITS)}))?|{'|'.join(_TEENS + _UNITS)}"
_DIGITS = r"(?<![\d#])(?<!\d[.,/])\d{1,2}(?!\d|[.,]\d)"
_YEARS = (
    r"(?:years?(?:[\s-]*old|\s*of\s*age)?|yrs?\.?(?:[\s-]*old|(?![a-z]))|y\.?/?o\b\.?|y\b"
    r"|ans(?:\s*d'?age|\b)|anni\b|anos\b|jahre(?:\s*alt)?|年|년산?)"
)
_AGE_PATTERN = re.compile(
    rf"(?:aged\s*(?:for\s*)?(?P<prefixed>{_DIGITS}|{_WORD})(?!\s*(?:months|days|%))"
    rf"(?:[\s-]*{_YEARS})?|(?P<plain>{_DIGITS}|\b(?:{_WORD}))[\s-]*{_YEARS})"
)
_FINISH_BEFORE_PATTERN = re.compile(
    r"(?:finish(?:ed)?\s*for|further|additional|celebrating|final|for\s*over)\s*$"
)
_FINISH_AFTER_PATTERN = re.compile(r"[ -]*(?:finish|anniversary|of\s*(?!age))")


def extract_age(text: WorkingText) -> int | None:
    age_years = None
    for match in _AGE_PATTERN.finditer(text.folded):
        number = re.sub(r"[\s-]", "", match["prefixed"] or match["plain"])
        value = NUMBER_WORDS.get(number) or int(number)
        if not MIN_AGE_YEARS <= value <= MAX_AGE_YEARS or _is_other_period(match):
            continue
        if age_years in (None, value):
            age_years = value
            text.consume_match(match, "age_years")
    return age_years


def _is_other_period(match: re.Match[str]) -> bool:
    """Return whether the years count a finishing period or an anniversary."""
    if match[0].endswith("old"):
        return False
    return bool(
        _FINISH_BEFORE_PATTERN.search(match.string, max(0, match.start() - 20), match.start())
        or _FINISH_AFTER_PATTERN.match(match.string, match.end())
    )
