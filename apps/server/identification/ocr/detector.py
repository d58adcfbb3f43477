"""Finds lines of text with the PP-OCRv6 detection model."""

import math

import cv2
import numpy as np

from identification.ocr.model_graph import ModelGraph
from identification.ocr.quantization import quantize_feed_forward_blocks
from identification.ocr.region import Region
from identification.ocr.runtime import BgrImage, create_session, resize_image, run_model
from identification.ocr.text_box import TextBox, fit_text_box

MODEL_STRIDE = 32
# Values near ImageNet's statistics find more label text than RapidOCR's default of 127.5 for both.
CHANNEL_MEANS = (124, 116, 104)
CHANNEL_DEVIATION = 64
MAX_ENLARGEMENT = 3.5
MIN_PIXEL_PROBABILITY = 0.15
MIN_BOX_PROBABILITY = 0.3
MIN_CORE_PIXEL_COUNT = 8
MAX_BOX_COUNT = 150


class TextDetector:
    def __init__(self, thread_count: int) -> None:
        graph = ModelGraph("PP-OCRv6_det_small")
        quantize_feed_forward_blocks(graph)
        self._session = create_session(graph, thread_count)

    def detect_boxes(
        self, photo: BgrImage, region: Region, pixel_count: int, vertical_stretch: float
    ) -> list[TextBox]:
        """Scale `region` to about `pixel_count` pixels, which bounds the time and the memory."""
        crop = photo[region.top : region.bottom, region.left : region.right]
        height, width = crop.shape[:2]
        scale = min(MAX_ENLARGEMENT, math.sqrt(pixel_count / (width * height)))
        input_width, input_height = (
            MODEL_STRIDE * max(1, round(side * scale / MODEL_STRIDE))
            for side in (width / vertical_stretch, height * vertical_stretch)
        )
        model_input = resize_image(crop, input_width, input_height)
        probabilities = run_model(self._session, model_input, CHANNEL_MEANS, CHANNEL_DEVIATION)[0]

        mask = (probabilities > MIN_PIXEL_PROBABILITY).astype(np.uint8)
        _, labels, stats, _ = cv2.connectedComponentsWithStats(mask)
        pixel_sizes = np.array([width / input_width, height / input_height])
        boxes = []
        # Label 0 is the background.
        for label in 1 + np.argsort(-stats[1:, cv2.CC_STAT_AREA])[:MAX_BOX_COUNT]:
            left, top, core_width, core_height, core_area = stats[label]
            if core_area < MIN_CORE_PIXEL_COUNT or min(core_width, core_height) < 2:
                continue
            window = np.s_[top : top + core_height, left : left + core_width]
            is_core = labels[window] == label
            if probabilities[window][is_core].mean() >= MIN_BOX_PROBABILITY:
                pixels = np.argwhere(is_core)[:, ::-1] + (left + 0.5, top + 0.5)
                core_pixels = pixels * pixel_sizes + (region.left, region.top)
                boxes.append(fit_text_box(core_pixels, pixel_sizes.mean()))
        return boxes
