"""From files to fields: the code behind both `POST /extract` and `sliprow extract`."""

import math
from collections.abc import Sequence
from datetime import UTC, datetime

from sliprow.extraction.card import parse_card
from sliprow.extraction.fields import CardFields, DocumentKind, ReceiptFields
from sliprow.extraction.images import decode_image
from sliprow.extraction.ocr.models import OcrModels
from sliprow.extraction.ocr.reader import PageText, read_page
from sliprow.extraction.receipt import parse_receipt

ILLEGIBLE_CONFIDENCE = 0.4


class ExtractionPipeline:
    """Owns one set of models, so it serves one thread at a time."""

    def __init__(self) -> None:
        self._models = OcrModels()

    def extract_fields(
        self,
        files: Sequence[bytes],
        kind: DocumentKind,
        region: str | None = None,
        deadline: float = math.inf,
    ) -> ReceiptFields | CardFields:
        """Raises `ImageError`, or `TimeoutError` once `time.monotonic()` passes `deadline`."""
        pages = [
            read_page(self._models, decode_image(content), page_index, deadline)
            for page_index, content in enumerate(files)
        ]
        return parse_pages(pages, kind, region)


def parse_pages(
    pages: Sequence[PageText], kind: DocumentKind, region: str | None
) -> ReceiptFields | CardFields:
    """Return the fields in `pages`, all flagged if a page is not legible."""
    boxes = [box for page in pages for box in page.boxes]
    fields: ReceiptFields | CardFields
    if kind == "card":
        fields = parse_card(boxes, region)
    else:
        fields = parse_receipt(boxes, region, datetime.now(UTC).date())
    return fields if all(page.is_legible for page in pages) else _flag_all_fields(fields)


def _flag_all_fields(fields: ReceiptFields | CardFields) -> ReceiptFields | CardFields:
    flagged = {
        name: field.model_copy(update={"confidence": min(field.confidence, ILLEGIBLE_CONFIDENCE)})
        for name, field in fields
    }
    return fields.model_copy(update=flagged)
