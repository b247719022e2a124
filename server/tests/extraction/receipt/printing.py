"""Lays out invented receipts as the text boxes that OCR would return."""

import math
from datetime import date
from textwrap import dedent

from sliprow.extraction.fields import BoundingBox
from sliprow.extraction.receipt import parse_receipt
from sliprow.extraction.text_box import TextBox

TODAY = date(2026, 12, 1)
COLUMN_COUNT = 48
CHARACTER_WIDTH = 12
TEXT_HEIGHT = 22
LINE_PITCH = 28


def print_boxes(text, *, tilt_degrees=0.0, page_index=0, confidence=0.99):
    """Return one box for each cell of `text`.

    A newline or " / " ends a line and "|" ends a cell. The first cell keeps its indentation, and
    the others are right-aligned in columns. A line that starts with "^" is twice as tall.
    """
    lines = dedent(text).strip("\n").replace(" / ", "\n").splitlines()
    page_height = (2 * len(lines) + 1) * LINE_PITCH
    boxes = []
    top = 0
    for line in lines:
        scale = 2 if line.startswith("^") else 1
        for cell, first_column in _position_cells(line.removeprefix("^")):
            left, width = first_column * CHARACTER_WIDTH, len(cell) * CHARACTER_WIDTH
            right, bottom = left + width, top + scale * TEXT_HEIGHT
            corners = ((left, top), (right, top), (right, bottom), (left, bottom))
            bounding_box = BoundingBox(
                page_index=page_index,
                x=first_column / (2 * COLUMN_COUNT),
                y=top / page_height,
                width=len(cell) / (2 * COLUMN_COUNT),
                height=scale * TEXT_HEIGHT / page_height,
            )
            quadrilateral = tuple(_rotate_point(corner, tilt_degrees) for corner in corners)
            boxes.append(TextBox(cell, confidence, quadrilateral, page_index, bounding_box))
        top += scale * LINE_PITCH
    return boxes


def parse_text(text, region=None, **options):
    return parse_receipt(print_boxes(text, **options), region, TODAY)


def list_items(fields):
    return [(item.name, item.qty, item.amount) for item in fields.items.value]


def _position_cells(line):
    first, *others = line.split("|")
    cells = [(first.strip(), len(first) - len(first.lstrip()))]
    end_column = COLUMN_COUNT
    for cell in reversed(others):
        cells.append((cell, max(0, end_column - len(cell))))
        end_column -= max(len(cell) + 2, 8)
    return [(cell, column) for cell, column in cells if cell]


def _rotate_point(point, degrees):
    cosine, sine = math.cos(math.radians(degrees)), math.sin(math.radians(degrees))
    return point[0] * cosine - point[1] * sine, point[0] * sine + point[1] * cosine
