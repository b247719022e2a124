"""Finds what a receipt prints that contradicts its likeliest total.

A subtotal whose real total was cut off or misread has as much evidence as a total. Only the rest
of the summary tells them apart.
"""

from collections.abc import Sequence
from decimal import Decimal
from itertools import takewhile

from rapidfuzz.distance import Hamming

from sliprow.extraction.receipt.arithmetic import add_up_summary, is_tax_contained
from sliprow.extraction.receipt.roles import Role, classify_label
from sliprow.extraction.receipt.rows import Entry, Row, list_entries
from sliprow.extraction.receipt.total_evidence import Candidate, Evidence, Sums
from sliprow.extraction.receipt.vocabulary import Concept

MAX_SURCHARGE_FACTOR = Decimal("1.35")
MIN_PAYMENT_SHARE = Decimal("0.25")
# The rows below a total in which an adjustment or a second total still belongs to it.
ADJUSTMENT_ROW_COUNT = 4
NON_TAX_ADJUSTMENT_ROLES = (Role.TIP, Role.FEE, Role.ROUNDING, Role.DISCOUNT)
TAXED_SUMS = (Evidence.FOLLOWS_FROM_ADJUSTMENTS, Evidence.EQUALS_NET_PLUS_TAX)


def has_conflict(
    best: Candidate, others: Sequence[Candidate], summary: Sequence[Row], sums: Sums
) -> bool:
    entries = list_entries(summary)
    if (
        _is_refund(best)
        or Evidence.FAR_BELOW_SUBTOTAL in best.evidence
        or any(other.value in sums.remainders for other in others)
        or _is_other_amount_called_total(best, others)
        or _has_different_reading(best, others, sums)
        or _contradicts_subtotal(best, entries, sums)
        or _is_tip_left_out(best, entries, sums)
    ):
        return True
    return not best.is_paid and (
        _is_only_subtotal(best)
        or _is_other_amount_paid(best, entries, sums)
        or _is_larger_amount_unexplained(best, entries)
        or _is_adjusted_below(best, summary)
        or _is_later_total_unread(best, summary)
    )


def _is_refund(best: Candidate) -> bool:
    """Totals have no sign in the app, so an unchecked refund would be saved as spending."""
    return best.entry.amount.is_negative and best.entry.role is Role.TOTAL


def _is_other_amount_called_total(best: Candidate, others: Sequence[Candidate]) -> bool:
    return not best.is_called_total and any(
        other.is_called_total and other.value * 2 > best.value for other in others
    )


def _has_different_reading(best: Candidate, others: Sequence[Candidate], sums: Sums) -> bool:
    """Return whether a total or card payment differs from `best` by one digit, for no reason."""
    if Evidence.EQUALS_PAYMENT_MINUS_CHANGE in best.evidence or (best.is_paid and best.is_summed):
        return False
    explained = {step.base for step in sums.steps if step.result.value == best.value}
    explained |= {step.result.value for step in sums.steps if step.base == best.value}
    return any(
        (other.is_called_total or other.entry.label.has(Concept.CARD))
        and other.value not in explained
        and _differ_by_one_digit(other.value, best.value)
        for other in others
    )


def _contradicts_subtotal(best: Candidate, entries: Sequence[Entry], sums: Sums) -> bool:
    """A total and its payment are printed alike, so OCR can misread both alike."""
    subtotals = {entry.value for entry in entries if entry.role is Role.SUBTOTAL}
    is_supported = best.is_summed or best.value in subtotals | sums.net_payments
    if is_supported or sums.item_sum not in subtotals:
        return False
    return best.value > 2 * sums.item_sum or any(
        _differ_by_one_digit(value, best.value) for value in add_up_summary(entries, sums.item_sum)
    )


def _differ_by_one_digit(first: Decimal, second: Decimal) -> bool:
    return Hamming.distance(f"{first:.3f}", f"{second:.3f}") == 1


