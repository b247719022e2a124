"""The three PP-OCR models that the `rapidocr` wheel bundles, one method each."""

from typing import NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray
from rapidocr import RapidOCR

Pixels = NDArray[np.uint8]
"""An image of shape (height, width, 3) in BGR order."""

Corners = NDArray[np.float32]
"""Quadrilaterals of shape (count, 4, 2), or one of shape (4, 2), clockwise from the top left."""

LINE_HEIGHT = 48
"""The only input height that the recognition model accepts."""

_PARAMETERS = {
    "Global.log_level": "error",
    # Callers scale the images themselves, by the size of the text.
    "Global.use_preprocess_img": False,
    "Global.use_vertical_padding": False,
    "Det.limit_type": "max",
    "Det.limit_side_len": 20_000,
    # Recognition time is proportional to width, and the default pads every line to 320 pixels.
    "Rec.rec_img_shape": [3, LINE_HEIGHT, 32],
    # Parallelism comes from the pool, where it costs no synchronisation.
    "EngineConfig.onnxruntime.intra_op_num_threads": 1,
    "EngineConfig.onnxruntime.inter_op_num_threads": 1,
}


class Reading(NamedTuple):
    text: str
    confidence: float


class OcrModels:
    """Not thread-safe: RapidOCR keeps each call's options on the instance."""

    def __init__(self) -> None:
        cv2.setNumThreads(1)
        self._engine = RapidOCR(params=_PARAMETERS)
        # RapidOCR loads each model on its first use.
        blank = np.full((LINE_HEIGHT, LINE_HEIGHT, 3), 255, np.uint8)
        self.detect_lines(blank)
        self.is_upside_down(blank)
        self.recognize_line(blank)

    def detect_lines(self, image: Pixels) -> Corners:
        output = self._engine(image, use_det=True, use_cls=False, use_rec=False)
        boxes = getattr(output, "boxes", None)
        return np.empty((0, 4, 2), np.float32) if boxes is None else boxes.astype(np.float32)

    def is_upside_down(self, line: Pixels) -> bool:
        output = self._engine(line, use_det=False, use_cls=True, use_rec=False)
        return any(label == "180" for label, _ in getattr(output, "cls_res", ()))

    def recognize_line(self, line: Pixels) -> Reading:
        output = self._engine(line, use_det=False, use_cls=False, use_rec=True)
        texts, scores = getattr(output, "txts", None), getattr(output, "scores", None)
        return Reading(texts[0].strip(), float(scores[0])) if texts and scores else Reading("", 0)
