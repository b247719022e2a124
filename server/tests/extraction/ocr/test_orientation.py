import numpy as np

from sliprow.extraction.ocr.models import Reading
from sliprow.extraction.ocr.orientation import SAMPLE_LINE_COUNT, estimate_quarter_turns

IMAGE = np.zeros((50, 250, 3), np.uint8)
LINE_CORNERS = [(0, 0), (240, 0), (240, 48), (0, 48)]
PAGE_CORNERS = np.array([LINE_CORNERS] * SAMPLE_LINE_COUNT, np.float32)


class StubModels:
    """Classifies every line as upside down. `text_pairs` has (turned, unturned) for each line."""

    def __init__(self, text_pairs):
        self.texts = [text for pair in text_pairs for text in pair]
        self.recognition_count = 0

    def is_upside_down(self, line):
        return True

    def recognize_line(self, line):
        self.recognition_count += 1
        return Reading(self.texts[self.recognition_count - 1], 1.0)


def test_stops_recognising_once_the_score_difference_is_decisive():
    models = StubModels([("SUBTOTAL", "")] * SAMPLE_LINE_COUNT)

    assert estimate_quarter_turns(models, IMAGE, PAGE_CORNERS) == 2
    assert models.recognition_count == 4


def test_keeps_a_page_upright_when_only_its_first_line_scores_higher_turned():
    models = StubModels([("SUBTOTAL", "")] + [("", "TAX")] * (SAMPLE_LINE_COUNT - 1))

    assert estimate_quarter_turns(models, IMAGE, PAGE_CORNERS) == 0
