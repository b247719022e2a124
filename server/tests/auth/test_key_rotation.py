import pytest
from cryptography.fernet import Fernet

from sliprow.auth.credentials import get_google_credentials, reencrypt_tokens
from sliprow.errors import ApiError, ErrorCode
from tests.support.users import load_account, sign_in

OLD_KEY = Fernet.generate_key().decode()
NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture
def create_keyed_client(create_client, empty_database_url):
    """Rotation rewrites every account, so it gets a database of its own."""
    return lambda *keys: create_client(database_url=empty_database_url, token_encryption_keys=keys)


def refresh_access_token(client, user):
    context = client.app.state.context
    return get_google_credentials(context, load_account(context, user), force_refresh=True).token


def test_tokens_under_the_old_key_work_while_both_keys_are_set(create_keyed_client, fake_google):
    user = sign_in(create_keyed_client(OLD_KEY))

    access_token = refresh_access_token(create_keyed_client(NEW_KEY, OLD_KEY), user)

    assert fake_google.oauth.get_grant(access_token).email == user.email


def test_old_key_can_be_removed_after_reencryption(create_keyed_client, fake_google):
    user = sign_in(create_keyed_client(OLD_KEY))

    reencrypt_tokens(create_keyed_client(NEW_KEY, OLD_KEY).app.state.context)

    access_token = refresh_access_token(create_keyed_client(NEW_KEY), user)
    assert fake_google.oauth.get_grant(access_token).email == user.email


def test_lost_key_asks_for_a_new_sign_in(create_keyed_client):
    user = sign_in(create_keyed_client(OLD_KEY))

    with pytest.raises(ApiError) as raised:
        refresh_access_token(create_keyed_client(NEW_KEY), user)

    assert raised.value.code is ErrorCode.GOOGLE_ACCESS_EXPIRED
