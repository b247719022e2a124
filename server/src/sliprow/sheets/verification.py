"""Detects and undoes a batch that hit the wrong cells.

A batch addresses cells by index and has no precondition, so it is misdirected if the user sorts,
inserts or deletes between the read and the batch. Nothing here calls Google.
"""

from dataclasses import dataclass, replace

from sliprow.sheets.batch import Batch, RowChange
from sliprow.sheets.cells import Cell, CellValue, convert_to_text
from sliprow.sheets.columns import COLUMNS
from sliprow.sheets.layout import Layout, Row, get_value
from sliprow.sheets.planning import Snapshot


def is_layout_as_expected(batch: Batch, layout: Layout) -> bool:
    """Whether `layout`, read after `batch`, shows without further reads that it hit its rows."""
    if layout.header.column_indexes != batch.layout.header.column_indexes:
        return False
    if batch.removed_ids:
        return batch.removed_ids.isdisjoint(layout.id_set)
    return all(layout.get_id(update.row_index) == update.row_id for update in batch.updates)


def get_rows_to_inspect(batch: Batch, layout: Layout) -> set[int]:
    """Return the rows that `batch` addressed and the rows that its records are in now."""
    changes = batch.updates + batch.insertions
    current_rows = layout.find_rows(change.row_id for change in changes)
    return {change.row_index for change in changes}.union(*current_rows.values())


def holds_cells(row: Row, cells: dict[int, Cell]) -> bool:
    return all(get_value(row, index) == cell.value for index, cell in cells.items())


@dataclass(frozen=True)
class Repair:
    batch: Batch
    # Rows that were hit and whose earlier values are unknown.
    displaced_ids: set[str]


class Inspection:
    """Compares the snapshots from before and after a batch whose layout was not as expected."""

    def __init__(self, batch: Batch, before: Snapshot, after: Snapshot) -> None:
        self._batch = batch
        self._before = before
        self._after = restore_overwritten_labels(batch, after)
        self._old_rows_by_id = {
            before.layout.get_id(index): row
            for index, row in before.rows.items()
            if before.layout.get_id(index)
        }
        self._kinds_by_index = {
            self._after.layout.header.column_indexes.get(column.field): column.kind
            for column in COLUMNS[batch.layout.target]
        }
        changes = batch.updates + batch.insertions
        self._current_rows = after.layout.find_rows(change.row_id for change in changes)

    def plan_repair(self) -> Repair | None:
        """Return None if the user's edit came after the batch and so did no harm."""
        batch = self._batch
        if self._has_taken_effect():
            return None
        repair = Repair(Batch(self._after.layout), set())
        for update in batch.updates:
            self._restore_cells(update, repair)
        for insertion in batch.insertions:
            if not self._is_stored(insertion) and self._is_at_addressed_cells(insertion):
                repair.batch.deletions.append(insertion)
        if batch.removed_ids:
            self._restore_removed_rows(repair)
        return repair

    def _has_taken_effect(self) -> bool:
        batch = self._batch
        if batch.removed_ids:
            return batch.removed_ids.isdisjoint(self._after.layout.id_set)
        return all(map(self._is_stored, batch.updates + batch.insertions))

    def _is_stored(self, change: RowChange) -> bool:
        """Whether the record's row, wherever it is now, holds the written values."""
        old_indexes = self._before.layout.header.column_indexes
        cells = {
            new_index: change.cells[old_indexes[field]]
            for field, new_index in self._after.layout.header.column_indexes.items()
            if old_indexes.get(field) in change.cells
        }
        rows = self._current_rows.get(change.row_id, [])
        return any(holds_cells(self._after.rows[index], cells) for index in rows)

    def _is_at_addressed_cells(self, change: RowChange) -> bool:
        return holds_cells(self._after.rows.get(change.row_index, ()), change.cells)

    def _restore_cells(self, update: RowChange, repair: Repair) -> None:
        """Put back what `update` overwrote. A wrong value is worse than an empty cell."""
        if not self._is_at_addressed_cells(update):
            return
        hit_id = self._after.layout.get_id(update.row_index)
        old_row = self._old_rows_by_id.get(hit_id)
        if hit_id and old_row is None:
            repair.displaced_ids.add(hit_id)
        cells = self._rebuild_cells(old_row or (), list(update.cells))
        repair.batch.updates.append(RowChange(update.row_index, hit_id, cells))

    def _restore_removed_rows(self, repair: Repair) -> None:
        lost_ids = self._before.layout.id_set - self._after.layout.id_set - self._batch.removed_ids
        column_indexes = list(range(len(self._after.layout.header.labels)))
        for row_id in sorted(lost_ids):
            if row_id in self._old_rows_by_id:
                cells = self._rebuild_cells(self._old_rows_by_id[row_id], column_indexes)
                repair.batch.add_insertion(row_id, cells)
            else:
                repair.displaced_ids.add(row_id)

    def _rebuild_cells(self, old_row: Row, column_indexes: list[int]) -> dict[int, Cell]:
        """Arrange the values of `old_row` in the tab's current column order."""
        old_values = self._before.layout.header.get_values(old_row)
        currency = convert_to_text(old_values.get("currency", ""))
        return {
            index: Cell(
                self._get_old_value(old_row, index), self._kinds_by_index.get(index), currency
            )
            for index in column_indexes
        }

    def _get_old_value(self, old_row: Row, column_index: int) -> CellValue:
        old_header, new_header = self._before.layout.header, self._after.layout.header
        if old_header.column_indexes == new_header.column_indexes:
            return get_value(old_row, column_index)
        label = get_value(new_header.labels, column_index)
        if label == "" or label not in old_header.labels:
            return ""
        return get_value(old_row, old_header.labels.index(str(label)))


def restore_overwritten_labels(batch: Batch, after: Snapshot) -> Snapshot:
    """If an update hit the header row, take the labels from before it."""
    header = after.layout.header
    for update in batch.updates:
        if update.row_index == header.row_index and holds_cells(
            after.rows[header.row_index], update.cells
        ):
            old_header = replace(batch.layout.header, row_index=header.row_index)
            return replace(after, layout=replace(after.layout, header=old_header))
    return after
