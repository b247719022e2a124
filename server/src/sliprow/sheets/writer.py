"""The write procedure: read the layout, send one fenced batch, read again, repair if need be."""

import json
from collections.abc import Callable, Collection, Iterator, Mapping
from dataclasses import dataclass, field, replace

from sliprow.errors import ApiError, ErrorCode
from sliprow.sheets.batch import Batch
from sliprow.sheets.cells import convert_to_text
from sliprow.sheets.client import RowAddress
from sliprow.sheets.columns import COLUMNS, ID_FIELD
from sliprow.sheets.encoding import RowValues
from sliprow.sheets.google_errors import ConcurrentEditError, TabMissingError
from sliprow.sheets.headers import add_missing_columns, load_layout
from sliprow.sheets.journal import mark_batch_verified, record_batch, recover_interrupted_write
from sliprow.sheets.layout import Layout, Row, get_value, read_rows
from sliprow.sheets.locked_spreadsheet import LockedSpreadsheet
from sliprow.sheets.missing_cells import delete_missing_cells
from sliprow.sheets.planning import Snapshot, plan_removal, plan_write
from sliprow.sheets.protection import find_protected_ids
from sliprow.sheets.tabs import ensure_tabs
from sliprow.sheets.values import Target
from sliprow.sheets.verification import Inspection, get_rows_to_inspect, is_layout_as_expected

MAX_ATTEMPT_COUNT = 5
# Up to this size the whole tab is read before an update or a removal, in the same call as the
# target rows, so that any row that a misdirected batch hits can be restored.
MAX_FULL_SNAPSHOT_ROW_COUNT = 1000
# Google asks for requests under 2 MB. The overhead covers a cell's format and its own request.
MAX_BATCH_BYTES = 1_900_000
CELL_OVERHEAD_BYTES = 250

Planner = Callable[[Snapshot, set[str]], Batch]


@dataclass
class WriteOutcome:
    # One-based, for the ids that are in the tab afterwards.
    row_numbers: dict[str, int] = field(default_factory=dict)
    protected_ids: set[str] = field(default_factory=set)


