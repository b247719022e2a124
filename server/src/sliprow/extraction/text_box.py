"""The unit of OCR output, and the only input of the field parsers."""

from collections.abc import Iterable
from dataclasses import dataclass

from sliprow.extraction.fields import BoundingBox

Point = tuple[float, float]
Quadrilateral = tuple[Point, Point, Point, Point]


@dataclass(frozen=True, slots=True)
class TextBox:
    """A run of text on one printed line.

    `quadrilateral` is in pixels of the page after the quarter turn that makes its text upright,
    in the order top left, top right, bottom right, bottom left. `bounding_box` is the same area
    on the image as the user sees it, which may be sideways.
    """

    text: str
    confidence: float
    quadrilateral: Quadrilateral
    page_index: int = 0
    bounding_box: BoundingBox | None = None


def merge_bounding_boxes(text_boxes: Iterable[TextBox]) -> BoundingBox | None:
    """Return the rectangle around those of `text_boxes` that share the first one's page."""
    located = [box.bounding_box for box in text_boxes if box.bounding_box]
    if not located:
        return None
    page_index = located[0].page_index
    on_page = [box for box in located if box.page_index == page_index]
    left = min(box.x for box in on_page)
    top = min(box.y for box in on_page)
    right = min(1.0, max(box.x + box.width for box in on_page))
    bottom = min(1.0, max(box.y + box.height for box in on_page))
    return BoundingBox(
        page_index=page_index,
        x=left,
        y=top,
        width=round(right - left, 4),
        height=round(bottom - top, 4),
    )
