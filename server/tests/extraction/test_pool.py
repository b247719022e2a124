import asyncio
from threading import Event

import pytest

from sliprow.errors import ApiError, ErrorCode
from sliprow.extraction.fields import CardFields
from sliprow.extraction.pool import ExtractionPool

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


class BlockingPipeline:
    def __init__(self):
        self.released = Event()

    def extract_fields(self, files, kind, region, deadline):
        self.released.wait()
        return CardFields()


@pytest.fixture
def blocking_pipeline():
    pipeline = BlockingPipeline()
    yield pipeline
    pipeline.released.set()


def start_extractions(pool, count):
    return [asyncio.create_task(pool.extract([b""], "card", None)) for _ in range(count)]


async def test_refuses_work_past_the_queue_with_a_retry_time(blocking_pipeline):
    *_, overflow = start_extractions(ExtractionPool([blocking_pipeline], queue_size=1), 3)

    with pytest.raises(ApiError) as error:
        await overflow

    assert (error.value.code, error.value.retry_after_seconds) == (ErrorCode.EXTRACTION_BUSY, 3)


async def test_finishes_queued_work(blocking_pipeline):
    extractions = start_extractions(ExtractionPool([blocking_pipeline], queue_size=2), 3)

    blocking_pipeline.released.set()

    assert await asyncio.gather(*extractions) == [CardFields()] * 3


async def test_times_out(blocking_pipeline):
    pool = ExtractionPool([blocking_pipeline], queue_size=0, timeout_seconds=0.01)

    with pytest.raises(ApiError) as error:
        await pool.extract([b""], "card", None)

    assert error.value.code == ErrorCode.EXTRACTION_TIMEOUT


async def test_a_failed_extraction_frees_its_worker(pipeline):
    pool = ExtractionPool([pipeline], queue_size=0)
    codes = []

    for _ in range(2):
        with pytest.raises(ApiError) as error:
            await pool.extract([b"text"], "card", None)
        codes.append(error.value.code)

    assert codes == [ErrorCode.NOT_AN_IMAGE] * 2
