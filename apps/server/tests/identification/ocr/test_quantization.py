import numpy as np
import pytest

from identification.ocr.model_graph import ModelGraph
from identification.ocr.quantization import FEED_FORWARD_OPERATORS, quantize_feed_forward_blocks
from identification.ocr.runtime import create_session, run_model
from tests.images import draw_label


@pytest.mark.parametrize("model_name", ["PP-OCRv6_det_small", "PP-OCRv6_rec_small"])
def test_every_feed_forward_block_of_the_packaged_model_is_quantized(model_name):
    graph = ModelGraph(model_name)
    block_count = len(graph.find_sequences(*FEED_FORWARD_OPERATORS))

    quantize_feed_forward_blocks(graph)

    assert len(graph.find_sequences("DynamicQuantizeMatMul")) == 2 * block_count > 0
    assert graph.find_sequences("Erf") == []


@pytest.mark.parametrize("thread_count", [1, 2])
def test_quantized_detector_marks_the_same_text_as_the_original(thread_count):
    image = np.asarray(draw_label().resize((288, 384)))
    original, quantized = ModelGraph("PP-OCRv6_det_small"), ModelGraph("PP-OCRv6_det_small")
    quantize_feed_forward_blocks(quantized)

    expected_mask, actual_mask = (
        run_model(create_session(graph, thread_count), image, mean=116, deviation=64) > 0.3
        for graph in (original, quantized)
    )

    assert (expected_mask & actual_mask).sum() > 0.9 * (expected_mask | actual_mask).sum()
