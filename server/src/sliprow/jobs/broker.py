"""The Celery app, and the message that tells a worker to run a pending job."""

import uuid

import structlog
from celery import Celery
from sqlalchemy import event
from sqlalchemy.orm import Session, sessionmaker

from sliprow.settings import Settings

RUN_JOB_TASK = "sliprow.run_job"
# The key in `Session.info` of the ids of the jobs that the open transaction added.
NEW_JOB_IDS_KEY = "new_job_ids"
BROKER_TIMEOUT_SECONDS = 2
POSTGRESQL_OPTIONS = {"pool_pre_ping": True, "pool_size": 2}
REDIS_OPTIONS = {"socket_connect_timeout": BROKER_TIMEOUT_SECONDS, "socket_timeout": 5}

logger = structlog.get_logger()


def create_celery(settings: Settings) -> Celery:
    broker_url = settings.celery_broker_url.get_secret_value()
    celery = Celery("sliprow", set_as_current=False)
    celery.conf.update(
        broker_url=broker_url,
        broker_transport_options=(
            POSTGRESQL_OPTIONS if broker_url.startswith("sqla+") else REDIS_OPTIONS
        ),
        broker_connection_timeout=BROKER_TIMEOUT_SECONDS,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_publish_retry=False,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
    )
    return celery


def dispatch_job(celery: Celery, job_id: uuid.UUID) -> None:
    """A failure only delays the job, because the worker also polls for due jobs."""
    try:
        with celery.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            celery.send_task(RUN_JOB_TASK, args=[str(job_id)], connection=connection)
    except Exception as error:  # Each Kombu transport raises its own driver's errors.
        logger.warning("job_dispatch_failed", job_id=str(job_id), error_type=type(error).__name__)


def dispatch_jobs_after_commit(session_factory: sessionmaker[Session], celery: Celery) -> None:
    """Send a job's message once its row is visible to the worker."""

    @event.listens_for(session_factory, "after_commit")
    def dispatch_new_jobs(session: Session) -> None:
        for job_id in session.info.pop(NEW_JOB_IDS_KEY, []):
            dispatch_job(celery, job_id)
