"""The spreadsheet's part of an account's deletion."""

import uuid
from functools import partial

from sqlalchemy import delete, exists, select

from sliprow.accounts.models import Account
from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode
from sliprow.sheets.access import LOST_ACCESS_CODES, get_spreadsheet_state, run_with_client
from sliprow.sheets.client import GoogleClient
from sliprow.sheets.lock import lock_spreadsheet
from sliprow.sheets.locked_spreadsheet import LockedSpreadsheet
from sliprow.sheets.models import RowOwner, SpreadsheetLink, SpreadsheetState
from sliprow.sheets.row_owners import delete_row_owners
from sliprow.sheets.values import Target
from sliprow.sheets.writer import TabWriter

BATCH_ROW_COUNT = 500
# No retry can clear the rows after these, and the deletion must still complete.
PERMANENT_ERROR_CODES = LOST_ACCESS_CODES | {
    ErrorCode.GOOGLE_ACCESS_EXPIRED,
    ErrorCode.RANGE_PROTECTED,
    ErrorCode.SPREADSHEET_FULL,
    ErrorCode.SPREADSHEET_WRITE_REJECTED,
    ErrorCode.TAB_CONFLICT,
}


def clear_account_rows(context: AppContext, account: Account) -> bool:
    """Remove the rows that `account` appended, from every spreadsheet that it has linked.

    Returns False if some rows are out of reach, and raises only if a retry may help. Each batch
    commits its progress, so a retry resumes.
    """
    is_complete = True
    for spreadsheet_id in list_spreadsheet_ids(context, account.id):
        for target in Target:
            clear_rows = partial(clear_tab_rows, context, account.id, spreadsheet_id, target)
            try:
                is_complete &= run_with_client(context, account, clear_rows)
            except ApiError as error:
                if error.code not in PERMANENT_ERROR_CODES:
                    raise
                is_complete = False
    return is_complete


def clear_tab_rows(
    context: AppContext,
    account_id: uuid.UUID,
    spreadsheet_id: str,
    target: Target,
    client: GoogleClient,
) -> bool:
    """Return False if protected rows remain. Taking the lock waits for a write in flight."""
    query = select(RowOwner.row_id).filter_by(
        account_id=account_id, spreadsheet_id=spreadsheet_id, target=target
    )
    protected_ids: set[str] = set()
    while True:
        with lock_spreadsheet(context, spreadsheet_id) as session:
            batch_query = query.where(RowOwner.row_id.not_in(protected_ids)).limit(BATCH_ROW_COUNT)
            row_ids = set(session.scalars(batch_query))
            if not row_ids:
                return not protected_ids
            state = get_spreadsheet_state(session, spreadsheet_id)
            spreadsheet = LockedSpreadsheet(client, session, state)
            protected_ids |= TabWriter(spreadsheet, target).remove_rows(row_ids).protected_ids
            delete_row_owners(spreadsheet, target, row_ids - protected_ids)


def unlink_account_spreadsheets(context: AppContext, account_id: uuid.UUID) -> None:
    """Delete the account's links, and the state of each spreadsheet that no other account uses."""
    for spreadsheet_id in list_spreadsheet_ids(context, account_id):
        with lock_spreadsheet(context, spreadsheet_id) as session:
            session.execute(
                delete(SpreadsheetLink).filter_by(
                    account_id=account_id, spreadsheet_id=spreadsheet_id
                )
            )
            is_linked = exists().where(SpreadsheetLink.spreadsheet_id == spreadsheet_id)
            session.execute(
                delete(SpreadsheetState).where(SpreadsheetState.id == spreadsheet_id, ~is_linked)
            )


def list_spreadsheet_ids(context: AppContext, account_id: uuid.UUID) -> list[str]:
    with context.session_factory() as session:
        query = select(SpreadsheetLink.spreadsheet_id).filter_by(account_id=account_id)
        return list(session.scalars(query))
