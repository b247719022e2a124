"""Finds the receipt terms of `data/languages/` in text."""

from collections import defaultdict
from collections.abc import Iterable, Sequence, Set
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from sliprow.extraction.receipt.data_files import DATA_DIRECTORY, load_data_file
from sliprow.extraction.receipt.text import CJK_PATTERN, build_key, count_letters, split_words

BASE_LANGUAGE = "en"
MIN_DISTINCTIVE_LETTERS = 5


class Concept(StrEnum):
    """What a term means. The values are the keys of `[terms]` in a language file."""

    TOTAL = auto()
    DUE = auto()  # a total that is expressly final: "grand total", "amount due"
    AMOUNT = auto()  # a word that may label the total: "amount", "balance"
    SUBTOTAL = auto()
    NET = auto()  # "excluding", "taxable"
    INCLUDED = auto()  # "including": with a total, the total; otherwise the tax
    CONTAINED = auto()  # "of which": the tax, even beside the word for total
    TAX = auto()
    TIP = auto()
    FEE = auto()
    DISCOUNT = auto()
    ROUNDING = auto()
    CASH = auto()
    CARD = auto()
    WALLET = auto()  # any other payment method, spelled as users see it
    PAID = auto()
    CHANGE = auto()
    COUNT = auto()
    NOTE = auto()  # an amount that is only information: points, savings, a former price
    TERMINAL = auto()  # printed by card terminals
    COLUMN = auto()  # a heading of the item table
    DATE = auto()
    OTHER_DATE = auto()  # a date that is not the purchase's: expiry, return period
    HEADING = auto()  # boilerplate that is not a merchant's name
    GREETING = auto()  # followed by the merchant's name
    ADDRESS = auto()
    BUSINESS = auto()  # a kind of business, often part of its name
    LEGAL_FORM = auto()


# These are parts of the names of shops and items, so they do not make a text a label.
NAME_CONCEPTS = frozenset((Concept.BUSINESS, Concept.LEGAL_FORM))


@dataclass(frozen=True, slots=True)
class Language:
    code: str
    countries: tuple[str, ...]
    terms: dict[Concept, list[str]]


@dataclass(frozen=True, slots=True)
class Term:
    key: str
    spelling: str
    concepts: frozenset[Concept]


@dataclass(frozen=True, slots=True)
class Label:
    """The terms in a text, and the share of its letters that they cover."""

    terms: tuple[Term, ...] = ()
    concepts: frozenset[Concept] = frozenset()
    coverage: float = 0.0

    def has(self, *concepts: Concept) -> bool:
        """Return whether any of `concepts` is present."""
        return not self.concepts.isdisjoint(concepts)


class Vocabulary:
    """A set of terms, matched longest first and across spaces ("SUB TOTAL", "V.A.T.")."""

    def __init__(self, entries: Iterable[tuple[str, Concept]], own_keys: Set[str]) -> None:
        """Only the terms of `own_keys` are also matched when misread."""
        spellings: dict[str, str] = {}
        concepts: dict[str, set[Concept]] = defaultdict(set)
        for spelling, concept in entries:
            key = _build_term_key(spelling)
            spellings.setdefault(key, spelling)
            concepts[key].add(concept)
        self._terms = {key: Term(key, spellings[key], frozenset(concepts[key])) for key in concepts}
        self._prefixes = {key[:end] for key in concepts for end in range(1, len(key) + 1)}
        self._distinctive_keys = [
            key for key in concepts if len(key) >= MIN_DISTINCTIVE_LETTERS and key in own_keys
        ]

    def read_label(self, text: str, *, allow_misreadings: bool = False) -> Label:
        words = split_words(text)
        terms: list[Term] = []
        covered_length = index = 0
        while index < len(words):
            term, word_count = self._match_exactly(words, index)
            if allow_misreadings and term is None:
                term, word_count = self._match_approximately(words, index)
            if term:
                terms.append(term)
            if term and not term.concepts <= NAME_CONCEPTS:
                covered_length += sum(map(len, words[index : index + word_count]))
            index += word_count
        if not terms:
            return Label()
        concepts = frozenset(concept for term in terms for concept in term.concepts)
        return Label(tuple(terms), concepts, covered_length / sum(map(len, words)))

    def _match_exactly(self, words: Sequence[str], start: int) -> tuple[Term | None, int]:
        match: tuple[Term | None, int] = (None, 1)
        key = ""
        for word_count, word in enumerate(words[start:], 1):
            key += word
            if key not in self._prefixes:
                break
            if key in self._terms:
                match = (self._terms[key], word_count)
        return match

    def _match_approximately(self, words: Sequence[str], start: int) -> tuple[Term | None, int]:
        key = words[start]
        if len(key) < MIN_DISTINCTIVE_LETTERS - 1:
            return None, 1
        closest = process.extractOne(
            key,
            self._distinctive_keys,
            scorer=Levenshtein.distance,
            score_cutoff=2 if len(key) >= 8 else 1,
        )
        return (self._terms[closest[0]] if closest else None), 1


def _load_languages() -> dict[str, Language]:
    languages = {}
    for path in sorted((DATA_DIRECTORY / "languages").glob("*.toml")):
        content = load_data_file(path)
        terms = {Concept(name): spellings for name, spellings in content["terms"].items()}
        languages[path.stem] = Language(path.stem, tuple(content["countries"]), terms)
    return languages


LANGUAGES = _load_languages()
_build_term_key = lru_cache(maxsize=None)(build_key)


def is_distinctive(spelling: str) -> bool:
    """Return whether a term is too long to be an ordinary word of another language by chance."""
    return count_letters(spelling) >= (
        4 if CJK_PATTERN.search(spelling) else MIN_DISTINCTIVE_LETTERS
    )


@lru_cache(maxsize=32)
def build_vocabulary(language_codes: frozenset[str]) -> Vocabulary:
    """Return the terms of English and `language_codes`, and the long terms of other languages.

    Short terms need their language: "bar" is cash only in German, and "rest" is change only in
    Romanian. Where languages share a spelling, those of the receipt decide its meaning.
    """
    own_entries = _list_entries(language_codes | {BASE_LANGUAGE})
    own_keys = {_build_term_key(spelling) for spelling, _ in own_entries}
    foreign_entries = [
        (spelling, concept)
        for spelling, concept in _list_entries(LANGUAGES.keys())
        if is_distinctive(spelling) and _build_term_key(spelling) not in own_keys
    ]
    return Vocabulary([*own_entries, *foreign_entries], own_keys)


def _list_entries(language_codes: Iterable[str]) -> list[tuple[str, Concept]]:
    return [
        (spelling, concept)
        for code in sorted(language_codes)
        for concept, spellings in LANGUAGES[code].terms.items()
        for spelling in spellings
    ]
