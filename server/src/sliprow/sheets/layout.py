"""Finds a tab's header row, columns and rows, wherever the user has moved them."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import zip_longest

from sliprow.errors import TabConflictError
from sliprow.sheets.cells import CellValue, Json, convert_to_text
from sliprow.sheets.client import ColumnValues
from sliprow.sheets.columns import COLUMNS, ID_FIELD
from sliprow.sheets.encoding import RowValues
from sliprow.sheets.google_errors import ConcurrentEditError, OutOfGridError
from sliprow.sheets.values import Target

# A title, notes and blank rows may precede the header.
TOP_ROW_COUNT = 20

Row = Sequence[CellValue]
RangeReader = Callable[[Sequence[Json]], list[ColumnValues]]


@dataclass(frozen=True)
class Header:
    row_index: int
    labels: list[str]
    # By field. A column that the user deleted is absent.
    column_indexes: dict[str, int]

    def matches(self, row: Row) -> bool:
        """Whether `row` has the app's headers in the same columns."""
        return all(
            normalize_label(get_value(row, index)) == self.labels[index]
            for index in self.column_indexes.values()
        )

    def find_renamed_columns(self, last_indexes: Mapping[str, int]) -> dict[str, int]:
        """Return the absent fields whose column is still there, under another label.

        `last_indexes` is where each field was last seen. Once a column has moved, positions no
        longer tell a renamed column from the user's own.
        """
        if any(last_indexes[field] != index for field, index in self.column_indexes.items()):
            return {}
        return {
            field: index
            for field, index in last_indexes.items()
            if field not in self.column_indexes and get_value(self.labels, index)
        }

    def get_values(self, row: Row) -> RowValues:
        return {field: get_value(row, index) for field, index in self.column_indexes.items()}


@dataclass(frozen=True)
class Layout:
    target: Target
    sheet_id: int
    header: Header
    # The id column down to its last value, with the header's own cell.
    ids: list[str]

    @cached_property
    def id_set(self) -> set[str]:
        return set(self.ids) - {""}

    def get_id(self, row_index: int) -> str:
        return self.ids[row_index] if row_index < len(self.ids) else ""

    def find_rows(self, row_ids: Iterable[str]) -> dict[str, list[int]]:
        """Map each of `row_ids` that is present to its row indexes: users also copy rows."""
        expected_ids = set(row_ids)
        row_indexes: dict[str, list[int]] = {}
        for index, row_id in enumerate(self.ids):
            if row_id in expected_ids and index != self.header.row_index:
                row_indexes.setdefault(row_id, []).append(index)
        return row_indexes


def get_value(row: Row, column_index: int) -> CellValue:
    return row[column_index] if column_index < len(row) else ""


def transpose_columns(columns: ColumnValues) -> list[Row]:
    return list(zip_longest(*columns, fillvalue=""))


def group_consecutive(indexes: Iterable[int]) -> list[range]:
    runs: list[range] = []
    for index in sorted(set(indexes)):
        if runs and runs[-1].stop == index:
            runs[-1] = range(runs[-1].start, index + 1)
        else:
            runs.append(range(index, index + 1))
    return runs


def build_row_range(sheet_id: int, rows: range) -> Json:
    return {"sheetId": sheet_id, "startRowIndex": rows.start, "endRowIndex": rows.stop}


def normalize_label(label: CellValue) -> str:
    return "".join(str(label).split()).casefold()


def find_columns(target: Target, labels: list[str]) -> dict[str, int]:
    """Of several columns with one header, ours is the first that follows our previous column."""
    column_indexes = {}
    previous_index = -1
    for column in COLUMNS[target]:
        header = normalize_label(column.header)
        if indexes := [index for index, label in enumerate(labels) if label == header]:
            later_indexes = [index for index in indexes if index > previous_index]
            column_indexes[column.field] = previous_index = (later_indexes or indexes)[0]
    return column_indexes


def find_header(target: Target, rows: Sequence[Row], first_row_index: int = 0) -> Header | None:
    """Return the row with the most of the target's headers, if one has at least two."""
    headers = []
    for row_index, row in enumerate(rows, first_row_index):
        labels = [normalize_label(value) for value in row]
        column_indexes = find_columns(target, labels)
        if len(column_indexes) >= 2:
            headers.append(Header(row_index, labels, column_indexes))
    return max(headers, key=lambda header: len(header.column_indexes), default=None)


def read_layout(
    read_ranges: RangeReader, target: Target, sheet_id: int, expected_id_index: int
) -> Layout | None:
    """Return None for a tab without a header row. One call, unless the id column has moved."""
    try:
        header, ids = read_header_and_ids(read_ranges, target, sheet_id, expected_id_index)
    except OutOfGridError:
        expected_id_index = 0
        header, ids = read_header_and_ids(read_ranges, target, sheet_id, expected_id_index)
    if header is None:
        return None
    if ID_FIELD not in header.column_indexes:
        message = f"The {target} tab has no {COLUMNS[target][0].header} column."
        raise TabConflictError(target, message)
    id_index = header.column_indexes[ID_FIELD]
    if id_index != expected_id_index:
        header, ids = read_header_and_ids(read_ranges, target, sheet_id, id_index)
        if header is None or header.column_indexes.get(ID_FIELD) != id_index:
            raise ConcurrentEditError
    return Layout(target, sheet_id, header, ids)


def read_header_and_ids(
    read_ranges: RangeReader, target: Target, sheet_id: int, id_index: int
) -> tuple[Header | None, list[str]]:
    id_range = {"sheetId": sheet_id, "startColumnIndex": id_index, "endColumnIndex": id_index + 1}
    top_columns, id_columns = read_ranges(
        [build_row_range(sheet_id, range(TOP_ROW_COUNT)), id_range]
    )
    ids = [convert_to_text(value) for column in id_columns for value in column]
    header = find_header(target, transpose_columns(top_columns))
    id_header = COLUMNS[target][0].header
    if header is None and id_header in ids:
        # A sort of an unfrozen tab leaves the header among the records.
        row_index = ids.index(id_header)
        header_row = read_rows(read_ranges, sheet_id, [row_index])[row_index]
        header = find_header(target, [header_row], row_index)
    return header, ids


def read_rows(
    read_ranges: RangeReader, sheet_id: int, row_indexes: Iterable[int]
) -> dict[int, Row]:
    """Read whole rows in one call."""
    runs = group_consecutive(row_indexes)
    blocks = read_ranges([build_row_range(sheet_id, run) for run in runs])
    rows: dict[int, Row] = {}
    for run, columns in zip(runs, blocks, strict=True):
        rows |= dict.fromkeys(run, ())
        rows |= dict(enumerate(transpose_columns(columns), run.start))
    return rows
