import pytest

from dev.settings import build_broker_url
from tests.jobs.worker_contract import WorkerContract


class TestWorkerOnPostgresql(WorkerContract):
    @pytest.fixture(scope="class")
    @classmethod
    def broker_url(cls, database_url):
        return build_broker_url(database_url)
