"""Reads a tab back in pages, for restore, refresh and export. It never writes to Sheets."""

from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from functools import partial

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from sliprow.accounts.models import Account
from sliprow.context import AppContext
from sliprow.media.links import get_media_keys_by_link
from sliprow.schemas import ApiModel
from sliprow.sheets.access import (
    create_trashed_error,
    get_linked_spreadsheet_id,
    get_spreadsheet_state,
    notify_on_lost_access,
    run_with_client,
)
from sliprow.sheets.cells import convert_to_text
from sliprow.sheets.client import GoogleClient
from sliprow.sheets.columns import ID_FIELD, IMAGE_LINK_FIELD, get_default_column_indexes
from sliprow.sheets.decoding import RowDecoder
from sliprow.sheets.encoding import RowValues
from sliprow.sheets.layout import (
    TOP_ROW_COUNT,
    Header,
    RangeReader,
    Row,
    build_row_range,
    find_header,
    read_layout,
    transpose_columns,
)
from sliprow.sheets.locales import resolve_locale
from sliprow.sheets.match_markers import remove_match_markers
from sliprow.sheets.missing_cells import delete_missing_cells, load_missing_fields
from sliprow.sheets.models import SpreadsheetState
from sliprow.sheets.schemas import MAX_ID_LENGTH, IncompleteRow, ReadRequest, ReadResponse
from sliprow.sheets.serial_dates import resolve_time_zone
from sliprow.sheets.tab_lookup import list_sheets
from sliprow.sheets.tabs import find_target_sheet
from sliprow.sheets.values import Target

PAGE_ROW_COUNT = 2000

read_response_adapter: TypeAdapter[ReadResponse] = TypeAdapter(ReadResponse)


@dataclass(frozen=True)
class DecodedRow:
    id: str
    row_number: int
    values: ApiModel
    image_link: str


@dataclass
class DecodedPage:
    rows: list[DecodedRow] = field(default_factory=list)
    # By row number. A row without an id has "".
    unreadable_ids: dict[int, str] = field(default_factory=dict)
    # By row id, unreadable rows included. An absent column has no entry in a row's cells.
    cells_by_id: dict[str, RowValues] = field(default_factory=dict)
    next_row_index: int | None = None


def read_records(context: AppContext, account: Account, request: ReadRequest) -> ReadResponse:
    spreadsheet_id = get_linked_spreadsheet_id(account)
    with context.session_factory() as session:
        state = get_spreadsheet_state(session, spreadsheet_id)
    if state.is_trashed:
        raise create_trashed_error()
    row_index = int(request.cursor or 0)
    with notify_on_lost_access(context, account):
        page = run_with_client(
            context, account, lambda client: read_page(client, state, request.target, row_index)
        )
    with context.session_factory() as session:
        media_keys = get_media_keys_by_link(session, account, (row.image_link for row in page.rows))
        incomplete_rows = reconcile_missing_cells(session, spreadsheet_id, request.target, page)
        session.commit()
    rows = page.rows
    if not request.include_match_markers:
        rows = [replace(row, values=remove_match_markers(row.values)) for row in rows]
    return read_response_adapter.validate_python(
        {
            "target": request.target,
            "spreadsheet_id": spreadsheet_id,
            "records": [
                {
                    "id": row.id,
                    "row": row.row_number,
                    "values": row.values,
                    "media_keys": media_keys[row.image_link],
                }
                for row in rows
            ],
            "unreadable_rows": list(page.unreadable_ids),
            "unreadable_ids": [row_id for row_id in page.unreadable_ids.values() if row_id],
            "incomplete_rows": incomplete_rows,
            "next_cursor": None if page.next_row_index is None else str(page.next_row_index),
        }
    )


