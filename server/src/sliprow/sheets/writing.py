"""Append, update and clear: from a request's records to its response."""

import hashlib
import json
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any

from sliprow.accounts.models import Account
from sliprow.accounts.notices import clear_access_lost
from sliprow.auth.models import UserSession
from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode
from sliprow.events.publisher import publish_event
from sliprow.events.schemas import RowsChangedEvent
from sliprow.media.links import build_image_link
from sliprow.media.service import mark_media_saved
from sliprow.schemas import ApiModel
from sliprow.sheets.access import (
    create_trashed_error,
    get_spreadsheet_state,
    notify_on_lost_access,
    reload_active_account,
    require_linked,
    run_with_client,
)
from sliprow.sheets.client import GoogleClient
from sliprow.sheets.columns import IMAGE_LINK_FIELD
from sliprow.sheets.encoding import RowValues, encode_values
from sliprow.sheets.lock import lock_spreadsheet
from sliprow.sheets.locked_spreadsheet import LockedSpreadsheet
from sliprow.sheets.models import SpreadsheetLink
from sliprow.sheets.row_owners import add_row_owners, delete_row_owners
from sliprow.sheets.schemas import (
    AppendRequest,
    ClearRequest,
    RecordError,
    RecordResult,
    RecordWrite,
    UpdateRequest,
    WriteResponse,
)
from sliprow.sheets.serial_dates import resolve_time_zone
from sliprow.sheets.values import Target
from sliprow.sheets.writer import TabWriter, WriteOutcome

INVALID_VALUES = RecordError(code=ErrorCode.INVALID_REQUEST, message="`values` is invalid.")
ROW_NOT_FOUND = RecordError(code=ErrorCode.ROW_NOT_FOUND, message="No row has this id.")
ROW_PROTECTED = RecordError(
    code=ErrorCode.RANGE_PROTECTED, message="The row is protected against this account."
)


@dataclass
class EncodedRecords:
    values: dict[str, RowValues] = field(default_factory=dict)
    errors: dict[str, RecordError] = field(default_factory=dict)


def write_records(
    context: AppContext,
    user_session: UserSession,
    request: AppendRequest | UpdateRequest,
    *,
    can_insert: bool,
) -> WriteResponse:
    def write(spreadsheet: LockedSpreadsheet) -> list[RecordResult]:
        account = user_session.account
        records = encode_records(context, spreadsheet, account, request.target, request.records)
        if can_insert:
            add_row_owners(spreadsheet, account.id, request.target, records.values)
        writer = TabWriter(spreadsheet, request.target)
        outcome = writer.write_rows(records.values, can_insert=can_insert)
        return [build_result(record.id, records, outcome) for record in request.records]

    return run_write(context, user_session, request, write)


def clear_records(
    context: AppContext, user_session: UserSession, request: ClearRequest
) -> WriteResponse:
    def clear(spreadsheet: LockedSpreadsheet) -> list[RecordResult]:
        protected_ids = (
            TabWriter(spreadsheet, request.target).remove_rows(request.ids).protected_ids
        )
        delete_row_owners(spreadsheet, request.target, set(request.ids) - protected_ids)
        return [
            RecordResult(id=id_, row=None, error=ROW_PROTECTED if id_ in protected_ids else None)
            for id_ in request.ids
        ]

    return run_write(context, user_session, request, clear)


def encode_records(
    context: AppContext,
    spreadsheet: LockedSpreadsheet,
    account: Account,
    target: Target,
    records: Sequence[RecordWrite[ApiModel]],
) -> EncodedRecords:
    """Encode each record and mark its images saved. Records that share an id merge in order."""
    time_zone = resolve_time_zone(spreadsheet.state.time_zone)
    encoded = EncodedRecords()
    for record in records:
        if record.values is None:
            encoded.errors[record.id] = INVALID_VALUES
            continue
        values: dict[str, Any] = {
            name: value for name, value in record.values if name in record.values.model_fields_set
        }
        if record.media_keys:
            try:
                media_list = mark_media_saved(spreadsheet.session, account, record.media_keys)
            except ApiError as error:
                encoded.errors[record.id] = RecordError(code=error.code, message=error.message)
                continue
            values[IMAGE_LINK_FIELD] = build_image_link(context.settings, media_list)
        elif record.media_keys is not None:
            values[IMAGE_LINK_FIELD] = None
        encoded.values.setdefault(record.id, {}).update(encode_values(target, values, time_zone))
    return encoded


def build_result(row_id: str, records: EncodedRecords, outcome: WriteOutcome) -> RecordResult:
    if row_id in records.errors:
        return RecordResult(id=row_id, row=None, error=records.errors[row_id])
    if row_id in outcome.protected_ids:
        return RecordResult(id=row_id, row=None, error=ROW_PROTECTED)
    if row_id not in outcome.row_numbers:
        return RecordResult(id=row_id, row=None, error=ROW_NOT_FOUND)
    return RecordResult(id=row_id, row=outcome.row_numbers[row_id], error=None)


def hash_request(request: AppendRequest | UpdateRequest | ClearRequest) -> str:
    """Hash the kind of request and its ids, which a retry repeats. Values are left out."""
    row_ids = (
        request.ids
        if isinstance(request, ClearRequest)
        else [record.id for record in request.records]
    )
    return hashlib.sha256(json.dumps([type(request).__name__, row_ids]).encode()).hexdigest()


def run_write(
    context: AppContext,
    user_session: UserSession,
    request: AppendRequest | UpdateRequest | ClearRequest,
    write: Callable[[LockedSpreadsheet], list[RecordResult]],
) -> WriteResponse:
    """Call `write` under the spreadsheet's lock, and tell the account's other phones."""
    spreadsheet_id, target = request.spreadsheet_id, request.target
    request_hash = hash_request(request)

    def run(client: GoogleClient) -> WriteResponse:
        with lock_spreadsheet(context, spreadsheet_id) as session:
            account = reload_active_account(session, user_session.account)
            require_linked(account, spreadsheet_id)
            state = get_spreadsheet_state(session, spreadsheet_id)
            if state.is_trashed:
                raise create_trashed_error()
            link = session.get_one(SpreadsheetLink, (account.id, spreadsheet_id))
            link.acknowledge_reports(request_hash)
            marker_id = state.marker_id
            results = write(LockedSpreadsheet(client, session, state))
            if state.marker_id != marker_id:
                clear_access_lost(account)
            if any(result.error is None for result in results):
                event = RowsChangedEvent(target=target)
                publish_event(session, account.id, event, excluded_session_id=user_session.id)
            link.mark_reported(request_hash)
            return WriteResponse(
                row=results[0].row,
                sheet_id=state.tabs[target].sheet_id if target in state.tabs else None,
                results=results,
                recreated_targets=[Target(name) for name in link.recreated_targets],
                displaced_ids=link.displaced_ids,
            )

    require_linked(user_session.account, spreadsheet_id)
    with notify_on_lost_access(context, user_session.account):
        return run_with_client(context, user_session.account, run)
