"""Decides which bottling a lot title or a price-list name stands for."""

from catalog.resolution.outcomes import Resolution, SkipReason, Status
from catalog.resolution.resolver import BottlingResolver
from catalog.resolution.title import read_abv

__all__ = ["BottlingResolver", "Resolution", "SkipReason", "Status", "read_abv"]
