"""Chooses the part of a photo that the detector spends its pixels on."""

from collections.abc import Sequence
from typing import NamedTuple

import cv2
import numpy as np

from identification.ocr.runtime import BgrImage
from identification.ocr.text_box import TextBox

THUMBNAIL_SIDE = 256
MIN_EDGE_CONTRAST = 20
MIN_EDGE_SPAN = 4
MAX_ANCHOR_COUNT = 5
# A label is assumed to span at least this fraction of the photo, however little of it was read.
MIN_LABEL_FRACTION = 0.15


class Region(NamedTuple):
    left: int
    top: int
    right: int
    bottom: int


def find_detail_region(photo: BgrImage) -> Region:
    """Return the photo without its plain or blurred margins."""
    height, width = photo.shape[:2]
    step = max(1, max(width, height) // THUMBNAIL_SIDE)
    thumbnail = cv2.cvtColor(np.ascontiguousarray(photo[::step, ::step]), cv2.COLOR_BGR2GRAY)
    is_edge = np.abs(np.diff(thumbnail.astype(np.int16), axis=1)) > MIN_EDGE_CONTRAST
    columns = step * np.flatnonzero(is_edge.sum(axis=0) >= 2)
    # A bottle's outline alone gives a row two edges.
    rows = step * np.flatnonzero(is_edge.sum(axis=1) >= 3)
    if min(len(columns), len(rows)) < MIN_EDGE_SPAN:
        return Region(0, 0, width, height)
    margin = max(width, height) // 40
    return _clip_region(
        photo, columns[0] - margin, rows[0] - margin, columns[-1] + margin, rows[-1] + margin
    )


def find_label_region(photo: BgrImage, boxes: Sequence[TextBox], padding: float) -> Region:
    """Return the surroundings of the most prominent column of `boxes`, or the photo's center.

    `padding` scales the margins, which leave room for the lines that `boxes` lack.
    """
    height, width = photo.shape[:2]
    if not boxes:
        return Region(width // 5, height // 8, width - width // 5, height - height // 8)
    column = _find_main_column(boxes, width)
    left, top = np.min([box.center_line.min(axis=0) - box.thickness / 2 for box in column], axis=0)
    right, bottom = np.max([box.center_line.max(axis=0) + box.thickness / 2 for box in column], 0)
    label_width = max(right - left, MIN_LABEL_FRACTION * max(width, height))
    margin_x = (label_width * (1 + 0.4 * padding) - (right - left)) / 2
    margin_y = max(label_width * padding / 4, (label_width * (1 + padding) - (bottom - top)) / 2)
    return _clip_region(photo, left - margin_x, top - margin_y, right + margin_x, bottom + margin_y)


def rate_prominence(box: TextBox, photo_width: int) -> float:
    """Large, central text is the likeliest to name the photographed bottle."""
    return float(box.thickness * (1 - abs(box.center[0] / photo_width - 0.5)))


def _find_main_column(boxes: Sequence[TextBox], photo_width: int) -> list[TextBox]:
    """The lines of one upright bottle stand above each other; its neighbors' stand beside them."""

    def collect_column(anchor: TextBox) -> list[TextBox]:
        min_width = max(anchor.length, MIN_LABEL_FRACTION * photo_width)
        return [
            box
            for box in boxes
            if abs(box.center[0] - anchor.center[0]) < 0.6 * max(box.length, min_width)
        ]

    def rate_column(column: list[TextBox]) -> float:
        return float(sum(rate_prominence(box, photo_width) * box.length**0.5 for box in column))

    anchors = sorted(boxes, key=lambda box: -rate_prominence(box, photo_width))[:MAX_ANCHOR_COUNT]
    return max(map(collect_column, anchors), key=rate_column)


def _clip_region(photo: BgrImage, left: float, top: float, right: float, bottom: float) -> Region:
    height, width = photo.shape[:2]
    return Region(
        int(max(left, 0)), int(max(top, 0)), int(min(right, width)), int(min(bottom, height))
    )
