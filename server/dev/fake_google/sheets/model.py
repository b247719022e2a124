"""Spreadsheets as in-memory arrays."""

import secrets
from collections.abc import Iterable
from dataclasses import dataclass, field, replace
from typing import Any, Self

from dev.fake_google.sheets.errors import GoogleError

Json = dict[str, Any]
Value = str | float | bool

DEFAULT_ROW_COUNT = 1000
DEFAULT_COLUMN_COUNT = 26


@dataclass(frozen=True, slots=True)
class Cell:
    value: Value = ""
    is_formula: bool = False
    format: Json = field(default_factory=dict)
    pivot_table: Json | None = None


EMPTY_CELL = Cell()
# Rows are immutable and omit trailing cells, so that copying a tab for a batch is cheap.
Row = tuple[Cell, ...]


def get_cell(row: Row, column_index: int) -> Cell:
    return row[column_index] if column_index < len(row) else EMPTY_CELL


def pad_row(row: Row, length: int) -> Row:
    return row + (EMPTY_CELL,) * (length - len(row))


def trim_values(values: Iterable[Value]) -> list[Value]:
    trimmed = list(values)
    while trimmed and trimmed[-1] == "":
        trimmed.pop()
    return trimmed


@dataclass
class Tab:
    sheet_id: int
    title: str
    rows: list[Row] = field(default_factory=lambda: [()] * DEFAULT_ROW_COUNT)
    column_count: int = DEFAULT_COLUMN_COUNT
    frozen_row_count: int = 0
    column_widths: dict[int, int] = field(default_factory=dict)
    protected_ranges: list[Json] = field(default_factory=list)
    charts: list[Json] = field(default_factory=list)

    def copy(self) -> Self:
        return replace(
            self, rows=[*self.rows], column_widths={**self.column_widths}, charts=[*self.charts]
        )

    def set_cell(self, row_index: int, column_index: int, cell: Cell) -> None:
        row = pad_row(self.rows[row_index], column_index + 1)
        self.rows[row_index] = (*row[:column_index], cell, *row[column_index + 1 :])

    def insert_columns(self, index: int, count: int) -> None:
        cells = (EMPTY_CELL,) * count
        self.rows = [
            row[:index] + cells + row[index:] if len(row) > index else row for row in self.rows
        ]
        self.column_count += count

    def get_values(self) -> list[list[Value]]:
        """Return the values without trailing empty cells and rows, as the API does."""
        rows = [trim_values(cell.value for cell in row) for row in self.rows]
        while rows and not rows[-1]:
            rows.pop()
        return rows

    def resolve_range(self, grid_range: Json) -> tuple[range, range]:
        """Return the row and column indexes of `grid_range`, clipped to the grid."""
        rows = range(len(self.rows))
        columns = range(self.column_count)
        return (
            rows[grid_range.get("startRowIndex") : grid_range.get("endRowIndex")],
            columns[grid_range.get("startColumnIndex") : grid_range.get("endColumnIndex")],
        )


@dataclass
class Spreadsheet:
    owner_email: str
    title: str
    id: str = field(default_factory=lambda: "1" + secrets.token_urlsafe(32))
    locale: str = "en_US"
    time_zone: str = "Etc/GMT"
    tabs: list[Tab] = field(default_factory=list)
    developer_metadata: dict[int, Json] = field(default_factory=dict)
    # Overrides by email: "writer", "reader" or "none". The owner is a writer by default.
    roles: dict[str, str] = field(default_factory=dict)
    is_app_created: bool = False
    is_trashed: bool = False
    is_excel_file: bool = False

    def get_role(self, email: str) -> str:
        return self.roles.get(email, "writer" if email == self.owner_email else "none")

    def get_tab(self, sheet_id: int) -> Tab:
        for tab in self.tabs:
            if tab.sheet_id == sheet_id:
                return tab
        raise GoogleError(400, f"No grid with id: {sheet_id}")

    def add_tab(self, properties: Json) -> Tab:
        sheet_id = properties.get("sheetId", secrets.randbelow(2**31))
        title = properties["title"]
        if any(tab.sheet_id == sheet_id for tab in self.tabs):
            raise GoogleError(400, f"Sheet with id {sheet_id} already exists.")
        if any(tab.title.casefold() == title.casefold() for tab in self.tabs):
            raise GoogleError(400, f'A sheet with the name "{title}" already exists.')
        grid = properties.get("gridProperties", {})
        tab = Tab(
            sheet_id,
            title,
            rows=[()] * grid.get("rowCount", DEFAULT_ROW_COUNT),
            column_count=grid.get("columnCount", DEFAULT_COLUMN_COUNT),
        )
        freeze_rows(tab, grid.get("frozenRowCount", 0))
        self.tabs.append(tab)
        return tab


def freeze_rows(tab: Tab, row_count: int) -> None:
    if row_count >= len(tab.rows):
        raise GoogleError(400, "You can't freeze all visible rows on the sheet.")
    tab.frozen_row_count = row_count
