"""Reads one line of text with the PP-OCRv6 recognition model."""

import re
from dataclasses import dataclass

import cv2
import numpy as np

from identification.ocr.recognizer_graph import load_recognizer_graph
from identification.ocr.runtime import BgrImage, create_session, run_model
from identification.ocr.text_box import TextBox

INPUT_HEIGHT = 48
FRAME_WIDTH = 8
MIN_INPUT_WIDTH = 32
MAX_INPUT_WIDTH = 640
BLANK_INDEX = 0
# A line's width moves this far from its natural width toward the width that its strokes need.
STROKE_WIDTH_EXPONENT = 0.6
MIN_WIDTH_SCALE = 0.6
MAX_WIDTH_SCALE = 1.3


@dataclass(frozen=True)
class Reading:
    box: TextBox
    text: str
    confidence: float

    @property
    def weight(self) -> float:
        """An estimate of the count of correct characters, for comparing readings of one line."""
        return len(self.text.replace(" ", "")) * self.confidence**3

    @property
    def has_short_number(self) -> bool:
        return bool(re.search(r"\b\d\d?\b", self.text))


class TextRecognizer:
    def __init__(self, thread_count: int) -> None:
        graph, self._characters = load_recognizer_graph()
        self._session = create_session(graph, thread_count)

    def read_box(
        self, photo: BgrImage, box: TextBox, width: int | None = None, height: int = INPUT_HEIGHT
    ) -> Reading:
        """Read the line scaled to `width` and `height`, by default to its own proportions."""
        strip = box.crop_image(photo, width or _compute_input_width(box), height)
        probabilities = run_model(self._session, strip, mean=127.5, deviation=127.5)

        # Greedy CTC decoding: the best class of each frame, without repeats and blanks.
        indexes = probabilities.argmax(axis=1)
        frames = np.flatnonzero((indexes != BLANK_INDEX) & (np.diff(indexes, prepend=-1) != 0))
        text = "".join(self._characters[index] for index in indexes[frames]).strip()
        confidence = float(probabilities[frames, indexes[frames]].mean()) if text else 0.0
        return Reading(box, text, confidence)


def choose_input_width(
    photo: BgrImage, box: TextBox, stroke_pitch: float, max_width: int = MAX_INPUT_WIDTH
) -> int | None:
    """Return a width with about `stroke_pitch` columns per stroke, or None above `max_width`.

    The model's time is proportional to its input's width. Widely spaced capitals stay legible
    when squeezed, and condensed lettering reads better when stretched.
    """
    if _compute_input_width(box, MIN_WIDTH_SCALE) > max_width:
        return None
    natural_width = _compute_input_width(box)
    stroke_count = _count_strokes(box.crop_image(photo, natural_width, INPUT_HEIGHT))
    scale = (stroke_count * stroke_pitch / natural_width) ** STROKE_WIDTH_EXPONENT
    width = _compute_input_width(box, min(max(scale, MIN_WIDTH_SCALE), MAX_WIDTH_SCALE))
    return width if width <= max_width else None


def _count_strokes(strip: BgrImage) -> float:
    """Return how often the strip's middle rows change from light to dark, on average."""
    gray = cv2.cvtColor(strip, cv2.COLOR_BGR2GRAY).astype(np.float32)
    contrast = gray - cv2.blur(gray, (INPUT_HEIGHT, INPUT_HEIGHT))
    rows = contrast[INPUT_HEIGHT // 3 : 2 * INPUT_HEIGHT // 3 + 1 : 4]
    noise_level = 0.3 * rows.std()
    change_counts = [np.count_nonzero(np.diff(row[np.abs(row) > noise_level] > 0)) for row in rows]
    return float(np.mean(change_counts)) / 2


def _compute_input_width(box: TextBox, scale: float = 1) -> int:
    frame_count = round(scale * INPUT_HEIGHT * box.length / box.thickness / FRAME_WIDTH)
    return min(max(frame_count * FRAME_WIDTH, MIN_INPUT_WIDTH), MAX_INPUT_WIDTH)
