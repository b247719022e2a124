"""What Google Sheets would show: formatted values and evaluated pivot tables."""

from collections import defaultdict
from dataclasses import replace
from datetime import datetime, timedelta

from babel.numbers import format_decimal

from dev.fake_google.sheets.model import Cell, Json, Row, Spreadsheet, Tab, get_cell

EPOCH = datetime.fromisoformat("1899-12-30")
DATE_FORMATS = {"DATE": "%Y-%m-%d", "DATE_TIME": "%Y-%m-%d %H:%M"}
HEADING_FORMAT = {"textFormat": {"bold": True}}
SUM_FORMAT = {"numberFormat": {"type": "NUMBER", "pattern": "#,##0.00"}}


def format_cell(cell: Cell) -> str:
    if isinstance(cell.value, bool):
        return str(cell.value).upper()
    if isinstance(cell.value, str):
        return cell.value
    number_format = cell.format.get("numberFormat", {})
    if date_format := DATE_FORMATS.get(number_format.get("type")):
        return (EPOCH + timedelta(days=cell.value)).strftime(date_format)
    pattern = number_format["pattern"] if number_format.get("type") == "NUMBER" else "0.####"
    return format_decimal(cell.value, pattern, locale="en_US")


def evaluate_tab(spreadsheet: Spreadsheet, tab: Tab) -> Tab:
    """Return a copy of `tab` with each pivot table's output in its cells."""
    result = tab.copy()
    for top, row in enumerate(tab.rows):
        for left, anchor in enumerate(row):
            if anchor.pivot_table is None:
                continue
            for row_index, cells in enumerate(evaluate_pivot(spreadsheet, anchor.pivot_table), top):
                for column_index, cell in enumerate(cells, left):
                    result.set_cell(row_index, column_index, cell)
    return result


def get_group_key(group: Json, row: Row) -> str:
    cell = get_cell(row, group["sourceColumnOffset"])
    if "groupRule" in group and not isinstance(cell.value, str):
        return (EPOCH + timedelta(days=cell.value)).strftime("%Y-%m")
    return format_cell(cell)


def sum_groups(source_rows: list[Row], pivot: Json) -> dict[tuple[str, ...], dict[str, float]]:
    """Return the sums by row key, then by column key ("" without a column group)."""
    sums: dict[tuple[str, ...], dict[str, float]] = defaultdict(lambda: defaultdict(float))
    for row in source_rows:
        amount = get_cell(row, pivot["values"][0]["sourceColumnOffset"]).value
        is_visible = all(
            get_cell(row, spec["columnOffsetIndex"]).value
            in spec["filterCriteria"]["visibleValues"]
            for spec in pivot["filterSpecs"]
        )
        if is_visible and not isinstance(amount, str):
            row_key = tuple(get_group_key(group, row) for group in pivot["rows"])
            column_key = "".join(get_group_key(group, row) for group in pivot.get("columns", []))
            sums[row_key][column_key] += amount
    return sums


def evaluate_pivot(spreadsheet: Spreadsheet, pivot: Json) -> list[list[Cell]]:
    """Evaluate one SUM with at most one column group. Subtotals are left out."""
    source = next(
        (tab for tab in spreadsheet.tabs if tab.sheet_id == pivot["source"]["sheetId"]), None
    )
    if source is None:
        return [[Cell("#REF!")]]
    sums = sum_groups(source.rows, pivot)
    value_name = pivot["values"][0]["name"]
    column_keys = sorted({key for row_sums in sums.values() for key in row_sums})
    labels = [group["label"] for group in pivot["rows"]]
    if "columns" in pivot:
        headings = [[value_name, pivot["columns"][0]["label"]], labels + column_keys]
    else:
        headings = [[*labels, value_name]]
    sum_cell = Cell(format=SUM_FORMAT)
    return [[Cell(text, format=HEADING_FORMAT) for text in row] for row in headings] + [
        [Cell(key) for key in row_key]
        + [replace(sum_cell, value=round(row_sums[key], 4)) for key in column_keys]
        for row_key, row_sums in sorted(sums.items())
    ]
