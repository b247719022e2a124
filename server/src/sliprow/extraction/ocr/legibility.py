"""Notices a page that the model cannot read, such as one in Cyrillic, Arabic or Korean.

On an unknown script the model does not fail. It skips the letters or guesses look-alikes, and
may drop digits beside them, sometimes with high confidence.
"""

from collections.abc import Sequence

from sliprow.extraction.ocr.models import Reading

MAX_ILLEGIBLE_SHARE = 0.3
MIN_LEGIBLE_CONFIDENCE = 0.75
MIN_ASPECT_RATIO = 2
"""Shorter boxes are often logos, icons or stains."""
MAX_CHARACTER_WIDTH = 1.2
"""In line heights. Even Chinese characters are narrower, so text was skipped."""


def is_page_legible(readings: Sequence[Reading], aspect_ratios: Sequence[float]) -> bool:
    """`aspect_ratios` holds the width of each reading's box divided by its height."""
    verdicts = [
        _is_line_legible(reading, aspect_ratio)
        for reading, aspect_ratio in zip(readings, aspect_ratios, strict=True)
        if aspect_ratio >= MIN_ASPECT_RATIO
    ]
    return verdicts.count(False) <= MAX_ILLEGIBLE_SHARE * len(verdicts)


def _is_line_legible(reading: Reading, aspect_ratio: float) -> bool:
    character_count = len(reading.text.replace(" ", ""))
    fills_box = (character_count + 1) * MAX_CHARACTER_WIDTH >= aspect_ratio
    return fills_box and reading.confidence >= MIN_LEGIBLE_CONFIDENCE
