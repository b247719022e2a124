from unittest.mock import Mock

import pytest
from sqlalchemy import update

from dev.background_server import find_free_port
from sliprow.jobs.handlers import HANDLERS
from sliprow.jobs.models import PendingJob
from sliprow.jobs.runner import MAX_FAILURE_COUNT, run_job
from sliprow.jobs.service import JobName, enqueue_job
from tests.support.jobs import list_pending_jobs, run_due_jobs, run_retries


@pytest.fixture
def handler(monkeypatch):
    handler = Mock()
    for name in JobName:
        monkeypatch.setitem(HANDLERS, name, handler)
    return handler


def add_job(context, name=JobName.SEND_MAIL, failure_count=0, **arguments):
    with context.session_factory.begin() as session:
        enqueue_job(session, name, **arguments)
        session.execute(update(PendingJob).values(failure_count=failure_count))
    return list_pending_jobs(context)[0].id


def test_every_job_name_has_a_handler():
    assert HANDLERS.keys() == set(JobName)


def test_repeated_message_runs_the_job_once(context, handler):
    job_id = add_job(context, count=3)

    run_job(context, job_id)
    run_job(context, job_id)

    handler.assert_called_once_with(context, count=3)


def test_message_for_a_running_job_is_ignored(context, handler):
    job_id = add_job(context)
    handler.side_effect = lambda _context: run_job(context, job_id)

    run_job(context, job_id)

    assert handler.call_count == 1


def test_job_of_a_rolled_back_transaction_is_not_recorded(context):
    with context.session_factory() as session:
        enqueue_job(session, JobName.SEND_MAIL)
        session.flush()

    assert list_pending_jobs(context) == []


def test_job_is_recorded_while_the_broker_is_down(context, create_client, handler):
    broker_url = f"redis://127.0.0.1:{find_free_port()}"
    add_job(create_client(celery_broker_url=broker_url).app.state.context)

    run_due_jobs(context)

    assert handler.call_count == 1


def test_failed_job_waits_for_its_retry(context, handler):
    handler.side_effect = OSError
    job_id = add_job(context, failure_count=10)

    run_job(context, job_id)
    run_job(context, job_id)

    assert handler.call_count == 1


def test_failed_job_finishes_on_a_retry(context, handler):
    handler.side_effect = [OSError, None]
    run_job(context, add_job(context))

    run_retries(context)

    assert handler.call_count == 2
    assert list_pending_jobs(context) == []


def test_mail_is_abandoned_after_the_last_failure(context, handler):
    handler.side_effect = OSError

    run_job(context, add_job(context, JobName.SEND_MAIL, MAX_FAILURE_COUNT - 1))

    assert list_pending_jobs(context) == []


def test_purge_is_never_abandoned(context, handler):
    handler.side_effect = OSError

    run_job(context, add_job(context, JobName.PURGE_ACCOUNT, failure_count=10_000))

    assert len(list_pending_jobs(context)) == 1
