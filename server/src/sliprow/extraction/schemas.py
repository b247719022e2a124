from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from sliprow.extraction.fields import CardFields, DocumentKind, ReceiptFields
from sliprow.media.schemas import MediaKey
from sliprow.schemas import ApiModel

MAX_ADDITIONAL_KEY_COUNT = 9

Region = Annotated[str, StringConstraints(pattern=r"^(?:[A-Za-z]{2}|[0-9]{3})$", to_upper=True)]


class ExtractionRequest(ApiModel):
    key: MediaKey
    kind: DocumentKind
    region: Region | None = Field(
        default=None, description="The phone's region code. What is printed outranks it."
    )
    additional_keys: list[MediaKey] = Field(
        default=[],
        max_length=MAX_ADDITIONAL_KEY_COUNT,
        description="Further photos of the receipt from top to bottom, or the card's back.",
    )


class ReceiptExtraction(ApiModel):
    kind: Literal["receipt"] = "receipt"
    fields: ReceiptFields


class CardExtraction(ApiModel):
    kind: Literal["card"] = "card"
    fields: CardFields
