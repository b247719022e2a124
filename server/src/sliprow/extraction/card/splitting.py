"""Splits a printed phrase that holds several pieces of information."""

import re
from collections.abc import Iterable

from sliprow.extraction.card.evidence import CardEvidence, has_legal_form
from sliprow.extraction.card.segments import Segment, split_segment
from sliprow.extraction.card.vocabulary import (
    BUSINESS_WORDS,
    DEPARTMENTS,
    GIVEN_NAMES,
    IDENTITY_LABELS,
    JOB_TITLES,
    LEGAL_FORMS,
    fold_text,
    starts_with_family_name,
)

SEPARATOR = re.compile(r"\s*[|•·●▪■◆]\s*|\s+//\s+")
WEAK_SEPARATOR = re.compile(r"\s*,\s*|\s+(?:[-–—/@]|at)\s+")
"""Punctuation that also occurs inside a title or a company's name."""
CJK_NAME = re.compile(
    r"(?<!\S)[\u3400-\u9fff]{1,3}(?: ?[\u3040-\u30ff\u3400-\u9fff]{1,2}$|[\u3400-\u9fff](?= ))"
)
TRANSLATIONS = (
    re.compile(r"[\u3040-\u9fff ]{2,}?(?P<gap> ?)[A-Za-z][A-Za-z.-]* [A-Za-z .&-]+"),
    re.compile(r"[A-Za-z.-]+ [A-Za-z .&-]+?(?P<gap> ?)[\u3400-\u9fff]{2,3}"),
)


def split_phrases(phrases: list[Segment]) -> list[Segment]:
    for split in (
        _split_at_separators,
        _remove_identity_label,
        _split_translation,
        _split_at_weak_separator,
        _split_off_cjk_name,
    ):
        phrases = [part for phrase in phrases for part in split(phrase)]
    return phrases


def split_off_companies(segments: Iterable[Segment], evidence: CardEvidence) -> list[Segment]:
    """Split "Founder, Mosaic" where the rest of the card shows that Mosaic is the company."""
    return [part for segment in segments for part in _split_off_company(segment, evidence)]


def _split_off_company(segment: Segment, evidence: CardEvidence) -> list[Segment]:
    for match in WEAK_SEPARATOR.finditer(segment.text):
        before, after = segment.text[: match.start()], segment.text[match.end() :]
        is_company = evidence.match_domain(after) >= 0.7 and not DEPARTMENTS.covers(after)
        if JOB_TITLES.occurs_in(before) and is_company:
            return split_segment(segment, [match.span()])
    return [segment]


def _split_at_separators(segment: Segment) -> list[Segment]:
    return split_segment(segment, [match.span() for match in SEPARATOR.finditer(segment.text)])


def _remove_identity_label(segment: Segment) -> list[Segment]:
    label, colon, _ = segment.text.partition(":")
    has_label = colon and IDENTITY_LABELS.covers(label)
    return split_segment(segment, [(0, len(label) + 1)]) if has_label else [segment]


def _split_translation(segment: Segment) -> list[Segment]:
    """Split a name or a title in Chinese or Japanese from the English one beside it."""
    for pattern in TRANSLATIONS:
        match = pattern.fullmatch(segment.text)
        if match and not LEGAL_FORMS.covers(segment.text[match.end("gap") :]):
            return split_segment(segment, [match.span("gap")])
    return [segment]


def _split_at_weak_separator(segment: Segment) -> list[Segment]:
    for match in WEAK_SEPARATOR.finditer(segment.text):
        before, after = segment.text[: match.start()], segment.text[match.end() :]
        if _is_boundary(before, match.group().strip(), after):
            first, *others = split_segment(segment, [match.span()])
            return [first, *(part for other in others for part in _split_at_weak_separator(other))]
    return [segment]


def _is_boundary(before: str, separator: str, after: str) -> bool:
    """True in "Ana Ruiz, Director" and "Director at Ruiz Ltd", but not in "Director, Sales"."""
    if not fold_text(before):
        return False
    is_title = JOB_TITLES.occurs_in(before)
    if re.search(r"\d{4}", after) and not re.search(r"\d", before):
        # An address or a licence number follows.
        return has_legal_form(before) or (is_title and separator != ",")
    if is_title:
        is_company = LEGAL_FORMS.occurs_in(after) or (
            separator in ("at", "@") and not BUSINESS_WORDS.covers(after)
        )
        return is_company and not re.search(r"\.[a-z]{2}", after)
    if JOB_TITLES.occurs_in(after):
        return not DEPARTMENTS.occurs_in(before)
    is_unknown_title = re.fullmatch(r"[^\W\d]{5,}(?: [^\W\d]+)?", after) and after.istitle()
    return bool(is_unknown_title) and _is_full_name(before) and not has_legal_form(after)


def _is_full_name(text: str) -> bool:
    words = fold_text(text).split()
    return len(words) == 2 and words[0] in GIVEN_NAMES and not BUSINESS_WORDS.occurs_in(text)


def _split_off_cjk_name(segment: Segment) -> list[Segment]:
    """Chinese and Japanese cards put only a space between a title and a name."""
    if JOB_TITLES.occurs_in(segment.text):
        for match in CJK_NAME.finditer(segment.text):
            if starts_with_family_name(match.group()) and not JOB_TITLES.occurs_in(match.group()):
                return split_segment(segment, [(match.start(),) * 2, (match.end(),) * 2])
    return [segment]
