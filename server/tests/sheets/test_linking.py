import pytest

from tests.support.records import create_receipt
from tests.support.spreadsheets import create_sheet, link_sheet

HEADERS = {
    "Receipts": "CaptureId Date Merchant Total Currency Tax Payment Items ImageLink SavedAt",
    "BusinessCards": "CaptureId Name Company Title Phones Emails Address Website ImageLink SavedAt",
    "Messages": "Id Sender ReceivedAt Body",
    "Contacts": "ContactId Name Phones Emails UpdatedAt",
}


@pytest.fixture
def check(client, user):
    return lambda **body: client.post("/sheets/check", json=body, headers=user.headers).json()


@pytest.fixture
def link(client, user, fake_google_url):
    return lambda spreadsheet_id: link_sheet(client, user, fake_google_url, spreadsheet_id)


def get_linked_id(client, user):
    return client.get("/account", headers=user.headers).json()["spreadsheetId"]


def test_a_new_spreadsheet_has_the_four_tabs_with_frozen_headers(sheet):
    tabs = {title: (tab["rows"], tab["frozenRowCount"]) for title, tab in sheet.get_tabs().items()}

    assert tabs == {title: ([headers.split()], 1) for title, headers in HEADERS.items()}


def test_a_new_spreadsheet_is_linked_to_the_account(sheet, client, user):
    assert get_linked_id(client, user) == sheet.id


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "../etc", "", "\x00"])
def test_an_unknown_time_zone_means_utc(client, user, fake_google_url, time_zone):
    sheet = create_sheet(client, user, fake_google_url, time_zone)

    sheet.append({"a": create_receipt(savedAt="2026-09-04T18:30:00Z")})

    assert sheet.get_records()[0]["SavedAt"] == "2026-09-04 18:30"


def test_linking_adds_the_tabs_and_keeps_the_users_content(google, link):
    sheet = link(google.add_spreadsheet({"Budget": [["Rent", 900]]}))

    assert list(sheet.get_tabs()) == ["Sheet1", "Budget", *HEADERS]
    assert sheet.get_rows("Budget") == [["Rent", 900]]


def test_linking_adopts_a_tab_with_the_same_headers(google, link):
    rows = [["My messages"], ["Body", "id", "Sender", "Received At"], ["Hello", "a"]]

    sheet = link(google.add_spreadsheet({"Messages": rows}))

    assert sheet.get_rows("Messages") == rows
    assert "Messages (Sliprow)" not in sheet.get_tabs()


def test_linking_adds_headers_to_an_empty_tab_of_the_same_name(google, link):
    sheet = link(google.add_spreadsheet({"Messages": []}))

    assert sheet.get_rows("Messages") == [HEADERS["Messages"].split()]


@pytest.mark.parametrize("rows", [[["Date", "Total", "Shop"]], [[]] * 30 + [["Far down"]]])
def test_a_tab_of_the_same_name_with_other_content_is_a_conflict(google, check, rows):
    spreadsheet_id = google.add_spreadsheet({"Receipts": rows})

    assert check(link=spreadsheet_id)["code"] == "tab_conflict"
    assert google.count_calls("write") == 0


def test_a_conflict_names_its_tab(google, check):
    spreadsheet_id = google.add_spreadsheet({"Receipts": [], "Contacts": [["Name", "Birthday"]]})

    assert check(link=spreadsheet_id)["tabName"] == "Contacts"


def test_a_failed_link_keeps_the_previous_spreadsheet(sheet, check, client, user):
    assert check(link="1" + "x" * 43)["code"] == "spreadsheet_not_found"
    assert get_linked_id(client, user) == sheet.id


def test_a_view_only_spreadsheet_with_all_tabs_cannot_be_linked(sheet, other_user, client):
    sheet.change_file(roles={other_user.email: "reader"})

    response = client.post("/sheets/check", json={"link": sheet.id}, headers=other_user.headers)

    assert response.json()["code"] == "spreadsheet_access_denied"


def test_an_excel_file_cannot_be_linked(google, check):
    spreadsheet_id = google.add_spreadsheet(is_excel_file=True)

    assert check(link=spreadsheet_id)["code"] == "spreadsheet_unsupported"


def test_check_without_a_spreadsheet_says_so(check):
    assert check()["code"] == "spreadsheet_not_linked"


def test_check_of_a_healthy_spreadsheet_writes_nothing(sheet, check):
    initial_count = sheet.google.count_calls("write")

    assert check()["spreadsheetId"] == sheet.id
    assert sheet.google.count_calls("write") == initial_count


def test_check_recreates_a_deleted_tab_and_reports_it_once(sheet, check):
    sheet.edit("delete_tab", "Contacts")

    assert [check()["recreatedTargets"] for _ in range(2)] == [["Contacts"], []]


def test_a_spreadsheet_in_the_trash_counts_as_deleted(sheet, check):
    sheet.change_file(is_trashed=True)

    assert check()["code"] == "spreadsheet_not_found"


def test_writes_stop_once_a_check_has_seen_the_trash(sheet, check):
    sheet.change_file(is_trashed=True)
    check()

    assert sheet.append({"a": create_receipt()}).json()["code"] == "spreadsheet_not_found"


def test_writes_resume_after_a_restore_from_the_trash(sheet, check):
    for is_trashed in (True, False):
        sheet.change_file(is_trashed=is_trashed)
        check()

    sheet.append_totals(a=1)

    assert sheet.get_totals() == [("a", 1)]
