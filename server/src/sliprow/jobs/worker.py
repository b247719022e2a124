"""The Celery worker: its tasks, its schedule and its start."""

import uuid

from celery import signals
from celery.schedules import crontab

from sliprow.context import AppContext
from sliprow.jobs.broker import RUN_JOB_TASK, dispatch_job
from sliprow.jobs.cleanup import delete_expired_data
from sliprow.jobs.runner import find_due_job_ids, run_job

DISPATCH_INTERVAL_SECONDS = 10


def register_tasks(context: AppContext) -> None:
    celery = context.celery

    @celery.task(name=RUN_JOB_TASK, shared=False)
    def run_job_task(job_id: str) -> None:
        run_job(context, uuid.UUID(job_id))

    @celery.task(name="sliprow.dispatch_due_jobs", shared=False)
    def dispatch_due_jobs_task() -> None:
        """Sends the messages of retries, and again those that the broker lost."""
        for job_id in find_due_job_ids(context):
            dispatch_job(celery, job_id)

    @celery.task(
        name="sliprow.delete_expired_data",
        shared=False,
        autoretry_for=(Exception,),
        retry_backoff=30,
        max_retries=3,
    )
    def delete_expired_data_task() -> None:
        delete_expired_data(context)

    celery.add_periodic_task(DISPATCH_INTERVAL_SECONDS, dispatch_due_jobs_task.s())
    celery.add_periodic_task(crontab(minute="0"), delete_expired_data_task.s())


def run_worker(context: AppContext, concurrency: int) -> None:
    """On SIGTERM, finish the running jobs and exit.

    Every worker runs the schedule too. That is safe, because the periodic tasks are repeatable.
    """
    register_tasks(context)
    signals.setup_logging.connect(_keep_logging_configuration)
    context.celery.worker_main(
        [
            "--quiet",
            "worker",
            "--pool=threads",
            f"--concurrency={concurrency}",
            "--beat",
            # The default scheduler writes its state to a file.
            "--scheduler=celery.beat:Scheduler",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
    )


def _keep_logging_configuration(**_arguments: object) -> None:
    """Celery replaces the root logger's handlers unless `setup_logging` has a receiver."""
