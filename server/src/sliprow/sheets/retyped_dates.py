"""Parses a date that a user typed and Sheets kept as text. Failures raise ValueError."""

import re
import unicodedata
from datetime import datetime
from functools import cache

from babel import Locale
from dateutil import parser

from sliprow.sheets.locales import ENGLISH

MAX_TEXT_LENGTH = 60
# A text is a whole date if it parses alike against defaults that differ in every date field.
PARSER_DEFAULTS = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-03"))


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
    readings = {
        parser.parse(text, default=default, dayfirst=first == "d", yearfirst=first == "y")
        for first in list_first_fields(text, locale)
        for default in PARSER_DEFAULTS
    }
    if len(readings) > 1:
        raise ValueError("date lacks a year, a month, a day or a known order of them")
    return readings.pop()


def list_first_fields(text: str, locale: Locale) -> list[str]:
    """Return the fields that `text` may start with: "y", "M" or "d"."""
    if re.match(r"\d{4}", text):
        return ["y"]
    locale_field = re.sub("[^yMd]", "", locale.date_formats["short"].pattern)[0]
    if locale_field == "y" and re.match(r"\d\d[-/. ]+\d\d?[-/. ]+\d\d?(?!\d)", text):
        return ["y"]
    if re.match(r"\d+\.\d+\.", text):
        return ["d"]
    # A locale that puts the year first does not say how to read a date that ends with it.
    return ["d", "M"] if locale_field == "y" else [locale_field]
