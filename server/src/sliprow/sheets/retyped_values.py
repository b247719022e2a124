"""Parses dates and amounts that a user typed and Sheets kept as text. Failures raise ValueError."""

import re
import unicodedata
from datetime import datetime
from decimal import Decimal
from functools import cache

from babel import Locale, UnknownLocaleError
from babel.numbers import get_currency_precision
from dateutil import parser

MAX_TEXT_LENGTH = 60
MAX_DECIMAL_COUNT = 4
# Digits with separators, between optional currency signs or codes. `2k` and `15%` are not amounts.
AMOUNT_PATTERN = re.compile(
    r"(?P<prefix>\D{0,6}?)(?P<number>[.,]?\d(?:[\d.,]*\d)?)(?![kKmM]$)[^\d%-]{0,4}"
)
GROUPED_INTEGER_PATTERN = re.compile(r"\d*|[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}")
ENGLISH = Locale("en", "US")
# A text is a whole date if it parses alike against defaults that differ in every date field.
PARSER_DEFAULTS = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-03"))


def resolve_locale(name: str) -> Locale:
    try:
        return Locale.parse(name)
    except (UnknownLocaleError, ValueError):
        return ENGLISH


def format_amount(amount: Decimal, currency: str) -> str:
    """Use the currency's number of decimals, or more where `amount` has them."""
    integer, _, fraction = f"{amount:.{MAX_DECIMAL_COUNT}f}".partition(".")
    fraction = fraction.rstrip("0").ljust(get_currency_precision(currency), "0")
    return f"{integer}.{fraction}" if fraction else integer


def parse_amount(text: str, currency: str, decimal_symbol: str) -> str:
    """Read `12,50`, `1.234,56`, `1 234.56` or `$ 12.5`. `decimal_symbol` is the locale's."""
    compact_text = re.sub(r"[\s'’]", "", unicodedata.normalize("NFKC", text)).replace("−", "-")
    compact_text = re.sub(r"(?<=[^\W\d])\.", "", compact_text)  # the dot of "Rs."
    match = AMOUNT_PATTERN.fullmatch(compact_text) if len(text) <= MAX_TEXT_LENGTH else None
    if match is None:
        raise ValueError("text is not an amount")
    integer, fraction = split_fraction(match["number"], currency, decimal_symbol)
    if not GROUPED_INTEGER_PATTERN.fullmatch(integer):
        raise ValueError("amount has irregular digit groups")
    sign = "-" if "-" in match["prefix"] or "(" in match["prefix"] else ""
    return format_amount(Decimal(f"{sign}0{re.sub('[.,]', '', integer)}.{fraction}"), currency)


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


@cache
def get_english_month_names(locale: Locale) -> dict[str, str]:
    """Map each spelling of a month in `locale` to its English name."""
    return {
        name.casefold().rstrip("."): ENGLISH.months["format"]["wide"][number]
        for context in ("format", "stand-alone")
        for width in ("wide", "abbreviated")
        for number, name in locale.months[context][width].items()
    }


def parse_datetime(text: str, locale: Locale) -> datetime:
    """Read a whole date, with or without a time. `03/04/2026` follows the order of `locale`."""
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError("text is not a date")
    month_names = get_english_month_names(locale)
    text = re.sub(r"[年月日년월일]|\bde\b", " ", unicodedata.normalize("NFKC", text))
    text = re.sub(r"[^\W\d]+", lambda word: month_names.get(word[0].casefold(), word[0]), text)
    text = re.sub(r"\.(?=\s|$)", " ", text).strip()
    locale_order = re.sub("[^yMd]", "", locale.date_formats["short"].pattern)
    is_year_first = bool(re.match(r"\d{4}", text))
    is_dotted = bool(re.match(r"\d+\.\d+\.", text))
    is_day_first = not is_year_first and (is_dotted or locale_order.startswith("d"))
    first, second = (
        parser.parse(text, default=default, dayfirst=is_day_first) for default in PARSER_DEFAULTS
    )
    if first != second:
        raise ValueError("date lacks a year, a month or a day")
    return first
