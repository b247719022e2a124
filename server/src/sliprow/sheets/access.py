"""Runs work on a spreadsheet as an account: credentials, the lock, and lost access."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

from sqlalchemy.orm import Session

from sliprow.accounts.models import Account
from sliprow.accounts.notices import report_access_lost
from sliprow.auth.credentials import get_google_credentials
from sliprow.auth.sessions import create_account_deleted_error
from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode
from sliprow.sheets.client import GoogleClient, Transport
from sliprow.sheets.google_errors import AccessTokenRejectedError
from sliprow.sheets.models import SpreadsheetState

ResultT = TypeVar("ResultT")

# Syncing cannot resume after these until the user relinks or signs in again.
LOST_ACCESS_CODES = {
    ErrorCode.SPREADSHEET_NOT_FOUND,
    ErrorCode.SPREADSHEET_ACCESS_DENIED,
    ErrorCode.SCOPE_NOT_GRANTED,
}


def run_with_client(
    context: AppContext, account: Account, operation: Callable[[GoogleClient], ResultT]
) -> ResultT:
    """Run `operation`, and once more with a new access token if Google rejects the stored one."""

    def create_client(*, force_refresh: bool) -> GoogleClient:
        credentials = get_google_credentials(context, account, force_refresh)
        return GoogleClient(context.google, Transport(str(credentials.token)))

    try:
        return operation(create_client(force_refresh=False))
    except AccessTokenRejectedError:
        return operation(create_client(force_refresh=True))


@contextmanager
def notify_on_lost_access(context: AppContext, account: Account) -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        if error.code in LOST_ACCESS_CODES:
            report_access_lost(context, account)
        raise


def get_linked_spreadsheet_id(account: Account) -> str:
    if account.spreadsheet_id is None:
        raise create_not_linked_error()
    return account.spreadsheet_id


def get_spreadsheet_state(session: Session, spreadsheet_id: str) -> SpreadsheetState:
    state = session.get(SpreadsheetState, spreadsheet_id)
    if state is None:
        raise create_not_linked_error()
    return state


def reload_active_account(session: Session, account: Account) -> Account:
    """Call after taking the lock: a deletion may have started while the request waited for it."""
    current_account = session.get(Account, account.id)
    if current_account is None or current_account.deletion_requested_at is not None:
        raise create_account_deleted_error()
    return current_account


def require_linked(account: Account, spreadsheet_id: str) -> None:
    if get_linked_spreadsheet_id(account) != spreadsheet_id:
        raise ApiError(ErrorCode.SPREADSHEET_CHANGED, "The account now uses another spreadsheet.")


def create_not_linked_error() -> ApiError:
    return ApiError(ErrorCode.SPREADSHEET_NOT_LINKED, "The account has no spreadsheet.")


def create_trashed_error() -> ApiError:
    return ApiError(ErrorCode.SPREADSHEET_NOT_FOUND, "The spreadsheet is in Drive's trash.")
