"""Reads a label in passes, so that the caller can stop as soon as it knows the bottle."""

from collections.abc import Iterator

import numpy as np

from identification.ocr.age_numeral import (
    is_age_numeral,
    propose_gap_boxes,
    propose_numeral_boxes,
    widen_box,
)
from identification.ocr.detector import TextDetector
from identification.ocr.passes import (
    MIN_READING_BUDGET,
    PASSES,
    ReadingPass,
    Search,
    compute_max_input_width,
    estimate_reading_cost,
)
from identification.ocr.recognizer import TextRecognizer, choose_input_width
from identification.ocr.region import find_detail_region, find_label_region, rate_prominence
from identification.ocr.runtime import BgrImage
from identification.ocr.text_box import TextBox
from identification.ocr.transcript import Transcript
from identification.text_line import TextLine

# Of two lines of similar prominence, the shorter and cheaper one is read first.
LENGTH_PENALTY_EXPONENT = 0.15
MAX_CANDIDATE_COUNT = 40
MAX_WIDENED_DIGIT_COUNT = 3
MIN_EXTENDED_TEXT_LENGTH = 3
UPSIDE_DOWN_SAMPLE_SIZE = 3
# Weights of the sample: upside-down text stays under the first, and turned it exceeds the second.
MAX_UPSIDE_DOWN_WEIGHT = 25
MIN_UPRIGHT_WEIGHT = 6
MIN_UPSIDE_DOWN_WEIGHT_RATIO = 1.3


class LabelReader:
    def __init__(self, thread_count: int) -> None:
        self._detector = TextDetector(thread_count)
        self._recognizer = TextRecognizer(thread_count)

    def read_passes(self, photo: BgrImage) -> Iterator[list[TextLine]]:
        """Yield all the lines known after each pass."""
        first_pass, *later_passes = PASSES
        transcript = Transcript(photo)
        self._run_pass(first_pass, transcript)
        turn_count = transcript.count_quarter_turns()
        if not turn_count:
            yield transcript.create_lines()
            turn_count = 2 if self._is_upside_down(transcript) else 0
        if turn_count:
            transcript = Transcript(np.ascontiguousarray(np.rot90(photo, turn_count)))
            self._run_pass(first_pass, transcript)
            yield transcript.create_lines()
        for reading_pass in later_passes:
            self._run_pass(reading_pass, transcript)
            yield transcript.create_lines()

    def _run_pass(self, reading_pass: ReadingPass, transcript: Transcript) -> None:
        budget: float = reading_pass.cost_budget
        for search in reading_pass.searches:
            budget -= search.pixel_count
            if budget < MIN_READING_BUDGET:
                break
            boxes = self._find_boxes(search, transcript)
            budget = self._read_boxes(boxes, reading_pass, transcript, budget)
        self._read_extended_lines(reading_pass, transcript)
        self._recover_age_numerals(transcript)

    def _find_boxes(self, search: Search, transcript: Transcript) -> list[TextBox]:
        """Return the new boxes and the earlier unread ones, in the order to read them."""
        photo = transcript.photo
        if search.label_padding is None:
            region = find_detail_region(photo)
        else:
            legible_boxes = [reading.box for reading in transcript.get_legible_readings()]
            region = find_label_region(photo, legible_boxes, search.label_padding)
        boxes = self._detector.detect_boxes(
            photo, region, search.pixel_count, search.vertical_stretch
        )
        boxes += [box for box in transcript.unread_boxes if not any(map(box.is_same_line, boxes))]
        return sorted(boxes, key=lambda box: -_rate_priority(box, photo))[:MAX_CANDIDATE_COUNT]

    def _read_boxes(
        self, boxes: list[TextBox], reading_pass: ReadingPass, transcript: Transcript, budget: float
    ) -> float:
        """Read the `boxes` that fit in `budget`, and return the budget that remains."""
        photo, height = transcript.photo, reading_pass.input_height
        transcript.unread_boxes = []
        for box in boxes:
            if transcript.has_final_reading(box, reading_pass.final_confidence):
                continue
            max_width = compute_max_input_width(budget, height)
            width = choose_input_width(photo, box, reading_pass.stroke_pitch, max_width)
            if width is None:
                transcript.unread_boxes.append(box)
                continue
            readings = [self._recognizer.read_box(photo, box, width, height)]
            # Vertical text can run up or down.
            if box.is_vertical and readings[0].confidence < reading_pass.final_confidence:
                reversed_box = box.reverse_direction()
                readings.append(self._recognizer.read_box(photo, reversed_box, width, height))
            transcript.add_reading(max(readings, key=lambda reading: reading.weight))
            budget -= len(readings) * estimate_reading_cost(width, height)
        return budget

    def _read_extended_lines(self, reading_pass: ReadingPass, transcript: Transcript) -> None:
        photo = transcript.photo
        boxes = [
            reading.box
            for reading in transcript.readings
            if len(reading.text) >= MIN_EXTENDED_TEXT_LENGTH
        ]
        boxes.sort(key=lambda box: -rate_prominence(box, photo.shape[1]))
        for box in boxes[: reading_pass.extended_line_count]:
            extended_box = box.extend_ends(box.thickness)
            width = choose_input_width(photo, extended_box, reading_pass.stroke_pitch)
            transcript.add_reading(self._recognizer.read_box(photo, extended_box, width))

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
        for digit in digits[:MAX_WIDENED_DIGIT_COUNT]:
            self._read_numeral([widen_box(digit.box)], transcript)
        for boxes in propose_gap_boxes(transcript.readings):
            self._read_numeral(boxes, transcript)
        self._read_numeral(propose_numeral_boxes(transcript.readings), transcript)

    def _read_numeral(self, boxes: list[TextBox], transcript: Transcript) -> None:
        """Add the best reading of `boxes` that is an age numeral, if there is one."""
        readings = [self._recognizer.read_box(transcript.photo, box) for box in boxes]
        if numerals := list(filter(is_age_numeral, readings)):
            transcript.add_reading(max(numerals, key=lambda reading: reading.weight))


def _rate_priority(box: TextBox, photo: BgrImage) -> float:
    length_penalty: float = (box.length / box.thickness + 1) ** LENGTH_PENALTY_EXPONENT
    return rate_prominence(box, photo.shape[1]) / length_penalty
