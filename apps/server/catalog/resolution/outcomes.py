from dataclasses import dataclass
from enum import StrEnum


class Status(StrEnum):
    MATCHED = "matched"
    CREATED = "created"
    SKIPPED = "skipped"


class SkipReason(StrEnum):
    MULTIPLE_BOTTLES = "multiple bottles"
    UNSOLD = "unsold"
    SIGNED = "signed"
    EMPTY = "empty bottle"
    OPENED = "opened"
    DAMAGED = "damaged"
    MINIATURE = "miniature"
    SAMPLE = "sample"
    WHOLE_CASK = "whole cask"
    NOT_A_BOTTLE = "not a bottle"
    OTHER_DRINK = "not whisky"
    UNKNOWN_SIZE = "unknown size"
    UNKNOWN_BRAND = "unknown brand"
    AMBIGUOUS = "ambiguous title"
    TITLE_TOO_LONG = "title too long"
    NOT_IN_CATALOG = "not in catalog"


@dataclass(frozen=True, slots=True)
class Resolution:
    status: Status
    catalog_id: str | None = None
    reason: str = ""


class SkippedLotError(Exception):
    """Ends the resolution of a title."""

    def __init__(self, reason: SkipReason) -> None:
        super().__init__(reason)
        self.reason = reason
