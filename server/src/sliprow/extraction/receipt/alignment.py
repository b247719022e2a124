"""Chooses how the price column lines up with the labels.

On curled paper the prices sit higher or lower than the slopes of their boxes predict, so geometry
alone can pair each with the wrong row. The receipt's arithmetic shows which pairing is right.
"""

from collections.abc import Callable, Sequence

from sliprow.extraction.fields import REVIEW_THRESHOLD, ReceiptFields
from sliprow.extraction.layout import Line, build_lines
from sliprow.extraction.text_box import TextBox

DRIFTS = (0.5, -0.5, 1.0, -1.0)
LINE_PENALTY = 0.05
# More than one joined line: a single one is often a name and a price that belong apart.
MIN_GAIN = 1.5 * LINE_PENALTY
# A column that is off by a whole row leaves as many lines. One sum can then match by chance, so
# this is more than a single field gains by becoming certain.
ROW_SHIFT_PENALTY = 1.0


def read_best_layout(
    boxes: Sequence[TextBox], read_fields: Callable[[Sequence[Line]], ReceiptFields]
) -> ReceiptFields:
    """Return the fields without drift, unless a drift pairs the cells better."""
    unshifted = build_lines(boxes)
    best_fields = read_fields(unshifted)
    score_to_beat = _score_layout(unshifted, best_fields) + MIN_GAIN
    for drift in DRIFTS:
        lines = build_lines(boxes, drift)
        joins_cells = len(lines) < len(unshifted)
        if joins_cells or (best_fields.total.confidence < REVIEW_THRESHOLD and lines != unshifted):
            fields = read_fields(lines)
            score = _score_layout(lines, fields) - (0 if joins_cells else ROW_SHIFT_PENALTY)
            if score > score_to_beat:
                best_fields, score_to_beat = fields, score
    return best_fields


def _score_layout(lines: Sequence[Line], fields: ReceiptFields) -> float:
    confidence = fields.total.confidence + fields.tax.confidence + fields.items.confidence
    return confidence - LINE_PENALTY * len(lines)
