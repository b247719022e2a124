"""A read tells the cells that a deleted column took from those that the user cleared."""

import pytest

from tests.support.records import VALUE_FACTORIES, create_receipt

TOTAL_INDEX = 3
TAX_INDEX = 5
RESTORED_COLUMN_INDEX = 9


def read_missing_fields(sheet, target="Receipts"):
    return {row["id"]: row["fields"] for row in sheet.read(target)["incompleteRows"]}


@pytest.fixture
def restored_sheet(sheet):
    """Row `a` lost its Tax cell. The write of row `b` added the column again."""
    sheet.append_totals(a=1)
    sheet.edit("delete_column", column_index=TAX_INDEX)
    sheet.append_totals(b=2)
    return sheet


@pytest.mark.parametrize(
    ("target", "column_index", "field"),
    [
        ("Receipts", 6, "paymentMethod"),
        ("Receipts", 8, "imageLink"),
        ("BusinessCards", 4, "phones"),
        ("Transactions", 10, "sourceIds"),
    ],
)
def test_the_cells_of_an_absent_column_are_missing(sheet, target, column_index, field):
    sheet.append({"a": VALUE_FACTORIES[target]()}, target)
    sheet.edit("delete_column", target, column_index=column_index)

    assert read_missing_fields(sheet, target) == {"a": [field]}


def test_a_row_that_lacks_a_required_column_lists_it(sheet):
    sheet.append_totals(a=1)
    sheet.edit("delete_column", column_index=TOTAL_INDEX)

    assert read_missing_fields(sheet) == {"a": ["total"]}


def test_a_cleared_cell_is_not_missing(sheet):
    sheet.append_totals(a=1)
    sheet.set_cell(1, TAX_INDEX, "")

    assert read_missing_fields(sheet) == {}


def test_an_empty_cell_of_a_renamed_column_is_not_missing_after_a_write(sheet):
    sheet.append({"a": create_receipt(tax=None)})
    sheet.set_cell(0, TAX_INDEX, "VAT")
    sheet.append_totals(b=2)

    assert read_missing_fields(sheet) == {}


def test_a_cell_stays_missing_in_a_restored_column(restored_sheet):
    assert read_missing_fields(restored_sheet) == {"a": ["tax"]}


def test_a_cell_is_missing_when_the_response_to_the_restoration_is_lost(sheet):
    sheet.append_totals(a=1)
    sheet.edit("delete_column", column_index=TAX_INDEX)
    sheet.google.add_fault("apply_then_drop", "write")
    sheet.google.add_fault("outage", "write", skip_count=1)
    sheet.append({"b": create_receipt()})

    assert read_missing_fields(sheet) == {"a": ["tax"]}


def test_a_cell_stays_missing_after_a_write_of_another_field(restored_sheet):
    restored_sheet.update({"a": {"total": "9"}})

    assert read_missing_fields(restored_sheet) == {"a": ["tax"]}


def test_a_cell_that_the_app_empties_is_not_missing(restored_sheet):
    restored_sheet.update({"a": {"tax": None}})

    assert read_missing_fields(restored_sheet) == {}


def test_a_cell_that_the_app_refilled_can_be_cleared(restored_sheet):
    restored_sheet.update({"a": {"tax": "1.00"}})
    restored_sheet.set_cell(1, RESTORED_COLUMN_INDEX, "")

    assert read_missing_fields(restored_sheet) == {}


def test_a_cell_that_the_user_refilled_can_be_cleared(restored_sheet):
    restored_sheet.set_cell(1, RESTORED_COLUMN_INDEX, 2)
    restored_sheet.read()
    restored_sheet.set_cell(1, RESTORED_COLUMN_INDEX, "")

    assert read_missing_fields(restored_sheet) == {}


def test_a_column_can_be_deleted_and_restored_twice(restored_sheet):
    restored_sheet.edit("delete_column", column_index=RESTORED_COLUMN_INDEX)
    restored_sheet.append_totals(c=3)

    assert read_missing_fields(restored_sheet) == {"a": ["tax"], "b": ["tax"]}


def test_a_removed_row_leaves_no_missing_cell(restored_sheet):
    row = restored_sheet.get_rows()[1]
    restored_sheet.clear(["a"])
    restored_sheet.edit("insert_rows", row_index=1, rows=[row])

    assert read_missing_fields(restored_sheet) == {}
