"""A phone that has not read a row's pending marker replaces its SourceIds."""

import pytest

from tests.support.records import create_transaction

PENDING_SOURCE_IDS = ["a", "pending:refund:message-1"]


def update_excluded_row(sheet, source_ids, changes):
    transaction = create_transaction(type="excluded", sourceIds=source_ids)
    sheet.append({"a": transaction}, "Transactions")
    sheet.update({"a": changes}, "Transactions")
    return sheet.get_records("Transactions")[0]


def test_removing_the_pending_marker_restores_the_type(sheet):
    row = update_excluded_row(sheet, PENDING_SOURCE_IDS, {"sourceIds": ["a", "message-2"]})

    assert (row["Type"], row["Amount"]) == ("refund", -18.4)


@pytest.mark.parametrize(
    ("source_ids", "changes"),
    [
        (PENDING_SOURCE_IDS, {"note": "Lunch"}),
        (PENDING_SOURCE_IDS, {"sourceIds": ["a", "pending:refund:message-2"]}),
        (PENDING_SOURCE_IDS, {"sourceIds": ["a", "excluded:user"]}),
        (PENDING_SOURCE_IDS, {"sourceIds": ["a", "message-2"], "type": "excluded"}),
        (["a"], {"sourceIds": ["a", "message-2"]}),
    ],
)
def test_the_row_otherwise_stays_excluded(sheet, source_ids, changes):
    assert update_excluded_row(sheet, source_ids, changes)["Type"] == "excluded"
