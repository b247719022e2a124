"""Reads the item table into purchases, each with a name, a quantity and an amount."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sliprow.extraction.receipt.amounts import Amount
from sliprow.extraction.receipt.currency_signs import remove_currency_signs
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.sections import Sections, is_boilerplate, is_table_heading
from sliprow.extraction.receipt.text import count_letters
from sliprow.extraction.receipt.vocabulary import Concept

MIN_NAME_LETTERS = 2
PRODUCT_TOLERANCE = Decimal("0.015")

_QUANTITY = r"(\d{1,3}(?:[.,]\d{1,3})?)"
_UNIT = r"(?i:kg|g|lbs?|l|pcs?|pk|pkt|ea|each|stk?|un|und|unit|x)"
_MULTIPLICATION = re.compile(rf"(?<![\w.,]){_QUANTITY} ?(?:{_UNIT}\.? ?)?[xX*@à] ?\D{{0,4}}(?=\d)")
_LEADING_QUANTITY = re.compile(r"^(\d{1,2}(?:[.,]\d{1,3})?)(?: ?[xX*] |[xX*](?=[A-Z])| (?=\S))")
_LEADING_CODE = re.compile(r"^(?:[A-Z] )?\d{4,}[ -]*")
_TRAILING_NOISE = re.compile(
    rf"(?: \d{{7,}}.*|\( ?\d* ?@.*| {_QUANTITY} ?{_UNIT}? ?[xX*@à]|[ @*:=($€£¥.-])+$"
)
_UNITS = re.compile(rf"(?<![A-Za-z]){_UNIT}(?![A-Za-z])")


@dataclass(frozen=True, slots=True)
class Purchase:
    name: str
    quantity: Decimal
    value: Decimal
    row: Row


def read_purchases(sections: Sections) -> list[Purchase]:
    rows = [*sections.header[-2:], *sections.table]
    priced_indexes = [
        index
        for index, row in enumerate(rows)
        if index >= len(rows) - len(sections.table) and _has_line_total(row)
    ]
    are_names_above = bool(priced_indexes) and _find_name_row(rows, priced_indexes[0], -1)
    return [_read_purchase(rows, index, -1 if are_names_above else 1) for index in priced_indexes]


def _has_line_total(row: Row) -> bool:
    """Return whether `row` ends with a charge, unlike "2 x 0.69" or "was 5.99"."""
    if not row.entries or any(entry.role is Role.NOTE and entry.is_clear for entry in row.entries):
        return False
    price = row.prices[-1]
    multiplication = _MULTIPLICATION.search(row.text)
    is_unit_price = (
        (multiplication is not None and multiplication.end() == price.start and not _read_name(row))
        or row.text[: price.start].rstrip(" $€£").endswith("@")
        or row.text[price.end :].lstrip(" $€£").startswith(("/", "EUR/"))
    )
    return price.value > 0 and not is_unit_price and count_letters(row.text[price.end :]) <= 6


def _read_purchase(rows: Sequence[Row], index: int, name_direction: int) -> Purchase:
    row = rows[index]
    entry = row.entries[-1]
    name = _read_name(row)
    if not name:
        name_row = _find_name_row(rows, index, name_direction) or _find_name_row(
            rows, index, -name_direction
        )
        name = _read_name(name_row) if name_row else ""
    is_discount = entry.amount.is_negative or (entry.role is Role.DISCOUNT and entry.is_clear)
    value = -entry.value if is_discount else entry.value
    return Purchase(name, _read_quantity(rows, index), value, row)


def _find_name_row(rows: Sequence[Row], index: int, direction: int) -> Row | None:
    """Return the row with the most letters among the next two in `direction` that lack a total."""
    candidates = []
    for neighbour_index in (index + direction, index + 2 * direction):
        if not 0 <= neighbour_index < len(rows):
            break
        neighbour = rows[neighbour_index]
        if _has_line_total(neighbour) or is_table_heading(neighbour):
            break
        if _read_name(neighbour) and not is_boilerplate(neighbour):
            candidates.append(neighbour)
    return max(candidates, key=lambda row: count_letters(_read_name(row)), default=None)


def _read_name(row: Row) -> str:
    """Return the words of `row` without codes, quantities and prices, or "" if it has none."""
    text = row.text[: _find_numeric_columns(row)]
    text = _LEADING_QUANTITY.sub("", _LEADING_CODE.sub("", text))
    name = _TRAILING_NOISE.sub("", _LEADING_CODE.sub("", text)).strip(" -*:.#")
    letter_count = count_letters(_UNITS.sub("", remove_currency_signs(name)))
    digit_count = sum(map(str.isdigit, name))
    is_reference = row.label.has(Concept.COLUMN) and row.label.coverage > 0.6
    is_name = letter_count >= MIN_NAME_LETTERS and digit_count <= 2 * letter_count
    return name if is_name and not is_reference else ""


def _find_numeric_columns(row: Row) -> int:
    """Return the offset at which the quantity and price columns after the name start."""
    trailing_prices = [price for price in row.prices if price.start > 0]
    if not trailing_prices:
        return 0 if row.prices and count_letters(row.text) < 4 else len(row.text)
    end = trailing_prices[-1].start
    for number in reversed(row.numbers):
        is_column = number.is_well_formed or number.cell.text[:1].isdigit()
        is_own_cell = (
            number.is_well_formed or len(number.cell.text) <= number.end - number.start + 2
        )
        gap = remove_currency_signs(row.text[number.end : end])
        if number.end <= end and is_column and is_own_cell and count_letters(gap) <= 2:
            end = number.start
    return end


def _read_quantity(rows: Sequence[Row], index: int) -> Decimal:
    """Prefer the factor that gives the line's total, on its row or on an adjacent one."""
    row = rows[index]
    adjacent = [
        other for other in rows[max(index - 1, 0) : index + 2] if not _has_line_total(other)
    ]
    for candidate in (row, *adjacent):
        quantity = _find_factor(candidate, row.prices[-1])
        if quantity:
            return quantity
    leading = _LEADING_QUANTITY.match(row.text)
    return (leading and Decimal(leading[1].replace(",", "."))) or Decimal(1)


def _find_factor(row: Row, line_total: Amount) -> Decimal | None:
    for unit_price in row.numbers:
        for match in re.finditer(rf"(?<![\d.,]){_QUANTITY}(?!\d)", row.text):
            quantity = Decimal(match[1].replace(",", "."))
            is_distinct = unit_price is not line_total and match.start() != unit_price.start
            is_ordered = match.start() < unit_price.start or unit_price.is_well_formed
            error = abs(quantity * unit_price.value - line_total.value)
            if is_distinct and is_ordered and unit_price.value != 1 and error <= PRODUCT_TOLERANCE:
                return quantity
    return None
