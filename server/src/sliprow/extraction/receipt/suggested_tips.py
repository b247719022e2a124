"""Ignores the table of suggested tips, whose sums were never paid."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.vocabulary import Concept

HEADING_ROW_COUNT = 3

_TIP_RATE = re.compile(r"(?<![\d.,])([123]\d)(?:\.0+)? ?%")


def remove_suggested_tips(rows: Sequence[Row]) -> list[Row]:
    """Drop the amounts of adjacent rows that offer several tip rates."""
    cleaned = list(rows)
    for has_rate, group in groupby(rows, key=lambda row: _has_tip_rate(row, rows)):
        run = list(group)
        rates = {rate for row in run for rate in _TIP_RATE.findall(row.text)}
        context = rows[max(run[0].index - HEADING_ROW_COUNT, 0) : run[-1].index + 1]
        is_about_tips = any(row.label.has(Concept.TIP) for row in context)
        is_about_tax = any(row.label.has(Concept.TAX) for row in run)
        if has_rate and len(rates) > 1 and is_about_tips and not is_about_tax:
            for row in run:
                cleaned[row.index] = replace(row, entries=())
    return cleaned


def _has_tip_rate(row: Row, rows: Sequence[Row]) -> bool:
    """The rate may stand on a row of its own, above its tip."""
    if _TIP_RATE.search(row.text):
        return True
    above = rows[max(row.index - 1, 0)]
    return row.label.has(Concept.TIP) and not above.entries and bool(_TIP_RATE.search(above.text))
