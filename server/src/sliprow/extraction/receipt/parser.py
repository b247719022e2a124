"""The receipt pipeline. Every step is a pure function of the steps before it."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from babel.numbers import get_currency_precision

from sliprow.extraction.fields import ReceiptFields
from sliprow.extraction.layout import Line
from sliprow.extraction.receipt.alignment import read_best_layout
from sliprow.extraction.receipt.country import infer_country
from sliprow.extraction.receipt.currency import choose_currency
from sliprow.extraction.receipt.currency_signs import find_currency_signs
from sliprow.extraction.receipt.detached_labels import attach_detached_labels
from sliprow.extraction.receipt.items import choose_items, list_expected_sums
from sliprow.extraction.receipt.language import score_languages, select_languages
from sliprow.extraction.receipt.merchant import choose_merchant
from sliprow.extraction.receipt.number_format import detect_number_format
from sliprow.extraction.receipt.pages import remove_page_overlaps
from sliprow.extraction.receipt.payment import read_payment_method
from sliprow.extraction.receipt.plausibility import limit_to_evidence
from sliprow.extraction.receipt.purchase_date import choose_date
from sliprow.extraction.receipt.purchases import list_surcharges, read_purchases
from sliprow.extraction.receipt.rows import read_rows
from sliprow.extraction.receipt.sections import split_sections
from sliprow.extraction.receipt.suggested_tips import remove_suggested_tips
from sliprow.extraction.receipt.tax import read_tax
from sliprow.extraction.receipt.total import build_total_field, choose_total
from sliprow.extraction.receipt.vocabulary import build_vocabulary
from sliprow.extraction.text_box import TextBox


def parse_receipt(boxes: Sequence[TextBox], region: str | None, today: date) -> ReceiptFields:
    """Return the fields of the receipt in `boxes`, which may span several photos.

    `region` is the phone's ISO 3166 country code; what is printed outranks it. Dates more than a
    day after `today` are not the purchase's.
    """
    return read_best_layout(
        boxes, lambda lines: _read_fields(remove_page_overlaps(lines), region, today)
    )


def _read_fields(lines: Sequence[Line], region: str | None, today: date) -> ReceiptFields:
    if not lines:
        return ReceiptFields()

    signs = find_currency_signs(lines)
    language_scores = score_languages(lines)
    country = infer_country(lines, language_scores, signs, region)
    language_codes = select_languages(language_scores, country.code)
    vocabulary = build_vocabulary(frozenset(language_codes))
    decimal_count = get_currency_precision(choose_currency(signs, country, today).value or "")
    number_format = detect_number_format(lines, decimal_count, country.code)

    rows = read_rows(lines, vocabulary, number_format)
    rows = remove_suggested_tips(attach_detached_labels(rows, vocabulary))
    sections = split_sections(rows)
    purchases = read_purchases(sections)
    item_sum = sum((purchase.value for purchase in purchases), Decimal(0))
    total = choose_total(sections, item_sum)
    total_value = total.value if total else None
    total_line = lines[total.entry.row_index] if total and total.entry else None
    tax = read_tax(sections, total_value, decimal_count)
    expected_sums = list_expected_sums(
        sections.summary, total_value, Decimal(tax.value or 0), item_sum
    )
    purchase_date = choose_date(rows, country, language_codes, today)
    day = date.fromisoformat(purchase_date.value) if purchase_date.value else today

    fields = ReceiptFields(
        merchant=choose_merchant(sections, vocabulary),
        date=purchase_date,
        total=build_total_field(total, decimal_count),
        currency=choose_currency(signs, country, day, total_line),
        tax=tax,
        payment_method=read_payment_method(rows, total_value),
        items=choose_items(
            purchases, list_surcharges(sections.summary), expected_sums, decimal_count
        ),
    )
    return limit_to_evidence(fields, sections)
