"""Chooses the total. Labels propose, arithmetic decides, and confidence follows the evidence."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sliprow.extraction.fields import REVIEW_THRESHOLD, TextField
from sliprow.extraction.receipt.amounts import format_amount
from sliprow.extraction.receipt.arithmetic import add_up_summary
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Entry, list_entries
from sliprow.extraction.receipt.sections import Sections
from sliprow.extraction.receipt.total_confidence import estimate_confidence
from sliprow.extraction.receipt.total_evidence import Candidate, Sums, compute_sums, rank_candidates

MAX_ALTERNATIVES = 3
COMPUTED_CONFIDENCE = 0.4


@dataclass(frozen=True, slots=True)
class Total:
    """The total and the entry that prints it. A computed total has no entry."""

    value: Decimal
    entry: Entry | None
    confidence: float
    alternatives: list[Decimal]


def choose_total(sections: Sections, item_sum: Decimal) -> Total | None:
    summary = list_entries(sections.summary)
    sums = compute_sums(sections, item_sum)
    candidates = rank_candidates(list_entries(sections.rows), sums)
    if not candidates:
        return None
    best = _find_total_before_rounding(candidates, sums) or candidates[0]
    others = [candidate for candidate in candidates if candidate is not best]
    confidence = estimate_confidence(best, others, sections.summary, sums)
    printed = [other.value for other in others if other.score > 0 or other.is_called_total]

    # The printed total may be misread or cut off while the amounts that give it are not.
    summed = add_up_summary(summary, item_sum)
    computed = [*summed, *sorted(sums.net_payments)]
    agreed = [value for value in summed if value in sums.net_payments]
    if agreed and best.value not in sums.net_payments:
        if best.is_confirmed:
            return Total(best.value, best.entry, COMPUTED_CONFIDENCE, [*agreed, *printed])
        return Total(agreed[0], None, COMPUTED_CONFIDENCE, [best.value, *printed])
    if confidence >= REVIEW_THRESHOLD:
        return Total(best.value, best.entry, confidence, printed)
    restored = [value for value in summed if value * 100 == best.value]
    if restored:
        # The decimal separator was not read.
        return Total(restored[0], best.entry, confidence, [best.value])
    is_last_price = best.entry.row_index == list_entries(sections.rows)[-1].row_index
    if best.score <= 0 and computed and not (is_last_price or best.is_called_total):
        return Total(computed[0], None, confidence, [best.value])
    return Total(best.value, best.entry, confidence, [*printed[:2], *computed])


def build_total_field(total: Total | None, decimal_count: int) -> TextField:
    if total is None:
        return TextField()
    alternatives = [value for value in dict.fromkeys(total.alternatives) if value != total.value]
    return TextField(
        value=format_amount(total.value, decimal_count),
        confidence=total.confidence,
        bounding_box=total.entry.amount.cell.box.bounding_box if total.entry else None,
        alternatives=[
            format_amount(value, decimal_count) for value in alternatives[:MAX_ALTERNATIVES]
        ],
    )


def _find_total_before_rounding(candidates: Sequence[Candidate], sums: Sums) -> Candidate | None:
    """Cash rounding changes the total only where the receipt prints the result as a new total."""
    best = candidates[0]
    if best.is_called_total:
        return None
    unrounded_values = {
        step.base
        for step in sums.steps
        if step.result.value == best.value
        and all(entry.role is Role.ROUNDING for entry in step.adjustments)
    }
    return next(
        (item for item in candidates if item.is_called_total and item.value in unrounded_values),
        None,
    )
