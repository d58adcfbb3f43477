"""Decodes an uploaded JPEG in memory."""

from io import BytesIO

import numpy as np
from PIL import ExifTags, Image

from identification.ocr.runtime import BgrImage

MAX_PIXEL_COUNT = 25_000_000
MAX_LONG_SIDE = 2048
MIN_SHORT_SIDE = 32
# Encoders write about 10 progressive scans, and each one costs a pass over the whole image.
MAX_SCAN_COUNT = 200
JPEG_SIGNATURE = b"\xff\xd8\xff"
START_OF_SCAN_MARKER = b"\xff\xda"
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class InvalidPhotoError(Exception):
    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


def decode_photo(jpeg: bytes) -> BgrImage:
    """Return the upright photo with a long side of at most `MAX_LONG_SIDE` pixels."""
    if not jpeg.startswith(JPEG_SIGNATURE):
        raise InvalidPhotoError("photo_not_jpeg", "The file is not a JPEG image.")
    if jpeg.count(START_OF_SCAN_MARKER) > MAX_SCAN_COUNT:
        raise InvalidPhotoError("photo_corrupt", f"The JPEG has over {MAX_SCAN_COUNT} scans.")
    try:
        with Image.open(BytesIO(jpeg), formats=["JPEG"]) as image:
            target_size = _compute_target_size(*image.size)
            transposition = _read_transposition(image)
            image.draft("RGB", target_size)
            photo = image.convert("RGB").resize(target_size, Image.Resampling.BILINEAR)
    except Image.DecompressionBombError as error:
        raise _build_pixel_count_error() from error
    except (OSError, ValueError) as error:
        raise InvalidPhotoError("photo_corrupt", "The JPEG is corrupt or truncated.") from error
    if transposition is not None:
        photo = photo.transpose(transposition)
    pixels = np.frombuffer(photo.tobytes("raw", "BGR"), np.uint8)
    return pixels.reshape(photo.height, photo.width, 3)


def _compute_target_size(width: int, height: int) -> tuple[int, int]:
    if width * height > MAX_PIXEL_COUNT:
        raise _build_pixel_count_error()
    scale = min(1, MAX_LONG_SIDE / max(width, height))
    if min(width, height) * scale < MIN_SHORT_SIDE:
        detail = f"An image of {width} × {height} pixels is too narrow to hold a label."
        raise InvalidPhotoError("photo_too_narrow", detail)
    return round(width * scale), round(height * scale)


def _build_pixel_count_error() -> InvalidPhotoError:
    detail = f"The image has more than {MAX_PIXEL_COUNT // 1_000_000} megapixels."
    return InvalidPhotoError("photo_too_many_pixels", detail)


def _read_transposition(image: Image.Image) -> Image.Transpose | None:
    # ImageOps.exif_transpose also rewrites the EXIF block, which fails on any corrupt tag.
    try:
        return TRANSPOSITIONS_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except Exception:  # Pillow raises assorted exception types for corrupt EXIF data.
        return None
