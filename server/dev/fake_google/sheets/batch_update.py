"""`spreadsheets.batchUpdate`: ordered, atomic, and bounded by the grid."""

from collections.abc import Callable
from dataclasses import replace

from dev.fake_google.sheets.discovery import FieldPath, parse_field_mask
from dev.fake_google.sheets.errors import GoogleError
from dev.fake_google.sheets.model import Cell, Json, Spreadsheet, Tab, freeze_rows, get_cell
from dev.fake_google.sheets.resources import describe_rows

MAX_CELL_LENGTH = 50_000
MAX_METADATA_LENGTH = 30_000


def apply_batch(spreadsheet: Spreadsheet, body: Json) -> Json:
    requests = body["requests"]
    if not requests:
        raise GoogleError(400, "Must specify at least one request.")
    draft = replace(
        spreadsheet,
        tabs=[tab.copy() for tab in spreadsheet.tabs],
        developer_metadata={**spreadsheet.developer_metadata},
    )
    for index, request in enumerate(requests):
        [(name, arguments)] = request.items()
        try:
            HANDLERS[name](draft, arguments)
        except GoogleError as error:
            raise GoogleError(400, f"Invalid requests[{index}].{name}: {error.message}") from error
    response: Json = {"spreadsheetId": spreadsheet.id, "replies": [{} for _ in requests]}
    if body.get("includeSpreadsheetInResponse"):
        sheets = [describe_rows(draft, a1_range) for a1_range in body["responseRanges"]]
        response["updatedSpreadsheet"] = {"sheets": sheets}
    spreadsheet.tabs = draft.tabs
    spreadsheet.developer_metadata = draft.developer_metadata
    return response


def require_unprotected(tab: Tab, rows: range, columns: range) -> None:
    for protected_range in tab.protected_ranges:
        protected_rows, protected_columns = tab.resolve_range(protected_range)
        if any(row in protected_rows for row in rows) and set(columns) & set(protected_columns):
            raise GoogleError(400, "You are trying to edit a protected cell or object.")


def copy_field(target: Json, source: Json, path: FieldPath) -> Json:
    """Return `target` with the field at `path` taken from `source`, or cleared if absent."""
    name = path[0]
    value = source.get(name)
    if len(path) > 1:
        value = copy_field(target.get(name, {}), value or {}, path[1:])
    result = {**target, name: value}
    if not value:
        del result[name]
    return result


def merge_cell(cell: Cell, data: Json, paths: list[FieldPath]) -> Cell:
    for name, *child_path in paths:
        if name == "userEnteredValue":
            [(kind, value)] = data.get(name, {"stringValue": ""}).items()
            if len(str(value).encode("utf-16-le")) > 2 * MAX_CELL_LENGTH:
                raise GoogleError(
                    400,
                    "Your input contains more than the maximum of 50000 characters in a single "
                    "cell.",
                )
            cell = replace(cell, value=value, is_formula=kind == "formulaValue")
        elif name == "userEnteredFormat":
            merged = copy_field({name: cell.format}, data, (name, *child_path))
            cell = replace(cell, format=merged.get(name, {}))
        elif name == "pivotTable":
            cell = replace(cell, pivot_table=data.get(name))
        else:
            raise GoogleError(400, f"Invalid field: {name}")
    return cell


def write_cell(tab: Tab, row: int, column: int, data: Json, paths: list[FieldPath]) -> None:
    if row >= len(tab.rows):
        raise GoogleError(
            400, f"GridCoordinate.rowIndex[{row}] is after last row in grid[{len(tab.rows) - 1}]"
        )
    if column >= tab.column_count:
        raise GoogleError(
            400,
            f"GridCoordinate.columnIndex[{column}] is after last column in "
            f"grid[{tab.column_count - 1}]",
        )
    require_unprotected(tab, range(row, row + 1), range(column, column + 1))
    tab.set_cell(row, column, merge_cell(get_cell(tab.rows[row], column), data, paths))


def update_cells(spreadsheet: Spreadsheet, request: Json) -> None:
    start = request["start"]
    tab = spreadsheet.get_tab(start["sheetId"])
    paths = parse_field_mask(request["fields"])
    for row_index, row in enumerate(request["rows"], start["rowIndex"]):
        for column_index, data in enumerate(row["values"], start["columnIndex"]):
            write_cell(tab, row_index, column_index, data, paths)


def repeat_cell(spreadsheet: Spreadsheet, request: Json) -> None:
    tab = spreadsheet.get_tab(request["range"]["sheetId"])
    paths = parse_field_mask(request["fields"])
    rows, columns = tab.resolve_range(request["range"])
    for row_index in rows:
        for column_index in columns:
            write_cell(tab, row_index, column_index, request["cell"], paths)


def copy_column(spreadsheet: Spreadsheet, request: Json) -> None:
    tab = spreadsheet.get_tab(request["source"]["sheetId"])
    rows, [source_index] = tab.resolve_range(request["source"])
    _, destination_columns = tab.resolve_range(request["destination"])
    require_unprotected(tab, rows, destination_columns)
    for row_index in rows:
        cell = get_cell(tab.rows[row_index], source_index)
        tab.set_cell(row_index, destination_columns.start, cell)


