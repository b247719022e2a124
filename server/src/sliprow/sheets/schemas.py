"""Requests and responses of /sheets/*."""

from typing import Annotated, Generic, Literal, TypeVar

from pydantic import (
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
)
from pydantic.json_schema import SkipJsonSchema

from sliprow.errors import ErrorCode
from sliprow.schemas import ApiModel
from sliprow.sheets.values import (
    CardChanges,
    CardValues,
    ContactChanges,
    ContactValues,
    MessageChanges,
    MessageValues,
    ReceiptChanges,
    ReceiptValues,
    Target,
    TransactionChanges,
    TransactionValues,
)

MAX_RECORD_COUNT = 500
MAX_MEDIA_KEY_COUNT = 50
MAX_ID_LENGTH = 200

ValuesT = TypeVar("ValuesT", bound=ApiModel, covariant=True)
# No control characters, and no outer whitespace, which reading a cell strips.
RecordId = Annotated[
    str,
    StringConstraints(
        max_length=MAX_ID_LENGTH, pattern=r"^[^\s\x00-\x1f]([^\x00-\x1f]*[^\s\x00-\x1f])?$"
    ),
]
MediaKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._-]{1,200}$")]


class CreateSpreadsheetRequest(ApiModel):
    time_zone: str = Field(max_length=64, description="An IANA name. An unknown one means UTC.")


class CheckSpreadsheetRequest(ApiModel):
    link: str | None = Field(
        default=None,
        max_length=2000,
        description="A spreadsheet's id or URL to link. Omit it to check the linked spreadsheet.",
    )


class SpreadsheetTab(ApiModel):
    target: Target
    sheet_id: int


class SpreadsheetInfo(ApiModel):
    spreadsheet_id: str
    title: str
    url: str
    tabs: list[SpreadsheetTab]
    recreated_targets: list[Target]


class RecordWrite(ApiModel, Generic[ValuesT]):
    id: RecordId
    values: ValuesT | SkipJsonSchema[None]
    media_keys: list[MediaKey] | None = Field(
        default=None,
        max_length=MAX_MEDIA_KEY_COUNT,
        description="The images behind ImageLink. Omit it to keep the cell.",
    )

    @field_validator("values", mode="wrap")
    @classmethod
    def discard_invalid_values(cls, value: object, handler: ValidatorFunctionWrapHandler) -> object:
        """Turn invalid values into None, so that they fail this record and not the batch."""
        try:
            return handler(value)
        except ValidationError:
            return None


class WriteRequest(ApiModel, Generic[ValuesT]):
    spreadsheet_id: str
    records: list[RecordWrite[ValuesT]] = Field(min_length=1, max_length=MAX_RECORD_COUNT)


class AppendReceipts(WriteRequest[ReceiptValues]):
    target: Literal[Target.RECEIPTS]


class AppendCards(WriteRequest[CardValues]):
    target: Literal[Target.BUSINESS_CARDS]


class AppendMessages(WriteRequest[MessageValues]):
    target: Literal[Target.MESSAGES]


class AppendContacts(WriteRequest[ContactValues]):
    target: Literal[Target.CONTACTS]


class AppendTransactions(WriteRequest[TransactionValues]):
    target: Literal[Target.TRANSACTIONS]


class UpdateReceipts(WriteRequest[ReceiptChanges]):
    target: Literal[Target.RECEIPTS]


class UpdateCards(WriteRequest[CardChanges]):
    target: Literal[Target.BUSINESS_CARDS]


class UpdateMessages(WriteRequest[MessageChanges]):
    target: Literal[Target.MESSAGES]


class UpdateContacts(WriteRequest[ContactChanges]):
    target: Literal[Target.CONTACTS]


class UpdateTransactions(WriteRequest[TransactionChanges]):
    target: Literal[Target.TRANSACTIONS]


AppendRequest = AppendReceipts | AppendCards | AppendMessages | AppendContacts | AppendTransactions
UpdateRequest = UpdateReceipts | UpdateCards | UpdateMessages | UpdateContacts | UpdateTransactions


class ClearRequest(ApiModel):
    spreadsheet_id: str
    target: Target
    ids: list[RecordId] = Field(min_length=1, max_length=MAX_RECORD_COUNT)


class RecordError(ApiModel):
    code: ErrorCode
    message: str


class RecordResult(ApiModel):
    id: str
    row: int | None = Field(description="One-based. Null after a clear or an error.")
    error: RecordError | None


class WriteResponse(ApiModel):
    row: int | None = Field(description="The first record's row.")
    sheet_id: int | None = Field(description="The target's tab. Null if it does not exist yet.")
    results: list[RecordResult]
    recreated_targets: list[Target] = Field(description="Tabs that were deleted and are now empty.")
    displaced_ids: list[str] = Field(
        description="Records of any target whose rows a write may have damaged; append them again."
    )


class ReadRequest(ApiModel):
    target: Target
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,8}$")
    include_match_markers: bool = Field(
        default=False, description="Keep the match markers in a transaction's `sourceIds`."
    )


class SheetRecord(ApiModel, Generic[ValuesT]):
    id: str
    row: int
    values: ValuesT
    media_keys: list[str]


class IncompleteRow(ApiModel):
    id: str
    fields: list[str] = Field(description="Keys of the row's `values`, or `imageLink`.")


class Page(ApiModel, Generic[ValuesT]):
    spreadsheet_id: str
    records: list[SheetRecord[ValuesT]]
    unreadable_rows: list[int]
    unreadable_ids: list[str] = Field(description="The ids in those unreadable rows that have one.")
    incomplete_rows: list[IncompleteRow] = Field(
        description="Rows, readable or not, with cells that are empty because their column was "
        "deleted. The user did not clear these."
    )
    next_cursor: str | None


class ReceiptPage(Page[ReceiptValues]):
    target: Literal[Target.RECEIPTS]


class CardPage(Page[CardValues]):
    target: Literal[Target.BUSINESS_CARDS]


class MessagePage(Page[MessageValues]):
    target: Literal[Target.MESSAGES]


class ContactPage(Page[ContactValues]):
    target: Literal[Target.CONTACTS]


class TransactionPage(Page[TransactionValues]):
    target: Literal[Target.TRANSACTIONS]


ReadResponse = ReceiptPage | CardPage | MessagePage | ContactPage | TransactionPage
