"""Cuts a card's text into segments that each hold one piece of information."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from sliprow.extraction.card.vocabulary import (
    CONTACT_LABELS,
    DEPARTMENTS,
    FAX_LABELS,
    JOB_TITLES,
    LEGAL_FORMS,
    PHONE_LABELS,
    starts_with_family_name,
)
from sliprow.extraction.layout import Cell, build_lines
from sliprow.extraction.text_box import TextBox

# Distances are in text heights.
MAX_WORD_GAP = 0.6
MAX_LABEL_GAP = 5.0
MAX_LINE_GAP = 0.9

FULL_WIDTH_TO_ASCII = {0x3000: 0x20} | {code: code - 0xFEE0 for code in range(0xFF01, 0xFF5F)}
SEPARATOR = re.compile(r"\s*[|•·●▪■◆]\s*|\s+//\s+")
LETTER_SPACING = re.compile(r"(?<!\S)(?:[A-Za-z] ){2,}[A-Za-z](?!\S)")
MISREAD_NUMBER = re.compile(r"\b(?=O*\d)(?:[\dO]{3,}\b|[\dO]{2}(?=[ ).-]+\d))")
"""A number in which OCR may have read a zero as the letter O."""
CJK_NAME = re.compile(
    r"(?<!\S)[\u3400-\u9fff]{1,3}(?: ?[\u3040-\u30ff\u3400-\u9fff]{1,2}$|[\u3400-\u9fff](?= ))"
)
TRANSLATION = re.compile(r"[\u3040-\u9fff ]{2,}?(?P<gap> ?)[A-Za-z][A-Za-z.-]* [A-Za-z .&-]+")
TITLE_SEPARATOR = re.compile(r"\s*,\s*|\s+(?:[-–—/@]|at)\s+")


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


def build_segments(boxes: Iterable[TextBox]) -> list[Segment]:
    """Return the segments in reading order."""
    segments = [phrase for line in build_lines(boxes) for phrase in _join_cells(line.cells)]
    for split in (_split_at_separators, _split_translation, _split_off_title, _split_off_cjk_name):
        segments = [part for segment in segments for part in split(segment)]
    return segments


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


def _split_at_separators(segment: Segment) -> list[Segment]:
    return split_segment(segment, [match.span() for match in SEPARATOR.finditer(segment.text)])


def _split_translation(segment: Segment) -> list[Segment]:
    """Split a name or a title in Chinese or Japanese from the English one beside it."""
    match = TRANSLATION.fullmatch(segment.text)
    return split_segment(segment, [match.span("gap")]) if match else [segment]


def _split_off_title(segment: Segment) -> list[Segment]:
    """Split "Ana Ruiz, Director" and "Director at Ruiz Ltd", but not "Director, Sales"."""
    for match in TITLE_SEPARATOR.finditer(segment.text):
        before, after = segment.text[: match.start()], segment.text[match.end() :]
        if JOB_TITLES.occurs_in(before):
            is_boundary = LEGAL_FORMS.occurs_in(after) or match.group().strip() in ("at", "@")
            is_boundary = is_boundary and not re.search(r"\.[a-z]{2}", after)
        else:
            is_boundary = JOB_TITLES.occurs_in(after) and not DEPARTMENTS.occurs_in(before)
        if is_boundary:
            return split_segment(segment, [match.span()])
    return [segment]


def _split_off_cjk_name(segment: Segment) -> list[Segment]:
    """Chinese and Japanese cards put only a space between a title and a name."""
    if JOB_TITLES.occurs_in(segment.text):
        for match in CJK_NAME.finditer(segment.text):
            if starts_with_family_name(match.group()) and not JOB_TITLES.occurs_in(match.group()):
                return split_segment(segment, [(match.start(),) * 2, (match.end(),) * 2])
    return [segment]
