import pytest

from sliprow.extraction.fields import REVIEW_THRESHOLD
from tests.extraction.receipt.printing import parse_text

ITEMS = "Soup|8.00 / Tea|6.00"
TAXED = f"{ITEMS} / Subtotal|14.00 / Tax|1.19"

CONFLICTS = {
    "cut off after the subtotal": f"{ITEMS} / Subtotal|14.00",
    "cut off after a service charge": f"{ITEMS} / Total|14.00 / Service charge|1.40",
    "cut off after the rounding": "Tea|3.02 / Total|3.02 / Rounding|-0.02",
    "cut off after an added tax": f"{ITEMS} / Total|14.00 / Sales tax|1.19",
    "amount of a second total unread": f"{ITEMS} / Total|14.00 / Grand total",
    "card pays another amount": f"{ITEMS} / Total|14.00 / Visa|19.75",
    "change implies another amount": f"{ITEMS} / Total|14.00 / Cash|20.00 / Change|4.25",
    "larger amount below with an unknown label": f"{ITEMS} / Total|14.00 / Xqzw|15.75",
    "card slip differs by a digit": "Total|71.50 / Visa|71.50 / Amount due|11.50",
    "total and payment misread alike": f"{TAXED} / Total|16.19 / Visa|16.19",
    "dollar sign read as a digit": f"{TAXED} / Total|515.19 / Visa|515.19",
    "tip after the payment": f"{TAXED} / Total|15.19 / Visa|15.19 / Tip|3.00",
}

NO_CONFLICTS = {
    "tax at a rate that the total contains": f"{ITEMS} / Total|14.00 / VAT|2.33",
    "tax labelled as included": f"{ITEMS} / Total|14.00 / VAT included|1.19",
    "tax table below": f"{ITEMS} / Total|14.00 / Tax summary / GST|0.77",
    "banknote with no change printed": f"{ITEMS} / Total|14.00 / Cash|20.00",
    "discount restated after the payment": f"{ITEMS} / Total|14.00 / Cash|20.00 / Discount|1.00",
    "tip rates on rows of their own": (
        f"{ITEMS} / Total|14.00 / Add a tip / 15% / Tip 2.10|Total 16.10 / "
        "20% / Tip 2.80|Total 16.80"
    ),
}


@pytest.mark.parametrize("text", CONFLICTS.values(), ids=CONFLICTS)
def test_a_total_that_the_summary_contradicts_is_flagged(text):
    assert parse_text(text).total.confidence < REVIEW_THRESHOLD


@pytest.mark.parametrize("text", NO_CONFLICTS.values(), ids=NO_CONFLICTS)
def test_information_below_a_total_leaves_it_certain(text):
    total = parse_text(text).total

    assert (total.value, total.confidence >= REVIEW_THRESHOLD) == ("14.00", True)


def test_the_amount_due_after_a_gift_card_is_not_the_total():
    text = f"{TAXED} / Total|15.19 / Gift card|10.00 / Amount due|5.19 / Cash|10.00 / Change|4.81"

    assert parse_text(text).total.value == "15.19"


def test_a_net_amount_after_tax_is_the_total():
    assert parse_text(f"{ITEMS} / Total|14.00 / GST|2.24 / Net bill|16.24").total.value == "16.24"


def test_a_lost_decimal_separator_is_restored_from_the_sum():
    assert parse_text(f"{TAXED} / Total|1519").total.value == "15.19"
