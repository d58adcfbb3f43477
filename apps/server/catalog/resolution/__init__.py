"""Decides which bottling a lot title or a price-list name stands for."""

from catalog.resolution.outcomes import Resolution, SkipReason, Status
from catalog.resolution.resolver import BottlingResolver

__all__ = ["BottlingResolver", "Resolution", "SkipReason", "Status"]
