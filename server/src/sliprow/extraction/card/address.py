"""Finds the postal address, which may span several lines."""

import math
import re
from collections.abc import Sequence

from sliprow.extraction.card.candidates import Candidate, rank_candidates
from sliprow.extraction.card.country import POSTAL_CODES, US_STATES, find_country_name
from sliprow.extraction.card.segments import Segment, is_below, is_right_of, measure_height_ratio
from sliprow.extraction.card.vocabulary import (
    ADDRESS_LABELS,
    BUILDING_WORDS,
    BUSINESS_WORDS,
    IDENTIFIER_LABELS,
    JOB_TITLES,
    LEGAL_FORMS,
    SLOGAN_WORDS,
    STREET_WORDS,
)

MIN_FIRST_LINE_SCORE = 1.5
MAX_LINE_COUNT = 6

POSTAL_CODE_AND_TOWN = re.compile(
    r"(?:^|[,\s-])(?:\d{4,6}|\d{3} \d\d) +[^\W\d]{3}|[^\W\d]{2}[.,]?[ -]+(?:\d{4,6}|\d{3} \d{3})\b"
)
HOUSE_NUMBER = re.compile(
    r"^(?:#|No\.? ?)?\d{1,5}[A-Za-z]?[,/ -]+\w|[^\W\d]{4}\.?,? \d{1,3} ?[a-z]?(?:$|,)"
)
TOWN_AND_STATE = re.compile(rf"[^\W\d], ?(?:{US_STATES})\.?$")
DATE_OR_HOURS = re.compile(
    r"\d ?[ap]\.?m\b|\d:\d\d|24 ?/ ?7|\b(?:since|est|seit|depuis|desde|dal)\b"
    r"|\b(?:may|june|july|\w+uary|\w+ember) 20\d\d",
    re.IGNORECASE,
)


def find_addresses(segments: Sequence[Segment]) -> list[Candidate]:
    """Return the blocks of address lines, the likeliest first."""
    unused = [segment for segment in segments if not _is_other_text(segment.text)]
    addresses = []
    for seed in sorted(unused, key=lambda segment: -_score_line(segment.text)):
        if seed not in unused or _score_line(seed.text) < MIN_FIRST_LINE_SCORE:
            continue
        block = _grow_block(seed, unused)
        unused = [segment for segment in unused if segment not in block]
        lines = tuple(segment for segment in segments if segment in block)
        value = ", ".join(_remove_label(line.text).strip(" ,;-–") for line in lines)
        addresses.append(Candidate(value, sum(_score_line(line.text) for line in lines), lines))
    return rank_candidates(addresses)


def _remove_label(text: str) -> str:
    label, colon, rest = text.partition(":")
    return rest if colon and (not label or ADDRESS_LABELS.covers(label)) else text


def _is_other_text(text: str) -> bool:
    if not re.search(r"\d", text):
        is_identity = LEGAL_FORMS.occurs_in(text) or JOB_TITLES.occurs_in(text)
        return is_identity or ADDRESS_LABELS.covers(text)
    if STREET_WORDS.occurs_in(re.sub(r"\d+", " ", text)):
        return False
    is_date_or_hours = DATE_OR_HOURS.search(text) is not None
    return is_date_or_hours or IDENTIFIER_LABELS.occurs_in(text) or JOB_TITLES.occurs_in(text)


def _has_postal_code(text: str) -> bool:
    return any(pattern.search(text) for pattern in POSTAL_CODES.values())


def _score_line(text: str) -> float:
    address = _remove_label(text).strip()
    has_number = re.search(r"\d", address) is not None
    words = re.sub(r"\d+", " ", address)
    has_postal_code = _has_postal_code(address)
    evidence = [
        (address != text, 1.5),
        (STREET_WORDS.occurs_in(words) and has_number, 2),
        (STREET_WORDS.ends(words) and not has_number, 1),
        (BUILDING_WORDS.occurs_in(words), 1 if has_number else 0.5),
        (has_postal_code, 2.5),
        (not has_postal_code and POSTAL_CODE_AND_TOWN.search(address), 1.5),
        (HOUSE_NUMBER.search(address), 0.7),
        (TOWN_AND_STATE.search(address), 1.5),
        (find_country_name(address), 1.5 if "," in address else 1),
        ("," in address, 0.4),
    ]
    return sum(weight for is_present, weight in evidence if is_present)


def _grow_block(seed: Segment, segments: Sequence[Segment]) -> list[Segment]:
    block = [seed]
    for line in block:
        for segment in segments:
            is_free = segment not in block and len(block) < MAX_LINE_COUNT
            if is_free and _continues_address(segment, line):
                block.append(segment)
    return block


def _continues_address(segment: Segment, line: Segment) -> bool:
    """Tell whether `segment` belongs to the same address as its neighbour `line`."""
    is_larger = segment.text_height > 1.25 * line.text_height
    is_heading = is_larger and not re.search(r"\d", segment.text)
    if is_heading or measure_height_ratio(segment, line) < 0.6:
        return False
    is_after = _follows_line(segment, line)
    if _score_line(segment.text) >= 0.5:
        return is_after or _follows_line(line, segment)
    # A line without evidence of its own is the town, if it follows the street.
    is_prose = SLOGAN_WORDS.occurs_in(segment.text) or BUSINESS_WORDS.occurs_in(segment.text)
    return is_after and not is_prose and _is_unfinished(line.text)


def _follows_line(second: Segment, first: Segment) -> bool:
    # A street and its town may stand at the two ends of one line.
    is_town_only = _has_postal_code(second.text) and not STREET_WORDS.occurs_in(second.text)
    max_gap = math.inf if is_town_only and STREET_WORDS.ends(first.text) else 1.5
    return is_below(second, first) or is_right_of(second, first, max_gap)


def _is_unfinished(text: str) -> bool:
    if _has_postal_code(text) or find_country_name(text):
        return False
    if STREET_WORDS.ends(text):
        return True
    return _score_line(text) >= 0.5 and not POSTAL_CODE_AND_TOWN.search(text)
