from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sliprow.sheets.list_text import format_items, join_list, parse_items, split_list
from sliprow.sheets.locales import resolve_locale
from sliprow.sheets.retyped_amounts import parse_amount
from sliprow.sheets.retyped_dates import parse_datetime
from sliprow.sheets.values import ReceiptItem

seeded = settings(derandomize=True, deadline=None)
texts = st.text(st.sampled_from("ab 1.,;=×\\\n") | st.characters(codec="utf-8"), max_size=20)
items = st.builds(
    ReceiptItem,
    name=texts,
    qty=st.floats(allow_nan=False, allow_infinity=False),
    amount=st.decimals(-(10**6), 10**6, places=2).map(str),
)


@seeded
@given(st.lists(items, max_size=4))
def test_items_round_trip(expected_items):
    assert parse_items(format_items(expected_items), "USD", ".") == expected_items


@seeded
@given(st.lists(texts.map(str.strip).filter(bool), max_size=4))
def test_lists_round_trip(entries):
    assert split_list(join_list(entries)) == entries


def test_a_retyped_list_splits_at_commas_and_line_breaks():
    assert split_list("a@example.com, b@example.com\n+1 202") == [
        "a@example.com",
        "b@example.com",
        "+1 202",
    ]


@pytest.mark.parametrize("text", ["oat milk", "Cola 330ml", "Vitamin B12"])
def test_an_item_without_an_amount_keeps_its_text(text):
    assert parse_items(text, "USD", ".") == [ReceiptItem(name=text, qty=1, amount="0")]


@pytest.mark.parametrize(
    ("text", "currency", "expected"),
    [
        ("12,50", "EUR", "12.50"),
        ("1.234,56", "EUR", "1234.56"),
        ("1,234.56", "USD", "1234.56"),
        ("$ 12.5", "USD", "12.50"),
        (" 1 234,5 € ", "EUR", "1234.50"),
        ("1,234", "USD", "1234.00"),
        ("1.234", "KWD", "1.234"),
        ("8,400원", "KRW", "8400"),
        ("Rs. 1,23,456", "INR", "123456.00"),
        ("-4,20", "EUR", "-4.20"),
        ("1'234.50", "CHF", "1234.50"),
        ("Fr. 12.–", "CHF", "12.00"),
        ("12,- Kč", "CZK", "12.00"),
        ("12.50 usd", "USD", "12.50"),
        ("R$ 12,50", "BRL", "12.50"),
        ("USD .50", "USD", "0.50"),
    ],
)
def test_retyped_amounts(text, currency, expected):
    assert parse_amount(text, currency, ".") == expected


@pytest.mark.parametrize("text", ["–4.20", "−$4.20", "$-4.20", "(4.20)", "4.20-", "▲4.20"])
def test_negative_forms(text):
    assert parse_amount(text, "USD", ".") == "-4.20"


@pytest.mark.parametrize("text", ["2 lakh", "5万", "1.5bn", "50¢", "99p", "5k€", "<5", "4.20 CR"])
def test_an_amount_with_a_word_that_may_change_its_value_is_refused(text):
    with pytest.raises(ValueError, match="amount"):
        parse_amount(text, "USD", ".")


@pytest.mark.parametrize("text", ["12 50", "12 13.50"])
def test_a_space_that_separates_no_digit_group_is_refused(text):
    with pytest.raises(ValueError, match="digit groups"):
        parse_amount(text, "USD", ".")


@pytest.mark.parametrize("text", ["EUR 12.50", "12,50 €"])
def test_an_amount_in_another_currency_than_its_row_is_refused(text):
    with pytest.raises(ValueError, match="USD"):
        parse_amount(text, "USD", ".")


@pytest.mark.parametrize("text", ["", "n/a", "12 or 13", "1.2.3", "04.09.2026", "15%", "2k"])
def test_text_that_is_not_an_amount_is_refused(text):
    with pytest.raises(ValueError, match="amount"):
        parse_amount(text, "USD", ".")


@pytest.mark.parametrize(
    ("text", "locale"),
    [
        ("2026-09-04", "de_DE"),
        ("2026/9/4", "en_GB"),
        ("04.09.2026", "en_US"),
        ("9/4/26", "en_US"),
        ("4/9/26", "fr_FR"),
        ("Sep 4, 2026", "en_US"),
        ("4. September 2026", "de_DE"),
        ("4 de septiembre de 2026", "es_ES"),
        ("2026. 9. 4.", "ko_KR"),
        ("2026年9月4日", "ja_JP"),
        ("26/9/4", "ja_JP"),
        ("26.09.04", "ko_KR"),
    ],
)
def test_retyped_dates(text, locale):
    assert parse_datetime(text, resolve_locale(locale)).date() == date(2026, 9, 4)


def test_a_day_and_a_month_whose_order_the_locale_does_not_give_are_refused():
    with pytest.raises(ValueError, match="order"):
        parse_datetime("01/02/2024", resolve_locale("sv_SE"))


@pytest.mark.parametrize("text", ["Sep 4", "September 2026"])
def test_an_incomplete_date_is_refused(text):
    with pytest.raises(ValueError, match="lacks"):
        parse_datetime(text, resolve_locale("en_US"))


@seeded
@given(st.text("0123456789.,-$ €", max_size=12))
def test_a_parsed_amount_parses_to_itself(text):
    with suppress(ValueError):
        amount = parse_amount(text, "KWD", ".")
        assert parse_amount(amount, "KWD", ".") == amount
