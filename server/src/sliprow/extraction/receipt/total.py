"""Chooses the total. Labels propose, arithmetic decides, and confidence follows the evidence."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from sliprow.extraction.fields import TextField
from sliprow.extraction.receipt.amounts import format_amount
from sliprow.extraction.receipt.arithmetic import (
    Step,
    find_net_payments,
    find_steps,
    find_tax_splits,
)
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Entry, list_entries
from sliprow.extraction.receipt.sections import Sections
from sliprow.extraction.receipt.vocabulary import Concept

MAX_ALTERNATIVES = 3


class Evidence(Enum):
    LABELLED_DUE = auto()
    LABELLED_TOTAL = auto()
    LABELLED_VAGUELY = auto()
    EQUALS_PAYMENT = auto()
    EQUALS_PAYMENT_MINUS_CHANGE = auto()
    EQUALS_ITEM_SUM = auto()
    EQUALS_NET_PLUS_TAX = auto()
    FOLLOWS_FROM_ADJUSTMENTS = auto()
    REPEATED = auto()
    ADJUSTED_LATER = auto()
    IS_ADJUSTMENT = auto()
    IS_TENDERED = auto()
    BELOW_OTHER_AMOUNTS = auto()


WEIGHTS = {
    Evidence.LABELLED_DUE: 4.0,
    Evidence.LABELLED_TOTAL: 3.0,
    Evidence.LABELLED_VAGUELY: 1.5,
    Evidence.EQUALS_PAYMENT: 2.0,
    Evidence.EQUALS_PAYMENT_MINUS_CHANGE: 3.0,
    Evidence.EQUALS_ITEM_SUM: 1.5,
    Evidence.EQUALS_NET_PLUS_TAX: 1.0,
    Evidence.FOLLOWS_FROM_ADJUSTMENTS: 2.5,
    Evidence.REPEATED: 0.5,
    Evidence.ADJUSTED_LATER: -4.0,
    Evidence.IS_ADJUSTMENT: -3.0,
    Evidence.IS_TENDERED: -2.5,
    Evidence.BELOW_OTHER_AMOUNTS: -2.0,
}
# A total is certain from this score, which a label alone does not reach, and this lead.
CERTAIN_SCORE = 3.5
CERTAIN_LEAD = 1.5


@dataclass(frozen=True, slots=True)
class Candidate:
    entry: Entry
    evidence: frozenset[Evidence]

    @property
    def score(self) -> float:
        return sum(WEIGHTS[evidence] for evidence in self.evidence)


@dataclass(frozen=True, slots=True)
class Sums:
    """What the receipt's arithmetic yields, whichever amount is the total."""

    item_sum: Decimal
    steps: Sequence[Step]
    net_payments: set[Decimal]
    gross_amounts: set[Decimal]
    largest_subtotal: Decimal


def rank_totals(sections: Sections, item_sum: Decimal) -> list[Candidate]:
    """Return one candidate for each distinct amount that may be the total, the best first."""
    entries = list_entries([*sections.header, *sections.table, *sections.summary])
    summary = list_entries(sections.summary)
    gross_amounts = [split.gross for split in find_tax_splits(sections.summary)]
    sums = Sums(
        item_sum=item_sum,
        steps=find_steps(summary, item_sum),
        net_payments=find_net_payments(entries),
        gross_amounts={*gross_amounts[:1], sum(gross_amounts, Decimal(0))} - {Decimal(0)},
        largest_subtotal=max(
            (e.value for e in summary if e.role is Role.SUBTOTAL), default=item_sum
        ),
    )
    entries_by_value: dict[Decimal, list[Entry]] = {}
    for entry in entries:
        entries_by_value.setdefault(entry.value, []).append(entry)
    candidates = [
        Candidate(
            max(same, key=lambda entry: WEIGHTS.get(_read_label_evidence(entry), 0)),  # type: ignore[arg-type]
            frozenset(_collect_evidence(same, sums)),
        )
        for same in entries_by_value.values()
    ]
    return sorted(candidates, key=lambda item: (item.score, item.entry.value), reverse=True)


def build_total_field(candidates: Sequence[Candidate], decimal_count: int) -> TextField:
    if not candidates:
        return TextField()
    best, *others = candidates
    return TextField(
        value=format_amount(best.entry.value, decimal_count),
        confidence=_estimate_confidence(best, others),
        bounding_box=best.entry.amount.cell.box.bounding_box,
        alternatives=[
            format_amount(other.entry.value, decimal_count)
            for other in others[:MAX_ALTERNATIVES]
            if other.score > 0
        ],
    )


def _read_label_evidence(entry: Entry) -> Evidence | None:
    if entry.role is Role.SUBTOTAL and not entry.label.has(Concept.NET):
        return Evidence.LABELLED_VAGUELY
    if entry.role is not Role.TOTAL:
        return None
    is_plain = entry.label.coverage >= 0.35 and len({price.value for price in entry.prices}) == 1
    if is_plain and entry.label.has(Concept.DUE, Concept.INCLUDED) and entry.value > 0:
        return Evidence.LABELLED_DUE
    if is_plain and entry.label.has(Concept.TOTAL):
        return Evidence.LABELLED_TOTAL
    return Evidence.LABELLED_VAGUELY if entry.is_clear else None


def _collect_evidence(entries: Sequence[Entry], sums: Sums) -> list[Evidence]:
    """Return the evidence for and against the value that all `entries` share."""
    value = entries[0].value
    labels = [evidence for evidence in map(_read_label_evidence, entries) if evidence]
    is_payment = any(entry.role is Role.PAYMENT for entry in entries) and value > 0
    is_result = any(step.result.value == value for step in sums.steps)
    findings = {
        Evidence.EQUALS_PAYMENT: is_payment,
        Evidence.EQUALS_PAYMENT_MINUS_CHANGE: value in sums.net_payments,
        Evidence.EQUALS_ITEM_SUM: 0 < value == sums.item_sum
        and (len(entries) > 1 or is_sum(entries)),
        Evidence.EQUALS_NET_PLUS_TAX: value in sums.gross_amounts,
        Evidence.FOLLOWS_FROM_ADJUSTMENTS: is_result,
        Evidence.REPEATED: len(entries) > 1 and value > 0,
        Evidence.ADJUSTED_LATER: any(
            step.base == value
            and step.result.role in (Role.TOTAL, Role.PAYMENT, Role.ROUNDING, Role.UNKNOWN)
            for step in sums.steps
        ),
        Evidence.IS_ADJUSTMENT: any(
            entry.value == value for step in sums.steps for entry in step.adjustments
        ),
        Evidence.IS_TENDERED: is_payment
        and not labels
        and any(net < value for net in sums.net_payments),
        Evidence.BELOW_OTHER_AMOUNTS: value * 2 < sums.largest_subtotal and not is_result,
    }
    best_label = sorted(labels, key=WEIGHTS.__getitem__)[-1:]
    return [*best_label, *(evidence for evidence, is_found in findings.items() if is_found)]


def is_sum(entries: Sequence[Entry]) -> bool:
    return entries[0].role is not Role.UNKNOWN


def _estimate_confidence(best: Candidate, others: Sequence[Candidate]) -> float:
    lead = best.score - max(others[0].score, 0) if others else best.score
    certainty = min(best.score / CERTAIN_SCORE, lead / CERTAIN_LEAD)
    if certainty < 1:
        return round(0.2 + 0.35 * max(certainty, 0), 2)
    return round(min(0.99, 0.55 + 0.15 * certainty), 2)
