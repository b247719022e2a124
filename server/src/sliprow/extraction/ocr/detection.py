"""Finds the lines of text at the lowest resolution that still separates them."""

import math

import numpy as np

from sliprow.extraction.ocr.geometry import measure_heights, measure_widths, resize_image
from sliprow.extraction.ocr.models import Corners, OcrModels, Pixels

FIRST_PASS_PIXELS = 400_000
MAX_PASS_PIXELS = 1_500_000
MIN_LINE_HEIGHT = 14
"""Below this median height in pixels, the model starts to merge and miss lines."""
TARGET_LINE_HEIGHT = 20
MAX_UPSCALE = 2.0
SIDE_MULTIPLE = 32


def detect_text(models: OcrModels, image: Pixels) -> Corners:
    """Return the corners of each line of text in `image`.

    Detection time is proportional to the pixel count, so a first pass runs on a small copy. Only
    if its text is too small does a second pass run, on the part of the image that has text.
    """
    scale = min(MAX_UPSCALE, _compute_scale(image, FIRST_PASS_PIXELS))
    corners = _detect_at_scale(models, image, scale)
    if len(corners) == 0:
        return corners
    line_height = float(np.median(np.minimum(measure_widths(corners), measure_heights(corners))))
    if line_height * scale >= MIN_LINE_HEIGHT:
        return corners

    margin = 4 * line_height
    left, top = np.maximum(corners.min(axis=(0, 1)) - margin, 0).astype(int)
    right, bottom = (corners.max(axis=(0, 1)) + margin).astype(int)
    area = image[top:bottom, left:right]
    scale = min(TARGET_LINE_HEIGHT / line_height, _compute_scale(area, MAX_PASS_PIXELS))
    return _detect_at_scale(models, area, scale) + np.array([left, top], np.float32)


def _compute_scale(image: Pixels, pixel_count: int) -> float:
    return math.sqrt(pixel_count / (image.shape[0] * image.shape[1]))


def _detect_at_scale(models: OcrModels, image: Pixels, scale: float) -> Corners:
    height, width = image.shape[:2]
    scaled_width, scaled_height = (
        max(1, round(side * scale / SIDE_MULTIPLE)) * SIDE_MULTIPLE for side in (width, height)
    )
    corners = models.detect_lines(resize_image(image, scaled_width, scaled_height))
    return corners * np.array([width / scaled_width, height / scaled_height], np.float32)
