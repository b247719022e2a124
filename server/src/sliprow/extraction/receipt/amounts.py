"""Reads amounts of money in the number format of one receipt."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sliprow.extraction.layout import Cell, Line
from sliprow.extraction.receipt.locale_facts import groups_digits_with_spaces
from sliprow.extraction.receipt.text import CJK_RANGE

MAX_INTEGER_DIGITS = 9
# Table, order and till numbers also end lines, but never outnumber real prices by more than this.
MAX_INTEGERS_PER_PRICE = 8


@dataclass(frozen=True, slots=True)
class NumberFormat:
    decimal_count: int
    groups_with_spaces: bool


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


_FULL_WIDTH = str.maketrans("０１２３４５６７８９，．：％（）－−–￥×＠’", "0123456789,.:%()---¥x@'")
_DIGIT_LOOKALIKES = str.maketrans("OoDCQUIlBS", "0000001185")
_MISREAD_AMOUNT = re.compile(
    r"(?:(?<![A-Za-z])|(?<=RM))(?=[\w.,]{0,6}\d)[\dOoDIlB]{1,4}[.,][\dOoDCQUIlBS]{2}(?![a-z\d])"
)
_SPACED_DECIMALS = re.compile(r"(?<![\d.,])(\d[\d.,]*?) ?([.,]) ?(\d{2,3})(?=\D{0,5}$)")
_LOST_SEPARATOR = re.compile(r"^(\D{0,3}\d{1,4})[ -](\d\d)$")
_LOST_DECIMALS = re.compile(r"(?<![\d.,])(\d{1,4}[.,])$")
_DASH_DECIMALS = re.compile(r"(?<=\d)[.,:] ?-{1,2}(?!\d)|(?<=\d)/[-=]")
_SPACED_GROUPS = re.compile(
    r"(?<![\d.,])(?<![^\W\d]{2})\d{1,3}(?: \d{3})+(?=(?:[.,]\d{2,3})?\D{0,6}$)"
)
_SPACED_INTEGER = re.compile(r"(?:\D{1,3} ?)?\d{1,3} \d\d0")
_NUMBER = re.compile(r"(?<![\d])(?:\d+(?:[.,']\d+)*|(?<![\w.])\.\d\d(?!\d))")
_NOT_MONEY_BEFORE = re.compile(r"(?:\d[/:-]|#|(?<![A-Za-z])[Nn][Oo°º][.: ]{0,3})$")
_NOT_MONEY_AFTER = re.compile(
    r"[/:-]\d| ?%(?! ?\d+(?:[.,]\d)?$)|%|(?i: ?(?:kg|gm?|ml|cl|lt?r|cm|mm|oz|lbs?|pcs?|[ap]m|uhr)\b)|[a-z]{4}|[年月日点個个件]"
)
_MINUS_BEFORE = re.compile(r"(?:^|[^\w-]|(?<=[A-Z]{2}))(?:[-~](?:[^\w ]|[A-Z]{1,3} ?)?|^- |[▲△])$")
_SIGN_BEFORE = re.compile(r"(?:[$€£¥₡-₿฿]|\b(?:Rs|Rp|RM|RP|RS)\.?) ?$")
_LETTER_BEFORE = re.compile(rf"[^\W\d{CJK_RANGE}]$")
# A number may be followed by a currency or a tax code, which some tills print as a digit.
_LINE_END_NUMBER = re.compile(
    r"(?<![\d/:.,-])\d[\d.,']*?(?:[.,](\d{1,3})(?: \d\d?)?)?(?: ?[^\d%]{1,4})?$"
)
_TAX_CODE = re.compile(r" [A-E]00$")


def detect_number_format(
    lines: Sequence[Line], currency_decimal_count: int, country: str
) -> NumberFormat:
    """Choose the decimal count by the numbers that end lines: tills often omit unused decimals."""
    counts = Counter(_count_last_decimals(repair_numbers(line.text)) for line in lines)
    # Where cents are in use, three decimals are more often litres or kilograms than thousands.
    three_decimal_weight = 0.5 if currency_decimal_count == 2 else 2
    if currency_decimal_count == 3 and counts[3] >= counts[2]:
        decimal_count = 3
    elif counts[1] > max(counts[2], counts[3], 1):
        decimal_count = 1
    elif (
        counts[2] > three_decimal_weight * counts[3]
        and counts[2] * MAX_INTEGERS_PER_PRICE >= counts[0]
    ):
        decimal_count = 2
    else:
        decimal_count = 0
    return NumberFormat(decimal_count, groups_digits_with_spaces(country))


def _count_last_decimals(text: str) -> int | None:
    """Return how many digits follow the last separator of the number that ends `text`."""
    match = _LINE_END_NUMBER.search(text)
    return len(match[1] or "") if match else None


def repair_numbers(text: str) -> str:
    """Undo the usual OCR slips in amounts: "1,4D", "24. 75", full-width digits."""
    text = _DASH_DECIMALS.sub(".00", text.translate(_FULL_WIDTH))
    text = _MISREAD_AMOUNT.sub(lambda match: match[0].translate(_DIGIT_LOOKALIKES), text)
    return _SPACED_DECIMALS.sub(r"\1\2\3", text)


def read_amounts(line: Line, number_format: NumberFormat) -> tuple[str, list[Amount]]:
    """Return the repaired text of `line` and the numbers in it that can be money."""
    cell_texts = [_repair_cell(cell, line, number_format) for cell in line.cells]
    text = " ".join(cell_texts)
    cells = [cell for cell, part in zip(line.cells, cell_texts, strict=True) for _ in part + " "]
    amounts = [
        _read_amount(match, cells[match.start()], number_format) for match in _NUMBER.finditer(text)
    ]
    return text, [amount for amount in amounts if amount]


def parse_number(text: str, decimal_count: int) -> tuple[Decimal, int] | None:
    """Return the value of `text` and its number of decimals, or None if it is not a number."""
    *groups, last = re.split(r"[.,']", text)
    separators = re.findall(r"[.,']", text)
    is_last_a_group = not groups or (
        len(last) == 3
        and decimal_count != 3
        and groups[0] not in ("", "0")
        and len(groups[0]) <= 3
        and len(set(separators)) == 1
    )
    groups, fraction = ([*groups, last], "") if is_last_a_group else (groups, last)
    # Indian grouping has pairs of digits before the last three: 1,23,456.
    is_grouped_correctly = len(groups) == 1 or (
        len(groups[0]) <= 3 and len(groups[-1]) == 3 and all(len(g) in (2, 3) for g in groups[1:])
    )
    digits = "".join(groups)
    if not is_grouped_correctly or len(digits) > MAX_INTEGER_DIGITS or len(fraction) > 4:
        return None
    return Decimal(f"{digits or 0}.{fraction or 0}"), len(fraction)


def _repair_cell(cell: Cell, line: Line, number_format: NumberFormat) -> str:
    text = _TAX_CODE.sub("", repair_numbers(cell.text))
    if number_format.decimal_count == 2 and cell is not line.cells[0]:
        text = _LOST_DECIMALS.sub(r"\g<1>00", _LOST_SEPARATOR.sub(r"\1.\2", text))
    if number_format.groups_with_spaces or _SPACED_INTEGER.fullmatch(text):
        text = _SPACED_GROUPS.sub(lambda match: match[0].replace(" ", "'"), text)
    return text


def _read_amount(match: re.Match[str], cell: Cell, number_format: NumberFormat) -> Amount | None:
    before, after = match.string[: match.start()], match.string[match.end() :]
    number = parse_number(match[0], number_format.decimal_count)
    if not number or _NOT_MONEY_AFTER.match(after) or _NOT_MONEY_BEFORE.search(before):
        return None
    value, fraction_length = number
    has_sign = bool(_SIGN_BEFORE.search(before))
    if (
        match[0].isdigit()
        and not has_sign
        and (_is_code(match[0]) or _LETTER_BEFORE.search(before))
    ):
        return None
    is_unit_price = number_format.decimal_count == 2 and re.fullmatch(r"\d\.\d{3}", match[0])
    is_well_formed = (
        (has_sign and not is_unit_price)
        or fraction_length == 2
        or (fraction_length == number_format.decimal_count and not match[0].isdigit())
        or (number_format.decimal_count == 0 and _is_line_end(after))
    )
    is_negative = bool(
        _MINUS_BEFORE.search(before)
        or re.match(r"-(?![\w-]{2})", after)
        or (re.search(r"\([^\w ]?$", before) and after.startswith(")"))
    )
    return Amount(value, is_negative, is_well_formed, match.start(), match.end(), cell)


def _is_line_end(after: str) -> bool:
    return len(after.strip()) <= 3 and not any(map(str.isdigit, after))


def _is_code(digits: str) -> bool:
    return len(digits) > 7 or (len(digits) > 1 and digits.startswith("0"))


def format_amount(value: Decimal, decimal_count: int) -> str:
    """Format `value` with `decimal_count` decimals, or more if that would round it."""
    exponent = value.normalize().as_tuple().exponent
    return f"{value:.{max(decimal_count, -int(exponent))}f}"
