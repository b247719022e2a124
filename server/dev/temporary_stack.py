"""Runs `python -m dev` on a database and a state directory that are removed when it stops."""

import os
import runpy
from tempfile import TemporaryDirectory

from dev.database import create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url, TemporaryDirectory() as state_directory:
        os.environ.update(DATABASE_URL=database_url, SLIPROW_STATE_DIRECTORY=state_directory)
        runpy.run_module("dev", run_name="__main__")
