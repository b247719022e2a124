"""An account's Google credentials, stored encrypted and shared by all processes."""

from datetime import UTC, datetime, timedelta

from google.oauth2.credentials import Credentials
from sqlalchemy import select, update

from sliprow.accounts.models import Account
from sliprow.accounts.notices import report_access_lost
from sliprow.auth.google_oauth import refresh_access_token, revoke_grant
from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode

MIN_REMAINING_LIFETIME = timedelta(minutes=5)


def get_google_credentials(
    context: AppContext, account: Account, force_refresh: bool = False
) -> Credentials:
    """Return credentials that hold an access token only.

    A refresh uses a database connection of its own, so call this before taking a lock. Pass
    `force_refresh` after Google answers 401. Raises GOOGLE_ACCESS_EXPIRED or GOOGLE_UNAVAILABLE.
    """
    access_token = None if force_refresh else _get_stored_access_token(context, account)
    return Credentials(token=access_token or _refresh_stored_access_token(context, account))


def revoke_google_access(context: AppContext, account: Account) -> None:
    """Return normally when the grant has already ended or its token cannot be decrypted."""
    try:
        revoke_grant(context, context.token_cipher.decrypt(account.encrypted_refresh_token))
    except ApiError as error:
        if error.code is not ErrorCode.GOOGLE_ACCESS_EXPIRED:
            raise


def reencrypt_tokens(context: AppContext) -> int:
    """Encrypt the stored tokens with the first key. Return how many no key could decrypt."""
    cipher = context.token_cipher
    with context.session_factory() as session:
        account_ids = session.scalars(select(Account.id)).all()
    undecryptable_count = 0
    for account_id in account_ids:
        with context.session_factory.begin() as session:
            account = session.get(Account, account_id, with_for_update=True)
            if account is None:
                continue
            try:
                refresh_token = cipher.decrypt(account.encrypted_refresh_token)
            except ApiError:
                undecryptable_count += 1
                continue
            account.encrypted_refresh_token = cipher.encrypt(refresh_token)
            account.encrypted_access_token = None
    return undecryptable_count


def _get_stored_access_token(context: AppContext, account: Account) -> str | None:
    if account.encrypted_access_token is None or account.access_token_expires_at is None:
        return None
    if account.access_token_expires_at - datetime.now(UTC) < MIN_REMAINING_LIFETIME:
        return None
    return context.token_cipher.decrypt(account.encrypted_access_token)


def _refresh_stored_access_token(context: AppContext, account: Account) -> str:
    refresh_token = context.token_cipher.decrypt(account.encrypted_refresh_token)
    try:
        access_token = refresh_access_token(context, refresh_token)
    except ApiError as error:
        if error.code is ErrorCode.GOOGLE_ACCESS_EXPIRED:
            report_access_lost(context, account)
        raise
    with context.session_factory.begin() as session:
        session.execute(
            update(Account)
            .where(Account.id == account.id)
            .values(
                encrypted_access_token=context.token_cipher.encrypt(access_token.value),
                access_token_expires_at=access_token.expires_at,
            )
        )
    return access_token.value
