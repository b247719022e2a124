"""Recognises the app's tabs by a tag (sheet-level developer metadata), so renaming is harmless."""

import secrets
from dataclasses import dataclass
from itertools import count

from sliprow.sheets.cells import Json

TAG_KEY = "sliprow.tab"


@dataclass(frozen=True)
class Sheet:
    id: int
    title: str
    row_count: int
    column_count: int
    tags: frozenset[str]


def list_sheets(metadata: Json) -> list[Sheet]:
    """Return the grid sheets of a `get_spreadsheet` response; a chart sheet has no grid."""
    return [
        Sheet(
            id=sheet["properties"].get("sheetId", 0),
            title=sheet["properties"]["title"],
            row_count=sheet["properties"]["gridProperties"]["rowCount"],
            column_count=sheet["properties"]["gridProperties"]["columnCount"],
            tags=frozenset(
                entry["metadataValue"]
                for entry in sheet.get("developerMetadata", [])
                if entry["metadataKey"] == TAG_KEY
            ),
        )
        for sheet in metadata["sheets"]
        if "gridProperties" in sheet["properties"]
    ]


def find_tagged_sheet(sheets: list[Sheet], tag: str, known_id: int | None = None) -> Sheet | None:
    """Prefer `known_id`, because duplicating a tab also copies its tag."""
    known_sheets = [sheet for sheet in sheets if sheet.id == known_id]
    tagged_sheets = [sheet for sheet in sheets if tag in sheet.tags]
    return next(iter(known_sheets + tagged_sheets), None)


def find_titled_sheet(sheets: list[Sheet], title: str) -> Sheet | None:
    return next((sheet for sheet in sheets if sheet.title.casefold() == title.casefold()), None)


def choose_free_title(sheets: list[Sheet], title: str) -> str:
    """Return `title`, or else `title (Sliprow)`, `title (Sliprow 2)` and so on."""
    if find_titled_sheet(sheets, title) is None:
        return title
    candidates = (f"{title} (Sliprow{f' {n}' if n > 1 else ''})" for n in count(1))
    return next(item for item in candidates if find_titled_sheet(sheets, item) is None)


def generate_sheet_id() -> int:
    return 1 + secrets.randbelow(2**31 - 1)


def build_tag_request(sheet_id: int, tag: str) -> Json:
    entry = {
        "metadataKey": TAG_KEY,
        "metadataValue": tag,
        "location": {"sheetId": sheet_id},
        "visibility": "DOCUMENT",
    }
    return {"createDeveloperMetadata": {"developerMetadata": entry}}
