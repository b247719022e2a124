"""Finds the name of the person."""

import re
from collections.abc import Iterator, Sequence

from sliprow.extraction.card.candidates import Candidate, rank_candidates
from sliprow.extraction.card.evidence import CardEvidence, has_legal_form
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
    CJK_CHARACTER,
    CREDENTIALS,
    DEPARTMENTS,
    FAMILY_NAMES,
    GIVEN_NAMES,
    HONORIFICS,
    JOB_TITLES,
    NAME_PARTICLES,
    SLOGAN_WORDS,
    fold_text,
    squash_text,
    starts_with_family_name,
)

MIN_SCORE = 1.1
SCORE_BY_WORD_COUNT = {1: -1.0, 2: 1.0, 3: 0.8, 4: 0.3, 5: -0.5}
NAME_WORD = re.compile(r"[(\"“]?[^\W\d_]+(?:[-'’.][^\W\d_]+)*[.,)\"”]?")

PARENTHESIZED_AFFIX = re.compile(r" *\((?:[DM]rs?|Ms|s?he ?/.*|they ?/.*)\.?\)", re.IGNORECASE)
ABBREVIATION = re.compile(r"(?:[A-Z][a-z]{0,3}[.-]?){2,5},?")


def find_names(segments: Sequence[Segment], evidence: CardEvidence) -> list[Candidate]:
    """Return the possible names, the likeliest first."""
    titles = [segment for segment in segments if is_job_title(segment.text)]
    candidates = []
    for lines in _list_arrangements(segments):
        area = join_segments(lines)
        printed_name = _remove_affixes(area.text)
        name = _restore_space(printed_name, evidence)
        text_score = _score_text(name, evidence)
        if text_score is None:
            continue
        score = text_score + _score_position(area, titles) + evidence.measure_prominence(area)
        score += 2 * (printed_name != area.text) - 0.5 * (len(lines) - 1)
        candidates.append(Candidate(name, score, lines))
    return rank_candidates(candidates, MIN_SCORE)


def _list_arrangements(segments: Sequence[Segment]) -> Iterator[tuple[Segment, ...]]:
    """Yield each segment, and each pair that may be a given name and a family name set apart."""
    for segment in segments:
        yield (segment,)
        beside = next((other for other in segments if is_right_of(other, segment, 1.5)), None)
        for other in (beside, find_next_line(segment, segments, max_gap=0.8)):
            if other is None or measure_height_ratio(segment, other) < 0.6:
                continue
            word_counts = sorted(len(part.text.split()) for part in (segment, other))
            is_same_size = measure_height_ratio(segment, other) > 0.85
            if word_counts == [1, 1] or (word_counts == [1, 2] and is_same_size):
                yield (segment, other)


def _remove_affixes(text: str) -> str:
    """Remove honorifics before the name and credentials after it."""
    text = PARENTHESIZED_AFFIX.sub("", text)
    name, _, suffix = text.partition(",")
    first_suffix = suffix.strip().partition(" ")[0]
    has_credentials = squash_text(first_suffix) in CREDENTIALS or (
        " " in name and ABBREVIATION.fullmatch(first_suffix)
    )
    words = re.sub(r"(?<=[a-z]\.)(?=[A-Z])", " ", name if has_credentials else text).split()
    while len(words) > 1 and squash_text(words[0]) in HONORIFICS:
        words.pop(0)
    # "Ma" and "Do" are also family names, so only a third word in capitals is a credential.
    while len(words) > 2 and squash_text(words[-1]) in CREDENTIALS and not words[-1].istitle():
        words.pop()
    return " ".join(words)


def _restore_space(text: str, evidence: CardEvidence) -> str:
    """Split a word such as "JOHNDOE", where a change of weight or colour replaced the space."""
    if not text.isalpha() or not text.isascii() or text.istitle() or text.lower() in GIVEN_NAMES:
        return text
    for index in range(len(text) - 3, 2, -1):
        given_name, family_name = text[:index].lower(), text[index:].lower()
        is_confirmed = (
            text[index:].istitle()
            or family_name in FAMILY_NAMES
            or {given_name, given_name[0] + family_name} & set(evidence.mailboxes)
        )
        if given_name in GIVEN_NAMES and is_confirmed:
            return f"{text[:index]} {text[index:]}"
    return text


def _score_text(name: str, evidence: CardEvidence) -> float | None:
    """Return the evidence in the text itself, or None if it cannot be a name."""
    if has_legal_form(name):
        return None
    if CJK_CHARACTER.match(name):
        return _score_cjk_name(name)
    printed_words = name.split()
    if not all(NAME_WORD.fullmatch(word) for word in printed_words):
        return None
    words = [squash_text(word) for word in printed_words]
    words = [word for word in words if word not in NAME_PARTICLES or word == words[0]]
    if len(words) not in SCORE_BY_WORD_COUNT or len("".join(words)) < 3 or not all(words):
        return None

    first_word = fold_text(printed_words[0]).partition(" ")[0]
    has_given_name = first_word in GIVEN_NAMES or any(word in GIVEN_NAMES for word in words[:2])
    has_stray_lowercase = not name.islower() and any(
        word.islower() and squash_text(word) not in NAME_PARTICLES for word in printed_words
    )
    mailbox_match = evidence.match_mailbox(words)
    weighted_evidence = [
        (has_given_name, 2),
        (words[-1] in FAMILY_NAMES or words[0] in FAMILY_NAMES, 1),
        (mailbox_match, 3),
        (has_stray_lowercase, -1),
        (BUSINESS_WORDS.occurs_in(name) or DEPARTMENTS.occurs_in(name), -4.5),
        (JOB_TITLES.occurs_in(name), -4),
        (SLOGAN_WORDS.occurs_in(name), -2),
        (0 if has_given_name else evidence.match_domain(name), -2.5),
    ]
    return SCORE_BY_WORD_COUNT[len(words)] + sum(x * weight for x, weight in weighted_evidence)


def _score_cjk_name(name: str) -> float | None:
    characters = name.replace(" ", "")
    is_name_shaped = 2 <= len(characters) <= 6 and all(map(CJK_CHARACTER.match, characters))
    if not is_name_shaped or any(
        terms.occurs_in(characters) for terms in (JOB_TITLES, BUSINESS_WORDS, DEPARTMENTS)
    ):
        return None
    return 0.5 + 3 * starts_with_family_name(characters) + (" " in name)


def _score_position(area: Segment, titles: Sequence[Segment]) -> float:
    if any(is_below(title, area, max_gap=1.2) for title in titles):
        return 2
    is_near_title = any(
        is_below(area, title, max_gap=1.2)
        or is_below(title, area, max_gap=2.5)
        or is_right_of(title, area)
        or is_right_of(area, title)
        for title in titles
    )
    return 1 if is_near_title else 0
