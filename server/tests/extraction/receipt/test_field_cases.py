"""Inputs that broke other receipt scanners."""

from sliprow.extraction.fields import REVIEW_THRESHOLD, ReceiptFields
from sliprow.extraction.receipt import parse_receipt
from tests.extraction.receipt.printing import TODAY, list_items, parse_text, print_boxes


def test_cash_tendered_is_not_the_total():
    total = parse_text("SUBTOTAL 18.00 / TAX 1.44 / TOTAL 19.44 / CASH 20.00 / CHANGE 0.56").total

    assert total.value == "19.44"
    assert total.confidence >= REVIEW_THRESHOLD


def test_a_receipt_cut_off_after_its_items_has_no_confident_total():
    assert parse_text("Soup 6.00 / Tea 2.50").total.confidence < REVIEW_THRESHOLD


def test_the_total_includes_the_tip():
    total = parse_text("Amount 41.00 / Tip 8.00 / Total 49.00").total

    assert total.value == "49.00"
    assert total.confidence >= REVIEW_THRESHOLD


def test_a_label_finds_its_distant_value_on_a_tilted_photo():
    text = "Lamp|25.00 / Bulb|2.30 / TOTAL|27.30 / CASH|50.00 / CHANGE|22.70"

    assert parse_text(text, tilt_degrees=6).total.value == "27.30"


def test_a_german_receipt_outranks_a_us_phone_region():
    fields = parse_text("Bäckerei Linde / 04.09.2026 / Summe 7,80 €", "US")

    actual = (fields.date.value, fields.total.value, fields.currency.value)
    assert actual == ("2026-09-04", "7.80", "EUR")


def test_an_ambiguous_date_takes_the_regions_order_and_is_flagged():
    date = parse_text("Corner Shop / 03/04/2026 / Total 5.00", "GB").date

    assert (date.value, date.alternatives) == ("2026-04-03", ["2026-03-04"])
    assert date.confidence < REVIEW_THRESHOLD


def test_a_total_that_differs_from_the_items_is_kept_and_flagged():
    fields = parse_text("Soup 8.00 / Tea 6.00 / Total 12.00")

    assert (fields.total.value, len(fields.items.value)) == ("12.00", 2)
    assert fields.total.confidence < REVIEW_THRESHOLD


def test_two_photos_make_one_receipt():
    boxes = [
        *print_boxes("Millbrook Hardware / Drill|120.00"),
        *print_boxes("Bits|23.20 / TOTAL|143.20", page_index=1),
    ]

    fields = parse_receipt(boxes, "US", TODAY)

    assert (fields.merchant.value, fields.total.value) == ("Millbrook Hardware", "143.20")
    assert fields.total.bounding_box.page_index == 1


def test_lines_on_two_overlapping_photos_count_once():
    boxes = [
        *print_boxes("Nails|1.00 / Hammer|9.00 / Sandpaper|4.00"),
        *print_boxes("Hammer|9.00 / Sandpaper|4.00 / Glue|2.00 / TOTAL|16.00", page_index=1),
    ]

    names = [name for name, _, _ in list_items(parse_receipt(boxes, "US", TODAY))]

    assert names == ["Nails", "Hammer", "Sandpaper", "Glue"]


def test_an_image_without_text_gives_empty_fields():
    assert parse_receipt([], "US", TODAY) == ReceiptFields()


def test_a_page_that_is_not_a_receipt_gives_no_confident_field():
    fields = parse_text("Chapter 3 / The total silence of the valley / lasted until 1984 / page 12")

    assert max(field.confidence for _, field in fields) < REVIEW_THRESHOLD


def test_a_postal_code_on_a_business_card_is_not_a_total():
    fields = parse_text("Maya Okafor / Northlight Ltd / 12 Pier Road / Fax|San Francisco, CA 94107")

    assert (fields.total.value, fields.items.value) == (None, [])
