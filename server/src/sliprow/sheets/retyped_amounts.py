"""Parses an amount that a user typed and Sheets kept as text. Failures raise ValueError."""

import re
import unicodedata
from decimal import Decimal
from functools import lru_cache

from babel.numbers import get_currency_name, get_currency_precision, get_currency_symbol

from sliprow.sheets.locales import ENGLISH, resolve_locale

MAX_TEXT_LENGTH = 60
MAX_DECIMAL_COUNT = 4
# Dashes, and the triangles of Japanese accounting.
MINUS_SIGNS = str.maketrans(dict.fromkeys("−‐‒–—▲△", "-"))
# `,-` and `.-` follow a whole amount in much of Europe; they are not a sign.
AMOUNT_PATTERN = re.compile(
    r"(?P<prefix>\D*?)(?P<number>(?:(?<![^\W\d])[.,])?\d(?:[\d.,'’ ]*\d)?)"
    r"(?:[.,]-+)?(?P<suffix>\D*)"
)
GROUPED_INTEGER_PATTERN = re.compile(r"\d*|[1-9]\d{0,2}(?:[.,'’ ]\d{2,3})*[.,'’ ]\d{3}")
# Common spellings that CLDR lacks, in lower case and without dots.
EXTRA_CURRENCY_MARKS = {
    "CHF": {"fr", "sfr"},
    "CNY": {"元", "rmb"},
    "INR": {"rs"},
    "JPY": {"円"},
    "KRW": {"원"},
    "LKR": {"rs"},
    "NPR": {"rs"},
    "TRY": {"tl"},
    "TWD": {"元"},
    "USD": {"us$"},
    "VND": {"đ"},
}


def format_amount(amount: Decimal, currency: str) -> str:
    """Use the currency's number of decimals, or more where `amount` has them."""
    integer, _, fraction = f"{amount:.{MAX_DECIMAL_COUNT}f}".partition(".")
    fraction = fraction.rstrip("0").ljust(get_currency_precision(currency), "0")
    return f"{integer}.{fraction}" if fraction else integer


def parse_amount(text: str, currency: str, decimal_symbol: str) -> str:
    """Read `12,50`, `1.234,56`, `1 234.56` or `$ 12.5`. `decimal_symbol` is the locale's.

    Any word but a mark of `currency` may change the value (`2 lakh`, `50¢`), so it is refused.
    """
    normal_text = unicodedata.normalize("NFKC", text).translate(MINUS_SIGNS)
    match = AMOUNT_PATTERN.fullmatch(normal_text) if len(text) <= MAX_TEXT_LENGTH else None
    if match is None:
        raise ValueError("text is not an amount")
    marks = {normalize_mark(match["prefix"]), normalize_mark(match["suffix"])} - {""}
    if not marks <= get_currency_marks(currency):
        raise ValueError(f"text is not an amount in {currency}")
    integer, fraction = split_fraction(match["number"], currency, decimal_symbol)
    if not GROUPED_INTEGER_PATTERN.fullmatch(integer):
        raise ValueError("amount has irregular digit groups")
    sign = "-" if "-" in match["prefix"] + match["suffix"] or "(" in match["prefix"] else ""
    digits = re.sub(r"\D", "", integer)
    return format_amount(Decimal(f"{sign}0{digits}.{fraction}"), currency)


def normalize_mark(text: str) -> str:
    return re.sub(r"[\s.()+-]", "", unicodedata.normalize("NFKC", text)).casefold()


@lru_cache(maxsize=256)
def get_currency_marks(currency: str) -> set[str]:
    """Return the code, the symbols and the English name of `currency`, normalised."""
    # An ISO 4217 code starts with its country's code.
    home_locale = resolve_locale(f"und_{currency[:2]}")
    symbols = (get_currency_symbol(currency, locale) for locale in (ENGLISH, home_locale))
    names = (get_currency_name(currency, count, ENGLISH).rpartition(" ")[2] for count in (1, 2))
    marks = {normalize_mark(mark) for mark in (currency, *symbols, *names)}
    return marks | EXTRA_CURRENCY_MARKS.get(currency, set())


def split_fraction(number: str, currency: str, decimal_symbol: str) -> tuple[str, str]:
    """Split `number` at its decimal separator, if its last separator is one."""
    match = re.fullmatch(r"(.*)([.,])(\d+)", number)
    if match is None:
        return number, ""
    integer, separator, digits = match.groups()
    if len(digits) != 3 or integer in ("", "0"):
        is_decimal = True
    elif not integer.isdecimal():
        is_decimal = separator not in integer
    else:
        # `1,234` is a thousand, except in a currency with three decimals.
        is_decimal = get_currency_precision(currency) == 3 and separator == decimal_symbol
    return (integer, digits) if is_decimal else (number, "")
