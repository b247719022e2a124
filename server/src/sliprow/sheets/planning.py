"""Decides which cells and rows a write changes. Nothing here calls Google."""

from collections.abc import Mapping
from dataclasses import dataclass

from sliprow.sheets.batch import Batch, RowChange, build_cells
from sliprow.sheets.columns import ID_FIELD
from sliprow.sheets.encoding import RowValues, apply_refund_sign
from sliprow.sheets.layout import Layout, Row
from sliprow.sheets.match_markers import restore_pending_type
from sliprow.sheets.values import Target


@dataclass(frozen=True)
class Snapshot:
    """A tab just before a batch. `rows` has at least the rows of the ids being written."""

    layout: Layout
    rows: dict[int, Row]


def plan_write(snapshot: Snapshot, records: Mapping[str, RowValues], *, can_insert: bool) -> Batch:
    """Update the rows that exist, and insert the others if `can_insert`."""
    layout = snapshot.layout
    batch = Batch(layout)
    row_indexes = layout.find_rows(records)
    for row_id, values in records.items():
        for row_index in row_indexes.get(row_id, []):
            current_values = layout.header.get_values(snapshot.rows[row_index])
            # Skipping equal cells makes a repeated request free, and lets verification tell
            # from a cell's value whether this batch wrote it.
            changes = {
                field: value
                for field, value in adjust_values(layout.target, current_values, values).items()
                if current_values.get(field) != value
            }
            currency = (current_values | values).get("currency")
            if cells := build_cells(layout, changes, currency):
                batch.updates.append(RowChange(row_index, row_id, cells))
        if can_insert and row_id not in row_indexes:
            new_values = adjust_values(layout.target, {}, values) | {ID_FIELD: row_id}
            batch.add_insertion(row_id, build_cells(layout, new_values, values.get("currency")))
    return batch


def adjust_values(target: Target, current_values: RowValues, values: RowValues) -> RowValues:
    if target is not Target.TRANSACTIONS:
        return values
    return apply_refund_sign(current_values, restore_pending_type(current_values, values))


def plan_removal(snapshot: Snapshot, row_ids: set[str]) -> Batch:
    """Delete each row; one that also holds the user's own cells loses only the app's."""
    layout = snapshot.layout
    app_indexes = set(layout.header.column_indexes.values())
    empty_cells = build_cells(layout, dict.fromkeys(layout.header.column_indexes, ""), None)
    batch = Batch(layout)
    for row_id, row_indexes in layout.find_rows(row_ids).items():
        batch.removed_ids.add(row_id)
        for row_index in row_indexes:
            row = snapshot.rows[row_index]
            if any(value != "" for index, value in enumerate(row) if index not in app_indexes):
                batch.updates.append(RowChange(row_index, row_id, empty_cells))
            else:
                batch.deletions.append(RowChange(row_index, row_id))
    return batch
