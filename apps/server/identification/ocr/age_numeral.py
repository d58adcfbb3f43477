"""Looks for the age numeral beside "AGED" or "YEARS", where the detector often misses it."""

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


def widen_box(box: TextBox) -> TextBox:
    """Return a box with room for a second digit on either side of the one in `box`."""
    center_x, center_y = box.center
    return _create_box(center_x, center_y, box.length + box.thickness, 1.1 * box.thickness)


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
