"""Finishes checking a batch whose request ended between the batch and its verification.

The earlier values are gone with that request, since the database holds no content. So the rows
that the batch may have hit are reported as displaced, and the phone writes them again.
"""

from pydantic import BaseModel
from sqlalchemy import select

from sliprow.errors import ApiError, ErrorCode
from sliprow.sheets.batch import Batch
from sliprow.sheets.columns import ID_FIELD
from sliprow.sheets.google_errors import TabMissingError
from sliprow.sheets.layout import Layout, read_layout
from sliprow.sheets.locked_spreadsheet import LockedSpreadsheet
from sliprow.sheets.models import RowOwner
from sliprow.sheets.values import Target


class JournalEntry(BaseModel):
    marker_id: int
    target: Target
    sheet_id: int
    column_indexes: dict[str, int]
    updated_ids_by_row_index: dict[int, str]
    removed_ids: set[str]


def record_batch(spreadsheet: LockedSpreadsheet, batch: Batch) -> None:
    """Call just before sending a batch that overwrites or deletes."""
    entry = JournalEntry(
        marker_id=spreadsheet.state.marker_id,
        target=batch.layout.target,
        sheet_id=batch.layout.sheet_id,
        column_indexes=batch.layout.header.column_indexes,
        updated_ids_by_row_index={update.row_index: update.row_id for update in batch.updates},
        removed_ids=batch.removed_ids,
    )
    spreadsheet.state.unverified_batch = entry.model_dump(mode="json")


def mark_batch_verified(spreadsheet: LockedSpreadsheet) -> None:
    spreadsheet.state.unverified_batch = None
    spreadsheet.session.commit()


def recover_interrupted_write(spreadsheet: LockedSpreadsheet) -> None:
    """Call before reading anything that a batch will rely on. It is free after a clean write."""
    spreadsheet.settle_last_batch()
    if spreadsheet.state.unverified_batch is None:
        return
    entry = JournalEntry.model_validate(spreadsheet.state.unverified_batch)
    try:
        layout = read_layout(
            spreadsheet.read_ranges, entry.target, entry.sheet_id, entry.column_indexes[ID_FIELD]
        )
    except ApiError as error:
        # An unusable tab must not block the writes to the other tabs.
        if not isinstance(error, TabMissingError) and error.code is not ErrorCode.TAB_CONFLICT:
            raise
        layout = None
    if layout is not None:
        spreadsheet.report_displaced_rows(find_displaced_ids(spreadsheet, entry, layout))
    mark_batch_verified(spreadsheet)


def find_displaced_ids(
    spreadsheet: LockedSpreadsheet, entry: JournalEntry, layout: Layout
) -> set[str]:
    if entry.removed_ids:
        if entry.removed_ids.isdisjoint(layout.id_set):
            return set()
        query = select(RowOwner.row_id).where(
            RowOwner.spreadsheet_id == spreadsheet.state.id, RowOwner.target == entry.target
        )
        return set(spreadsheet.session.scalars(query)) - layout.id_set - entry.removed_ids
    have_columns_moved = layout.header.column_indexes != entry.column_indexes
    return {
        layout.get_id(row_index)
        for row_index, row_id in entry.updated_ids_by_row_index.items()
        if row_index != layout.header.row_index
        and (have_columns_moved or layout.get_id(row_index) != row_id)
    } - {""}
