"""Typed cells. Text is always a `stringValue`, so Sheets never parses it as a formula."""

from dataclasses import dataclass
from typing import Any

from babel.numbers import get_currency_precision

from sliprow.sheets.columns import Kind

Json = dict[str, Any]
# The empty string is an empty cell.
CellValue = str | float | bool

TEXT_FORMAT = {"type": "TEXT"}
DATE_FORMAT = {"type": "DATE", "pattern": "yyyy-mm-dd"}
TIMESTAMP_FORMAT = {"type": "DATE_TIME", "pattern": "yyyy-mm-dd hh:mm"}
DECIMAL_FORMAT = {"type": "NUMBER", "pattern": "#,##0.00##"}
INTEGER_FORMAT = {"type": "NUMBER", "pattern": "#,##0"}

# A write replaces only these, so the user's colours and fonts stay.
CELL_FIELD_MASK = (
    "userEnteredValue,userEnteredFormat.numberFormat,userEnteredFormat.textFormat.link"
)


@dataclass(frozen=True)
class Cell:
    value: CellValue
    # None for a column that the user added.
    kind: Kind | None = None
    currency: str = ""

    def to_json(self) -> Json:
        """Return the cell as the API's CellData."""
        cell_format: Json = {}
        if number_format := self._get_number_format():
            cell_format["numberFormat"] = number_format
        if self.kind is Kind.LINK and str(self.value).startswith(("https://", "http://")):
            cell_format["textFormat"] = {"link": {"uri": self.value}}
        data: Json = {"userEnteredFormat": cell_format}
        if isinstance(self.value, bool):
            data["userEnteredValue"] = {"boolValue": self.value}
        elif not isinstance(self.value, str):
            data["userEnteredValue"] = {"numberValue": self.value}
        elif self.value:
            data["userEnteredValue"] = {"stringValue": self.value}
        return data

    def _get_number_format(self) -> Json | None:
        match self.kind:
            case None | Kind.BOOLEAN:
                return None
            case Kind.DATE:
                return DATE_FORMAT
            case Kind.TIMESTAMP:
                return TIMESTAMP_FORMAT
            case Kind.AMOUNT:
                has_fraction = isinstance(self.value, float) and not self.value.is_integer()
                has_minor_unit = get_currency_precision(self.currency) > 0
                return DECIMAL_FORMAT if has_fraction or has_minor_unit else INTEGER_FORMAT
            case _:
                return TEXT_FORMAT


def convert_to_text(value: CellValue) -> str:
    """Return a cell as trimmed text. Sheets turns digits that a user types into a number."""
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value).strip()
