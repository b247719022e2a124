import re
from datetime import date, timedelta
from decimal import Decimal

from babel.dates import format_date
from babel.numbers import format_decimal
from hypothesis import given, settings
from hypothesis import strategies as st

from sliprow.extraction.fields import REVIEW_THRESHOLD
from sliprow.extraction.receipt import parse_receipt
from sliprow.extraction.text_box import TextBox
from tests.extraction.receipt.printing import TODAY, parse_text

SEEDED = settings(derandomize=True, max_examples=100, deadline=None)
LOCALES = ["en_US", "en_GB", "en_IN", "de_DE", "de_CH", "fr_FR", "es_ES", "pl_PL", "pt_BR", "tr_TR"]
ITEM_NAMES = ["Soup", "Green tea", "Rye bread", "Lamp", "Notebook", "Olives"]
FRAGMENTS = [
    *["TOTAL", "Subtotal", "TAX", "Cash", "Change", "Visa", "Tip", "Qty", "Summe", "合計", "Soup"],
    *["Welcome to", "Ltd", "$", "€", "%", "x", "@", "-", "(", ")", ":", "/", "May", "年", "²", "٣"],
    *["0", "2", "0.00", "1.50", "3.00", "1,234.56", "1.250", "03/04/26", "2026-13-45", "12:30"],
]

prices = st.integers(1, 500_000).map(lambda cents: Decimal(cents).scaleb(-2))
price_lists = st.lists(prices, min_size=1, max_size=len(ITEM_NAMES))
texts = st.text(max_size=30) | st.lists(st.sampled_from(FRAGMENTS), max_size=5).map(" ".join)
points = st.tuples(st.floats(0, 2000), st.floats(0, 2000))
boxes = st.builds(
    TextBox, texts, st.floats(0, 1), st.tuples(points, points, points, points), st.integers(0, 2)
)
printed_lines = st.lists(st.lists(st.sampled_from(FRAGMENTS), min_size=1, max_size=3).map("|".join))


def print_receipt(item_prices, locale="en_US", printed_total=None):
    """Return the text of a cash receipt with 8% tax, and its total."""
    subtotal = sum(item_prices)
    tax = round(subtotal * Decimal("0.08"), 2)
    total = subtotal + tax
    cash = Decimal(int(total) + 10)
    rows = [
        *zip(ITEM_NAMES, item_prices, strict=False),
        ("Subtotal", subtotal),
        ("Tax", tax),
        ("Total", total if printed_total is None else printed_total),
        ("Cash", cash),
        ("Change", cash - total),
    ]
    lines = (f"{name}|{format_decimal(value, '#,##0.00', locale)}" for name, value in rows)
    return " / ".join(lines), total


@SEEDED
@given(price_lists, st.sampled_from(LOCALES), st.floats(-10, 10))
def test_a_consistent_receipt_gives_its_total_in_any_number_format(item_prices, locale, tilt):
    text, total = print_receipt(item_prices, locale)

    assert parse_text(text, locale[-2:], tilt_degrees=tilt).total.value == str(total)


@SEEDED
@given(price_lists)
def test_a_consistent_receipt_gives_its_items(item_prices):
    text, _ = print_receipt(item_prices)

    assert [Decimal(item.amount) for item in parse_text(text).items.value] == item_prices


@SEEDED
@given(price_lists, prices)
def test_a_misread_total_is_corrected_or_flagged(item_prices, misread_total):
    text, total = print_receipt(item_prices, printed_total=misread_total)

    field = parse_text(text).total

    assert field.value == str(total) or field.confidence < REVIEW_THRESHOLD


@SEEDED
@given(
    st.dates(date(2000, 1, 1), TODAY),
    st.sampled_from([*LOCALES, "ja_JP", "zh_CN", "sv_SE", "it_IT", "nl_NL", "id_ID", "cs_CZ"]),
    st.sampled_from(["short", "medium", "long"]),
)
def test_a_date_in_the_regions_own_format_is_read(day, locale, length):
    assert parse_text(format_date(day, length, locale), locale[-2:]).date.value == day.isoformat()


@SEEDED
@given(st.lists(boxes, max_size=20), st.none() | st.text(max_size=3))
def test_arbitrary_boxes_give_well_formed_fields(text_boxes, region):
    assert_well_formed(parse_receipt(text_boxes, region, TODAY))


@SEEDED
@given(printed_lines)
def test_receipt_words_in_any_order_give_well_formed_fields(lines):
    assert_well_formed(parse_text("\n".join(lines)))


def assert_well_formed(fields):
    amounts = [fields.total.value, fields.tax.value, *fields.total.alternatives]
    assert all(re.fullmatch(r"[0-9]+(\.[0-9]+)?", amount) for amount in amounts if amount)
    assert all(item.qty > 0 for item in fields.items.value)
    assert (fields.date.value or "") <= (TODAY + timedelta(days=1)).isoformat()
    assert all(field.confidence == 0 for _, field in fields if not field.value)
