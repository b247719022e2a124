import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sliprow.accounts.models import Account
from sliprow.database import Base


class UserSession(Base):
    """One signed-in phone. Deleting the row revokes every token issued for it."""

    __tablename__ = "user_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    account_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)


class SignInAttempt(Base):
    """A consent URL that was issued and whose code has not been redeemed."""

    __tablename__ = "sign_in_attempts"

    state: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    redirect_uri: Mapped[str]
    expires_at: Mapped[datetime]
