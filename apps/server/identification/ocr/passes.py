"""The passes over a photo, and the CPU time that each may spend.

Costs are in detector pixels: one unit is the time that the detector takes per pixel of its input.
"""

from dataclasses import dataclass

RECOGNIZER_PIXEL_COST = 4.2
RECOGNIZER_CALL_COST = 9_000
# A search runs only if this budget remains after it, enough to read two or three lines.
MIN_READING_BUDGET = 80_000


@dataclass(frozen=True)
class Search:
    """One run of the detector."""

    label_padding: float | None
    """The margin around the label found so far, or None to search the whole photo."""
    pixel_count: int
    """The size of the detector's input."""
    vertical_stretch: float
    """The detector misses different lines at each stretch, so the searches vary it."""


@dataclass(frozen=True)
class ReadingPass:
    searches: tuple[Search, ...]
    cost_budget: int
    input_height: int
    """The recognizer was trained at 48. At 32 it takes two thirds of the time and misreads more."""
    stroke_pitch: float
    """The recognizer's columns per stroke of lettering: fewer are faster, more are safer."""
    final_confidence: float
    """A line that was read with a higher confidence is not read again."""
    extended_line_count: int = 0
    """How many prominent lines are read again with longer ends, which the detector can cut off."""


PASSES = (
    ReadingPass(
        searches=(Search(None, 180_000, 1.07), Search(1.0, 120_000, 1.15)),
        cost_budget=570_000,
        input_height=32,
        stroke_pitch=14,
        final_confidence=0.93,
    ),
    ReadingPass(
        searches=(Search(1.2, 260_000, 1.0), Search(None, 300_000, 1.2)),
        cost_budget=1_800_000,
        input_height=48,
        stroke_pitch=20,
        final_confidence=0.95,
    ),
    ReadingPass(
        searches=(Search(0.7, 250_000, 0.8), Search(None, 550_000, 1.0)),
        cost_budget=2_000_000,
        input_height=48,
        stroke_pitch=22,
        final_confidence=0.96,
    ),
    ReadingPass(
        searches=(Search(0.8, 70_000, 1.0), Search(0.5, 400_000, 1.25)),
        cost_budget=1_700_000,
        input_height=48,
        stroke_pitch=24,
        final_confidence=0.96,
        extended_line_count=5,
    ),
)


def estimate_reading_cost(input_width: int, input_height: int) -> float:
    return RECOGNIZER_CALL_COST + RECOGNIZER_PIXEL_COST * input_width * input_height


def compute_max_input_width(cost_budget: float, input_height: int) -> int:
    """Return the widest recognizer input that `cost_budget` pays for."""
    return int((cost_budget - RECOGNIZER_CALL_COST) / (RECOGNIZER_PIXEL_COST * input_height))
