"""Detects a receipt's languages from the terms that it prints."""

from collections import defaultdict
from collections.abc import Sequence

from sliprow.extraction.layout import Line
from sliprow.extraction.receipt.text import build_key
from sliprow.extraction.receipt.vocabulary import (
    BASE_LANGUAGE,
    LANGUAGES,
    NAME_CONCEPTS,
    Concept,
    build_vocabulary,
    is_distinctive,
)

SHORT_TERM_WEIGHT = 0.25
MIN_FOREIGN_SCORE = 1.5
# Shops name themselves in any language ("Trattoria"), so these say nothing about the receipt's.
BORROWED_CONCEPTS = NAME_CONCEPTS | {Concept.WALLET}


def _index_languages_by_key() -> dict[str, set[str]]:
    language_codes: dict[str, set[str]] = defaultdict(set)
    for language in LANGUAGES.values():
        for concept, spellings in language.terms.items():
            if concept not in BORROWED_CONCEPTS or language.code == BASE_LANGUAGE:
                for spelling in spellings:
                    language_codes[build_key(spelling)].add(language.code)
    return {key: codes for key, codes in language_codes.items() if BASE_LANGUAGE not in codes}


_LANGUAGES_BY_KEY = _index_languages_by_key()
_ALL_TERMS = build_vocabulary(frozenset(LANGUAGES))


def score_languages(lines: Sequence[Line]) -> dict[str, float]:
    """Return about how many distinct terms of each language other than English `lines` hold."""
    terms = {term for line in lines for term in _ALL_TERMS.read_label(line.text).terms}
    scores: dict[str, float] = defaultdict(float)
    for term in terms:
        for code in _LANGUAGES_BY_KEY.get(term.key, ()):
            scores[code] += 1 if is_distinctive(term.spelling) else SHORT_TERM_WEIGHT
    return dict(scores)


def select_languages(scores: dict[str, float], country: str) -> list[str]:
    """Return the languages that are clearly printed or spoken in `country`, the likeliest first."""
    best_score = max(scores.values(), default=0)
    codes = [
        code
        for code, language in LANGUAGES.items()
        if scores.get(code, 0) >= max(MIN_FOREIGN_SCORE, 0.6 * best_score)
        or (country in language.countries and scores.get(code, 0) >= 0.3 * best_score)
    ]
    return sorted(codes, key=lambda code: scores.get(code, 0), reverse=True)
