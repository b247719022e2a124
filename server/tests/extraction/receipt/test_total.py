import pytest

from sliprow.extraction.fields import REVIEW_THRESHOLD
from tests.extraction.receipt.printing import parse_text, print_boxes

ITEMS = "Soup|8.00 / Tea|6.00"

CERTAIN_TOTALS = {
    "equals the items": (f"{ITEMS} / Total|14.00", "14.00"),
    "only amount on a slip": ("Car park / TOTAL|27.30", "27.30"),
    "label misread": (f"{ITEMS} / T0TAI|14.00", "14.00"),
    "label unreadable": (f"{ITEMS} / Subtotal|14.00 / Tax|1.12 / 15.12 / Visa|15.12", "15.12"),
    "label on the line above": ("TOTAL / $27.30 / CASH / $30.00 / CHANGE / $2.70", "27.30"),
    "labels as column headings": ("Tea|2.00 / Total|Cash|Change / 2.00|5.00|3.00", "2.00"),
    "amount before its label": ("9.50|Burger / 4.00|Cola / 13.50|Total", "13.50"),
    "second total with a tip": (f"{ITEMS} / Total|14.00 / Tip|3.00 / Total|17.00", "17.00"),
    "suggested tips": (
        f"{ITEMS} / Total|14.00 / Tip guide / 15% Tip 2.10|Total 16.10 / 20% Tip 2.80|Total 16.80",
        "14.00",
    ),
    "discount": (f"{ITEMS} / Total|14.00 / Coupon|4.00 / Total after discount|10.00", "10.00"),
    "rounded total": ("Tea|3.02 / Total|3.02 / Rounding|-0.02 / Total rounded|3.00", "3.00"),
    "cash back": (f"{ITEMS} / Total|14.00 / Debit|34.00 / Cash back|20.00", "14.00"),
    "split payment": (f"{ITEMS} / Total|14.00 / Cash|10.00 / Visa|4.00", "14.00"),
    "savings and points": (f"{ITEMS} / Total|14.00 / Total savings|31.00 / Points|250.00", "14.00"),
    "item count": (f"{ITEMS} / Total items|2.00 / Total|14.00", "14.00"),
    "paid invoice": (f"{ITEMS} / Total|14.00 / Paid|14.00 / Amount due|0.00", "14.00"),
    "total row of a tax table": (
        "Tea|10.60 / Total|10.60 / GST summary|Amount|Tax / Total|10.00|0.60",
        "10.60",
    ),
    "digit misread, sums agree": (
        f"{ITEMS} / Subtotal|14.00 / Tax|1.12 / Total|1S.12 / Card|15.12",
        "15.12",
    ),
}

FLAGGED_TOTALS = {
    "tax and total unread": (
        f"{ITEMS} / Subtotal|14.00 / Subtotal|14.00 / Visa|15.12",
        "14.00",
        "15.12",
    ),
    "cut off after the tax": (f"{ITEMS} / Subtotal|14.00 / Tax|1.12", "14.00", "15.12"),
    "cut off after the items": ("Soup|6.00 / Tea|2.50", "8.50", "6.00"),
    "contradicts its subtotal": (
        f"{ITEMS} / Subtotal|14.00 / Tax|1.12 / Total|75.12",
        "75.12",
        "15.12",
    ),
    "contradicts two sums": (f"{ITEMS} / Total|74.00 / Cash|20.00 / Change|6.00", "14.00", "74.00"),
    "partly prepaid": (
        f"{ITEMS} / Total|14.00 / Gift card|10.00 / Due|4.00 / Visa|4.00",
        "14.00",
        "4.00",
    ),
    "rounded only in cash": ("Copy|1.38 / Total|1.38 / Rounding|0.02 / Cash|1.40", "1.38", "1.40"),
}


@pytest.mark.parametrize(("text", "expected"), CERTAIN_TOTALS.values(), ids=CERTAIN_TOTALS)
def test_a_corroborated_total_is_certain(text, expected):
    total = parse_text(text).total

    assert (total.value, total.confidence >= REVIEW_THRESHOLD) == (expected, True)


@pytest.mark.parametrize(
    ("text", "expected", "alternative"), FLAGGED_TOTALS.values(), ids=FLAGGED_TOTALS
)
def test_a_doubtful_total_is_flagged_with_the_other_reading(text, expected, alternative):
    total = parse_text(text).total

    assert (total.value, total.confidence < REVIEW_THRESHOLD) == (expected, True)
    assert alternative in total.alternatives


def test_a_refund_is_flagged():
    total = parse_text("Dress|33.99- / Total|33.99- / Visa|33.99-").total

    assert (total.value, total.confidence < REVIEW_THRESHOLD) == ("33.99", True)


def test_a_poorly_read_total_with_nothing_to_confirm_it_is_flagged():
    assert parse_text("TOTAL|27.30", confidence=0.8).total.confidence < REVIEW_THRESHOLD


def test_more_evidence_gives_more_confidence():
    plain = parse_text(f"{ITEMS} / Total|14.00").total
    paid = parse_text(f"{ITEMS} / Total|14.00 / Cash|20.00 / Change|6.00").total

    assert paid.confidence > plain.confidence


def test_the_bounding_box_is_the_amount_beside_the_total_label():
    text = "Tea|6.00 / Total|6.00 / Visa|6.00"

    assert parse_text(text).total.bounding_box == print_boxes(text)[3].bounding_box


def test_a_postal_code_on_a_fuel_slip_is_not_a_price():
    text = "Ridge Fuel / Reno, NV 89501 / Gallons|11.966 / Price/gal|3.499 / Total|$41.87"

    assert parse_text(text, "US").total.alternatives == []
