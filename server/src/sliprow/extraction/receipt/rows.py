"""Pairs each amount with its label."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sliprow.extraction.layout import Line
from sliprow.extraction.receipt.amounts import Amount, read_amounts
from sliprow.extraction.receipt.currency_signs import remove_currency_signs
from sliprow.extraction.receipt.number_format import NumberFormat
from sliprow.extraction.receipt.roles import Role, classify_label
from sliprow.extraction.receipt.text import count_letters
from sliprow.extraction.receipt.vocabulary import Concept, Label, Vocabulary

# A label with less coverage may be an item's name: "Birthday card", "Total care mouthwash".
MIN_CLEAR_COVERAGE = 0.6
MAX_SIGN_LETTERS = 3


@dataclass(frozen=True, slots=True)
class Entry:
    """A label and the prices that follow it on one row. The last price is its amount."""

    row_index: int
    label: Label
    role: Role
    prices: tuple[Amount, ...]

    @property
    def amount(self) -> Amount:
        return self.prices[-1]

    @property
    def value(self) -> Decimal:
        return self.amount.value

    @property
    def is_clear(self) -> bool:
        return self.role is not Role.UNKNOWN and self.label.coverage >= MIN_CLEAR_COVERAGE


@dataclass(frozen=True, slots=True)
class Row:
    """A line with its repaired text, its terms, all its numbers and its labelled prices."""

    index: int
    line: Line
    text: str
    label: Label
    numbers: tuple[Amount, ...]
    entries: tuple[Entry, ...]

    @property
    def prices(self) -> list[Amount]:
        return [price for entry in self.entries for price in entry.prices]

    @property
    def is_priced(self) -> bool:
        """A whole number right after words is more often a branch or a postal code than a price."""
        return any(
            not self.text[price.start : price.end].isdigit()
            or (len(self.line.cells) > 1 and count_letters(price.cell.text) <= MAX_SIGN_LETTERS)
            for price in self.prices
        )


def read_rows(
    lines: Sequence[Line], vocabulary: Vocabulary, number_format: NumberFormat
) -> list[Row]:
    return [_read_row(index, line, vocabulary, number_format) for index, line in enumerate(lines)]


def list_entries(rows: Sequence[Row]) -> list[Entry]:
    return [entry for row in rows for entry in row.entries]


def _read_row(index: int, line: Line, vocabulary: Vocabulary, number_format: NumberFormat) -> Row:
    text, numbers = read_amounts(line, number_format)
    label = vocabulary.read_label(remove_currency_signs(text))
    prices = [number for number in numbers if number.is_well_formed]
    if not prices and numbers and _is_unformatted_total(text, numbers[-1], label):
        prices = numbers[-1:]
    entries = _split_entries(index, text, prices, vocabulary)
    return Row(index, line, text, label, tuple(numbers), tuple(entries))


def _is_unformatted_total(text: str, number: Amount, label: Label) -> bool:
    """Return whether the row is like "TOTAL 250" on a receipt whose other prices have decimals."""
    return (
        label.coverage >= 0.8
        and count_letters(remove_currency_signs(text[number.end :])) == 0
        and classify_label(label) in (Role.TOTAL, Role.PAYMENT, Role.CHANGE)
        and label.has(Concept.TOTAL, Concept.DUE, Concept.CASH, Concept.CHANGE)
    )


def _split_entries(
    row_index: int, text: str, prices: Sequence[Amount], vocabulary: Vocabulary
) -> list[Entry]:
    """Start a new entry at each label: "Cash 20.00 Change 3.10" has two, "VAT 10.00 2.00" one."""
    entries: list[Entry] = []
    label_start = 0
    for price in prices:
        label_text = text[label_start : price.start]
        label = _read_nearest_label(label_text, vocabulary)
        role = classify_label(label)
        if role is Role.COUNT and label.has(Concept.TOTAL) and re.search(r"\d", label_text):
            # In "Total items 3 47.70" the count comes first, so the price is their sum.
            role = Role.SUBTOTAL
        label_start = price.end
        if entries and role is Role.UNKNOWN:
            last = entries.pop()
            entries.append(Entry(row_index, last.label, last.role, (*last.prices, price)))
        else:
            entries.append(Entry(row_index, label, role, (price,)))
    if entries and prices[0].start <= 1 and len(entries[0].prices) == 1:
        # Some tills print the amount first: "0.71 VAT 10% 7.80".
        label = vocabulary.read_label(text[prices[0].end :])
        role = classify_label(label)
        if role is Role.TAX or (role is Role.TOTAL and label.coverage == 1 and len(prices) == 1):
            return [Entry(row_index, label, role, tuple(prices))]
    return entries


def _read_nearest_label(text: str, vocabulary: Vocabulary) -> Label:
    """Read the label at the end of `text`, so that "Items: 3 Total" is a total, not a count."""
    text = remove_currency_signs(text)
    label = vocabulary.read_label(text, allow_misreadings=True)
    if label.has(Concept.COUNT):
        last_part = vocabulary.read_label(re.split(r"\d", text)[-1], allow_misreadings=True)
        if classify_label(last_part) not in (Role.UNKNOWN, Role.COUNT):
            return last_part
    return label
