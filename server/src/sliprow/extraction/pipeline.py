"""From files to fields: the code behind both `POST /extract` and `sliprow extract`."""

import math
from collections.abc import Sequence
from datetime import UTC, datetime

from sliprow.extraction.card import parse_card
from sliprow.extraction.fields import CardFields, DocumentKind, ReceiptFields
from sliprow.extraction.images import decode_image
from sliprow.extraction.ocr.models import OcrModels
from sliprow.extraction.ocr.reader import read_text_boxes
from sliprow.extraction.receipt import parse_receipt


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
        boxes = [
            box
            for page_index, content in enumerate(files)
            for box in read_text_boxes(self._models, decode_image(content), page_index, deadline)
        ]
        if kind == "card":
            return parse_card(boxes, region)
        return parse_receipt(boxes, region, datetime.now(UTC).date())
