"""Builds the responses of `spreadsheets.get` and `values.batchGetByDataFilter`."""

from dev.fake_google.sheets.display import format_cell
from dev.fake_google.sheets.errors import GoogleError
from dev.fake_google.sheets.model import Json, Spreadsheet, Tab, get_cell, trim_values


def omit_defaults(message: Json) -> Json:
    """Drop zeros and empty lists, as Google's JSON encoding of protocol buffers does."""
    return {name: value for name, value in message.items() if value}


def describe_spreadsheet(spreadsheet: Spreadsheet, base_url: str) -> Json:
    return {
        "spreadsheetId": spreadsheet.id,
        "spreadsheetUrl": f"{base_url}spreadsheets/d/{spreadsheet.id}/edit",
        "properties": {
            "title": spreadsheet.title,
            "locale": spreadsheet.locale,
            "timeZone": spreadsheet.time_zone,
        },
        "sheets": [describe_tab(spreadsheet, tab) for tab in spreadsheet.tabs],
    }


def describe_tab(spreadsheet: Spreadsheet, tab: Tab) -> Json:
    grid = {
        "rowCount": len(tab.rows),
        "columnCount": tab.column_count,
        "frozenRowCount": tab.frozen_row_count,
    }
    return omit_defaults(
        {
            "properties": {
                "sheetId": tab.sheet_id,
                "title": tab.title,
                "gridProperties": omit_defaults(grid),
            },
            "protectedRanges": [{"range": omit_defaults(item)} for item in tab.protected_ranges],
            "developerMetadata": [
                entry
                for entry in spreadsheet.developer_metadata.values()
                if entry["location"].get("sheetId") == tab.sheet_id
            ],
        }
    )


def read_values(spreadsheet: Spreadsheet, request: Json) -> Json:
    if (request["majorDimension"], request["valueRenderOption"]) != (
        "COLUMNS",
        "UNFORMATTED_VALUE",
    ):
        raise GoogleError(400, "The fake reads only unformatted values by column.")
    matches = [read_range(spreadsheet, item["gridRange"]) for item in request["dataFilters"]]
    # Google does not promise the order of the filters, so the fake does not keep it.
    return {"spreadsheetId": spreadsheet.id, "valueRanges": matches[::-1]}


def read_range(spreadsheet: Spreadsheet, grid_range: Json) -> Json:
    tab = spreadsheet.get_tab(grid_range["sheetId"])
    row_indexes, column_indexes = tab.resolve_range(grid_range)
    if not row_indexes or not column_indexes:
        raise GoogleError(400, f"Range ({tab.title}) exceeds grid limits.")
    rows = tab.rows[row_indexes.start : row_indexes.stop]
    columns = [trim_values(get_cell(row, index).value for row in rows) for index in column_indexes]
    while columns and not columns[-1]:
        columns.pop()
    a1_range = f"{quote_title(tab)}!{row_indexes.start + 1}:{row_indexes.stop}"
    return {
        "valueRange": omit_defaults(
            {"range": a1_range, "majorDimension": "COLUMNS", "values": columns}
        ),
        "dataFilters": [{"gridRange": omit_defaults(grid_range)}],
    }


def quote_title(tab: Tab) -> str:
    return tab.title if tab.title.isalpha() else "'" + tab.title.replace("'", "''") + "'"


def describe_rows(spreadsheet: Spreadsheet, a1_range: str) -> Json:
    """Return a Sheet resource with the grid data of a range of whole rows, such as `Tab!1:1`."""
    title, _, row_numbers = a1_range.rpartition("!")
    tab = next((tab for tab in spreadsheet.tabs if quote_title(tab) == title), None)
    if tab is None:
        raise GoogleError(400, f"Unable to parse range: {a1_range}")
    first_number, last_number = map(int, row_numbers.split(":"))
    row_data = [
        {"values": [omit_defaults({"formattedValue": format_cell(cell)}) for cell in row]}
        for row in tab.rows[first_number - 1 : last_number]
    ]
    return {"data": [{"rowData": row_data}]}
