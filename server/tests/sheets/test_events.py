from tests.support.events import subscribe
from tests.support.spreadsheets import create_sheet
from tests.support.users import sign_in


def test_a_second_phone_learns_of_a_new_spreadsheet(client, user, fake_google_url):
    with subscribe(client, sign_in(client, user.email)) as socket:
        sheet = create_sheet(client, user, fake_google_url)

        assert socket.receive_json() == {"type": "spreadsheet_changed", "spreadsheetId": sheet.id}


def test_a_second_phone_learns_of_changed_rows(sheet, client, user):
    with subscribe(client, sign_in(client, user.email)) as socket:
        sheet.append_totals(a=1)

        assert socket.receive_json() == {"type": "rows_changed", "target": "Receipts"}
