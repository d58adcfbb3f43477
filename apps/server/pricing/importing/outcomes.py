from collections import Counter
from collections.abc import Callable
from typing import NamedTuple

from catalog.resolution import Status


class RowOutcome(NamedTuple):
    row_number: int
    identifier: str
    """The lot id or the product name."""
    status: Status
    catalog_id: str | None = None
    reason: str = ""
    is_invalid: bool = False
    """Whether `reason` is a defect of the file, which the operator should fix."""


class ImportResult(NamedTuple):
    change_counts: Counter[str]
    revised_catalog_ids: dict[int, str]
    """By row number, the ids that replace those of outcomes already passed to the listener."""


OutcomeListener = Callable[[RowOutcome], None]
