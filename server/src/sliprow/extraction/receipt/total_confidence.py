"""Turns the evidence for a total into a confidence."""

from collections.abc import Sequence
from decimal import Decimal

from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import Entry
from sliprow.extraction.receipt.total_evidence import Candidate, Evidence

# A total is certain from this score, which the word "total" alone does not reach, and this lead.
CERTAIN_SCORE = 3.5
CERTAIN_LEAD = 1.5
DOUBTFUL_CONFIDENCE = 0.55
ONLY_AMOUNT_CONFIDENCE = 0.65
MIN_OCR_CONFIDENCE = 0.97
MAX_SURCHARGE_FACTOR = Decimal("1.35")
ADDED_ROLES = (Role.TAX, Role.TIP, Role.FEE)


def estimate_confidence(
    best: Candidate, others: Sequence[Candidate], summary: Sequence[Entry]
) -> float:
    if not others and best.is_called_total and not _is_refund(best):
        # Parking and toll slips have nothing to add up, so the reading itself must be clean.
        is_legible = best.entry.amount.cell.box.confidence >= MIN_OCR_CONFIDENCE
        if best.score < CERTAIN_SCORE:
            return ONLY_AMOUNT_CONFIDENCE if is_legible else DOUBTFUL_CONFIDENCE
    lead = best.score - max([0, *(other.score for other in others)])
    certainty = min(best.score / CERTAIN_SCORE, lead / CERTAIN_LEAD)
    if certainty < 1:
        return round(0.2 + 0.35 * max(certainty, 0), 2)
    is_doubtful = (
        _is_refund(best)
        or Evidence.FAR_BELOW_SUBTOTAL in best.evidence
        or (bool(others) and not best.is_confirmed)
        or _is_other_amount_called_total(best, others)
        or _is_total_cut_off(best, summary)
        or _is_larger_amount_unexplained(best, summary)
    )
    return DOUBTFUL_CONFIDENCE if is_doubtful else round(min(0.99, 0.55 + 0.15 * certainty), 2)


def _is_refund(best: Candidate) -> bool:
    """Totals have no sign in the app, so an unchecked refund would be saved as spending."""
    return best.entry.amount.is_negative and best.entry.role is Role.TOTAL


def _is_other_amount_called_total(best: Candidate, others: Sequence[Candidate]) -> bool:
    return not best.is_called_total and any(
        other.is_called_total and other.value * 2 > best.value for other in others
    )


def _is_total_cut_off(best: Candidate, summary: Sequence[Entry]) -> bool:
    """Return whether `best` is a subtotal that a tax or a tip follows, and nothing after that."""
    if best.is_called_total or best.is_paid:
        return False
    last_index = max((entry.row_index for entry in summary if entry.value == best.value), default=0)
    return any(
        entry.role in ADDED_ROLES and entry.value > 0 and entry.row_index > last_index
        for entry in summary
    )


def _is_larger_amount_unexplained(best: Candidate, summary: Sequence[Entry]) -> bool:
    """Return whether `best` may be the subtotal of a larger amount whose tax was not read."""
    if best.is_called_total or best.is_paid:
        return False
    return any(
        best.value < entry.value <= best.value * MAX_SURCHARGE_FACTOR
        for entry in summary
        if entry.row_index > best.entry.row_index and entry.role is not Role.NOTE
    )
