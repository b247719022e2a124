"""The OCR pipeline: detect lines, turn the page upright, recognise each line."""

import math
import time
from dataclasses import dataclass

import cv2
import numpy as np
from PIL import Image

from sliprow.extraction.fields import BoundingBox
from sliprow.extraction.ocr.detection import detect_coarsely, refine_detection
from sliprow.extraction.ocr.geometry import crop_line, turn_image
from sliprow.extraction.ocr.legibility import is_page_legible
from sliprow.extraction.ocr.models import Corners, OcrModels, Pixels
from sliprow.extraction.ocr.orientation import estimate_quarter_turns
from sliprow.extraction.ocr.recognition import PageRecognizer
from sliprow.extraction.text_box import Quadrilateral, TextBox

MIN_CONFIDENCE = 0.5


@dataclass(frozen=True)
class PageText:
    boxes: list[TextBox]
    is_legible: bool


def read_page(
    models: OcrModels, page: Image.Image, page_index: int = 0, deadline: float = math.inf
) -> PageText:
    """Raises `TimeoutError` once `time.monotonic()` passes `deadline`."""
    image, quarter_turns, all_corners = _detect_upright(models, page)
    recognizer = PageRecognizer(models, line_count=len(all_corners))
    readings, aspect_ratios = [], []
    for corners in all_corners:
        if time.monotonic() > deadline:
            raise TimeoutError
        line = crop_line(image, corners)
        readings.append(recognizer.recognize_line(line))
        aspect_ratios.append(line.shape[1] / line.shape[0])
    boxes = [
        TextBox(
            text=reading.text,
            confidence=round(reading.confidence, 4),
            quadrilateral=_convert_to_quadrilateral(corners),
            page_index=page_index,
            bounding_box=_locate_on_page(corners, image, quarter_turns, page_index),
        )
        for corners, reading in zip(all_corners, readings, strict=True)
        if reading.text and reading.confidence >= MIN_CONFIDENCE
    ]
    return PageText(boxes, is_page_legible(readings, aspect_ratios))


def _detect_upright(models: OcrModels, page: Image.Image) -> tuple[Pixels, int, Corners]:
    """Return the upright image, the quarter turns that made it, and its lines."""
    image = np.asarray(cv2.cvtColor(np.asarray(page), cv2.COLOR_RGB2BGR), np.uint8)
    corners = detect_coarsely(models, image)
    quarter_turns = estimate_quarter_turns(models, image, corners)
    if quarter_turns:
        image = turn_image(image, quarter_turns)
        corners = detect_coarsely(models, image)
    return image, quarter_turns, refine_detection(models, image, corners)


def _convert_to_quadrilateral(corners: Corners) -> Quadrilateral:
    points = [(round(float(x), 1), round(float(y), 1)) for x, y in corners]
    return points[0], points[1], points[2], points[3]


def _locate_on_page(
    corners: Corners, upright: Pixels, quarter_turns: int, page_index: int
) -> BoundingBox:
    """Map `corners` on the `upright` image back to the page as it was before `quarter_turns`."""
    x = np.clip(corners[:, 0] / upright.shape[1], 0, 1)
    y = np.clip(corners[:, 1] / upright.shape[0], 0, 1)
    for _ in range(quarter_turns):
        x, y = 1 - y, x
    return BoundingBox(
        page_index=page_index,
        x=round(float(x.min()), 4),
        y=round(float(y.min()), 4),
        width=round(float(np.ptp(x)), 4),
        height=round(float(np.ptp(y)), 4),
    )
