import uuid
from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from sliprow.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # The ID token's `sub`. Unlike the email address, it never changes.
    google_subject: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    spreadsheet_id: Mapped[str | None]

    encrypted_refresh_token: Mapped[str]
    encrypted_access_token: Mapped[str | None]
    access_token_expires_at: Mapped[datetime | None]

    access_lost_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]


class DeletedAccount(Base):
    """The random id of a purged account.

    A phone erases its records on `account_deleted`, so that code needs positive evidence: an
    account that is merely absent, as after a restore from an old backup, is unauthenticated.
    """

    __tablename__ = "deleted_accounts"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    deleted_at: Mapped[datetime] = mapped_column(server_default=func.now())
