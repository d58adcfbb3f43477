"""What the searches for a brand and for a bottler share."""

from identification.matching.index.postings import Postings
from identification.matching.label.label_text import LabelText
from identification.matching.label.readings import Evidence
from identification.matching.vocabulary import BOILERPLATE_WORDS
from identification.matching.words import split_name

# Names with fewer distinctive letters also occur in prose and OCR noise.
DISTINCTIVE_LETTER_COUNT = 7


def find_entry_indexes(text: LabelText, postings: Postings) -> list[int]:
    words = [word for word in text.readings if word in text.lexicon]
    return sorted(
        {
            entry_index
            for word in words
            if word not in BOILERPLATE_WORDS
            for entry_index in postings.get_rows(word).tolist()
        }
    )


def rate_distinctiveness(text: LabelText, name: str, evidence: Evidence) -> float:
    """Return 0 to 1: how unlikely the read part of `name` is to appear by chance."""
    words = split_name(name)
    if evidence.is_phrase:
        weights = [max(text.lexicon.get_weight(word), 0.5 * (len(words) > 1)) for word in words]
    else:
        weights = [
            text.lexicon.get_rarity(word) * text.find_reading(word).quality for word in words
        ]
    # A CJK character carries about as much as three Latin letters.
    letter_counts = [len(word) if word.isascii() else 3 * len(word) for word in words]
    count = sum(weight * length for weight, length in zip(weights, letter_counts, strict=True))
    return min(count / DISTINCTIVE_LETTER_COUNT, 1)
