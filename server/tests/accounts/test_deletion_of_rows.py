import pytest

from tests.support.jobs import run_due_jobs, run_retries
from tests.support.users import delete_account


@pytest.fixture(autouse=True)
def add_row(sheet):
    sheet.append_totals(a=1)


def get_confirmation(mail_catcher, user):
    [message] = mail_catcher.get_messages(user.email)
    return message.body


def test_rows_are_cleared_on_request(client, context, mail_catcher, sheet, user):
    delete_account(client, user, clear_rows=True)

    run_due_jobs(context)

    assert sheet.get_totals() == []
    assert "have been removed" in get_confirmation(mail_catcher, user)


def test_rows_are_kept_otherwise(client, context, mail_catcher, sheet, user):
    delete_account(client, user, clear_rows=False)

    run_due_jobs(context)

    assert sheet.get_totals() == [("a", 1)]
    assert "as you left them" in get_confirmation(mail_catcher, user)


def test_deletion_finishes_when_the_spreadsheet_is_gone(client, context, sheet, user):
    sheet.delete_file()
    delete_account(client, user, clear_rows=True)

    run_due_jobs(context)

    assert delete_account(client, user) == "deleted"


def test_deletion_with_an_expired_grant_says_that_rows_remain(
    client, context, fake_google, mail_catcher, user
):
    fake_google.oauth.revoke_grant(user.email)
    delete_account(client, user, clear_rows=True)

    run_due_jobs(context)

    assert "could not change every spreadsheet" in get_confirmation(mail_catcher, user)


def test_rows_are_cleared_after_an_outage_at_google(client, context, fake_google, sheet, user):
    fake_google.oauth.expire_access_tokens(user.email)
    fake_google.oauth.unavailable_emails.add(user.email)
    delete_account(client, user, clear_rows=True)
    run_due_jobs(context)
    assert delete_account(client, user) == "deleting"

    fake_google.oauth.unavailable_emails.remove(user.email)
    run_retries(context)

    assert sheet.get_totals() == []
