"""Recognises the lines of one page, each at the narrowest width that it can be read at."""

import re
from statistics import median

from sliprow.extraction.ocr.geometry import scale_line
from sliprow.extraction.ocr.models import OcrModels, Pixels, Reading

# A pitch is the width of a character in pixels, at the model's line height.
TARGET_PITCH = 13.0
MIN_PITCH = 10.0
"""The model emits a symbol every 8 pixels, and near that pitch it merges double letters."""
MIN_WIDTH_FACTOR = 0.6
MAX_WIDTH_FACTOR = 0.92
"""A smaller saving does not pay for the lines that must be read twice."""
MIN_NARROW_CONFIDENCE = 0.85
MIN_EXACT_CONFIDENCE = 0.96
"""For amounts and dates, where one lost character changes the value."""
MIN_LINE_COUNT = 25
"""A shorter page, such as a card, is read quickly anyway, and often mixes fonts."""
MIN_SAMPLE_COUNT = 3
MIN_SAMPLE_LENGTH = 6

EXACT_VALUE = re.compile(r"\d[.,/-]\d")


class PageRecognizer:
    """Recognition time is proportional to width, and most receipt fonts are wider than needed.

    The first lines, which hold the merchant or the name, are read at their natural width and
    measure the font. Later lines are narrowed, and read again if the result is doubtful.
    """

    def __init__(self, models: OcrModels, line_count: int) -> None:
        self._models = models
        self._is_long_page = line_count >= MIN_LINE_COUNT
        self._pitches: list[float] = []

    def recognize_line(self, line: Pixels) -> Reading:
        natural = scale_line(line)
        reading = self._recognize_narrowed(line) or self._models.recognize_line(natural)
        # Chinese and Japanese characters are twice as wide as the digits beside them.
        is_sample = len(reading.text) >= MIN_SAMPLE_LENGTH and reading.text.isascii()
        if is_sample and reading.confidence >= MIN_NARROW_CONFIDENCE:
            self._pitches.append(natural.shape[1] / len(reading.text))
        return reading

    def _recognize_narrowed(self, line: Pixels) -> Reading | None:
        if not self._is_long_page or len(self._pitches) < MIN_SAMPLE_COUNT:
            return None
        width_factor = max(MIN_WIDTH_FACTOR, TARGET_PITCH / median(self._pitches))
        if width_factor > MAX_WIDTH_FACTOR:
            return None
        narrowed = scale_line(line, width_factor)
        reading = self._models.recognize_line(narrowed)
        is_crowded = narrowed.shape[1] < MIN_PITCH * len(reading.text)
        has_exact_value = EXACT_VALUE.search(reading.text) is not None
        min_confidence = MIN_EXACT_CONFIDENCE if has_exact_value else MIN_NARROW_CONFIDENCE
        return None if is_crowded or reading.confidence < min_confidence else reading
