"""Runs the models' large matrix products in 8-bit integers, at about twice the speed.

Activations are quantized per call, so there is no calibration data. ONNX Runtime's own
`quantize_dynamic` maps convolutions to ConvInteger, which is slower than floating point.
"""

import numpy as np
from numpy.typing import NDArray
from onnx import NodeProto
from onnx.helper import make_node

from identification.ocr.model_graph import CONTRIB_DOMAIN, ModelGraph

# Two pointwise convolutions, each with its bias, and GELU between them.
FEED_FORWARD_OPERATORS = ("Conv", "Add", "Div", "Erf", "Add", "Mul", "Mul", "Conv", "Add")
# AVX2 sums pairs of products in 16 bits, which 8-bit weights could saturate.
MAX_QUANTIZED_WEIGHT = 63


def quantize_feed_forward_blocks(graph: ModelGraph) -> None:
    """A pointwise convolution is a matrix product once the channels are the last axis."""
    for block in graph.find_sequences(*FEED_FORWARD_OPERATORS):
        source, target = block[0].input[0], block[-1].output[0]
        transposed, expanded, activated, projected = (f"{target}.{index}" for index in range(4))
        nodes = [
            make_node("Transpose", [source], [transposed], perm=(0, 2, 3, 1)),
            _quantize_convolution(graph, block[:2], transposed, expanded),
            make_node("FastGelu", [expanded], [activated], domain=CONTRIB_DOMAIN),
            _quantize_convolution(graph, block[-2:], activated, projected),
            make_node("Transpose", [projected], [target], perm=(0, 3, 1, 2)),
        ]
        graph.replace_sequence(block, nodes)


def create_linear_node(
    graph: ModelGraph,
    source: str,
    target: str,
    matrix: NDArray[np.float32],
    bias: NDArray[np.float32],
) -> NodeProto:
    """Return a node for `target = source @ matrix + bias`, with a scale per column of `matrix`."""
    scales = np.abs(matrix).max(axis=0).clip(min=1e-12) / MAX_QUANTIZED_WEIGHT
    inputs = [
        source,
        graph.add_weight(f"{target}.matrix", np.round(matrix / scales).astype(np.int8)),
        graph.add_weight(f"{target}.scales", scales),
        "",  # The optional zero point.
        graph.add_weight(f"{target}.bias", bias),
    ]
    return make_node("DynamicQuantizeMatMul", inputs, [target], domain=CONTRIB_DOMAIN)


def _quantize_convolution(
    graph: ModelGraph, nodes: list[NodeProto], source: str, target: str
) -> NodeProto:
    kernel, bias = map(graph.get_weight, nodes)
    return create_linear_node(graph, source, target, kernel.squeeze(axis=(2, 3)).T, bias.ravel())
