from decimal import Decimal

import pytest

from sliprow.extraction.layout import build_lines
from sliprow.extraction.receipt.amounts import format_amount, read_amounts
from sliprow.extraction.receipt.number_format import NumberFormat, detect_number_format
from tests.extraction.receipt.printing import print_boxes


def read_prices(text, decimal_count=2, groups_with_spaces=False):
    [line] = build_lines(print_boxes(text))
    _, amounts = read_amounts(line, NumberFormat(decimal_count, groups_with_spaces))
    return [amount.signed_value for amount in amounts if amount.is_well_formed]


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        ("1,234.56", "1234.56"),
        ("1.234,56", "1234.56"),
        ("1'234.56", "1234.56"),
        ("1,23,456.00", "123456"),
        ("$ 12.5", "12.5"),
        (".70", "0.70"),
        ("75,-", "75"),
        ("450/-", "450"),
        ("１２．５０", "12.50"),
    ],
)
def test_reads_the_notations_of_many_countries(printed, expected):
    assert read_prices(f"Item|{printed}") == [Decimal(expected)]


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        ("24. 75", "24.75"),
        ("16 85", "16.85"),
        ("1,4D", "1.40"),
        ("B.80", "8.80"),
        ("38,", "38"),
        ("3.480", "3.48"),
        ("5.99 G", "5.99"),
    ],
)
def test_repairs_ocr_slips(printed, expected):
    assert read_prices(f"Item|{printed}") == [Decimal(expected)]


@pytest.mark.parametrize("printed", ["-1.50", "1.50-", "-$1.50", "($1.50)", "-RM 1.50"])
def test_reads_negative_amounts(printed):
    assert read_prices(f"Coupon|{printed}") == [Decimal("-1.50")]


@pytest.mark.parametrize("printed", ["04.09.2026", "12.50%", "0.75 kg", "01.45.67.07.27", "14:05"])
def test_ignores_numbers_that_are_not_money(printed):
    assert read_prices(f"Item|{printed}") == []


@pytest.mark.parametrize(("decimal_count", "expected"), [(0, "1250"), (3, "1.25")])
def test_three_digits_after_a_separator_follow_the_receipts_format(decimal_count, expected):
    assert read_prices("Item|1.250", decimal_count) == [Decimal(expected)]


@pytest.mark.parametrize(("groups_with_spaces", "expected"), [(True, "1200"), (False, "200")])
def test_a_space_groups_thousands_only_where_that_is_usual(groups_with_spaces, expected):
    assert read_prices("Item|1 200.00", 2, groups_with_spaces) == [Decimal(expected)]


@pytest.mark.parametrize(
    ("text", "currency_decimal_count", "expected"),
    [
        ("Table 4 / Tea|2.50 / Total|2.50", 2, 2),
        ("Tea|40 / Total|40", 2, 0),
        ("Tea|18.000 / Total|18.000", 0, 0),
        ("Tea|1.250 / Total|1.250", 3, 3),
        ("Tea|$30.0 / Bun|$27.0 / Total|$57.0", 2, 1),
        ("Gallons|10.512 / Price|3.459 / Total|36.36 / Visa|36.36", 2, 2),
    ],
)
def test_detects_the_decimals_that_a_receipt_prints(text, currency_decimal_count, expected):
    lines = build_lines(print_boxes(text))

    assert detect_number_format(lines, currency_decimal_count, "US").decimal_count == expected


def test_formatting_never_rounds():
    assert format_amount(Decimal("12.50"), 0) == "12.5"
