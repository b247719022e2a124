"""Lists the texts that may be the merchant's name."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.text import build_key, count_letters, restore_greek
from sliprow.extraction.receipt.vocabulary import NAME_CONCEPTS, Concept, Label, Vocabulary
from sliprow.extraction.text_box import TextBox

MAX_NAME_ROWS = 3
MAX_NAME_LENGTH = 80
MIN_NAME_LETTERS = 2
# In text heights.
COLUMN_GAP = 3.0

# A registration, branch or phone number around the name.
_LEADING_NUMBER = re.compile(r"^#\d+ ")
_TRAILING_NUMBER = re.compile(
    r"\s*(?:[(（][^)]*\d{4}.*|#\s*\d.*|(?:[ ,-]+[A-Za-z.]{2,6} ?: ?|\s)[A-Z]{0,2}\d{4}[\w ()./-]*)$"
)
_DECORATION = " *-=_~#:,;|·•®©™@!<>"
_SPACED_LETTERS = re.compile(r"(?:[^\W\d] ){2,}[^\W\d]")
_WEB_ADDRESS = re.compile(r"(?i)www\.|https?:|\w@[\w-]+\.|\.com\b")


@dataclass(frozen=True, slots=True)
class Name:
    text: str
    key: str
    label: Label
    rows: Sequence[Row]
    is_greeted: bool

    @property
    def boxes(self) -> list[TextBox]:
        return [box for row in self.rows for box in row.line.boxes]


def list_names(rows: Sequence[Row], vocabulary: Vocabulary) -> list[Name]:
    """Return the unpriced lines of `rows`, with wrapped names joined, from top to bottom."""
    names = []
    index = 0
    while index < len(rows):
        if rows[index].is_priced:
            index += 1
            continue
        name_rows = _collect_name_rows(rows, index)
        text = " ".join(_select_column(row, vocabulary) for row in name_rows)
        text, is_greeted = _remove_greeting(text, name_rows[0].label)
        is_greeted |= index > 0 and _ends_with_greeting(rows[index - 1])
        text = _remove_numbers(text).strip(_DECORATION)[:MAX_NAME_LENGTH]
        text = text.replace(" ", "") if _SPACED_LETTERS.fullmatch(text) else text
        label = vocabulary.read_label(text)
        is_web_address = _WEB_ADDRESS.search(text) and not label.has(Concept.LEGAL_FORM)
        if count_letters(text) >= MIN_NAME_LETTERS and not is_web_address:
            names.append(Name(restore_greek(text), build_key(text), label, name_rows, is_greeted))
        index += len(name_rows)
    return names


def _select_column(row: Row, vocabulary: Vocabulary) -> str:
    """Return the column of `row` that is likeliest a name, as in "Acme Ltd      INVOICE 12"."""
    columns = [[row.line.cells[0]]]
    for previous, cell in pairwise(row.line.cells):
        if cell.left - previous.right > COLUMN_GAP * min(cell.height, previous.height):
            columns.append([])
        columns[-1].append(cell)
    texts = [" ".join(cell.text for cell in column) for column in columns]
    if len(texts) == 1 or texts[0].endswith(":") or texts[1].startswith(":"):
        return row.line.text
    is_title = vocabulary.read_label(texts[0]).coverage == 1 and row.label.has(Concept.LEGAL_FORM)
    return texts[1] if is_title or count_letters(texts[0]) < MIN_NAME_LETTERS else texts[0]


def _remove_numbers(text: str) -> str:
    return _TRAILING_NUMBER.sub("", _LEADING_NUMBER.sub("", text))


def _collect_name_rows(rows: Sequence[Row], start: int) -> Sequence[Row]:
    end = start + 1
    last_end = min(start + MAX_NAME_ROWS, len(rows))
    while end < last_end and _continues_name(rows[end - 1], rows[end]):
        end += 1
    return rows[start:end]


def _continues_name(upper: Row, lower: Row) -> bool:
    """Return whether `lower` is the rest of a name that was wrapped or stacked as a logo."""
    if not (_is_name_part(upper) and _is_name_part(lower)) or re.search(r"\d{3}", upper.text):
        return False
    smaller, larger = sorted((upper.line.height, lower.line.height))
    gap = lower.line.middle - upper.line.middle
    if upper.label.has(Concept.LEGAL_FORM) or not 0 < gap < 1.7 * larger:
        return False
    lower_text = _remove_numbers(lower.text)
    own_length = len(build_key(re.sub(r"\(.*?\)", "", lower_text))) - sum(
        len(term.key) for term in lower.label.terms if term.concepts & NAME_CONCEPTS
    )
    has_suffix = lower.label.has(*NAME_CONCEPTS)
    is_same_font = smaller > 0.8 * larger
    is_stacked = is_same_font and all(row.text.isalpha() for row in (upper, lower))
    is_open = upper.text.endswith("&") or upper.text.count("(") > upper.text.count(")")
    is_dependent = lower_text.startswith("&") or (has_suffix and own_length <= 2)
    starts_with_suffix = has_suffix and build_key(lower_text).startswith(lower.label.terms[0].key)
    is_wrapped = starts_with_suffix and is_same_font and "(" in lower_text
    return (
        is_open
        or is_dependent
        or is_wrapped
        or (is_stacked and upper.text.isupper() == lower.text.isupper())
    )


def _is_name_part(row: Row) -> bool:
    is_address = row.label.has(Concept.ADDRESS) and not row.label.has(Concept.BUSINESS)
    is_other_text = is_address or row.label.has(Concept.HEADING, Concept.GREETING, Concept.CASH)
    return count_letters(row.text) >= 3 and not is_other_text and not row.is_priced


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
