"""Finds the spreadsheet id in what a user pasted. The link itself is never requested."""

import re

from sliprow.errors import ApiError, ErrorCode

ID = r"(?P<id>[A-Za-z0-9_-]{20,100})"
# Any host will do, since only the id is used.
HOST = r"(?i:https?://)?[^/\s]+"
ACCOUNT_SEGMENT = r"(?:/u/\d+)?"
PREFIX = rf"{HOST}(?:/a/[^/]+)?{ACCOUNT_SEGMENT}"
PUBLISHED_PATTERN = re.compile(rf"(?:{PREFIX}/spreadsheets{ACCOUNT_SEGMENT}/d/e/)?2PACX-")
LINK_PATTERNS = (
    re.compile(ID),
    re.compile(rf"{PREFIX}/(?:spreadsheets|file){ACCOUNT_SEGMENT}/d/{ID}(?:[/?#]\S*)?"),
    re.compile(rf"{PREFIX}/open\?(?:\S*&)?id={ID}(?:[&#]\S*)?"),
)


def parse_spreadsheet_id(link: str) -> str:
    link = link.strip()
    if PUBLISHED_PATTERN.match(link):
        message = "The link opens a published copy, which cannot be edited."
        raise ApiError(ErrorCode.SPREADSHEET_LINK_PUBLISHED, message)
    for pattern in LINK_PATTERNS:
        if match := pattern.fullmatch(link):
            return match["id"]
    message = "`link` is neither a spreadsheet id nor a Google Sheets URL."
    raise ApiError(ErrorCode.SPREADSHEET_LINK_INVALID, message)