def _is_tip_left_out(best: Candidate, entries: Sequence[Entry], sums: Sums) -> bool:
    last_index = max((entry.row_index for entry in entries if entry.value == best.value), default=0)
    added = [e for step in sums.steps if step.result.value == best.value for e in step.adjustments]
    return any(
        entry.role is Role.TIP and entry.label.coverage == 1 and entry.value > 0
        for entry in entries
        if entry.row_index == last_index + 1 and entry not in added
    )


def _is_only_subtotal(best: Candidate) -> bool:
    is_adjusted = Evidence.FOLLOWS_FROM_ADJUSTMENTS in best.evidence
    return best.entry.role is Role.SUBTOTAL and not is_adjusted


def _is_other_amount_paid(best: Candidate, entries: Sequence[Entry], sums: Sums) -> bool:
    """Return whether the payments give another amount. Cash may exceed it if no change is read."""
    payments = [e for e in entries if e.role is Role.PAYMENT and e.is_clear and e.value > 0]
    paid = sum(payment.value for payment in payments)
    change = max((entry.value for entry in entries if entry.role is Role.CHANGE), default=0)
    is_explained = best.value in (paid, paid - change)
    # A far smaller payment is a partial one, or a stray number on the payment's row.
    if is_explained or paid <= best.value * MIN_PAYMENT_SHARE:
        return False
    is_overpaid_in_cash = paid > best.value and all(
        payment.value % 1 == 0 and not payment.label.has(Concept.CARD) for payment in payments
    )
    return bool(sums.net_payments) or not is_overpaid_in_cash


def _is_larger_amount_unexplained(best: Candidate, entries: Sequence[Entry]) -> bool:
    """Return whether `best` may be the subtotal of a later amount whose surcharge was not read."""
    ignored_roles = (Role.NOTE, Role.PAYMENT, Role.CHANGE) if best.is_called_total else (Role.NOTE,)
    return any(
        best.value < entry.value <= best.value * MAX_SURCHARGE_FACTOR
        for entry in entries
        if entry.row_index > best.entry.row_index and entry.role not in ignored_roles
    )


def _is_adjusted_below(best: Candidate, summary: Sequence[Row]) -> bool:
    return any(
        (entry.role in NON_TAX_ADJUSTMENT_ROLES and entry.is_clear)
        or (entry.role is Role.TAX and not _is_tax_included(entry, best))
        for entry in list_entries(_list_rows_below(best, summary))
        if 0 < entry.value < best.value
    )


def _is_tax_included(tax: Entry, best: Candidate) -> bool:
    return best.is_called_total and (
        not best.evidence.isdisjoint(TAXED_SUMS)
        or best.entry.label.has(Concept.INCLUDED, Concept.DUE)
        or tax.label.has(Concept.INCLUDED, Concept.CONTAINED)
        or len(tax.prices) > 1
        or is_tax_contained(tax.value, best.value)
    )


def _is_later_total_unread(best: Candidate, summary: Sequence[Row]) -> bool:
    return any(
        not row.entries
        and row.label.coverage == 1
        and row.label.has(Concept.TOTAL, Concept.DUE)
        and classify_label(row.label) is Role.TOTAL
        and len(row.line.cells) == 1
        for row in _list_rows_below(best, summary)
    )


def _list_rows_below(best: Candidate, summary: Sequence[Row]) -> list[Row]:
    """Return the rows that may still change `best`, below its last print as a (sub)total."""
    indexes = [
        entry.row_index
        for entry in list_entries(summary)
        if entry.value == best.value and entry.role in (Role.TOTAL, Role.SUBTOTAL)
    ]
    last_index = max([best.entry.row_index, *indexes])
    rows = (row for row in summary if 0 < row.index - last_index <= ADJUSTMENT_ROW_COUNT)
    return list(takewhile(lambda row: not _starts_payment_or_tax_table(row), rows))


def _starts_payment_or_tax_table(row: Row) -> bool:
    is_tax_heading = not row.numbers and row.label.has(Concept.TAX)
    return is_tax_heading or any(entry.role is Role.PAYMENT for entry in row.entries)
