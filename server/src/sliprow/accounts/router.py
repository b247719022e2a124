import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from sliprow.accounts.deletion import request_account_deletion
from sliprow.accounts.schemas import AccountDeletion, AccountStatus, UserProfile
from sliprow.auth.dependencies import CurrentAccount, CurrentClaims
from sliprow.auth.sessions import create_session_ended_error, find_user_session, is_account_purged
from sliprow.context import DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(account: CurrentAccount) -> UserProfile:
    return UserProfile.model_validate(account)


@router.delete("")
def delete_account(
    claims: CurrentClaims,
    session: DatabaseSession,
    clear_rows: Annotated[bool, Query(alias="clearRows")] = False,
) -> AccountDeletion:
    """Start the deletion or report its progress. Repeat the call until the status is `deleted`.

    The first call's `clearRows` applies.
    """
    user_session = find_user_session(session, claims)
    if user_session is None:
        if is_account_purged(session, claims.account_id):
            return AccountDeletion(status="deleted")
        raise create_session_ended_error()
    request_account_deletion(session, user_session.account_id, clear_rows=clear_rows)
    return AccountDeletion(status="deleting")


@router.get("/{account_id}/status")
def get_account_status(account_id: uuid.UUID, session: DatabaseSession) -> AccountStatus:
    """Tell a phone that has no session whether to erase the records that it keeps for an account.

    It needs no token. An active account and an unknown id get the same answer.
    """
    return AccountStatus(is_deleted=is_account_purged(session, account_id))
