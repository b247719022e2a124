"""Detects how a receipt writes its prices, and repairs the usual OCR slips in them."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from sliprow.extraction.layout import Line
from sliprow.extraction.receipt.locale_facts import groups_digits_with_spaces

# Table, order and till numbers also end lines, but never outnumber real prices by more than this.
MAX_INTEGERS_PER_PRICE = 8

_TYPOGRAPHIC_VARIANTS = str.maketrans(
    "０１２３４５６７８９，．：％（）－−–￥×＠’\u00a0\u202f", "0123456789,.:%()---¥x@'  "
)
_DIGIT_LOOKALIKES = str.maketrans("OoDCQUIlBS", "0000001185")
# "1,4D", "B.80", "RMO.00"
_MISREAD_AMOUNT = re.compile(
    r"(?:(?<![A-Za-z])|(?<=RM))(?=[\w.,]{0,6}\d)"
    r"[\dOoDIlB][\dOoDIlBS]{0,3}[.,][\dOoDCQUIlBS]{2}(?![a-z\d])"
)
# "S12.00" for dollars, "E5.99" and "f5.99" for pounds. The currency is read from the raw text.
_MISREAD_SIGN = re.compile(r"(?<!\S)[SEf](?=\d+\.\d\d$)")
# "75,-" and "450/-" for whole amounts
_DASH_DECIMALS = re.compile(r"(?<=\d)[.,:] ?-{1,2}(?!\d)|(?<=\d)/[-=]")
# "24. 75"
_SPACED_DECIMALS = re.compile(r"(?<![\d.,])(\d[\d.,]*?) ?([.,]) ?(\d{2,3})(?=\D{0,5}$)")
# "16 85" or "78-10" alone in a column
_LOST_SEPARATOR = re.compile(r"^(\D{0,3}\d{1,4})[ -](\d\d)$")
# "38,"
_LOST_DECIMALS = re.compile(r"(?<![\d.,])(\d{1,4}[.,])$")
# "3,0" in the last column
_LOST_LAST_DIGIT = re.compile(r"^(\d{1,4}[.,]\d)(?=(?: [A-Z]| ?€)?$)")
# "1 249,47"
_SPACED_GROUPS = re.compile(
    r"(?<![\d.,])(?<![^\W\d]{2})\d{1,3}(?: \d{3})+(?=(?:[.,]\d{2,3})?\D{0,6}$)"
)
# "10 000" alone in a column
_SPACED_INTEGER = re.compile(r"(?:\D{1,3} ?)?\d{1,3} \d\d0")
# "890 C00"
_NUMBERED_TAX_CODE = re.compile(r" [A-E]00$")
# "3.480" for "3.48 O", in the last column
_JOINED_TAX_CODE = re.compile(r"(\d{1,3}([.,])\d\d)\d\d?")
_DECIMAL_SEPARATOR = re.compile(r"\d([.,])\d\d(?![\d.,])")
# A number may be followed by a currency or a tax code, which some tills print as a digit.
_LINE_END_NUMBER = re.compile(
    r"(?<![\d/:.,-])\d[\d.,']*?(?:[.,](\d{1,3})(?: \d\d?)?)?(?: ?[^\d%]{1,4})?$"
)


@dataclass(frozen=True, slots=True)
class NumberFormat:
    decimal_count: int
    groups_with_spaces: bool
    decimal_separator: str = "."


def detect_number_format(
    lines: Sequence[Line], currency_decimal_count: int, country: str
) -> NumberFormat:
    """Choose the decimal count by the numbers that end lines: tills often omit unused decimals."""
    matches = (_LINE_END_NUMBER.search(_repair_digits(line.text)) for line in lines)
    counts = Counter(len(match[1] or "") for match in matches if match)
    # Where cents are in use, three decimals are more often litres or kilograms than thousands.
    thousands_count = counts[3] * (0.5 if currency_decimal_count == 2 else 2)
    if currency_decimal_count == 3 and counts[3] >= counts[2]:
        decimal_count = 3
    elif counts[1] > max(counts[2], counts[3], 1):
        decimal_count = 1
    elif counts[2] >= max(thousands_count, 1) and counts[2] * MAX_INTEGERS_PER_PRICE >= counts[0]:
        decimal_count = 2
    else:
        decimal_count = 0
    separators = Counter(_DECIMAL_SEPARATOR.findall(" ".join(line.text for line in lines)))
    separator = "," if separators[","] > separators["."] else "."
    return NumberFormat(decimal_count, groups_digits_with_spaces(country), separator)


def repair_cells(line: Line, number_format: NumberFormat) -> list[str]:
    """Return the text of each cell, with each amount as one run of digits and separators."""
    texts = [_NUMBERED_TAX_CODE.sub("", _repair_digits(cell.text)) for cell in line.cells]
    if number_format.decimal_count == 2 and len(texts) > 1:
        texts[1:] = [
            _LOST_DECIMALS.sub(r"\g<1>00", _LOST_SEPARATOR.sub(r"\1.\2", text))
            for text in texts[1:]
        ]
        texts[-1] = _LOST_LAST_DIGIT.sub(r"\g<1>0", texts[-1])
        joined = _JOINED_TAX_CODE.fullmatch(texts[-1])
        if joined and joined[2] == number_format.decimal_separator:
            texts[-1] = joined[1]
    return [_join_digit_groups(text, number_format) for text in texts]


def _join_digit_groups(text: str, number_format: NumberFormat) -> str:
    if number_format.groups_with_spaces or _SPACED_INTEGER.fullmatch(text):
        return _SPACED_GROUPS.sub(lambda match: match[0].replace(" ", "'"), text)
    return text


def _repair_digits(text: str) -> str:
    text = text.translate(_TYPOGRAPHIC_VARIANTS)
    if not any(map(str.isdigit, text)):
        return text
    text = _MISREAD_SIGN.sub("$", _DASH_DECIMALS.sub(".00", text))
    text = _MISREAD_AMOUNT.sub(lambda match: match[0].translate(_DIGIT_LOOKALIKES), text)
    return _SPACED_DECIMALS.sub(r"\1\2\3", text)
