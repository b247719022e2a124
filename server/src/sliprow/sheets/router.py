from typing import Annotated

from fastapi import APIRouter, Body

from sliprow.auth.dependencies import CurrentAccount, CurrentSession
from sliprow.context import Context
from sliprow.sheets.linking import (
    check_linked_spreadsheet,
    create_and_link_spreadsheet,
    link_spreadsheet,
)
from sliprow.sheets.reading import read_records
from sliprow.sheets.schemas import (
    AppendRequest,
    CheckSpreadsheetRequest,
    ClearRequest,
    CreateSpreadsheetRequest,
    ReadRequest,
    ReadResponse,
    SpreadsheetInfo,
    UpdateRequest,
    WriteResponse,
)
from sliprow.sheets.spreadsheet_url import parse_spreadsheet_id
from sliprow.sheets.writing import clear_records, write_records

router = APIRouter(prefix="/sheets", tags=["sheets"])


@router.post("/create")
def create_spreadsheet(
    request: CreateSpreadsheetRequest, context: Context, user_session: CurrentSession
) -> SpreadsheetInfo:
    """Create a spreadsheet with the four tabs and link it."""
    return create_and_link_spreadsheet(context, user_session, request.time_zone)


@router.post("/check")
def check_spreadsheet(
    request: CheckSpreadsheetRequest, context: Context, user_session: CurrentSession
) -> SpreadsheetInfo:
    """Check and link `link`, or check the linked spreadsheet. Missing tabs are created."""
    if request.link is None:
        return check_linked_spreadsheet(context, user_session)
    return link_spreadsheet(context, user_session, parse_spreadsheet_id(request.link))


@router.post("/append")
def append_rows(
    request: Annotated[AppendRequest, Body(discriminator="target")],
    context: Context,
    user_session: CurrentSession,
) -> WriteResponse:
    """Add a row for each record. An id that already has a row updates it."""
    return write_records(context, user_session, request, can_insert=True)


@router.post("/update")
def update_rows(
    request: Annotated[UpdateRequest, Body(discriminator="target")],
    context: Context,
    user_session: CurrentSession,
) -> WriteResponse:
    """Change the given fields. An id without a row gets `row_not_found`."""
    return write_records(context, user_session, request, can_insert=False)


@router.post("/clear")
def clear_rows(
    request: ClearRequest, context: Context, user_session: CurrentSession
) -> WriteResponse:
    """Remove the rows. An id without a row succeeds."""
    return clear_records(context, user_session, request)


@router.post("/read")
def read_rows(request: ReadRequest, context: Context, account: CurrentAccount) -> ReadResponse:
    """Return one page of a tab. Repeat with `nextCursor` until it is null."""
    return read_records(context, account, request)
