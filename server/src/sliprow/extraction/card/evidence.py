"""What the rest of a card says about its name and company."""

from collections.abc import Sequence
from dataclasses import dataclass

from rapidfuzz import fuzz

from sliprow.extraction.card.segments import Segment
from sliprow.extraction.card.vocabulary import (
    CONNECTORS,
    LEGAL_FORMS,
    SHORT_LEGAL_FORMS,
    fold_text,
    squash_text,
)


@dataclass(frozen=True, slots=True)
class CardEvidence:
    mailboxes: Sequence[str]
    """The letters of each email address's local part, without role addresses such as "info"."""
    domain_names: Sequence[str]
    """The registered names of the card's own domains, without mail providers."""
    body_text_height: float
    address: Segment | None

    def measure_prominence(self, segment: Segment) -> float:
        """Return 0 for the size of the contact details, up to 1 for twice that size."""
        return min(1.0, max(0.0, segment.text_height / self.body_text_height - 1))

    def match_domain(self, text: str) -> float:
        """Return how well `text` spells one of the domain names, from 0 to 1."""
        return max((_match_domain(text, name) for name in self.domain_names), default=0)

    def match_mailbox(self, words: Sequence[str]) -> float:
        """Return how well the folded `words` of a name spell one of the mailboxes, from 0 to 1."""
        return max((_match_mailbox(words, mailbox) for mailbox in self.mailboxes), default=0)


def has_legal_form(text: str) -> bool:
    is_prefixed = text.startswith(("PT ", "PT.", "CV ", "CV."))
    has_short_form = SHORT_LEGAL_FORMS.ends(text) and " " in fold_text(text)
    return is_prefixed or has_short_form or LEGAL_FORMS.occurs_in(text)


def get_initials(text: str) -> str:
    return "".join(word[0] for word in CONNECTORS.remove_from(text).split())


def _match_domain(text: str, domain_name: str) -> float:
    words = LEGAL_FORMS.remove_from(text)
    spelling = squash_text(words)
    if len(spelling) < 2:
        return 0
    if max(fuzz.ratio(spelling, domain_name), fuzz.ratio(squash_text(text), domain_name)) >= 90:
        return 1
    shorter, longer = sorted((spelling, domain_name), key=len)
    if get_initials(words) == domain_name or (len(shorter) >= 3 and longer.startswith(shorter)):
        return 0.7
    if len(shorter) >= 4 and shorter in longer:
        return 0.6
    return 0.5 if any(len(word) >= 4 and word in domain_name for word in words.split()) else 0


def _match_mailbox(words: Sequence[str], mailbox: str) -> float:
    first, last = words[0], words[-1]
    spellings = {first + last, last + first, first[0] + last, last + first[0], first + last[0]}
    spellings |= {"".join(words), *(first[0] + word for word in words[1:])}
    if len(words) > 1 and any(fuzz.ratio(spelling, mailbox) >= 88 for spelling in spellings):
        return 1
    if mailbox in words or any(len(word) >= 4 and word in mailbox for word in words):
        return 0.7
    initials = {"".join(word[0] for word in words), first[0] + last[0]}
    is_short_form = len(mailbox) >= 3 and first.startswith(mailbox)
    return 0.5 if len(words) > 1 and (mailbox in initials or is_short_form) else 0
