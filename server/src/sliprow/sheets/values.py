"""The values of one row, per target.

A `*Values` model is a whole row. A `*Changes` model is an update: an omitted field keeps its
cell, and null empties it.
"""

from datetime import date as Date  # noqa: N812 (several models have a field named `date`)
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from sliprow.schemas import ApiModel

# The lower bound also rejects a stray number in a date cell, which would read as about 1900.
MIN_YEAR = 1950
MAX_YEAR = 9000


class Target(StrEnum):
    """A tab that the app writes to."""

    RECEIPTS = "Receipts"
    BUSINESS_CARDS = "BusinessCards"
    MESSAGES = "Messages"
    CONTACTS = "Contacts"
    TRANSACTIONS = "Transactions"


class TransactionType(StrEnum):
    EXPENSE = "expense"
    REFUND = "refund"
    INCOME = "income"
    TRANSFER = "transfer"
    EXCLUDED = "excluded"


def validate_year(value: Date) -> Date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


# A cell holds a double, which represents every decimal of up to 15 digits exactly.
Amount = Annotated[str, StringConstraints(pattern=r"^-?[0-9]{1,12}(\.[0-9]{1,4})?$")]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
CalendarDate = Annotated[Date, AfterValidator(validate_year)]
Timestamp = Annotated[datetime, AwareDatetime, AfterValidator(validate_year)]


class ReceiptItem(ApiModel):
    name: str
    qty: float = Field(allow_inf_nan=False)
    amount: Amount


class ReceiptValues(ApiModel):
    date: CalendarDate
    merchant: str
    total: Amount
    currency: CurrencyCode
    tax: Amount | None
    payment_method: str | None
    items: list[ReceiptItem]
    saved_at: Timestamp


class ReceiptChanges(ApiModel):
    date: CalendarDate | None = None
    merchant: str | None = None
    total: Amount | None = None
    currency: CurrencyCode | None = None
    tax: Amount | None = None
    payment_method: str | None = None
    items: list[ReceiptItem] | None = None
    saved_at: Timestamp | None = None


class CardValues(ApiModel):
    full_name: str
    company: str
    title: str
    phones: list[str]
    emails: list[str]
    address: str
    website: str
    saved_at: Timestamp


class CardChanges(ApiModel):
    full_name: str | None = None
    company: str | None = None
    title: str | None = None
    phones: list[str] | None = None
    emails: list[str] | None = None
    address: str | None = None
    website: str | None = None
    saved_at: Timestamp | None = None


class MessageValues(ApiModel):
    sender: str
    received_at: Timestamp
    body: str


class MessageChanges(ApiModel):
    sender: str | None = None
    received_at: Timestamp | None = None
    body: str | None = None


class ContactValues(ApiModel):
    name: str
    phones: list[str]
    emails: list[str]
    updated_at: Timestamp | Literal["removed"]


class ContactChanges(ApiModel):
    name: str | None = None
    phones: list[str] | None = None
    emails: list[str] | None = None
    updated_at: Timestamp | Literal["removed"] | None = None


class TransactionValues(ApiModel):
    date: CalendarDate
    merchant: str
    amount: Amount = Field(description="Unsigned; `type` gives the direction.")
    currency: CurrencyCode
    type: TransactionType
    category: str
    account: str
    business: bool
    note: str
    source_ids: list[str]


class TransactionChanges(ApiModel):
    date: CalendarDate | None = None
    merchant: str | None = None
    amount: Amount | None = None
    currency: CurrencyCode | None = None
    type: TransactionType | None = None
    category: str | None = None
    account: str | None = None
    business: bool | None = None
    note: str | None = None
    source_ids: list[str] | None = None
