"""Finds the lines of text at the lowest resolution that still separates them.

Detection time is proportional to the pixel count, so a first pass runs on a small copy. Only if
its text is too small does a second pass run, on the part of the image that has text.
"""

import math

import numpy as np

from sliprow.extraction.ocr.geometry import measure_heights, resize_image, start_at_top_edge
from sliprow.extraction.ocr.models import Corners, OcrModels, Pixels

FIRST_PASS_PIXELS = 400_000
MAX_ORDINARY_ASPECT_RATIO = 4
"""A longer image gets proportionally more pixels, so that its width does not shrink further."""
MAX_STRIP_PIXELS = 600_000
"""Bounds memory: the model needs over 200 bytes for each pixel of its input."""
MAX_SECOND_PASS_PIXELS = 6_000_000
MAX_UPSCALE = 2.0

# In pixels of the model's input.
MIN_LINE_HEIGHT = 14
TARGET_LINE_HEIGHT = 18
STRIP_OVERLAP = 48
SIDE_MULTIPLE = 32


def detect_coarsely(models: OcrModels, image: Pixels) -> Corners:
    """Return the corners of the lines in `image`, whichever way they run."""
    return _detect_at_scale(models, image, _choose_first_scale(image))


def refine_detection(models: OcrModels, image: Pixels, coarse_corners: Corners) -> Corners:
    """Return `coarse_corners`, or better ones if the upright `image` has small text."""
    if len(coarse_corners) == 0:
        return coarse_corners
    line_height = max(1.0, float(np.median(measure_heights(coarse_corners))))
    if line_height * _choose_first_scale(image) >= MIN_LINE_HEIGHT:
        return coarse_corners
    margin = 4 * line_height
    left, top = np.maximum(coarse_corners.min(axis=(0, 1)) - margin, 0).astype(int)
    right, bottom = (coarse_corners.max(axis=(0, 1)) + margin).astype(int)
    area = image[top:bottom, left:right]
    scale = min(TARGET_LINE_HEIGHT / line_height, _compute_scale(area, MAX_SECOND_PASS_PIXELS))
    return _detect_in_strips(models, area, scale) + np.array([left, top], np.float32)


def _compute_scale(image: Pixels, pixel_count: float) -> float:
    return min(MAX_UPSCALE, math.sqrt(pixel_count / (image.shape[0] * image.shape[1])))


def _choose_first_scale(image: Pixels) -> float:
    elongation = max(image.shape[:2]) / min(image.shape[:2]) / MAX_ORDINARY_ASPECT_RATIO
    return _compute_scale(image, min(MAX_STRIP_PIXELS, FIRST_PASS_PIXELS * max(1, elongation)))


def _detect_in_strips(models: OcrModels, image: Pixels, scale: float) -> Corners:
    """Detect in overlapping horizontal strips. A line belongs to the strip with its centre."""
    height, width = image.shape[:2]
    strip_height = math.ceil(height / math.ceil(height * width * scale**2 / MAX_STRIP_PIXELS))
    overlap = round(STRIP_OVERLAP / scale)
    found = []
    for start in range(0, height, strip_height):
        top, end = max(0, start - overlap), start + strip_height
        corners = _detect_at_scale(models, image[top : end + overlap], scale)
        corners += np.array([0, top], np.float32)
        centres = corners[:, :, 1].mean(axis=1)
        found.append(corners[(centres >= start) & (centres < end)])
    return np.concatenate(found)


def _detect_at_scale(models: OcrModels, image: Pixels, scale: float) -> Corners:
    height, width = image.shape[:2]
    scaled_width, scaled_height = (
        max(1, round(side * scale / SIDE_MULTIPLE)) * SIDE_MULTIPLE for side in (width, height)
    )
    corners = models.detect_lines(resize_image(image, scaled_width, scaled_height))
    return start_at_top_edge(corners) * np.array(
        [width / scaled_width, height / scaled_height], np.float32
    )
