import numpy as np
import pytest

from identification.ocr.age_numeral import is_age_numeral, propose_gap_boxes, propose_numeral_boxes
from identification.ocr.recognizer import Reading
from identification.ocr.text_box import TextBox


def create_reading(text, center_x=200, center_y=200, confidence=0.95):
    center_line = np.linspace((center_x - 30, center_y), (center_x + 30, center_y))
    return Reading(TextBox(center_line, thickness=20), text, confidence)


@pytest.mark.parametrize(
    ("keyword", "expected_center"),
    [
        ("AGED", (247, 200)),
        ("Aged", (200, 223)),
        ("YEARS", (153, 200)),
        ("VEARS OLD", (200, 177)),
        ("AGED  YEARS", (197, 200)),
    ],
)
def test_numeral_is_sought_where_its_keyword_implies(keyword, expected_center):
    centers = [tuple(box.center) for box in propose_numeral_boxes([create_reading(keyword)])]

    assert pytest.approx(expected_center, abs=1) in centers


def test_other_words_imply_no_numeral():
    assert propose_numeral_boxes([create_reading("AGED IN OAK")]) == []


def test_keyword_beside_a_numeral_needs_no_search():
    assert propose_numeral_boxes([create_reading("AGED"), create_reading("12", 260)]) == []


def test_distant_number_is_not_the_keywords_numeral():
    assert propose_numeral_boxes([create_reading("AGED"), create_reading("46", center_y=600)])


@pytest.mark.parametrize(("text", "confidence"), [("07", 1), ("105", 1), ("D1", 1), ("12", 0.8)])
def test_doubtful_reading_is_not_an_age(text, confidence):
    assert not is_age_numeral(create_reading(text, confidence=confidence))


def test_numeral_is_sought_in_the_gap_between_two_short_words():
    [boxes] = propose_gap_boxes([create_reading("YEARS"), create_reading("OLD", 300)])

    assert [tuple(box.center) for box in boxes] == [pytest.approx((250, 200))] * len(boxes)


@pytest.mark.parametrize(
    "second_word",
    [
        pytest.param(create_reading("OLD", 265), id="a word space"),
        pytest.param(create_reading("OLD", 400), id="another column"),
        pytest.param(create_reading("OLD", 300, center_y=225), id="another line"),
        pytest.param(create_reading("DISTILLERY", 300), id="a long word"),
    ],
)
def test_other_spaces_are_not_gaps_for_a_numeral(second_word):
    assert propose_gap_boxes([create_reading("YEARS"), second_word]) == []


def test_gap_with_a_numeral_needs_no_search():
    readings = [create_reading("YEARS"), create_reading("15", 250), create_reading("OLD", 300)]

    assert propose_gap_boxes(readings) == []
