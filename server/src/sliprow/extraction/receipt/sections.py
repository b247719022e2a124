"""Splits a receipt into its header, its item table and the summary below."""

from collections.abc import Sequence
from dataclasses import dataclass

from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.vocabulary import Concept

SUMMARY_ROLES = (Role.SUBTOTAL, Role.TOTAL, Role.PAYMENT, Role.CHANGE, Role.COUNT, Role.TAX)
TABLE_HEADING_CONCEPTS = {Concept.COLUMN, Concept.COUNT, Concept.AMOUNT, Concept.TOTAL}


@dataclass(frozen=True, slots=True)
class Sections:
    header: Sequence[Row]
    table: Sequence[Row]
    summary: Sequence[Row]


def split_sections(rows: Sequence[Row]) -> Sections:
    first_price_index = next((row.index for row in rows if _is_item_like(row)), None)
    if first_price_index is None:
        start = next((row.index for row in rows if _is_summary(row)), len(rows))
        return Sections(rows[:start], [], rows[start:])
    end = next((row.index for row in rows[first_price_index:] if _is_summary(row)), len(rows))
    heading_indexes = [row.index for row in rows[:end] if is_table_heading(row)]
    start = heading_indexes[0] + 1 if heading_indexes else first_price_index
    if heading_indexes and not any(row.entries for row in rows[start:end]):
        start = first_price_index
    return Sections(rows[:start], rows[start:end], rows[end:])


def is_table_heading(row: Row) -> bool:
    heading_terms = [term for term in row.label.terms if term.concepts & TABLE_HEADING_CONCEPTS]
    return not row.numbers and len(heading_terms) >= 2 and row.label.coverage >= 0.5


def _is_item_like(row: Row) -> bool:
    return (
        bool(row.entries)
        and not any(entry.is_clear for entry in row.entries)
        and not is_boilerplate(row)
    )


def is_boilerplate(row: Row) -> bool:
    """Return whether `row` is a labelled reference, such as "Table 12" or "Tel. 01.45.67"."""
    concepts = (Concept.HEADING, Concept.DATE, Concept.ADDRESS)
    is_price_apart = bool(row.entries) and row.prices[-1].cell is not row.line.cells[0]
    return row.label.has(*concepts) and (row.label.coverage >= 0.6 or not is_price_apart)


def _is_summary(row: Row) -> bool:
    return any(
        (entry.is_clear and entry.role in SUMMARY_ROLES and not _is_item_tax(row, entry.role))
        or (entry.role in (Role.TOTAL, Role.SUBTOTAL) and _ends_with_total(row))
        for entry in row.entries
    )


def _is_item_tax(row: Row, role: Role) -> bool:
    """Return whether the label is a unit or a tax code amid an item's numbers: "2 PCS 1.50"."""
    return role in (Role.COUNT, Role.TAX) and (
        len(row.entries) > 1 or (role is Role.COUNT and row.text[0].isdigit())
    )


def _ends_with_total(row: Row) -> bool:
    """Return whether the label is like "Dine-in total", unlike "Total care mouthwash"."""
    last_term = row.entries[-1].label.terms[-1:] or row.entries[0].label.terms
    is_total = bool(last_term[-1].concepts & {Concept.TOTAL, Concept.SUBTOTAL, Concept.DUE})
    words = row.text[: row.prices[0].start].casefold().strip(" :$€£")
    return is_total and words.endswith(last_term[-1].spelling)
