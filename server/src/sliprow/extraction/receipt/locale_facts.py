"""Facts about countries and currencies, from the Unicode CLDR through Babel."""

from datetime import date
from enum import StrEnum
from functools import cache

import phonenumbers
from babel import Locale, UnknownLocaleError
from babel.numbers import get_group_symbol, get_territory_currencies

from sliprow.extraction.receipt.data_files import DATA_DIRECTORY, load_data_file

COUNTRY_DATA = load_data_file(DATA_DIRECTORY / "countries.toml")
COUNTRIES = frozenset(phonenumbers.SUPPORTED_REGIONS)


class DateOrder(StrEnum):
    DAY_FIRST = "dmy"
    MONTH_FIRST = "mdy"
    YEAR_FIRST = "ymd"


@cache
def get_locale(country: str) -> Locale:
    """Return the locale of the main language of `country`, or one with the commonest formats."""
    try:
        return Locale.parse(f"und_{country}")
    except UnknownLocaleError:
        return Locale("en", "001")


@cache
def get_date_order(country: str) -> DateOrder:
    if country in COUNTRY_DATA["date_orders"]:
        return DateOrder(COUNTRY_DATA["date_orders"][country])
    pattern = get_locale(country).date_formats["short"].pattern.lower()
    first_field = next(letter for letter in pattern if letter in "dmy")
    return next(order for order in DateOrder if order.startswith(first_field))


def has_mixed_date_order(country: str) -> bool:
    return country in COUNTRY_DATA["mixed_date_order"]


def groups_digits_with_spaces(country: str) -> bool:
    return get_group_symbol(get_locale(country)).isspace()


def list_currencies(country: str, day: date) -> list[str]:
    """Return the legal tenders of `country` on `day`, its own and newest first."""
    codes: list[str] = get_territory_currencies(country, day)
    newest_first = codes[::-1]
    return sorted(newest_first, key=lambda code: not code.startswith(country))
