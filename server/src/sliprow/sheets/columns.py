"""The columns of each tab."""

from dataclasses import dataclass
from enum import Enum, auto

from sliprow.sheets.values import Target


class Kind(Enum):
    """How a column's value is written to its cell and read back."""

    TEXT = auto()
    OPTIONAL_TEXT = auto()
    VERBATIM_TEXT = auto()
    TEXT_LIST = auto()
    ITEMS = auto()
    LINK = auto()
    CURRENCY = auto()
    TRANSACTION_TYPE = auto()
    AMOUNT = auto()
    BOOLEAN = auto()
    DATE = auto()
    TIMESTAMP = auto()


@dataclass(frozen=True)
class Column:
    header: str
    # The attribute of the target's values model, or ID_FIELD or IMAGE_LINK_FIELD.
    field: str
    kind: Kind
    width_pixels: int


ID_FIELD = "id"
IMAGE_LINK_FIELD = "image_link"

CAPTURE_ID = Column("CaptureId", ID_FIELD, Kind.TEXT, 100)
ID = Column("Id", ID_FIELD, Kind.TEXT, 100)
DATE = Column("Date", "date", Kind.DATE, 100)
MERCHANT = Column("Merchant", "merchant", Kind.TEXT, 190)
CURRENCY = Column("Currency", "currency", Kind.CURRENCY, 85)
PHONES = Column("Phones", "phones", Kind.TEXT_LIST, 170)
EMAILS = Column("Emails", "emails", Kind.TEXT_LIST, 220)
IMAGE_LINK = Column("ImageLink", IMAGE_LINK_FIELD, Kind.LINK, 150)
SAVED_AT = Column("SavedAt", "saved_at", Kind.TIMESTAMP, 135)

COLUMNS: dict[Target, tuple[Column, ...]] = {
    Target.RECEIPTS: (
        CAPTURE_ID,
        DATE,
        MERCHANT,
        Column("Total", "total", Kind.AMOUNT, 95),
        CURRENCY,
        Column("Tax", "tax", Kind.AMOUNT, 80),
        Column("Payment", "payment_method", Kind.OPTIONAL_TEXT, 110),
        Column("Items", "items", Kind.ITEMS, 300),
        IMAGE_LINK,
        SAVED_AT,
    ),
    Target.BUSINESS_CARDS: (
        CAPTURE_ID,
        Column("Name", "full_name", Kind.TEXT, 170),
        Column("Company", "company", Kind.TEXT, 180),
        Column("Title", "title", Kind.TEXT, 170),
        PHONES,
        EMAILS,
        Column("Address", "address", Kind.TEXT, 260),
        Column("Website", "website", Kind.TEXT, 170),
        IMAGE_LINK,
        SAVED_AT,
    ),
    Target.MESSAGES: (
        ID,
        Column("Sender", "sender", Kind.TEXT, 140),
        Column("ReceivedAt", "received_at", Kind.TIMESTAMP, 135),
        Column("Body", "body", Kind.VERBATIM_TEXT, 720),
    ),
    Target.CONTACTS: (
        Column("ContactId", ID_FIELD, Kind.TEXT, 100),
        Column("Name", "name", Kind.TEXT, 200),
        PHONES,
        EMAILS,
        Column("UpdatedAt", "updated_at", Kind.TIMESTAMP, 135),
    ),
    Target.TRANSACTIONS: (
        ID,
        DATE,
        MERCHANT,
        Column("Amount", "amount", Kind.AMOUNT, 95),
        CURRENCY,
        Column("Type", "type", Kind.TRANSACTION_TYPE, 85),
        Column("Category", "category", Kind.TEXT, 130),
        Column("Account", "account", Kind.TEXT, 85),
        Column("Business", "business", Kind.BOOLEAN, 85),
        Column("Note", "note", Kind.TEXT, 200),
        Column("SourceIds", "source_ids", Kind.TEXT_LIST, 110),
        IMAGE_LINK,
    ),
}

# Every linked spreadsheet has these tabs. The first transaction adds Transactions and Summary.
REQUIRED_TARGETS = (Target.RECEIPTS, Target.BUSINESS_CARDS, Target.MESSAGES, Target.CONTACTS)


def get_default_column_indexes(target: Target) -> dict[str, int]:
    return {column.field: index for index, column in enumerate(COLUMNS[target])}
