"""Converts a row's cells, as the app wrote them or as a user retyped them, to a record's values."""

from dataclasses import dataclass
from datetime import UTC, datetime, tzinfo
from decimal import Decimal
from functools import cached_property

from babel import Locale
from babel.numbers import get_decimal_symbol

from sliprow.schemas import ApiModel
from sliprow.sheets.cells import CellValue, convert_to_text
from sliprow.sheets.columns import COLUMNS, SAVED_AT, Kind
from sliprow.sheets.encoding import RowValues
from sliprow.sheets.list_text import parse_items, split_list
from sliprow.sheets.retyped_amounts import format_amount, parse_amount
from sliprow.sheets.retyped_dates import parse_datetime
from sliprow.sheets.serial_dates import decode_serial, encode_timestamp
from sliprow.sheets.values import (
    CardValues,
    ContactValues,
    MessageValues,
    ReceiptValues,
    Target,
    TransactionValues,
)

VALUES_MODELS: dict[Target, type[ApiModel]] = {
    Target.RECEIPTS: ReceiptValues,
    Target.BUSINESS_CARDS: CardValues,
    Target.MESSAGES: MessageValues,
    Target.CONTACTS: ContactValues,
    Target.TRANSACTIONS: TransactionValues,
}
# `$` and `¥` are absent because each names several currencies.
CURRENCIES_BY_SYMBOL = {"€": "EUR", "£": "GBP", "₹": "INR", "₩": "KRW", "฿": "THB", "₽": "RUB"}
# In the year 2173. A larger number is a date typed without separators, such as 260904.
MAX_DATE_SERIAL = 100_000
BOOLEANS_BY_TEXT = {
    **dict.fromkeys(["true", "yes", "y", "x", "1", "business"], True),
    **dict.fromkeys(["false", "no", "n", "", "0", "personal"], False),
}


@dataclass(frozen=True)
class RowDecoder:
    """`locale` and `time_zone` are the spreadsheet's."""

    target: Target
    locale: Locale
    time_zone: tzinfo

    @cached_property
    def _decimal_symbol(self) -> str:
        return get_decimal_symbol(self.locale)

    def decode_row(self, cells: RowValues) -> ApiModel | None:
        """Return None if a cell is unreadable or a required one is empty."""
        currency = decode_currency(cells.get("currency", ""))
        if cells.get(SAVED_AT.field, "") == "":
            # The time only orders History, so a row is still usable without it.
            cells = cells | {SAVED_AT.field: encode_timestamp(datetime.now(UTC), self.time_zone)}
        try:
            values = {
                column.field: self._decode_cell(column.kind, cells.get(column.field, ""), currency)
                for column in COLUMNS[self.target]
            }
            if self.target is Target.TRANSACTIONS:
                values["amount"] = str(values["amount"]).removeprefix("-")
            model = VALUES_MODELS[self.target]
            return model.model_validate({name: values[name] for name in model.model_fields})
        except (ValueError, OverflowError):
            return None

    def _decode_cell(self, kind: Kind, value: CellValue, currency: str) -> object:
        text = convert_to_text(value)
        match kind:
            case Kind.TEXT | Kind.LINK:
                return text
            case Kind.OPTIONAL_TEXT:
                return text or None
            case Kind.VERBATIM_TEXT:
                return value if isinstance(value, str) else text
            case Kind.TEXT_LIST:
                return split_list(text)
            case Kind.ITEMS:
                return parse_items(text, currency, self._decimal_symbol)
            case Kind.CURRENCY:
                return currency
            case Kind.TRANSACTION_TYPE:
                return text.lower()
            case Kind.AMOUNT:
                return self._decode_amount(value, currency) if text else None
            case Kind.BOOLEAN:
                return BOOLEANS_BY_TEXT.get(text.lower())
            case Kind.DATE:
                return self._decode_datetime(value).date()
            case Kind.TIMESTAMP:
                return "removed" if text.lower() == "removed" else self._decode_timestamp(value)

    def _decode_amount(self, value: CellValue, currency: str) -> str:
        if isinstance(value, str | bool):
            return parse_amount(str(value), currency, self._decimal_symbol)
        return format_amount(Decimal(str(value)), currency)

    def _decode_datetime(self, value: CellValue) -> datetime:
        if isinstance(value, str):
            return parse_datetime(value.strip(), self.locale)
        if value > MAX_DATE_SERIAL:
            raise ValueError("number is not a date")
        return decode_serial(value)

    def _decode_timestamp(self, value: CellValue) -> datetime:
        timestamp = self._decode_datetime(value)
        return timestamp.replace(tzinfo=timestamp.tzinfo or self.time_zone).astimezone(UTC)


def decode_currency(value: CellValue) -> str:
    text = convert_to_text(value).upper()
    return CURRENCIES_BY_SYMBOL.get(text, text)
