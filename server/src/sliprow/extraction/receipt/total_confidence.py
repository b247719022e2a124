"""Turns the evidence for a total into a confidence."""

from collections.abc import Sequence

from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.total_conflicts import has_conflict
from sliprow.extraction.receipt.total_evidence import Candidate, Sums

# A total is certain from this score, which the word "total" alone does not reach, and this lead.
CERTAIN_SCORE = 3.5
CERTAIN_LEAD = 1.5
DOUBTFUL_CONFIDENCE = 0.55
ONLY_AMOUNT_CONFIDENCE = 0.65
MIN_OCR_CONFIDENCE = 0.97


def estimate_confidence(
    best: Candidate, others: Sequence[Candidate], summary: Sequence[Row], sums: Sums
) -> float:
    """Return a value that reaches the review threshold only with evidence and no conflict."""
    confidence = _score_evidence(best, others)
    if has_conflict(best, others, summary, sums):
        return min(confidence, DOUBTFUL_CONFIDENCE)
    return confidence


def _score_evidence(best: Candidate, others: Sequence[Candidate]) -> float:
    if not others and best.is_called_total and best.score < CERTAIN_SCORE:
        # Parking and toll slips have nothing to add up, so the reading itself must be clean.
        is_legible = best.entry.amount.cell.box.confidence >= MIN_OCR_CONFIDENCE
        return ONLY_AMOUNT_CONFIDENCE if is_legible else DOUBTFUL_CONFIDENCE
    lead = best.score - max([0, *(other.score for other in others)])
    certainty = min(best.score / CERTAIN_SCORE, lead / CERTAIN_LEAD)
    if certainty < 1:
        return round(0.2 + 0.35 * max(certainty, 0), 2)
    if others and not best.is_confirmed:
        return DOUBTFUL_CONFIDENCE
    return round(min(0.99, 0.55 + 0.15 * certainty), 2)
