"""Drive's `files.list`, for the query terms that the server uses."""

import re
from collections.abc import Iterable, Mapping

from dev.fake_google.sheets.errors import GoogleError
from dev.fake_google.sheets.model import Json, Spreadsheet

MIME_TYPE = "application/vnd.google-apps.spreadsheet"


def matches_term(spreadsheet: Spreadsheet, email: str, term: str) -> bool:
    if match := re.fullmatch(r"name = '([^']*)'", term):
        return spreadsheet.title == match[1]
    if match := re.fullmatch(r"mimeType = '([^']*)'", term):
        return match[1] == MIME_TYPE
    if match := re.fullmatch(r"trashed = (true|false)", term):
        return spreadsheet.is_trashed == (match[1] == "true")
    if term == "'me' in owners":
        return spreadsheet.owner_email == email
    raise GoogleError(400, "Invalid Value")


def search_files(spreadsheets: Iterable[Spreadsheet], email: str, query: Mapping[str, str]) -> Json:
    """`spreadsheets` is in order of creation. drive.file shows only those that the app created."""
    if query.get("orderBy") != "createdTime desc":
        raise GoogleError(400, "The fake lists files only by `createdTime desc`.")
    files = [
        {"id": spreadsheet.id}
        for spreadsheet in spreadsheets
        if spreadsheet.is_app_created and spreadsheet.get_role(email) != "none"
        if all(matches_term(spreadsheet, email, term) for term in query["q"].split(" and "))
    ]
    return {"files": files[::-1]}
