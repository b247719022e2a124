import pytest
from sqlalchemy import text

from sliprow.models import metadata
from tests.support.images import upload_image
from tests.support.jobs import list_pending_jobs, run_due_jobs, run_retries
from tests.support.users import authorize, delete_account, load_account, sign_in


def raise_store_outage(_name):
    raise OSError("the media store is unavailable")


def find_tables_that_mention(context, value):
    with context.session_factory() as session:
        return [
            table
            for table in metadata.tables
            if session.scalar(
                text(f"SELECT 1 FROM {table} AS t WHERE strpos(t::text, :value) > 0"),
                {"value": str(value)},
            )
        ]


def test_deletion_is_reported_only_after_the_purge(client, context, user):
    assert delete_account(client, user) == "deleting"
    assert delete_account(client, user) == "deleting"

    run_due_jobs(context)

    assert delete_account(client, user) == "deleted"


def test_repeated_request_queues_one_purge(client, context, user):
    delete_account(client, user)
    delete_account(client, user)

    assert [job.name for job in list_pending_jobs(context)] == ["purge_account"]


def test_purge_leaves_only_the_accounts_random_id(client, context, sheet, user):
    upload_image(client, user)
    sheet.append_totals(a=1)
    export = {"from": "2026-01-01", "to": "2026-12-31", "businessOnly": False}
    client.post("/exports", json=export, headers=user.headers).raise_for_status()
    run_due_jobs(context)
    delete_account(client, user)

    run_due_jobs(context)

    assert find_tables_that_mention(context, user.id) == ["deleted_accounts"]
    assert find_tables_that_mention(context, user.email) == []
    assert find_tables_that_mention(context, sheet.id) == []


def test_purge_deletes_stored_images(client, context, user):
    key = upload_image(client, user)["key"]
    delete_account(client, user)

    run_due_jobs(context)

    with pytest.raises(FileNotFoundError):
        context.media_store.read(key)


def test_purge_leaves_other_accounts_images(client, context, user, other_user):
    url = upload_image(client, other_user)["url"]
    delete_account(client, user)

    run_due_jobs(context)

    assert client.get(f"{url}/image.jpg").status_code == 200


def test_purge_revokes_the_google_grant(client, context, fake_google, user):
    refresh_token = context.token_cipher.decrypt(
        load_account(context, user).encrypted_refresh_token
    )
    delete_account(client, user)

    run_due_jobs(context)

    assert fake_google.oauth.get_grant(refresh_token, "refresh") is None


def test_purge_sends_one_confirmation(client, context, mail_catcher, user):
    delete_account(client, user)

    run_due_jobs(context)

    subjects = [message.subject for message in mail_catcher.get_messages(user.email)]
    assert subjects == ["Your Sliprow data has been deleted"]


def test_other_phone_learns_of_the_deletion_after_the_purge(client, context, user):
    second_phone = sign_in(client, user.email)
    delete_account(client, user)

    run_due_jobs(context)

    assert client.get("/account", headers=second_phone.headers).json()["code"] == "account_deleted"


def test_purge_interrupted_by_the_store_finishes_later(client, context, monkeypatch, user):
    upload_image(client, user)
    delete_account(client, user)
    with monkeypatch.context() as patch:
        patch.setattr(context.media_store, "delete", raise_store_outage)
        run_due_jobs(context)
    assert delete_account(client, user) == "deleting"

    run_retries(context)

    assert delete_account(client, user) == "deleted"


def test_purge_waits_until_google_confirms_the_revocation(client, context, fake_google, user):
    fake_google.oauth.unavailable_emails.add(user.email)
    delete_account(client, user)
    run_due_jobs(context)
    assert delete_account(client, user) == "deleting"

    fake_google.oauth.unavailable_emails.remove(user.email)
    run_retries(context)

    assert delete_account(client, user) == "deleted"


def test_sign_in_is_refused_during_the_deletion(client, user):
    delete_account(client, user)

    response = client.post("/auth/google", json=authorize(client, user.email))

    assert response.json()["code"] == "account_deletion_pending"


def test_sign_in_after_the_purge_creates_a_new_account(client, context, user):
    delete_account(client, user)
    run_due_jobs(context)

    assert sign_in(client, user.email).id != user.id
