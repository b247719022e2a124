import pytest

from sliprow.accounts.notices import report_access_lost
from sliprow.auth.credentials import get_google_credentials
from sliprow.errors import ApiError
from tests.support.jobs import list_pending_jobs, run_due_jobs
from tests.support.users import delete_account, load_account, sign_in


def test_revoked_grant_sends_the_notice(context, fake_google, mail_catcher, user):
    fake_google.oauth.revoke_grant(user.email)
    with pytest.raises(ApiError):
        get_google_credentials(context, load_account(context, user), force_refresh=True)

    run_due_jobs(context)

    subjects = [message.subject for message in mail_catcher.get_messages(user.email)]
    assert subjects == ["Sliprow has stopped syncing"]


def test_repeated_failures_queue_one_notice(context, user):
    account = load_account(context, user)

    report_access_lost(context, account)
    report_access_lost(context, account)

    assert len(list_pending_jobs(context)) == 1


def test_failure_after_a_new_sign_in_queues_another_notice(client, context, user):
    account = load_account(context, user)
    report_access_lost(context, account)
    sign_in(client, user.email)

    report_access_lost(context, account)

    assert len(list_pending_jobs(context)) == 2


def test_account_that_is_being_deleted_gets_no_notice(client, context, user):
    delete_account(client, user)

    report_access_lost(context, load_account(context, user))

    assert [job.name for job in list_pending_jobs(context)] == ["purge_account"]
