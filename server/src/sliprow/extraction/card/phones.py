"""Finds phone numbers, tells them from fax and registration numbers, and formats them as E.164."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field

import phonenumbers

from sliprow.extraction.card.candidates import Candidate
from sliprow.extraction.card.country import POSTAL_CODES
from sliprow.extraction.card.segments import Segment, is_below, is_label, split_segment
from sliprow.extraction.card.vocabulary import (
    FAX_LABELS,
    IDENTIFIER_LABELS,
    PHONE_LABELS,
    STREET_WORDS,
)

MIN_DIGIT_COUNT = 7
MAX_DIGIT_COUNT = 15
MIN_UNLABELLED_DIGIT_COUNT = 9
"""A shorter number inside other text is more often a house number and a postal code."""

DIGIT_RUN = re.compile(r"(?:\( ?)?(?:\+ ?)?\(?\d(?:[ ()./–—-]{0,3}\d)+")
EXTENSION = re.compile(r"[ ,(]*(?:ext|extn|x|poste|ramal|int|转|分機|内線)[.: ]*\d{1,5}\)?", re.I)
ONE_WORD_LABEL = re.compile(r"\W*\w+[.: ]+")
ZIP_PLUS_FOUR = re.compile(r"(?<=[A-Za-z]{2} )\d{5}-\d{4}$")
TRAILING_LABEL = re.compile(r" ?\(([^\W\d]+)\.?\)")
DATE_OR_HOURS = re.compile(
    r"\d\d?[./]\d\d?[./](?:19|20)\d\d|\d\d?\.[03]0 ?[-–] ?\d\d?\.[03]0|(?:19|20)\d\d ?[-–] ?20\d\d"
)

Span = tuple[int, int]


@dataclass
class PhoneSearch:
    phones: list[Candidate] = field(default_factory=list)
    faxes: list[Candidate] = field(default_factory=list)
    remainder: list[Segment] = field(default_factory=list)


def find_phones(segments: Sequence[Segment], regions: Sequence[str]) -> PhoneSearch:
    """Read each number in the first of `regions` where it is valid, or keep it as printed."""
    search = PhoneSearch()
    for segment in segments:
        text = _mask_postal_codes(segment.text)
        spans = [span for run in DIGIT_RUN.finditer(text) for span in _split_run(text, *run.span())]
        taken_spans: list[Span] = []
        for (start, end), label in zip(spans, _read_labels(text, spans), strict=True):
            label = label or _find_label_above(segment, segments)
            if not _is_phone_number(text[start:end], label, text):
                continue
            value, score = _format_number(text[start:end], regions)
            is_fax = FAX_LABELS.ends(label) and not _is_shared_line(label)
            (search.faxes if is_fax else search.phones).append(Candidate(value, score, (segment,)))
            extension = EXTENSION.match(text, end)
            if not taken_spans and ONE_WORD_LABEL.fullmatch(text, 0, start):
                start = 0
            taken_spans.append((start, extension.end() if extension else end))
        search.remainder += split_segment(segment, taken_spans)
    return search


def _count_digits(text: str) -> int:
    return sum(char.isdigit() for char in text)


def _mask_postal_codes(text: str) -> str:
    for pattern in (ZIP_PLUS_FOUR, *(POSTAL_CODES[region] for region in ("US", "JP", "BR", "PT"))):
        text = pattern.sub(lambda match: "_" * len(match.group()), text)
    return text


def _split_run(text: str, start: int, end: int) -> list[Span]:
    """Split a run of digits that holds several numbers, as "555 0134 / 555 0135" does."""
    run = text[start:end]
    digit_count = _count_digits(run)
    if digit_count < MIN_DIGIT_COUNT:
        return []
    is_too_long = digit_count > (MAX_DIGIT_COUNT if run.lstrip("(").startswith(("+", "00")) else 13)
    cuts = [
        cut
        for cut in re.finditer(r" ?/ ?| [-–] | " if is_too_long else " ?/ ?", run)
        if _count_digits(run[: cut.start()]) >= (MIN_DIGIT_COUNT if is_too_long else 8)
    ]
    if not cuts:
        return [(start, end)]
    # A printed separator outranks a space; among spaces, the one nearest the middle is taken.
    cut = min(cuts, key=lambda cut: (cut.group() == " ", abs(cut.start() - len(run) / 2)))
    return _split_run(text, start, start + cut.start()) + _split_run(text, start + cut.end(), end)


def _read_labels(text: str, spans: Sequence[Span]) -> list[str]:
    """Return each number's label: the words before it, or those after it if the line has none."""
    if not spans:
        return []
    gaps = [part.strip() for part in _list_gaps(text, spans)]
    has_trailing_labels = not re.search(r"[^\W\d]", gaps[0]) and bool(gaps[-1])
    if has_trailing_labels and is_label(gaps[-1]):
        return gaps[1:]
    labels: list[str] = []
    for gap, (_, end) in zip(gaps, spans, strict=False):
        if trailing := TRAILING_LABEL.match(text, end):
            labels.append(trailing[1])
        elif labels and not re.search(r"\w", gap):
            labels.append(labels[-1])
        else:
            labels.append(TRAILING_LABEL.sub("", gap))
    return [re.sub(r"(?i)\b(?:no|nr|number)\W*$", "", label) or label for label in labels]


def _find_label_above(number: Segment, segments: Sequence[Segment]) -> str:
    above = (other.text for other in segments if is_below(number, other, max_gap=0.6))
    # A single letter above a number is more often a misread icon.
    return next((text for text in above if len(text) > 1 and is_label(text)), "")


def _list_gaps(text: str, spans: Sequence[Span]) -> list[str]:
    starts = [0, *(end for _, end in spans)]
    ends = [*(start for start, _ in spans), len(text)]
    return [text[start:end] for start, end in zip(starts, ends, strict=True)]


def _is_shared_line(label: str) -> bool:
    """Tell whether `label` is like "Tel/Fax", whose number also takes calls."""
    parts = re.split(r"[/&+]| and ", label)
    return len(parts) > 1 and PHONE_LABELS.ends(parts[-2])


def _is_phone_number(number: str, label: str, text: str) -> bool:
    digit_count = _count_digits(number)
    if digit_count > MAX_DIGIT_COUNT or DATE_OR_HOURS.search(number):
        return False
    if "+" in number or PHONE_LABELS.ends(label) or FAX_LABELS.ends(label):
        return True
    if IDENTIFIER_LABELS.occurs_in(label) or STREET_WORDS.ends(label):
        return False
    return digit_count >= MIN_UNLABELLED_DIGIT_COUNT or is_label(text.replace(number, ""))


def _format_number(printed: str, regions: Sequence[str]) -> tuple[str, float]:
    """Return the value and its score."""
    attempts: list[tuple[str, str | None]] = [(printed, region) for region in regions]
    attempts.append((re.sub(r"^\(?00", "+", printed), None))
    if _count_digits(printed) > 10 and re.match(r"\(?[1-9]\d{0,2}\)?[ .-]", printed):
        # The plus sign is thin, and OCR or the designer may have dropped it.
        attempts.append((f"+{printed}", None))
    for text, region in attempts:
        try:
            number = phonenumbers.parse(text, region)
        except phonenumbers.NumberParseException:
            continue
        if phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164), 6
    is_unbalanced = printed.count("(") != printed.count(")")
    return (re.sub("[()]", "", printed) if is_unbalanced else printed), 2.5
