import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey, Integer, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sliprow.accounts.models import Account
from sliprow.database import Base
from sliprow.exports.schemas import ExportStatus


class Export(Base):
    """A requested ZIP. Once it is ready, its bytes are in the media store under `object_name`."""

    __tablename__ = "exports"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # No cascade: the row is the only record of the stored object, which must be deleted first.
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Account.id), index=True)
    download_token: Mapped[str] = mapped_column(unique=True)
    start_date: Mapped[date]
    end_date: Mapped[date]
    is_business_only: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]

    status: Mapped[str] = mapped_column(default=ExportStatus.QUEUED)
    progress: Mapped[float] = mapped_column(default=0)
    error_code: Mapped[str | None]
    receipt_count: Mapped[int] = mapped_column(default=0)
    missing_image_count: Mapped[int] = mapped_column(default=0)
    unreadable_rows: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    unreadable_transaction_rows: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)

    @property
    def object_name(self) -> str:
        return f"exports/{self.id}.zip"

    @property
    def file_name(self) -> str:
        scope = "business-receipts" if self.is_business_only else "receipts"
        return f"{scope}-{self.start_date}-to-{self.end_date}.zip"
