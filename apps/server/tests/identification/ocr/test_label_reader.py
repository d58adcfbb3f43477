import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from identification.ocr.detector import TextDetector
from identification.ocr.passes import PASSES
from identification.ocr.text_box import TextBox
from identification.photo import decode_photo
from identification.services import get_ocr_worker
from tests.images import draw_arched_text, draw_label, encode_image

EXPECTED_TEXTS = ["ARDBEG", "AGED10YEARS", "SINGLEMALTWHISKY"]


def read_passes(image):
    return get_ocr_worker().label_reader.read_passes(decode_photo(encode_image(image, quality=90)))


def get_texts(lines):
    return [line.text.replace(" ", "") for line in lines]


def stub_detector(monkeypatch, *line_spans):
    """Detect only the `(left, right, center_y, thickness)` spans; return the searched regions."""
    regions = []

    def detect_boxes(self, photo, region, pixel_count, vertical_stretch):
        regions.append(region)
        return [
            TextBox(np.linspace((left, center_y), (right, center_y), 17), thickness)
            for left, right, center_y, thickness in line_spans
        ]

    monkeypatch.setattr(TextDetector, "detect_boxes", detect_boxes)
    return regions


def draw_words(*words):
    """Draw each `(text, center_x, font size)` on one line, at a y of 300."""
    image = Image.new("RGB", (600, 600), "white")
    for text, center_x, font_size in words:
        font = ImageFont.load_default(font_size)
        ImageDraw.Draw(image).text((center_x, 300), text, "black", font, anchor="mm")
    return image


def test_first_pass_reads_a_clear_label_from_top_to_bottom():
    assert get_texts(next(read_passes(draw_label()))) == EXPECTED_TEXTS


def test_later_passes_do_not_duplicate_lines():
    assert [get_texts(lines) for lines in read_passes(draw_label())] == [EXPECTED_TEXTS] * len(
        PASSES
    )


def test_geometry_is_in_fractions_of_the_photo():
    [line] = next(read_passes(draw_label([("ARDBEG", 80)], size=(600, 800))))

    assert (line.center_x, line.center_y) == pytest.approx((0.5, 0.48), abs=0.03)
    assert (line.width, line.height) == pytest.approx((0.55, 0.09), rel=0.3)


@pytest.mark.parametrize("angle", [90, 270, 20, -20])
def test_turned_photo_is_read_upright(angle):
    image = draw_label().rotate(angle, Image.Resampling.BICUBIC, expand=True)

    assert get_texts(next(read_passes(image))) == EXPECTED_TEXTS


def test_upside_down_photo_is_read_upright_in_the_second_pass():
    passes = read_passes(draw_label().rotate(180))
    next(passes)

    assert get_texts(next(passes)) == EXPECTED_TEXTS


def test_arched_lettering_is_read_as_one_line():
    assert get_texts(next(read_passes(draw_arched_text("BUNNAHABHAIN", 100)))) == ["BUNNAHABHAIN"]


def test_lone_numeral_is_read():
    image = draw_label([("TALISKER", 60), ("18", 200), ("SINGLE MALT", 30)])

    assert "18" in get_texts(next(read_passes(image)))


def test_small_label_in_a_busy_scene_is_read():
    noise = np.random.default_rng(1).integers(0, 255, (32, 24, 3), np.uint8)
    scene = Image.fromarray(noise).resize((768, 1024), Image.Resampling.NEAREST)
    scene.paste(draw_label().resize((150, 200), Image.Resampling.LANCZOS), (400, 500))

    *_, lines = read_passes(scene)

    assert set(EXPECTED_TEXTS) <= set(get_texts(lines))


def test_blank_photo_has_no_lines():
    assert not any(read_passes(Image.new("RGB", (64, 64))))


def test_first_pass_enlarges_a_label_with_few_lines(monkeypatch):
    regions = stub_detector(monkeypatch, (220, 380, 300, 40))

    next(read_passes(draw_words(("ARDBEG", 300, 36))))

    assert len(regions) == 2


def test_first_pass_stops_searching_when_its_budget_is_spent(monkeypatch):
    regions = stub_detector(monkeypatch, *((0, 600, y, 20) for y in range(10, 600, 30)))

    next(read_passes(draw_words()))

    assert len(regions) == 1


def test_lines_beyond_the_first_budget_are_read_by_later_passes():
    texts = [f"SINGLE MALT WHISKY FROM CASK {number}" for number in range(101, 117)]

    first_lines, *_, last_lines = read_passes(draw_label([(text, 28) for text in texts]))

    assert len(first_lines) < len(texts)
    assert get_texts(last_lines) == [text.replace(" ", "") for text in texts]


def test_undetected_numeral_between_two_words_is_read(monkeypatch):
    stub_detector(monkeypatch, (165, 255, 300, 32), (345, 410, 300, 32))
    image = draw_words(("YEARS", 210, 26), ("15", 300, 70), ("OLD", 377, 26))

    assert sorted(get_texts(next(read_passes(image)))) == ["15", "OLD", "YEARS"]


def test_letters_that_the_detector_cut_off_are_read_by_the_last_pass(monkeypatch):
    stub_detector(monkeypatch, (208, 440, 300, 60))

    first_lines, *_, last_lines = read_passes(draw_words(("BOWMORE", 300, 50)))

    assert (get_texts(first_lines), get_texts(last_lines)) == (["OWMORE"], ["BOWMORE"])
