import numpy as np
import pytest

from identification.ocr.recognizer import TextRecognizer, choose_input_width
from identification.ocr.text_box import TextBox
from tests.images import draw_label

NATURAL_WIDTH = 400
BOX = TextBox(np.linspace((0, 24), (NATURAL_WIDTH, 24)), thickness=48)


def draw_strokes(spacing):
    photo = np.full((48, NATURAL_WIDTH, 3), 255, np.uint8)
    photo[:, np.arange(NATURAL_WIDTH) % spacing < 4] = 0
    return photo


def test_widely_spaced_lettering_is_squeezed():
    assert choose_input_width(draw_strokes(spacing=40), BOX, 16, max_width=640) < NATURAL_WIDTH


def test_condensed_lettering_is_stretched():
    assert choose_input_width(draw_strokes(spacing=8), BOX, 16, max_width=640) > NATURAL_WIDTH


def test_line_that_needs_more_than_max_width_has_no_width():
    assert choose_input_width(draw_strokes(spacing=8), BOX, 16, max_width=NATURAL_WIDTH) is None


@pytest.mark.parametrize("height", [32, 48])
def test_line_is_read_at_each_input_height(height):
    photo = np.asarray(draw_label([("LAGAVULIN 16", 40)], size=(400, 64)))
    box = TextBox(np.linspace((50, 26), (350, 26)), thickness=44)

    assert TextRecognizer(1).read_box(photo, box, 240, height).text == "LAGAVULIN 16"
