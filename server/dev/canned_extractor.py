"""Stand-ins for the OCR extractor: one with fixed fields, and one that always fails."""

from collections.abc import Sequence

from sliprow.errors import ApiError, ErrorCode
from sliprow.extraction.fields import (
    BoundingBox,
    CardFields,
    DocumentKind,
    LineItem,
    LineItemsField,
    ReceiptFields,
    TextField,
    TextListField,
)


def _create_box(x: float, y: float, width: float, height: float) -> BoundingBox:
    return BoundingBox(page_index=0, x=x, y=y, width=width, height=height)


# The values and boxes are those of dev/samples/receipt-cafe.jpg and card-architect.jpg. One field
# of each is below the review threshold, so that Review shows its "Check this" state.
CANNED_RECEIPT = ReceiptFields(
    merchant=TextField(
        value="Juniper Lane Cafe",
        confidence=0.95,
        bounding_box=_create_box(0.2, 0.14, 0.59, 0.06),
    ),
    date=TextField(
        value="2027-01-08",
        confidence=0.5,
        bounding_box=_create_box(0.16, 0.32, 0.23, 0.04),
        alternatives=["2027-01-03"],
    ),
    total=TextField(
        value="18.40", confidence=0.98, bounding_box=_create_box(0.67, 0.61, 0.18, 0.05)
    ),
    currency=TextField(value="USD", confidence=0.95),
    tax=TextField(value="1.40", confidence=0.95, bounding_box=_create_box(0.76, 0.58, 0.09, 0.03)),
    payment_method=TextField(
        value="card", confidence=0.95, bounding_box=_create_box(0.17, 0.69, 0.26, 0.04)
    ),
    items=LineItemsField(
        value=[
            LineItem(name="Flat White", qty=2, amount="9.00"),
            LineItem(name="Almond Croissant", amount="4.25"),
            LineItem(name="Scone", amount="3.75"),
        ],
        confidence=0.95,
        bounding_box=_create_box(0.16, 0.41, 0.68, 0.12),
    ),
)

CANNED_CARD = CardFields(
    full_name=TextField(
        value="Maya Okafor", confidence=0.95, bounding_box=_create_box(0.17, 0.37, 0.31, 0.1)
    ),
    company=TextField(
        value="Northlight Architects",
        confidence=0.5,
        bounding_box=_create_box(0.24, 0.22, 0.31, 0.08),
        alternatives=["Northlight"],
    ),
    title=TextField(
        value="Principal Architect",
        confidence=0.9,
        bounding_box=_create_box(0.17, 0.46, 0.21, 0.06),
    ),
    phones=TextListField(
        value=["+14155550134"], confidence=0.95, bounding_box=_create_box(0.16, 0.6, 0.18, 0.05)
    ),
    emails=TextListField(
        value=["maya@northlight.example"],
        confidence=0.95,
        bounding_box=_create_box(0.16, 0.7, 0.26, 0.06),
    ),
    address=TextField(
        value="210 Harbor Street, Suite 4, San Francisco, CA 94107",
        confidence=0.9,
        bounding_box=_create_box(0.55, 0.62, 0.27, 0.11),
    ),
    website=TextField(
        value="www.northlight.example",
        confidence=0.95,
        bounding_box=_create_box(0.55, 0.72, 0.24, 0.06),
    ),
)


class CannedExtractor:
    async def extract(
        self, files: Sequence[bytes], kind: DocumentKind, region: str | None
    ) -> ReceiptFields | CardFields:
        return CANNED_RECEIPT if kind == "receipt" else CANNED_CARD


class FailingExtractor:
    async def extract(
        self, files: Sequence[bytes], kind: DocumentKind, region: str | None
    ) -> ReceiptFields | CardFields:
        raise ApiError(ErrorCode.INTERNAL_ERROR, "Extraction is set to fail for this test login.")
