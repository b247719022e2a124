"""Reads an item's name, which may be above or below its price, or wrap onto another row."""

import re
from collections.abc import Sequence

from sliprow.extraction.layout import Cell
from sliprow.extraction.receipt.currency_signs import remove_currency_signs
from sliprow.extraction.receipt.quantities import (
    LEADING_QUANTITY,
    QUANTITY,
    TRAILING_QUANTITY,
    UNIT,
)
from sliprow.extraction.receipt.rows import MIN_CLEAR_COVERAGE, Row
from sliprow.extraction.receipt.text import count_letters
from sliprow.extraction.receipt.vocabulary import Concept

MIN_NAME_LETTERS = 2

_LEADING_CODE = re.compile(r"^(?:[A-Z] |\d{1,3} (?=\d{5}))?\d{4,}(?:-\d{3,})*[ -]*")
_TRAILING_NOISE = re.compile(
    rf"""
    (?:[ ][\dOoSIlB]{{2,}}|\d\d)\d{{5,}}.*                  # a barcode, perhaps misread
    | \([ ]?\d*[ ]?@.*                                      # "(2 @4.50"
    | [ ]{QUANTITY}[ ]?{UNIT}?[ ]?[xX*@àá](?:[ ].*)?$       # "2 x"
    | [ ][àá]$
    | [ ]%\d*$ | [ ]\d\d?%$                                 # a tax rate
    """,
    re.VERBOSE,
)
_TRAILING_SIGN = re.compile(r"(?: (?:R|Rp|RM|Rs|kr)\.?)?[ *$€£¥₹]*$")
_UNITS = re.compile(rf"(?<![A-Za-z])(?:{UNIT}|(?i:at|for|price))(?![A-Za-z])")
_PADDING = " -*:.#@=$€£¥"
_OPEN_ENDINGS = (",", "&", "+", "/", "-", " with", " and")


def read_name(row: Row) -> str:
    """Return the words of `row` without codes, quantities and prices, or "" if it has none."""
    text = _TRAILING_SIGN.sub("", row.text[: _find_numeric_columns(row)])
    text = TRAILING_QUANTITY.sub("", _remove_flags(text, row))
    text = LEADING_QUANTITY.sub("", _LEADING_CODE.sub("", text))
    name = _TRAILING_NOISE.sub("", _LEADING_CODE.sub("", text)).strip(_PADDING).rstrip("( ")
    letter_count = count_letters(_UNITS.sub("", remove_currency_signs(name)))
    is_name = letter_count >= MIN_NAME_LETTERS and sum(map(str.isdigit, name)) <= 2 * letter_count
    is_reference = row.label.has(Concept.COLUMN) and row.label.coverage > MIN_CLEAR_COVERAGE
    return name if is_name and not is_reference else ""


def read_wrapped_name(row: Row, rows_above: Sequence[Row], rows_below: Sequence[Row]) -> str:
    """Join the name on `row` with the unpriced row above or below that it wraps from or onto."""
    name = read_name(row)
    if rows_above and name[0].islower() and _is_aligned(rows_above[0], row):
        return f"{read_name(rows_above[0])} {name}"
    if rows_below and _is_aligned(row, rows_below[0]) and _is_cut_off(row, rows_below[0]):
        return f"{name} {read_name(rows_below[0])}"
    return name


def _remove_flags(text: str, row: Row) -> str:
    """Remove the tax and department letters that have a column of their own."""
    for cell in row.line.cells:
        is_flag = len(cell.text) <= 2 and cell.text.isalpha() and cell.text.isupper()
        if is_flag and len(text) > 2 * len(cell.text) + 2:
            text = text.removesuffix(f" {cell.text}").removeprefix(f"{cell.text} ")
    return text


def _find_numeric_columns(row: Row) -> int:
    """Return the offset at which the quantity and price columns after the name start."""
    trailing_prices = [price for price in row.prices if price.start > 0]
    if not trailing_prices:
        return 0 if row.prices and count_letters(row.text) < 4 else len(row.text)
    end = trailing_prices[-1].start
    if count_letters(row.text[end:]) > 6:
        return len(row.text)
    for number in reversed(row.numbers):
        is_own_cell = len(number.cell.text) <= number.end - number.start + 2
        gap = remove_currency_signs(row.text[number.end : end])
        if number.end <= end and (number.is_well_formed or is_own_cell) and count_letters(gap) <= 3:
            end = number.start
    return end


def _get_name_cell(row: Row) -> Cell:
    return max(row.line.cells, key=lambda cell: count_letters(cell.text))


def _measure_character_width(cell: Cell) -> float:
    return cell.width / len(cell.text)


def _is_aligned(upper: Row, lower: Row) -> bool:
    """Return whether both names start in one column. Options and notes are indented."""
    upper_cell, lower_cell = _get_name_cell(upper), _get_name_cell(lower)
    character_width = _measure_character_width(upper_cell)
    quantity = LEADING_QUANTITY.match(upper_cell.text)
    name_left = upper_cell.left + (quantity.end() * character_width if quantity else 0)
    is_plain = lower_cell.text[0].isalpha() and lower_cell is lower.line.cells[0]
    return is_plain and abs(lower_cell.left - name_left) < 0.8 * character_width


def _is_cut_off(row: Row, row_below: Row) -> bool:
    """Return whether the next row's first word would not have fitted before the next column."""
    cell = _get_name_cell(row)
    later_cells = [other for other in row.line.cells if other.left > cell.left]
    word_width = (len(row_below.text.split()[0]) + 2) * _measure_character_width(cell)
    is_full = bool(later_cells) and cell.right + word_width > later_cells[0].left
    return cell.text.endswith(_OPEN_ENDINGS) or (
        is_full and not row_below.numbers and not row_below.label.concepts
    )
