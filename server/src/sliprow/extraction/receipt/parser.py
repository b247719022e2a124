"""The receipt pipeline. Every step is a pure function of the steps before it."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from babel.numbers import get_currency_precision

from sliprow.extraction.fields import ReceiptFields
from sliprow.extraction.layout import build_lines
from sliprow.extraction.receipt.amounts import detect_number_format
from sliprow.extraction.receipt.country import CountryGuess, infer_country
from sliprow.extraction.receipt.currency import choose_currency
from sliprow.extraction.receipt.currency_signs import find_currency_signs
from sliprow.extraction.receipt.item_rows import read_purchases
from sliprow.extraction.receipt.items import choose_items
from sliprow.extraction.receipt.language import score_languages
from sliprow.extraction.receipt.locale_facts import groups_digits_with_spaces
from sliprow.extraction.receipt.merchant import choose_merchant
from sliprow.extraction.receipt.pages import remove_page_overlaps
from sliprow.extraction.receipt.payment import read_payment_method
from sliprow.extraction.receipt.purchase_date import choose_date
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import list_entries, read_rows
from sliprow.extraction.receipt.sections import split_sections
from sliprow.extraction.receipt.tax import read_tax
from sliprow.extraction.receipt.total import build_total_field, rank_totals
from sliprow.extraction.receipt.vocabulary import LANGUAGES, build_vocabulary
from sliprow.extraction.text_box import TextBox


def parse_receipt(boxes: Sequence[TextBox], region: str | None, today: date) -> ReceiptFields:
    """Return the fields of the receipt in `boxes`, which may span several photos.

    `region` is the phone's ISO 3166 country code; what is printed outranks it. Dates more than a
    day after `today` are not the purchase's.
    """
    lines = remove_page_overlaps(build_lines(boxes))
    if not lines:
        return ReceiptFields()
    signs = find_currency_signs(lines)
    language_scores = score_languages(lines)
    country = infer_country(lines, language_scores, signs, region)
    language_codes = _select_languages(language_scores, country)
    vocabulary = build_vocabulary(frozenset(language_codes))
    decimal_count = get_currency_precision(choose_currency(signs, country, today).value or "")
    number_format = detect_number_format(
        lines, decimal_count, groups_digits_with_spaces(country.code)
    )

    rows = read_rows(lines, vocabulary, number_format)
    sections = split_sections(rows)
    purchases = read_purchases(sections)
    totals = rank_totals(sections, sum((item.value for item in purchases), Decimal(0)))
    total = totals[0].entry.value if totals else None
    total_line = lines[totals[0].entry.row_index] if totals else None
    date_field = choose_date(rows, country, language_codes, today)
    day = date.fromisoformat(date_field.value) if date_field.value else today
    tax = read_tax(sections.summary, total, decimal_count)
    sums = {
        e.value
        for e in list_entries(sections.summary)
        if e.role in (Role.SUBTOTAL, Role.TOTAL) and e.value
    }
    if total:
        sums |= {total, total - Decimal(tax.value or 0)}
    return ReceiptFields(
        merchant=choose_merchant(rows, vocabulary),
        date=date_field,
        total=build_total_field(totals, decimal_count),
        currency=choose_currency(signs, country, day, total_line),
        tax=tax,
        payment_method=read_payment_method(rows, total),
        items=choose_items(purchases, sums, decimal_count),
    )


def _select_languages(scores: dict[str, float], country: CountryGuess) -> list[str]:
    best = max(scores.values(), default=0)
    return sorted(
        (
            code
            for code, language in LANGUAGES.items()
            if scores.get(code, 0) >= max(1.5, best * 0.6)
            or (country.code in language.countries and scores.get(code, 0) >= best * 0.3)
        ),
        key=lambda code: -scores.get(code, 0),
    )
