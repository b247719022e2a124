import pytest

from sliprow.extraction.fields import REVIEW_THRESHOLD
from tests.extraction.receipt.printing import parse_text

SUBTOTAL = "Meal|100.00 / Subtotal|100.00"

TAXES = {
    "one rate": (f"{SUBTOTAL} / Tax|8.00 / Total|108.00", "8.00"),
    "none due": (f"{SUBTOTAL} / Tax|0.00 / Total|100.00", "0.00"),
    "two taxes": (f"{SUBTOTAL} / GST|5.00 / PST|7.00 / Total|112.00", "12.00"),
    "two equal taxes": (f"{SUBTOTAL} / CGST|9.00 / SGST|9.00 / Total|118.00", "18.00"),
    "two taxes and their sum": (f"{SUBTOTAL} / GST|5.00 / PST|7.00 / Total tax|12.00", "12.00"),
    "printed twice": (f"{SUBTOTAL} / GST|6.00 / Total|106.00 / GST 6%|100.00|6.00", "6.00"),
    "beside a service charge": (
        f"{SUBTOTAL} / Service 10%|10.00 / Tax|6.60 / Total|116.60",
        "6.60",
    ),
    "included": ("Meal|110.00 / Total|110.00 / Total includes GST of|10.00", "10.00"),
    "table of rates": (
        "Summe|22,60 / MwSt|Netto|MwSt|Brutto / A 7%|10,00|0,70|10,70 / B 19%|10,00|1,90|11,90",
        "2.60",
    ),
    "table without gross": ("Total|4.70 / RATE|GOODS|VAT / 20.00%|3.92|0.78", "0.78"),
    "amount before its label": ("Total|7.80 / 0.71 VAT 10%|7.80", "0.71"),
    "not printed": ("Meal|100.00 / Total|100.00 / VAT No 123 4567 89", None),
}

PAYMENTS = {
    "cash": ("Cash|20.00 / Change|6.00", "cash"),
    "change alone": ("Tendered|20.00 / Change|6.00", "cash"),
    "card brand": ("Mastercard|14.00", "card"),
    "card with cash back": ("Debit|34.00 / Cash back|20.00", "card"),
    "card slip": ("************1234 / Auth code 5531", "card"),
    "named without an amount": ("Payment method: Cash", "cash"),
    "wallet": ("ALIPAY|14.00", "Alipay"),
    "advertised card": ("Ask us about a new store credit card today", None),
}


@pytest.mark.parametrize(("text", "expected"), TAXES.values(), ids=TAXES)
def test_reads_the_whole_tax(text, expected):
    assert parse_text(text).tax.value == expected


def test_an_unlabelled_amount_between_subtotal_and_total_is_a_flagged_tax():
    tax = parse_text(f"{SUBTOTAL} / Boston|7.00 / Total|107.00").tax

    assert (tax.value, tax.confidence < REVIEW_THRESHOLD) == ("7.00", True)


@pytest.mark.parametrize(("text", "expected"), PAYMENTS.values(), ids=PAYMENTS)
def test_reads_the_payment_method(text, expected):
    assert parse_text(f"Soup|14.00 / Total|14.00 / {text}").payment_method.value == expected


def test_a_split_payment_is_flagged_with_the_other_method():
    method = parse_text("Soup|14.00 / Total|14.00 / Cash|10.00 / Visa|4.00").payment_method

    assert {method.value, *method.alternatives} == {"cash", "card"}
    assert method.confidence < REVIEW_THRESHOLD
