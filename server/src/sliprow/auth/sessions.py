"""Creates, renews and checks user sessions."""

import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from sliprow.accounts.models import Account, DeletedAccount
from sliprow.auth.models import UserSession
from sliprow.auth.tokens import SessionClaims, encode_session_token
from sliprow.errors import ApiError, ErrorCode
from sliprow.settings import Settings


def start_user_session(session: Session, settings: Settings, account: Account) -> str:
    """Return the new session's token."""
    user_session = UserSession(id=uuid.uuid4(), account_id=account.id)
    session.add(user_session)
    return renew_user_session(settings, user_session)


def renew_user_session(settings: Settings, user_session: UserSession) -> str:
    """Return a token with a full lifetime.

    Earlier tokens stay valid until they expire, so a lost response does not sign a phone out.
    """
    user_session.expires_at = datetime.now(UTC) + timedelta(days=settings.session_lifetime_days)
    return encode_session_token(settings, user_session)


def find_user_session(session: Session, claims: SessionClaims) -> UserSession | None:
    return session.scalar(
        select(UserSession).where(
            UserSession.id == claims.session_id, UserSession.account_id == claims.account_id
        )
    )


def is_account_purged(session: Session, account_id: uuid.UUID) -> bool:
    return session.get(DeletedAccount, account_id) is not None


def get_active_user_session(session: Session, claims: SessionClaims) -> UserSession:
    """Raise ApiError unless the session exists and its account is not being deleted."""
    user_session = find_user_session(session, claims)
    if user_session is None and not is_account_purged(session, claims.account_id):
        raise create_session_ended_error()
    if user_session is None or user_session.account.deletion_requested_at is not None:
        raise create_account_deleted_error()
    return user_session


def lock_active_account(session: Session, account_id: uuid.UUID) -> None:
    """Keep a deletion from starting until the transaction ends; raise if one has started."""
    locked_id = session.scalar(
        select(Account.id)
        .where(Account.id == account_id, Account.deletion_requested_at.is_(None))
        .with_for_update(key_share=True)
    )
    if locked_id is None:
        raise create_account_deleted_error()


def create_session_ended_error() -> ApiError:
    return ApiError(ErrorCode.UNAUTHENTICATED, "The session has ended.")


def create_account_deleted_error() -> ApiError:
    return ApiError(ErrorCode.ACCOUNT_DELETED, "The account was deleted.")
