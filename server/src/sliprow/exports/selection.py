"""Reads an export's receipts from the spreadsheet, so that corrections made there are included."""

from dataclasses import dataclass

from babel.numbers import get_decimal_symbol

from sliprow.context import AppContext
from sliprow.exports.models import Export
from sliprow.sheets.access import create_trashed_error, get_spreadsheet_state
from sliprow.sheets.client import GoogleClient
from sliprow.sheets.locales import resolve_locale
from sliprow.sheets.lock import lock_spreadsheet
from sliprow.sheets.reading import DecodedPage, read_pages
from sliprow.sheets.values import ReceiptValues, Target, TransactionValues


@dataclass(frozen=True)
class ExportedReceipt:
    values: ReceiptValues
    transaction: TransactionValues | None
    image_link: str


@dataclass(frozen=True)
class Selection:
    # Oldest first.
    receipts: list[ExportedReceipt]
    unreadable_rows: list[int]
    unreadable_transaction_rows: list[int]
    # Of the spreadsheet's locale.
    decimal_symbol: str


def select_receipts(
    context: AppContext, export: Export, spreadsheet_id: str, client: GoogleClient
) -> Selection:
    # The lock keeps the app's own deletions from moving rows between two pages.
    with lock_spreadsheet(context, spreadsheet_id) as session:
        state = get_spreadsheet_state(session, spreadsheet_id)
        if state.is_trashed:
            raise create_trashed_error()
        locale = resolve_locale(client.get_spreadsheet(spreadsheet_id)["properties"]["locale"])
        receipt_pages = list(read_pages(client, state, Target.RECEIPTS))
        transaction_pages = list(read_pages(client, state, Target.TRANSACTIONS))

    transactions_by_source_id = {
        source_id: row.values
        for page in transaction_pages
        for row in page.rows
        if isinstance(row.values, TransactionValues)
        for source_id in row.values.source_ids
    }
    receipts_by_id: dict[str, ExportedReceipt] = {}
    for row in (row for page in receipt_pages for row in page.rows):
        if isinstance(row.values, ReceiptValues):
            transaction = transactions_by_source_id.get(row.id)
            receipts_by_id.setdefault(
                row.id, ExportedReceipt(row.values, transaction, row.image_link)
            )
    receipts = [receipt for receipt in receipts_by_id.values() if is_selected(export, receipt)]
    return Selection(
        receipts=sorted(receipts, key=lambda receipt: receipt.values.date),
        unreadable_rows=list_unreadable_rows(receipt_pages),
        unreadable_transaction_rows=list_unreadable_rows(transaction_pages),
        decimal_symbol=get_decimal_symbol(locale),
    )


def is_selected(export: Export, receipt: ExportedReceipt) -> bool:
    is_business = receipt.transaction is not None and receipt.transaction.business
    is_in_period = export.start_date <= receipt.values.date <= export.end_date
    return is_in_period and (is_business or not export.is_business_only)


def list_unreadable_rows(pages: list[DecodedPage]) -> list[int]:
    return [row_number for page in pages for row_number in page.unreadable_ids]
