"""Splits a receipt into its header, its item table and the summary below."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import takewhile

from sliprow.extraction.receipt.currency_signs import remove_currency_signs
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import MIN_CLEAR_COVERAGE, Entry, Row
from sliprow.extraction.receipt.text import build_key, count_letters
from sliprow.extraction.receipt.vocabulary import Concept

CLOSING_ROLES = (Role.SUBTOTAL, Role.TOTAL, Role.PAYMENT, Role.CHANGE)
# These also occur between items, so they end the table only if no items follow.
INTERLEAVED_ROLES = (Role.TAX, Role.COUNT, Role.FEE, Role.TIP, Role.ROUNDING, Role.TOTAL)
TABLE_HEADING_CONCEPTS = {Concept.COLUMN, Concept.COUNT, Concept.AMOUNT, Concept.TOTAL}
FIRM_TOTAL_CONCEPTS = {Concept.TOTAL, Concept.SUBTOTAL, Concept.DUE}


@dataclass(frozen=True, slots=True)
class Sections:
    header: Sequence[Row]
    table: Sequence[Row]
    summary: Sequence[Row]


def split_sections(rows: Sequence[Row]) -> Sections:
    start = _find_table_start(rows)
    end = _find_table_end(rows, start)
    return Sections(rows[:start], rows[start:end], rows[end:])


def is_table_heading(row: Row) -> bool:
    heading_terms = [term for term in row.label.terms if term.concepts & TABLE_HEADING_CONCEPTS]
    return not row.numbers and len(heading_terms) >= 2 and row.label.coverage >= 0.5


def is_boilerplate(row: Row) -> bool:
    """Return whether `row` is a labelled reference, such as "Table 12" or "Tel. 01.45.67"."""
    concepts = (Concept.HEADING, Concept.DATE, Concept.ADDRESS)
    return row.label.has(*concepts) and (
        row.label.coverage >= MIN_CLEAR_COVERAGE or not _has_price_column(row)
    )


def _find_table_start(rows: Sequence[Row]) -> int:
    """Return the row after the column headings, else the first item, else the first sum."""
    first_item_index = None
    for row in rows:
        if is_table_heading(row):
            return row.index + 1
        if _is_item_like(row):
            first_item_index = row.index if first_item_index is None else first_item_index
            if _has_price_column(row) and not row.text[row.prices[-1].start :].isdigit():
                break
        elif _is_closing(row) and row.prices[-1].value > 0:
            return row.index if first_item_index is None else first_item_index
    return len(rows) if first_item_index is None else first_item_index


def _find_table_end(rows: Sequence[Row], start: int) -> int:
    item_values: list[Decimal] = []
    for row in rows[start:]:
        if _is_closing(row) or _repeats_item_sum(row, item_values):
            return row.index
        if item_values and _has_clear_role(row, INTERLEAVED_ROLES):
            if not _do_items_resume(rows[row.index + 1 :]):
                return row.index
        elif row.entries:
            item_values.append(row.prices[-1].signed_value)
    return len(rows)


def _do_items_resume(later_rows: Sequence[Row]) -> bool:
    before_closing = list(takewhile(lambda row: not _is_closing(row), later_rows))
    item_count = sum(_is_item_like(row) and _has_words(row) for row in before_closing)
    return item_count > 0 and len(before_closing) < len(later_rows)


def _has_price_column(row: Row) -> bool:
    return bool(row.entries) and row.prices[-1].cell is not row.line.cells[0]


def _has_words(row: Row) -> bool:
    return count_letters(remove_currency_signs(row.text)) > 1


def _has_clear_role(row: Row, roles: Sequence[Role]) -> bool:
    return any(entry.is_clear and entry.role in roles for entry in row.entries[:1])


def _is_item_like(row: Row) -> bool:
    return bool(row.entries) and not row.entries[0].is_clear and not is_boilerplate(row)


def _repeats_item_sum(row: Row, item_values: Sequence[Decimal]) -> bool:
    """Return whether `row` prints the sum of `item_values` and does not look like an item."""
    if not row.entries or row.prices[-1].value != sum(item_values):
        return False
    entry = row.entries[-1]
    if len(item_values) == 1:
        return entry.is_clear and entry.role is not Role.DISCOUNT
    is_bare = len(row.numbers) == 1 and not _has_words(row)
    return is_bare or entry.role not in (Role.UNKNOWN, Role.DISCOUNT)


def _is_closing(row: Row) -> bool:
    return any(entry.role in CLOSING_ROLES and _has_firm_label(row, entry) for entry in row.entries)


def _has_firm_label(row: Row, entry: Entry) -> bool:
    """Accept "Total" and "Dine-in total", but neither "Total care mouthwash" nor "Amount"."""
    last_term = entry.label.terms[-1]
    if entry.is_clear:
        return entry.role is not Role.TOTAL or entry.label.has(*FIRM_TOTAL_CONCEPTS)
    label_key = build_key(remove_currency_signs(row.text[: entry.prices[0].start]))
    return bool(last_term.concepts & FIRM_TOTAL_CONCEPTS) and label_key.endswith(last_term.key)
