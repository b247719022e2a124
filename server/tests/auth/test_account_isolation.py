"""Every operation that takes a key or an id, called with another account's token."""

import pytest

from tests.support.images import upload_image
from tests.support.records import create_receipt
from tests.support.spreadsheets import create_sheet, get_error_codes
from tests.support.users import load_account


@pytest.fixture
def key(client, user):
    return upload_image(client, user)["key"]


@pytest.fixture
def other_sheet(client, other_user, fake_google_url):
    return create_sheet(client, other_user, fake_google_url)


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_image_cannot_be_downloaded_or_deleted(client, user, other_user, key, method):
    response = client.request(method, f"/media/{key}", headers=other_user.headers)

    assert response.json()["code"] == "media_not_found"
    assert client.get(f"/media/{key}", headers=user.headers).status_code == 200


def test_image_cannot_be_extracted(client, other_user, key):
    body = {"key": key, "kind": "receipt"}

    response = client.post("/extract", json=body, headers=other_user.headers)

    assert response.json()["code"] == "media_not_found"


def test_image_cannot_be_extracted_as_a_further_page(client, other_user, key):
    own_key = upload_image(client, other_user)["key"]
    body = {"key": own_key, "additionalKeys": [key], "kind": "receipt"}

    response = client.post("/extract", json=body, headers=other_user.headers)

    assert response.json()["code"] == "media_not_found"


def test_image_cannot_be_linked_from_a_row(other_sheet, key):
    record = {"id": "a", "values": create_receipt(), "mediaKeys": [key]}

    response = other_sheet.post_records("append", [record])

    assert get_error_codes(response) == {"a": "media_not_found"}


@pytest.mark.parametrize(
    ("action", "body"),
    [
        ("append", {"records": [{"id": "b", "values": create_receipt()}]}),
        ("update", {"records": [{"id": "a", "values": {"total": "2.00"}}]}),
        ("clear", {"ids": ["a"]}),
    ],
)
def test_spreadsheet_cannot_be_written(sheet, other_sheet, action, body):
    sheet.append_totals(a=1)

    response = other_sheet.post(action, spreadsheetId=sheet.id, target="Receipts", **body)

    assert response.json()["code"] == "spreadsheet_changed"
    assert sheet.get_totals() == [("a", 1)]


def test_spreadsheet_cannot_be_read(sheet, other_sheet):
    sheet.append_totals(a=1)

    assert other_sheet.read()["records"] == []


def test_unshared_spreadsheet_cannot_be_linked(context, other_user, sheet, other_sheet):
    response = other_sheet.post("check", link=sheet.id)

    assert response.status_code == 403
    assert load_account(context, other_user).spreadsheet_id == other_sheet.id


@pytest.mark.usefixtures("sheet")
def test_export_cannot_be_read(client, user, other_user):
    body = {"from": "2026-01-01", "to": "2026-12-31", "businessOnly": False}
    export_id = client.post("/exports", json=body, headers=user.headers).json()["id"]

    response = client.get(f"/exports/{export_id}", headers=other_user.headers)

    assert response.json()["code"] == "export_not_found"
