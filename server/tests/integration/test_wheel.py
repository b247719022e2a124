"""Builds the wheel and installs it in a new virtual environment, which needs a package index."""

import json
import os
import subprocess
import venv
import zipfile
from pathlib import Path

import pytest

from dev.background_server import find_free_port
from dev.database import create_temporary_database
from tests.support.polling import wait_until
from tests.support.processes import PRODUCTION_ENVIRONMENT, is_ready
from tests.support.users import browser

pytestmark = pytest.mark.integration

SERVER_DIRECTORY = Path(__file__).parents[2]
SAMPLE_RECEIPT_PATH = SERVER_DIRECTORY.parent / "dev" / "samples" / "receipt-cafe.jpg"


@pytest.fixture(scope="module")
def bin_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("venv")
    venv.create(directory, with_pip=True)
    return directory / "bin"


@pytest.fixture(scope="module")
def wheel_path(bin_directory, tmp_path_factory):
    directory = tmp_path_factory.mktemp("dist")
    command = [bin_directory / "pip", "wheel", "--quiet", "--no-deps", SERVER_DIRECTORY]
    subprocess.run(command, cwd=directory, check=True)
    return next(directory.glob("*.whl"))


@pytest.fixture(scope="module")
def executable(bin_directory, wheel_path):
    command = [bin_directory / "pip", "install", "--quiet", "--no-compile", wheel_path]
    subprocess.run(command, check=True)
    return bin_directory / "sliprow"


def test_wheel_holds_the_package_and_nothing_else(wheel_path):
    source_directory = SERVER_DIRECTORY / "src"
    expected_names = {
        path.relative_to(source_directory).as_posix()
        for path in source_directory.rglob("*")
        if path.is_file() and path.suffix != ".pyc"
    }

    with zipfile.ZipFile(wheel_path) as wheel:
        names = {name for name in wheel.namelist() if ".dist-info/" not in name}

    assert names == expected_names


def test_installed_command_migrates_and_serves(executable, tmp_path):
    port = find_free_port()
    api_url = f"http://127.0.0.1:{port}"
    with create_temporary_database() as database_url:
        environment = os.environ | PRODUCTION_ENVIRONMENT | {"DATABASE_URL": database_url}
        subprocess.run([executable, "migrate"], env=environment, cwd=tmp_path, check=True)
        command = [executable, "serve", "--port", str(port)]
        with subprocess.Popen(command, env=environment, cwd=tmp_path) as server:
            try:
                wait_until(lambda: is_ready(api_url), timeout_seconds=300)

                assert browser.get(f"{api_url}/privacy").status_code == 200
            finally:
                server.terminate()


def test_installed_command_extracts_a_receipt_without_settings(executable, tmp_path):
    command = [executable, "extract", "--kind", "receipt", SAMPLE_RECEIPT_PATH]

    output = subprocess.check_output(command, env={}, cwd=tmp_path)

    assert json.loads(output)["fields"]["total"]["value"] == "18.40"