class TabWriter:
    """Serves one request. Every method may be repeated safely after any failure."""

    def __init__(self, spreadsheet: LockedSpreadsheet, target: Target) -> None:
        self._spreadsheet = spreadsheet
        self._target = target
        self._outcome = WriteOutcome()

    def write_rows(self, records: Mapping[str, RowValues], *, can_insert: bool) -> WriteOutcome:
        def plan(snapshot: Snapshot, row_ids: set[str]) -> Batch:
            selected = {row_id: values for row_id, values in records.items() if row_id in row_ids}
            return plan_write(snapshot, selected, can_insert=can_insert)

        for row_ids in split_by_size(records):
            self._apply_with_retries(row_ids, plan, can_create=True)
        self._untrack_cells({row_id: records[row_id] for row_id in self._outcome.row_numbers})
        return self._outcome

    def remove_rows(self, row_ids: Collection[str]) -> WriteOutcome:
        self._apply_with_retries(set(row_ids), plan_removal, can_create=False)
        fields = [column.field for column in COLUMNS[self._target]]
        self._untrack_cells(dict.fromkeys(set(row_ids) - self._outcome.protected_ids, fields))
        return self._outcome

    def _untrack_cells(self, fields_by_id: Mapping[str, Collection[str]]) -> None:
        spreadsheet = self._spreadsheet
        delete_missing_cells(spreadsheet.session, spreadsheet.state.id, self._target, fields_by_id)

    def _apply_with_retries(self, row_ids: set[str], plan: Planner, *, can_create: bool) -> None:
        is_tab_missing = self._target not in self._spreadsheet.state.tabs
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                recover_interrupted_write(self._spreadsheet)
                if is_tab_missing:
                    metadata = self._spreadsheet.get_metadata()
                    created_targets = [self._target] if can_create else []
                    if self._target not in ensure_tabs(
                        self._spreadsheet, metadata, created_targets
                    ):
                        return
                    is_tab_missing = False
                layout = load_layout(self._spreadsheet, self._target)
                if can_create:
                    layout = add_missing_columns(self._spreadsheet, layout)
                self._apply(layout, row_ids - self._outcome.protected_ids, plan)
            except TabMissingError:
                is_tab_missing = True
            except ConcurrentEditError:
                continue
            else:
                return
        raise ConcurrentEditError

    def _apply(self, layout: Layout, row_ids: set[str], plan: Planner) -> None:
        """Raise ConcurrentEditError if another attempt is needed."""
        before = self._read_snapshot(layout, row_ids)
        batch = plan(before, row_ids)
        if not batch.is_empty:
            header_row = self._send(batch)
            if batch.is_insertion_only and layout.header.matches(header_row):
                # Inserted rows overwrite nothing wherever they land, so only columns matter.
                layout = replace(layout, ids=layout.ids + [row.row_id for row in batch.insertions])
            else:
                layout = self._verify(batch, before)
        for row_id, row_indexes in layout.find_rows(row_ids).items():
            self._outcome.row_numbers[row_id] = row_indexes[0] + 1

    def _read_snapshot(self, layout: Layout, row_ids: set[str]) -> Snapshot:
        row_indexes = {index for indexes in layout.find_rows(row_ids).values() for index in indexes}
        if not row_indexes:
            return Snapshot(layout, {})
        if len(layout.ids) <= MAX_FULL_SNAPSHOT_ROW_COUNT:
            row_indexes.update(range(len(layout.ids)))
        row_indexes.add(layout.header.row_index)
        rows = read_rows(self._spreadsheet.read_ranges, layout.sheet_id, row_indexes)
        id_index = layout.header.column_indexes[ID_FIELD]
        for row_index, row in rows.items():
            if convert_to_text(get_value(row, id_index)) != layout.get_id(row_index):
                raise ConcurrentEditError
        if not layout.header.matches(rows[layout.header.row_index]):
            raise ConcurrentEditError
        return Snapshot(layout, rows)

    def _send(self, batch: Batch) -> Row:
        """For insertions alone, return the header row as the batch found it, which saves a read."""
        header_address = None
        if batch.is_insertion_only:
            header_address = RowAddress(batch.layout.sheet_id, batch.layout.header.row_index)
        else:
            record_batch(self._spreadsheet, batch)
        try:
            return self._spreadsheet.send_batch(batch.build_requests(), header_address)
        except ApiError as error:
            if error.code is not ErrorCode.RANGE_PROTECTED:
                raise
            metadata = self._spreadsheet.get_metadata()
            self._outcome.protected_ids |= find_protected_ids(metadata, batch)
            raise ConcurrentEditError from error

    def _verify(self, batch: Batch, before: Snapshot) -> Layout:
        spreadsheet = self._spreadsheet
        layout = load_layout(spreadsheet, self._target)
        repair = None
        if not is_layout_as_expected(batch, layout):
            row_indexes = get_rows_to_inspect(batch, layout)
            after = Snapshot(
                layout, read_rows(spreadsheet.read_ranges, layout.sheet_id, row_indexes)
            )
            repair = Inspection(batch, before, after).plan_repair()
        if repair is not None:
            spreadsheet.report_displaced_rows(repair.displaced_ids)
            if not repair.batch.is_empty:
                spreadsheet.send_batch(repair.batch.build_requests())
        mark_batch_verified(spreadsheet)
        if repair is not None:
            raise ConcurrentEditError
        return layout


def split_by_size(records: Mapping[str, RowValues]) -> Iterator[set[str]]:
    """Yield groups of ids, each small enough for one request."""
    row_ids: set[str] = set()
    byte_count = 0
    for row_id, values in records.items():
        record_bytes = len(json.dumps([row_id, values])) + CELL_OVERHEAD_BYTES * (len(values) + 1)
        if row_ids and byte_count + record_bytes > MAX_BATCH_BYTES:
            yield row_ids
            row_ids, byte_count = set(), 0
        row_ids.add(row_id)
        byte_count += record_bytes
    if row_ids:
        yield row_ids
