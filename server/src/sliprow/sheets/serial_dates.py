"""Sheets stores a date as days since 1899-12-30, in the spreadsheet's time zone."""

import re
from datetime import UTC, date, datetime, timedelta, tzinfo
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

EPOCH = datetime.fromisoformat("1899-12-30")
ONE_DAY = timedelta(days=1)
MILLISECONDS_PER_DAY = 86_400_000


def find_time_zone(name: str) -> tzinfo | None:
    """`name` is an IANA name, or an offset such as `GMT-07:00`, which Sheets also reports."""
    try:
        if re.fullmatch(r"GMT[+-]\d\d:\d\d", name):
            return datetime.strptime(name, "GMT%z").tzinfo
        return ZoneInfo(name)
    except (ZoneInfoNotFoundError, ValueError, OSError):
        return None


def resolve_time_zone(name: str) -> tzinfo:
    return find_time_zone(name) or UTC


def encode_date(value: date) -> float:
    return float((value - EPOCH.date()).days)


def encode_timestamp(value: datetime, time_zone: tzinfo) -> float:
    return (value.astimezone(time_zone).replace(tzinfo=None) - EPOCH) / ONE_DAY


def decode_serial(serial: float) -> datetime:
    """Return the naive local time, rounded to the millisecond."""
    return EPOCH + timedelta(milliseconds=round(serial * MILLISECONDS_PER_DAY))
