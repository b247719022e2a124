import pytest
from sqlalchemy import select

from sliprow.accounts.models import Account
from sliprow.errors import ApiError
from sliprow.sheets import purge
from sliprow.sheets.lock import lock_spreadsheet
from sliprow.sheets.models import RowOwner, SpreadsheetState
from sliprow.sheets.summary import PIVOT_ROW_INDEX
from tests.support.jobs import run_due_jobs
from tests.support.records import VALUE_FACTORIES, create_receipt
from tests.support.spreadsheets import create_sheet, link_sheet


@pytest.fixture
def clear_rows(context, user):
    def clear():
        with context.session_factory() as session:
            account = session.get(Account, user.id)
        return purge.clear_account_rows(context, account)

    return clear


@pytest.fixture
def shared_sheet(sheet, client, other_user, fake_google_url):
    """`sheet`, as `other_user` writes to it."""
    sheet.change_file(roles={other_user.email: "writer"})
    return link_sheet(client, other_user, fake_google_url, sheet.id)


def delete_account(sheet, context):
    sheet.client.delete("/account?clearRows=true", headers=sheet.user.headers)
    run_due_jobs(context)


def test_every_tab_is_cleared(sheet, clear_rows):
    for target, create_values in VALUE_FACTORIES.items():
        sheet.append({"a": create_values()}, target)

    assert clear_rows()

    tabs = sheet.get_tabs()
    assert [tabs[target]["records"] for target in VALUE_FACTORIES] == [[]] * 5
    assert "USD" not in str(tabs["Summary"]["rows"][PIVOT_ROW_INDEX:])


def test_a_previous_spreadsheet_is_cleared_too(sheet, clear_rows, client, user, fake_google_url):
    sheet.append_totals(a=1)
    create_sheet(client, user, fake_google_url)

    clear_rows()

    assert sheet.get_totals() == []


def test_the_rows_of_another_account_stay(sheet, shared_sheet, clear_rows):
    shared_sheet.append_totals(theirs=1)
    sheet.append_totals(mine=2, theirs=3)

    clear_rows()

    assert sheet.get_totals() == [("theirs", 3)]


def test_a_row_that_the_user_typed_stays(sheet, clear_rows):
    sheet.append_totals(a=1)
    sheet.edit("insert_rows", row_index=1, rows=[["typed", "", "", 5]])

    clear_rows()

    assert sheet.get_totals() == [("typed", 5)]


def test_a_row_whose_append_failed_after_landing_is_cleared(sheet, clear_rows):
    sheet.google.add_fault("apply_then_drop", "write")
    sheet.google.add_fault("outage", "write", skip_count=1)
    sheet.append({"a": create_receipt()})

    clear_rows()

    assert sheet.get_totals() == []


def test_an_interrupted_purge_resumes(sheet, clear_rows, monkeypatch):
    monkeypatch.setattr(purge, "BATCH_ROW_COUNT", 2)
    sheet.append_totals(a=1, b=2, c=3)
    sheet.google.add_fault("quota", "write", skip_count=1)
    with pytest.raises(ApiError):
        clear_rows()

    assert clear_rows()
    assert sheet.get_totals() == []


def test_a_deleted_spreadsheet_does_not_stop_the_next(
    sheet, clear_rows, client, user, fake_google_url
):
    sheet.append_totals(a=1)
    sheet.delete_file()
    next_sheet = create_sheet(client, user, fake_google_url)
    next_sheet.append_totals(b=2)

    assert not clear_rows()
    assert next_sheet.get_totals() == []


def test_a_revoked_grant_reports_remaining_rows(sheet, clear_rows, fake_google):
    sheet.append_totals(a=1)
    fake_google.oauth.revoke_grant(sheet.user.email)

    assert not clear_rows()


def test_a_protected_row_is_reported_and_the_others_are_cleared(sheet, clear_rows):
    sheet.append_totals(a=1, b=2)
    sheet.edit("protect", row_index=1)

    assert not clear_rows()
    assert sheet.get_totals() == [("a", 1)]


def test_account_deletion_leaves_no_state_of_the_spreadsheet(sheet, context):
    sheet.append_totals(a=1)

    delete_account(sheet, context)

    with context.session_factory() as session:
        assert session.get(SpreadsheetState, sheet.id) is None
        assert session.scalar(select(RowOwner).filter_by(spreadsheet_id=sheet.id)) is None


def test_a_write_that_was_waiting_for_the_lock_is_refused(sheet, context, monkeypatch):
    def delete_then_lock(*arguments):
        delete_account(sheet, context)
        return lock_spreadsheet(*arguments)

    monkeypatch.setattr("sliprow.sheets.writing.lock_spreadsheet", delete_then_lock)

    assert sheet.append({"a": create_receipt()}).json()["code"] == "account_deleted"


def test_the_other_account_keeps_writing_after_a_deletion(sheet, shared_sheet, context):
    delete_account(sheet, context)

    shared_sheet.append_totals(a=1)

    assert sheet.get_totals() == [("a", 1)]
