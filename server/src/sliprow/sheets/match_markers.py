"""The match markers that the app's `match-markers.ts` writes into a transaction's SourceIds."""

import re

from sliprow.schemas import ApiModel
from sliprow.sheets.encoding import RowValues
from sliprow.sheets.values import TransactionType, TransactionValues

MARKER_PREFIXES = ("pending:", "separate:", "excluded:")
PENDING_MARKER_PATTERN = re.compile(rf"pending:(?P<type>{'|'.join(TransactionType)}):")
EXCLUDED_MARKER = "excluded:user"


def remove_match_markers(values: ApiModel) -> ApiModel:
    """For app version 1.0.0, which takes a marker for a message id."""
    if not isinstance(values, TransactionValues):
        return values
    source_ids = [id_ for id_ in values.source_ids if not id_.startswith(MARKER_PREFIXES)]
    return values.model_copy(update={"source_ids": source_ids})


def restore_pending_type(current_values: RowValues, changes: RowValues) -> RowValues:
    """Add the receipt's own type to `changes` that remove its pending marker and omit the type.

    Such a phone has not read the marker, and would leave an `excluded` that the user never chose.
    """
    marker = PENDING_MARKER_PATTERN.search(str(current_values.get("source_ids", "")))
    is_excluded = current_values.get("type") == TransactionType.EXCLUDED
    if not marker or not is_excluded or "source_ids" not in changes:
        return changes
    source_ids = str(changes["source_ids"])
    if PENDING_MARKER_PATTERN.search(source_ids) or EXCLUDED_MARKER in source_ids:
        return changes
    return {"type": marker["type"], **changes}
