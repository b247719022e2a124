"""Requests and responses of /exports."""

from datetime import date, datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from sliprow.errors import ErrorCode
from sliprow.schemas import ApiModel


class ExportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


class CreateExportRequest(ApiModel):
    start_date: date = Field(alias="from")
    end_date: date = Field(alias="to", description="Inclusive.")
    business_only: bool

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if self.start_date > self.end_date:
            raise ValueError("`from` must not be after `to`")
        return self


class ExportInfo(ApiModel):
    id: UUID
    status: ExportStatus
    progress: float = Field(ge=0, le=1)
    download_url: str | None = Field(description="Unguessable; opens without a session.")
    file_name: str
    expires_at: datetime
    receipt_count: int
    missing_image_count: int = Field(description="Receipts whose ImageLink no longer opens.")
    unreadable_rows: list[int] = Field(description="Receipts rows that the export left out.")
    unreadable_transaction_rows: list[int] = Field(
        description="Transactions rows whose category and business flag the export lacks."
    )
    error_code: ErrorCode | None
