"""Infers the country from what a receipt prints, with the phone's region as a weaker hint."""

import re
from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Iterable, Iterator, Sequence
from dataclasses import dataclass, replace

import phonenumbers
from babel import Locale

from sliprow.extraction.layout import Line
from sliprow.extraction.receipt.currency_signs import COUNTRIES_BY_CURRENCY, CurrencySign
from sliprow.extraction.receipt.locale_facts import COUNTRIES, COUNTRY_DATA
from sliprow.extraction.receipt.text import strip_accents
from sliprow.extraction.receipt.vocabulary import LANGUAGES

MARK_SCORE = 3.0
CLUE_SCORE = 2.0
HINT_SCORE = 1.5
LOCAL_SIGN_SCORE = 0.8
MAX_LANGUAGE_SCORE = 4.0
MIN_PRINTED_SCORE = 1.0
# Breaks ties in favour of the first country of a list, which is the most likely one.
FIRST_COUNTRY_BONUS = 0.1
DEFAULT_COUNTRY = "US"

Evidence = tuple[Sequence[str], float]
"""The countries that one observation points to, and its score."""


@dataclass(frozen=True, slots=True)
class CountryGuess:
    code: str
    printed_scores: dict[str, float]
    hint: str | None

    def get_score(self, country: str) -> float:
        return self.printed_scores.get(country, 0) + (HINT_SCORE if country == self.hint else 0)

    def measure_support(self, get_fact: Callable[[str], Hashable]) -> float:
        """Return how far the countries that share this one's fact lead those that do not.

        The result is zero if nothing that is printed points to this country.
        """
        if self.printed_scores.get(self.code, 0) < MIN_PRINTED_SCORE:
            return 0.0
        fact = get_fact(self.code)
        rivals = sorted([*self.printed_scores, self.hint or self.code], key=self.get_score)
        rival = next((code for code in reversed(rivals) if get_fact(code) != fact), None)
        return self.get_score(self.code) - (self.get_score(rival) if rival else 0)


def _compile_words(pattern: str) -> re.Pattern[str]:
    return re.compile(rf"(?<![A-Z])(?:{pattern})(?![A-Z])", re.MULTILINE)


def _index_country_names() -> dict[str, str]:
    """Map the English and the native name of each country to its code."""
    names = {Locale("en").territories[country]: country for country in sorted(COUNTRIES)}
    for language in LANGUAGES.values():
        territories = Locale(language.code).territories
        names |= {territories[country]: country for country in language.countries}
    return {strip_accents(name).upper(): country for name, country in names.items()}


_MARKS: list[tuple[re.Pattern[str], Evidence]] = [
    (_compile_words("|".join(patterns)), ([country], MARK_SCORE))
    for country, patterns in COUNTRY_DATA["marks"].items()
]
_INSTITUTIONS: list[tuple[re.Pattern[str], Evidence]] = [
    (_compile_words(pattern), ([country], MARK_SCORE))
    for country, pattern in COUNTRY_DATA["institutions"].items()
]
_CLUES: list[tuple[re.Pattern[str], Evidence]] = [
    (_compile_words(clue["pattern"]), (clue["countries"], clue["score"]))
    for clue in COUNTRY_DATA["clues"]
]
_COUNTRIES_BY_NAME = _index_country_names()
# A country ends an address; elsewhere it is a name or a dish ("China Garden", "Roast turkey").
_ADDRESS_END = re.compile(r"(?:^|[,-] ?|\d )([A-Z][A-Z ]+?)[ \d.]*$", re.MULTILINE)
_PRICE = re.compile(r"(?<![\d.])\d[\d,]*[.,]\d\d(?![\d.])")
_WHOLE_THOUSANDS = re.compile(r"(?<![\d.,])[1-9]\d{1,2}[.,]\d{3}$")
_DOMAIN_SUFFIX = re.compile(r"(?:WWW\.|@|//)[A-Z\d.-]{3,}\.([A-Z]{2})(?![A-Z\d.])")
_INTERNATIONAL_PHONE = re.compile(r"\+ ?\d[\d ()./-]{7,18}\d")
_NORTH_AMERICAN_PHONE = re.compile(r"(?<![\d-])\(?[2-9]\d\d(?:\) ?-?|[-. ])\d{3}[-.]\d{4}(?![\d-])")


