"""Reads the item table into purchases, each with a name, a quantity and an amount."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from statistics import median_high

from sliprow.extraction.receipt.item_names import read_name, read_wrapped_name
from sliprow.extraction.receipt.quantities import QUANTITY, UNIT, read_quantity
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.sections import Sections, is_boilerplate, is_table_heading
from sliprow.extraction.receipt.text import count_letters
from sliprow.extraction.receipt.vocabulary import Concept

# How far a line total may end before the price column, as a share of the table's width.
MAX_COLUMN_OFFSET = 0.25
NAME_SEARCH_ROW_COUNT = 2
MAX_CODE_LETTERS = 3
SUM_ROLES = (Role.TAX, Role.SUBTOTAL)

_MULTIPLICATION = re.compile(rf"(?<![\w.,]){QUANTITY} ?(?:{UNIT}\.? ?)?[xX*@à] ?\D{{0,4}}(?=\d)")


@dataclass(frozen=True, slots=True)
class Purchase:
    name: str
    quantity: Decimal
    value: Decimal
    row: Row


def read_purchases(sections: Sections) -> list[Purchase]:
    priced_rows = _select_price_column([row for row in sections.table if _has_line_total(row)])
    priced_indexes = {row.index for row in priced_rows}
    # The first item's name may be above its price, where the header seems to end.
    unpriced_rows = {
        row.index: row
        for row in (*sections.header[-1:], *sections.table)
        if row.index not in priced_indexes and not is_table_heading(row)
    }
    purchases = []
    are_names_above = False
    for row in priced_rows:
        above, below = (_list_neighbours(row, unpriced_rows, step) for step in (-1, 1))
        names_above, names_below = _select_named(above), _select_named(below)
        if row is priced_rows[0]:
            are_names_above = bool(names_above)
        if read_name(row) and not (_is_name_a_code(row) and (names_above or names_below)):
            name = read_wrapped_name(row, _select_named(above[:1]), _select_named(below[:1]))
        else:
            preferred = names_above if are_names_above else names_below
            name_rows = preferred or names_above or names_below
            name = _choose_name([read_name(name_row) for name_row in name_rows])
        quantity = read_quantity(row, [*above[:1], *below[:1]])
        purchases.append(Purchase(name, quantity, _read_signed_value(row), row))
    return purchases


def list_surcharges(summary: Sequence[Row]) -> list[Purchase]:
    """Return the tips and fees, which are not items but explain a gap between items and total."""
    return [
        Purchase(read_name(row), Decimal(1), entry.value, row)
        for row in summary
        for entry in row.entries
        if entry.is_clear and entry.role in (Role.TIP, Role.FEE) and entry.value > 0
    ]


def _has_line_total(row: Row) -> bool:
    """Return whether `row` ends with a charge, unlike "2 x 0.69" or "was 5.99"."""
    if not row.entries:
        return False
    is_note = any(entry.role is Role.NOTE and entry.is_clear for entry in row.entries)
    if is_note and not row.prices[-1].is_negative:
        return False
    if row.entries[0].is_clear and row.entries[0].role in SUM_ROLES and len(row.prices) == 1:
        return False
    price = row.prices[-1]
    multiplication = _MULTIPLICATION.search(row.text)
    is_unit_price = (
        (multiplication is not None and multiplication.end() == price.start and not read_name(row))
        or row.text[: price.start].rstrip(" $€£").endswith("@")
        or re.match(r"(?i)[ $€£]*(?:[A-Z]{3})?/", row.text[price.end :])
        or re.match(r" ?(?:l|(?i:gal))$", row.text[price.end :])
    )
    return price.value > 0 and not is_unit_price and count_letters(row.text[price.end :]) <= 6


def _select_price_column(rows: Sequence[Row]) -> list[Row]:
    """Drop rows whose last number ends far from the others': it is a size or a unit price."""
    if not rows:
        return []
    column_right = median_high(row.prices[-1].cell.right for row in rows)
    table_width = column_right - min(row.line.left for row in rows)
    is_columnar = sum(len(row.line.cells) > 1 for row in rows) * 2 >= len(rows)
    limit = column_right - MAX_COLUMN_OFFSET * table_width
    return [row for row in rows if not is_columnar or row.prices[-1].cell.right >= limit]


def _list_neighbours(row: Row, unpriced_rows: dict[int, Row], step: int) -> list[Row]:
    """Return the unpriced rows next to `row` in the direction of `step`, the nearest first."""
    neighbours: list[Row] = []
    while len(neighbours) < NAME_SEARCH_ROW_COUNT:
        index = row.index + step * (len(neighbours) + 1)
        if index not in unpriced_rows:
            break
        neighbours.append(unpriced_rows[index])
    return neighbours


def _select_named(rows: Sequence[Row]) -> list[Row]:
    """Return the rows that only name something. One with a zero price is an item of its own."""
    return [
        row
        for row in rows
        if read_name(row)
        and not is_boilerplate(row)
        and not row.label.has(Concept.NOTE)
        and all(p.value for p in row.prices[-1:])
    ]


def _is_name_a_code(row: Row) -> bool:
    """Return whether `row` is like "SR 2 6.10 12.20": a tax code or unit among number columns."""
    name = read_name(row)
    return name.isupper() and count_letters(name) <= MAX_CODE_LETTERS and len(row.prices) > 1


def _choose_name(names: Sequence[str]) -> str:
    """Return the nearest of `names` that is words rather than an article code."""
    wordy = (name for name in names if count_letters(name) > 2 * sum(map(str.isdigit, name)) + 2)
    return next(wordy, max(names, key=count_letters, default=""))


def _read_signed_value(row: Row) -> Decimal:
    entry = row.entries[-1]
    is_discount = entry.amount.is_negative or (entry.role is Role.DISCOUNT and entry.is_clear)
    return -entry.value if is_discount else entry.value
