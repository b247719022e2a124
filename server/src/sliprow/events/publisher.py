"""Publishes events to every API process through PostgreSQL's NOTIFY."""

import uuid

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sliprow.events.schemas import AnyEvent

CHANNEL = "sliprow_events"


class Notification(BaseModel):
    account_id: uuid.UUID
    excluded_session_id: uuid.UUID | None
    event: AnyEvent


def publish_event(
    session: Session,
    account_id: uuid.UUID,
    event: AnyEvent,
    excluded_session_id: uuid.UUID | None = None,
) -> None:
    """Deliver `event` to the account's open sockets when `session` commits."""
    notification = Notification(
        account_id=account_id, excluded_session_id=excluded_session_id, event=event
    )
    session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))
