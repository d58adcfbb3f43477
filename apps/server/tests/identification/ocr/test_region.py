import numpy as np
import pytest

from identification.ocr.region import find_detail_region, find_label_region
from identification.ocr.text_box import TextBox


@pytest.fixture
def photo():
    return np.zeros((1000, 1000, 3), np.uint8)


def create_box(center_x, center_y, thickness):
    return TextBox(np.linspace((center_x - 80, center_y), (center_x + 80, center_y)), thickness)


def test_plain_margins_are_trimmed(photo):
    photo[200:800, 400:600] = np.random.default_rng(1).integers(0, 255, (600, 200, 1))

    assert find_detail_region(photo) == pytest.approx((400, 200, 600, 800), abs=30)


def test_plain_photo_is_searched_whole(photo):
    assert find_detail_region(photo) == (0, 0, 1000, 1000)


def test_label_region_excludes_a_neighboring_bottle(photo):
    boxes = [create_box(500, 400, 40), create_box(500, 500, 20), create_box(880, 400, 40)]

    region = find_label_region(photo, boxes, padding=1)

    assert region.left < 420 < 580 < region.right < 800


def test_label_region_stays_inside_the_photo(photo):
    assert find_label_region(photo, [create_box(80, 20, 40)], padding=1)[:2] == (0, 0)
