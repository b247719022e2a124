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
        bounding_box=_create_box(0.2, 0.126, 0.573, 0.072),
    ),
    date=TextField(
        value="2027-01-08",
        confidence=0.5,
        bounding_box=_create_box(0.146, 0.325, 0.245, 0.04),
        alternatives=["2027-01-03"],
    ),
    total=TextField(
        value="18.40", confidence=0.98, bounding_box=_create_box(0.679, 0.638, 0.179, 0.053)
    ),
    currency=TextField(value="USD", confidence=0.95),
    tax=TextField(
        value="1.40", confidence=0.95, bounding_box=_create_box(0.755, 0.6, 0.098, 0.036)
    ),
    payment_method=TextField(
        value="card", confidence=0.95, bounding_box=_create_box(0.156, 0.718, 0.27, 0.04)
    ),
    items=LineItemsField(
        value=[
            LineItem(name="Flat White", qty=2, amount="9.00"),
            LineItem(name="Almond Croissant", amount="4.25"),
            LineItem(name="Scone", amount="3.75"),
        ],
        confidence=0.95,
        bounding_box=_create_box(0.149, 0.422, 0.698, 0.124),
    ),
)

CANNED_CARD = CardFields(
    full_name=TextField(
        value="Maya Okafor", confidence=0.95, bounding_box=_create_box(0.16, 0.377, 0.305, 0.098)
    ),
    company=TextField(
        value="Northlight Architects",
        confidence=0.5,
        bounding_box=_create_box(0.232, 0.229, 0.302, 0.072),
        alternatives=["Northlight"],
    ),
    title=TextField(
        value="Principal Architect",
        confidence=0.9,
        bounding_box=_create_box(0.16, 0.463, 0.212, 0.06),
    ),
    phones=TextListField(
        value=["+14155550134"], confidence=0.95, bounding_box=_create_box(0.154, 0.596, 0.185, 0.06)
    ),
    emails=TextListField(
        value=["maya@northlight.example"],
        confidence=0.95,
        bounding_box=_create_box(0.152, 0.701, 0.262, 0.055),
    ),
    address=TextField(
        value="210 Harbor Street, Suite 4, San Francisco, CA 94107",
        confidence=0.9,
        bounding_box=_create_box(0.546, 0.619, 0.263, 0.107),
    ),
    website=TextField(
        value="www.northlight.example",
        confidence=0.95,
        bounding_box=_create_box(0.544, 0.721, 0.238, 0.055),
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
