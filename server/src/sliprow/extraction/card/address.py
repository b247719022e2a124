"""Finds the postal address, which may span several lines."""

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
OPENING_HOURS = re.compile(
    r"(?i)\d ?[ap]\.?m\b|\d:\d\d|24 ?/ ?7|\b(?:since|est|seit|depuis|desde)\b"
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
    is_identifier = IDENTIFIER_LABELS.occurs_in(text) and not STREET_WORDS.occurs_in(text)
    return is_identifier or OPENING_HOURS.search(text) is not None


def _score_line(text: str) -> float:
    address = _remove_label(text).strip()
    has_number = re.search(r"\d", address) is not None
    words = re.sub(r"\d+", " ", address)
    has_postal_code = any(pattern.search(address) for pattern in POSTAL_CODES.values())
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
    is_heading = segment.text_height > 1.25 * line.text_height and not re.search(
        r"\d", segment.text
    )
    if is_heading or measure_height_ratio(segment, line) < 0.6:
        return False
    is_after = is_below(segment, line) or is_right_of(segment, line, max_gap=1.5)
    is_before = is_below(line, segment) or is_right_of(line, segment, max_gap=1.5)
    if _score_line(segment.text) >= 0.5:
        return is_after or is_before
    # A line without evidence of its own is the town, if the address is not yet complete.
    is_complete = find_country_name(line.text) or POSTAL_CODE_AND_TOWN.search(line.text[5:])
    is_prose = SLOGAN_WORDS.occurs_in(segment.text) or BUSINESS_WORDS.occurs_in(segment.text)
    has_evidence = _score_line(line.text) >= 0.5 and not re.match(r"\d{4,5} \D+$", line.text)
    is_town = has_evidence or STREET_WORDS.occurs_in(line.text)
    return is_after and is_town and not is_complete and not is_prose
