import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlalchemy import select

from sliprow.media.models import Media
from sliprow.sheets.encoding import TRUNCATION_MARKER
from tests.support.images import upload_image
from tests.support.records import create_card, create_contact, create_message, create_receipt
from tests.support.spreadsheets import create_sheet, get_error_codes


def test_append_writes_typed_cells(sheet):
    sheet.append({"a": create_receipt()})

    assert sheet.get_rows()[1] == [
        *("a", 46269, "Corner Café", 12.3, "USD", 1, "card", "2 × Latte = 11.30", ""),
        pytest.approx(46269 + 18.5 / 24),
    ]


def test_append_returns_the_row_of_each_record(sheet):
    sheet.append_totals(a=1)

    result = sheet.append_totals(b=2, c=3).json()

    assert result["row"] == 3
    assert [(item["id"], item["row"]) for item in result["results"]] == [("b", 3), ("c", 4)]


def test_append_of_an_existing_id_updates_its_row(sheet):
    sheet.append_totals(a=1)

    sheet.append_totals(a=2)

    assert sheet.get_totals() == [("a", 2)]


def test_an_id_repeated_in_one_request_gets_one_row(sheet):
    records = [{"id": "a", "values": create_receipt(total=total)} for total in ("1", "2")]

    sheet.post_records("append", records)

    assert sheet.get_totals() == [("a", 2)]


def test_times_are_written_in_the_time_zone_of_the_spreadsheet(client, user, fake_google_url):
    sheet = create_sheet(client, user, fake_google_url, time_zone="Asia/Seoul")

    sheet.append({"a": create_receipt(savedAt="2026-09-04T18:30:00Z")})

    assert sheet.get_records()[0]["SavedAt"] == "2026-09-05 03:30"


@pytest.mark.parametrize("body", ['=IMPORTXML("https://example.com", "//a")', "+82 10", "007"])
def test_a_message_stays_text(sheet, body):
    sheet.append({"a": create_message(body=body)}, "Messages")

    tab = sheet.get_tabs()["Messages"]
    assert (tab["records"][0]["Body"], tab["formulaCount"]) == (body, 0)


def test_a_phone_number_stays_text(sheet):
    sheet.append({"a": create_card(phones=["+44 20 7946 0018"])}, "BusinessCards")

    assert sheet.get_records("BusinessCards")[0]["Phones"] == "+44 20 7946 0018"


def test_text_over_the_cell_limit_is_truncated_visibly(sheet):
    sheet.append({"a": create_message(body="😀" * 30_000)}, "Messages")

    assert sheet.get_records("Messages")[0]["Body"].endswith("😀" + TRUNCATION_MARKER)


def test_half_an_emoji_in_a_message_is_replaced(sheet):
    records = [{"id": "a", "values": create_message(body="Hi \ud83d")}]
    body = json.dumps({"spreadsheetId": sheet.id, "target": "Messages", "records": records})
    headers = {**sheet.user.headers, "Content-Type": "application/json"}

    sheet.client.post("/sheets/append", content=body, headers=headers)

    assert sheet.get_records("Messages")[0]["Body"] == "Hi \ufffd"


def test_records_over_the_request_size_limit_are_split(sheet):
    messages = {f"id-{index}": create_message(body="x" * 45_000) for index in range(60)}

    sheet.append(messages, "Messages").raise_for_status()

    assert [row["Id"] for row in sheet.get_records("Messages")] == list(messages)


def test_a_removed_contact_keeps_its_row(sheet):
    sheet.append({"a": create_contact()}, "Contacts")

    sheet.update({"a": {"updatedAt": "removed"}}, "Contacts")

    assert sheet.get_rows("Contacts")[1] == ["a", "Ben Ito", "+12025550143", "", "removed"]


def test_update_keeps_the_users_edit_to_another_column(sheet):
    sheet.append_totals(a=1)
    sheet.set_cell(1, 2, "Edited in Sheets")

    sheet.update({"a": {"total": "5.00"}})

    assert sheet.get_rows()[1][2:4] == ["Edited in Sheets", 5]


