"""The evidence for and against each amount being the total."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from sliprow.extraction.receipt.arithmetic import (
    Step,
    find_net_payments,
    find_remainders,
    find_steps,
    find_tax_splits,
)
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Entry, list_entries
from sliprow.extraction.receipt.sections import Sections
from sliprow.extraction.receipt.vocabulary import Concept

# "Five star dine-in total" is a total; a sentence that mentions the word is not.
MIN_TOTAL_COVERAGE = 0.35
FINAL_ROLES = (Role.TOTAL, Role.PAYMENT, Role.ROUNDING, Role.UNKNOWN)


class Evidence(Enum):
    LABELLED_DUE = auto()
    LABELLED_TOTAL = auto()
    LABELLED_VAGUELY = auto()
    UNLABELLED = auto()
    EQUALS_PAYMENT = auto()
    EQUALS_PAYMENT_MINUS_CHANGE = auto()
    EQUALS_ITEM_SUM = auto()
    EQUALS_NET_PLUS_TAX = auto()
    FOLLOWS_FROM_ADJUSTMENTS = auto()
    REPEATED = auto()
    ADJUSTED_LATER = auto()
    IS_ADJUSTMENT = auto()
    IS_TENDERED = auto()
    IS_REMAINDER = auto()
    FAR_BELOW_SUBTOTAL = auto()


WEIGHTS = {
    Evidence.LABELLED_DUE: 4.0,
    Evidence.LABELLED_TOTAL: 3.0,
    Evidence.LABELLED_VAGUELY: 1.5,
    Evidence.UNLABELLED: 0.0,
    Evidence.EQUALS_PAYMENT: 2.0,
    Evidence.EQUALS_PAYMENT_MINUS_CHANGE: 3.0,
    Evidence.EQUALS_ITEM_SUM: 1.5,
    Evidence.EQUALS_NET_PLUS_TAX: 1.0,
    Evidence.FOLLOWS_FROM_ADJUSTMENTS: 2.5,
    Evidence.REPEATED: 0.5,
    Evidence.ADJUSTED_LATER: -4.0,
    Evidence.IS_ADJUSTMENT: -3.0,
    Evidence.IS_TENDERED: -2.5,
    Evidence.IS_REMAINDER: -3.0,
    Evidence.FAR_BELOW_SUBTOTAL: -2.5,
}


FIRM_LABELS = frozenset((Evidence.LABELLED_DUE, Evidence.LABELLED_TOTAL))
PAYMENTS = frozenset((Evidence.EQUALS_PAYMENT, Evidence.EQUALS_PAYMENT_MINUS_CHANGE))
SUMS = frozenset(
    (Evidence.EQUALS_ITEM_SUM, Evidence.EQUALS_NET_PLUS_TAX, Evidence.FOLLOWS_FROM_ADJUSTMENTS)
)
CONFIRMATIONS = PAYMENTS | SUMS | {Evidence.REPEATED}


@dataclass(frozen=True, slots=True)
class Candidate:
    """A distinct amount, with the best labelled of the entries that print it."""

    entry: Entry
    evidence: frozenset[Evidence]

    @property
    def value(self) -> Decimal:
        return self.entry.value

    @property
    def score(self) -> float:
        return sum(WEIGHTS[evidence] for evidence in self.evidence)

    @property
    def is_called_total(self) -> bool:
        return not self.evidence.isdisjoint(FIRM_LABELS)

    @property
    def is_paid(self) -> bool:
        return not self.evidence.isdisjoint(PAYMENTS)

    @property
    def is_summed(self) -> bool:
        return not self.evidence.isdisjoint(SUMS)

    @property
    def is_confirmed(self) -> bool:
        return not self.evidence.isdisjoint(CONFIRMATIONS)


@dataclass(frozen=True, slots=True)
class Sums:
    """What the receipt's arithmetic yields, whichever amount is the total."""

    item_sum: Decimal
    largest_subtotal: Decimal
    steps: Sequence[Step]
    net_payments: set[Decimal]
    remainders: set[Decimal]
    gross_amounts: set[Decimal]


def compute_sums(sections: Sections, item_sum: Decimal) -> Sums:
    summary = list_entries(sections.summary)
    gross_amounts = [split.gross for split in find_tax_splits(sections.summary)]
    subtotals = [entry.value for entry in summary if entry.role is Role.SUBTOTAL]
    return Sums(
        item_sum=item_sum,
        largest_subtotal=max(subtotals, default=item_sum),
        steps=find_steps(summary, item_sum),
        net_payments=find_net_payments(summary),
        remainders=find_remainders(summary),
        gross_amounts={*gross_amounts[:1], sum(gross_amounts, Decimal(0))} - {Decimal(0)},
    )


