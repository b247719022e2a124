from sliprow.extraction.ocr.legibility import is_page_legible
from sliprow.extraction.ocr.models import Reading

CLEAR_LINE = Reading("Almond Croissant", 0.99)


def test_a_page_with_one_smudged_line_is_legible():
    assert is_page_legible([*[CLEAR_LINE] * 4, Reading("A1m", 0.5)], [8] * 5)


def test_a_page_whose_letters_were_skipped_with_high_confidence_is_illegible():
    assert not is_page_legible([CLEAR_LINE, Reading(". , . 12", 0.98), Reading("", 0.96)], [9] * 3)


def test_a_page_of_guessed_look_alikes_is_illegible():
    assert not is_page_legible([CLEAR_LINE, Reading("D17n7 no", 0.65)], [8, 5])


def test_full_width_characters_fill_their_box():
    assert is_page_legible([Reading("株式会社みなと製作所", 0.99)], [10])


def test_icons_do_not_count():
    assert is_page_legible([CLEAR_LINE, Reading("", 0), Reading("Q", 0.3)], [8, 1, 1])
