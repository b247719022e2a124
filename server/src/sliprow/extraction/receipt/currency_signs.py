"""Finds printed currency signs and codes."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from babel.numbers import get_territory_currencies

from sliprow.extraction.layout import Line
from sliprow.extraction.receipt.data_files import DATA_DIRECTORY, load_data_file
from sliprow.extraction.receipt.locale_facts import COUNTRIES
from sliprow.extraction.text_box import TextBox

# Receipts are kept for years, so currencies that were replaced since this day still count.
OLDEST_CURRENCY_DAY = date(2010, 1, 1)


@dataclass(frozen=True, slots=True)
class CurrencySign:
    """A printed sign. A local one counts only if the receipt's country has one of its codes."""

    codes: tuple[str, ...]
    is_local: bool
    line: Line
    box: TextBox


def _index_countries_by_currency() -> dict[str, list[str]]:
    countries: dict[str, list[str]] = {}
    for country in sorted(COUNTRIES):
        for code in get_territory_currencies(country, OLDEST_CURRENCY_DAY, date.max):
            countries.setdefault(code, []).append(country)
    return countries


COUNTRIES_BY_CURRENCY = _index_countries_by_currency()
_DATA = load_data_file(DATA_DIRECTORY / "currencies.toml")
_CODES_BY_SIGN: dict[str, list[str]] = (
    {code: [code] for code in COUNTRIES_BY_CURRENCY} | _DATA["signs"] | _DATA["local_signs"]
)
_LOCAL_SIGNS = {*_DATA["word_like_codes"], *_DATA["local_signs"]}
_SIGN = re.compile(r"(?<![^\W\d])(?:[A-Z]{0,2}\$|S/|[A-ZČŁĐ]{1,5}(?![^\W\d]))|[$€£¥円元₡-₿฿]")
_SIGN_IN_ANY_CASE = re.compile(_SIGN.pattern, re.IGNORECASE)
_NUMBER_AFTER = re.compile(r"[ .:)\]]{0,4}-?(?:\d+[.,]\d|\d+$)")
_NUMBER_BEFORE = re.compile(r"(?:[.,]\d{2,3}|[.,]-|(?:^| )\d+) ?$")


def find_currency_signs(lines: Sequence[Line]) -> list[CurrencySign]:
    return [
        CurrencySign(tuple(_CODES_BY_SIGN[sign]), sign in _LOCAL_SIGNS, line, _find_box(line, sign))
        for line in lines
        for sign in _list_signs(line.text.upper().replace("￥", "¥"))
    ]


def remove_currency_signs(text: str) -> str:
    """Blank the signs in `text` that cannot be a word, so that "TOTAL EUR" reads as "TOTAL"."""

    def replace_sign(match: re.Match[str]) -> str:
        is_sign = match[0].upper() in _CODES_BY_SIGN and match[0].upper() not in _LOCAL_SIGNS
        return " " if is_sign else match[0]

    return _SIGN_IN_ANY_CASE.sub(replace_sign, text)


def _find_box(line: Line, sign: str) -> TextBox:
    return next((box for box in line.boxes if sign in box.text.upper()), line.boxes[-1])


def _list_signs(text: str) -> list[str]:
    signs = []
    for match in _SIGN.finditer(text):
        sign = match[0] if match[0] in _CODES_BY_SIGN or match[0][-1] != "$" else "$"
        if sign in _CODES_BY_SIGN and (
            _NUMBER_AFTER.match(text, match.end())
            or _NUMBER_BEFORE.search(text, 0, match.start())
            or (not sign[-1].isalpha() and text[match.end() :].lstrip()[:1].isdigit())
            or f"({sign})" in text
            or text == sign
        ):
            signs.append(sign)
    return signs