def insert_dimension(spreadsheet: Spreadsheet, request: Json) -> None:
    dimension_range = request["range"]
    tab = spreadsheet.get_tab(dimension_range["sheetId"])
    start = dimension_range["startIndex"]
    count = dimension_range["endIndex"] - start
    is_rows = dimension_range["dimension"] == "ROWS"
    size = len(tab.rows) if is_rows else tab.column_count
    source_index = start - 1 if request.get("inheritFromBefore") else start
    if not 0 <= source_index < size:
        raise GoogleError(400, f"range.startIndex is larger than current grid size ({size})")
    if is_rows:
        inherited_row = tuple(Cell(format=cell.format) for cell in tab.rows[source_index])
        tab.rows[start:start] = [inherited_row] * count
    else:
        tab.insert_columns(start, count)


def append_dimension(spreadsheet: Spreadsheet, request: Json) -> None:
    tab = spreadsheet.get_tab(request["sheetId"])
    if request["dimension"] == "ROWS":
        tab.rows += [()] * request["length"]
    else:
        tab.column_count += request["length"]


def delete_rows(spreadsheet: Spreadsheet, request: Json) -> None:
    dimension_range = request["range"]
    tab = spreadsheet.get_tab(dimension_range["sheetId"])
    start, end = dimension_range["startIndex"], dimension_range["endIndex"]
    if start >= len(tab.rows):
        raise GoogleError(400, f"Cannot delete a row that doesn't exist. Tried to delete {start}.")
    require_unprotected(tab, range(start, end), range(tab.column_count))
    del tab.rows[start:end]
    tab.frozen_row_count -= len(range(tab.frozen_row_count)[start:end])
    if len(tab.rows) <= tab.frozen_row_count:
        raise GoogleError(400, "Sorry, it is not possible to delete all non-frozen rows.")


def update_column_widths(spreadsheet: Spreadsheet, request: Json) -> None:
    dimension_range = request["range"]
    tab = spreadsheet.get_tab(dimension_range["sheetId"])
    for index in range(dimension_range["startIndex"], dimension_range["endIndex"]):
        tab.column_widths[index] = request["properties"]["pixelSize"]


def update_frozen_row_count(spreadsheet: Spreadsheet, request: Json) -> None:
    properties = request["properties"]
    tab = spreadsheet.get_tab(properties["sheetId"])
    freeze_rows(tab, properties["gridProperties"]["frozenRowCount"])


def add_sheet(spreadsheet: Spreadsheet, request: Json) -> None:
    spreadsheet.add_tab(request["properties"])


def add_chart(spreadsheet: Spreadsheet, request: Json) -> None:
    anchor = request["chart"]["position"]["overlayPosition"]["anchorCell"]
    spreadsheet.get_tab(anchor["sheetId"]).charts.append(request["chart"])


def create_metadata(spreadsheet: Spreadsheet, request: Json) -> None:
    metadata = request["developerMetadata"]
    entries = spreadsheet.developer_metadata
    metadata_id = metadata.get("metadataId") or next(
        candidate for candidate in range(1, len(entries) + 2) if candidate not in entries
    )
    if metadata_id <= 0:
        raise GoogleError(400, "Developer metadata ID must be positive.")
    if metadata_id in entries:
        raise GoogleError(
            400,
            f"Cannot add developer metadata with ID [{metadata_id}] because developer metadata "
            "with that ID already exists.",
        )
    if "sheetId" in metadata["location"]:
        spreadsheet.get_tab(metadata["location"]["sheetId"])
    entries[metadata_id] = {**metadata, "metadataId": metadata_id}
    texts = (entry["metadataKey"] + entry.get("metadataValue", "") for entry in entries.values())
    if sum(map(len, texts)) > MAX_METADATA_LENGTH:
        raise GoogleError(400, "Adding the developer metadata would exceed the storage limit.")


def delete_metadata(spreadsheet: Spreadsheet, request: Json) -> None:
    lookup = request["dataFilter"]["developerMetadataLookup"]
    spreadsheet.developer_metadata = {
        metadata_id: entry
        for metadata_id, entry in spreadsheet.developer_metadata.items()
        if any(entry.get(name) != value for name, value in lookup.items())
    }


HANDLERS: dict[str, Callable[[Spreadsheet, Json], None]] = {
    "addChart": add_chart,
    "addSheet": add_sheet,
    "appendDimension": append_dimension,
    "copyPaste": copy_column,
    "createDeveloperMetadata": create_metadata,
    "deleteDeveloperMetadata": delete_metadata,
    "deleteDimension": delete_rows,
    "insertDimension": insert_dimension,
    "repeatCell": repeat_cell,
    "updateCells": update_cells,
    "updateDimensionProperties": update_column_widths,
    "updateSheetProperties": update_frozen_row_count,
}
