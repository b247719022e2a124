import pytest

from sliprow.extraction.fields import REVIEW_THRESHOLD
from tests.extraction.receipt.printing import list_items, parse_text

LAYOUTS = {
    "leading count": ("2 Lager|9.00", ("Lager", 2, "9.00")),
    "trailing count": ("Lager x2|9.00", ("Lager", 2, "9.00")),
    "count column": ("Lager|2|9.00", ("Lager", 2, "9.00")),
    "count and unit price columns": ("Lager|2|4.50|9.00", ("Lager", 2, "9.00")),
    "unit price in the name": ("Lager (2 @4.50)|9.00", ("Lager", 2, "9.00")),
    "unit price below": ("Lager|9.00 /   2 @ 4.50", ("Lager", 2, "9.00")),
    "unit price above": ("2 x 4.50 / Lager|9.00", ("Lager", 2, "9.00")),
    "name above": ("Lager / 2 x 4.50|9.00", ("Lager", 2, "9.00")),
    "name below": ("Item|Qty|Price|Amount / 1476|2|4.50|9.00 / Lager", ("Lager", 2, "9.00")),
    "weight": ("Cheddar / 0.750 kg x 12.00/kg|9.00", ("Cheddar", 0.75, "9.00")),
    "codes and flags": ("212080017|LAGER|FN|9.00 T", ("LAGER", 1, "9.00")),
    "misread barcode": ("LAGER OO7874235186 F|9.00 N", ("LAGER", 1, "9.00")),
    "hyphenated name": ("COLA-LG|9.00", ("COLA-LG", 1, "9.00")),
    "name that is also a heading": ("Ticket|9.00", ("Ticket", 1, "9.00")),
    "tax code beside the numbers": ("Lager / SR|2|4.50|9.00", ("Lager", 2, "9.00")),
    "barcode": ("LAGER 007874235186 F|9.00 N", ("LAGER", 1, "9.00")),
    "wrapped onto the price": ("Burger with / cheese|9.00", ("Burger with cheese", 1, "9.00")),
    "wrapped below": ("Noodles with|9.00 / Chicken", ("Noodles with Chicken", 1, "9.00")),
    "currency sign read as a letter": ("Burger|E9.00", ("Burger", 1, "9.00")),
    "option below": ("Burger|9.00 /   No onions", ("Burger", 1, "9.00")),
    "free option below": ("Burger|9.00 / Mustard|0.00", ("Burger", 1, "9.00")),
    "former price below": ("Shirt|9.00 / Regular price|19.00", ("Shirt", 1, "9.00")),
}


@pytest.mark.parametrize(("text", "expected"), LAYOUTS.values(), ids=LAYOUTS)
def test_reads_each_layout_of_an_item(text, expected):
    assert list_items(parse_text(f"{text} / Total|9.00")) == [expected]


def test_a_discount_is_a_negative_item():
    fields = parse_text("Shirt|20.00 / Discount|5.00 / Socks|4.00 / Total|19.00")

    assert [item.amount for item in fields.items.value] == ["20.00", "-5.00", "4.00"]


def test_items_may_be_named_like_labels():
    text = "Gift card|25.00 / Total care mouthwash|5.00 / Beef tips|12.00 / Total|42.00"

    assert len(parse_text(text).items.value) == 3


def test_items_continue_after_the_subtotal_of_one_seat():
    text = "Soup|8.00 / Subtotal|8.00 / Pie|6.00 / Subtotal|6.00 / Subtotal|14.00 / Total|14.00"

    assert list_items(parse_text(text)) == [("Soup", 1, "8.00"), ("Pie", 1, "6.00")]


def test_an_unlabelled_sum_is_not_an_item():
    fields = parse_text("Soup|8.00 / Pie|6.00 / |14.00 / Service|1.40 / Total|15.40")

    assert list_items(fields) == [("Soup", 1, "8.00"), ("Pie", 1, "6.00")]


def test_a_row_that_breaks_the_sum_becomes_an_alternative():
    items = parse_text("Soup|8.00 / Elsewhere|11.00 / Pie|6.00 / Total|14.00").items

    assert [item.name for item in items.alternatives] == ["Elsewhere"]


def test_items_that_add_up_are_certain():
    assert parse_text("Soup|8.00 / Pie|6.00 / Total|14.00").items.confidence >= REVIEW_THRESHOLD


def test_items_that_do_not_add_up_are_flagged():
    assert parse_text("Soup|8.00 / Pie|6.00 / Total|19.00").items.confidence < REVIEW_THRESHOLD


def test_a_service_charge_is_an_alternative():
    items = parse_text("Soup|10.00 / Subtotal|10.00 / Service charge|1.00 / Total|11.00").items

    assert [(item.name, item.amount) for item in items.alternatives] == [("Service charge", "1.00")]


def test_unit_prices_are_multiplied_when_no_line_total_is_printed():
    fields = parse_text("Ticket|2|6.00 / Guide|1|3.00 / Total|15.00")

    assert list_items(fields) == [("Ticket", 2, "12.00"), ("Guide", 1, "3.00")]
