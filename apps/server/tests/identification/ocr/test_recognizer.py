import numpy as np

from identification.ocr.recognizer import choose_input_width
from identification.ocr.text_box import TextBox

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