def infer_country(
    lines: Sequence[Line],
    language_scores: dict[str, float],
    signs: Sequence[CurrencySign],
    region: str | None,
) -> CountryGuess:
    texts = [strip_accents(line.text).upper() for line in lines]
    # A country or a city on a priced line is part of an item's name.
    unpriced_text = "\n".join(text for text in texts if not _PRICE.search(text))
    scores: dict[str, float] = defaultdict(float)
    for countries, score in (
        *_find_language_evidence(language_scores),
        *_find_currency_evidence(signs),
        *_find_pattern_evidence("\n".join(texts), [*_INSTITUTIONS, *_CLUES]),
        *_find_pattern_evidence(unpriced_text, _MARKS),
        *_find_denomination_evidence(texts),
        *_find_name_evidence(unpriced_text),
        *_find_phone_evidence(unpriced_text),
    ):
        scores[countries[0]] += FIRST_COUNTRY_BONUS
        for country in countries:
            scores[country] += score
    hint = region.upper() if region and region.upper() in COUNTRIES else None
    guess = CountryGuess(hint or DEFAULT_COUNTRY, dict(scores), hint)
    printed = [country for country, score in scores.items() if score >= MIN_PRINTED_SCORE]
    return replace(guess, code=max([guess.code, *printed], key=guess.get_score))


def _find_language_evidence(language_scores: dict[str, float]) -> Iterator[Evidence]:
    """One foreign term scores just below the hint, and two outrank it."""
    best_score = max(language_scores.values(), default=0)
    for code, score in sorted(language_scores.items()):
        if score >= max(1, best_score * 0.6):
            weight = min(MAX_LANGUAGE_SCORE, best_score + 0.3) * score / best_score
            yield LANGUAGES[code].countries, weight


def _find_currency_evidence(signs: Iterable[CurrencySign]) -> Iterator[Evidence]:
    for (codes, is_local), count in Counter((sign.codes, sign.is_local) for sign in signs).items():
        countries = list(dict.fromkeys(country for code in codes for country in _list_users(code)))
        yield countries, LOCAL_SIGN_SCORE if is_local else MARK_SCORE if count > 1 else CLUE_SCORE


def _list_users(currency: str) -> list[str]:
    """Return the countries that use `currency`, the issuing one first."""
    return sorted(COUNTRIES_BY_CURRENCY[currency], key=lambda code: code != currency[:2])


def _find_pattern_evidence(
    text: str, patterns: Iterable[tuple[re.Pattern[str], Evidence]]
) -> Iterator[Evidence]:
    return (evidence for pattern, evidence in patterns if pattern.search(text))


def _find_denomination_evidence(texts: Sequence[str]) -> Iterator[Evidence]:
    """Prices such as "58,000" and none with cents rule out dollars, euros and pounds."""
    thousands_count = sum(bool(_WHOLE_THOUSANDS.search(text)) for text in texts)
    if thousands_count >= 3 + 2 * sum(bool(_PRICE.search(text)) for text in texts):
        yield COUNTRY_DATA["large_denominations"], CLUE_SCORE


def _find_name_evidence(text: str) -> Iterator[Evidence]:
    named = {
        _COUNTRIES_BY_NAME[name]
        for name in _ADDRESS_END.findall(text)
        if name in _COUNTRIES_BY_NAME
    }
    suffixes = {"GB" if suffix == "UK" else suffix for suffix in _DOMAIN_SUFFIX.findall(text)}
    for country in (*sorted(named), *sorted(suffixes & COUNTRIES)):
        yield [country], CLUE_SCORE


def _find_phone_evidence(text: str) -> Iterator[Evidence]:
    for pattern, score in ((_INTERNATIONAL_PHONE, MARK_SCORE), (_NORTH_AMERICAN_PHONE, CLUE_SCORE)):
        match = pattern.search(text)
        country = _find_phone_country(match[0]) if match else None
        if country:
            yield [country], score


def _find_phone_country(text: str) -> str | None:
    try:
        number = phonenumbers.parse(text, "US")
    except phonenumbers.NumberParseException:
        return None
    country = phonenumbers.region_code_for_number(number)
    return country if country in COUNTRIES and phonenumbers.is_valid_number(number) else None
