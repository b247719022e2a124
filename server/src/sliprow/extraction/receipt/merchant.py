"""Chooses the merchant's name by position, size, wording and repetition."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

from rapidfuzz import fuzz

from sliprow.extraction.fields import TextField
from sliprow.extraction.receipt.merchant_names import Name, list_names
from sliprow.extraction.receipt.rows import Row
from sliprow.extraction.receipt.text import build_key, count_letters
from sliprow.extraction.receipt.vocabulary import Concept, Vocabulary
from sliprow.extraction.text_box import merge_bounding_boxes

WEIGHTS = {
    "rank": -0.7,
    "size": 1.5,
    "legal_form": 2.5,
    "business": 1.2,
    "greeted": 2.5,
    "repeated": 1.2,
    "domain": 1.5,
    "heading": -5.0,
    "address": -3.0,
    "digits": -5.0,
    "short": -1.5,
    "sentence": -1.5,
    "lower_case": -1.5,
    "illegible": -6.0,
    "above_address": 0.7,
    "below_address": -1.5,
    "columns": -1.0,
}
MAX_RANK = 8
MIN_SCORE = -4.0
CERTAIN_SCORE = 0.0
CERTAIN_LEAD = 0.5
MIN_OCR_CONFIDENCE = 0.9

_DOMAIN = re.compile(r"(?i)(?:www\.|@|//)([a-z\d-]{3,})\.|([a-z\d-]{4,})\.com\b")
_BOILERPLATE = {
    Concept.HEADING,
    Concept.DATE,
    Concept.TOTAL,
    Concept.COLUMN,
    Concept.TAX,
    Concept.CASH,
    Concept.CARD,
    Concept.SUBTOTAL,
    Concept.AMOUNT,
    Concept.TERMINAL,
    Concept.GREETING,
    Concept.COUNT,
    Concept.PAID,
    Concept.CHANGE,
}


@dataclass(frozen=True, slots=True)
class Page:
    """What a name is compared with."""

    rows: Sequence[Row]
    keys: Sequence[str]
    domain_keys: Sequence[str]
    text_height: float
    address_index: int | None


def choose_merchant(rows: Sequence[Row], vocabulary: Vocabulary) -> TextField:
    names = list_names(rows, vocabulary)
    if not names:
        return TextField()
    ranked = sorted(_score_names(names, rows), key=lambda pair: pair[0], reverse=True)
    best_score, best = ranked[0]
    if best_score < MIN_SCORE:
        return TextField()
    rivals = [(score, name) for score, name in ranked[1:] if not _are_similar(name, best)]
    is_certain = (
        best_score >= CERTAIN_SCORE
        and (not rivals or best_score - rivals[0][0] >= CERTAIN_LEAD)
        and min(box.confidence for box in best.boxes) >= MIN_OCR_CONFIDENCE
        and any(entry.is_clear for row in rows for entry in row.entries)
    )
    others = [name.text for score, name in ranked if score >= MIN_SCORE and name.text != best.text]
    return TextField(
        value=best.text,
        confidence=round(min(0.95, 0.7 + 0.05 * best_score), 2) if is_certain else 0.45,
        bounding_box=merge_bounding_boxes(best.boxes),
        alternatives=list(dict.fromkeys(others))[:3],
    )


def _score_names(names: Sequence[Name], rows: Sequence[Row]) -> list[tuple[float, Name]]:
    page = Page(
        rows=rows,
        keys=[build_key(row.text) for row in rows],
        domain_keys=[build_key(m[1] or m[2]) for row in rows for m in _DOMAIN.finditer(row.text)],
        text_height=median(row.line.height for row in rows),
        address_index=next((row.index for row in rows if _is_address(row)), None),
    )
    scored = []
    plausible_indexes: set[int] = set()
    for name in names:
        features = _measure_features(name, page)
        score = sum(WEIGHTS[feature] * value for feature, value in features.items())
        rank = sum(index < name.rows[0].index for index in plausible_indexes)
        rank = min(MAX_RANK, rank + name.rows[0].index * 0.15)
        scored.append((score + WEIGHTS["rank"] * rank, name))
        if score > -1:
            plausible_indexes.add(name.rows[0].index)
    return scored


def _measure_features(name: Name, page: Page) -> dict[str, float]:
    key = build_key(name.text)
    first, last = name.rows[0].index, name.rows[-1].index
    letter_count = count_letters(name.text)
    other_keys = [*page.keys[:first], *page.keys[last + 1 :]]
    boilerplate_length = sum(len(t.key) for t in name.label.terms if t.concepts & _BOILERPLATE)
    has_digit = any(map(str.isdigit, name.text))
    has_legal_form = name.label.has(Concept.LEGAL_FORM)
    height = max(row.line.height for row in name.rows)
    return {
        "size": max(-0.5, min(1.0, height / page.text_height - 1)),
        "legal_form": has_legal_form,
        "business": name.label.has(Concept.BUSINESS) and not has_legal_form,
        "greeted": name.is_greeted,
        "repeated": len(key) >= 4 and any(key[:12] in other for other in other_keys),
        "domain": any(_share_stem(key, domain) for domain in page.domain_keys),
        "heading": min(1.0, 2 * boilerplate_length / max(len(key), 1))
        * (0.4 if has_legal_form else 1),
        "address": name.label.has(Concept.ADDRESS) * (1 if has_digit else 0.4),
        "digits": min(1.0, 1.5 * sum(map(str.isdigit, name.text)) / letter_count),
        "short": max(0, 4 - letter_count),
        "sentence": len(name.text.split()) > 6
        or name.text.endswith(("!", "?"))
        or ":" in name.text,
        "lower_case": name.text.islower() and " " in name.text,
        "illegible": max(0.0, 0.95 - min(box.confidence for box in name.boxes)),
        "above_address": page.address_index is not None and 0 < page.address_index - last <= 2,
        "below_address": page.address_index is not None and first > page.address_index,
        "columns": len(name.rows[0].line.cells) > 1,
    }


def _is_address(row: Row) -> bool:
    return (
        row.label.has(Concept.ADDRESS)
        and not row.label.has(Concept.LEGAL_FORM)
        and any(map(str.isdigit, row.text))
    )


def _share_stem(key: str, domain_key: str) -> bool:
    return min(len(key), len(domain_key)) >= 4 and fuzz.partial_ratio(key, domain_key) >= 88


def _are_similar(first: Name, second: Name) -> bool:
    return _share_stem(build_key(first.text), build_key(second.text))
