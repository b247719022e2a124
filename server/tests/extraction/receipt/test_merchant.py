import pytest

from sliprow.extraction.fields import REVIEW_THRESHOLD
from tests.extraction.receipt.printing import parse_text

BODY = "12 Mill Street / Tel 555-0100 / Tea|3.00 / Total|3.00"

HEADERS = {
    "first line": ("Kestrel / Fresh every morning", "Kestrel"),
    "spaced letters": ("K E S T R E L", "KESTREL"),
    "company named like a website": ("Kestrel.com Ltd", "Kestrel.com Ltd"),
    "above a registration number": ("Kestrel / Company Reg. No.: 001234567X", "Kestrel"),
    "below a title": ("TAX INVOICE / Customer copy / Kestrel", "Kestrel"),
    "below an order number": ("^4417 / Kestrel", "Kestrel"),
    "large below small": ("good things take time / ^Kestrel", "Kestrel"),
    "in a greeting": ("Welcome to Kestrel!", "Kestrel"),
    "below a greeting": ("Thank you for visiting / Kestrel", "Kestrel"),
    "stacked logo": ("BLUE / KESTREL", "BLUE KESTREL"),
    "wrapped legal form": ("Kestrel Garden Tools / Pty Ltd", "Kestrel Garden Tools Pty Ltd"),
    "logo and full name": ("^Kestrel / Kestrel Bakery Ltd", "Kestrel Bakery Ltd"),
    "registration number": ("Kestrel Ltd (1070687-M)", "Kestrel Ltd"),
    "branch number": ("*** Kestrel #204 ***", "Kestrel"),
    "beside a title": ("Kestrel Ltd|INVOICE", "Kestrel Ltd"),
    "matches the website": ("Harbour Point / Kestrel / www.kestrel.com", "Kestrel"),
    "Greek read as Latin": ("KAΦE AΣTPO", "ΚΑΦΕ ΑΣΤΡΟ"),
}


@pytest.mark.parametrize(("header", "expected"), HEADERS.values(), ids=HEADERS)
def test_finds_the_name_in_each_kind_of_header(header, expected):
    assert parse_text(f"{header} / {BODY}").merchant.value == expected


def test_finds_the_name_in_the_footer_when_the_logo_is_not_text():
    assert parse_text(f"{BODY} / Thank you for shopping at Kestrel").merchant.value == "Kestrel"


def test_an_address_or_an_item_is_not_a_confident_name():
    assert parse_text(BODY).merchant.confidence < REVIEW_THRESHOLD


def test_the_brand_is_an_alternative_to_its_company():
    merchant = parse_text(f"Kestrel / Northfield Holdings Ltd / {BODY}").merchant

    assert {merchant.value, *merchant.alternatives} >= {"Kestrel", "Northfield Holdings Ltd"}


def test_a_poorly_read_name_is_flagged():
    assert parse_text(f"Kestrel / {BODY}", confidence=0.85).merchant.confidence < REVIEW_THRESHOLD


@pytest.mark.parametrize("header", ["^SUPERMARKET", "^UPERMARKET"])
def test_a_kind_of_business_alone_is_not_a_confident_name(header):
    assert parse_text(f"{header} / {BODY}").merchant.confidence < REVIEW_THRESHOLD
