"""The word lists of the card parser, one text file each.

Terms are separated by commas or line breaks, and `#` starts a comment line. They match whole
words, ignoring case, accents and punctuation. `*term` also matches the end of a compound word.
Chinese and Japanese terms match anywhere, since those scripts have no spaces.
"""

import re
import unicodedata
from functools import lru_cache
from importlib.resources import files

CJK_CHARACTER = re.compile(r"[\u3005\u3040-\u30ff\u3400-\u9fff]")

_LETTERS_WITHOUT_DECOMPOSITION = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae"})


@lru_cache(maxsize=4096)
def fold_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents, joined by single spaces."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    letters = "".join(char for char in decomposed if not unicodedata.combining(char))
    letters = re.sub(r"['’]", "", letters.translate(_LETTERS_WITHOUT_DECOMPOSITION))
    return " ".join(re.findall(r"[^\W_]+", letters))


def squash_text(text: str) -> str:
    """Return `text` as it would be spelled in a domain name or an email address."""
    return fold_text(text).replace(" ", "")


def read_terms(name: str) -> list[str]:
    lines = files(__name__).joinpath(f"{name}.txt").read_text(encoding="utf-8").splitlines()
    terms = (term for line in lines if not line.startswith("#") for term in line.split(","))
    return [term.strip() for term in terms if term.strip()]


def _read_words(name: str) -> frozenset[str]:
    return frozenset(squash_text(term) for term in read_terms(name))


class TermList:
    def __init__(self, name: str) -> None:
        terms = sorted(read_terms(name), key=len, reverse=True)
        self._pattern = re.compile("|".join(self._build_pattern(term) for term in terms))

    def occurs_in(self, text: str) -> bool:
        return self._pattern.search(fold_text(text)) is not None

    def remove_from(self, text: str) -> str:
        """Return the folded words of `text` that are not terms."""
        return " ".join(self._pattern.sub(" ", fold_text(text)).split())

    def covers(self, text: str) -> bool:
        return self.occurs_in(text) and not self.remove_from(text)

    def ends(self, text: str) -> bool:
        folded = fold_text(text)
        return any(match.end() == len(folded) for match in self._pattern.finditer(folded))

    @staticmethod
    def _build_pattern(term: str) -> str:
        # OCR often loses the space between two words.
        words = fold_text(term).replace(" ", " ?")
        if CJK_CHARACTER.search(term):
            return words
        return rf"\b\w*{words}\b" if term.startswith("*") else rf"\b{words}\b"


ADDRESS_LABELS = TermList("address_labels")
BUILDING_WORDS = TermList("building_words")
BUSINESS_WORDS = TermList("business_words")
CONNECTORS = TermList("connectors")
CONTACT_LABELS = TermList("contact_labels")
DEPARTMENTS = TermList("departments")
FAX_LABELS = TermList("fax_labels")
IDENTIFIER_LABELS = TermList("identifier_labels")
IDENTITY_LABELS = TermList("identity_labels")
JOB_TITLES = TermList("job_titles")
LEGAL_FORMS = TermList("legal_forms")
PHONE_LABELS = TermList("phone_labels")
SHORT_LEGAL_FORMS = TermList("short_legal_forms")
SLOGAN_WORDS = TermList("slogan_words")
STREET_WORDS = TermList("street_words")

CREDENTIALS = _read_words("credentials")
FAMILY_NAMES = _read_words("family_names")
GIVEN_NAMES = _read_words("given_names")
HONORIFICS = _read_words("honorifics")
MAIL_PROVIDERS = _read_words("mail_providers")
NAME_PARTICLES = _read_words("name_particles")
ROLE_MAILBOXES = _read_words("role_mailboxes")
SOCIAL_NETWORKS = _read_words("social_networks")
TOP_LEVEL_DOMAINS = _read_words("top_level_domains")


def starts_with_family_name(cjk_text: str) -> bool:
    return any(cjk_text[:length] in FAMILY_NAMES for length in (1, 2, 3))


def is_credentials(text: str) -> bool:
    """Tell whether `text` only lists qualifications, as "BA LLB (Wits)" does."""
    words = [squash_text(word) for word in re.split(r"[\s,/|]+", re.sub(r"\(.*?\)", "", text))]
    return any(words) and all(word in CREDENTIALS for word in words if word)
