"""The job that deletes an account. Every step can be repeated after an interruption."""

import uuid

from sqlalchemy import delete

from sliprow.accounts.models import Account, DeletedAccount
from sliprow.auth.credentials import revoke_google_access
from sliprow.context import AppContext
from sliprow.exports.service import delete_account_exports
from sliprow.jobs.service import JobName, enqueue_job
from sliprow.media.models import Media
from sliprow.media.service import delete_matching_media
from sliprow.sheets.purge import clear_account_rows, unlink_account_spreadsheets


def purge_account(context: AppContext, account_id: str, clear_rows: bool) -> None:
    with context.session_factory() as session:
        account = session.get(Account, uuid.UUID(account_id))
    if account is None:
        return

    # Files go first, so that an outage at Google does not keep them.
    delete_matching_media(context, Media.account_id == account.id)
    delete_account_exports(context, account.id)
    are_rows_cleared = clear_rows and clear_account_rows(context, account)
    # Clearing rows needs the grant, so it is the last thing to be removed at Google.
    revoke_google_access(context, account)
    unlink_account_spreadsheets(context, account.id)

    with context.session_factory.begin() as session:
        session.execute(delete(Account).where(Account.id == account.id))
        session.add(DeletedAccount(id=account.id))
        enqueue_job(
            session,
            JobName.SEND_MAIL,
            template="account_deleted",
            recipient=account.email,
            clear_rows=clear_rows,
            are_rows_cleared=are_rows_cleared,
        )
