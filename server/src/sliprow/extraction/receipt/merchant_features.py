"""Scores how much a text looks like the merchant's name."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

from rapidfuzz import fuzz

from sliprow.extraction.receipt.merchant_names import Name
from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.text import build_key, count_letters
from sliprow.extraction.receipt.vocabulary import NAME_CONCEPTS, Concept

MIN_STEM_LENGTH = 4
MIN_STEM_SIMILARITY = 88
BOILERPLATE = {
    Concept.AMOUNT,
    Concept.CARD,
    Concept.CASH,
    Concept.CHANGE,
    Concept.COLUMN,
    Concept.COUNT,
    Concept.DATE,
    Concept.HEADING,
    Concept.OTHER_DATE,
    Concept.PAID,
    Concept.SUBTOTAL,
    Concept.TAX,
    Concept.TERMINAL,
    Concept.TIP,
    Concept.TOTAL,
}

_DOMAIN = re.compile(r"(?i)(?:www\.|@|//)([a-z\d-]{3,})\.|([a-z\d-]{4,})\.com\b")
# A postal code beside a town, or a house number at either end of a street.
_ADDRESS = re.compile(
    r"(?:^|[ ,])\d{4,6}(?: [^\W\d]|$)|^\d{2,5},? [^\W\d]|"
    r"[^\W\d],? \d{1,3}[a-z]?,|[a-z] \d{1,3}[a-z]?$"
)
_PHONE = re.compile(r"\d{2,4}\)?[ ./-]\d{3,4}[ .-]?\d{2,4}")


@dataclass(frozen=True, slots=True)
class Page:
    """What a name is compared with."""

    keys_by_index: dict[int, str]
    domain_keys: Sequence[str]
    text_height: float
    contact_index: int | None
    header_row_count: int


def describe_page(rows: Sequence[Row], header_row_count: int) -> Page:
    contact_rows = [row for row in rows if _is_address(row) or _PHONE.search(row.text)]
    return Page(
        keys_by_index={row.index: build_key(row.text) for row in rows if not _is_address(row)},
        domain_keys=[build_key(m[1] or m[2]) for row in rows for m in _DOMAIN.finditer(row.text)],
        text_height=median(row.line.height for row in rows),
        contact_index=contact_rows[0].index if contact_rows else None,
        header_row_count=header_row_count,
    )


def score_wording(name: Name) -> float:
    """Score `name` by its own text. Zero is a plain name; boilerplate is far below."""
    text, label, key_length = name.text, name.label, max(len(name.key), 1)
    letter_count = count_letters(text)
    has_legal_form = label.has(Concept.LEGAL_FORM)
    boilerplate_length = sum(len(term.key) for term in label.terms if term.concepts & BOILERPLATE)
    suffix_length = sum(len(term.key) for term in label.terms if term.concepts & NAME_CONCEPTS)
    is_generic = suffix_length >= key_length
    words = text.split()
    is_sentence = len(words) >= 3 and (
        text.endswith(("?", ".")) or sum(word.islower() for word in words) * 2 > len(words)
    )
    return (
        3.0 * (has_legal_form and not is_generic)
        + 1.2 * (label.has(Concept.BUSINESS) and not has_legal_form and not is_generic)
        + 2.5 * name.is_greeted
        - 2.0 * is_generic
        - (2.0 if has_legal_form else 5.0) * min(1.0, 2 * boilerplate_length / key_length)
        - 3.0 * _is_address(name.rows[0])
        - 0.8 * label.has(Concept.ADDRESS)
        - 5.0 * min(1.0, 1.5 * sum(map(str.isdigit, text)) / letter_count)
        - 1.5 * max(0, 3 - letter_count)
        - 4.0 * (len(set(name.key)) * 5 < key_length and len(set(name.key)) < 4)
        - 2.0 * (is_sentence and not has_legal_form)
        - 1.5 * (":" in text or len(words) > 8)
        - 9.0 * max(0.0, 0.95 - min(box.confidence for box in name.boxes))
    )


def score_placement(name: Name, page: Page) -> float:
    """Score `name` by its size, its neighbours and its echoes elsewhere on the receipt."""
    key = name.key
    first, last = name.rows[0].index, name.rows[-1].index
    relative_height = max(row.line.height for row in name.rows) / page.text_height
    is_repeated = len(key) >= MIN_STEM_LENGTH and any(
        key[:12] in other
        for index, other in page.keys_by_index.items()
        if not first <= index <= last
    )
    rows_to_contact = page.contact_index - last if page.contact_index is not None else 0
    return (
        1.5 * max(-0.5, min(1.0, relative_height - 1))
        + 1.0 * is_repeated
        + 2.0 * any(share_stem(key, domain) for domain in page.domain_keys)
        + 0.8 * (0 < rows_to_contact <= 2)
        - 1.5 * (rows_to_contact < 0)
        - 1.5 * (first >= page.header_row_count)
        - 0.7 * (len(name.rows[0].line.cells) > 1)
    )


def share_stem(first_key: str, second_key: str) -> bool:
    is_long_enough = min(len(first_key), len(second_key)) >= MIN_STEM_LENGTH
    return is_long_enough and fuzz.partial_ratio(first_key, second_key) >= MIN_STEM_SIMILARITY


def _is_address(row: Row) -> bool:
    if row.index == 0 or row.label.has(Concept.LEGAL_FORM, Concept.BUSINESS, Concept.HEADING):
        return False
    has_digit = bool(re.search(r"(?<![A-Za-z])\d", row.text))
    has_words = count_letters(row.text) >= 4
    return (
        has_words
        and has_digit
        and (row.label.has(Concept.ADDRESS) or bool(_ADDRESS.search(row.text)))
    )
