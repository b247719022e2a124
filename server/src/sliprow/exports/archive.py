"""Writes the ZIP: receipts.csv and an images directory. One image is in memory at a time."""

import csv
import io
import re
from collections.abc import Iterable
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from sliprow.exports.selection import ExportedReceipt
from sliprow.sheets.list_text import format_items
from sliprow.sheets.values import ReceiptValues

CSV_NAME = "receipts.csv"
CSV_HEADERS = (
    *("Date", "Merchant", "Total", "Currency", "Tax", "Payment"),
    *("Type", "Category", "Business", "Note", "Items", "Images"),
)
MAX_MERCHANT_NAME_LENGTH = 50
# Excel's limit for one cell.
MAX_FIELD_LENGTH = 32_767
# Where a formula can start. An Excel that expects the other separator ignores a field's quotes.
FORMULA_START_PATTERN = re.compile(r"^(?=\s*[=+\-@＝＋－＠])|(?<=[,;\r\n])(?=[=+\-@]+[\w(])")
# What Windows, macOS or a ZIP path cannot hold in a file name.
UNSAFE_NAME_PATTERN = re.compile(r'[\x00-\x1f\x7f<>:"/\\|?*;\s]+')


def escape_text(text: str) -> str:
    """A leading apostrophe keeps Excel from running text as a formula."""
    return FORMULA_START_PATTERN.sub("'", text)[:MAX_FIELD_LENGTH]


def build_image_stem(values: ReceiptValues) -> str:
    merchant = UNSAFE_NAME_PATTERN.sub(" ", values.merchant)[:MAX_MERCHANT_NAME_LENGTH].strip(" .")
    return f"{values.date} {merchant or 'Receipt'} {values.total} {values.currency}"


class ArchiveWriter:
    """Where the decimal symbol is a comma, Excel expects it in amounts and `;` between fields."""

    def __init__(self, file: IO[bytes], decimal_symbol: str) -> None:
        self._zip_file = ZipFile(file, "w")
        self._has_decimal_comma = decimal_symbol == ","
        self._csv_rows: list[Iterable[str]] = [CSV_HEADERS]
        # Case-folded, because most file systems ignore case.
        self._used_names: set[str] = set()

    def add_receipt(self, receipt: ExportedReceipt, jpeg_images: Iterable[bytes]) -> int:
        """Return the number of images added."""
        image_names = []
        for content in jpeg_images:
            image_names.append(self._reserve_image_name(build_image_stem(receipt.values)))
            self._zip_file.writestr(f"images/{image_names[-1]}", content)
        self._csv_rows.append(self._build_csv_row(receipt, image_names))
        return len(image_names)

    def finish(self) -> None:
        text = io.StringIO()
        csv.writer(text, delimiter=";" if self._has_decimal_comma else ",").writerows(
            self._csv_rows
        )
        # Without the byte order mark, Excel reads the file in the system's code page.
        self._zip_file.writestr(CSV_NAME, text.getvalue().encode("utf-8-sig"), ZIP_DEFLATED)
        self._zip_file.close()

    def _reserve_image_name(self, stem: str) -> str:
        name, number = f"{stem}.jpg", 1
        while name.casefold() in self._used_names:
            number += 1
            name = f"{stem} ({number}).jpg"
        self._used_names.add(name.casefold())
        return name

    def _build_csv_row(self, receipt: ExportedReceipt, image_names: list[str]) -> list[str]:
        values, transaction = receipt.values, receipt.transaction
        bookkeeping = ["", "", "", ""]
        if transaction is not None:
            business = "Yes" if transaction.business else "No"
            bookkeeping = [transaction.type, transaction.category, business, transaction.note]
        return [
            values.date.isoformat(),
            escape_text(values.merchant),
            self._format_amount(values.total),
            values.currency,
            self._format_amount(values.tax or ""),
            escape_text(values.payment_method or ""),
            *map(escape_text, bookkeeping),
            escape_text(format_items(values.items)),
            "; ".join(image_names),
        ]

    def _format_amount(self, amount: str) -> str:
        return amount.replace(".", ",") if self._has_decimal_comma else amount
