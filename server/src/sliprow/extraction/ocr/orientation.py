"""Finds how a page without EXIF orientation must be turned for its text to be upright."""

import numpy as np

from sliprow.extraction.ocr.geometry import (
    crop_line,
    measure_heights,
    measure_widths,
    scale_line,
    turn_image,
)
from sliprow.extraction.ocr.models import Corners, OcrModels, Pixels

SAMPLE_LINE_COUNT = 7
CLASSIFIER_ASPECT_RATIO = 4
RECOGNITION_ASPECT_RATIO = 5
DECISIVE_SCORE_DIFFERENCE = 12
"""In characters, weighted by confidence. Above it, the remaining lines are not recognised."""


def estimate_quarter_turns(models: OcrModels, image: Pixels, corners: Corners) -> int:
    """Return the number of counterclockwise quarter turns, from 0 to 3."""
    if len(corners) == 0:
        return 0
    excess_widths = measure_widths(corners) - measure_heights(corners)
    quarter_turns = 0 if excess_widths.sum() >= 0 else 1
    longest = np.argsort(excess_widths if quarter_turns else -excess_widths)[:SAMPLE_LINE_COUNT]
    lines = [turn_image(crop_line(image, corners[index]), quarter_turns) for index in longest]
    return quarter_turns + 2 if _are_upside_down(models, lines) else quarter_turns


def _are_upside_down(models: OcrModels, lines: list[Pixels]) -> bool:
    """Ask the cheap classifier first; if it has doubts, recognition decides."""
    vote_count = sum(
        models.is_upside_down(line[:, : line.shape[0] * CLASSIFIER_ASPECT_RATIO]) for line in lines
    )
    if vote_count * 3 < len(lines):
        return False
    score_difference = 0.0
    for line in lines:
        sample = line[:, : line.shape[0] * RECOGNITION_ASPECT_RATIO]
        score_difference += _score_line(models, turn_image(sample, 2)) - _score_line(models, sample)
        if abs(score_difference) > DECISIVE_SCORE_DIFFERENCE:
            break
    return score_difference > 0


def _score_line(models: OcrModels, line: Pixels) -> float:
    """Count letters and digits only, since a row of dashes or stars reads well either way up."""
    text, confidence = models.recognize_line(scale_line(line))
    return confidence * sum(map(str.isalnum, text))
