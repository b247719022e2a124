"""Users' spreadsheets outlive releases. Never edit a fixture; add one when the format changes."""

import json
from pathlib import Path

import pytest

from dev.fake_google.sheets.batch_update import apply_batch
from tests.support.spreadsheets import link_sheet

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
FIXTURE = json.loads((FIXTURE_DIRECTORY / "spreadsheet_v1.json").read_text("utf-8"))
# Version 2 differs only in the match markers in the SourceIds of Transactions.
VERSION_2_FIXTURE = json.loads((FIXTURE_DIRECTORY / "spreadsheet_v2.json").read_text("utf-8"))


@pytest.fixture
def stored_sheet(google, fake_google, client, user, fake_google_url):
    rows_by_title = {title: tab["rows"] for title, tab in FIXTURE["tabs"].items()}
    spreadsheet_id = google.add_spreadsheet(rows_by_title, time_zone=FIXTURE["timeZone"])
    spreadsheet = fake_google.sheets.spreadsheets[spreadsheet_id]
    tags = [
        {
            "metadataKey": "sliprow.tab",
            "metadataValue": tab.title,
            "location": {"sheetId": tab.sheet_id},
        }
        for tab in spreadsheet.tabs
        if tab.title in rows_by_title
    ]
    requests = [{"createDeveloperMetadata": {"developerMetadata": tag}} for tag in tags]
    apply_batch(spreadsheet, {"requests": requests})
    return link_sheet(client, user, fake_google_url, spreadsheet_id)


@pytest.mark.parametrize("target", FIXTURE["tabs"])
def test_version_1_rows_are_read(stored_sheet, target):
    [record] = stored_sheet.read(target)["records"]

    assert record["values"] == FIXTURE["tabs"][target]["values"]


@pytest.mark.parametrize("target", FIXTURE["tabs"])
def test_new_rows_match_version_1(stored_sheet, target):
    tab = FIXTURE["tabs"][target]

    stored_sheet.append({"new": tab["values"]}, target)

    assert stored_sheet.get_rows(target)[2] == ["new", *tab["rows"][1][1:]]


@pytest.fixture
def version_2_sheet(stored_sheet):
    stored_sheet.edit("delete_row", "Transactions", row_index=1)
    stored_sheet.edit("insert_rows", "Transactions", row_index=1, rows=VERSION_2_FIXTURE["rows"])
    return stored_sheet


def read_source_ids(sheet, **options):
    page = sheet.post("read", target="Transactions", **options).json()
    return [record["values"]["sourceIds"] for record in page["records"]]


def test_version_2_markers_are_read_on_request(version_2_sheet):
    source_ids = read_source_ids(version_2_sheet, includeMatchMarkers=True)

    assert source_ids == VERSION_2_FIXTURE["sourceIds"]


def test_version_2_markers_are_hidden_from_the_first_release(version_2_sheet):
    assert read_source_ids(version_2_sheet) == [["receipt-1"], ["receipt-2"]]
