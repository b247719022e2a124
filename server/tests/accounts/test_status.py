import uuid

from tests.support.jobs import run_due_jobs
from tests.support.users import delete_account


def get_status(client, account_id):
    return client.get(f"/account/{account_id}/status").raise_for_status().json()


def test_deleted_account_is_reported_without_a_token(client, context, user):
    delete_account(client, user)

    run_due_jobs(context)

    assert get_status(client, user.id) == {"isDeleted": True}


def test_deletion_is_not_reported_before_the_purge(client, user):
    delete_account(client, user)

    assert get_status(client, user.id) == {"isDeleted": False}


def test_active_account_and_unknown_id_get_the_same_answer(client, user):
    assert get_status(client, user.id) == get_status(client, uuid.uuid4()) == {"isDeleted": False}
