"""Recognizes lots whose price is not that of one sealed bottle."""

import re

from catalog.resolution.outcomes import SkippedLotError, SkipReason

ACCESSORY = (
    r"(?:(?:\w+ )?(?:glass(?:es)?|tumblers?|jugs?|prints?|coasters?|stoppers?)|glencairns?)\b"
)
_COUNT = r"(?:[2-9]|[1-9]\d)"
_AGE = r"\d\d? ?(?:years?(?: old)?|yrs?|yo)"
_VOLUME = r"\d ?(?:cl|ml|l|litres?)"

_PATTERNS = {
    SkipReason.NOT_A_BOTTLE: (
        r"^book\b|\bwater jug(?<!with water jug)(?<!& water jug)(?<!and water jug)"
        r"|^[a-z' ]+(?<!with)(?<!and)(?<!to)(?<!hour) (?:glass(?:es)?|tumblers?|jug) ;|\bbook(?::| by\b)|\b(?:hardback|paperback|poster|t-shirt|voucher|tickets?"
        r"|notelets|bar mirror|ashtray|ice bucket|cask end|(?:box|tube|tin|glass(?:es)?) only)\b"
    ),
    SkipReason.WHOLE_CASK: (
        r"\b(?:(?:whole|full|entire) (?:cask|barrel|hogshead|butt)|cask (?:share|of whiske?y)|^cask of"
        r"|(?<!bottled.)(?<!bottle.)(?:in|under) bond|rla|ola|bulk lit(?:re|er)s?|regauged"
        r"|approx\w*\.? \d+ bottles|(?<!\d[.,])(?:[2-9]\d|\d{3})(?:\.\d+)? ?(?:lit(?:re|er)s?|l(?![\w'.])))\b"
    ),
    SkipReason.MULTIPLE_BOTTLES: (
        rf"(?<![\d.#])(?<![a-z]){_COUNT} ?[x×](?![a-z])(?! ?{ACCESSORY})"
        rf"|(?<![a-z])(?<!glasses )[x×] ?{_COUNT}(?![\d.+]| ?(?:cl|ml|years?|{ACCESSORY}))"
        rf"|(?<!of )(?<![\d,])\b(?:{_COUNT}|two|three|four|five|six|twelve)"
        r"[ -](?:bottles?\b(?! ?[#n])|pack\b|pk\b)"
        rf"|\b(?:(?:set|case|lot|pair|collection) of (?:{_COUNT}|two|three|four|five|six)\b"
        rf"(?! {ACCESSORY})"
        r"|pair\b|(?:twin|triple|multi)[ -]?pack|(?:complete|full|tasting) set|job lot|mixed lot)"
        rf"|{_VOLUME} ?(?:[&+]|and) ?\d[\d.]* ?(?:cl|ml|l|x)"
        rf"|\({_COUNT}\)|\b(?P<age>\d\d?) ?(?:years? old|yo)\b.* (?!(?P=age)\D)\d\d? ?(?:years? old|yo)\b"
        rf"|(?:\b\d\d|{_AGE}) ?(?:[&+]|and) ?{_AGE}"
        r"|(?:\bwith|\+|\bincl\w*\.?) [\w &]{0,40}\bmini(?:ature)?s?\b"
    ),
    SkipReason.SIGNED: r"\b(?:signed|autographed)\b",
    SkipReason.EMPTY: r"\b(?:empty|dummy|display (?:bottle|only)|no contents?)\b",
    SkipReason.OPENED: (
        r"\b(?:opened|unsealed|open bottle|part(?:ly|ially)? (?:full|consumed|drunk)|half full)\b"
        r"|\(open\)|(?<!the)(?<!ladies) open ;"
    ),
    SkipReason.DAMAGED: (
        r"\b(?:damaged?|leak(?:ing|ed|age)|cracked|ullaged?|evaporat\w+|seepage"
        r"|low (?:fill|level)|(?:fill|level) low|(?:broken|torn|split) (?:seal|cork|capsule|label)"
        r"|(?:seal|cork|capsule) broken|(?:no|missing) label|label missing)\b"
    ),
    SkipReason.SAMPLE: r"(?<!duty paid )\bsamples?\b(?! room)",
}
_CONDITION_PATTERNS = {reason: re.compile(pattern) for reason, pattern in _PATTERNS.items()}
_CASK_SIZE_PATTERN = re.compile(r"cask|barrel|hogshead|butt|octave|puncheon")


def check_lot_condition(folded_title: str, folded_size: str) -> None:
    """Raise SkippedLotError unless the lot is one sealed, undamaged bottle."""
    text = f"{folded_title} ; {folded_size}"
    for reason, pattern in _CONDITION_PATTERNS.items():
        if pattern.search(text):
            raise SkippedLotError(reason)
    if _CASK_SIZE_PATTERN.search(folded_size):
        raise SkippedLotError(SkipReason.WHOLE_CASK)
