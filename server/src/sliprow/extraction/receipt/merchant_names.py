"""Lists the texts that may be the merchant's name."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.text import build_key, count_letters
from sliprow.extraction.receipt.vocabulary import Concept, Label, Vocabulary
from sliprow.extraction.text_box import TextBox

HEADER_ROW_COUNT = 14
MAX_NAME_ROWS = 3
MAX_NAME_LENGTH = 80
NAME_SUFFIXES = {Concept.LEGAL_FORM, Concept.BUSINESS}

# A registration, branch or phone number after the name.
_TRAILING_NUMBER = re.compile(r"\s*(?:[(（][^)]*\d{4}.*|#\s*\d.*|\s[A-Z]{0,2}\d{4}[\d\w ()-]*)$")
_DECORATION = " *-=_~#:,;|·•®©™@!"
_WEB_ADDRESS = re.compile(r"(?i)www\.|https?:|\w@\w|\.com\b")


@dataclass(frozen=True, slots=True)
class Name:
    text: str
    label: Label
    rows: Sequence[Row]
    is_greeted: bool

    @property
    def boxes(self) -> list[TextBox]:
        return [box for row in self.rows for box in row.line.boxes]


def list_names(rows: Sequence[Row], vocabulary: Vocabulary) -> list[Name]:
    """Return the header's lines, and later lines that greet or name a company, top to bottom."""
    names = []
    index = 0
    while index < len(rows):
        name_rows = _collect_name_rows(rows, index)
        text = " ".join(row.line.text for row in name_rows)
        text, is_greeted = _remove_greeting(text, name_rows[0].label)
        is_greeted |= index > 0 and _ends_with_greeting(rows[index - 1])
        text = _TRAILING_NUMBER.sub("", text).strip(_DECORATION)
        is_expected = (
            index < HEADER_ROW_COUNT or is_greeted or rows[index].label.has(Concept.LEGAL_FORM)
        )
        is_priced = any(
            price.value % 1 or len(rows[index].line.cells) > 1 for price in rows[index].prices
        )
        if (
            is_expected
            and not is_priced
            and count_letters(text) >= 2
            and not _WEB_ADDRESS.search(text)
        ):
            text = text[:MAX_NAME_LENGTH]
            names.append(Name(text, vocabulary.read_label(text), name_rows, is_greeted))
        index += len(name_rows)
    return names


def _collect_name_rows(rows: Sequence[Row], start: int) -> Sequence[Row]:
    end = start + 1
    while end < min(start + MAX_NAME_ROWS, len(rows), HEADER_ROW_COUNT) and _continues_name(
        rows[end - 1], rows[end]
    ):
        end += 1
    return rows[start:end]


def _continues_name(upper: Row, lower: Row) -> bool:
    """Return whether `lower` is the rest of a name that was wrapped or stacked as a logo."""
    for row in (upper, lower):
        if (
            row.label.has(Concept.HEADING, Concept.ADDRESS, Concept.GREETING)
            or count_letters(row.text) < 3
        ):
            return False
    if upper.label.has(Concept.LEGAL_FORM) or re.search(r"\d\d", upper.text):
        return False
    heights = sorted((upper.line.height, lower.line.height))
    if lower.line.middle - upper.line.middle > 1.6 * heights[1]:
        return False
    suffix_length = sum(
        len(term.key) for term in lower.label.terms if term.concepts & NAME_SUFFIXES
    )
    is_only_suffix = suffix_length >= 0.8 * len(build_key(_TRAILING_NUMBER.sub("", lower.text)))
    is_stacked = heights[0] > 0.75 * heights[1] and all(
        row.text.isalpha() and row.text.isupper() for row in (upper, lower)
    )
    return is_only_suffix or is_stacked or upper.text.endswith("&") or lower.text.startswith("&")


def _remove_greeting(text: str, label: Label) -> tuple[str, bool]:
    """Return what follows a greeting such as "Welcome to" in `text`, and whether it has one."""
    greeting = next((term for term in label.terms if Concept.GREETING in term.concepts), None)
    if greeting:
        for end in range(len(greeting.key), len(text) + 1):
            if build_key(text[:end]).endswith(greeting.key):
                return text[end:].rstrip("."), True
    return text, False


def _ends_with_greeting(row: Row) -> bool:
    rest, is_greeted = _remove_greeting(row.text, row.label)
    return is_greeted and count_letters(rest) == 0
