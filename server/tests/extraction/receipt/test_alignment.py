from dataclasses import replace

import pytest

from sliprow.extraction.receipt import parse_receipt
from tests.extraction.receipt.printing import TEXT_HEIGHT, TODAY, list_items, print_boxes

RECEIPT = "Corner Deli / Soup|8.00 / Tea|6.00 / Subtotal|14.00 / Tax|1.12 / Total|15.12"


def parse_with_shifted_prices(text_heights):
    def shift_box(box):
        corners = tuple((x, y + text_heights * TEXT_HEIGHT) for x, y in box.quadrilateral)
        return replace(box, quadrilateral=corners)

    boxes = [shift_box(box) if box.text[0].isdigit() else box for box in print_boxes(RECEIPT)]
    return parse_receipt(boxes, "US", TODAY)


@pytest.mark.parametrize("text_heights", [-0.9, 0.7, 0.9])
def test_a_shifted_price_column_keeps_the_summary_labels(text_heights):
    fields = parse_with_shifted_prices(text_heights)

    assert (fields.total.value, fields.tax.value) == ("15.12", "1.12")


@pytest.mark.parametrize("text_heights", [-0.9, 0.7, 0.9])
def test_a_shifted_price_column_keeps_the_item_names(text_heights):
    fields = parse_with_shifted_prices(text_heights)

    assert list_items(fields) == [("Soup", 1, "8.00"), ("Tea", 1, "6.00")]
