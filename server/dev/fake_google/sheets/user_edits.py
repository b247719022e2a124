"""What a person can do to a tab in Google Sheets. Row and column indexes start at 0."""

from dataclasses import replace
from typing import Annotated, Literal

from pydantic import Field

from dev.fake_google.sheets.model import Cell, Json, Spreadsheet, Tab, Value, get_cell, pad_row
from sliprow.schemas import ApiModel


class TabEdit(ApiModel):
    tab: str = Field(description="The tab's title.")

    def get_tab(self, spreadsheet: Spreadsheet) -> Tab:
        return {tab.title: tab for tab in spreadsheet.tabs}[self.tab]


class AddTab(TabEdit):
    kind: Literal["add_tab"]
    rows: list[list[Value]] = Field(default=[])

    def apply(self, spreadsheet: Spreadsheet) -> None:
        tab = spreadsheet.add_tab({"title": self.tab})
        tab.rows[: len(self.rows)] = [tuple(map(Cell, row)) for row in self.rows]


class RenameTab(TabEdit):
    kind: Literal["rename_tab"]
    title: str

    def apply(self, spreadsheet: Spreadsheet) -> None:
        self.get_tab(spreadsheet).title = self.title


class DeleteTab(TabEdit):
    kind: Literal["delete_tab"]

    def apply(self, spreadsheet: Spreadsheet) -> None:
        spreadsheet.tabs.remove(self.get_tab(spreadsheet))


class SetCell(TabEdit):
    kind: Literal["set_cell"]
    row_index: int
    column_index: int
    value: Value

    def apply(self, spreadsheet: Spreadsheet) -> None:
        tab = self.get_tab(spreadsheet)
        tab.column_count = max(tab.column_count, self.column_index + 1)
        tab.rows += [()] * (self.row_index + 1 - len(tab.rows))
        cell = get_cell(tab.rows[self.row_index], self.column_index)
        tab.set_cell(self.row_index, self.column_index, replace(cell, value=self.value))


class InsertRows(TabEdit):
    kind: Literal["insert_rows"]
    row_index: int
    rows: list[list[Value]] = Field(default=[[]])

    def apply(self, spreadsheet: Spreadsheet) -> None:
        tab = self.get_tab(spreadsheet)
        tab.rows[self.row_index : self.row_index] = [tuple(map(Cell, row)) for row in self.rows]
        if self.row_index < tab.frozen_row_count:
            tab.frozen_row_count += len(self.rows)


class DeleteRow(TabEdit):
    kind: Literal["delete_row"]
    row_index: int

    def apply(self, spreadsheet: Spreadsheet) -> None:
        tab = self.get_tab(spreadsheet)
        del tab.rows[self.row_index]
        if self.row_index < tab.frozen_row_count:
            tab.frozen_row_count -= 1


class InsertColumn(TabEdit):
    kind: Literal["insert_column"]
    column_index: int
    header: str = ""

    def apply(self, spreadsheet: Spreadsheet) -> None:
        tab = self.get_tab(spreadsheet)
        tab.insert_columns(self.column_index, 1)
        tab.set_cell(max(tab.frozen_row_count - 1, 0), self.column_index, Cell(self.header))


class MoveColumn(TabEdit):
    kind: Literal["move_column"]
    column_index: int
    destination_index: int

    def apply(self, spreadsheet: Spreadsheet) -> None:
        tab = self.get_tab(spreadsheet)
        order = list(range(tab.column_count))
        order.insert(self.destination_index, order.pop(self.column_index))
        tab.rows = [tuple(get_cell(row, index) for index in order) for row in tab.rows]


class DeleteColumn(TabEdit):
    kind: Literal["delete_column"]
    column_index: int

    def apply(self, spreadsheet: Spreadsheet) -> None:
        tab = self.get_tab(spreadsheet)
        tab.rows = [row[: self.column_index] + row[self.column_index + 1 :] for row in tab.rows]
        tab.column_count -= 1


class SortRows(TabEdit):
    """Sorts the unfrozen rows: numbers before text, and empty cells last in either order."""

    kind: Literal["sort"]
    column_index: int
    descending: bool = False

    def apply(self, spreadsheet: Spreadsheet) -> None:
        tab = self.get_tab(spreadsheet)
        index = self.column_index
        rows = [pad_row(row, index + 1) for row in tab.rows[tab.frozen_row_count :]]
        filled_rows = sorted(
            (row for row in rows if row[index].value != ""),
            key=lambda row: (isinstance(row[index].value, str), row[index].value),
            reverse=self.descending,
        )
        empty_rows = [row for row in rows if row[index].value == ""]
        tab.rows[tab.frozen_row_count :] = filled_rows + empty_rows


class Protect(TabEdit):
    """Protects one row, or the whole tab without `row_index`, against the app's account."""

    kind: Literal["protect"]
    row_index: int | None = None

    def apply(self, spreadsheet: Spreadsheet) -> None:
        tab = self.get_tab(spreadsheet)
        grid_range: Json = {"sheetId": tab.sheet_id}
        if self.row_index is not None:
            grid_range |= {"startRowIndex": self.row_index, "endRowIndex": self.row_index + 1}
        tab.protected_ranges.append(grid_range)


class Unprotect(TabEdit):
    kind: Literal["unprotect"]

    def apply(self, spreadsheet: Spreadsheet) -> None:
        self.get_tab(spreadsheet).protected_ranges.clear()


UserEdit = Annotated[
    AddTab
    | RenameTab
    | DeleteTab
    | SetCell
    | InsertRows
    | DeleteRow
    | InsertColumn
    | MoveColumn
    | DeleteColumn
    | SortRows
    | Protect
    | Unprotect,
    Field(discriminator="kind"),
]
