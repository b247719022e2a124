"""Runs pending jobs and schedules their retries."""

import uuid
from datetime import timedelta

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sliprow.context import AppContext
from sliprow.jobs.handlers import HANDLERS
from sliprow.jobs.models import PendingJob
from sliprow.jobs.service import JobName

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(hours=1)
# About one day of retries.
MAX_FAILURE_COUNT = 32
MAX_DISPATCHED_JOBS = 500

logger = structlog.get_logger()


def find_due_job_ids(context: AppContext) -> list[uuid.UUID]:
    """A running job holds its row's lock, so it is left out."""
    query = (
        select(PendingJob.id)
        .where(PendingJob.due_at <= func.now())
        .order_by(PendingJob.due_at)
        .limit(MAX_DISPATCHED_JOBS)
        .with_for_update(skip_locked=True, read=True)
    )
    with context.session_factory() as session:
        return list(session.scalars(query))


def run_job(context: AppContext, job_id: uuid.UUID) -> None:
    """Do nothing if the job is finished, running or not yet due, so messages may repeat.

    If the worker dies, PostgreSQL releases the row's lock and the job is due again.
    """
    query = (
        select(PendingJob)
        .where(PendingJob.id == job_id, PendingJob.due_at <= func.now())
        .with_for_update(skip_locked=True)
    )
    with context.session_factory.begin() as session:
        job = session.scalar(query)
        if job is None:
            return
        with structlog.contextvars.bound_contextvars(job_id=str(job.id), job_name=job.name):
            try:
                HANDLERS[JobName(job.name)](context, **job.arguments)
            except Exception:
                logger.exception("job_failed", failure_count=job.failure_count + 1)
                _schedule_retry(session, job)
            else:
                logger.info("job_finished")
                session.delete(job)


def _schedule_retry(session: Session, job: PendingJob) -> None:
    exponent = min(job.failure_count, MAX_FAILURE_COUNT)
    job.failure_count += 1
    job.due_at = func.clock_timestamp() + min(FIRST_RETRY_DELAY * 2**exponent, MAX_RETRY_DELAY)
    # A purge is retried until it succeeds: the user was promised that it finishes.
    if job.failure_count >= MAX_FAILURE_COUNT and job.name != JobName.PURGE_ACCOUNT:
        logger.error("job_abandoned")
        session.delete(job)
