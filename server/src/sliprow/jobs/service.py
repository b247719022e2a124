"""Queues background work in the caller's transaction."""

import uuid
from enum import StrEnum

from pydantic import JsonValue
from sqlalchemy.orm import Session

from sliprow.jobs.broker import NEW_JOB_IDS_KEY
from sliprow.jobs.models import PendingJob


class JobName(StrEnum):
    """`sliprow.jobs.handlers` maps each name to its function."""

    BUILD_EXPORT = "build_export"
    PURGE_ACCOUNT = "purge_account"
    SEND_MAIL = "send_mail"


def enqueue_job(session: Session, name: JobName, **arguments: JsonValue) -> None:
    """The job runs at least once if `session` commits, and never if it rolls back."""
    job = PendingJob(id=uuid.uuid4(), name=name, arguments=arguments)
    session.add(job)
    session.info.setdefault(NEW_JOB_IDS_KEY, []).append(job.id)
