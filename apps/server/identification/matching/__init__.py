"""Ranks catalog bottlings against label text or a typed query."""

from identification.matching.index.store import load_index
from identification.matching.match import LabelMatches, Match
from identification.matching.ranking import match_label
from identification.matching.search import search_bottlings

__all__ = ["LabelMatches", "Match", "load_index", "match_label", "search_bottlings"]
