import os

import pytest
from redis import Redis

from tests.jobs.worker_contract import WorkerContract

pytestmark = pytest.mark.integration


class TestWorkerOnRedis(WorkerContract):
    @pytest.fixture(scope="class")
    @classmethod
    def broker_url(cls):
        url = os.environ.get("REDIS_URL", "redis://localhost:6379/15")
        # Without Redis, fail here with its connection error and not later with a timeout.
        with Redis.from_url(url) as redis:
            redis.ping()
        return url
