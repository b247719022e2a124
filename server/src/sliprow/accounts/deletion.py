"""Starts an account's deletion. `sliprow.accounts.purge` completes it in the worker."""

import uuid

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from sliprow.accounts.models import Account
from sliprow.events.publisher import publish_event
from sliprow.events.schemas import AccountDeletedEvent
from sliprow.jobs.service import JobName, enqueue_job


def request_account_deletion(session: Session, account_id: uuid.UUID, *, clear_rows: bool) -> None:
    """Block the account and queue its purge. A repeated request changes nothing."""
    updated_id = session.scalar(
        update(Account)
        .where(Account.id == account_id, Account.deletion_requested_at.is_(None))
        .values(deletion_requested_at=func.now())
        .returning(Account.id)
    )
    if updated_id is None:
        return
    enqueue_job(session, JobName.PURGE_ACCOUNT, account_id=str(account_id), clear_rows=clear_rows)
    publish_event(session, account_id, AccountDeletedEvent())
