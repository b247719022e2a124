"""The function behind each job name. A job can run twice, so each must be repeatable."""

from collections.abc import Callable

from sliprow.accounts.purge import purge_account
from sliprow.exports.job import build_export
from sliprow.jobs.service import JobName
from sliprow.mail.service import send_mail

# Each takes the AppContext, and the job's arguments by keyword.
HANDLERS: dict[JobName, Callable[..., None]] = {
    JobName.BUILD_EXPORT: build_export,
    JobName.PURGE_ACCOUNT: purge_account,
    JobName.SEND_MAIL: send_mail,
}
