"""Reads a label in passes, so that the caller can stop as soon as it knows the bottle."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from identification.ocr.detector import TextDetector
from identification.ocr.recognizer import TextRecognizer, estimate_cost
from identification.ocr.region import find_detail_region, find_label_region, rate_prominence
from identification.ocr.runtime import BgrImage
from identification.ocr.text_box import TextBox
from identification.ocr.transcript import MIN_LEGIBLE_CONFIDENCE, Transcript
from identification.text_line import TextLine

# Of two lines of similar prominence, the shorter and cheaper one is read first.
LENGTH_PENALTY_EXPONENT = 0.15


@dataclass(frozen=True)
class ReadingPass:
    label_padding: float | None
    """The margin around the label found so far, or None to search the whole photo."""
    pixel_budget: int
    """The size of the detector's input."""
    width_budget: int
    """The total width of the recognizer's inputs, to which its time is proportional."""
    width_scale: float
    """The horizontal stretch of each line; condensed lettering needs more than 1."""


PASSES = (
    ReadingPass(label_padding=None, pixel_budget=200_000, width_budget=1900, width_scale=1.0),
    ReadingPass(label_padding=1.2, pixel_budget=200_000, width_budget=4000, width_scale=1.15),
    ReadingPass(label_padding=None, pixel_budget=600_000, width_budget=3000, width_scale=1.0),
    ReadingPass(label_padding=0.5, pixel_budget=350_000, width_budget=3000, width_scale=1.15),
)


class LabelReader:
    def __init__(self, thread_count: int) -> None:
        self._detector = TextDetector(thread_count)
        self._recognizer = TextRecognizer(thread_count)

    def read_passes(self, photo: BgrImage) -> Iterator[list[TextLine]]:
        """Yield all the lines known after each pass."""
        transcript = Transcript()
        boxes = self._run_pass(PASSES[0], photo, transcript, [])
        if turn_count := transcript.count_quarter_turns():
            photo, transcript = np.ascontiguousarray(np.rot90(photo, turn_count)), Transcript()
            boxes = self._run_pass(PASSES[0], photo, transcript, [])
        height, width = photo.shape[:2]
        yield transcript.create_lines(width, height)
        for reading_pass in PASSES[1:]:
            boxes = self._run_pass(reading_pass, photo, transcript, boxes)
            yield transcript.create_lines(width, height)

    def _run_pass(
        self,
        reading_pass: ReadingPass,
        photo: BgrImage,
        transcript: Transcript,
        pending_boxes: list[TextBox],
    ) -> list[TextBox]:
        """Add to `transcript`, and return the boxes that did not fit in the pass's budget."""
        if reading_pass.label_padding is None:
            region = find_detail_region(photo)
        else:
            legible_boxes = [reading.box for reading in transcript.get_legible_readings()]
            region = find_label_region(photo, legible_boxes, reading_pass.label_padding)
        boxes = self._detector.detect_boxes(photo, region, reading_pass.pixel_budget)
        boxes += [box for box in pending_boxes if not any(map(box.is_same_line, boxes))]

        remaining_width = reading_pass.width_budget
        unread_boxes = []
        for box in sorted(boxes, key=lambda box: -_rate_priority(box, photo.shape[1])):
            if transcript.has_final_reading(box):
                continue
            cost = estimate_cost(box, reading_pass.width_scale)
            if cost > remaining_width:
                unread_boxes.append(box)
                continue
            reading = self._recognizer.read_box(photo, box, reading_pass.width_scale)
            transcript.add_reading(reading)
            remaining_width -= cost
            may_be_reversed = box.is_vertical or not transcript.get_legible_readings()
            if may_be_reversed and reading.confidence < MIN_LEGIBLE_CONFIDENCE:
                reversed_box = box.reverse_direction()
                transcript.add_reading(
                    self._recognizer.read_box(photo, reversed_box, reading_pass.width_scale)
                )
                remaining_width -= cost
        return unread_boxes


def _rate_priority(box: TextBox, photo_width: int) -> float:
    length_penalty: float = (box.length / box.thickness + 1) ** LENGTH_PENALTY_EXPONENT
    return rate_prominence(box, photo_width) / length_penalty
