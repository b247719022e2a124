"""Users' spreadsheets outlive releases. Never edit a fixture; add one when the format changes."""

import json
from pathlib import Path

import pytest

from dev.fake_google.sheets.batch_update import apply_batch
from tests.support.spreadsheets import link_sheet

FIXTURE = json.loads((Path(__file__).parent / "fixtures/spreadsheet_v1.json").read_text("utf-8"))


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
