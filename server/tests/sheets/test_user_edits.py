"""The user rearranges the tab between two writes."""

from tests.support.records import create_receipt
from tests.support.spreadsheets import get_error_codes

TOTAL_INDEX = 3
COLUMN_M_INDEX = 12


def test_an_edit_after_a_sort_changes_only_its_own_row(sheet):
    sheet.append_totals(a=1, b=2, c=3)
    sheet.edit("sort", column_index=TOTAL_INDEX, descending=True)

    sheet.update({"a": {"total": "9"}})

    assert sheet.get_totals() == [("a", 9), ("b", 2), ("c", 3)]


def test_a_blank_row_and_a_note_do_not_misplace_a_new_row(sheet):
    sheet.append_totals(a=1, b=2)
    sheet.edit("insert_rows", row_index=2)
    sheet.set_cell(4, COLUMN_M_INDEX, "A note")

    sheet.append_totals(c=3)

    rows = sheet.get_rows()
    assert [row[:1] for row in rows[1:5]] == [["a"], [], ["b"], ["c"]]
    assert rows[5] == [""] * COLUMN_M_INDEX + ["A note"]


def test_values_follow_a_moved_column(sheet):
    sheet.edit("move_column", column_index=TOTAL_INDEX, destination_index=8)

    sheet.append_totals(a=5)

    assert sheet.get_rows()[1][8] == 5


def test_ids_are_found_after_a_column_is_inserted_before_them(sheet):
    sheet.append_totals(a=1)
    sheet.edit("insert_column", column_index=0, header="Paid")

    sheet.append_totals(a=2, b=3)

    assert sheet.get_totals() == [("a", 2), ("b", 3)]


def test_an_update_keeps_the_cell_in_an_added_column(sheet):
    sheet.append_totals(a=1)
    sheet.edit("insert_column", column_index=TOTAL_INDEX, header="Project")
    sheet.set_cell(1, TOTAL_INDEX, "Roof")

    sheet.append({"a": create_receipt(merchant="Other", total="2")})

    assert sheet.get_rows()[1][2:5] == ["Other", "Roof", 2]


def test_clear_keeps_the_users_own_cells_in_the_row(sheet):
    sheet.append_totals(a=1)
    sheet.set_cell(1, COLUMN_M_INDEX, "A note")

    sheet.clear(["a"])

    assert sheet.get_rows()[1] == [""] * COLUMN_M_INDEX + ["A note"]


def test_clear_also_removes_a_copy_of_the_row(sheet):
    sheet.append_totals(a=1, b=2)
    sheet.edit("insert_rows", row_index=3, rows=[sheet.get_rows()[1]])

    sheet.clear(["a"])

    assert sheet.get_totals() == [("b", 2)]


def test_rows_go_below_a_header_that_has_a_title_above_it(sheet):
    sheet.edit("insert_rows", row_index=0, rows=[["My receipts"], []])

    sheet.append_totals(a=1)

    assert [row[:1] for row in sheet.get_rows()] == [["My receipts"], [], ["CaptureId"], ["a"]]


def test_a_header_far_down_the_tab_is_found(sheet):
    sheet.append_totals(a=1)
    sheet.edit("insert_rows", row_index=0, rows=[[]] * 40)

    sheet.update({"a": {"total": "2"}})

    assert sheet.get_rows()[41][TOTAL_INDEX] == 2


def test_writes_follow_a_renamed_tab(sheet):
    sheet.edit("rename_tab", title="Tom's 2026")

    sheet.append_totals(a=1)

    assert sheet.get_totals("Tom's 2026") == [("a", 1)]


def test_a_deleted_tab_is_recreated_with_headers(sheet):
    sheet.append_totals(a=1)
    sheet.edit("delete_tab")

    response = sheet.append_totals(b=2)

    assert response.json()["recreatedTargets"] == ["Receipts"]
    assert sheet.get_totals() == [("b", 2)]


def test_a_recreated_tab_is_reported_after_a_failed_attempt(sheet):
    sheet.edit("delete_tab")
    sheet.google.add_fault("quota", "write", skip_count=1)
    sheet.append({"a": create_receipt()})

    assert sheet.append_totals(a=1).json()["recreatedTargets"] == ["Receipts"]


def test_a_recreated_tab_is_reported_again_to_a_repeated_request(sheet):
    sheet.edit("delete_tab")
    sheet.append_totals(a=1)

    assert sheet.append_totals(a=1).json()["recreatedTargets"] == ["Receipts"]


def test_a_recreated_tab_is_not_reported_to_the_next_request(sheet):
    sheet.edit("delete_tab")
    sheet.append_totals(a=1)

    assert sheet.append_totals(b=2).json()["recreatedTargets"] == []


def test_a_recreated_tab_that_a_write_reported_is_not_reported_by_a_check(sheet):
    sheet.edit("delete_tab")
    sheet.append_totals(a=1)

    assert sheet.post("check").json()["recreatedTargets"] == []


def test_a_recreated_tab_leaves_the_users_tab_of_that_name_alone(sheet):
    sheet.edit("delete_tab")
    sheet.edit("add_tab", rows=[["Mine"]])

    sheet.append_totals(a=1)

    assert sheet.get_rows() == [["Mine"]]
    assert sheet.get_totals("Receipts (Sliprow)") == [("a", 1)]


def test_clear_does_not_recreate_a_deleted_tab(sheet):
    sheet.edit("delete_tab")

    sheet.clear(["a"]).raise_for_status()

    assert "Receipts" not in sheet.get_tabs()


def test_a_deleted_header_row_is_restored(sheet):
    sheet.append_totals(a=1)
    sheet.edit("delete_row", row_index=0)

    sheet.append_totals(b=2)

    assert sheet.get_totals() == [("a", 1), ("b", 2)]


def test_a_deleted_column_is_added_again_at_the_right(sheet):
    sheet.edit("delete_column", column_index=TOTAL_INDEX)

    sheet.append_totals(a=5)

    assert [row[-1] for row in sheet.get_rows()] == ["Total", 5]


def test_the_users_own_column_with_one_of_our_headers_is_left_alone(sheet):
    sheet.append_totals(a=1)
    sheet.edit("insert_column", column_index=1)
    sheet.set_cell(0, 1, "Total")
    sheet.set_cell(1, 1, "mine")

    sheet.update({"a": {"total": "9"}})

    row = sheet.get_rows()[1]
    assert (row[1], row[TOTAL_INDEX + 1]) == ("mine", 9)


def test_a_renamed_id_header_is_a_conflict(sheet):
    sheet.set_cell(0, 0, "Number")

    assert sheet.append({"a": create_receipt()}).json()["code"] == "tab_conflict"


def test_a_protected_row_fails_only_its_record(sheet):
    sheet.append_totals(a=1, b=2)
    sheet.edit("protect", row_index=1)

    response = sheet.append_totals(a=7, b=8, c=9)

    assert get_error_codes(response) == {"a": "range_protected", "b": None, "c": None}
    assert sheet.get_totals() == [("a", 1), ("b", 8), ("c", 9)]


def test_a_protected_row_is_not_reported_as_cleared(sheet):
    sheet.append_totals(a=1, b=2)
    sheet.edit("protect", row_index=1)

    assert get_error_codes(sheet.clear(["a", "b"])) == {"a": "range_protected", "b": None}


def test_a_protected_tab_fails_every_record(sheet):
    sheet.edit("protect")

    response = sheet.append_totals(a=1, b=2)

    assert get_error_codes(response) == {"a": "range_protected", "b": "range_protected"}
