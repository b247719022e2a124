import pytest

from dev.fake_google.sheets.state import SheetsSettings
from sliprow.sheets import lock
from sliprow.sheets.locked_spreadsheet import MARKER_KEY
from sliprow.sheets.models import SpreadsheetState
from tests.support.jobs import list_pending_jobs
from tests.support.records import create_receipt


def get_append_error(sheet):
    return sheet.append({"a": create_receipt()}).json()["code"]


@pytest.mark.parametrize("operation", ["read", "write"])
@pytest.mark.parametrize(
    ("fault", "expected_code"),
    [
        ("quota", "google_quota_exceeded"),
        ("scope_missing", "scope_not_granted"),
        ("service_disabled", "google_api_disabled"),
        ("internal_error", "google_unavailable"),
        ("bad_gateway", "google_unavailable"),
        ("outage", "google_unavailable"),
    ],
)
def test_each_refusal_has_a_typed_code(sheet, operation, fault, expected_code):
    sheet.google.add_fault(fault, operation)

    assert get_append_error(sheet) == expected_code


def test_a_used_up_quota_asks_for_a_minutes_wait(sheet, fake_google, monkeypatch):
    settings = SheetsSettings(user_quota=1, project_quota=1_000_000)
    monkeypatch.setattr(fake_google.sheets, "settings", settings)

    response = sheet.append({"a": create_receipt()})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


def test_a_deleted_spreadsheet_is_not_found(sheet):
    sheet.delete_file()

    assert get_append_error(sheet) == "spreadsheet_not_found"


@pytest.mark.parametrize("role", ["reader", "none"])
def test_a_lost_permission_is_access_denied(sheet, role):
    sheet.change_file(roles={sheet.user.email: role})

    assert get_append_error(sheet) == "spreadsheet_access_denied"


def test_an_expired_access_token_is_refreshed(sheet, fake_google):
    fake_google.oauth.expire_access_tokens(sheet.user.email)

    sheet.append_totals(a=1)

    assert sheet.get_totals() == [("a", 1)]


def test_a_revoked_grant_asks_for_a_new_sign_in(sheet, fake_google):
    fake_google.oauth.revoke_grant(sheet.user.email)

    assert get_append_error(sheet) == "google_access_expired"


def count_mails(context):
    return sum(job.name == "send_mail" for job in list_pending_jobs(context))


def test_lost_access_sends_one_mail(sheet, context):
    sheet.change_file(roles={sheet.user.email: "reader"})

    for _ in range(2):
        get_append_error(sheet)
        sheet.post("check")

    assert count_mails(context) == 1


def test_access_lost_again_after_a_recovery_sends_another_mail(sheet, context):
    for role in ["none", "writer", "none"]:
        sheet.change_file(roles={sheet.user.email: role})
        sheet.append({"a": create_receipt()})

    assert count_mails(context) == 2


def test_a_disabled_api_sends_no_mail(sheet, context):
    sheet.google.add_fault("service_disabled")

    get_append_error(sheet)

    assert count_mails(context) == 0


def test_a_write_whose_response_is_lost_succeeds_with_one_row(sheet):
    sheet.google.add_fault("apply_then_drop", "write")

    sheet.append_totals(a=1)

    assert sheet.get_totals() == [("a", 1)]


@pytest.mark.parametrize("delay_call_count", range(5))
def test_a_late_append_and_its_retry_give_one_row(sheet, delay_call_count):
    sheet.google.add_fault("delayed_apply", "write", delay_call_count=delay_call_count)
    sheet.google.add_fault("outage", "write", skip_count=1)
    get_append_error(sheet)

    sheet.append_totals(a=1)
    sheet.append_totals(b=2)

    assert sheet.get_totals() == [("a", 1), ("b", 2)]


def test_a_late_append_does_not_land_after_a_clear(sheet):
    sheet.google.add_fault("delayed_apply", "write", delay_call_count=3)
    sheet.google.add_fault("outage", "write", skip_count=1)
    get_append_error(sheet)

    sheet.clear(["a"])
    sheet.append_totals(b=2)

    assert sheet.get_totals() == [("b", 2)]


def test_a_database_restored_from_a_backup_can_still_write(sheet, context):
    sheet.append_totals(a=1)
    with context.session_factory.begin() as session:
        session.get(SpreadsheetState, sheet.id).marker_id -= 2

    sheet.append_totals(b=2)

    assert sheet.get_totals() == [("a", 1), ("b", 2)]


def test_old_markers_are_deleted(sheet, fake_google, monkeypatch):
    monkeypatch.setattr("sliprow.sheets.locked_spreadsheet.RETAINED_MARKER_COUNT", 2)

    for total in range(5):
        sheet.append_totals(a=total)

    entries = fake_google.sheets.spreadsheets[sheet.id].developer_metadata.values()
    assert sum(entry["metadataKey"] == MARKER_KEY for entry in entries) == 2


def test_a_write_that_cannot_get_the_lock_is_busy(sheet, context, monkeypatch):
    monkeypatch.setattr(lock, "LOCK_TIMEOUT_SECONDS", 1)

    with lock.lock_spreadsheet(context, sheet.id):
        assert get_append_error(sheet) == "spreadsheet_busy"
