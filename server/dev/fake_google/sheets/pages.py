"""Pages that show the spreadsheets as live grids."""

from dataclasses import dataclass
from string import ascii_uppercase

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.fake_google.sheets.control import get_spreadsheet_or_404
from dev.fake_google.sheets.display import evaluate_tab, format_cell
from dev.fake_google.sheets.model import Cell, Json, Tab, get_cell
from dev.fake_google.sheets.state import SheetsState
from dev.rendering import render_dev_page

MAX_ROW_COUNT = 500
MIN_ROW_COUNT = 40
DEFAULT_COLUMN_WIDTH = 100


@dataclass(frozen=True)
class CellView:
    text: str
    style: str
    link: str | None


@dataclass(frozen=True)
class ChartView:
    title: str
    # (name, CSS colour)
    series: list[tuple[str, str]]
    # (label, the value of each series)
    groups: list[tuple[str, list[float]]]


def format_color(color_style: Json) -> str:
    channels = (round(255 * color_style["rgbColor"][name]) for name in ("red", "green", "blue"))
    return "#" + bytes(channels).hex()


def build_cell_view(cell: Cell) -> CellView:
    text_format = cell.format.get("textFormat", {})
    default_alignment = {str: "LEFT", bool: "CENTER"}.get(type(cell.value), "RIGHT")
    styles = [f"text-align: {cell.format.get('horizontalAlignment', default_alignment).lower()}"]
    if text_format.get("bold"):
        styles.append("font-weight: 700")
    if color := text_format.get("foregroundColorStyle"):
        styles.append(f"color: {format_color(color)}")
    if color := cell.format.get("backgroundColorStyle"):
        styles.append(f"background: {format_color(color)}")
    return CellView(format_cell(cell), "; ".join(styles), text_format.get("link", {}).get("uri"))


def build_chart_view(tab: Tab, chart: Json) -> ChartView:
    def read_column(chart_data: Json) -> list[Cell]:
        rows, columns = tab.resolve_range(chart_data["sourceRange"]["sources"][0])
        return [get_cell(tab.rows[index], columns.start) for index in rows]

    basic_chart = chart["spec"]["basicChart"]
    labels = read_column(basic_chart["domains"][0]["domain"])
    series = [
        (cells, format_color(item["colorStyle"]))
        for item in basic_chart["series"]
        if (cells := read_column(item["series"]))[0].value
    ]
    return ChartView(
        title=chart["spec"]["title"],
        series=[(format_cell(cells[0]), color) for cells, color in series],
        groups=[
            (format_cell(label), [float(cells[index].value or 0) for cells, _ in series])
            for index, label in enumerate(labels)
            if index > 0 and label.value
        ],
    )


def create_pages_router(state: SheetsState) -> APIRouter:
    router = APIRouter(prefix="/spreadsheets", default_response_class=HTMLResponse)

    @router.get("")
    async def list_spreadsheets() -> HTMLResponse:
        spreadsheets = list(reversed(state.spreadsheets.values()))
        return render_dev_page("spreadsheets.html", spreadsheets=spreadsheets)

    @router.get("/d/{spreadsheet_id}/edit")
    async def show_spreadsheet(spreadsheet_id: str) -> HTMLResponse:
        spreadsheet = get_spreadsheet_or_404(state, spreadsheet_id)
        return render_dev_page("spreadsheet.html", spreadsheet=spreadsheet)

    @router.get("/d/{spreadsheet_id}/grid")
    async def show_grid(spreadsheet_id: str, gid: int | None = None) -> HTMLResponse:
        """The part of the page that its script fetches every second."""
        spreadsheet = get_spreadsheet_or_404(state, spreadsheet_id)
        tab = next((tab for tab in spreadsheet.tabs if tab.sheet_id == gid), spreadsheet.tabs[0])
        tab = evaluate_tab(spreadsheet, tab)
        filled_row_count = len(tab.get_values())
        column_indexes = range(min(tab.column_count, len(ascii_uppercase)))
        return render_dev_page(
            "grid.html",
            spreadsheet=spreadsheet,
            tab=tab,
            columns=[
                (ascii_uppercase[index], tab.column_widths.get(index, DEFAULT_COLUMN_WIDTH))
                for index in column_indexes
            ],
            rows=[
                [build_cell_view(get_cell(row, index)) for index in column_indexes]
                for row in tab.rows[: min(filled_row_count + MIN_ROW_COUNT, MAX_ROW_COUNT)]
            ],
            hidden_row_count=max(filled_row_count - MAX_ROW_COUNT, 0),
            charts=[build_chart_view(tab, chart) for chart in tab.charts],
        )

    return router
