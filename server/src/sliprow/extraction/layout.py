"""Groups text boxes into printed lines, in reading order, on tilted and curled paper."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import groupby
from statistics import fmean

import numpy as np
from numpy.typing import NDArray

from sliprow.extraction.text_box import Point, TextBox

# The limits below are in text heights.
MAX_LINE_OFFSET = 0.6
MAX_CELL_OVERLAP = 0.9
SLOPE_NEIGHBOURHOOD = 4.0

MAX_SLOPE = 0.3
# Between two links with the same vertical offset, the shorter one is made first.
DISTANCE_PENALTY = 0.004


@dataclass(frozen=True, slots=True)
class Cell:
    """A text box in the coordinates of its deskewed page, in pixels."""

    box: TextBox
    left: float
    right: float
    middle: float
    height: float
    slope: float = 0.0

    @property
    def text(self) -> str:
        return self.box.text.strip()

    @property
    def center(self) -> float:
        return (self.left + self.right) / 2

    @property
    def width(self) -> float:
        return self.right - self.left


@dataclass(frozen=True, slots=True)
class Line:
    """The cells of one printed line, from left to right. Each cell is a column's text."""

    cells: tuple[Cell, ...]

    @property
    def text(self) -> str:
        return " ".join(cell.text for cell in self.cells)

    @property
    def boxes(self) -> list[TextBox]:
        return [cell.box for cell in self.cells]

    @property
    def page_index(self) -> int:
        return self.cells[0].box.page_index

    @property
    def left(self) -> float:
        return self.cells[0].left

    @property
    def right(self) -> float:
        return self.cells[-1].right

    @property
    def middle(self) -> float:
        return fmean(cell.middle for cell in self.cells)

    @property
    def height(self) -> float:
        """The text height of the widest cell."""
        return max(self.cells, key=lambda cell: cell.width).height

    @property
    def top(self) -> float:
        return self.middle - self.height / 2


def build_lines(boxes: Iterable[TextBox], drift: float = 0.0) -> list[Line]:
    """Return the lines of every page, by page index and then from top to bottom.

    `drift` is how many text heights lower than its slope predicts a line ends, across the page.
    """
    by_page = sorted((box for box in boxes if box.text.strip()), key=lambda box: box.page_index)
    return [
        line
        for _, page_boxes in groupby(by_page, key=lambda box: box.page_index)
        for line in _group_cells(deskew_boxes(list(page_boxes)), drift)
    ]


def deskew_boxes(boxes: Sequence[TextBox]) -> list[Cell]:
    """Rotate the `boxes` of one page so that its text is horizontal on average."""
    page_angle = _estimate_page_angle(boxes)
    return [_rotate_box(box, page_angle) for box in boxes]


def _estimate_page_angle(boxes: Sequence[TextBox]) -> float:
    """Return the median angle, weighted towards long boxes, whose angle is the most exact."""
    weighted_angles = sorted(
        (_measure_angle(box), math.dist(*box.quadrilateral[:2]) ** 2) for box in boxes
    )
    remaining_weight = sum(weight for _, weight in weighted_angles) / 2
    for angle, weight in weighted_angles:
        remaining_weight -= weight
        if remaining_weight <= 0:
            return angle
    return 0.0


def _measure_angle(box: TextBox) -> float:
    top_left, top_right, bottom_right, bottom_left = box.quadrilateral
    return math.atan2(
        top_right[1] - top_left[1] + bottom_right[1] - bottom_left[1],
        top_right[0] - top_left[0] + bottom_right[0] - bottom_left[0],
    )


def _rotate_box(box: TextBox, angle: float) -> Cell:
    cosine, sine = math.cos(angle), math.sin(angle)
    corners: list[Point] = [
        (x * cosine + y * sine, y * cosine - x * sine) for x, y in box.quadrilateral
    ]
    top_left, top_right, bottom_right, bottom_left = corners
    height = (math.dist(top_left, bottom_left) + math.dist(top_right, bottom_right)) / 2
    return Cell(
        box=box,
        left=(top_left[0] + bottom_left[0]) / 2,
        right=(top_right[0] + bottom_right[0]) / 2,
        middle=sum(y for _, y in corners) / 4,
        height=max(height, 1.0),
        slope=max(-MAX_SLOPE, min(MAX_SLOPE, math.tan(_measure_angle(box) - angle))),
    )


def _group_cells(cells: Sequence[Cell], drift: float) -> list[Line]:
    """Join cells along the best aligned links first, never stacking two cells in one line."""
    groups = {index: [index] for index in range(len(cells))}
    group_ids = list(range(len(cells)))
    for first, second in _find_links(cells, drift):
        kept_id, merged_id = group_ids[first], group_ids[second]
        if kept_id == merged_id or any(
            _are_stacked(cells[kept], cells[merged])
            for kept in groups[kept_id]
            for merged in groups[merged_id]
        ):
            continue
        for index in groups.pop(merged_id):
            group_ids[index] = kept_id
            groups[kept_id].append(index)
    lines = [
        Line(tuple(sorted((cells[index] for index in group), key=lambda cell: cell.center)))
        for group in groups.values()
    ]
    return sorted(lines, key=lambda line: (line.middle, line.left))


def _find_links(cells: Sequence[Cell], drift: float) -> list[tuple[int, int]]:
    """Return the index pairs of cells that may share a line, the best aligned first."""
    centers = np.array([cell.center for cell in cells])
    middles = np.array([cell.middle for cell in cells])
    heights = np.array([cell.height for cell in cells])
    page_width = max(cell.right for cell in cells) - min(cell.left for cell in cells)
    slopes = _estimate_local_slopes(cells) + drift * np.median(heights) / max(page_width, 1.0)
    runs = centers[None, :] - centers[:, None]
    expected_rises = runs * (slopes[None, :] + slopes[:, None]) / 2
    pair_heights = (heights[None, :] + heights[:, None]) / 2
    offsets = np.abs(middles[None, :] - middles[:, None] - expected_rises) / pair_heights
    firsts, seconds = np.nonzero((offsets < MAX_LINE_OFFSET) & (runs > 0))
    costs = (offsets + DISTANCE_PENALTY * runs / pair_heights)[firsts, seconds]
    return [(int(firsts[link]), int(seconds[link])) for link in np.argsort(costs, kind="stable")]


def _estimate_local_slopes(cells: Sequence[Cell]) -> NDArray[np.float64]:
    """Average the slopes around each cell: perspective and curl change them down the page."""
    middles = np.array([cell.middle for cell in cells])
    slopes = np.array([cell.slope for cell in cells])
    aspect_ratios = np.array([max(cell.width, 1.0) / cell.height for cell in cells])
    radius = SLOPE_NEIGHBOURHOOD * np.median([cell.height for cell in cells])
    weights = np.exp(-(((middles[None, :] - middles[:, None]) / radius) ** 2)) * aspect_ratios**2
    # The constant pulls towards the page's angle where only short boxes are near.
    local_slopes: NDArray[np.float64] = weights @ slopes / (weights.sum(axis=1) + 10)
    return local_slopes


def _are_stacked(first: Cell, second: Cell) -> bool:
    overlap = min(first.right, second.right) - max(first.left, second.left)
    limit = MAX_CELL_OVERLAP * min(first.height, second.height)
    return overlap > min(limit, 0.7 * min(first.width, second.width))
