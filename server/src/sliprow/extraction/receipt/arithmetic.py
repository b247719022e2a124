"""The sums that a receipt prints, found from its numbers more than from its labels."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import product, takewhile

from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Entry, Row

MAX_ADJUSTMENT_COUNT = 6
MAX_TAX_RATE = Decimal("0.28")
BASE_ROLES = (Role.SUBTOTAL, Role.TOTAL, Role.COUNT, Role.UNKNOWN)
ADJUSTMENT_ROLES = (Role.TAX, Role.TIP, Role.FEE, Role.DISCOUNT, Role.ROUNDING, Role.UNKNOWN)


@dataclass(frozen=True, slots=True)
class Step:
    """`base`, changed by `adjustments`, equals `result`: subtotal + tax - discount = total."""

    base: Decimal
    adjustments: tuple[Entry, ...]
    result: Entry


@dataclass(frozen=True, slots=True)
class TaxSplit:
    """A row of a tax table: net + tax = gross."""

    tax: Decimal
    gross: Decimal
    row: Row


def find_steps(summary: Sequence[Entry], item_sum: Decimal) -> list[Step]:
    """Return each entry that follows from an earlier one, or from `item_sum`, and those between."""
    bases = [(item_sum, 0)] if item_sum > 0 else []
    bases += [(e.value, index + 1) for index, e in enumerate(summary) if e.role in BASE_ROLES]
    return [step for base, start in bases for step in _follow_base(base, summary[start:])]


def _follow_base(base: Decimal, later_entries: Sequence[Entry]) -> Iterator[Step]:
    adjustments: list[Entry] = []
    for entry in later_entries[: 2 * MAX_ADJUSTMENT_COUNT]:
        if entry.value not in (0, base) and entry.role not in (Role.CHANGE, Role.NOTE):
            used = _find_adjustments(adjustments, entry.value - base)
            if used:
                yield Step(base, used, entry)
        # On curled paper a tax can line up with the label of the total below it.
        is_misplaced = entry.role is Role.TOTAL and entry.value <= base * MAX_TAX_RATE
        if (entry.role in ADJUSTMENT_ROLES or is_misplaced) and 0 < entry.value != base:
            adjustments.append(entry)
        if len(adjustments) > MAX_ADJUSTMENT_COUNT:
            return


def _find_adjustments(entries: Sequence[Entry], difference: Decimal) -> tuple[Entry, ...]:
    """Return those of `entries` that add up to `difference`. Any may be only information."""
    for values in product(*(_list_effects(entry) for entry in entries)):
        if sum(values) == difference:
            return tuple(entry for entry, value in zip(entries, values, strict=True) if value)
    return ()


def _list_effects(entry: Entry) -> tuple[Decimal | int, ...]:
    if entry.role is Role.DISCOUNT or (entry.amount.is_negative and entry.role is not Role.TAX):
        return -entry.value, 0
    if entry.role is Role.ROUNDING:
        return entry.value, -entry.value, 0
    return entry.value, 0


def add_up_summary(summary: Sequence[Entry], item_sum: Decimal) -> list[Decimal]:
    """Return what the total may be: the subtotal or `item_sum`, with and without what follows."""
    roles = [entry.role for entry in summary]
    start = roles.index(Role.SUBTOTAL) if Role.SUBTOTAL in roles else None
    base = item_sum if start is None else summary[start].value
    following = summary if start is None else summary[start + 1 :]
    adjustments = takewhile(
        lambda entry: entry.role in ADJUSTMENT_ROLES and entry.is_clear, following
    )
    adjusted = base + sum(_list_effects(entry)[0] for entry in adjustments)
    return [value for value in dict.fromkeys((adjusted, base)) if value > 0]


def find_net_payments(entries: Sequence[Entry]) -> set[Decimal]:
    """Return what was tendered minus the change, for each payment before a change."""
    net_payments = set()
    for index, change in enumerate(entries):
        if change.role is Role.CHANGE and change.value > 0:
            net_payments |= {
                entry.value - change.value
                for entry in entries[:index]
                if entry.role is Role.PAYMENT or entry is entries[index - 1]
            }
    return {value for value in net_payments if value > 0}


def is_tax_contained(tax: Decimal, gross: Decimal) -> bool:
    """Return whether `tax` is the part of `gross` at a rate that is a multiple of 0.5%."""
    rate = Decimal(round(200 * tax / (gross - tax))) / 200
    half_unit = Decimal("0.5") if tax % 1 == gross % 1 == 0 else Decimal("0.005")
    return abs(gross * rate / (1 + rate) - tax) <= half_unit


def find_remainders(summary: Sequence[Entry]) -> set[Decimal]:
    """Return the amounts that are still due after a partial payment of a total above them."""
    return {
        due.value
        for total, payment, due in zip(summary, summary[1:], summary[2:], strict=False)
        if (total.role, payment.role, due.role) == (Role.TOTAL, Role.PAYMENT, Role.TOTAL)
        and 0 < due.value == total.value - payment.value < total.value
    }


def find_tax_splits(rows: Sequence[Row]) -> list[TaxSplit]:
    splits = []
    for row in rows:
        values = {price.value for price in row.prices}
        pairs = [
            (tax, net + tax)
            for tax, net in product(sorted(values), repeat=2)
            if 0 < tax <= net * MAX_TAX_RATE and net + tax in values
        ]
        if pairs:
            splits.append(TaxSplit(*pairs[0], row))
    return splits
