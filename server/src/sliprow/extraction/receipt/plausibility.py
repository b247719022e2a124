"""Keeps a page that is not a receipt from giving confident nonsense."""

from sliprow.extraction.fields import REVIEW_THRESHOLD, LineItemsField, ReceiptFields, TextField
from sliprow.extraction.receipt.rows import list_entries
from sliprow.extraction.receipt.sections import Sections

MAX_CONFIDENCE_WITHOUT_SUMS = 0.5


def limit_to_evidence(fields: ReceiptFields, sections: Sections) -> ReceiptFields:
    """Flag every field unless the page has a labelled amount; without prices, drop the amounts.

    Any page has a first line, and many have a date or end a line with a postal code.
    """
    rows = sections.rows
    if (
        any(entry.is_clear for entry in list_entries(rows))
        or fields.total.confidence >= REVIEW_THRESHOLD
    ):
        return fields
    flagged = fields.model_copy(
        update={
            name: field.model_copy(update={"confidence": MAX_CONFIDENCE_WITHOUT_SUMS})
            for name, field in fields
            if field.confidence > MAX_CONFIDENCE_WITHOUT_SUMS
        }
    )
    if any(row.is_priced for row in rows):
        return flagged
    return flagged.model_copy(update={"total": TextField(), "items": LineItemsField()})
