"""The messages of the /events WebSocket. Events hold ids only, never a record's content."""

import uuid
from typing import Annotated, Literal

from pydantic import Field, RootModel

from sliprow.schemas import ApiModel


class EventSubscription(ApiModel):
    """The client's first and only message."""

    token: str


class SubscribedEvent(ApiModel):
    """The token was accepted. Events from before this one are not replayed."""

    type: Literal["subscribed"] = "subscribed"


class SpreadsheetChangedEvent(ApiModel):
    type: Literal["spreadsheet_changed"] = "spreadsheet_changed"
    spreadsheet_id: str


class RowsChangedEvent(ApiModel):
    type: Literal["rows_changed"] = "rows_changed"
    target: str


class AccountDeletedEvent(ApiModel):
    type: Literal["account_deleted"] = "account_deleted"


class ExportProgressEvent(ApiModel):
    type: Literal["export_progress"] = "export_progress"
    export_id: uuid.UUID
    status: str
    progress: float


AnyEvent = Annotated[
    SubscribedEvent
    | SpreadsheetChangedEvent
    | RowsChangedEvent
    | AccountDeletedEvent
    | ExportProgressEvent,
    Field(discriminator="type"),
]


class LiveEvent(RootModel[AnyEvent]):
    """Any message from the server."""
