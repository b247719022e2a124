"""Runs background jobs in the test's own thread, as the worker would."""

from sqlalchemy import func, select, update

from sliprow.jobs.models import PendingJob
from sliprow.jobs.runner import find_due_job_ids, run_job


def run_due_jobs(context):
    """Also runs the jobs that those jobs enqueue. A failed job stays pending."""
    while job_ids := find_due_job_ids(context):
        for job_id in job_ids:
            run_job(context, job_id)


def run_retries(context):
    """Skip the backoff of failed jobs and run them."""
    with context.session_factory.begin() as session:
        session.execute(update(PendingJob).values(due_at=func.now()))
    run_due_jobs(context)


def list_pending_jobs(context):
    with context.session_factory() as session:
        return session.scalars(select(PendingJob)).all()
