"""The outline of one line of text, straight or curved, in photo pixels."""

import math
from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np
from numpy.typing import NDArray

from identification.ocr.runtime import BgrImage, resize_image

Points = NDArray[np.float64]

# The detector marks a shrunken core of each line; these ratios restore its thickness and length.
SIDE_UNCLIP_RATIO = 1.1
END_UNCLIP_RATIO = 1.5
# A core that is less elongated is one or two upright characters, whose outline gives no direction.
MIN_DIRECTED_ASPECT_RATIO = 1.6
MIN_VERTICAL_ASPECT_RATIO = 3.0
MIN_CURVED_ASPECT_RATIO = 2.5
MAX_CURVED_THICKNESS_RATIO = 0.9
CURVE_POINT_COUNT = 17
MAX_THICKNESS_RATIO = 2.5
MIN_LINE_OVERLAP = 0.4
# The greatest distance between the samples of a strip, in photo pixels.
MAX_SAMPLE_SPACING = 1.25


@dataclass(frozen=True, eq=False)
class TextBox:
    center_line: Points
    """Points in reading order."""
    thickness: float

    @cached_property
    def length(self) -> float:
        return float(_measure_distances(self.center_line)[-1])

    @cached_property
    def center(self) -> Points:
        center: Points = self.center_line.mean(axis=0)
        return center

    @cached_property
    def bounds(self) -> tuple[float, ...]:
        """The center line's left, top, right and bottom."""
        return (*self.center_line.min(axis=0).tolist(), *self.center_line.max(axis=0).tolist())

    @cached_property
    def angle(self) -> float:
        """The reading direction, in radians clockwise from rightward."""
        delta_x, delta_y = self.center_line[-1] - self.center_line[0]
        return math.atan2(delta_y, delta_x)

    @property
    def is_vertical(self) -> bool:
        return abs(math.sin(self.angle)) > abs(math.cos(self.angle))

    def reverse_direction(self) -> "TextBox":
        return TextBox(self.center_line[::-1], self.thickness)

    def extend_ends(self, margin: float) -> "TextBox":
        return TextBox(_extend_line(self.center_line, margin), self.thickness)

    def is_same_line(self, other: "TextBox") -> bool:
        """Return whether the two boxes outline the same text, or one outlines part of the other."""
        return bool(
            1 / MAX_THICKNESS_RATIO < self.thickness / other.thickness < MAX_THICKNESS_RATIO
            and self._measure_bounds_gap(other) < max(self.thickness, other.thickness) / 2
            and max(self._measure_overlap(other), other._measure_overlap(self)) > MIN_LINE_OVERLAP
        )

    def _measure_bounds_gap(self, other: "TextBox") -> float:
        left, top, right, bottom = self.bounds
        other_left, other_top, other_right, other_bottom = other.bounds
        return max(left - other_right, other_left - right, top - other_bottom, other_top - bottom)

    def _measure_overlap(self, other: "TextBox") -> float:
        """Return the fraction of this box's center line that runs through the middle of `other`."""
        offsets = self.center_line[:, np.newaxis] - other._dense_center_line
        distances = np.hypot(offsets[..., 0], offsets[..., 1]).min(axis=1)
        return np.count_nonzero(distances < 0.4 * other.thickness) / len(distances)

    @cached_property
    def _dense_center_line(self) -> Points:
        return _resample_line(self.center_line, 4 * (CURVE_POINT_COUNT - 1))

    def crop_image(self, photo: BgrImage, width: int, height: int) -> BgrImage:
        """Return the text as a straight horizontal strip of the given size."""
        # Large text is sampled near the photo's resolution and then averaged, to avoid aliasing.
        # OpenCV averages fastest by a whole factor.
        factor = math.ceil(self.thickness / height / MAX_SAMPLE_SPACING)
        row_count, column_count = factor * height, factor * width
        points = _resample_line(self.center_line, column_count)
        normals = _resample_values(
            self.center_line, _compute_normals(self.center_line), column_count
        )
        row_offsets = np.linspace(
            -self.thickness / 2, self.thickness / 2, row_count, dtype=np.float32
        )
        # OpenCV puts a pixel's center at integer coordinates.
        map_x, map_y = (
            np.float32(points[:, axis] - 0.5) + np.outer(row_offsets, np.float32(normals[:, axis]))
            for axis in (0, 1)
        )
        strip = cv2.remap(photo, map_x, map_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
        return resize_image(np.asarray(strip, np.uint8), width, height)


def fit_text_box(core_pixels: Points, pixel_size: float) -> TextBox:
    """Fit a box to the pixels that the detector marked, each `pixel_size` photo pixels wide."""
    direction = _find_direction(core_pixels, pixel_size)
    axes = np.array([direction, [-direction[1], direction[0]]])
    along, across = axes @ core_pixels.T
    length = np.ptp(along) + pixel_size
    thickness = np.ptp(across) + pixel_size
    positions = np.linspace(along.min(), along.max(), CURVE_POINT_COUNT)
    offsets = np.full(CURVE_POINT_COUNT, (across.min() + across.max()) / 2)

    if length > MIN_CURVED_ASPECT_RATIO * thickness:
        origin = along.mean()
        curve = np.polyfit(along - origin, across, 2)
        slopes = 2 * curve[0] * (along - origin) + curve[1]
        residuals = (across - np.polyval(curve, along - origin)) / np.hypot(1, slopes)
        if np.ptp(residuals) + pixel_size < MAX_CURVED_THICKNESS_RATIO * thickness:
            thickness = np.ptp(residuals) + pixel_size
            offsets = np.polyval(curve, positions - origin)

    margin = length * thickness / (2 * (length + thickness))
    center_line = _extend_line(
        np.column_stack([positions, offsets]) @ axes, END_UNCLIP_RATIO * margin + pixel_size / 2
    )
    return TextBox(center_line, float(thickness + 2 * SIDE_UNCLIP_RATIO * margin))


def _find_direction(core_pixels: Points, pixel_size: float) -> Points:
    """Return the unit vector along the text, pointing right or, for vertical text, down."""
    corners = cv2.boxPoints(cv2.minAreaRect(core_pixels.astype(np.float32)))
    short_side, long_side = sorted(np.diff(corners[:3], axis=0), key=np.linalg.norm)
    aspect_ratio = (np.linalg.norm(long_side) + pixel_size) / (
        np.linalg.norm(short_side) + pixel_size
    )
    dominant_axis = np.abs(long_side).argmax()
    if aspect_ratio < (MIN_DIRECTED_ASPECT_RATIO, MIN_VERTICAL_ASPECT_RATIO)[dominant_axis]:
        return np.array([1.0, 0.0])
    return np.asarray(
        long_side / np.linalg.norm(long_side) * np.sign(long_side[dominant_axis]), float
    )


def _measure_distances(line: Points) -> NDArray[np.float64]:
    return np.concatenate([[0], np.linalg.norm(np.diff(line, axis=0), axis=1).cumsum()])


def _resample_line(line: Points, point_count: int) -> Points:
    return _resample_values(line, line, point_count)


def _resample_values(line: Points, values: Points, point_count: int) -> Points:
    """Interpolate the `values` of the points of `line` at equal distances along it."""
    distances = _measure_distances(line)
    positions = np.linspace(0, distances[-1], point_count)
    return np.column_stack([np.interp(positions, distances, column) for column in values.T])


def _compute_normals(line: Points) -> Points:
    tangents = np.gradient(line, axis=0)
    tangents /= np.linalg.norm(tangents, axis=1, keepdims=True)
    return np.column_stack([-tangents[:, 1], tangents[:, 0]])


def _extend_line(line: Points, margin: float) -> Points:
    start_step, end_step = line[0] - line[1], line[-1] - line[-2]
    start = line[0] + margin * start_step / np.linalg.norm(start_step)
    end = line[-1] + margin * end_step / np.linalg.norm(end_step)
    return _resample_line(np.vstack([start, line, end]), CURVE_POINT_COUNT)
