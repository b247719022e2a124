"""Finds the numbers in a line that can be money."""

import re
from dataclasses import dataclass
from decimal import Decimal

from sliprow.extraction.layout import Cell, Line
from sliprow.extraction.receipt.number_format import NumberFormat, repair_cells
from sliprow.extraction.receipt.text import CJK_RANGE

MAX_INTEGER_DIGITS = 9
MAX_UNGROUPED_DIGITS = 7
MAX_DECIMAL_COUNT = 4

_NUMBER = re.compile(r"(?<!\d)(?:\d+(?:[.,']\d+)*|(?<![\w.])\.\d\d(?!\d))")
_SEPARATOR = re.compile(r"[.,']")
# The rest of a date, a time or a range; a reference number.
_NOT_MONEY_BEFORE = re.compile(r"(?:\d[/:-]|#|(?<![A-Za-z])[Nn][Oo°º][.: ]{0,3})$")
_NOT_MONEY_AFTER = re.compile(
    r"""
    [/:-]\d                                 # the rest of a date, a time or a range
    | % | [ ]%(?![ ]?\d+(?:[.,]\d)?$)       # a percentage, unless the sign starts one: "4,75 %13"
    | (?i:[ ]?(?:kg|gm|ml|cl|lt?r|cm|mm|oz|lbs?|pcs?|[ap]m|uhr)\b)
    | [ ]?g\b                               # grams, unlike the tax code "G"
    | [a-z]{4}
    | [年月日点個个件]
    """,
    re.VERBOSE,
)
# "-1.00", "-$1.00", "▲100"
_MINUS_BEFORE = re.compile(r"(?:(?:^|[^\w-])[-~][^\w ]?|^- |[▲△])$")
# "-RM 1.00" and "RM-1.00", but only as a column of its own: "COLA-LG 2.50" is not negative.
_NEGATIVE_CELL = re.compile(r"(?:-[A-Za-z]{1,3}\.? ?|[A-Za-z]{1,3}-|- )[\d.,]+")
_MINUS_AFTER = re.compile(r"-(?![\w-]{2})")
_PARENTHESIS_BEFORE = re.compile(r"\([^\w ]?$")
_SIGN_BEFORE = re.compile(r"(?:[$€£¥₡-₿฿]|\b(?:Rs|Rp|RM|RP|RS)\.?) ?$")
_LETTER_BEFORE = re.compile(rf"[^\W\d{CJK_RANGE}]$")
# The end of "Mar14'26" or "March 14,2026"
_DAY_AND_YEAR = re.compile(r"\d\d?(?:'\d\d|,20\d\d)")
_FUEL_PRICE = re.compile(r"\d\.\d{3}")


@dataclass(frozen=True, slots=True)
class Amount:
    """A number at `start:end` of a row's text. A well-formed one has the receipt's price format."""

    value: Decimal
    is_negative: bool
    is_well_formed: bool
    start: int
    end: int
    cell: Cell

    @property
    def signed_value(self) -> Decimal:
        return -self.value if self.is_negative else self.value


def read_amounts(line: Line, number_format: NumberFormat) -> tuple[str, list[Amount]]:
    """Return the repaired text of `line` and the numbers in it that can be money."""
    cell_texts = repair_cells(line, number_format)
    text = " ".join(cell_texts)
    cells_by_offset = [
        cell for cell, part in zip(line.cells, cell_texts, strict=True) for _ in f"{part} "
    ]
    amounts = (
        _read_amount(match, cells_by_offset[match.start()], number_format.decimal_count)
        for match in _NUMBER.finditer(text)
    )
    return text, [amount for amount in amounts if amount]


def parse_number(text: str, decimal_count: int) -> tuple[Decimal, int] | None:
    """Return the value of `text` and its number of decimals, or None if it is not a number.

    "1.250" is 1250, unless `decimal_count`, the receipt's usual number of decimals, is 3.
    """
    *groups, last = _SEPARATOR.split(text)
    is_last_a_group = not groups or (
        len(last) == 3
        and decimal_count != 3
        and groups[0] not in ("", "0")
        and len(groups[0]) <= 3
        and len(set(_SEPARATOR.findall(text))) == 1
    )
    groups, fraction = ([*groups, last], "") if is_last_a_group else (groups, last)
    digits = "".join(groups)
    is_too_long = len(digits) > MAX_INTEGER_DIGITS or len(fraction) > MAX_DECIMAL_COUNT
    if is_too_long or not _is_grouped_correctly(groups):
        return None
    return Decimal(f"{digits or 0}.{fraction or 0}"), len(fraction)


def format_amount(value: Decimal, decimal_count: int) -> str:
    """Format `value` with `decimal_count` decimals, or more if that would round it."""
    exponent = value.normalize().as_tuple().exponent
    return f"{value:.{max(decimal_count, -int(exponent))}f}"


def _is_grouped_correctly(groups: list[str]) -> bool:
    """Indian grouping has pairs of digits before the last three: 1,23,456."""
    first, *others = map(len, groups)
    return not others or (first <= 3 and others[-1] == 3 and set(others) <= {2, 3})


def _read_amount(match: re.Match[str], cell: Cell, decimal_count: int) -> Amount | None:
    text, before, after = match[0], match.string[: match.start()], match.string[match.end() :]
    number = parse_number(text, decimal_count)
    if not number or _NOT_MONEY_AFTER.match(after) or _NOT_MONEY_BEFORE.search(before):
        return None
    has_sign = bool(_SIGN_BEFORE.search(before))
    if (not has_sign and _is_code(text, before)) or _DAY_AND_YEAR.fullmatch(text):
        return None
    value, fraction_length = number
    is_line_end = len(after.strip()) <= 3 and not any(map(str.isdigit, after))
    is_well_formed = (
        fraction_length == 2
        or (fraction_length == decimal_count and not text.isdigit())
        or (decimal_count == 0 and is_line_end)
        or (has_sign and not (decimal_count == 2 and _FUEL_PRICE.fullmatch(text)))
    )
    return Amount(value, _is_negative(before, after, cell), is_well_formed, *match.span(), cell)


def _is_code(text: str, before: str) -> bool:
    """Return whether the integer `text` is a reference, such as "0042", "T12" or a barcode."""
    is_padded = len(text) > 1 and text.startswith("0")
    return text.isdigit() and bool(
        is_padded or len(text) > MAX_UNGROUPED_DIGITS or _LETTER_BEFORE.search(before)
    )


def _is_negative(before: str, after: str, cell: Cell) -> bool:
    is_in_parentheses = after.startswith(")") and _PARENTHESIS_BEFORE.search(before)
    return bool(
        _MINUS_BEFORE.search(before)
        or _MINUS_AFTER.match(after)
        or is_in_parentheses
        or _NEGATIVE_CELL.fullmatch(cell.text)
    )
