"""Chooses the total. Labels propose, arithmetic decides, and confidence follows the evidence."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sliprow.extraction.fields import TextField
from sliprow.extraction.receipt.amounts import format_amount
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Entry, list_entries
from sliprow.extraction.receipt.sections import Sections
from sliprow.extraction.receipt.total_evidence import (
    WEIGHTS,
    Evidence,
    Sums,
    collect_arithmetic_evidence,
    compute_sums,
    read_label_evidence,
)

MAX_ALTERNATIVES = 3
# A total is certain from this score, which the word "total" alone does not reach, and this lead.
CERTAIN_SCORE = 3.5
CERTAIN_LEAD = 1.5
DOUBTFUL_CONFIDENCE = 0.55
FIRM_LABELS = frozenset((Evidence.LABELLED_DUE, Evidence.LABELLED_TOTAL))
CONFIRMATIONS = frozenset(
    (
        Evidence.EQUALS_PAYMENT,
        Evidence.EQUALS_PAYMENT_MINUS_CHANGE,
        Evidence.EQUALS_ITEM_SUM,
        Evidence.EQUALS_NET_PLUS_TAX,
        Evidence.FOLLOWS_FROM_ADJUSTMENTS,
        Evidence.REPEATED,
    )
)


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


@dataclass(frozen=True, slots=True)
class Total:
    entry: Entry
    confidence: float
    alternatives: list[Decimal]


def choose_total(sections: Sections, item_sum: Decimal) -> Total | None:
    sums = compute_sums(sections, item_sum)
    candidates = _rank_candidates(sections, sums)
    if not candidates:
        return None
    best = _find_total_before_rounding(candidates, sums) or candidates[0]
    others = [candidate for candidate in candidates if candidate is not best]
    confidence = _estimate_confidence(best, others)
    if _is_doubtful(best, others, list_entries(sections.summary)):
        confidence = min(confidence, DOUBTFUL_CONFIDENCE)
    alternatives = [other.value for other in others if other.score > 0 or other.is_called_total]
    if confidence <= DOUBTFUL_CONFIDENCE:
        # The printed total may be illegible or cut off while the sums that give it are not.
        alternatives += sorted(sums.net_payments)
        if item_sum > 0 and not best.is_called_total:
            alternatives.insert(0, item_sum)
    distinct = [value for value in dict.fromkeys(alternatives) if value != best.value]
    return Total(best.entry, confidence, distinct[:MAX_ALTERNATIVES])


def build_total_field(total: Total | None, decimal_count: int) -> TextField:
    if total is None:
        return TextField()
    return TextField(
        value=format_amount(total.entry.value, decimal_count),
        confidence=total.confidence,
        bounding_box=total.entry.amount.cell.box.bounding_box,
        alternatives=[format_amount(value, decimal_count) for value in total.alternatives],
    )


def _rank_candidates(sections: Sections, sums: Sums) -> list[Candidate]:
    entries_by_value: dict[Decimal, list[Entry]] = {}
    for entry in list_entries([*sections.header, *sections.table, *sections.summary]):
        entries_by_value.setdefault(entry.value, []).append(entry)
    candidates = []
    for value, entries in entries_by_value.items():
        labelled = max(entries, key=lambda entry: WEIGHTS[read_label_evidence(entry, sums)])
        label = read_label_evidence(labelled, sums)
        evidence = collect_arithmetic_evidence(value, entries, label, sums)
        candidates.append(Candidate(labelled, frozenset((label, *evidence))))
    return sorted(candidates, key=lambda item: (item.score, item.value), reverse=True)


def _find_total_before_rounding(candidates: Sequence[Candidate], sums: Sums) -> Candidate | None:
    """Cash rounding changes the total only where the receipt prints the result as a new total."""
    best = candidates[0]
    unrounded_values = {
        step.base
        for step in sums.steps
        if step.result.value == best.value
        and all(entry.role is Role.ROUNDING for entry in step.adjustments)
    }
    if best.is_called_total:
        return None
    return next((c for c in candidates if c.is_called_total and c.value in unrounded_values), None)


def _estimate_confidence(best: Candidate, others: Sequence[Candidate]) -> float:
    lead = best.score - max([0, *(other.score for other in others)])
    certainty = min(best.score / CERTAIN_SCORE, lead / CERTAIN_LEAD)
    if certainty < 1:
        return round(0.2 + 0.35 * max(certainty, 0), 2)
    return round(min(0.99, 0.55 + 0.15 * certainty), 2)


def _is_doubtful(best: Candidate, others: Sequence[Candidate], summary: Sequence[Entry]) -> bool:
    """Return whether something contradicts `best`, whatever its score."""
    # Totals are never negative in the app, so a refund would be saved as spending.
    is_refund = best.entry.amount.is_negative and best.entry.role is Role.TOTAL
    is_unconfirmed = best.evidence.isdisjoint(CONFIRMATIONS) and len(others) > 0
    is_other_called_total = not best.is_called_total and any(
        other.is_called_total and other.value * 2 > best.value for other in others
    )
    # A tax or a tip after the last print of the amount suggests that the total is cut off.
    last_index = max((e.row_index for e in summary if e.value == best.value), default=0)
    is_cut_off = not best.is_called_total and any(
        entry.role in (Role.TAX, Role.TIP, Role.FEE)
        and entry.value
        and entry.row_index > last_index
        for entry in summary
    )
    is_paid = not best.evidence.isdisjoint(
        (Evidence.EQUALS_PAYMENT, Evidence.EQUALS_PAYMENT_MINUS_CHANGE)
    )
    return is_refund or is_unconfirmed or is_other_called_total or (is_cut_off and not is_paid)
