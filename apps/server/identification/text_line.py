from dataclasses import dataclass


@dataclass(frozen=True)
class TextLine:
    """One recognized line. Geometry is in fractions of the upright photo's width and height."""

    text: str
    confidence: float
    center_x: float
    center_y: float
    width: float
    height: float
