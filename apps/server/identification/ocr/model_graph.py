"""A model from the rapidocr package, in a form that can be edited in memory before it runs."""

from importlib.resources import files
from typing import Any

import onnx
from numpy.typing import NDArray
from onnx import helper, numpy_helper

# The domain of the operators that ONNX Runtime adds to the ONNX standard.
CONTRIB_DOMAIN = "com.microsoft"


class ModelGraph:
    def __init__(self, model_name: str) -> None:
        model = onnx.load(str(files("rapidocr") / "models" / f"{model_name}.onnx"))
        self.nodes = _remove_identity_nodes(list(model.graph.node))
        self.weights = {item.name: numpy_helper.to_array(item) for item in model.graph.initializer}
        self.metadata = {item.key: item.value for item in model.metadata_props}
        self._input_name = model.graph.input[0].name
        self._ir_version = model.ir_version
        self._opsets = [*model.opset_import, helper.make_opsetid(CONTRIB_DOMAIN, 1)]

    def find_sequences(self, *operator_types: str) -> list[list[onnx.NodeProto]]:
        """Return each run of consecutive nodes that has `operator_types`."""
        length = len(operator_types)
        windows = (self.nodes[start : start + length] for start in range(len(self.nodes)))
        return [nodes for nodes in windows if tuple(n.op_type for n in nodes) == operator_types]

    def replace_sequence(self, old: list[onnx.NodeProto], new: list[onnx.NodeProto]) -> None:
        start = self.nodes.index(old[0])
        self.nodes[start : start + len(old)] = new

    def get_weight(self, node: onnx.NodeProto) -> NDArray[Any]:
        """Return the constant operand of a Conv, MatMul or Add node."""
        return self.weights[node.input[1]]

    def add_weight(self, name: str, value: NDArray[Any]) -> str:
        self.weights[name] = value
        return name

    def serialize(self) -> bytes:
        """Return the model with an input of any size and the last node's result as its output."""
        used_names = {name for node in self.nodes for name in node.input}
        input_shape = (1, 3, "height", "width")
        graph = helper.make_graph(
            self.nodes,
            "model",
            [helper.make_tensor_value_info(self._input_name, onnx.TensorProto.FLOAT, input_shape)],
            [helper.make_empty_tensor_value_info(self.nodes[-1].output[0])],
            [
                numpy_helper.from_array(value, name)
                for name, value in self.weights.items()
                if name in used_names
            ],
        )
        model = helper.make_model(graph, ir_version=self._ir_version, opset_imports=self._opsets)
        return bytes(model.SerializeToString())


def _remove_identity_nodes(nodes: list[onnx.NodeProto]) -> list[onnx.NodeProto]:
    source_names: dict[str, str] = {}
    for node in nodes:
        node.input[:] = [source_names.get(name, name) for name in node.input]
        if node.op_type == "Identity":
            source_names[node.output[0]] = node.input[0]
    return [node for node in nodes if node.op_type != "Identity"]
