"""The Summary tab: pivot tables and a chart, which unlike formulas work in every locale."""

from sliprow.sheets.batch import build_coordinate
from sliprow.sheets.cells import Json
from sliprow.sheets.columns import COLUMNS, get_default_column_indexes
from sliprow.sheets.headers import ACCENT_COLOR, build_color, build_width_request
from sliprow.sheets.tab_lookup import (
    Sheet,
    build_tag_request,
    choose_free_title,
    find_tagged_sheet,
    generate_sheet_id,
)
from sliprow.sheets.values import Target, TransactionType

TITLE = "Summary"
ROW_COUNT = 1000
COLUMN_COUNT = 20
# The chart floats above the pivot tables, which grow downwards.
PIVOT_ROW_INDEX = 17
MONTHLY_PIVOT_COLUMN_INDEX = 5
# One for each of the first currencies, in alphabetical order.
SERIES_COLORS = (ACCENT_COLOR, build_color("027493"), build_color("724AAB"), build_color("A17904"))
SOURCE_INDEXES = get_default_column_indexes(Target.TRANSACTIONS)


def build_summary_requests(sheets: list[Sheet], source_sheet_id: int) -> list[Json]:
    """Create the tab, or point an existing one at a recreated Transactions tab."""
    if sheet := find_tagged_sheet(sheets, TITLE):
        return build_pivot_requests(sheet.id, source_sheet_id)
    sheet_id = generate_sheet_id()
    properties = {
        "sheetId": sheet_id,
        "title": choose_free_title(sheets, TITLE),
        "gridProperties": {"rowCount": ROW_COUNT, "columnCount": COLUMN_COUNT},
    }
    return [
        {"addSheet": {"properties": properties}},
        build_tag_request(sheet_id, TITLE),
        build_width_request(sheet_id, range(2, 3), 160),
        *build_pivot_requests(sheet_id, source_sheet_id),
        build_chart_request(sheet_id),
    ]


def build_group(label: str, field: str, *, show_totals: bool = False) -> Json:
    return {
        "label": label,
        "sourceColumnOffset": SOURCE_INDEXES[field],
        "showTotals": show_totals,
        "sortOrder": "ASCENDING",
    }


def build_pivot_requests(sheet_id: int, source_sheet_id: int) -> list[Json]:
    # The Currency group never shows totals: they would add different currencies together.
    currency = build_group("Currency", "currency")
    month = build_group("Month", "date") | {"groupRule": {"dateTimeRule": {"type": "YEAR_MONTH"}}}
    category = build_group("Category", "category", show_totals=True)
    spending_types = [TransactionType.EXPENSE, TransactionType.REFUND]
    spending = {
        "source": {
            "sheetId": source_sheet_id,
            "startRowIndex": 0,
            "startColumnIndex": 0,
            "endColumnIndex": len(COLUMNS[Target.TRANSACTIONS]),
        },
        "filterSpecs": [
            {
                "columnOffsetIndex": SOURCE_INDEXES["type"],
                "filterCriteria": {"visibleValues": spending_types},
            }
        ],
        "values": [
            {
                "name": "Spent",
                "sourceColumnOffset": SOURCE_INDEXES["amount"],
                "summarizeFunction": "SUM",
            }
        ],
    }
    pivots_by_column_index = {
        0: spending | {"rows": [currency, month, category]},
        MONTHLY_PIVOT_COLUMN_INDEX: spending | {"rows": [month], "columns": [currency]},
    }
    return [
        {
            "updateCells": {
                "start": build_coordinate(sheet_id, PIVOT_ROW_INDEX, column_index),
                "rows": [{"values": [{"pivotTable": pivot}]}],
                "fields": "pivotTable",
            }
        }
        for column_index, pivot in pivots_by_column_index.items()
    ]


def build_chart_data(sheet_id: int, column_offset: int) -> Json:
    """Select one column of the monthly pivot table, from its second heading row down."""
    column_index = MONTHLY_PIVOT_COLUMN_INDEX + column_offset
    source = {
        "sheetId": sheet_id,
        "startRowIndex": PIVOT_ROW_INDEX + 1,
        "endRowIndex": ROW_COUNT,
        "startColumnIndex": column_index,
        "endColumnIndex": column_index + 1,
    }
    return {"sourceRange": {"sources": [source]}}


def build_chart_request(sheet_id: int) -> Json:
    chart = {
        "chartType": "COLUMN",
        "legendPosition": "BOTTOM_LEGEND",
        "headerCount": 1,
        "domains": [{"domain": build_chart_data(sheet_id, 0)}],
        "series": [
            {
                "series": build_chart_data(sheet_id, offset),
                "targetAxis": "LEFT_AXIS",
                "colorStyle": color,
            }
            for offset, color in enumerate(SERIES_COLORS, 1)
        ],
    }
    position = {
        "anchorCell": build_coordinate(sheet_id, 0, 0),
        "widthPixels": 760,
        "heightPixels": 330,
    }
    return {
        "addChart": {
            "chart": {
                "spec": {"title": "Spending by month, less refunds", "basicChart": chart},
                "position": {"overlayPosition": position},
            }
        }
    }
