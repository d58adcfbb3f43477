"""Scores named features with fitted weights."""

import json
from collections.abc import Mapping
from pathlib import Path

Features = dict[str, float]


def read_weights(path: Path) -> dict[str, float]:
    weights: dict[str, float] = json.loads(path.read_text(encoding="utf-8"))
    return weights


def compute_score(features: Features, weights: Mapping[str, float]) -> float:
    return sum(weights[name] * value for name, value in features.items())
