"""Reads how a receipt was paid."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from decimal import Decimal

from sliprow.extraction.fields import TextField
from sliprow.extraction.receipt.roles import Role
from sliprow.extraction.receipt.rows import MIN_CLEAR_COVERAGE, Row
from sliprow.extraction.receipt.vocabulary import Concept, Label
from sliprow.extraction.text_box import merge_bounding_boxes

CASH = "cash"
CARD = "card"

PAYS_TOTAL_SCORE = 4.0
MENTION_SCORE = 1.0
CERTAIN_SCORE = 2.0

_MASKED_CARD_NUMBER = re.compile(r"[*xX×#•]{4}[ *xX×#•-]*\d{4}\b|\bA0{5,}\d{3,}")


def read_payment_method(rows: Sequence[Row], total: Decimal | None) -> TextField:
    scores: dict[str, list[tuple[float, Row]]] = defaultdict(list)
    for row in rows:
        for method, score in _find_mentions(row, total):
            scores[method].append((score, row))
    if not scores:
        return TextField()
    sums = {method: _combine_scores([score for score, _ in scores[method]]) for method in scores}
    best, *others = sorted(sums, key=sums.__getitem__, reverse=True)
    lead = sums[best] - (sums[others[0]] / 2 if others else 0)
    _, best_row = max(scores[best], key=lambda mention: mention[0])
    return TextField(
        value=best,
        confidence=0.9 if lead > CERTAIN_SCORE else 0.7 if lead == CERTAIN_SCORE else 0.5,
        bounding_box=merge_bounding_boxes(best_row.line.boxes),
        alternatives=others,
    )


def _combine_scores(scores: Sequence[float]) -> float:
    """Count the best mention fully; many weak ones must not outweigh a payment of the total."""
    return max(scores) + min(sum(scores) - max(scores), CERTAIN_SCORE)


def _find_mentions(row: Row, total: Decimal | None) -> Iterator[tuple[str, float]]:
    for entry in row.entries:
        method = _name_method(entry.label)
        if method and entry.role is not Role.NOTE and entry.prices[0].value > 0:
            values = [price.value for price in entry.prices]
            if total in values or (entry.is_clear and entry.value > (total or 0)):
                yield method, PAYS_TOTAL_SCORE
            elif entry.is_clear:
                yield method, MENTION_SCORE
        if entry.role is Role.CHANGE and entry.is_clear and entry.value > 0:
            yield CASH, CERTAIN_SCORE
    method = _name_method(row.label)
    if method and not row.entries and not row.label.has(Concept.NOTE):
        if row.label.has(Concept.PAID) and row.label.coverage >= MIN_CLEAR_COVERAGE / 2:
            yield method, CERTAIN_SCORE
        elif row.label.coverage >= MIN_CLEAR_COVERAGE:
            yield method, MENTION_SCORE
    if row.label.has(Concept.TERMINAL) or _MASKED_CARD_NUMBER.search(row.text):
        yield CARD, MENTION_SCORE


def _name_method(label: Label) -> str | None:
    wallet = next((term for term in label.terms if Concept.WALLET in term.concepts), None)
    if wallet:
        return wallet.spelling
    if label.has(Concept.CARD):
        return CARD
    return CASH if label.has(Concept.CASH) else None
