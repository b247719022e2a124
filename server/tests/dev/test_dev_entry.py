import os
import signal
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest

from dev.background_server import find_free_port
from tests.support.polling import wait_until
from tests.support.processes import is_ready

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


@pytest.fixture
def environment(empty_database_url, tmp_path):
    return {
        "DATABASE_URL": empty_database_url,
        "SLIPROW_API_PORT": str(find_free_port()),
        "SLIPROW_GOOGLE_PORT": str(find_free_port()),
        "SLIPROW_STATE_DIRECTORY": str(tmp_path),
    }


@contextmanager
def start_stack(environment):
    with subprocess.Popen(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.DEVNULL,
        stderr=subprocess.PIPE,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.kill()


def read_errors_until_exit(process):
    """Every child inherits the pipe, so this returns only when all of them have exited."""
    return process.communicate(timeout=TIMEOUT_SECONDS)[1]


def test_ctrl_c_stops_every_process(environment):
    with start_stack(environment) as process:
        wait_until(lambda: is_ready(f"http://localhost:{environment['SLIPROW_API_PORT']}"))

        process.send_signal(signal.SIGINT)

        assert read_errors_until_exit(process) == ""
        assert process.returncode == 0


def test_unreachable_database_is_explained_in_one_line(environment):
    database_url = f"postgresql://sliprow:hunter2@127.0.0.1:{find_free_port()}/sliprow"
    with start_stack(environment | {"DATABASE_URL": database_url}) as process:
        [line] = read_errors_until_exit(process).splitlines()

    assert line.startswith("Cannot connect to PostgreSQL")
    assert "hunter2" not in line


def test_port_in_use_is_explained_in_one_line(environment, smtp_server):
    with start_stack(environment | {"SLIPROW_API_PORT": str(smtp_server.port)}) as process:
        [line] = read_errors_until_exit(process).splitlines()

    assert "SLIPROW_API_PORT" in line
