import random
from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sliprow.extraction.layout import build_lines
from tests.extraction.receipt.printing import print_boxes

TABLE = "Tomato soup with basil|6.00 / Green tea, large pot|2.50 / Total amount due|8.50"
TABLE_LINES = ["Tomato soup with basil 6.00", "Green tea, large pot 2.50", "Total amount due 8.50"]


def list_texts(boxes):
    return [line.text for line in build_lines(boxes)]


def shear_box(box, get_slope):
    corners = tuple((x, y + x * get_slope(y)) for x, y in box.quadrilateral)
    return replace(box, quadrilateral=corners)


def test_no_boxes_give_no_lines():
    assert build_lines([]) == []


def test_blank_boxes_are_ignored():
    boxes = [replace(box, text=" ") for box in print_boxes(TABLE)]

    assert build_lines(boxes) == []


def test_a_line_keeps_its_columns_as_cells():
    [line] = build_lines(print_boxes("Tea|2|5.00"))

    assert [cell.text for cell in line.cells] == ["Tea", "2", "5.00"]


@settings(derandomize=True, max_examples=40, deadline=None)
@given(st.floats(-20, 20), st.integers())
def test_lines_do_not_depend_on_tilt_or_box_order(tilt_degrees, seed):
    boxes = print_boxes(TABLE, tilt_degrees=tilt_degrees)
    random.Random(seed).shuffle(boxes)

    assert list_texts(boxes) == TABLE_LINES


def test_lines_follow_a_slope_that_changes_down_the_page():
    text = " / ".join(f"Item with a long name {index}|{index}.00" for index in range(30))
    boxes = [shear_box(box, lambda y: (y - 420) / 6000) for box in print_boxes(text)]

    assert list_texts(boxes) == text.replace("|", " ").split(" / ")


def test_pages_follow_their_index():
    boxes = [*print_boxes("Second", page_index=1), *print_boxes("First", page_index=0)]

    assert list_texts(boxes) == ["First", "Second"]


def test_height_is_measured_across_the_tilted_text():
    large, small = build_lines(print_boxes("^Large name / Small print", tilt_degrees=10))

    assert large.height == pytest.approx(2 * small.height)
