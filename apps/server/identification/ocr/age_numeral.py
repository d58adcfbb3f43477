"""Looks for an age numeral that the detector missed: in a line's gap, or beside its keyword."""

import itertools
import math
import re
from collections.abc import Iterator, Sequence

import numpy as np

from identification.ocr.recognizer import Reading
from identification.ocr.text_box import CURVE_POINT_COUNT, TextBox

# The patterns allow for the recognizer's usual confusions.
AGED_PATTERN = re.compile(r"A[GOC]E[DO]", re.IGNORECASE)
YEARS_PATTERN = re.compile(r"[YV]EA[RX][SD5]?( ?OL.)?", re.IGNORECASE)
AGED_YEARS_PATTERN = re.compile(r"AGED *YEARS", re.IGNORECASE)
AGE_PATTERN = re.compile(r"[1-9][0-9]?")
MIN_AGE_CONFIDENCE = 0.9
MAX_KEYWORD_COUNT = 2
# A numeral's height and its greatest distance from the keyword, in keyword heights.
NUMERAL_SCALES = (1.3, 2.2, 3.4)
MAX_NUMERAL_DISTANCE = 3
NUMERAL_ASPECT_RATIO = 1.3
# Words of these lengths flank a numeral, legibly or not, as in "YEARS 15 OLD".
FLANKING_WORD_LENGTHS = range(3, 10)
MAX_FLANKING_THICKNESS_RATIO = 1.5
MAX_GAP_COUNT = 3
# These are in heights of the flanking words.
MIN_GAP_WIDTH = 0.5
MAX_GAP_WIDTH = 4
MAX_BASELINE_OFFSET = 0.4
GAP_MARGIN = 0.15
GAP_NUMERAL_SCALES = (1.3, 2, 3)


def is_age_numeral(reading: Reading) -> bool:
    return reading.confidence >= MIN_AGE_CONFIDENCE and bool(AGE_PATTERN.fullmatch(reading.text))


def propose_numeral_boxes(readings: Sequence[Reading]) -> list[TextBox]:
    """Return the boxes that could hold the numeral of an age statement that lacks one."""
    numerals = [reading.box for reading in readings if reading.has_short_number]
    proposals = [
        list(_surround_keyword(reading))
        for reading in sorted(readings, key=lambda reading: -reading.box.thickness)
        if not any(_is_near(reading.box, numeral) for numeral in numerals)
    ]
    return [box for boxes in list(filter(None, proposals))[:MAX_KEYWORD_COUNT] for box in boxes]


def propose_gap_boxes(readings: Sequence[Reading]) -> list[list[TextBox]]:
    """Return boxes of several heights for each gap between two short words on one line."""
    numerals = [reading.box for reading in readings if reading.has_short_number]
    words = [
        reading.box
        for reading in sorted(readings, key=lambda reading: -reading.box.thickness)
        if len(reading.text) in FLANKING_WORD_LENGTHS
        and not (reading.box.is_vertical or reading.has_short_number)
    ]
    proposals = [
        boxes
        for left_word, right_word in itertools.permutations(words, 2)
        if (boxes := _fill_gap(left_word, right_word))
        and not any(box.is_same_line(numeral) for box in boxes for numeral in numerals)
    ]
    return proposals[:MAX_GAP_COUNT]


def widen_box(box: TextBox) -> TextBox:
    """Return a box with room for a second digit on either side of the one in `box`."""
    center_x, center_y = box.center
    return _create_box(center_x, center_y, box.length + box.thickness, 1.1 * box.thickness)


def _fill_gap(left_word: TextBox, right_word: TextBox) -> list[TextBox]:
    (left, left_y), (right, right_y) = left_word.center_line[-1], right_word.center_line[0]
    thinner, thicker = sorted((left_word.thickness, right_word.thickness))
    word_height, gap_width = (thinner + thicker) / 2, right - left
    if (
        not MIN_GAP_WIDTH < gap_width / word_height < MAX_GAP_WIDTH
        or abs(left_y - right_y) > MAX_BASELINE_OFFSET * word_height
        or thicker > MAX_FLANKING_THICKNESS_RATIO * thinner
    ):
        return []
    width = gap_width + 2 * GAP_MARGIN * word_height
    return [
        _create_box((left + right) / 2, (left_y + right_y) / 2, width, height)
        for height in (scale * word_height for scale in GAP_NUMERAL_SCALES)
        if height / 2 < gap_width < 2 * height
    ]


def _surround_keyword(keyword: Reading) -> Iterator[TextBox]:
    box = keyword.box
    (left, left_y), (right, right_y) = box.center_line[[0, -1]]
    center_x, center_y = box.center
    for scale in NUMERAL_SCALES:
        height = scale * box.thickness
        width = NUMERAL_ASPECT_RATIO * height
        stacked_offset = (height + box.thickness) / 2
        if AGED_PATTERN.fullmatch(keyword.text):
            centers = [(right + width / 2, right_y), (center_x, center_y + stacked_offset)]
        elif YEARS_PATTERN.fullmatch(keyword.text):
            centers = [(left - width / 2, left_y), (center_x, center_y - stacked_offset)]
        elif AGED_YEARS_PATTERN.fullmatch(keyword.text):
            centers = [(center_x - box.length / 20, center_y)]
        else:
            return
        yield from (_create_box(x, y, width, height) for x, y in centers)


def _is_near(keyword: TextBox, numeral: TextBox) -> bool:
    distance = math.dist(keyword.center, numeral.center) - (keyword.length + numeral.thickness) / 2
    return distance < MAX_NUMERAL_DISTANCE * keyword.thickness


def _create_box(center_x: float, center_y: float, width: float, height: float) -> TextBox:
    start, end = (center_x - width / 2, center_y), (center_x + width / 2, center_y)
    return TextBox(np.linspace(start, end, CURVE_POINT_COUNT), height)
