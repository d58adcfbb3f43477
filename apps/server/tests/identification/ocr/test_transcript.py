import numpy as np

from identification.ocr.recognizer import Reading
from identification.ocr.text_box import TextBox
from identification.ocr.transcript import Transcript


def create_box(left=0, right=200, center_y=50):
    return TextBox(np.linspace((left, center_y), (right, center_y), 17), thickness=20)


def create_transcript(*readings):
    transcript = Transcript(np.zeros((400, 400, 3), np.uint8))
    for reading in readings:
        transcript.add_reading(reading)
    return transcript


def get_texts(*readings):
    return [line.text for line in create_transcript(*readings).create_lines()]


def test_more_confident_reading_of_a_line_is_kept():
    worse, better = Reading(create_box(), "ARDBFG", 0.7), Reading(create_box(), "ARDBEG", 0.9)

    assert get_texts(worse, better) == get_texts(better, worse) == ["ARDBEG"]


def test_whole_line_replaces_its_fragments():
    assert get_texts(
        Reading(create_box(0, 80), "GLEN", 0.95),
        Reading(create_box(120, 200), "RAY", 0.95),
        Reading(create_box(0, 200), "GLEN MORAY", 0.95),
    ) == ["GLEN MORAY"]


def test_adjacent_lines_are_both_kept():
    assert get_texts(
        Reading(create_box(center_y=68), "MORAY", 0.9), Reading(create_box(), "GLEN", 0.9)
    ) == ["GLEN", "MORAY"]


def test_illegible_reading_is_dropped():
    assert get_texts(Reading(create_box(), "x7", 0.3)) == []


def test_confident_line_is_not_read_again():
    transcript = create_transcript(Reading(create_box(), "ARDBEG", 0.99))

    assert transcript.has_final_reading(create_box(2, 204), min_confidence=0.93)


def test_confident_fragment_is_read_again_in_a_longer_box():
    transcript = create_transcript(Reading(create_box(0, 120), "ARD", 0.99))

    assert not transcript.has_final_reading(create_box(), min_confidence=0.93)


def test_numeral_survives_a_line_that_skips_it():
    numeral, line = Reading(create_box(85, 115), "10", 0.9), Reading(create_box(), "AGED YEARS", 1)

    assert sorted(get_texts(numeral, line)) == sorted(get_texts(line, numeral)) == ["10", line.text]


def test_numeral_is_replaced_by_a_line_that_contains_it():
    assert get_texts(
        Reading(create_box(85, 115), "10", 0.9), Reading(create_box(), "AGED 10 YEARS", 0.9)
    ) == ["AGED 10 YEARS"]
