"""The other tests prove something only if the fake refuses what Google refuses."""

import pytest

from dev.fake_google.oauth_state import Grant
from sliprow.auth.google_oauth import APP_SCOPES
from tests.support.records import create_message, create_transaction
from tests.support.users import browser


@pytest.fixture
def send_batch(google, fake_google, fake_google_url):
    """Sends requests to a new spreadsheet whose only tab has id 0, and returns the error text."""
    token = fake_google.oauth.issue_token(Grant(google.email, APP_SCOPES))
    url = f"{fake_google_url}/v4/spreadsheets/{google.add_spreadsheet()}:batchUpdate"

    def send(*requests):
        headers = {"Authorization": f"Bearer {token}"}
        response = browser.post(url, json={"requests": requests}, headers=headers)
        return response.json().get("error", {}).get("message")

    return send


def build_write(text="x", **coordinate):
    return {
        "updateCells": {
            "start": {"sheetId": 0, "rowIndex": 0, "columnIndex": 0, **coordinate},
            "rows": [{"values": [{"userEnteredValue": {"stringValue": text}}]}],
            "fields": "userEnteredValue",
        }
    }


ALL_ROWS = {"sheetId": 0, "dimension": "ROWS", "startIndex": 0, "endIndex": 1000}


@pytest.mark.parametrize(
    ("request_body", "expected_text"),
    [
        (build_write(row=1), 'Unknown name "row"'),
        (build_write(rowIndex="1"), "Invalid value"),
        (build_write(rowIndex=1000), "is after last row in grid[999]"),
        (build_write(sheetId=7), "No grid with id: 7"),
        (build_write("😀" * 25_001), "maximum of 50000 characters"),
        ({"deleteDimension": {"range": ALL_ROWS}}, "delete all non-frozen rows"),
    ],
)
def test_an_invalid_request_is_refused(send_batch, request_body, expected_text):
    assert expected_text in send_batch(request_body)


def test_a_refused_batch_changes_nothing(send_batch):
    add_sheet = {"addSheet": {"properties": {"title": "New"}}}
    send_batch(add_sheet, build_write(rowIndex=1000))

    assert send_batch(add_sheet) is None


def get_grid(sheet, tab):
    sheet_id = sheet.get_tabs()[tab]["sheetId"]
    url = f"{sheet.google.base_url}/spreadsheets/d/{sheet.id}/grid?gid={sheet_id}"
    return browser.get(url).raise_for_status().text


def test_the_grid_page_shows_markup_as_text(sheet):
    sheet.append({"a": create_message(body="<b>Hi</b>")}, "Messages")

    assert ">&lt;b&gt;Hi&lt;/b&gt;</td>" in get_grid(sheet, "Messages")


def test_the_grid_page_shows_an_empty_summary(sheet):
    sheet.append({"a": create_transaction(type="income")}, "Transactions")

    assert "Spending by month" in get_grid(sheet, "Summary")
