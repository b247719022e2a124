"""The user edits the tab while a write is between its read and its batch."""

import pytest

from sliprow.sheets import writer

REVERSE_ROWS = {"kind": "sort", "tab": "Receipts", "column_index": 3, "descending": True}


@pytest.fixture(autouse=True)
def three_rows(sheet):
    sheet.append_totals(a=1, b=2, c=3)


@pytest.fixture
def large_tab(monkeypatch):
    monkeypatch.setattr(writer, "MAX_FULL_SNAPSHOT_ROW_COUNT", 0)


def test_a_row_that_an_update_hit_is_restored(sheet):
    sheet.edit_before_next_batch(**REVERSE_ROWS)

    response = sheet.update({"a": {"total": "9"}})

    assert sheet.get_totals() == [("a", 9), ("b", 2), ("c", 3)]
    assert response.json()["displacedIds"] == []


def test_a_row_that_a_deletion_hit_is_restored(sheet):
    expected_records = sheet.get_records()[1:]
    sheet.edit_before_next_batch(**REVERSE_ROWS)

    sheet.clear(["a"])

    assert sheet.get_records() == expected_records


def test_an_overwritten_row_of_a_large_tab_is_emptied_and_reported(sheet, large_tab):
    sheet.edit_before_next_batch(**REVERSE_ROWS)

    response = sheet.update({"a": {"total": "9"}})

    assert response.json()["displacedIds"] == ["c"]
    assert sheet.get_totals() == [("a", 9), ("b", 2), ("c", "")]


def test_a_deleted_row_of_a_large_tab_is_reported(sheet, large_tab):
    sheet.edit_before_next_batch(**REVERSE_ROWS)

    assert sheet.clear(["a"]).json()["displacedIds"] == ["c"]


def test_a_repeated_request_reports_displaced_rows_again(sheet, large_tab):
    sheet.edit_before_next_batch(**REVERSE_ROWS)
    sheet.clear(["a"])

    assert sheet.clear(["a"]).json()["displacedIds"] == ["c"]


def test_the_next_request_does_not_report_displaced_rows_again(sheet, large_tab):
    sheet.edit_before_next_batch(**REVERSE_ROWS)
    sheet.clear(["a"])

    assert sheet.append_totals(c=3).json()["displacedIds"] == []


def test_a_sort_just_after_the_batch_displaces_nothing(sheet, large_tab):
    sheet.google.add_fault("user_edit", "read", skip_count=2, edit=REVERSE_ROWS)

    response = sheet.update({"a": {"total": "2.5"}})

    assert response.json()["displacedIds"] == []
    assert sheet.get_totals() == [("a", 2.5), ("b", 2), ("c", 3)]


def test_a_sort_between_the_two_reads_is_noticed_before_the_batch(sheet, large_tab):
    sheet.google.add_fault("user_edit", "read", skip_count=1, edit=REVERSE_ROWS)

    sheet.update({"a": {"total": "9"}})

    assert sheet.get_totals() == [("a", 9), ("b", 2), ("c", 3)]


def test_a_row_hit_by_an_interrupted_write_is_reported_by_its_retry(sheet):
    sheet.edit_before_next_batch(**REVERSE_ROWS)
    sheet.google.add_fault("quota", "read", skip_count=2)
    sheet.update({"a": {"total": "9"}})

    assert sheet.update({"a": {"total": "9"}}).json()["displacedIds"] == ["c"]


def test_a_header_that_an_update_hit_is_restored(sheet):
    expected_headers = sheet.get_rows()[0]
    sheet.edit_before_next_batch("insert_rows", row_index=0, rows=[["My receipts"]])

    sheet.update({"a": {"total": "9"}})

    assert sheet.get_rows()[1] == expected_headers
    assert sheet.get_totals() == [("a", 9), ("b", 2), ("c", 3)]


def test_a_header_that_a_deletion_hit_is_restored(sheet):
    sheet.edit_before_next_batch("insert_rows", row_index=0, rows=[["My receipts"]])

    sheet.clear(["a"])

    assert [row[0] for row in sheet.get_rows()] == ["CaptureId", "My receipts", "b", "c"]


def test_a_column_that_an_update_hit_is_restored(sheet):
    sheet.edit_before_next_batch("insert_column", column_index=1, header="Paid")

    sheet.update({"a": {"total": "9"}})

    assert sheet.get_rows()[1][:5] == ["a", "", 46269, "Corner Café", 9]


def test_a_new_row_in_shifted_columns_is_written_again(sheet):
    sheet.edit_before_next_batch("insert_column", column_index=0, header="Paid")

    sheet.append_totals(d=4)

    assert sheet.get_totals() == [("a", 1), ("b", 2), ("c", 3), ("d", 4)]


def test_a_rename_during_an_append_gives_one_row(sheet):
    sheet.edit_before_next_batch("rename_tab", title="Mine")

    sheet.append_totals(d=4)

    assert sheet.get_totals("Mine") == [("a", 1), ("b", 2), ("c", 3), ("d", 4)]
