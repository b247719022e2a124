"""Converts a record's values to cell values."""

from collections.abc import Mapping
from datetime import datetime, tzinfo
from typing import Any

from sliprow.sheets.cells import CellValue
from sliprow.sheets.columns import COLUMNS, Kind
from sliprow.sheets.list_text import format_items, join_list
from sliprow.sheets.serial_dates import encode_date, encode_timestamp
from sliprow.sheets.values import Target, TransactionType

# Sheets counts UTF-16 code units.
MAX_CELL_LENGTH = 50_000
TRUNCATION_MARKER = "… [shortened to fit the cell]"

# Cell values by column field.
RowValues = dict[str, CellValue]


def encode_values(target: Target, values: Mapping[str, Any], time_zone: tzinfo) -> RowValues:
    """Encode the fields that `values` contains."""
    return {
        column.field: encode_value(column.kind, values[column.field], time_zone)
        for column in COLUMNS[target]
        if column.field in values
    }


def encode_value(kind: Kind, value: Any, time_zone: tzinfo) -> CellValue:
    if value is None:
        return ""
    match kind:
        case Kind.AMOUNT:
            return float(value)
        case Kind.BOOLEAN:
            return bool(value)
        case Kind.DATE:
            return encode_date(value)
        case Kind.TIMESTAMP if isinstance(value, datetime):
            return encode_timestamp(value, time_zone)
        case Kind.TEXT_LIST:
            return fit_text(join_list(value))
        case Kind.ITEMS:
            return fit_text(format_items(value))
        case _:
            return fit_text(str(value))


def fit_text(text: str) -> str:
    """Replace unpaired surrogates, which Google rejects, and truncate visibly."""
    code_units = text.encode("utf-16-le", "surrogatepass")
    if len(code_units) <= 2 * MAX_CELL_LENGTH:
        return code_units.decode("utf-16-le", "replace")
    byte_count = 2 * (MAX_CELL_LENGTH - len(TRUNCATION_MARKER))
    return code_units[:byte_count].decode("utf-16-le", "ignore") + TRUNCATION_MARKER


def apply_refund_sign(current_values: RowValues, changes: RowValues) -> RowValues:
    """Make a refund's amount negative, so that a plain SUM gives expenses less refunds."""
    if "amount" not in changes and "type" not in changes:
        return changes
    values = current_values | changes
    amount = values.get("amount", "")
    if isinstance(amount, str):
        return changes
    is_refund = str(values.get("type", "")).strip().lower() == TransactionType.REFUND
    return changes | {"amount": -abs(amount) if is_refund else abs(amount)}
