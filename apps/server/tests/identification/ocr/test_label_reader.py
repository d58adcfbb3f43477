import numpy as np
import pytest
from PIL import Image

from identification.ocr.passes import PASSES
from identification.photo import decode_photo
from identification.services import get_ocr_worker
from tests.images import draw_arched_text, draw_label, encode_image

EXPECTED_TEXTS = ["ARDBEG", "AGED10YEARS", "SINGLEMALTWHISKY"]


def read_passes(image):
    return get_ocr_worker().label_reader.read_passes(decode_photo(encode_image(image, quality=90)))


def get_texts(lines):
    return [line.text.replace(" ", "") for line in lines]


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
