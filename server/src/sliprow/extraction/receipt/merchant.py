"""Chooses the merchant's name."""

from collections.abc import Sequence
from dataclasses import dataclass

from rapidfuzz import fuzz

from sliprow.extraction.fields import TextField
from sliprow.extraction.receipt.merchant_features import (
    MIN_STEM_SIMILARITY,
    Page,
    describe_page,
    score_placement,
    score_wording,
    share_stem,
)
from sliprow.extraction.receipt.merchant_names import Name, list_names
from sliprow.extraction.receipt.sections import Sections
from sliprow.extraction.receipt.text import split_words
from sliprow.extraction.receipt.vocabulary import NAME_CONCEPTS, Concept, Vocabulary
from sliprow.extraction.text_box import merge_bounding_boxes

# A name loses this much for each plausible name above it, and a little for any other row.
RANK_PENALTY = 0.7
ROW_PENALTY = 0.1
MAX_POSITION_PENALTY = 3.5
PLAUSIBLE_WORDING_SCORE = -1.0

MIN_SCORE = -3.5
CERTAIN_SCORE = 0.0
CERTAIN_LEAD = 0.5
MIN_OCR_CONFIDENCE = 0.9
MAX_ALTERNATIVES = 3


@dataclass(frozen=True, slots=True)
class Candidate:
    name: Name
    score: float


def choose_merchant(sections: Sections, vocabulary: Vocabulary) -> TextField:
    rows = sections.rows
    page = describe_page(rows, len(sections.header))
    table_indexes = {row.index for row in sections.table}
    names = [
        name
        for name in list_names(rows, vocabulary)
        if name.rows[0].index not in table_indexes or name.label.has(*NAME_CONCEPTS)
    ]
    candidates = [item for item in _rank_names(names, page) if item.score >= MIN_SCORE]
    if not candidates:
        return TextField()
    best = candidates[0]
    name = _find_full_name(best.name, candidates, page)
    rivals = [item.score for item in candidates[1:] if not share_stem(item.name.key, best.name.key)]
    is_certain = (
        best.score >= CERTAIN_SCORE
        and best.score - max(rivals, default=MIN_SCORE) >= CERTAIN_LEAD
        and min(box.confidence for box in name.boxes) >= MIN_OCR_CONFIDENCE
        and not _is_kind_of_business(name, vocabulary)
    )
    others = dict.fromkeys(item.name.text for item in candidates if item.name.text != name.text)
    return TextField(
        value=name.text,
        confidence=round(min(0.95, 0.7 + 0.05 * best.score), 2) if is_certain else 0.45,
        bounding_box=merge_bounding_boxes(name.boxes),
        alternatives=list(others)[:MAX_ALTERNATIVES],
    )


def _is_kind_of_business(name: Name, vocabulary: Vocabulary) -> bool:
    """Return whether `name` is one word such as "Supermarket", as printed below a logo."""
    label = vocabulary.read_label(name.text, allow_misreadings=True)
    return len(split_words(name.text)) == 1 and label.has(Concept.BUSINESS)


def _rank_names(names: Sequence[Name], page: Page) -> list[Candidate]:
    candidates = []
    rank = 0
    for name in names:
        wording_score = score_wording(name)
        penalty = min(MAX_POSITION_PENALTY, RANK_PENALTY * rank + ROW_PENALTY * name.rows[0].index)
        candidates.append(Candidate(name, wording_score + score_placement(name, page) - penalty))
        rank += wording_score > PLAUSIBLE_WORDING_SCORE
    return sorted(candidates, key=lambda candidate: candidate.score, reverse=True)


def _find_full_name(name: Name, candidates: Sequence[Candidate], page: Page) -> Name:
    """Prefer the business name that a logo abbreviates: plain print is read more reliably."""
    if name.label.has(*NAME_CONCEPTS):
        return name
    for candidate in candidates:
        other = candidate.name
        is_extension = fuzz.ratio(other.key[: len(name.key)], name.key) >= MIN_STEM_SIMILARITY
        is_in_header = other.rows[0].index < page.header_row_count
        if is_extension and is_in_header and other.label.has(*NAME_CONCEPTS):
            return other
    return name
