"""ONNX Runtime sessions for the PP-OCRv6 models that the rapidocr package contains."""

import cv2
import numpy as np
import onnxruntime
from numpy.typing import ArrayLike, NDArray

from identification.ocr.model_graph import ModelGraph

BgrImage = NDArray[np.uint8]

# Each image operation takes well under a millisecond, too little for a thread pool.
cv2.setNumThreads(0)


def create_session(graph: ModelGraph, thread_count: int) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = thread_count
    # Memory patterns are cached per input shape, and almost every input has a new shape.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(
        graph.serialize(), options, providers=["CPUExecutionProvider"]
    )


def run_model(
    session: onnxruntime.InferenceSession, image: BgrImage, mean: ArrayLike, deviation: float
) -> NDArray[np.float32]:
    """Return the model's output for one image, standardized by `mean` per channel."""
    batch = image.transpose(2, 0, 1)[np.newaxis].astype(np.float32, order="C")
    batch -= np.reshape(mean, (-1, 1, 1)).astype(np.float32)
    batch /= deviation
    output: NDArray[np.float32] = session.run(None, {"x": batch})[0][0]
    return output


def resize_image(image: BgrImage, width: int, height: int) -> BgrImage:
    interpolation = cv2.INTER_AREA if height < image.shape[0] else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(image, (width, height), interpolation=interpolation), np.uint8)
