"""Joins the photos of one long receipt."""

from collections.abc import Sequence
from itertools import groupby

from rapidfuzz import fuzz

from sliprow.extraction.layout import Line

# One equal line may be a second purchase of the same item.
MIN_OVERLAP_LINES = 2
MIN_SIMILARITY = 90


def remove_page_overlaps(lines: Sequence[Line]) -> list[Line]:
    """Drop the lines at the top of each photo that the previous one already shows."""
    kept: list[Line] = []
    for _, group in groupby(lines, key=lambda line: line.page_index):
        page_lines = list(group)
        kept += page_lines[_count_overlapping_lines(kept, page_lines) :]
    return kept


def _count_overlapping_lines(earlier: Sequence[Line], later: Sequence[Line]) -> int:
    for count in range(min(len(earlier), len(later)), MIN_OVERLAP_LINES - 1, -1):
        pairs = zip(earlier[-count:], later[:count], strict=True)
        matches = [fuzz.ratio(a.text, b.text) >= MIN_SIMILARITY for a, b in pairs]
        # The edge of a photo may cut through the first and the last line of the overlap.
        if sum(matches) >= MIN_OVERLAP_LINES and all(matches[1:-1]):
            return count
    return 0
