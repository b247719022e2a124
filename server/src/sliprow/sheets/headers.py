"""Writes header rows, and puts back a header row or a column that the user deleted."""

from collections.abc import Mapping

from sliprow.sheets.batch import (
    build_coordinate,
    build_dimension_range,
    build_insertion_request,
)
from sliprow.sheets.cells import Json
from sliprow.sheets.columns import COLUMNS, ID_FIELD, Column, Kind, get_default_column_indexes
from sliprow.sheets.google_errors import ConcurrentEditError
from sliprow.sheets.layout import Layout, read_layout
from sliprow.sheets.locked_spreadsheet import LockedSpreadsheet
from sliprow.sheets.missing_cells import add_missing_cells
from sliprow.sheets.values import Target

RIGHT_ALIGNED_KINDS = (Kind.AMOUNT, Kind.DATE, Kind.TIMESTAMP)


def build_color(hex_digits: str) -> Json:
    red, green, blue = (channel / 255 for channel in bytes.fromhex(hex_digits))
    return {"rgbColor": {"red": red, "green": green, "blue": blue}}


ACCENT_COLOR = build_color("16734C")
ACCENT_TINT_COLOR = build_color("E3F5EC")


def build_header_cell(column: Column) -> Json:
    return {
        "userEnteredValue": {"stringValue": column.header},
        "userEnteredFormat": {
            "backgroundColorStyle": ACCENT_TINT_COLOR,
            "horizontalAlignment": "RIGHT" if column.kind in RIGHT_ALIGNED_KINDS else "LEFT",
            "textFormat": {"bold": True, "foregroundColorStyle": ACCENT_COLOR},
        },
    }


def build_width_request(sheet_id: int, columns: range, width_pixels: int) -> Json:
    return {
        "updateDimensionProperties": {
            "range": build_dimension_range(sheet_id, "COLUMNS", columns),
            "properties": {"pixelSize": width_pixels},
            "fields": "pixelSize",
        }
    }


def build_header_requests(
    target: Target, sheet_id: int, row_index: int, column_indexes: Mapping[str, int]
) -> list[Json]:
    """Write the header cell and set the width of each field in `column_indexes`."""
    requests = []
    for column in COLUMNS[target]:
        if (index := column_indexes.get(column.field)) is not None:
            header_cell = {
                "start": build_coordinate(sheet_id, row_index, index),
                "rows": [{"values": [build_header_cell(column)]}],
                "fields": "userEnteredValue,userEnteredFormat",
            }
            requests.append({"updateCells": header_cell})
            requests.append(
                build_width_request(sheet_id, range(index, index + 1), column.width_pixels)
            )
    return requests


def build_header_row_requests(
    target: Target, sheet_id: int, column_indexes: Mapping[str, int]
) -> list[Json]:
    """Insert a frozen header row at the top, which overwrites nothing."""
    properties = {"sheetId": sheet_id, "gridProperties": {"frozenRowCount": 1}}
    freeze_request = {"properties": properties, "fields": "gridProperties.frozenRowCount"}
    return [
        build_insertion_request(sheet_id, "ROWS", range(1)),
        *build_header_requests(target, sheet_id, 0, column_indexes),
        {"updateSheetProperties": freeze_request},
    ]


def load_layout(spreadsheet: LockedSpreadsheet, target: Target) -> Layout:
    """Read the tab's layout, first restoring its header row if that is gone."""
    tab = spreadsheet.state.tabs[target]
    arguments = (spreadsheet.read_ranges, target, tab.sheet_id, tab.column_indexes[ID_FIELD])
    layout = read_layout(*arguments)
    if layout is None:
        spreadsheet.send_batch(build_header_row_requests(target, tab.sheet_id, tab.column_indexes))
        layout = read_layout(*arguments)
        if layout is None:
            raise ConcurrentEditError
        if len(layout.ids) == 1:
            spreadsheet.report_recreated_tab(target)
    if layout.header.column_indexes.keys() == get_default_column_indexes(target).keys():
        tab.column_indexes = layout.header.column_indexes
    return layout


def build_column_copy_request(layout: Layout, source_index: int, destination_index: int) -> Json:
    source, destination = (
        {
            "sheetId": layout.sheet_id,
            "startRowIndex": layout.header.row_index,
            "startColumnIndex": index,
            "endColumnIndex": index + 1,
        }
        for index in (source_index, destination_index)
    )
    return {"copyPaste": {"source": source, "destination": destination}}


def add_missing_columns(spreadsheet: LockedSpreadsheet, layout: Layout) -> Layout:
    """Add each deleted or renamed column after the last one, so that no value is lost.

    A renamed column becomes the user's own. Its cells are copied, because the next refresh would
    take empty ones as the records' values. A deleted column's cells are tracked as missing.
    """
    header = layout.header
    fields = [
        column.field
        for column in COLUMNS[layout.target]
        if column.field not in header.column_indexes
    ]
    if not fields:
        return layout
    indexes = range(len(header.labels), len(header.labels) + len(fields))
    column_indexes = dict(zip(fields, indexes, strict=True))
    last_indexes = spreadsheet.state.tabs[layout.target].column_indexes
    renamed_indexes = header.find_renamed_columns(last_indexes)
    deleted_fields = [field for field in fields if field not in renamed_indexes]
    add_missing_cells(spreadsheet.session, spreadsheet.state.id, layout, deleted_fields)
    spreadsheet.send_batch(
        [
            build_insertion_request(layout.sheet_id, "COLUMNS", indexes),
            *(
                build_column_copy_request(layout, source_index, column_indexes[field])
                for field, source_index in renamed_indexes.items()
            ),
            *build_header_requests(
                layout.target, layout.sheet_id, header.row_index, column_indexes
            ),
        ]
    )
    return load_layout(spreadsheet, layout.target)
