"""Finds email addresses and websites, and repairs what OCR does to them."""

import re
from collections.abc import Callable, Iterable, Sequence

from phonenumbers import SUPPORTED_REGIONS
from rapidfuzz.distance import Levenshtein

from sliprow.extraction.card.candidates import Candidate
from sliprow.extraction.card.segments import Segment, is_label, split_segment
from sliprow.extraction.card.vocabulary import (
    BUSINESS_WORDS,
    MAIL_PROVIDERS,
    ROLE_MAILBOXES,
    SOCIAL_NETWORKS,
    TOP_LEVEL_DOMAINS,
    squash_text,
)

_LETTER = "A-Za-z0-9À-ÿ"
_LABEL = rf"[{_LETTER}][{_LETTER}-]*"
# OCR reads a dot as a comma, or adds a space beside it. Before other endings that is punctuation.
_DOMAIN = rf"{_LABEL}(?:\.{_LABEL}|(?: ?[.,] ?)(?:com|net|org|co)\b)+"
_LOOSE_DOMAIN = rf"{_LABEL} ?[., ] ?[a-z]{{2,3}}$"

EMAIL = re.compile(
    rf"(?P<local>[{_LETTER}](?:[{_LETTER}._+'-]|(?<=[a-z]\.) (?=[a-z]))*) ?@ ?"
    rf"(?P<domain>{_DOMAIN}|{_LOOSE_DOMAIN}|{_LABEL}com\b)",
    re.IGNORECASE,
)
WEBSITE = re.compile(
    rf"(?<![@{_LETTER}])(?P<scheme>https?: ?// ?)?(?P<www>w{{3,4}}(?: ?[.,] ?| )?)?"
    rf"(?P<domain>{_DOMAIN}|(?(www){_LOOSE_DOMAIN}|(?!)))(?P<path>/[^\s,]*)?",
    re.IGNORECASE,
)
HANDLE = re.compile(r"(?<!\S)@[\w.]+")
GLUED_LABEL = re.compile(r"^(?:E-?[Mm]ail|E-?MAIL)[.-]?(?=[a-z]{2})")

CandidateBuilder = Callable[[re.Match[str], Segment], Candidate | None]


def find_emails(segments: Iterable[Segment]) -> tuple[list[Candidate], list[Segment]]:
    """Return the email addresses, and the segments without them."""
    return _take_matches(segments, EMAIL, _build_email)


def find_websites(segments: Iterable[Segment]) -> tuple[list[Candidate], list[Segment]]:
    """Return the websites, and the segments without them and without social media handles."""
    without_handles = [
        part
        for segment in segments
        for part in split_segment(segment, [m.span() for m in HANDLE.finditer(segment.text)])
    ]
    return _take_matches(without_handles, WEBSITE, _build_website)


def get_host(address: str) -> str:
    """Return the host of an email address or a website, without "www."."""
    return re.sub(r"^.*@|^(?:https?://)?(?:www\.)?", "", address).partition("/")[0]


def get_domain_name(address: str) -> str:
    """Return the registered name in `address`: "acme" for "jo@mail.acme.co.uk"."""
    labels = get_host(address).split(".")[:-1]
    if len(labels) > 1 and labels[-1] in TOP_LEVEL_DOMAINS:
        labels.pop()
    return labels[-1]


def is_profile(address: str) -> bool:
    return squash_text(get_domain_name(address)) in SOCIAL_NETWORKS


def has_own_domain(address: str) -> bool:
    return not is_profile(address) and squash_text(get_domain_name(address)) not in MAIL_PROVIDERS


def list_personal_mailboxes(emails: Iterable[Candidate]) -> list[str]:
    local_parts = (re.sub(r"\d", "", email.value.partition("@")[0]) for email in emails)
    mailboxes = (squash_text(part) for part in local_parts if not BUSINESS_WORDS.occurs_in(part))
    return [mailbox for mailbox in mailboxes if mailbox and mailbox not in ROLE_MAILBOXES]


def flag_misread_domains(
    addresses: Sequence[Candidate], others: Sequence[Candidate]
) -> list[Candidate]:
    """Lower the score of each address whose domain is one letter away from one in `others`."""
    other_names = {get_domain_name(other.value) for other in others}

    def is_misread(address: Candidate) -> bool:
        name = get_domain_name(address.value)
        return min((Levenshtein.distance(name, other) for other in other_names), default=0) == 1

    return [Candidate(a.value, 2, a.segments) if is_misread(a) else a for a in addresses]


def _take_matches(
    segments: Iterable[Segment], pattern: re.Pattern[str], build_candidate: CandidateBuilder
) -> tuple[list[Candidate], list[Segment]]:
    candidates: list[Candidate] = []
    remainder: list[Segment] = []
    for segment in segments:
        spans = []
        for match in pattern.finditer(segment.text):
            if candidate := build_candidate(match, segment):
                candidates.append(candidate)
                spans.append(match.span())
        remainder += split_segment(segment, spans)
    return candidates, remainder


def _repair_local_part(printed: str) -> str:
    """Close the space in "jo. lind", but drop the word before it in "E. jo" and "Inc. jo"."""
    first_word, _, rest = printed.partition(" ")
    if rest and (is_label(first_word) or not first_word.islower()):
        printed = rest
    return GLUED_LABEL.sub("", printed).replace(" ", "").lower()


def _repair_domain(printed: str) -> str:
    domain = re.sub(r"[ .,]+", ".", printed.lower())
    domain = domain if "." in domain else re.sub(r"com$", ".com", domain)
    return re.sub(r"\.(?:c0m|corn|con|comn)$", ".com", domain)


def _has_known_ending(domain: str) -> bool:
    ending = domain.rpartition(".")[2]
    return ending in TOP_LEVEL_DOMAINS or ending.upper() in SUPPORTED_REGIONS


def _build_email(match: re.Match[str], segment: Segment) -> Candidate | None:
    domain = _repair_domain(match["domain"])
    if " " in match.group() and not _has_known_ending(domain):
        return None
    email = f"{_repair_local_part(match['local'])}@{domain}"
    is_plausible = _has_known_ending(domain) and email.isascii()
    is_unchanged = email == match.group().lower()
    return Candidate(email, (6 if is_unchanged else 3.5) if is_plausible else 2, (segment,))


def _build_website(match: re.Match[str], segment: Segment) -> Candidate | None:
    domain = _repair_domain(match["domain"])
    is_marked = bool(match["scheme"] or match["www"])
    # Abbreviations look like bare domains: "B.Com", "Dipl.Ing", "Acme Trading Co.Ltd".
    is_abbreviation = (
        len(domain.partition(".")[0]) < 3
        or re.split(r"[ .,]", match["domain"])[-1].istitle()
        or not re.search("[a-z]", domain.partition(".")[0])
    )
    if "." not in domain or (not is_marked and (is_abbreviation or not _has_known_ending(domain))):
        return None
    scheme = (match["scheme"] or "").replace(" ", "").lower()
    website = (
        f"{scheme}{'www.' if match['www'] else ''}{domain}{(match['path'] or '').rstrip('/.')}"
    )
    return Candidate(
        website, (6 if is_marked else 5) if _has_known_ending(domain) else 2, (segment,)
    )
