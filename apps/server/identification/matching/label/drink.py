"""What kind of drink a label says it holds."""

import re
from enum import Enum, auto

from catalog.drink_type import find_other_drink
from identification.matching.label.brands import BrandReading
from identification.matching.label.label_text import LabelText
from identification.matching.label.lines import Line, Word
from identification.matching.vocabulary import OTHER_DRINK_WORDS, WHISKY_PHRASES, WHISKY_WORDS

# These reject a label that also says whisky, as a barrel-aged gin or a whisky liqueur does.
NEVER_WHISKY_DRINKS = {"gin", "vodka", "liqueur", "cocktail", "highball"}
MIN_WHISKY_STRENGTH = 0.5
MIN_BRAND_STRENGTH = 0.6
MIN_PROMINENCE_RATIO = 0.6
MIN_DRINK_WORD_QUALITY = 0.7
MIN_DRINK_LINE_CONFIDENCE = 0.8
_LOW_STRENGTH_PATTERN = re.compile(r"(?<![\d.,])1?\d(?:[.,]\d)? ?% ?(?:alc|vol)", re.IGNORECASE)
_CASK_WORD_STEMS = ("barrel", "cask", "oak", "hogshead")


class Drink(Enum):
    WHISKY = auto()
    OTHER = auto()
    PERHAPS_OTHER = auto()
    """A sign of another drink, which a further line may explain."""
    UNSTATED = auto()


def classify_drink(text: LabelText, whisky_strength: float, brand: BrandReading | None) -> Drink:
    drinks = _find_other_drinks(text)
    if NEVER_WHISKY_DRINKS.intersection(drinks):
        return Drink.OTHER
    if whisky_strength >= MIN_WHISKY_STRENGTH:
        return Drink.WHISKY
    has_other_word = any(_spell_word(word) in OTHER_DRINK_WORDS for word in text.words)
    has_low_strength = _has_low_strength(text)
    if brand and brand.strength >= MIN_BRAND_STRENGTH:
        # Under a whisky brand, a drink in small print is the type of its cask.
        min_prominence = MIN_PROMINENCE_RATIO * brand.evidence.prominence
        is_prominent = any(prominence >= min_prominence for prominence in drinks.values())
        has_cask_word = any(word.text.startswith(_CASK_WORD_STEMS) for word in text.words)
        is_doubtful = is_prominent or (has_other_word and not has_cask_word) or has_low_strength
        return Drink.PERHAPS_OTHER if is_doubtful else Drink.UNSTATED
    if drinks or has_other_word:
        return Drink.OTHER
    return Drink.PERHAPS_OTHER if has_low_strength else Drink.UNSTATED


def rate_whisky(text: LabelText) -> float:
    """Return 0 to 1: how clearly the label says whisky. A "bourbon barrel" is only a cask."""
    return max(
        (
            reading.quality
            for word in WHISKY_WORDS | WHISKY_PHRASES
            for reading in text.readings.get(word, ())
            if not _precedes_cask_word(reading.words[-1])
        ),
        default=0,
    )


def _find_other_drinks(text: LabelText) -> dict[str, float]:
    """Return the drinks other than whisky that the label names, with their prominence."""
    lines = [line for line in text.lines if line.box.confidence >= MIN_DRINK_LINE_CONFIDENCE]
    texts = [" ".join(map(_spell_word, line.words)) for line in lines]
    drinks: dict[str, float] = {}
    for index, line_text in enumerate(texts):
        # The words that make a drink a cask type may stand on the previous or the next line.
        context = " ".join(texts[max(index - 1, 0) : index + 2])
        if (drink := find_other_drink(line_text)) and find_other_drink(context):
            drinks[drink] = max(drinks.get(drink, 0), _rate_prominence(lines[index]))
    return drinks


def _has_low_strength(text: LabelText) -> bool:
    """A lost digit also makes 45.5% look weak, so this alone does not decide."""
    return any(_LOW_STRENGTH_PATTERN.search(line.text) for line in text.lines)


def _rate_prominence(line: Line) -> float:
    """A short line, such as "Dark Rum", states the drink however small it is."""
    return 1 if len(line.words) <= 2 else line.prominence


def _spell_word(word: Word) -> str:
    is_sure = word.quality >= MIN_DRINK_WORD_QUALITY
    is_category_line = len(word.line.words) == 1 and word.text in NEVER_WHISKY_DRINKS
    return word.text if is_sure or is_category_line else word.spelling.source


def _precedes_cask_word(word: Word) -> bool:
    next_words = word.line.words[word.line.words.index(word) + 1 :]
    return bool(next_words) and next_words[0].text.startswith(_CASK_WORD_STEMS)
