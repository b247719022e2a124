"""The authorization code flow with PKCE and single-use state."""

import base64
import hashlib
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sliprow.accounts.models import Account
from sliprow.auth.google_oauth import SPREADSHEETS_SCOPE, GoogleGrant, exchange_code
from sliprow.auth.models import SignInAttempt
from sliprow.auth.schemas import SignInRequest
from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode

ATTEMPT_LIFETIME = timedelta(minutes=30)


def compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


def create_sign_in_attempt(session: Session, redirect_uri: str, code_challenge: str) -> str:
    """Return the attempt's state."""
    attempt = SignInAttempt(
        state=secrets.token_urlsafe(32),
        code_challenge=code_challenge,
        redirect_uri=redirect_uri,
        expires_at=datetime.now(UTC) + ATTEMPT_LIFETIME,
    )
    session.add(attempt)
    return attempt.state


def find_redirect_uri(session: Session, state: str) -> str | None:
    return session.scalar(select(SignInAttempt.redirect_uri).where(SignInAttempt.state == state))


def redeem_code(context: AppContext, session: Session, request: SignInRequest) -> GoogleGrant:
    """Consume the request's state and exchange its code for Google's tokens."""
    consumed_state = session.scalar(
        delete(SignInAttempt)
        .where(
            SignInAttempt.state == request.state,
            SignInAttempt.code_challenge == compute_code_challenge(request.code_verifier),
            SignInAttempt.expires_at > func.now(),
        )
        .returning(SignInAttempt.state)
    )
    if consumed_state is None:
        message = "state is unknown, used or expired, or codeVerifier does not match it."
        raise ApiError(ErrorCode.SIGN_IN_FAILED, message)
    # The state stays consumed if the exchange fails, and no connection waits for Google.
    session.commit()
    return exchange_code(context, request.code, request.code_verifier)


def save_account(context: AppContext, session: Session, grant: GoogleGrant) -> Account:
    """Create or update the account of `grant.subject`."""
    if SPREADSHEETS_SCOPE not in grant.scopes:
        raise ApiError(ErrorCode.SCOPE_NOT_GRANTED, "The spreadsheets scope was not granted.")
    values = {
        "email": grant.email,
        "encrypted_refresh_token": _get_encrypted_refresh_token(context, session, grant),
        "encrypted_access_token": context.token_cipher.encrypt(grant.access_token.value),
        "access_token_expires_at": grant.access_token.expires_at,
        "access_lost_at": None,
    }
    account = session.scalar(
        insert(Account)
        .values(google_subject=grant.subject, **values)
        .on_conflict_do_update(
            index_elements=[Account.google_subject],
            set_=values,
            where=Account.deletion_requested_at.is_(None),
        )
        .returning(Account)
    )
    if account is None:
        message = "The account is still being deleted."
        raise ApiError(ErrorCode.ACCOUNT_DELETION_PENDING, message, retry_after_seconds=60)
    return account


def _get_encrypted_refresh_token(context: AppContext, session: Session, grant: GoogleGrant) -> str:
    """Google may omit the refresh token on a later sign-in; the stored one then stays."""
    if grant.refresh_token is not None:
        return context.token_cipher.encrypt(grant.refresh_token)
    stored_token = session.scalar(
        select(Account.encrypted_refresh_token).where(Account.google_subject == grant.subject)
    )
    if stored_token is None:
        raise ApiError(ErrorCode.SIGN_IN_FAILED, "Google sent no refresh token.")
    return stored_token
