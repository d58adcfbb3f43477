"""Label images that the tests draw."""

import math
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

DEFAULT_LINES = (("ARDBEG", 84), ("AGED 10 YEARS", 44), ("SINGLE MALT WHISKY", 32))
LABEL_COLOR = "#efe6cf"
TEXT_COLOR = "#20160c"


def draw_label(lines=DEFAULT_LINES, size=(600, 800)):
    """Draw each `(text, font size)` pair centered, one below the other."""
    image = Image.new("RGB", size, LABEL_COLOR)
    top = (size[1] - sum(1.6 * font_size for _, font_size in lines)) / 2
    for text, font_size in lines:
        font = ImageFont.load_default(font_size)
        ImageDraw.Draw(image).text((size[0] / 2, top), text, TEXT_COLOR, font, anchor="ma")
        top += 1.6 * font_size
    return image


def draw_arched_text(text, arc_degrees, radius=240):
    image = Image.new("RGB", (800, 800), LABEL_COLOR)
    font = ImageFont.load_default(round(1.35 * math.radians(arc_degrees) * radius / len(text)))
    for index, character in enumerate(text):
        mask = Image.new("L", image.size)
        ImageDraw.Draw(mask).text((400, 400 - radius), character, 255, font, anchor="mm")
        angle = arc_degrees * (0.5 - (index + 0.5) / len(text))
        image.paste(TEXT_COLOR, mask=mask.rotate(angle, Image.Resampling.BICUBIC))
    return image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_label_jpeg():
    return encode_image(draw_label())
