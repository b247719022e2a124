"""The Celery worker in a process of its own, against fake Google."""

import multiprocessing
import os
import signal
import threading
import warnings
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from multiprocessing.process import BaseProcess

from celery.exceptions import SecurityWarning

from sliprow.context import Dependencies, create_context
from sliprow.google_endpoints import GoogleEndpoints
from sliprow.jobs.worker import run_worker
from sliprow.logs import configure_logging
from sliprow.settings import Settings

CONCURRENCY = 4


@contextmanager
def run_worker_process(settings: Settings, google: GoogleEndpoints) -> Iterator[BaseProcess]:
    process = multiprocessing.get_context("spawn").Process(target=_run, args=(settings, google))
    process.start()
    try:
        yield process
    finally:
        # An interrupted job stays pending, so there is nothing to wait for.
        assert process.pid is not None
        with suppress(ProcessLookupError, PermissionError):
            os.killpg(process.pid, signal.SIGKILL)
        process.kill()
        process.join()


def _run(settings: Settings, google: GoogleEndpoints) -> None:
    # A process group of its own lets one signal stop the worker and its scheduler process.
    os.setsid()
    threading.Thread(target=_stop_when_parent_exits, daemon=True).start()
    # Celery warns about running as root, which is usual in a development container.
    warnings.simplefilter("ignore", SecurityWarning)
    configure_logging("WARNING")
    run_worker(create_context(settings, Dependencies(google=google)), CONCURRENCY)


def _stop_when_parent_exits() -> None:
    parent = multiprocessing.parent_process()
    assert parent is not None
    parent.join()
    os.killpg(os.getpid(), signal.SIGKILL)
