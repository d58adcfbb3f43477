"""Adapts the PP-OCRv6 recognition model to labels: fewer characters and any input height."""

from onnx.helper import make_node

from identification.ocr.model_graph import ModelGraph
from identification.ocr.quantization import create_linear_node, quantize_feed_forward_blocks

LAST_LATIN_CHARACTER = "ž"
FIRST_CJK_CHARACTER = "々"
PUNCTUATION = "‘’“”–—•・、。"
# Together they hold kana and the usual simplified, traditional and Japanese ideographs.
CJK_ENCODINGS = ("gb2312", "shift_jis")


def load_recognizer_graph() -> tuple[ModelGraph, list[str]]:
    """Return the model and the character of each output class. Class 0 is the CTC blank."""
    graph = ModelGraph("PP-OCRv6_rec_small")
    characters = ["", *graph.metadata["character"].splitlines(), " "]
    indexes = [index for index, item in enumerate(characters) if _is_label_character(item)]
    quantize_feed_forward_blocks(graph)
    _select_classes(graph, indexes)
    _pool_all_rows(graph)
    return graph, [characters[index] for index in indexes]


def _is_label_character(character: str) -> bool:
    if character <= LAST_LATIN_CHARACTER or character in PUNCTUATION:
        return True
    is_common = any(character.encode(encoding, errors="ignore") for encoding in CJK_ENCODINGS)
    return is_common and character >= FIRST_CJK_CHARACTER and character.isalnum()


def _select_classes(graph: ModelGraph, indexes: list[int]) -> None:
    [(product, addition, _)] = graph.find_sequences("MatMul", "Add", "Softmax")
    matrix, bias = graph.get_weight(product)[:, indexes], graph.get_weight(addition)[indexes]
    node = create_linear_node(graph, product.input[0], addition.output[0], matrix, bias)
    graph.replace_sequence([product, addition], [node])


def _pool_all_rows(graph: ModelGraph) -> None:
    """The original averages windows of 3 × 2 features, and only a height of 48 gives 3 rows."""
    [[pool]] = graph.find_sequences("AveragePool")
    row = f"{pool.output[0]}.row"
    nodes = [
        make_node("ReduceMean", pool.input, [row], axes=(2,)),
        make_node("AveragePool", [row], pool.output, kernel_shape=(1, 2), strides=(1, 2)),
    ]
    graph.replace_sequence([pool], nodes)
