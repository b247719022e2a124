import uuid
from datetime import datetime
from typing import Literal

from pydantic import ConfigDict

from sliprow.schemas import ApiModel


class UserProfile(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: uuid.UUID
    email: str
    spreadsheet_id: str | None
    created_at: datetime


class AccountDeletion(ApiModel):
    status: Literal["deleting", "deleted"]


class AccountStatus(ApiModel):
    is_deleted: bool
