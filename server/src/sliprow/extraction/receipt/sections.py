"""Splits a receipt into its header, its item table and the summary below."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sliprow.extraction.receipt.currency_signs import remove_currency_signs
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import MIN_CLEAR_COVERAGE, Entry, Row
from sliprow.extraction.receipt.text import build_key, count_letters
from sliprow.extraction.receipt.vocabulary import Concept

CLOSING_ROLES = (Role.SUBTOTAL, Role.TOTAL, Role.CHANGE)
TABLE_ROLES = (Role.DISCOUNT, Role.NOTE)
TABLE_HEADING_CONCEPTS = {Concept.COLUMN, Concept.COUNT, Concept.AMOUNT, Concept.TOTAL}
FIRM_TOTAL_CONCEPTS = {Concept.TOTAL, Concept.SUBTOTAL, Concept.DUE}


@dataclass(frozen=True, slots=True)
class Sections:
    header: Sequence[Row]
    table: Sequence[Row]
    summary: Sequence[Row]

    @property
    def rows(self) -> list[Row]:
        return [*self.header, *self.table, *self.summary]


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
    is_short_reference = row.label.coverage >= MIN_CLEAR_COVERAGE and not _has_formatted_price(row)
    return row.label.has(*concepts) and (is_short_reference or not _has_price_column(row))


def _find_table_start(rows: Sequence[Row]) -> int:
    """Return the row after the column headings, or else the first row with a charge."""
    charge_indexes = []
    for row in rows:
        if is_table_heading(row):
            return row.index + 1
        is_labelled = any(entry.is_clear and entry.role not in TABLE_ROLES for entry in row.entries)
        if _is_item_like(row) or (is_labelled and row.prices[-1].value > 0):
            charge_indexes.append(row.index)
            if _has_formatted_price(row) or _is_closing(row):
                break
    return charge_indexes[0] if charge_indexes else len(rows)


def _find_table_end(rows: Sequence[Row], start: int) -> int:
    item_values: list[Decimal] = []
    for row in rows[start:]:
        later_rows = rows[row.index + 1 :]
        if _is_closing(row):
            if not _is_partial_subtotal(row, later_rows):
                return row.index
        elif _repeats_item_sum(row, item_values):
            return row.index
        elif _has_summary_label(row):
            # A tax, a count or a gift card also occurs between items.
            if not _list_resumed_items(later_rows):
                return row.index
        elif row.entries:
            item_values.append(row.prices[-1].signed_value)
    return len(rows)


def _list_resumed_items(later_rows: Sequence[Row]) -> list[Row]:
    """Return the items between here and the next total or subtotal, if there is one."""
    items: list[Row] = []
    for row in later_rows:
        if _is_closing(row):
            return items if row.entries[-1].role is not Role.CHANGE else []
        if _is_item_like(row) and _has_words(row) and row.entries[0].label.coverage <= 0.5:
            items.append(row)
    return []


def _is_partial_subtotal(row: Row, later_rows: Sequence[Row]) -> bool:
    """Return whether `row` sums one seat or department, and the next subtotal covers more items."""
    next_closing = next(filter(_is_closing, later_rows), None)
    if not next_closing or {row.entries[-1].role, next_closing.entries[-1].role} != {Role.SUBTOTAL}:
        return False
    added = sum(item.prices[-1].signed_value for item in _list_resumed_items(later_rows))
    next_value = next_closing.prices[-1].value
    return added > 0 and next_value in (added, added + row.prices[-1].value)


def _repeats_item_sum(row: Row, item_values: Sequence[Decimal]) -> bool:
    """Return whether `row` prints the sum of `item_values` and does not look like an item."""
    if not item_values or not row.entries or row.prices[-1].value != sum(item_values):
        return False
    if len(item_values) == 1:
        return _has_summary_label(row)
    is_bare = len(row.numbers) == 1 and not _has_words(row)
    return is_bare or row.entries[-1].role not in (Role.UNKNOWN, Role.DISCOUNT)


def _has_price_column(row: Row) -> bool:
    return bool(row.entries) and row.prices[-1].cell is not row.line.cells[0]


def _has_formatted_price(row: Row) -> bool:
    """Headers have stray numbers, but none with a separator in a column of its own."""
    if not _has_price_column(row):
        return False
    return not row.text[row.prices[-1].start : row.prices[-1].end].isdigit()


def _has_words(row: Row) -> bool:
    return count_letters(remove_currency_signs(row.text)) > 1


def _has_summary_label(row: Row) -> bool:
    if not row.entries or not row.entries[0].is_clear:
        return False
    entry = row.entries[0]
    is_quantity_and_price = entry.role is Role.COUNT and len(entry.prices) > 1
    return entry.role not in TABLE_ROLES and not is_quantity_and_price


def _is_item_like(row: Row) -> bool:
    return bool(row.entries) and not row.entries[0].is_clear and not is_boilerplate(row)


def _is_closing(row: Row) -> bool:
    return any(entry.role in CLOSING_ROLES and _has_firm_label(row, entry) for entry in row.entries)


def _has_firm_label(row: Row, entry: Entry) -> bool:
    """Accept "Total" and "Dine-in total", but neither "Total care mouthwash" nor "Amount"."""
    last_term = entry.label.terms[-1]
    if entry.is_clear:
        return entry.role is not Role.TOTAL or entry.label.has(*FIRM_TOTAL_CONCEPTS)
    label_key = build_key(remove_currency_signs(row.text[: entry.prices[0].start]))
    return bool(last_term.concepts & FIRM_TOTAL_CONCEPTS) and label_key.endswith(last_term.key)
