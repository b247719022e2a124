"""Builds text boxes from a drawing of a card, as `layouts.py` describes it."""

import re
from textwrap import dedent

from sliprow.extraction.card import parse_card
from sliprow.extraction.text_box import TextBox

TEXT_HEIGHTS = (20, 28, 40)
COLUMN_WIDTH = 10
LINE_SPACING = 5


def build_boxes(drawing, page_index=0, confidence=0.99):
    boxes, top = [], 0
    for row in dedent(drawing).splitlines():
        row_height = TEXT_HEIGHTS[0]
        for match in re.finditer(r"(#*)(\S+(?: {1,2}\S+)*)", row):
            text, height = match[2], TEXT_HEIGHTS[len(match[1])]
            left = match.start() * COLUMN_WIDTH
            right, bottom = left + len(text) * height * 0.45, top + height
            corners = ((left, top), (right, top), (right, bottom), (left, bottom))
            boxes.append(TextBox(text, confidence, corners, page_index))
            row_height = max(row_height, height)
        top += row_height + LINE_SPACING
    return boxes


def parse_drawing(drawing, region=None):
    return parse_card(build_boxes(drawing), region)
