"""Pairs prices that stand alone with labels on a neighbouring row."""

from collections.abc import Sequence
from dataclasses import replace

from sliprow.extraction.receipt.currency_signs import remove_currency_signs
from sliprow.extraction.receipt.roles import Role, classify_label
from sliprow.extraction.receipt.rows import MIN_CLEAR_COVERAGE, Entry, Row
from sliprow.extraction.receipt.text import count_letters
from sliprow.extraction.receipt.vocabulary import Concept, Vocabulary

# A label below its price is at most this many text heights lower: a skewed line, not the next.
MAX_OFFSET_BELOW = 0.9


def attach_detached_labels(rows: Sequence[Row], vocabulary: Vocabulary) -> list[Row]:
    attached = []
    for row in rows:
        entries: Sequence[Entry] = ()
        if row.prices and count_letters(remove_currency_signs(row.text)) <= 1:
            entries = _pair_by_column(row, rows, vocabulary) or _pair_with_neighbour(row, rows)
        attached.append(replace(row, entries=tuple(entries)) if entries else row)
    return attached


def _pair_with_neighbour(row: Row, rows: Sequence[Row]) -> list[Entry]:
    neighbours = [
        neighbour
        for neighbour in rows[max(row.index - 1, 0) : row.index + 2]
        if _is_bare_label(neighbour) and _measure_offset(row, neighbour) < MAX_OFFSET_BELOW
    ]
    if len(row.prices) > 1 or not neighbours:
        return []
    label = min(neighbours, key=lambda neighbour: abs(_measure_offset(row, neighbour))).label
    return [Entry(row.index, label, classify_label(label), tuple(row.prices))]


def _pair_by_column(row: Row, rows: Sequence[Row], vocabulary: Vocabulary) -> list[Entry]:
    """Read a summary that is printed as a table: "Total  Cash  Change" above its amounts."""
    if row.index == 0 or len(row.prices) < 2:
        return []
    heading = rows[row.index - 1]
    is_summary = heading.label.has(Concept.CHANGE, Concept.PAID, Concept.CASH, Concept.DUE)
    if not is_summary or not _is_bare_label(heading) or len(heading.line.cells) < 2:
        return []
    entries = []
    for price in row.prices:
        cell = min(heading.line.cells, key=lambda cell: abs(cell.center - price.cell.center))
        label = vocabulary.read_label(cell.text, allow_misreadings=True)
        entries.append(Entry(row.index, label, classify_label(label), (price,)))
    return entries


def _is_bare_label(row: Row) -> bool:
    return (
        not row.entries
        and row.label.coverage >= MIN_CLEAR_COVERAGE
        and not row.label.has(Concept.COLUMN)
        and classify_label(row.label) not in (Role.UNKNOWN, Role.COUNT)
    )


def _measure_offset(row: Row, other: Row) -> float:
    """Return how many text heights `other` is below `row`."""
    return (other.line.middle - row.line.middle) / max(row.line.height, other.line.height)
