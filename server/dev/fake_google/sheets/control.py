"""Endpoints through which tests act as the spreadsheet's user and script Google's faults."""

from typing import Literal

from fastapi import APIRouter, HTTPException, Request
from pydantic import Field

from dev.fake_google.sheets.display import evaluate_tab, format_cell
from dev.fake_google.sheets.faults import Fault
from dev.fake_google.sheets.model import Json, Spreadsheet, Tab
from dev.fake_google.sheets.state import SheetsSettings, SheetsState
from dev.fake_google.sheets.user_edits import AddTab, UserEdit
from sliprow.schemas import ApiModel


class NewSpreadsheet(ApiModel):
    """A spreadsheet that the user made outside the app."""

    title: str = "Untitled spreadsheet"
    locale: str = "en_US"
    time_zone: str = "Etc/GMT"
    is_excel_file: bool = False
    tabs: list[AddTab] = Field(default=[], description="Tabs after the empty Sheet1.")


class FileChanges(ApiModel):
    is_trashed: bool | None = None
    roles: dict[str, Literal["writer", "reader", "none"]] = Field(
        default={}, description="By email"
    )


def dump_tab(spreadsheet: Spreadsheet, tab: Tab) -> Json:
    """`rows` holds raw values. `records` holds the rows below the frozen header, by header,
    with dates as text and without blank rows."""
    tab = evaluate_tab(spreadsheet, tab)
    header_index = max(tab.frozen_row_count - 1, 0)
    headers = [format_cell(cell) for cell in tab.rows[header_index]]
    records = []
    for row in tab.rows[header_index + 1 :]:
        values = [
            format_cell(cell)
            if cell.format.get("numberFormat", {}).get("type", "").startswith("DATE")
            else cell.value
            for cell in row
        ]
        if any(value != "" for value in values):
            records.append(dict(zip(headers, values, strict=False)))
    return {
        "sheetId": tab.sheet_id,
        "frozenRowCount": tab.frozen_row_count,
        "chartCount": len(tab.charts),
        "formulaCount": sum(cell.is_formula for row in tab.rows for cell in row),
        "rows": tab.get_values(),
        "records": records,
    }


def dump_spreadsheet(spreadsheet: Spreadsheet, request: Request) -> Json:
    return {
        "id": spreadsheet.id,
        "title": spreadsheet.title,
        "timeZone": spreadsheet.time_zone,
        "url": f"{request.base_url}spreadsheets/d/{spreadsheet.id}/edit",
        "tabs": {tab.title: dump_tab(spreadsheet, tab) for tab in spreadsheet.tabs},
    }


def get_spreadsheet_or_404(state: SheetsState, spreadsheet_id: str) -> Spreadsheet:
    if spreadsheet_id not in state.spreadsheets:
        raise HTTPException(404, f"No spreadsheet with id {spreadsheet_id}")
    return state.spreadsheets[spreadsheet_id]


def create_control_router(state: SheetsState) -> APIRouter:
    router = APIRouter(prefix="/control")

    @router.put("/sheets-settings", status_code=204)
    async def replace_sheets_settings(settings: SheetsSettings) -> None:
        state.settings = settings

    @router.get("/logins/{email}/spreadsheets")
    async def list_spreadsheets(request: Request, email: str) -> list[Json]:
        """Return the login's own spreadsheets, newest first."""
        return [
            dump_spreadsheet(spreadsheet, request)
            for spreadsheet in reversed(state.spreadsheets.values())
            if spreadsheet.owner_email == email
        ]

    @router.post("/logins/{email}/spreadsheets")
    async def add_spreadsheet(request: Request, email: str, body: NewSpreadsheet) -> Json:
        spreadsheet = Spreadsheet(
            email, **body.model_dump(exclude={"tabs"}, by_alias=False), tabs=[Tab(0, "Sheet1")]
        )
        for edit in body.tabs:
            edit.apply(spreadsheet)
        state.spreadsheets[spreadsheet.id] = spreadsheet
        return dump_spreadsheet(spreadsheet, request)

    @router.get("/logins/{email}/calls")
    async def get_call_counts(email: str) -> dict[str, int]:
        return dict(state.logins[email].call_counts.items())

    @router.get("/logins/{email}/processing-seconds")
    async def get_processing_seconds(email: str) -> float:
        return state.logins[email].processing_seconds

    @router.post("/logins/{email}/faults", status_code=204)
    async def add_fault(email: str, fault: Fault) -> None:
        state.logins[email].faults.append(fault)

    @router.delete("/logins/{email}/faults", status_code=204)
    async def clear_faults(email: str) -> None:
        state.logins[email].faults.clear()

    @router.get("/spreadsheets/{spreadsheet_id}")
    async def get_spreadsheet(request: Request, spreadsheet_id: str) -> Json:
        return dump_spreadsheet(get_spreadsheet_or_404(state, spreadsheet_id), request)

    @router.patch("/spreadsheets/{spreadsheet_id}", status_code=204)
    async def change_file(spreadsheet_id: str, changes: FileChanges) -> None:
        spreadsheet = get_spreadsheet_or_404(state, spreadsheet_id)
        spreadsheet.roles |= changes.roles
        if changes.is_trashed is not None:
            spreadsheet.is_trashed = changes.is_trashed

    @router.delete("/spreadsheets/{spreadsheet_id}", status_code=204)
    async def delete_spreadsheet(spreadsheet_id: str) -> None:
        del state.spreadsheets[get_spreadsheet_or_404(state, spreadsheet_id).id]

    @router.post("/spreadsheets/{spreadsheet_id}/edits", status_code=204)
    async def edit_spreadsheet(spreadsheet_id: str, edit: UserEdit) -> None:
        edit.apply(get_spreadsheet_or_404(state, spreadsheet_id))

    return router
