"""The one email that tells a user that syncing has stopped."""

from sqlalchemy import func, update

from sliprow.accounts.models import Account
from sliprow.context import AppContext
from sliprow.jobs.service import JobName, enqueue_job


def report_access_lost(context: AppContext, account: Account) -> None:
    """Queue the notice, unless one was queued since access last worked.

    It commits in its own transaction, because the caller's is about to roll back.
    """
    with context.session_factory.begin() as session:
        recipient = session.scalar(
            update(Account)
            .where(
                Account.id == account.id,
                Account.access_lost_at.is_(None),
                Account.deletion_requested_at.is_(None),
            )
            .values(access_lost_at=func.now())
            .returning(Account.email)
        )
        if recipient is not None:
            enqueue_job(session, JobName.SEND_MAIL, template="access_lost", recipient=recipient)


def clear_access_lost(account: Account) -> None:
    """Allow another notice. `account` must belong to a session that the caller commits."""
    account.access_lost_at = None
