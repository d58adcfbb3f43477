"""Reads one line of text with the PP-OCRv6 recognition model."""

from dataclasses import dataclass

import numpy as np

from identification.ocr.runtime import BgrImage, create_session, resize_image, run_model
from identification.ocr.text_box import TextBox

INPUT_HEIGHT = 48
FRAME_WIDTH = 8
MIN_INPUT_WIDTH = 32
MAX_INPUT_WIDTH = 640
# The fixed time of a model call equals that of this many columns.
CALL_OVERHEAD_WIDTH = 32
BLANK_INDEX = 0


@dataclass(frozen=True)
class Reading:
    box: TextBox
    text: str
    confidence: float

    @property
    def weight(self) -> float:
        """An estimate of the count of correct characters, for comparing readings of one line."""
        return len(self.text.replace(" ", "")) * self.confidence**3


class TextRecognizer:
    def __init__(self, thread_count: int) -> None:
        self._session = create_session("PP-OCRv6_rec_small", thread_count)
        alphabet = self._session.get_modelmeta().custom_metadata_map["character"].splitlines()
        self._characters = ["", *alphabet, " "]

    def read_box(self, photo: BgrImage, box: TextBox, width_scale: float) -> Reading:
        width = _compute_input_width(box, width_scale)
        strip = resize_image(box.crop_image(photo), width, INPUT_HEIGHT)
        probabilities = run_model(self._session, strip, mean=127.5, deviation=127.5)

        # Greedy CTC decoding: the best class of each frame, without repeats and blanks.
        indexes = probabilities.argmax(axis=1)
        frames = np.flatnonzero((indexes != BLANK_INDEX) & (np.diff(indexes, prepend=-1) != 0))
        text = "".join(self._characters[index] for index in indexes[frames]).strip()
        confidence = float(probabilities[frames, indexes[frames]].mean()) if text else 0.0
        return Reading(box, text, confidence)


def estimate_cost(box: TextBox, width_scale: float) -> int:
    """Return the time that reading `box` takes, in columns of the model's input."""
    return CALL_OVERHEAD_WIDTH + _compute_input_width(box, width_scale)


def _compute_input_width(box: TextBox, width_scale: float) -> int:
    frame_count = round(width_scale * INPUT_HEIGHT * box.length / box.thickness / FRAME_WIDTH)
    return min(max(frame_count * FRAME_WIDTH, MIN_INPUT_WIDTH), MAX_INPUT_WIDTH)
