"""Reads an item's count or weight."""

import re
from collections.abc import Sequence
from decimal import Decimal

from sliprow.extraction.receipt.amounts import Amount
from sliprow.extraction.receipt.rows import Row

PRODUCT_TOLERANCE = Decimal("0.015")

QUANTITY = r"(\d{1,3}(?:[.,]\d{1,3})?)"
UNIT = r"(?i:kg|g|[l1i]bs?|l|pcs?|pk|pkt|ea|each|stk?|un|und|unit|qty|x|[个個点份件瓶杯コ])"
LEADING_QUANTITY = re.compile(
    r"^(\d{1,2}(?:[.,]\d{1,3})?)(?: ?(?:[xX*]|QTY) |[xX*](?=[A-Z])| (?=\S))"
)
TRAILING_QUANTITY = re.compile(r" \(?[xX] ?(\d{1,2})\)?(?= |$)")
_QUANTITY_CELL = re.compile(r"[1-9](?:,00)?")
_QUANTITY_IN_TEXT = re.compile(rf"(?<![\d.,]){QUANTITY}(?!\d)")


def read_quantity(row: Row, adjacent_rows: Sequence[Row]) -> Decimal:
    """Prefer the factor that gives the line's total, on its row or on an adjacent one."""
    line_total = row.prices[-1]
    for candidate in (row, *adjacent_rows):
        quantity = _find_factor(candidate, line_total)
        if quantity:
            return quantity
    before_total = row.text[: line_total.start]
    match = LEADING_QUANTITY.match(before_total) or TRAILING_QUANTITY.search(before_total)
    if match:
        return _parse_quantity(match[1]) or Decimal(1)
    column = [cell.text for cell in row.line.cells[1:-1] if _QUANTITY_CELL.fullmatch(cell.text)]
    return _parse_quantity(column[0]) if column else Decimal(1)


def _parse_quantity(text: str) -> Decimal:
    return Decimal(text.replace(",", "."))


def _find_factor(row: Row, line_total: Amount) -> Decimal | None:
    unit_prices = [number for number in row.numbers if number is not line_total]
    total_start = line_total.start if line_total in row.numbers else None
    # In "2 x 1.50" either number is a factor of 3.00; the price is the well-formed, later one.
    unit_prices.sort(key=lambda number: (number.is_well_formed, number.start), reverse=True)
    for unit_price in unit_prices:
        for match in _QUANTITY_IN_TEXT.finditer(row.text):
            quantity = _parse_quantity(match[1])
            error = abs(quantity * unit_price.value - line_total.value)
            if match.start() not in (unit_price.start, total_start) and error <= PRODUCT_TOLERANCE:
                return quantity
    return None
