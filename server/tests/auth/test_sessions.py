from dataclasses import replace
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update

from sliprow.accounts.models import Account
from sliprow.auth.models import UserSession
from sliprow.auth.sessions import renew_user_session
from tests.support.users import sign_in


def renew_session(client, user):
    token = client.post("/auth/renew", headers=user.headers).raise_for_status().json()["token"]
    return replace(user, token=token)


def get_account_status(client, user):
    return client.get("/account", headers=user.headers).status_code


def test_renewal_gives_the_session_a_full_lifetime(client, context, user):
    is_users_session = UserSession.account_id == user.id
    with context.session_factory.begin() as session:
        tomorrow = datetime.now(UTC) + timedelta(days=1)
        session.execute(update(UserSession).where(is_users_session).values(expires_at=tomorrow))

    renew_session(client, user)

    with context.session_factory() as session:
        expires_at = session.scalar(select(UserSession.expires_at).where(is_users_session))
    assert expires_at > tomorrow + timedelta(days=88)


def test_renewed_and_earlier_tokens_both_work(client, user):
    renewed_user = renew_session(client, user)

    assert get_account_status(client, renewed_user) == 200
    assert get_account_status(client, user) == 200


def test_sign_out_revokes_every_token_of_the_session(client, user):
    renewed_user = renew_session(client, user)

    client.post("/auth/sign-out", headers=user.headers).raise_for_status()

    assert get_account_status(client, user) == 401
    assert get_account_status(client, renewed_user) == 401


def test_sign_out_leaves_the_other_phone_signed_in(client, user):
    second_phone = sign_in(client, user.email)

    client.post("/auth/sign-out", headers=user.headers).raise_for_status()

    assert get_account_status(client, second_phone) == 200


def test_renewal_that_races_with_sign_out_asks_for_a_retry(client, user, monkeypatch):
    def sign_out_and_renew(settings, user_session):
        client.post("/auth/sign-out", headers=user.headers)
        return renew_user_session(settings, user_session)

    monkeypatch.setattr("sliprow.auth.router.renew_user_session", sign_out_and_renew)

    assert client.post("/auth/renew", headers=user.headers).json()["code"] == "service_unavailable"


def test_account_missing_after_a_restore_is_not_reported_as_deleted(client, context, user):
    with context.session_factory.begin() as session:
        session.execute(delete(Account).where(Account.id == user.id))

    assert client.get("/account", headers=user.headers).json()["code"] == "unauthenticated"
