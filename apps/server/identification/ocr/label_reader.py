"""Reads a label in passes, so that the caller can stop as soon as it knows the bottle."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from identification.ocr.age_numeral import is_age_numeral, propose_numeral_boxes, widen_box
from identification.ocr.detector import TextDetector
from identification.ocr.recognizer import TextRecognizer, choose_input_width
from identification.ocr.region import find_detail_region, find_label_region, rate_prominence
from identification.ocr.runtime import BgrImage
from identification.ocr.text_box import TextBox
from identification.ocr.transcript import MIN_FINAL_CONFIDENCE, Transcript
from identification.text_line import TextLine

# Of two lines of similar prominence, the shorter and cheaper one is read first.
LENGTH_PENALTY_EXPONENT = 0.15
# The fixed time of a recognizer call equals that of this many input columns.
CALL_OVERHEAD_WIDTH = 32
MAX_CANDIDATE_COUNT = 40
MAX_WIDENED_DIGIT_COUNT = 3
UPSIDE_DOWN_SAMPLE_SIZE = 3
# Weights of the sample: upside-down text stays under the first, and turned it exceeds the second.
MAX_UPSIDE_DOWN_WEIGHT = 25
MIN_UPRIGHT_WEIGHT = 6
MIN_UPSIDE_DOWN_WEIGHT_RATIO = 1.3


@dataclass(frozen=True)
class ReadingPass:
    label_padding: float | None
    """The margin around the label found so far, or None to search the whole photo."""
    pixel_budget: int
    """The size of the detector's input."""
    width_budget: int
    """The total width of the recognizer's inputs, to which its time is proportional."""
    stroke_pitch: float
    """The recognizer's columns per stroke of lettering: fewer are faster, more are safer."""


PASSES = (
    ReadingPass(label_padding=None, pixel_budget=200_000, width_budget=1600, stroke_pitch=14),
    ReadingPass(label_padding=1.2, pixel_budget=200_000, width_budget=4000, stroke_pitch=20),
    ReadingPass(label_padding=None, pixel_budget=500_000, width_budget=2500, stroke_pitch=20),
    ReadingPass(label_padding=0.5, pixel_budget=350_000, width_budget=3000, stroke_pitch=24),
)


class LabelReader:
    def __init__(self, thread_count: int) -> None:
        self._detector = TextDetector(thread_count)
        self._recognizer = TextRecognizer(thread_count)

    def read_passes(self, photo: BgrImage) -> Iterator[list[TextLine]]:
        """Yield all the lines known after each pass."""
        first_pass, *later_passes = PASSES
        transcript = Transcript(photo)
        boxes = self._run_pass(first_pass, transcript, [])
        turn_count = transcript.count_quarter_turns()
        if not turn_count:
            yield transcript.create_lines()
            turn_count = 2 if self._is_upside_down(transcript) else 0
        if turn_count:
            transcript = Transcript(np.ascontiguousarray(np.rot90(photo, turn_count)))
            boxes = self._run_pass(first_pass, transcript, [])
            yield transcript.create_lines()
        for reading_pass in later_passes:
            boxes = self._run_pass(reading_pass, transcript, boxes)
            yield transcript.create_lines()

    def _run_pass(
        self, reading_pass: ReadingPass, transcript: Transcript, pending_boxes: list[TextBox]
    ) -> list[TextBox]:
        """Add to `transcript`, and return the boxes that did not fit in the pass's budget."""
        photo = transcript.photo
        if reading_pass.label_padding is None:
            region = find_detail_region(photo)
        else:
            legible_boxes = [reading.box for reading in transcript.get_legible_readings()]
            region = find_label_region(photo, legible_boxes, reading_pass.label_padding)
        boxes = self._detector.detect_boxes(photo, region, reading_pass.pixel_budget)
        boxes += [box for box in pending_boxes if not any(map(box.is_same_line, boxes))]
        boxes.sort(key=lambda box: -_rate_priority(box, photo.shape[1]))

        remaining_width = reading_pass.width_budget
        unread_boxes = []
        for box in boxes[:MAX_CANDIDATE_COUNT]:
            if transcript.has_final_reading(box):
                continue
            max_width = remaining_width - CALL_OVERHEAD_WIDTH
            width = choose_input_width(photo, box, reading_pass.stroke_pitch, max_width)
            if width is None:
                unread_boxes.append(box)
                continue
            readings = [self._recognizer.read_box(photo, box, width)]
            # Vertical text can run up or down.
            if box.is_vertical and readings[0].confidence < MIN_FINAL_CONFIDENCE:
                readings.append(self._recognizer.read_box(photo, box.reverse_direction(), width))
            transcript.add_reading(max(readings, key=lambda reading: reading.weight))
            remaining_width -= len(readings) * (width + CALL_OVERHEAD_WIDTH)
        self._recover_age_numerals(transcript)
        return unread_boxes

    def _is_upside_down(self, transcript: Transcript) -> bool:
        """The recognizer reads upside-down text as plausible fragments, so compare both ways."""
        readings = sorted(transcript.readings, key=lambda reading: -reading.weight)
        sample = readings[:UPSIDE_DOWN_SAMPLE_SIZE]
        weight = sum(reading.weight for reading in sample)
        if not sample or weight > MAX_UPSIDE_DOWN_WEIGHT:
            return False
        reversed_weight = sum(
            self._recognizer.read_box(transcript.photo, reading.box.reverse_direction()).weight
            for reading in sample
        )
        return reversed_weight > max(MIN_UPSIDE_DOWN_WEIGHT_RATIO * weight, MIN_UPRIGHT_WEIGHT)

    def _recover_age_numerals(self, transcript: Transcript) -> None:
        digits = [
            item for item in transcript.readings if len(item.text) == 1 and is_age_numeral(item)
        ]
        box_groups = [[widen_box(digit.box)] for digit in digits[:MAX_WIDENED_DIGIT_COUNT]]
        for boxes in [*box_groups, propose_numeral_boxes(transcript.readings)]:
            readings = [self._recognizer.read_box(transcript.photo, box) for box in boxes]
            if numerals := list(filter(is_age_numeral, readings)):
                transcript.add_reading(max(numerals, key=lambda reading: reading.weight))


def _rate_priority(box: TextBox, photo_width: int) -> float:
    length_penalty: float = (box.length / box.thickness + 1) ** LENGTH_PENALTY_EXPONENT
    return rate_prominence(box, photo_width) / length_penalty
