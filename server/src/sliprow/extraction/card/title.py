"""Finds the job title."""

import re
from collections.abc import Sequence

from sliprow.extraction.card.candidates import Candidate, rank_candidates
from sliprow.extraction.card.segments import (
    Segment,
    find_next_line,
    is_below,
    is_right_of,
    measure_height_ratio,
)
from sliprow.extraction.card.vocabulary import (
    BUSINESS_WORDS,
    CJK_CHARACTER,
    CONNECTORS,
    DEPARTMENTS,
    JOB_TITLES,
    LEGAL_FORMS,
    SLOGAN_WORDS,
    fold_text,
    is_credentials,
)

MIN_SCORE = 1.0
MAX_WORD_COUNT = 9
AGENT_NOUN = re.compile(r"\w{3}(?:er|or|ar|ist|ant|ian|eur|rice|ora|ore|ista|erin)$")


def is_job_title(text: str) -> bool:
    is_short = len(text.split()) <= MAX_WORD_COUNT and not re.search(r"\d{5}", text)
    return is_short and JOB_TITLES.occurs_in(text) and not LEGAL_FORMS.occurs_in(text)


def find_titles(segments: Sequence[Segment], name: Candidate | None) -> list[Candidate]:
    """Return the possible titles, the likeliest first. `segments` must not hold the name."""
    segments = [
        segment
        for segment in segments
        if is_job_title(segment.text) or not is_credentials(segment.text)
    ]
    candidates = []
    for segment in segments:
        is_other_text = re.search(r"\d\d", segment.text) or LEGAL_FORMS.occurs_in(segment.text)
        if is_other_text and not is_job_title(segment.text):
            continue
        lines = _extend_title(segment, segments)
        text = _join_lines(lines)
        text_score = max(_score_text(segment.text), _score_text(text))
        score = text_score + _score_position(segment, name, segments)
        candidates.append(Candidate(text, score, lines))
    return rank_candidates(candidates, MIN_SCORE)


def _score_text(text: str) -> float:
    prose_penalty = 1.5 * SLOGAN_WORDS.occurs_in(CONNECTORS.remove_from(text))
    if is_job_title(text):
        return 3 - prose_penalty - BUSINESS_WORDS.ends(text)
    if DEPARTMENTS.occurs_in(text):
        return 0.5 - prose_penalty
    if BUSINESS_WORDS.occurs_in(text):
        return -0.9 - prose_penalty
    return (0.2 if AGENT_NOUN.search(fold_text(text)) else -0.4) - prose_penalty


def _score_position(segment: Segment, name: Candidate | None, segments: Sequence[Segment]) -> float:
    if name is None:
        return -1
    if segment.text_height > 1.3 * name.area.text_height:
        return -0.5
    if segment == find_next_line(name.area, segments, max_gap=1.2):
        return 2
    is_beside = is_right_of(segment, name.area, 1) or is_right_of(name.area, segment, 1)
    if is_beside or segment == find_next_line(name.area, segments, max_gap=3):
        return 1.5
    if is_right_of(segment, name.area) or is_right_of(name.area, segment):
        return 1.2
    return 1 if is_below(name.area, segment, 1.2) or is_below(segment, name.area, 3) else -0.6


def _extend_title(first: Segment, segments: Sequence[Segment]) -> tuple[Segment, ...]:
    """Add the rest of a title that a separator or a line break divided."""
    beside = next((other for other in segments if is_right_of(other, first, max_gap=1.5)), None)
    is_translation = CJK_CHARACTER.match(first.text) and beside and beside.text.isascii()
    if (
        beside
        and not is_translation
        and (is_job_title(beside.text) or DEPARTMENTS.covers(beside.text))
    ):
        return (first, beside)
    second = find_next_line(first, segments, max_gap=0.6)
    if second is None or measure_height_ratio(first, second) < 0.7:
        return (first,)
    return (first, second) if _continues_title(second.text, first.text) else (first,)


def _continues_title(second: str, first: str) -> bool:
    if first.endswith(("&", ",", "/", "-")) or CONNECTORS.ends(first):
        return True
    if second.startswith("&") or CONNECTORS.covers(second.split()[0]):
        return True
    if CJK_CHARACTER.search(first + second):
        return False
    if is_job_title(second):
        # "Senior / Sales Manager" and "Sales and Marketing / Manager".
        is_function = is_job_title(first) or DEPARTMENTS.occurs_in(first)
        if " " not in fold_text(first):
            return is_function and first.isascii()
        return is_function and " " not in fold_text(second) and not JOB_TITLES.ends(first)
    # "Director of Business / Development".
    return CONNECTORS.occurs_in(first) and " " not in second and DEPARTMENTS.covers(second)


def _join_lines(lines: Sequence[Segment]) -> str:
    separator = " | " if is_right_of(lines[-1], lines[0]) else " "
    text = separator.join(line.text for line in lines).strip(" ,-–—:/")
    if CJK_CHARACTER.match(text) and is_job_title(text):
        # The department comes first, with a space before the title.
        return " ".join(filter(is_job_title, text.split())) or text
    # In most sans-serif fonts a capital I and a small l are the same shape.
    text = re.sub(r"\bAl\b", "AI", re.sub(r"\blT\b", "IT", text))
    return text[1:-1] if text.startswith("(") and text.endswith(")") else text