def test_update_with_null_empties_the_cell(sheet):
    sheet.append_totals(a=1)

    sheet.update({"a": {"tax": None}})

    assert sheet.get_records()[0]["Tax"] == ""


def test_update_of_a_missing_row_fails_only_that_record(sheet):
    sheet.append_totals(a=1)

    response = sheet.update({"missing": {"total": "2"}, "a": {"total": "3"}})

    assert get_error_codes(response) == {"missing": "row_not_found", "a": None}
    assert sheet.get_totals() == [("a", 3)]


@pytest.mark.parametrize("overrides", [{"total": "1e9"}, {"date": "0001-01-01"}, {"savedAt": "x"}])
def test_invalid_values_fail_only_their_record(sheet, overrides):
    response = sheet.append({"invalid": create_receipt(**overrides), "a": create_receipt()})

    assert get_error_codes(response) == {"invalid": "invalid_request", "a": None}


def test_more_than_500_records_are_refused(sheet):
    response = sheet.append({str(index): create_receipt() for index in range(501)})

    assert response.json()["code"] == "invalid_request"


def test_clear_deletes_only_the_given_rows(sheet):
    sheet.append_totals(a=1, b=2, c=3, d=4)

    sheet.clear(["a", "c", "d"])

    assert [row[0] for row in sheet.get_rows()] == ["CaptureId", "b"]


def test_clear_of_a_missing_id_succeeds(sheet):
    assert get_error_codes(sheet.clear(["missing"])) == {"missing": None}


def test_clear_deletes_the_only_unfrozen_row(sheet, fake_google):
    sheet.append_totals(a=1)
    del fake_google.sheets.spreadsheets[sheet.id].tabs[0].rows[2:]

    sheet.clear(["a"]).raise_for_status()

    assert sheet.get_totals() == []


def test_simultaneous_appends_through_two_servers_each_get_a_row(sheet, create_client):
    with create_client() as other_client, ThreadPoolExecutor(8) as executor:
        sheets = [sheet, replace(sheet, client=other_client)]
        list(executor.map(lambda n: sheets[n % 2].append_totals(**{f"id-{n}": n}), range(8)))

    assert sheet.get_totals() == [(f"id-{number}", number) for number in range(8)]


def test_a_write_for_a_previous_spreadsheet_is_refused(sheet, client, user, fake_google_url):
    create_sheet(client, user, fake_google_url)

    assert sheet.append({"a": create_receipt()}).json()["code"] == "spreadsheet_changed"


def test_another_account_cannot_write_to_the_spreadsheet(sheet, other_user):
    response = replace(sheet, user=other_user).append({"a": create_receipt()})

    assert response.json()["code"] == "spreadsheet_not_linked"


def append_with_image(sheet, key):
    return sheet.post_records(
        "append", [{"id": "a", "values": create_receipt(), "mediaKeys": [key]}]
    )


def test_the_image_link_opens_without_a_session(sheet, client, user):
    append_with_image(sheet, upload_image(client, user)["key"])

    assert client.get(sheet.get_records()[0]["ImageLink"]).status_code == 200


def test_append_marks_its_images_saved(sheet, client, user, context):
    key = upload_image(client, user)["key"]

    append_with_image(sheet, key)

    with context.session_factory() as session:
        assert session.scalar(select(Media.is_saved).filter_by(key=key))


def test_the_image_of_another_account_fails_the_record(sheet, client, other_user):
    response = append_with_image(sheet, upload_image(client, other_user)["key"])

    assert get_error_codes(response) == {"a": "media_not_found"}
    assert sheet.get_totals() == []


@pytest.mark.parametrize(
    ("write", "expected_count"),
    [
        pytest.param(lambda sheet: sheet.append_totals(b=2), 2, id="append"),
        pytest.param(lambda sheet: sheet.update({"a": {"total": "2"}}), 4, id="update"),
        pytest.param(lambda sheet: sheet.clear(["a"]), 4, id="clear"),
    ],
)
def test_a_write_takes_a_fixed_number_of_calls(sheet, write, expected_count):
    sheet.append_totals(a=1)
    initial_count = sheet.google.count_calls()

    write(sheet)

    assert sheet.google.count_calls() - initial_count == expected_count
