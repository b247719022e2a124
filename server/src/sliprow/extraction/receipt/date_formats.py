"""Finds printed dates and every calendar day that each can mean."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from functools import cache

from babel import Locale

from sliprow.extraction.receipt.locale_facts import DateOrder
from sliprow.extraction.receipt.text import build_key
from sliprow.extraction.receipt.vocabulary import BASE_LANGUAGE, LANGUAGES

EARLIEST_YEAR = 1990
COMMON_MONTH_LANGUAGES = ("en", "es", "de", "fr", "pt", "it", "id")
# The first year of Japan's Reiwa era and of Taiwan's Minguo calendar, and the Buddhist era's lead.
REIWA_OFFSET = 2018
MINGUO_OFFSET = 1911
BUDDHIST_OFFSET = 543


@dataclass(frozen=True, slots=True)
class PrintedDate:
    """A date in a text. `readings` has one day for each field order that gives a valid one."""

    readings: dict[DateOrder, date]
    separator: str
    is_well_formed: bool
    start: int
    has_year: bool = True


_YEAR = r"(?P<y>(?:19|20)\d\d(?!:)|\d\d(?![\d:])|\d\d(?=\d\d:\d\d))"
# Digits stand for misread letters in "0ct", "N0V" and "Ju1".
_MONTH_NAME = r"(?P<name>[^\W\d_]{3,18}|0[^\W\d_]{2,8}|[^\W\d_]0[^\W\d_]{1,7}|Ju1)"
# "4.9.26", "2026-09-04"; the last field may run into a time: "04.09.202614:02".
_NUMERIC = re.compile(
    r"(?<![\d])(?P<a>\d{1,4})(?P<s> ?[./-] ?)(?P<b>\d\d?)(?P<t> ?[./,-] ?)"
    r"(?P<c>(?:19|20|25)\d\d(?!:\d\d(?!:?\d)|\d\d(?![\d:]))"
    r"|\d\d?(?![\d:])|\d\d(?=\d?\d:\d\d|[0-2]\d[0-5]\d(?!\d)))"
)
# "2026年9月4日", "令和8年9月4日"
_CJK = re.compile(r"(?P<era>令和|R)? ?(?P<y>\d{1,4}) ?年 ?(?P<m>\d\d?) ?月 ?(?P<d>\d\d?)")
# Vietnamese: "4 tháng 9 năm 2026"
_WORDED = re.compile(r"(?i)(?P<d>\d\d?) ?th(?:[aá]n)?g ?(?P<m>\d\d?),? ?(?:n[aă]m)? ?(?P<y>\d{4})")
# "4 Sep'26", "September 4th, 2026", "2026. szept. 4."
_NAMED = (
    re.compile(
        rf"(?<!\d)(?<!\d:)(?P<d>\d\d?)(?i:st|nd|rd|th|er| de(?= )| d')?[ ./-]{{0,2}}{_MONTH_NAME}"
        rf"(?i:\.? del?)?[ .,/'’`-]{{0,3}}{_YEAR}"
    ),
    re.compile(
        rf"(?<![^\W\d]){_MONTH_NAME}[ ./-]{{0,2}}(?P<d>\d\d?)(?i:st|nd|rd|th)?"
        rf"(?![.,]\d\d(?:$| ?[A-Z]$))(?:[ .,/'’`-]{{1,3}}|(?=20\d\d))"
        rf"(?:\d\d:\d\d:\d\d (?:[A-Z]{{3,4}} )?)?{_YEAR}"
    ),
    re.compile(
        rf"(?P<y>20\d\d)[ ./-]{{1,2}}(?i:m\. )?{_MONTH_NAME}[ ./-]{{1,2}}(?P<d>\d\d?)(?![\d:])"
    ),
)
# Dates whose separators are absent or misread. Each alternative has exactly three groups.
_UNSEPARATED = re.compile(
    r"""
    (?<![\w/-]) (\d\d) [ 7]? (\d\d) [ 7/]? (20\d\d) (?![\w-])   # "27032018", "27 03 2018"
    | (?<![\w/-]) (20\d\d) [ ]? (\d\d) [ ]? (\d\d) (?![\w-])    # "20180327"
    | (?<![\w/-]) (\d\d) [ ] (\d\d) [ ] (\d\d) (?=[ ]\d\d:\d\d) # "27 03 18 14:02"
    | ([0-3]?\d) / ([0-3]?\d) / (20\d\d)                        # joined to a number before it
    | ([0-3]\d) / ([0-3]\d) / ([0-3]\d) (?![\d/])               # the same with a short year
    | (?<![\d/]) (\d\d?) / (\d\d) [17 ] ((?:20)?\d\d) (?![\d:/.,]) # "03/14126", "03/14 2026"
    | (?<![\d/]) (\d\d) [17]? (\d\d) / ((?:20)?\d\d) (?![\d/])     # "03114/26", "0314/26"
    | (?<![\d.,]) (\d\d) [.,:] (\d\d) [.,] (20\d\d|\d\d(?=[ ]\d\d:)) (?!\d) # "14,03,2026"
    | (?i:date) [ :]* (\d\d) (\d\d) (\d\d) (?!\d)               # "DATE 031426"
    """,
    re.VERBOSE,
)
_YEARLESS = re.compile(r"(?<![\d/])(\d\d?)/(\d\d?) (?=\d\d?:\d\d)")
# "02,/22/2014"
_STRAY_MARK = re.compile(r"(?<=\d)(?:[.,]/|/[.,])(?=\d)")
_MISREAD_DIGIT = re.compile(r"(?<=[\d/.-])[OoIl](?=[\d/])|(?<![A-Za-z])[Oo](?=\d[/.-])")
_WEEKDAY = re.compile(r"^(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?")
_MISREAD_M = re.compile(r"^[hn](?=a[ry])")
_DIGIT_LOOKALIKES = str.maketrans("OoIl", "0011")


def find_printed_dates(text: str, language_codes: Iterable[str]) -> list[PrintedDate]:
    """Return the dates in `text`. Month names are looked up in `language_codes` first."""
    if sum(map(str.isdigit, text)) < 3:
        return []
    text = _MISREAD_DIGIT.sub(lambda match: match[0].translate(_DIGIT_LOOKALIKES), text)
    text = _STRAY_MARK.sub("/", text)
    dates = [*_find_numeric_dates(text), *_find_worded_dates(text, language_codes)]
    return [found for found in dates if found.readings] or [
        found for found in _find_unseparated_dates(text) if found.readings
    ]


def find_yearless_dates(text: str, latest: date) -> list[PrintedDate]:
    """Read "10/17 11:46" as the last such day up to `latest`."""
    dates = []
    for match in _YEARLESS.finditer(text):
        readings = {
            order: day
            for year in (latest.year - 1, latest.year)
            for order, day in _list_readings(match[1], match[2], str(year)).items()
            if day <= latest
        }
        if readings:
            dates.append(PrintedDate(readings, "/", False, match.start(), has_year=False))
    return dates


def _find_numeric_dates(text: str) -> Iterator[PrintedDate]:
    position = 0
    while match := _NUMERIC.search(text, position):
        first, second, third = match["a"], match["b"], match["c"]
        is_inside_number = re.search(r"\d[./-]$", text[: match.start()]) or re.match(
            r"[./]\d", text[match.end() :]
        )
        is_well_formed = match["s"].strip() == match["t"].strip() and not is_inside_number
        readings = _list_readings(first, second, third)
        if is_well_formed or 4 in (len(first), len(third)):
            yield PrintedDate(readings, match["s"].strip(), is_well_formed, match.start())
        position = match.end("a")


def _find_worded_dates(text: str, language_codes: Iterable[str]) -> Iterator[PrintedDate]:
    for match in (*_CJK.finditer(text), *_WORDED.finditer(text)):
        is_reiwa = match.groupdict().get("era") and len(match["y"]) <= 2
        year = str(int(match["y"]) + REIWA_OFFSET) if is_reiwa else match["y"]
        yield _build_unambiguous(year, match["m"], match["d"], match.start())
    for pattern in _NAMED:
        for match in pattern.finditer(text):
            month = _find_month(match["name"], language_codes)
            if month:
                yield _build_unambiguous(match["y"], str(month), match["d"], match.start())


def _find_unseparated_dates(text: str) -> Iterator[PrintedDate]:
    for match in _UNSEPARATED.finditer(text):
        parts = [part for part in match.groups() if part]
        yield PrintedDate(_list_readings(*parts), "", False, match.start())


def _build_unambiguous(year: str, month: str, day: str, start: int) -> PrintedDate:
    value = _build_date(year, month, day)
    return PrintedDate({DateOrder.DAY_FIRST: value} if value else {}, "", True, start)


def _list_readings(first: str, second: str, third: str) -> dict[DateOrder, date]:
    readings = {
        DateOrder.DAY_FIRST: _build_date(third, second, first),
        DateOrder.MONTH_FIRST: _build_date(third, first, second),
        DateOrder.YEAR_FIRST: _build_date(first, second, third),
    }
    return {order: value for order, value in readings.items() if value}


def _build_date(year_text: str, month_text: str, day_text: str) -> date | None:
    year = int(year_text)
    if len(year_text) == 2:
        year += 1900 if year >= EARLIEST_YEAR % 100 else 2000
    elif len(year_text) == 3:
        year += MINGUO_OFFSET
    elif year > 2500:
        year -= BUDDHIST_OFFSET
    if year < EARLIEST_YEAR or len(day_text) > 2 or len(month_text) > 2:
        return None
    try:
        return date(year, int(month_text), int(day_text))
    except ValueError:
        return None


def _find_month(name: str, language_codes: Iterable[str]) -> int | None:
    """Look `name` up in the receipt's languages; a longer name may be in any language."""
    key = build_key(name)
    other_codes = LANGUAGES if len(key) > 3 else COMMON_MONTH_LANGUAGES
    months = (_index_months(code).get(key) for code in (*language_codes, *other_codes))
    return next((month for month in months if month), None) or _find_damaged_month(key)


def _find_damaged_month(key: str) -> int | None:
    """Read an English month that is joined to its weekday or has a misread M: "SATMARCH", "Nar"."""
    repaired = _MISREAD_M.sub("m", _WEEKDAY.sub("", key))
    return _index_months(BASE_LANGUAGE).get(repaired)


@cache
def _index_months(language_code: str) -> dict[str, int]:
    """Map each month name of a language, and its unambiguous beginnings, to the month's number."""
    months_by_key: dict[str, set[int]] = {}
    for widths in Locale.parse(language_code).months.values():
        for month, name in (*widths["wide"].items(), *widths["abbreviated"].items()):
            key = build_key(name.removeprefix("de ").removeprefix("d’"))
            for length in range(3, len(key) + 1):
                months_by_key.setdefault(key[:length], set()).add(month)
    return {key: min(months) for key, months in months_by_key.items() if len(months) == 1}
