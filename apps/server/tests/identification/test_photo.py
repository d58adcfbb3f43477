import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageOps

from identification.photo import MAX_SCAN_COUNT, InvalidPhotoError, decode_photo
from tests.images import encode_image

RED_BGR = (0, 0, 255)


def draw_marked_image():
    """Draw a white landscape image whose top left quarter is red."""
    image = Image.new("RGB", (128, 64), "white")
    image.paste("red", (0, 0, 64, 32))
    return image


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def set_header_size(jpeg, width, height):
    offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:offset] + height.to_bytes(2) + width.to_bytes(2) + jpeg[offset + 4 :]


def get_error_code(jpeg):
    with pytest.raises(InvalidPhotoError) as error:
        decode_photo(jpeg)
    return error.value.code


@pytest.mark.parametrize(
    "jpeg",
    [
        pytest.param(encode_image(draw_marked_image()), id="baseline"),
        pytest.param(encode_image(draw_marked_image(), progressive=True), id="progressive"),
        pytest.param(encode_image(draw_marked_image().convert("CMYK")), id="CMYK"),
        pytest.param(
            encode_image(
                draw_marked_image(), "MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]
            ),
            id="multi-picture",
        ),
    ],
)
def test_jpeg_variants_decode_to_bgr(jpeg):
    assert decode_photo(jpeg)[8, 8] == pytest.approx(RED_BGR, abs=8)


def test_grayscale_decodes_to_three_channels():
    assert decode_photo(encode_image(draw_marked_image().convert("L"))).shape == (64, 128, 3)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied(orientation):
    image = draw_marked_image()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    expected = np.asarray(ImageOps.exif_transpose(image))[..., ::-1]

    photo = decode_photo(encode_image(draw_marked_image(), exif=create_exif(orientation)))

    assert np.abs(photo.astype(int) - expected).mean() < 8


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("exif", [b"not a TIFF header", b"MM\x00*\xff\xff\xff\xff", b"II*\x00\x08"])
def test_unreadable_exif_means_no_rotation(exif):
    jpeg = encode_image(draw_marked_image(), exif=b"Exif\x00\x00" + exif)

    assert decode_photo(jpeg).shape == (64, 128, 3)


def test_large_photo_is_downscaled():
    assert decode_photo(encode_image(Image.new("L", (6000, 3000)))).shape == (1024, 2048, 3)


@pytest.mark.parametrize("image_format", ["PNG", "GIF", "WEBP"])
def test_other_format_is_refused(image_format):
    assert get_error_code(encode_image(draw_marked_image(), image_format)) == "photo_not_jpeg"


@pytest.mark.parametrize("end", [3, 100, -40])
def test_truncated_jpeg_is_refused(end):
    assert get_error_code(encode_image(draw_marked_image())[:end]) == "photo_corrupt"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side", [5001, 10_000, 65_000])
def test_pixel_count_is_refused_from_the_header(side):
    jpeg = set_header_size(encode_image(draw_marked_image()), side, side)

    assert get_error_code(jpeg) == "photo_too_many_pixels"


@pytest.mark.parametrize("size", [(1, 1), (30, 1024), (1, 5000), (5000, 64)])
def test_narrow_image_is_refused(size):
    assert get_error_code(encode_image(Image.new("L", size))) == "photo_too_narrow"


def test_excessive_progressive_scans_are_refused():
    jpeg = encode_image(draw_marked_image(), progressive=True)
    last_scan = jpeg[jpeg.rindex(b"\xff\xda") : -2]

    assert get_error_code(jpeg[:-2] + last_scan * MAX_SCAN_COUNT + jpeg[-2:]) == "photo_corrupt"


@pytest.mark.filterwarnings("ignore")
@settings(max_examples=300, derandomize=True, deadline=None, database=None)
@given(st.dictionaries(st.integers(0, 700), st.integers(0, 255), min_size=1, max_size=6))
def test_damaged_jpeg_decodes_or_is_refused(bytes_by_offset):
    jpeg = bytearray(encode_image(draw_marked_image(), exif=create_exif(6)))
    for offset, value in bytes_by_offset.items():
        jpeg[offset] = value

    try:
        assert decode_photo(bytes(jpeg)).shape[2] == 3
    except InvalidPhotoError as error:
        assert error.code.startswith("photo_")
