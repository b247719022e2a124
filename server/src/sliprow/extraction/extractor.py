"""The interface that the route depends on, and its production implementation's factory."""

from collections.abc import Sequence
from typing import Protocol

from sliprow.extraction.fields import CardFields, DocumentKind, ReceiptFields
from sliprow.settings import Settings


class Extractor(Protocol):
    async def extract(
        self, files: Sequence[bytes], kind: DocumentKind, region: str | None
    ) -> ReceiptFields | CardFields:
        """Read one document from `files`, its photos in order. Raises `ApiError`."""


def create_ocr_extractor(settings: Settings) -> Extractor:
    """Load the models. The imports are local because only an API process needs the OCR stack."""
    from sliprow.extraction.pipeline import ExtractionPipeline
    from sliprow.extraction.pool import ExtractionPool

    return ExtractionPool(
        [ExtractionPipeline() for _ in range(settings.extraction_worker_count)],
        queue_size=settings.extraction_queue_size,
    )
