"""Row changes to one tab, and the Sheets requests that make them."""

from dataclasses import dataclass, field

from sliprow.sheets.cells import CELL_FIELD_MASK, Cell, Json
from sliprow.sheets.columns import COLUMNS
from sliprow.sheets.encoding import RowValues
from sliprow.sheets.layout import Layout, build_row_range, group_consecutive

BODY_ROW_FORMAT = {"wrapStrategy": "CLIP", "verticalAlignment": "MIDDLE"}


@dataclass(frozen=True)
class RowChange:
    row_index: int
    row_id: str
    # By column index.
    cells: dict[int, Cell] = field(default_factory=dict)


@dataclass
class Batch:
    """Row indexes refer to the tab before the batch. Insertions follow the last id, in order."""

    layout: Layout
    updates: list[RowChange] = field(default_factory=list)
    insertions: list[RowChange] = field(default_factory=list)
    deletions: list[RowChange] = field(default_factory=list)
    # The ids that must be gone after the batch.
    removed_ids: set[str] = field(default_factory=set)

    @property
    def is_empty(self) -> bool:
        return not (self.updates or self.insertions or self.deletions)

    @property
    def is_insertion_only(self) -> bool:
        return not (self.updates or self.deletions)

    def add_insertion(self, row_id: str, cells: dict[int, Cell]) -> None:
        row_index = len(self.layout.ids) + len(self.insertions)
        self.insertions.append(RowChange(row_index, row_id, cells))

    def build_requests(self) -> list[Json]:
        requests = [
            request
            for update in self.updates
            for request in build_cell_requests(self.layout.sheet_id, [update])
        ]
        return requests + self._build_insertion_requests() + self._build_deletion_requests()

    def _build_insertion_requests(self) -> list[Json]:
        if not self.insertions:
            return []
        sheet_id = self.layout.sheet_id
        rows = range(self.insertions[0].row_index, self.insertions[-1].row_index + 1)
        requests = [build_insertion_request(sheet_id, "ROWS", rows)]
        if rows.start - 1 == self.layout.header.row_index:
            # Inserted rows inherit the format of the row above.
            requests.append(build_row_format_request(sheet_id, rows, BODY_ROW_FORMAT))
        return requests + build_cell_requests(sheet_id, self.insertions)

    def _build_deletion_requests(self) -> list[Json]:
        sheet_id = self.layout.sheet_id
        deleted_indexes = {deletion.row_index for deletion in self.deletions}
        requests: list[Json] = []
        body_indexes = range(self.layout.header.row_index + 1, len(self.layout.ids))
        if deleted_indexes and deleted_indexes.issuperset(body_indexes):
            # Sheets refuses to delete the last unfrozen row.
            blank_row = {"sheetId": sheet_id, "dimension": "ROWS", "length": 1}
            requests.append({"appendDimension": blank_row})
        for rows in reversed(group_consecutive(deleted_indexes)):
            deleted_range = build_dimension_range(sheet_id, "ROWS", rows)
            requests.append({"deleteDimension": {"range": deleted_range}})
        return requests


def build_cells(layout: Layout, values: RowValues, currency: object) -> dict[int, Cell]:
    column_indexes = layout.header.column_indexes
    return {
        column_indexes[column.field]: Cell(values[column.field], column.kind, str(currency))
        for column in COLUMNS[layout.target]
        if column.field in values and column.field in column_indexes
    }


def build_cell_requests(sheet_id: int, rows: list[RowChange]) -> list[Json]:
    """Write consecutive `rows`, one request for each run of adjacent columns."""
    empty_cell = Cell("")
    return [
        {
            "updateCells": {
                "start": build_coordinate(sheet_id, rows[0].row_index, columns.start),
                "rows": [
                    {"values": [row.cells.get(index, empty_cell).to_json() for index in columns]}
                    for row in rows
                ],
                "fields": CELL_FIELD_MASK,
            }
        }
        for columns in group_consecutive(index for row in rows for index in row.cells)
    ]


def build_coordinate(sheet_id: int, row_index: int, column_index: int) -> Json:
    return {"sheetId": sheet_id, "rowIndex": row_index, "columnIndex": column_index}


def build_dimension_range(sheet_id: int, dimension: str, indexes: range) -> Json:
    return {
        "sheetId": sheet_id,
        "dimension": dimension,
        "startIndex": indexes.start,
        "endIndex": indexes.stop,
    }


def build_insertion_request(sheet_id: int, dimension: str, indexes: range) -> Json:
    # Only an insertion that inherits from before may start at the end of the grid.
    return {
        "insertDimension": {
            "range": build_dimension_range(sheet_id, dimension, indexes),
            "inheritFromBefore": indexes.start > 0,
        }
    }


def build_row_format_request(sheet_id: int, rows: range, cell_format: Json) -> Json:
    return {
        "repeatCell": {
            "range": build_row_range(sheet_id, rows),
            "cell": {"userEnteredFormat": cell_format},
            "fields": "userEnteredFormat",
        }
    }
