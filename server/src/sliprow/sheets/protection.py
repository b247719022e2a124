"""Finds the records of a rejected batch that touch a protected range."""

from sliprow.sheets.batch import Batch, RowChange
from sliprow.sheets.cells import Json


def find_protected_ids(metadata: Json, batch: Batch) -> set[str]:
    """If the ranges do not explain the rejection, return every id, so that the write ends."""
    protections = [
        protection
        for sheet in metadata["sheets"]
        if sheet["properties"].get("sheetId", 0) == batch.layout.sheet_id
        for protection in sheet.get("protectedRanges", [])
        if not (protection.get("requestingUserCanEdit") or protection.get("warningOnly"))
    ]
    changes = batch.updates + batch.insertions + batch.deletions
    protected_ids = {
        change.row_id
        for change in changes
        if any(is_change_blocked(change, protection, batch) for protection in protections)
    }
    return protected_ids or {change.row_id for change in changes}


def is_change_blocked(change: RowChange, protection: Json, batch: Batch) -> bool:
    # A deletion has no cells and affects every column.
    column_indexes = change.cells or range(len(batch.layout.header.labels))
    return any(
        contains_cell(protection.get("range", {}), change.row_index, column_index)
        and not any(
            contains_cell(exception, change.row_index, column_index)
            for exception in protection.get("unprotectedRanges", [])
        )
        for column_index in column_indexes
    )


def contains_cell(grid_range: Json, row_index: int, column_index: int) -> bool:
    return all(
        grid_range.get(f"start{axis}Index", 0)
        <= index
        < grid_range.get(f"end{axis}Index", index + 1)
        for axis, index in (("Row", row_index), ("Column", column_index))
    )
