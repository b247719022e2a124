import pytest

from sliprow.sheets.summary import PIVOT_ROW_INDEX
from tests.support.records import create_transaction

HEADERS = "Id Date Merchant Amount Currency Type Category Account Business Note SourceIds ImageLink"


def append_transactions(sheet, *overrides):
    values = {f"t{index}": create_transaction(**item) for index, item in enumerate(overrides)}
    sheet.append(values, "Transactions").raise_for_status()


def get_category_sums(sheet, tab="Summary"):
    return [row[:4] for row in sheet.get_rows(tab)[PIVOT_ROW_INDEX + 1 :] if row[0]]


def test_the_first_transaction_adds_both_tabs(sheet):
    append_transactions(sheet, {})

    tabs = sheet.get_tabs()
    assert tabs["Transactions"]["rows"][0] == HEADERS.split()
    assert tabs["Summary"]["chartCount"] == 1


def test_the_summary_is_expenses_less_refunds_for_each_currency(sheet):
    append_transactions(
        sheet,
        {"amount": "20"},
        {"amount": "5", "type": "refund"},
        {"amount": "7", "currency": "EUR"},
        {"amount": "3", "date": "2026-10-01", "category": "Travel"},
        *({"amount": "1000", "type": kind} for kind in ("income", "transfer", "excluded")),
    )

    assert get_category_sums(sheet) == [
        ["EUR", "2026-09", "Eating out", 7],
        ["USD", "2026-09", "Eating out", 15],
        ["USD", "2026-10", "Travel", 3],
    ]


@pytest.mark.parametrize(
    ("initial_type", "changes", "expected_amount"),
    [
        ("expense", {"type": "refund"}, -18.4),
        ("refund", {"type": "expense"}, 18.4),
        ("refund", {"amount": "2"}, -2),
    ],
)
def test_an_update_keeps_only_refunds_negative(sheet, initial_type, changes, expected_amount):
    append_transactions(sheet, {"type": initial_type})

    sheet.update({"t0": changes}, "Transactions")

    assert sheet.get_records("Transactions")[0]["Amount"] == expected_amount


def test_a_refund_reads_back_unsigned(sheet):
    append_transactions(sheet, {"type": "refund"})

    assert sheet.read("Transactions")["records"][0]["values"]["amount"] == "18.40"


def test_the_users_own_tabs_of_both_names_are_left_alone(sheet):
    for title in ("Transactions", "Summary"):
        sheet.edit("add_tab", title, rows=[["Mine"]])

    append_transactions(sheet, {})

    assert sheet.get_rows("Transactions") == sheet.get_rows("Summary") == [["Mine"]]
    assert get_category_sums(sheet, "Summary (Sliprow)") == [["USD", "2026-09", "Eating out", 18.4]]


def test_the_summary_follows_a_recreated_transactions_tab(sheet):
    append_transactions(sheet, {"amount": "1"})
    sheet.edit("delete_tab", "Transactions")

    append_transactions(sheet, {"amount": "2"})

    assert get_category_sums(sheet) == [["USD", "2026-09", "Eating out", 2]]