def reconcile_missing_cells(
    session: Session, spreadsheet_id: str, target: Target, page: DecodedPage
) -> list[IncompleteRow]:
    """Return the rows of `page` with missing cells, and untrack the cells that hold a value."""
    all_fields = get_default_column_indexes(target).keys()
    tracked_fields_by_id = load_missing_fields(session, spreadsheet_id, target)
    filled_fields_by_id = {}
    incomplete_rows = []
    for row_id, cells in page.cells_by_id.items():
        tracked_fields = tracked_fields_by_id.get(row_id, set())
        if filled_fields := {name for name in tracked_fields if cells.get(name, "") != ""}:
            filled_fields_by_id[row_id] = filled_fields
        if missing_fields := (all_fields - cells.keys()) | (tracked_fields - filled_fields):
            fields = sorted(map(to_camel, missing_fields))
            incomplete_rows.append(IncompleteRow(id=row_id, fields=fields))
    delete_missing_cells(session, spreadsheet_id, target, filled_fields_by_id)
    return incomplete_rows


def read_pages(
    client: GoogleClient, state: SpreadsheetState, target: Target
) -> Iterator[DecodedPage]:
    row_index: int | None = 0
    while row_index is not None:
        page = read_page(client, state, target, row_index)
        yield page
        row_index = page.next_row_index


def read_page(
    client: GoogleClient, state: SpreadsheetState, target: Target, first_row_index: int
) -> DecodedPage:
    """A tab that does not exist reads as empty."""
    metadata = client.get_spreadsheet(state.id)
    sheet = find_target_sheet(state, list_sheets(metadata), target)
    if sheet is None or first_row_index >= sheet.row_count:
        return DecodedPage()
    rows = range(first_row_index, min(first_row_index + PAGE_ROW_COUNT, sheet.row_count))
    read_ranges = partial(client.read_ranges, state.id)
    top_columns, page_columns = read_ranges(
        [build_row_range(sheet.id, range(TOP_ROW_COUNT)), build_row_range(sheet.id, rows)]
    )
    header = find_header(target, transpose_columns(top_columns))
    header = header or locate_header(read_ranges, state, target, sheet.id)
    if tab := state.tabs.get(target):
        renamed_indexes = header.find_renamed_columns(tab.column_indexes)
        header = replace(header, column_indexes=header.column_indexes | renamed_indexes)
    properties = metadata["properties"]
    decoder = RowDecoder(
        target, resolve_locale(properties["locale"]), resolve_time_zone(properties["timeZone"])
    )
    page = decode_page(decoder, header, transpose_columns(page_columns), rows.start)
    page.next_row_index = rows.stop if rows.stop < sheet.row_count else None
    return page


def locate_header(
    read_ranges: RangeReader, state: SpreadsheetState, target: Target, sheet_id: int
) -> Header:
    """Search the whole tab. Without a header row, assume the columns as last seen."""
    tab = state.tabs.get(target)
    column_indexes = tab.column_indexes if tab else get_default_column_indexes(target)
    layout = read_layout(read_ranges, target, sheet_id, column_indexes[ID_FIELD])
    return layout.header if layout else Header(-1, [], column_indexes)


def decode_page(
    decoder: RowDecoder, header: Header, rows: list[Row], first_row_index: int
) -> DecodedPage:
    page = DecodedPage()
    seen_ids = set()
    for row_index, row in enumerate(rows, first_row_index):
        cells = header.get_values(row)
        if row_index == header.row_index or not any(map(convert_to_text, cells.values())):
            continue
        row_id = convert_to_text(cells.get(ID_FIELD, ""))
        is_usable_id = 0 < len(row_id) <= MAX_ID_LENGTH and row_id not in seen_ids
        if is_usable_id:
            page.cells_by_id[row_id] = cells
        values = decoder.decode_row(cells) if is_usable_id else None
        if values is not None:
            seen_ids.add(row_id)
            image_link = convert_to_text(cells.get(IMAGE_LINK_FIELD, ""))
            page.rows.append(DecodedRow(row_id, row_index + 1, values, image_link))
        elif row_index > header.row_index:
            page.unreadable_ids[row_index + 1] = row_id if is_usable_id else ""
    return page
