"""Finds, adopts and creates the app's tabs without overwriting anything of the user's."""

from collections.abc import Collection
from dataclasses import dataclass, field

from sliprow.errors import TabConflictError
from sliprow.sheets.cells import Json
from sliprow.sheets.columns import COLUMNS, REQUIRED_TARGETS, get_default_column_indexes
from sliprow.sheets.headers import build_header_row_requests
from sliprow.sheets.layout import TOP_ROW_COUNT, build_row_range, find_header, transpose_columns
from sliprow.sheets.locked_spreadsheet import LockedSpreadsheet
from sliprow.sheets.models import SpreadsheetState, TabState
from sliprow.sheets.summary import build_summary_requests
from sliprow.sheets.tab_lookup import (
    Sheet,
    build_tag_request,
    choose_free_title,
    find_tagged_sheet,
    find_titled_sheet,
    generate_sheet_id,
    list_sheets,
)
from sliprow.sheets.values import Target

# Empty cells count towards a spreadsheet's limit, so a new tab is small. Writes insert rows.
INITIAL_ROW_COUNT = 30


@dataclass
class TabPlan:
    sheet_ids: dict[Target, int] = field(default_factory=dict)
    requests: list[Json] = field(default_factory=list)


def build_sheet_properties(target: Target, title: str, sheet_id: int) -> Json:
    grid = {"rowCount": INITIAL_ROW_COUNT, "columnCount": len(COLUMNS[target])}
    return {"sheetId": sheet_id, "title": title, "gridProperties": grid}


def find_target_sheet(state: SpreadsheetState, sheets: list[Sheet], target: Target) -> Sheet | None:
    tab = state.tabs.get(target)
    return find_tagged_sheet(sheets, target, tab.sheet_id if tab else None)


def ensure_tabs(
    spreadsheet: LockedSpreadsheet, metadata: Json, required_targets: Collection[Target]
) -> dict[Target, int]:
    """Create whichever of `required_targets` is missing. Return every existing tab's sheet id."""
    sheets = list_sheets(metadata)
    plan = TabPlan()
    for target in Target:
        if sheet := find_target_sheet(spreadsheet.state, sheets, target):
            plan.sheet_ids[target] = sheet.id
    missing_targets = [target for target in required_targets if target not in plan.sheet_ids]
    plan_adoptions(spreadsheet, sheets, missing_targets, plan)
    for target in missing_targets:
        if target not in plan.sheet_ids:
            plan_creation(sheets, target, plan)
    if plan.requests:
        spreadsheet.send_batch(plan.requests)
    store_sheet_ids(spreadsheet, plan.sheet_ids)
    return plan.sheet_ids


def plan_adoptions(
    spreadsheet: LockedSpreadsheet, sheets: list[Sheet], targets: list[Target], plan: TabPlan
) -> None:
    """Adopt a tab that has a required target's title and either its headers or no content."""
    candidates = {
        target: sheet
        for target in targets
        if target in REQUIRED_TARGETS and (sheet := find_titled_sheet(sheets, target))
        if not sheet.tags
    }
    top_blocks = spreadsheet.read_ranges(
        [build_row_range(sheet.id, range(TOP_ROW_COUNT)) for sheet in candidates.values()]
    )
    blank_top_ids = [
        sheet.id for sheet, block in zip(candidates.values(), top_blocks, strict=True) if not block
    ]
    whole_blocks = spreadsheet.read_ranges([{"sheetId": sheet_id} for sheet_id in blank_top_ids])
    empty_ids = {id_ for id_, block in zip(blank_top_ids, whole_blocks, strict=True) if not block}

    for (target, sheet), block in zip(candidates.items(), top_blocks, strict=True):
        header = find_header(target, transpose_columns(block))
        if sheet.id in empty_ids:
            plan_empty_tab(target, sheet.id, sheet.column_count, plan)
        elif header and len(header.column_indexes) == len(COLUMNS[target]):
            plan.sheet_ids[target] = sheet.id
            plan.requests.append(build_tag_request(sheet.id, target))
        elif target not in spreadsheet.state.tabs:
            message = f'The spreadsheet has a tab named "{sheet.title}" with other headers.'
            raise TabConflictError(sheet.title, message)


def plan_creation(sheets: list[Sheet], target: Target, plan: TabPlan) -> None:
    sheet_id = generate_sheet_id()
    properties = build_sheet_properties(target, choose_free_title(sheets, target), sheet_id)
    plan.requests.append({"addSheet": {"properties": properties}})
    plan_empty_tab(target, sheet_id, len(COLUMNS[target]), plan)
    if target is Target.TRANSACTIONS:
        plan.requests += build_summary_requests(sheets, sheet_id)


def plan_empty_tab(target: Target, sheet_id: int, column_count: int, plan: TabPlan) -> None:
    plan.sheet_ids[target] = sheet_id
    if (missing_count := len(COLUMNS[target]) - column_count) > 0:
        columns = {"sheetId": sheet_id, "dimension": "COLUMNS", "length": missing_count}
        plan.requests.append({"appendDimension": columns})
    plan.requests += build_header_row_requests(target, sheet_id, get_default_column_indexes(target))
    plan.requests.append(build_tag_request(sheet_id, target))


def store_sheet_ids(spreadsheet: LockedSpreadsheet, sheet_ids: dict[Target, int]) -> None:
    tabs = spreadsheet.state.tabs
    for target, sheet_id in sheet_ids.items():
        column_indexes = get_default_column_indexes(target)
        if target not in tabs:
            tabs[target] = TabState(target=target, sheet_id=sheet_id, column_indexes=column_indexes)
        elif tabs[target].sheet_id != sheet_id:
            tabs[target].sheet_id = sheet_id
            tabs[target].column_indexes = column_indexes
            spreadsheet.report_recreated_tab(target)
    spreadsheet.session.commit()
