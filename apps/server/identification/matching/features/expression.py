from identification.matching.features.candidate import Candidate
from identification.matching.index.lexicon import MIN_NAME_WEIGHT
from identification.matching.label.label_text import SCATTERED_NAME_FACTOR
from identification.matching.label.names import DISTINCTIVE_LETTER_COUNT
from identification.matching.log_linear import Features
from identification.matching.words import is_distinctive_name, split_name

MAX_EXPRESSION_WEIGHT = 1.5
MAX_UNEXPLAINED_SALIENCE = 1.5
FLAVORED_PHRASES = ("flavoredwhisky", "flavoredwhiskey", "flavouredwhisky", "flavouredwhiskey")


def compare_expression(candidate: Candidate) -> Features:
    label, entry = candidate.label, candidate.entry
    lexicon = label.text.lexicon
    words, evidence = candidate.expression.words, candidate.expression.evidence
    weight = min(sum(map(lexicon.get_weight, words)), MAX_EXPRESSION_WEIGHT)
    features = {
        "expression_read": weight * evidence.quality,
        "expression_prominence": weight * evidence.quality * evidence.prominence,
        "subtitle_read": candidate.subtitle_quality**2,
        "expression_phrase": evidence.quality * (evidence.is_phrase and len(words) > 1),
    }
    if not (entry.bottler or label.get_brand_reading(entry.brand.name)):
        rare_letter_count = sum(lexicon.get_rarity(word) * len(word) for word in words)
        distinctiveness = min(rare_letter_count / DISTINCTIVE_LETTER_COUNT, 1)
        features["expression_implies_brand"] = distinctiveness * evidence.quality**2
    if entry.expression:
        own_weight = min(sum(map(lexicon.get_weight, split_name(entry.expression))), 1)
        unread_share = max(1 - evidence.quality / SCATTERED_NAME_FACTOR, 0)
        features["expression_generic"] = evidence.quality * (
            not is_distinctive_name(entry.expression)
        )
        features["expression_complete"] = evidence.quality**4
        features["expression_unread"] = unread_share * own_weight
        features["expression_absent"] = unread_share * label.completeness
    return features


def rate_unexplained_text(candidate: Candidate) -> Features:
    """Rate the name-like words that the entry does not account for."""
    unexplained = {
        word: salience
        for word, salience in candidate.label.saliences.items()
        if word not in candidate.explained_words
    }
    saliences: dict[str, float] = {}
    for word, salience in unexplained.items():
        saliences[word.text] = max(salience, saliences.get(word.text, 0))
    total = sum(salience**2 for salience in saliences.values())
    largest = max(saliences.values(), default=0)
    get_weight = candidate.label.text.lexicon.get_weight
    own_weight = min(sum(map(get_weight, candidate.expression.words)) / MIN_NAME_WEIGHT, 1)
    expression_lines = {word.line for word in candidate.expression.evidence.words}
    return {
        "unexplained_rare_name": max(
            (salience * get_weight(text) for text, salience in saliences.items()), default=0
        ),
        # "The Smoky Twelve" is not "The Twelve".
        "expression_extended": max(
            (salience for word, salience in unexplained.items() if word.line in expression_lines),
            default=0,
        ),
        "unexplained_text": min(total, MAX_UNEXPLAINED_SALIENCE),
        "unexplained_name": largest,
        # Beside the entry's expression a further name is a slogan; without it, another bottling.
        "other_expression": largest**2 * (1 - own_weight * candidate.expression.evidence.quality),
    }


def compare_grain(candidate: Candidate) -> Features:
    """Tell a brand's rye from its bourbon, whose name often omits the grain."""
    text, entry = candidate.label.text, candidate.entry
    rye, bourbon = text.find_reading("rye").quality, text.find_reading("bourbon").quality
    names = split_name(f"{entry.brand.name} {entry.expression} {entry.subtitle}")
    if candidate.label.is_rye and "bourbon" in names and "rye" not in names:
        return {"contradiction": 1}
    own_grain, other_grain = (rye, bourbon) if "rye" in names else (bourbon, rye)
    return {} if own_grain else {"grain_conflict": other_grain}


def compare_flavoring(candidate: Candidate) -> Features:
    """A flavored product shares its brand with whiskies, but never their price."""
    text = candidate.label.text
    is_flavored = any(text.find_reading(phrase).quality for phrase in FLAVORED_PHRASES)
    return {"contradiction": 1} if is_flavored else {}
