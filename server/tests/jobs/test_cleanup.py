from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from sliprow.auth.models import SignInAttempt, UserSession
from sliprow.jobs.cleanup import delete_expired_data
from sliprow.media.models import Media
from tests.support.images import upload_image
from tests.support.users import start_sign_in


@pytest.mark.parametrize(
    ("age_days", "is_saved", "expected_status"),
    [(31, False, 404), (29, False, 200), (31, True, 200)],
)
def test_only_unsaved_images_past_the_retention_are_deleted(
    client, context, user, age_days, is_saved, expected_status
):
    key = upload_image(client, user)["key"]
    values = {"created_at": func.now() - timedelta(days=age_days), "is_saved": is_saved}
    with context.session_factory.begin() as session:
        session.execute(update(Media).where(Media.key == key).values(values))

    delete_expired_data(context)

    assert client.get(f"/media/{key}", headers=user.headers).status_code == expected_status


def test_only_expired_sessions_are_deleted(context, user, other_user):
    with context.session_factory.begin() as session:
        is_users_session = UserSession.account_id == user.id
        session.execute(update(UserSession).where(is_users_session).values(expires_at=func.now()))

    delete_expired_data(context)

    with context.session_factory() as session:
        account_ids = set(session.scalars(select(UserSession.account_id)))
    assert account_ids & {user.id, other_user.id} == {other_user.id}


def test_abandoned_sign_in_attempt_is_deleted(client, context):
    state = start_sign_in(client, "verifier")["state"]
    with context.session_factory.begin() as session:
        session.get(SignInAttempt, state).expires_at = func.now()

    delete_expired_data(context)

    with context.session_factory() as session:
        assert session.get(SignInAttempt, state) is None
