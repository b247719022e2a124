import pytest

from sliprow.extraction.fields import REVIEW_THRESHOLD
from tests.extraction.receipt.printing import parse_text


def read_currency(text, region=None):
    return parse_text(text, region).currency


@pytest.mark.parametrize(
    ("total", "expected"),
    [
        ("5,00 €", "EUR"),
        ("£5.00", "GBP"),
        ("RM 5.00", "MYR"),
        ("CHF 5.00", "CHF"),
        ("R$ 5,00", "BRL"),
    ],
)
def test_a_printed_sign_outranks_the_region(total, expected):
    assert read_currency(f"Total|{total}", "US").value == expected


@pytest.mark.parametrize(("region", "expected"), [("CA", "CAD"), ("NZ", "NZD"), ("FR", "USD")])
def test_a_dollar_sign_is_the_regions_dollar_if_it_has_one(region, expected):
    assert read_currency("Total|$5.00", region).value == expected


def test_an_address_decides_between_dollars():
    assert read_currency("Hobart TAS 7000 / Total|$5.00", "US").value == "AUD"


def test_the_region_decides_when_nothing_is_printed():
    assert read_currency("Total|5.00", "no").value == "NOK"


@pytest.mark.parametrize("region", [None, "", "ZZ", "419"])
def test_there_is_no_currency_without_a_sign_or_a_known_region(region):
    assert read_currency("Total|5.00", region).value is None


def test_the_currency_is_the_one_in_use_on_the_receipts_date():
    assert read_currency("Zagreb / 26.08.2021 / Ukupno|28,00").value == "HRK"


def test_the_totals_currency_outranks_a_conversion():
    text = "Coffee|4,00 / Total EUR|4,00 / Exchange rate 1.10 / Total USD|4.40"

    assert read_currency(text).value == "EUR"


@pytest.mark.parametrize("item", ["New Amsterdam vodka", "Roast turkey", "Gel pen", "Coffee cup"])
def test_an_items_name_is_not_a_country_or_a_currency(item):
    assert read_currency(f"{item}|5.00 / Total|5.00", "US").value == "USD"


def test_prices_in_thousands_cast_doubt_on_the_regions_currency():
    currency = read_currency("Rice|45,000 / Tea|10,000 / Total|55,000", "US")

    assert currency.confidence < REVIEW_THRESHOLD
