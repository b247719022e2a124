from datetime import UTC, datetime

import pytest

from sliprow.auth.credentials import get_google_credentials
from sliprow.errors import ApiError, ErrorCode
from tests.support.users import load_account


def get_access_token(context, user, force_refresh=False):
    return get_google_credentials(context, load_account(context, user), force_refresh).token


def test_stored_tokens_are_not_readable_without_the_key(context, fake_google, user):
    account = load_account(context, user)
    refresh_token = context.token_cipher.decrypt(account.encrypted_refresh_token)

    assert fake_google.oauth.get_grant(refresh_token, "refresh").email == user.email
    assert refresh_token not in account.encrypted_refresh_token
    assert get_access_token(context, user) not in account.encrypted_access_token


def test_refreshed_access_token_is_stored_and_reused(context, user):
    first_token = get_access_token(context, user)

    refreshed_token = get_access_token(context, user, force_refresh=True)

    assert refreshed_token != first_token
    assert get_access_token(context, user) == refreshed_token


def test_expired_access_token_is_refreshed(context, fake_google, user):
    account = load_account(context, user)
    account.access_token_expires_at = datetime.now(UTC)
    fake_google.oauth.expire_access_tokens(user.email)

    credentials = get_google_credentials(context, account)

    assert fake_google.oauth.get_grant(credentials.token).email == user.email


def test_revoked_grant_asks_for_a_new_sign_in(context, fake_google, user):
    fake_google.oauth.revoke_grant(user.email)

    with pytest.raises(ApiError) as raised:
        get_access_token(context, user, force_refresh=True)

    assert raised.value.code is ErrorCode.GOOGLE_ACCESS_EXPIRED


def test_google_outage_is_not_a_revoked_grant(context, fake_google, user):
    fake_google.oauth.unavailable_emails.add(user.email)

    with pytest.raises(ApiError) as raised:
        get_access_token(context, user, force_refresh=True)

    assert raised.value.code is ErrorCode.GOOGLE_UNAVAILABLE


def test_wrong_client_secret_is_not_a_revoked_grant(create_client, user):
    context = create_client(google_client_secret="wrong").app.state.context

    with pytest.raises(ApiError) as raised:
        get_access_token(context, user, force_refresh=True)

    assert raised.value.code is ErrorCode.GOOGLE_UNAVAILABLE