def rank_candidates(entries: Sequence[Entry], sums: Sums) -> list[Candidate]:
    """Return one candidate for each distinct amount of `entries`, the likeliest total first."""
    entries_by_value: dict[Decimal, list[Entry]] = {}
    for entry in entries:
        entries_by_value.setdefault(entry.value, []).append(entry)
    candidates = []
    for value, equal_entries in entries_by_value.items():
        labelled = max(equal_entries, key=lambda entry: WEIGHTS[_read_label_evidence(entry, sums)])
        label = _read_label_evidence(labelled, sums)
        evidence = _collect_arithmetic_evidence(value, equal_entries, label, sums)
        candidates.append(Candidate(labelled, frozenset((label, *evidence))))
    return sorted(candidates, key=lambda item: (item.score, item.value), reverse=True)


def _read_label_evidence(entry: Entry, sums: Sums) -> Evidence:
    label = entry.label
    # "Total includes GST 9.00" is the total if the amount is too large to be the tax or the tip.
    is_oversized = entry.value * 2 > sums.largest_subtotal > 0
    if entry.role in (Role.TAX, Role.TIP) and is_oversized and label.has(Concept.TOTAL):
        return Evidence.LABELLED_TOTAL
    if entry.role is Role.SUBTOTAL and not label.has(Concept.NET):
        return Evidence.LABELLED_VAGUELY
    if entry.role is not Role.TOTAL:
        return Evidence.UNLABELLED
    is_table_row = len({price.value for price in entry.prices}) > 1
    if label.coverage >= MIN_TOTAL_COVERAGE and not is_table_row:
        if label.has(Concept.DUE, Concept.INCLUDED) and entry.value > 0:
            return Evidence.LABELLED_DUE
        if label.has(Concept.TOTAL):
            return Evidence.LABELLED_TOTAL
    return Evidence.LABELLED_VAGUELY if entry.is_clear else Evidence.UNLABELLED


def _collect_arithmetic_evidence(
    value: Decimal, entries: Sequence[Entry], label: Evidence, sums: Sums
) -> set[Evidence]:
    """Return the evidence about `value`, which `entries` print and whose best label is `label`."""
    is_payment = value > 0 and any(entry.role is Role.PAYMENT for entry in entries)
    is_result = any(step.result.value == value for step in sums.steps)
    # The only item's own price is no evidence that it is the sum of the items.
    is_printed_apart = len(entries) > 1 or any(e.role is not Role.UNKNOWN for e in entries)
    is_tendered = label is Evidence.UNLABELLED and any(net < value for net in sums.net_payments)
    findings = {
        Evidence.EQUALS_PAYMENT: is_payment,
        Evidence.EQUALS_PAYMENT_MINUS_CHANGE: value in sums.net_payments,
        Evidence.EQUALS_ITEM_SUM: 0 < value == sums.item_sum and is_printed_apart,
        Evidence.EQUALS_NET_PLUS_TAX: value in sums.gross_amounts,
        Evidence.FOLLOWS_FROM_ADJUSTMENTS: is_result,
        Evidence.REPEATED: len(entries) > 1 and value > 0,
        Evidence.ADJUSTED_LATER: any(
            step.base == value and _ends_in_total(step) for step in sums.steps
        ),
        Evidence.IS_ADJUSTMENT: any(
            entry.value == value for step in sums.steps for entry in step.adjustments
        ),
        Evidence.IS_TENDERED: is_payment and is_tendered,
        Evidence.IS_REMAINDER: value in sums.remainders,
        Evidence.FAR_BELOW_SUBTOTAL: value * 2 < sums.largest_subtotal and not is_result,
    }
    return {evidence for evidence, is_found in findings.items() if is_found}


def _ends_in_total(step: Step) -> bool:
    entry = step.result
    # In South and Southeast Asia "net" is the amount after tax.
    if entry.label.has(Concept.NET) and entry.value > step.base and len(entry.prices) == 1:
        return True
    is_named_total = entry.label.has(Concept.TOTAL) and entry.role is not Role.SUBTOTAL
    return entry.role in FINAL_ROLES or is_named_total
