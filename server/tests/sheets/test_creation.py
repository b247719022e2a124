"""A repeated creation uses the spreadsheet that a lost response left behind."""

import pytest

from tests.support.spreadsheets import Sheet, create_sheet


@pytest.fixture
def create(client, user, fake_google_url):
    return lambda: create_sheet(client, user, fake_google_url)


@pytest.fixture
def spare_sheet(client, user, google):
    google.add_fault("apply_then_drop", "create")
    client.post("/sheets/create", json={"timeZone": "UTC"}, headers=user.headers)
    [spreadsheet_id] = list_spreadsheet_ids(google)
    return Sheet(client, user, google, spreadsheet_id)


def list_spreadsheet_ids(google):
    spreadsheets = google.call_control("GET", f"/logins/{google.email}/spreadsheets")
    return [spreadsheet["id"] for spreadsheet in spreadsheets]


def test_a_retry_after_a_lost_response_leaves_one_spreadsheet(spare_sheet, create, google):
    sheet = create()

    assert list_spreadsheet_ids(google) == [sheet.id]


def test_the_reused_spreadsheet_takes_rows(spare_sheet, create):
    create().append_totals(a=1)

    assert spare_sheet.get_totals() == [("a", 1)]


def test_a_retry_after_a_late_creation_leaves_one_spreadsheet(client, user, create, google):
    google.add_fault("delayed_apply", "create")
    client.post("/sheets/create", json={"timeZone": "UTC"}, headers=user.headers)

    sheet = create()

    assert list_spreadsheet_ids(google) == [sheet.id]


def test_a_spare_is_reused_beside_an_older_spreadsheet(sheet, create, google):
    google.add_fault("apply_then_drop", "create")
    sheet.post("create", timeZone="UTC")

    new_sheet = create()

    assert list_spreadsheet_ids(google) == [new_sheet.id, sheet.id]


def test_a_spreadsheet_that_was_linked_is_not_reused(sheet, create):
    assert create().id != sheet.id


def test_a_spare_that_the_user_wrote_in_is_not_reused(spare_sheet, create):
    spare_sheet.set_cell(25, 0, "Mine")

    assert create().id != spare_sheet.id


def test_a_spare_in_the_trash_is_not_reused(spare_sheet, create):
    spare_sheet.change_file(is_trashed=True)

    assert create().id != spare_sheet.id


def test_the_users_own_spreadsheet_of_the_same_name_is_not_reused(google, create):
    spreadsheet_id = google.add_spreadsheet(title="Sliprow")

    assert create().id != spreadsheet_id


@pytest.mark.parametrize("fault", ["scope_missing", "service_disabled"])
def test_a_spreadsheet_is_created_without_access_to_drive(google, create, fault):
    google.add_fault(fault, "search")

    sheet = create()

    assert list_spreadsheet_ids(google) == [sheet.id]


def test_nothing_is_created_while_the_search_fails(client, user, google):
    google.add_fault("outage", "search")

    response = client.post("/sheets/create", json={"timeZone": "UTC"}, headers=user.headers)

    assert (response.json()["code"], list_spreadsheet_ids(google)) == ("google_unavailable", [])
