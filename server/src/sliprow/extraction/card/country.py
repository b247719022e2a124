"""Infers the card's own country, which decides how its national phone numbers are read."""

import re
from collections.abc import Sequence
from functools import cache

import phonenumbers
from babel import Locale
from babel.core import get_global

from sliprow.extraction.card.internet import get_host
from sliprow.extraction.card.vocabulary import fold_text

COUNTRY_NAME_LANGUAGES = (
    *("en", "de", "fr", "es", "pt", "it", "nl", "sv", "da", "nb", "fi"),
    *("pl", "cs", "hu", "ro", "tr", "el", "id", "vi", "zh", "ja"),
)
COUNTRY_ABBREVIATIONS = {"usa": "US", "u s a": "US", "uk": "GB", "england": "GB", "uae": "AE"}

# These are sold worldwide as generic endings.
GENERIC_COUNTRY_DOMAINS = frozenset({"ai", "cc", "co", "fm", "io", "ly", "me", "to", "tv"})

US_STATES = (
    "A[LKZR]|C[AOT]|D[CE]|FL|GA|HI|I[DLNA]|K[SY]|LA|M[EDAINSOT]|N[EVHJMYCD]|O[HKR]|PA|RI|S[CD]"
    "|T[NX]|UT|V[TA]|W[AVIY]"
)
POSTAL_CODES = {
    "US": re.compile(rf"\b(?:{US_STATES})[.,]? ?\d{{5}}(?:-\d{{4}})?\b"),
    "CA": re.compile(r"\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b"),
    "GB": re.compile(r"\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b"),
    "AU": re.compile(r"\b(?:NSW|VIC|QLD|WA|SA|TAS|ACT|NT),? \d{4}\b"),
    "NL": re.compile(r"\b\d{4} ?[A-Z]{2},? +[A-Z'][a-z]"),
    "JP": re.compile(r"〒 ?\d{3}-\d{4}|\b\d{3}-\d{4} ?[\u3400-\u9fff]"),
    "BR": re.compile(r"(?<![\d)] )(?<![\d)-])\b\d{5}-\d{3}\b(?![ -]?\d)"),
    "PT": re.compile(r"(?<![\d)] )(?<![\d)-])\b\d{4}-\d{3} [A-Z][a-z]{3}"),
    "PL": re.compile(r"(?<![\d)] )(?<![\d)-])\b\d{2}-\d{3} [A-ZŁ][^\W\d]{3}"),
    "DE": re.compile(r"\bD-\d{5}\b|(?i:stra(?:ß|ss)e|str\.) ?\d+\w?\W+\d{5} "),
    "AT": re.compile(r"\bA-\d{4} "),
    "CH": re.compile(r"\bCH-\d{4} "),
    "FR": re.compile(r"\bF-\d{5}\b|(?i:\b(?:rue|chemin|quai)\b\D+\d{5} |\bcedex\b)"),
    "IT": re.compile(r"\b\d{5} [^\d(]+\([A-Z]{2}\)|(?i:\b(?:via|viale|piazza|corso)\b.+\b\d{5} )"),
}
"""Formats of an address that only one country uses."""


def infer_regions(texts: Sequence[str], internet_addresses: Sequence[str]) -> list[str]:
    """Return the ISO 3166 codes that the card itself suggests, the best supported first."""
    whole_text = ", ".join(texts)
    regions = [
        *(find_country_name(text) for text in texts),
        *(region for region, pattern in POSTAL_CODES.items() if pattern.search(whole_text)),
        *(
            phonenumbers.region_code_for_number(match.number)
            for match in phonenumbers.PhoneNumberMatcher(whole_text, None)
        ),
        *(_get_domain_region(address) for address in internet_addresses),
        *(_find_city(text) for text in texts),
    ]
    return [r for r in dict.fromkeys(regions) if r and r in phonenumbers.SUPPORTED_REGIONS]


def find_country_name(text: str) -> str | None:
    """Return the code of the country whose name ends `text`, as it ends an address."""
    last_part = fold_text(re.split(r"[,\d]| [-–] ", text)[-1])
    return _load_country_names().get(last_part)


def _find_city(text: str) -> str | None:
    """Return the country of the major city that ends `text`, apart from its postal code."""
    parts = re.split(r"[,\d]+| [-–] ", text.rstrip("0123456789 ."))
    return _load_city_names().get(fold_text(parts[-1])) if re.search(r"[,\d]", text) else None


def _get_domain_region(address: str) -> str | None:
    ending = get_host(address).rpartition(".")[2]
    if ending in GENERIC_COUNTRY_DOMAINS:
        return None
    return "GB" if ending == "uk" else ending.upper()


@cache
def _load_country_names() -> dict[str, str]:
    names = {
        fold_text(name): region
        for language in COUNTRY_NAME_LANGUAGES
        for region, name in Locale(language).territories.items()
        if region in phonenumbers.SUPPORTED_REGIONS
    }
    return names | COUNTRY_ABBREVIATIONS


@cache
def _load_city_names() -> dict[str, str]:
    """Time zones are named after major cities, and CLDR has their countries and translations."""
    names = {}
    for zone, region in get_global("zone_territories").items():
        names[fold_text(zone.rpartition("/")[2])] = region
        for language in COUNTRY_NAME_LANGUAGES:
            if city := Locale(language).time_zones.get(zone, {}).get("city"):
                names[fold_text(city)] = region
    return names
