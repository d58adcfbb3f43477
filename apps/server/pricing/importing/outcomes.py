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


OutcomeListener = Callable[[RowOutcome], None]
