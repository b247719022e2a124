"""Runs extraction on a fixed number of threads, and refuses what would wait too long."""

import asyncio
import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from queue import SimpleQueue
from threading import Semaphore

from sliprow.errors import ApiError, ErrorCode
from sliprow.extraction.fields import CardFields, DocumentKind, ReceiptFields
from sliprow.extraction.images import ImageError
from sliprow.extraction.pipeline import ExtractionPipeline

TIMEOUT_SECONDS = 30
RETRY_AFTER_SECONDS = 3


class ExtractionPool:
    """Threads are enough: ONNX Runtime, OpenCV and Pillow release the GIL while they compute."""

    def __init__(
        self,
        pipelines: Sequence[ExtractionPipeline],
        queue_size: int,
        timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> None:
        self._timeout_seconds = timeout_seconds
        self._executor = ThreadPoolExecutor(len(pipelines), thread_name_prefix="extraction")
        self._slots = Semaphore(len(pipelines) + queue_size)
        self._idle_pipelines: SimpleQueue[ExtractionPipeline] = SimpleQueue()
        for pipeline in pipelines:
            self._idle_pipelines.put(pipeline)

    async def extract(
        self, files: Sequence[bytes], kind: DocumentKind, region: str | None
    ) -> ReceiptFields | CardFields:
        if not self._slots.acquire(blocking=False):
            message = "Every extraction worker is busy and the queue is full."
            raise ApiError(ErrorCode.EXTRACTION_BUSY, message, RETRY_AFTER_SECONDS)
        deadline = time.monotonic() + self._timeout_seconds
        job = self._executor.submit(self._run_pipeline, files, kind, region, deadline)
        # A job keeps its slot until its thread is free, even if the request has ended.
        job.add_done_callback(lambda _: self._slots.release())
        try:
            return await asyncio.wait_for(asyncio.wrap_future(job), self._timeout_seconds)
        except TimeoutError as error:
            message = f"Extraction took longer than {self._timeout_seconds} seconds."
            raise ApiError(ErrorCode.EXTRACTION_TIMEOUT, message) from error
        except ImageError as error:
            raise ApiError(ErrorCode(error.code), str(error)) from error

    def _run_pipeline(
        self, files: Sequence[bytes], kind: DocumentKind, region: str | None, deadline: float
    ) -> ReceiptFields | CardFields:
        pipeline = self._idle_pipelines.get()
        try:
            return pipeline.extract_fields(files, kind, region, deadline)
        finally:
            self._idle_pipelines.put(pipeline)
