"""A log-linear model: each hypothesis's probability is the softmax of its weighted features."""

import json
import math
from collections.abc import Mapping, Sequence
from pathlib import Path

from identification.matching.details import collect_details
from identification.matching.hypotheses import Hypothesis, create_hypotheses
from identification.matching.index.store import get_index
from identification.matching.label.label import Label, read_label
from identification.matching.match import MAX_MATCH_COUNT, LabelMatches, create_match
from identification.text_line import TextLine

WEIGHTS_PATH = Path(__file__).with_name("weights.json")
WEIGHTS: dict[str, float] = json.loads(WEIGHTS_PATH.read_text(encoding="utf-8"))

MIN_DECISIVE_PROBABILITY = 0.8
MIN_WHISKY_STRENGTH = 0.5
# Without a whisky word, the catalog's names must make a whisky at least this probable.
MIN_WHISKY_PROBABILITY = 0.7
MIN_ALTERNATIVE_PROBABILITY = 0.002


def match_label(lines: Sequence[TextLine]) -> LabelMatches:
    index = get_index()
    label = read_label(lines, index)
    return rank_hypotheses(label, create_hypotheses(label, index), WEIGHTS)


def rank_hypotheses(
    label: Label, hypotheses: Sequence[Hypothesis], weights: Mapping[str, float]
) -> LabelMatches:
    probabilities = _compute_probabilities(hypotheses, weights)
    if label.whisky_strength < MIN_WHISKY_STRENGTH:
        if label.other_drink_strength:
            return LabelMatches([], is_decisive=not label.brands)
        if 1 - probabilities[0] < MIN_WHISKY_PROBABILITY:
            return LabelMatches([], is_decisive=False)
    ranked = sorted(zip(probabilities, hypotheses, strict=True), key=lambda pair: -pair[0])
    matches = [
        create_match(hypothesis.entry, probability, collect_details(label, hypothesis.entry))
        for probability, hypothesis in [pair for pair in ranked if pair[1].entry][:MAX_MATCH_COUNT]
        if hypothesis.entry and probability >= MIN_ALTERNATIVE_PROBABILITY
    ]
    is_decisive = bool(matches) and matches[0].confidence >= MIN_DECISIVE_PROBABILITY
    return LabelMatches(matches, is_decisive)


def _compute_probabilities(
    hypotheses: Sequence[Hypothesis], weights: Mapping[str, float]
) -> list[float]:
    odds = [
        math.exp(sum(weights[name] * value for name, value in hypothesis.features.items()))
        for hypothesis in hypotheses
    ]
    total = sum(odds)
    return [value / total for value in odds]
