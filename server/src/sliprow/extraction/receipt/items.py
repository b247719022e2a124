"""Chooses the purchases that add up to what the summary says."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import replace
from decimal import Decimal
from itertools import combinations

from sliprow.extraction.fields import LineItem, LineItemsField
from sliprow.extraction.receipt.amounts import format_amount
from sliprow.extraction.receipt.arithmetic import add_up_summary
from sliprow.extraction.receipt.purchases import Purchase
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Row, list_entries
from sliprow.extraction.receipt.text import restore_greek
from sliprow.extraction.receipt.vocabulary import Concept
from sliprow.extraction.text_box import merge_bounding_boxes

SUM_ROLES = (Role.SUBTOTAL, Role.TOTAL)
RECONCILED_CONFIDENCE = 0.9
UNRECONCILED_CONFIDENCE = 0.45
MAX_HEADER_PURCHASES = 6
# With more purchases, some pair matches the difference by chance.
MAX_PURCHASES_FOR_PAIRS = 20


def choose_items(
    purchases: Sequence[Purchase],
    surcharges: Sequence[Purchase],
    expected_sums: Collection[Decimal],
    decimal_count: int,
) -> LineItemsField:
    """Return `purchases` without the few rows, if any, that keep them from an expected sum."""
    if all(purchase.value < 0 for purchase in purchases):
        # A refund: its total is reported without the sign, so its items are too.
        purchases = [replace(purchase, value=-purchase.value) for purchase in purchases]
    purchases = _multiply_unit_prices(purchases, expected_sums)
    full_sum = sum(purchase.value for purchase in purchases)
    excluded = next(
        (
            indexes
            for indexes in _list_exclusions(len(purchases))
            if full_sum - sum(purchases[index].value for index in indexes) in expected_sums
        ),
        None,
    )
    kept = [item for index, item in enumerate(purchases) if index not in (excluded or ())]
    if not kept:
        return LineItemsField()
    left_out = [*(purchases[index] for index in excluded or ()), *surcharges]
    return LineItemsField(
        value=[_convert_to_item(purchase, decimal_count) for purchase in kept],
        alternatives=[_convert_to_item(purchase, decimal_count) for purchase in left_out],
        confidence=UNRECONCILED_CONFIDENCE if excluded is None else RECONCILED_CONFIDENCE,
        bounding_box=merge_bounding_boxes(box for item in kept for box in item.row.line.boxes),
    )


def list_expected_sums(
    summary: Sequence[Row], total: Decimal | None, tax: Decimal, item_sum: Decimal
) -> set[Decimal]:
    """Return the amounts that the items may add up to."""
    entries = list_entries(summary)
    if not total or not entries:
        return set()
    # "Taxable" and small subtotals cover only some of the items.
    sums = {
        entry.value
        for entry in entries
        if entry.role in SUM_ROLES and not entry.label.has(Concept.NET) and entry.value * 2 > total
    }
    has_subtotal = any(entry.role is Role.SUBTOTAL for entry in entries)
    if not has_subtotal and total in add_up_summary(entries, item_sum):
        sums.add(item_sum)
    if any(entry.role is Role.SUBTOTAL and entry.value == item_sum for entry in entries):
        sums.add(item_sum)
    return sums | {total, total - tax}


def _multiply_unit_prices(
    purchases: Sequence[Purchase], expected_sums: Collection[Decimal]
) -> Sequence[Purchase]:
    """Return line totals if the table prints only quantities and unit prices."""
    multiplied = [replace(item, value=item.value * item.quantity) for item in purchases]
    if sum(item.value for item in purchases) in expected_sums:
        return purchases
    return multiplied if sum(item.value for item in multiplied) in expected_sums else purchases


def _list_exclusions(count: int) -> Iterator[Sequence[int]]:
    """Yield the sets of indexes that may not be purchases, the likeliest first."""
    yield ()
    yield from (range(start, count) for start in range(count - 1, (count - 1) // 3, -1))
    yield from (range(end) for end in range(1, min(count // 2 + 1, MAX_HEADER_PURCHASES)))
    if count > 2:
        yield from combinations(range(count), 1)
    if 3 < count <= MAX_PURCHASES_FOR_PAIRS:
        yield from combinations(range(count), 2)


def _convert_to_item(purchase: Purchase, decimal_count: int) -> LineItem:
    return LineItem(
        name=restore_greek(purchase.name),
        qty=float(purchase.quantity),
        amount=format_amount(purchase.value, decimal_count),
    )
