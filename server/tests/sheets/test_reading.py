import pytest

from sliprow.sheets import reading
from tests.support.images import upload_image
from tests.support.records import VALUE_FACTORIES, create_contact, create_receipt
from tests.support.spreadsheets import create_sheet, link_sheet


def read_ids(sheet):
    return [record["id"] for record in sheet.read()["records"]]


@pytest.mark.parametrize("target", VALUE_FACTORIES)
def test_values_read_back_as_written(client, user, fake_google_url, target):
    sheet = create_sheet(client, user, fake_google_url, time_zone="America/New_York")
    values = VALUE_FACTORIES[target]()
    sheet.append({"a": values}, target)

    assert sheet.read(target)["records"] == [
        {"id": "a", "row": 2, "values": values, "mediaKeys": []}
    ]


def test_a_removed_contact_reads_as_removed(sheet):
    sheet.append({"a": create_contact(updatedAt="removed")}, "Contacts")

    assert sheet.read("Contacts")["records"][0]["values"]["updatedAt"] == "removed"


def test_the_image_link_reads_back_as_its_keys_in_order(sheet, client, user):
    keys = [upload_image(client, user)["key"] for _ in range(3)]
    sheet.post_records("append", [{"id": "a", "values": create_receipt(), "mediaKeys": keys}])

    assert sheet.read()["records"][0]["mediaKeys"] == keys


def test_another_account_on_the_spreadsheet_gets_no_keys(
    sheet, client, other_user, fake_google_url
):
    keys = [upload_image(client, sheet.user)["key"]]
    sheet.post_records("append", [{"id": "a", "values": create_receipt(), "mediaKeys": keys}])
    sheet.change_file(roles={other_user.email: "writer"})

    page = link_sheet(client, other_user, fake_google_url, sheet.id).read()

    assert page["records"][0]["mediaKeys"] == []


def test_retyped_values_read_like_clean_ones(sheet):
    sheet.append({"a": create_receipt()})
    retyped_values = [" a ", "4 Sep 2026", " Corner Café ", "12,30", "usd ", "$ 1", "card"]
    for column_index, value in enumerate([*retyped_values, "2x Latte 11,30"]):
        sheet.set_cell(1, column_index, value)

    [record] = sheet.read()["records"]

    assert (record["id"], record["values"]) == ("a", create_receipt())


def test_an_ambiguous_date_follows_the_locale_of_the_spreadsheet(
    google, client, user, fake_google_url
):
    sheet = link_sheet(client, user, fake_google_url, google.add_spreadsheet(locale="en_GB"))
    sheet.append_totals(a=1)
    sheet.set_cell(1, 1, "03/04/2026")

    assert sheet.read()["records"][0]["values"]["date"] == "2026-04-03"


def test_a_title_blank_rows_and_notes_are_not_records(sheet):
    sheet.append_totals(a=1, b=2)
    sheet.edit("insert_rows", row_index=2, rows=[[]])
    sheet.edit("insert_rows", row_index=0, rows=[["My receipts"], []])
    sheet.set_cell(9, 12, "A note")

    page = sheet.read()

    assert [(record["id"], record["row"]) for record in page["records"]] == [("a", 4), ("b", 6)]
    assert page["unreadableRows"] == []


@pytest.mark.parametrize(
    ("column_index", "value"),
    [(1, "last week"), (1, 12), (1, 260904), (1, 1e300), (3, "ask Tom"), (3, ""), (4, "$")],
)
def test_an_unreadable_row_is_reported_by_its_number(sheet, column_index, value):
    sheet.append_totals(a=1, b=2)
    sheet.set_cell(1, column_index, value)

    page = sheet.read()

    assert (page["unreadableRows"], page["unreadableIds"], read_ids(sheet)) == ([2], ["a"], ["b"])


def test_a_renamed_column_keeps_its_values(sheet):
    sheet.append({"a": create_receipt()})
    sheet.set_cell(0, 2, "Shop")

    assert sheet.read()["records"][0]["values"] == create_receipt()


def test_a_renamed_column_keeps_its_values_after_a_write(sheet):
    sheet.append({"a": create_receipt()})
    sheet.set_cell(0, 2, "Shop")

    sheet.append_totals(b=2)

    assert sheet.read()["records"][0]["values"] == create_receipt()


def test_a_deleted_column_is_not_read_from_its_neighbour(sheet):
    sheet.append({"a": create_receipt()})
    sheet.edit("delete_column", column_index=2)

    assert sheet.read()["records"][0]["values"]["merchant"] == ""


def test_rows_are_read_without_the_saved_at_column(sheet):
    sheet.append_totals(a=1)
    sheet.edit("delete_column", column_index=9)

    assert read_ids(sheet) == ["a"]


def test_a_row_without_an_id_is_unreadable(sheet):
    sheet.append_totals(a=1)
    sheet.set_cell(1, 0, "")

    assert sheet.read()["unreadableRows"] == [2]


def test_a_copied_row_is_read_once(sheet):
    sheet.append_totals(a=1)
    sheet.edit("insert_rows", row_index=2, rows=[sheet.get_rows()[1]])

    assert read_ids(sheet) == ["a"]


def test_rows_are_read_without_a_header_row(sheet):
    sheet.append_totals(a=1)
    sheet.edit("delete_row", row_index=0)

    assert read_ids(sheet) == ["a"]


def test_pages_cover_every_row_across_a_blank_stretch(sheet, monkeypatch):
    monkeypatch.setattr(reading, "PAGE_ROW_COUNT", 10)
    sheet.append_totals(a=1, b=2)
    sheet.edit("insert_rows", row_index=2, rows=[[]] * 25)

    pages = [sheet.read()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(sheet.read(cursor=cursor))

    assert [record["id"] for page in pages for record in page["records"]] == ["a", "b"]


def test_a_deleted_tab_reads_as_empty_and_is_not_recreated(sheet):
    sheet.edit("delete_tab")
    initial_count = sheet.google.count_calls("write")

    assert read_ids(sheet) == []
    assert sheet.google.count_calls("write") == initial_count
