import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from sliprow.accounts.models import Account
from sliprow.database import Base


class Media(Base):
    """An uploaded image, as a JPEG in the media store under `key`."""

    __tablename__ = "media"

    key: Mapped[str] = mapped_column(primary_key=True)
    # Whoever can read the spreadsheet sees this token, so it is not the key that the API takes.
    link_token: Mapped[str] = mapped_column(unique=True)
    # No cascade: the row is the only record of the stored object, which must be deleted first.
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Account.id), index=True)
    size_bytes: Mapped[int]
    # True once a spreadsheet row links to it. Unsaved images expire.
    is_saved: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
