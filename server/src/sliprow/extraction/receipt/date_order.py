"""Decides which of a numeric date's readings is meant: day, month or year first."""

import re
from datetime import date

from sliprow.extraction.receipt.country import CountryGuess
from sliprow.extraction.receipt.date_formats import PrintedDate
from sliprow.extraction.receipt.locale_facts import DateOrder, get_date_order, has_mixed_date_order

MIN_COUNTRY_SUPPORT = 1.0

_TWELVE_HOUR_TIME = re.compile(r"\d:\d\d ?[AP]M")
_UNPADDED_DATE = re.compile(r"\d/|\d\d/\d/")
_FULL_YEAR_FIRST = re.compile(r"\d{3}")


def rank_readings(
    printed: PrintedDate, text: str, country: CountryGuess, latest: date
) -> tuple[list[date], bool]:
    """Return the days up to `latest` that `printed` in `text` can mean, the likeliest first.

    The flag says whether the first is certain.
    """
    usual_order = _get_usual_order(printed, text, country.code)
    orders = [
        order
        for order in dict.fromkeys([usual_order, *DateOrder])
        if order in printed.readings and printed.readings[order] <= latest
    ]
    is_year_first_plausible = usual_order is DateOrder.YEAR_FIRST or bool(
        _FULL_YEAR_FIRST.match(text, printed.start)
    )
    if orders == [DateOrder.YEAR_FIRST] and not is_year_first_plausible:
        return [printed.readings[DateOrder.YEAR_FIRST]], False
    if not is_year_first_plausible:
        orders = [order for order in orders if order is not DateOrder.YEAR_FIRST]
    days = list(dict.fromkeys(printed.readings[order] for order in orders))
    is_order_known = _is_order_known(printed, text, country)
    if orders[0] is usual_order:
        return days, len(days) == 1 or is_order_known
    # If the country's own order gives a future day, a digit was more likely misread.
    return days, len(days) == 1 and not (is_order_known and usual_order in printed.readings)


def _get_usual_order(printed: PrintedDate, text: str, country: str) -> DateOrder:
    has_twelve_hour_time = bool(_TWELVE_HOUR_TIME.search(text))
    if has_mixed_date_order(country) and printed.separator == "/" and has_twelve_hour_time:
        return DateOrder.MONTH_FIRST
    order = get_date_order(country)
    is_dotted_month_first = order is DateOrder.MONTH_FIRST and printed.separator == "."
    return DateOrder.DAY_FIRST if is_dotted_month_first and not has_twelve_hour_time else order


def _is_order_known(printed: PrintedDate, text: str, country: CountryGuess) -> bool:
    order = get_date_order(country.code)
    if has_mixed_date_order(country.code) or order is not _get_usual_order(
        printed, text, country.code
    ):
        return False
    # Tills left on their US settings print "7/10/2019 9:18 PM" anywhere.
    is_us_style = _UNPADDED_DATE.match(text, printed.start) and _TWELVE_HOUR_TIME.search(text)
    if is_us_style and order is not DateOrder.MONTH_FIRST:
        return False
    return country.measure_support(get_date_order) >= MIN_COUNTRY_SUPPORT
