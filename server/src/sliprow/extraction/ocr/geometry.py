"""Measures, crops and turns the quadrilaterals that detection returns."""

import cv2
import numpy as np
from numpy.typing import NDArray

from sliprow.extraction.ocr.models import LINE_HEIGHT, Corners, Pixels


def measure_widths(corners: Corners) -> NDArray[np.float32]:
    return np.asarray(np.linalg.norm(corners[..., 1, :] - corners[..., 0, :], axis=-1))


def measure_heights(corners: Corners) -> NDArray[np.float32]:
    return np.asarray(np.linalg.norm(corners[..., 3, :] - corners[..., 0, :], axis=-1))


def start_at_top_edge(all_corners: Corners) -> Corners:
    """Reorder each quadrilateral so that its first edge is the one that points most to the right.

    Detection orders corners by x, which makes a steep line look like a flat one.
    """
    edges = np.roll(all_corners, -1, axis=1) - all_corners
    first_corners = np.abs(np.arctan2(edges[:, :, 1], edges[:, :, 0])).argmin(axis=1)
    order = (first_corners[:, None] + np.arange(4)) % 4
    return np.take_along_axis(all_corners, order[:, :, None], axis=1)


def resize_image(image: Pixels, width: int, height: int) -> Pixels:
    is_shrinking = width * height < image.shape[0] * image.shape[1]
    interpolation = cv2.INTER_AREA if is_shrinking else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(image, (width, height), interpolation=interpolation), np.uint8)


def turn_image(image: Pixels, quarter_turns: int) -> Pixels:
    """Rotate `image` counterclockwise."""
    return np.ascontiguousarray(np.rot90(image, quarter_turns))


def crop_line(image: Pixels, corners: Corners) -> Pixels:
    """Return the straightened area inside `corners`, at the image's own resolution."""
    width = max(1, round(float(measure_widths(corners))))
    height = max(1, round(float(measure_heights(corners))))
    target = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
    line = cv2.warpPerspective(
        image,
        cv2.getPerspectiveTransform(corners, target),
        (width, height),
        flags=cv2.INTER_CUBIC,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return np.asarray(line, np.uint8)


def scale_line(line: Pixels, width_factor: float = 1.0) -> Pixels:
    """Scale `line` to the recognition model's height, and its width by `width_factor` more."""
    height, width = line.shape[:2]
    scaled_width = round(width * LINE_HEIGHT / height * width_factor)
    return resize_image(line, max(8, scaled_width), LINE_HEIGHT)
