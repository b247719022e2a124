"""Pieces of a card's text, and their positions relative to each other."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from sliprow.extraction.card.vocabulary import CONTACT_LABELS, FAX_LABELS, PHONE_LABELS
from sliprow.extraction.layout import Cell, build_lines
from sliprow.extraction.text_box import TextBox

# Distances are in text heights.
MAX_WORD_GAP = 0.6
MAX_LABEL_GAP = 5.0
MAX_LINE_GAP = 0.9

FULL_WIDTH_TO_ASCII = {0x3000: 0x20} | {code: code - 0xFEE0 for code in range(0xFF01, 0xFF5F)}
LETTER_SPACING = re.compile(r"(?<!\S)(?:[A-Za-z] ){2,}[A-Za-z](?!\S)")
MISREAD_NUMBER = re.compile(r"\b(?=O*\d)(?:[\dO]{3,}\b|[\dO]{2}(?=[ ).-]+\d))")
"""A number in which OCR may have read a zero as the letter O."""


@dataclass(frozen=True, slots=True)
class Segment:
    """Text with its position on the deskewed page, in pixels."""

    text: str
    boxes: tuple[TextBox, ...]
    left: float
    right: float
    top: float
    bottom: float
    text_height: float

    @property
    def page_index(self) -> int:
        return self.boxes[0].page_index

    @property
    def confidence(self) -> float:
        return min(box.confidence for box in self.boxes)

    def slice_text(self, start: int, end: int) -> "Segment":
        """Return the part between two character indices, assuming characters of equal width."""
        character_width = (self.right - self.left) / len(self.text)
        return replace(
            self,
            text=self.text[start:end].strip(),
            left=self.left + start * character_width,
            right=self.left + end * character_width,
        )


def build_phrases(boxes: Iterable[TextBox]) -> list[Segment]:
    """Return each run of neighbouring words, in reading order."""
    return [phrase for line in build_lines(boxes) for phrase in _join_cells(line.cells)]


def split_segment(segment: Segment, removed_spans: Sequence[tuple[int, int]]) -> list[Segment]:
    """Return the parts of `segment` that lie between the sorted `removed_spans`."""
    starts = [0, *(end for _, end in removed_spans)]
    ends = [*(start for start, _ in removed_spans), len(segment.text)]
    parts = (segment.slice_text(start, end) for start, end in zip(starts, ends, strict=True))
    return [part for part in parts if any(char.isalnum() for char in part.text)]


def join_segments(segments: Sequence[Segment], separator: str = " ") -> Segment:
    return Segment(
        text=separator.join(segment.text for segment in segments),
        boxes=tuple(box for segment in segments for box in segment.boxes),
        left=min(segment.left for segment in segments),
        right=max(segment.right for segment in segments),
        top=min(segment.top for segment in segments),
        bottom=max(segment.bottom for segment in segments),
        text_height=max(segment.text_height for segment in segments),
    )


def measure_height_ratio(first: Segment, second: Segment) -> float:
    """Return the smaller text height as a fraction of the larger."""
    return min(first.text_height, second.text_height) / max(first.text_height, second.text_height)


def is_below(lower: Segment, upper: Segment, max_gap: float = MAX_LINE_GAP) -> bool:
    """Tell whether `lower` is in the same column as `upper` and within `max_gap` under it."""
    height = (lower.text_height + upper.text_height) / 2
    return (
        lower.page_index == upper.page_index
        and -0.6 * height < lower.top - upper.bottom <= max_gap * height
        and lower.top > upper.top
        and min(lower.right, upper.right) > max(lower.left, upper.left)
    )


def is_right_of(right: Segment, left: Segment, max_gap: float = 2.5) -> bool:
    height = min(right.text_height, left.text_height)
    return (
        right.page_index == left.page_index
        and min(right.bottom, left.bottom) - max(right.top, left.top) > height / 2
        and right.left > left.left
        and right.left - left.right <= max_gap * height
    )


def find_next_line(
    upper: Segment, segments: Iterable[Segment], max_gap: float = MAX_LINE_GAP
) -> Segment | None:
    below = (segment for segment in segments if is_below(segment, upper, max_gap))
    return min(below, key=lambda segment: segment.top, default=None)


def is_label(text: str) -> bool:
    """Tell whether `text` only announces a contact detail, as "Tel." and "E-mail:" do."""
    return not PHONE_LABELS.remove_from(FAX_LABELS.remove_from(CONTACT_LABELS.remove_from(text)))


def _convert_cell(cell: Cell) -> Segment:
    text = re.sub("[®™©]", "", cell.text).translate(FULL_WIDTH_TO_ASCII).strip()
    text = LETTER_SPACING.sub(lambda match: match.group().replace(" ", ""), text).replace("  ", " ")
    text = MISREAD_NUMBER.sub(lambda match: match.group().replace("O", "0"), text)
    top = cell.middle - cell.height / 2
    return Segment(text, (cell.box,), cell.left, cell.right, top, top + cell.height, cell.height)


def _join_cells(cells: Sequence[Cell]) -> list[Segment]:
    """Join the words that detection separated, and each label with its value."""
    phrases: list[Segment] = []
    for segment in (_convert_cell(cell) for cell in cells):
        if not segment.text:
            continue
        if phrases and _continues_phrase(segment, phrases[-1]):
            phrases[-1] = join_segments([phrases[-1], segment])
        else:
            phrases.append(segment)
    return phrases


def _continues_phrase(segment: Segment, phrase: Segment) -> bool:
    gap = (segment.left - phrase.right) / segment.text_height
    if is_label(phrase.text):
        is_number = re.match(r"[:+(\s]*\d[\d\s().-]{5}", segment.text) is not None
        if is_number or len(phrase.text) == 1:
            return is_number and gap < MAX_LABEL_GAP
    return gap < MAX_WORD_GAP and measure_height_ratio(segment, phrase) > 0.65
