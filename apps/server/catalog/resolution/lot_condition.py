"""Recognizes lots whose price is not that of one sealed bottle."""

import re

from catalog.attributes import parse_attributes
from catalog.resolution.outcomes import SkippedLotError, SkipReason

ACCESSORY = (
    r"(?:(?:\w+ )?(?:glass(?:es)?|tumblers?|jugs?|prints?|coasters?|stoppers?)|glencairns?"
    r"|hip flask|pourer|booklet|certificate)\b"
)
_COUNT = r"(?:[2-9]|[1-9]\d)"
_COUNT_OR_WORD = rf"(?:{_COUNT}|two|three|four|five|six|twelve)"
_AGE_UNIT = r"[ -]?(?:years?(?:[ -]old)?|yrs?|yo)\b"
_OLD_UNIT = r"[ -]?(?:years?[ -]old|yo)\b"
_BOTTLE_PART = r"(?:seal|cork|capsule|label|stopper|wax|foil)s?"
_DEFECT = r"(?:broken|torn|split|missing|stained|loose|chipped|detached|mouldy|no)"

# Each pattern starts at a word boundary of "<title> ; <size>".
_PATTERNS_BY_REASON = {
    SkipReason.NOT_A_BOTTLE: (
        r"^book\b|book(?::| by\b)",
        r"(?:hardback|paperback|notelets|poster|t-shirt|voucher|tickets?|bar mirror|ashtray)\b",
        r"(?:fake|counterfeit)\b",
        r"(?:hoodie|jacket|umbrella|keyring|bar towel|(?:metal|enamel|pub|advertising) sign)\b",
        r"(?:ice bucket|cask end|(?:box|tube|tin|glass(?:es)?) only)\b",
        r"(?<!with )(?<!& )(?<!and )water jug",
        r"^(?!.* (?:with|and|to) )[a-z' ]+ (?:glass(?:es)?|tumblers?|jug|hip flask)"
        r"(?: x ?\d+)? ;",
    ),
    SkipReason.WHOLE_CASK: (
        r"(?:whole|full|entire) (?:cask|barrel|hogshead|butt)\b",
        r"^cask of\b|cask (?:share|of whiske?y)\b",
        r"(?<!bottled.)(?<!bottle.)(?:in|under) bond\b",
        r"(?:rla|ola|lpa|bulk lit(?:re|er)s?|regauged|approx\w*\.? \d+ bottles)\b",
        r"(?<!\d[.,])(?:[2-9]\d|\d{3})(?:\.\d+)? ?(?:lit(?:re|er)s?\b|l(?![\w'.]))",
    ),
    SkipReason.MULTIPLE_BOTTLES: (
        # "2 x 70cl" and "x 3", but not "2 x Glasses".
        rf"(?<![.#]){_COUNT} ?x(?![a-z])(?! ?{ACCESSORY})",
        rf"(?:\d+(?:cl|ml))?(?<!glasses )x ?{_COUNT}(?![\d.+]| ?(?:cl|ml|years?|{ACCESSORY}))",
        rf"(?<=[(\[]){_COUNT}[)\]]|(?:qty|quantity):? ?{_COUNT}\b",
        rf"(?<![.#]){_COUNT} ?(?:bt(?:ls?)?\d*|mags?|magnums|hb|hfbt)\b|(?<=\(){_COUNT} ltr\)",
        rf"(?<!of )(?<!,){_COUNT_OR_WORD}[ -](?:bottles?\b(?! ?[#n])|pack\b|pk\b)",
        rf"{_COUNT_OR_WORD} (?:others?|flaschen|bouteilles|bottiglie|botellas|flessen)\b",
        rf"(?:set|case|lot|collection) of {_COUNT_OR_WORD}\b(?! {ACCESSORY})",
        rf"pair\b(?! of {ACCESSORY})",
        r"(?:twin|triple|multi)[ -]?pack|(?:complete|full|tasting) set|(?:job|mixed) lot",
        r"(?:bundle|dozen|etc|vertical|duo|(?<!the )trio|(?:full|sealed|unopened) case)\b",
        r"no\.? ?\d ?(?:-|to|[,&] ?no\.?|&) ?\d\b(?![.,]?\d| ?(?:l|year|yo|x))",
        # "70cl + 5cl", "10 & 17 Year Old", and two different ages.
        r"[\d.]+ ?(?:cl|ml|l|litres?) ?(?:[&+]|and) ?\d[\d.]* ?(?:cl|ml|l|x)",
        rf"\d\d?(?:{_AGE_UNIT})? ?(?:[&+]|and) ?\d\d?{_AGE_UNIT}",
        rf"(?<![#.])(?<!no )(?<!no\. )(?<!batch )(?:\d\d ?[,/] ?){{2,}}\d\d{_AGE_UNIT}",
        rf"(?P<age>\d\d?){_OLD_UNIT}.*[ -](?!(?P=age)\D)\d\d?{_OLD_UNIT}",
        r"(?:with |plus |incl\w*\.? |(?<=\+ ))[\w &]{0,40}\bmini(?:ature)?s?\b",
        # After a slash, "includes" names a malt of the blend, unless a size follows.
        rf"(?<!/ )includ(?:es|ing) (?![\w ]*(?:{ACCESSORY}|box|tube|case|carton))",
        r"includ(?:es|ing) [^;]*\d ?[cm]l\b",
    ),
    SkipReason.UNSOLD: (r"(?:reserve not met|unsold|withdrawn)\b",),
    SkipReason.SIGNED: (r"(?:signed|autographed)\b",),
    SkipReason.EMPTY: (r"(?:empty|dummy|display (?:bottle|only)|no contents?)\b",),
    SkipReason.OPENED: (
        r"(?:(?<!never )(?<!not )opened|unsealed|open bottle|(?:half|[1-3]/[2-4]|\d\d%) full)\b",
        r"part(?:ly|ially)? (?:full|consumed|drunk)\b",
        r"(?<!the )(?<!ladies )open(?:\)| ;)",
    ),
    SkipReason.DAMAGED: (
        r"(?:damaged?|leak(?:s|ing|ed|er|age)?|cracked|ullaged?|evaporat\w+|seepage)\b",
        r"(?:low(?:er)? (?:fill|level)|(?:fill|level):? (?:very )?low(?!(?:er)?[ -]neck))\b",
        r"(?:top|high|upper|mid|low(?:er)?|below|into)[ -]shoulder\b",
        rf"{_DEFECT} {_BOTTLE_PART}\b|{_BOTTLE_PART}:? (?:is |slightly )?(?!no){_DEFECT}\b",
        r"(?:seal|capsule|foil) cut\b|cut (?:seal|capsule|foil)\b",
    ),
    # A "Duty Paid Sample" is a full bottle from the warehouse, and "Sample Room" is a range.
    SkipReason.SAMPLE: (r"(?<!duty paid )samples?\b(?! room)",),
}
_CONDITION_PATTERN = re.compile(
    r"\b(?=\w)(?:{})".format(
        "|".join(
            f"(?P<{reason.name}>{'|'.join(patterns)})"
            for reason, patterns in _PATTERNS_BY_REASON.items()
        )
    )
)
_METRIC_SIZE_PATTERN = re.compile(r"\b\d[\d.,]* ?(?:[cm]l|l|lit(?:re|er)s?)\b(?!')")
_CASK_SIZE_PATTERN = re.compile(r"cask|barrel|hogshead|butt|octave|puncheon")


def check_lot_condition(folded_title: str, folded_size: str) -> None:
    """Raise SkippedLotError unless the lot is one sealed, undamaged bottle."""
    match = _CONDITION_PATTERN.search(f"{folded_title} ; {folded_size}".replace("×", "x"))
    if match and match.lastgroup:
        raise SkippedLotError(SkipReason[match.lastgroup])
    if _CASK_SIZE_PATTERN.search(folded_size):
        raise SkippedLotError(SkipReason.WHOLE_CASK)
    sizes = _METRIC_SIZE_PATTERN.findall(folded_title)
    if len(sizes) > 1 and len({parse_attributes(size).volume_ml for size in sizes}) > 1:
        raise SkippedLotError(SkipReason.MULTIPLE_BOTTLES)
