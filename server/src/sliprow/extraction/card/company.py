"""Finds the company, whose name is often a logo set on several lines."""

import re
from collections.abc import Iterator, Sequence
from itertools import pairwise

from sliprow.extraction.card.candidates import Candidate, rank_candidates
from sliprow.extraction.card.evidence import CardEvidence, get_initials, has_legal_form
from sliprow.extraction.card.segments import (
    Segment,
    find_next_line,
    is_below,
    is_right_of,
    join_segments,
    measure_height_ratio,
)
from sliprow.extraction.card.title import is_job_title
from sliprow.extraction.card.vocabulary import (
    BUSINESS_WORDS,
    CONNECTORS,
    DEPARTMENTS,
    IDENTIFIER_LABELS,
    LEGAL_FORMS,
    SLOGAN_WORDS,
    fold_text,
    is_credentials,
    squash_text,
)

MIN_SCORE = 0.4
MAX_LINE_COUNT = 3
MIN_LIST_LENGTH = 3
REGISTRATION_NUMBER = re.compile(r"\([^()]*\d{5}[^()]*\)|\b[A-Z]{2,3}[ :.]*\d{5,}$")


def find_companies(segments: Sequence[Segment], evidence: CardEvidence) -> list[Candidate]:
    """Return the possible company names, the likeliest first."""
    usable = [
        segment
        for segment in segments
        if _can_be_company(segment.text) and not _is_listed_service(segment, segments, evidence)
    ]
    candidates = (
        Candidate(_join_text(lines), _score_lines(lines, evidence), lines)
        for first in usable
        for lines in _list_stacks(first, usable)
    )
    return rank_candidates(candidates, MIN_SCORE)


def _join_text(lines: Sequence[Segment]) -> str:
    return REGISTRATION_NUMBER.sub("", join_segments(lines).text).strip(" ,:-–")


def _can_be_company(text: str) -> bool:
    name = REGISTRATION_NUMBER.sub("", text)
    is_identifier = IDENTIFIER_LABELS.occurs_in(name) and re.search(r"\d{3}", name)
    is_other_text = is_identifier or is_credentials(name) or SLOGAN_WORDS.covers(name)
    return re.search(r"[^\W\d]", name) is not None and not is_other_text


def _is_listed_service(
    segment: Segment, segments: Sequence[Segment], evidence: CardEvidence
) -> bool:
    """Tell whether `segment` is one entry of a line such as "Brakes | Tyres | Exhausts"."""
    is_listed = sum(other.boxes == segment.boxes for other in segments) >= MIN_LIST_LENGTH
    return (
        is_listed and not has_legal_form(segment.text) and evidence.match_domain(segment.text) < 1
    )


def _list_stacks(first: Segment, segments: Sequence[Segment]) -> Iterator[tuple[Segment, ...]]:
    lines: tuple[Segment, ...] = (first,)
    yield lines
    while len(lines) < MAX_LINE_COUNT:
        beside = next((other for other in segments if is_right_of(other, lines[-1], 1)), None)
        following = beside or find_next_line(lines[-1], segments, max_gap=0.6)
        if following is None:
            return
        lines = (*lines, following)
        yield lines


def _is_descriptor(text: str) -> bool:
    """Tell whether `text` only says what kind of company it is, as "Design Studio" does."""
    return not CONNECTORS.remove_from(BUSINESS_WORDS.remove_from(LEGAL_FORMS.remove_from(text)))


def _is_sentence(text: str) -> bool:
    """A tagline capitalises its first word only, whatever its language."""
    words = [word for word in text.split() if word.isalpha() and not CONNECTORS.covers(word)]
    return len(words) > 1 and words[0].istitle() and all(word.islower() for word in words[1:])


def _score_lines(lines: Sequence[Segment], evidence: CardEvidence) -> float:
    area = join_segments(lines)
    text = area.text
    word_count = len(text.split())
    weighted_evidence = [
        (has_legal_form(text), 4),
        (evidence.match_domain(text), 3.5),
        (BUSINESS_WORDS.occurs_in(text), 1.5),
        (evidence.measure_prominence(area), 1.5),
        (evidence.address is not None and is_below(evidence.address, area), 1.5),
        (_is_descriptor(text), -1),
        (
            SLOGAN_WORDS.occurs_in(text),
            -0.5 if word_count <= 4 and BUSINESS_WORDS.ends(text) else -2.5,
        ),
        (is_job_title(text), -2),
        (DEPARTMENTS.occurs_in(BUSINESS_WORDS.remove_from(text)), -1),
        (_is_sentence(text), -2),
        (word_count > 6, -1.5 if LEGAL_FORMS.ends(text) else -3),
        (len(squash_text(text)) < 3, -1.5),
        (text.count(",") > 1 or text.endswith(("!", "...")), -1.5),
        (area.confidence < 0.8, -1),
    ]
    score = 0.5 + sum(strength * weight for strength, weight in weighted_evidence)
    return score + sum(_score_join(upper, lower, evidence) for upper, lower in pairwise(lines))


def _score_join(upper: Segment, lower: Segment, evidence: CardEvidence) -> float:
    """Return how much more likely two neighbouring lines are one name than two texts."""
    if LEGAL_FORMS.ends(upper.text) or len(squash_text(upper.text)) < 2:
        return -3
    logo = squash_text(upper.text)
    if squash_text(lower.text).startswith(logo) or get_initials(lower.text).startswith(logo):
        # A logo or a monogram above the company's full name.
        return -3
    if _is_descriptor(lower.text) or CONNECTORS.ends(upper.text) or upper.text.endswith("&"):
        return 1.2
    spells_domain = evidence.match_domain(f"{upper.text} {lower.text}") == 1
    if spells_domain and all(evidence.match_domain(line.text) < 1 for line in (upper, lower)):
        return 0.6
    is_lowercase_phrase = lower.text.islower() and " " in lower.text and not upper.text.islower()
    if is_lowercase_phrase or SLOGAN_WORDS.occurs_in(lower.text):
        return -1.8
    is_short = all(len(CONNECTORS.remove_from(line.text).split()) <= 2 for line in (upper, lower))
    if BUSINESS_WORDS.ends(lower.text) and not BUSINESS_WORDS.occurs_in(upper.text):
        word_count = len(fold_text(lower.text).split())
        is_subtitle = word_count <= 3 and upper.text_height >= lower.text_height
        return 0.5 if is_subtitle else -1
    is_same_style = measure_height_ratio(upper, lower) > 0.75
    if is_short and (is_same_style or _is_descriptor(upper.text)):
        return 0.6 if evidence.measure_prominence(lower) > 0.1 else -0.3
    return -1.8
