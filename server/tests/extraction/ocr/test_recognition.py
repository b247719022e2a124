import numpy as np

from sliprow.extraction.ocr.models import LINE_HEIGHT, Reading
from sliprow.extraction.ocr.recognition import MIN_SAMPLE_COUNT, PageRecognizer

TEXT = "TOTAL 9.00"


class RecordingModels:
    def __init__(self, min_legible_width=0):
        self.min_legible_width = min_legible_width
        self.widths = []

    def recognize_line(self, line):
        self.widths.append(line.shape[1])
        return Reading(TEXT, 0.99 if line.shape[1] >= self.min_legible_width else 0.9)


def recognize_page(models, first_width, last_width, line_count=50):
    """Return the widths at which the line after the samples was read."""
    recognizer = PageRecognizer(models, line_count)
    for width in [*[first_width] * MIN_SAMPLE_COUNT, last_width]:
        recognizer.recognize_line(np.zeros((LINE_HEIGHT, width, 3), np.uint8))
    return models.widths[MIN_SAMPLE_COUNT:]


def test_narrows_the_lines_of_a_wide_font():
    assert recognize_page(RecordingModels(), 200, 200) == [130]


def test_leaves_a_narrow_font_as_it_is():
    assert recognize_page(RecordingModels(), 130, 130) == [130]


def test_reads_a_doubtful_amount_again_at_its_natural_width():
    assert recognize_page(RecordingModels(min_legible_width=150), 200, 200) == [130, 200]


def test_reads_a_line_in_a_narrower_font_again_at_its_natural_width():
    assert recognize_page(RecordingModels(), 200, 140) == [91, 140]


def test_leaves_a_short_page_as_it_is():
    assert recognize_page(RecordingModels(), 200, 200, line_count=10) == [200]
