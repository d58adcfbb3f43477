"""The best reading so far of each line on a photo."""

import math
from collections import Counter

from identification.ocr.recognizer import Reading
from identification.ocr.runtime import BgrImage
from identification.ocr.text_box import TextBox
from identification.text_line import TextLine

MIN_CONFIDENCE = 0.5
MIN_LEGIBLE_CONFIDENCE = 0.8
MIN_LEGIBLE_LENGTH = 3
# Text in another direction must outweigh upright text by this factor to turn the photo.
UPRIGHT_BIAS = 2


class Transcript:
    def __init__(self, photo: BgrImage) -> None:
        self.photo = photo
        self.readings: list[Reading] = []
        # Detected lines that exceeded the last budget.
        self.unread_boxes: list[TextBox] = []

    def has_final_reading(self, box: TextBox, min_confidence: float) -> bool:
        """Return whether the whole of `box` is already read above `min_confidence`."""
        return any(
            reading.confidence > min_confidence
            and box.length < reading.box.length + box.thickness / 2
            for reading in self._find_readings(box)
        )

    def add_reading(self, reading: Reading) -> None:
        """Keep `reading` if it is better than the readings of the same line together."""
        rivals = [rival for rival in self._find_readings(reading.box) if _is_rival(reading, rival)]
        is_better = reading.weight > sum(rival.weight for rival in rivals)
        if is_better and reading.confidence >= MIN_CONFIDENCE:
            self.readings = [*(kept for kept in self.readings if kept not in rivals), reading]

    def get_legible_readings(self) -> list[Reading]:
        return [
            reading
            for reading in self.readings
            if reading.confidence > MIN_LEGIBLE_CONFIDENCE
            and len(reading.text) >= MIN_LEGIBLE_LENGTH
        ]

    def count_quarter_turns(self) -> int:
        """Return how many counterclockwise quarter turns make most of the text upright."""
        weights: Counter[int] = Counter({0: 0})
        for reading in self.get_legible_readings():
            turn_count = round(reading.box.angle / (math.pi / 2)) % 4
            weights[turn_count] += len(reading.text) * (1 if turn_count else UPRIGHT_BIAS)
        return weights.most_common(1)[0][0]

    def create_lines(self) -> list[TextLine]:
        """Return the lines from top to bottom."""
        photo_height, photo_width = self.photo.shape[:2]
        return [
            TextLine(
                text=reading.text,
                confidence=reading.confidence,
                center_x=float(reading.box.center[0] / photo_width),
                center_y=float(reading.box.center[1] / photo_height),
                width=reading.box.length / photo_width,
                height=reading.box.thickness / photo_height,
            )
            for reading in sorted(self.readings, key=lambda reading: reading.box.center[1])
        ]

    def _find_readings(self, box: TextBox) -> list[Reading]:
        return [reading for reading in self.readings if box.is_same_line(reading.box)]


def _is_rival(first: Reading, second: Reading) -> bool:
    return not (_has_skipped_number(first, second) or _has_skipped_number(second, first))


def _has_skipped_number(reading: Reading, other: Reading) -> bool:
    """The recognizer can skip a numeral in another size or color, as in "AGED  YEARS"."""
    if reading.confidence < MIN_LEGIBLE_CONFIDENCE or other.text.isdecimal():
        return False
    if reading.text.isdecimal():
        return reading.text not in other.text
    return reading.has_short_number and not any(map(str.isdecimal, other.text))
