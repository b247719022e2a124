"""Tracks the empty cells of a restored column, which would otherwise read as cleared."""

from collections.abc import Collection, Mapping

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sliprow.sheets.layout import Layout
from sliprow.sheets.models import MissingCell
from sliprow.sheets.schemas import MAX_ID_LENGTH
from sliprow.sheets.values import Target


def add_missing_cells(
    session: Session, spreadsheet_id: str, layout: Layout, fields: Collection[str]
) -> None:
    """Call before the batch that restores `fields`, so that no read finds the cells untracked."""
    cells = [
        {"spreadsheet_id": spreadsheet_id, "target": layout.target, "row_id": id_, "field": field}
        for id_ in layout.ids[layout.header.row_index + 1 :]
        if 0 < len(id_) <= MAX_ID_LENGTH
        for field in fields
    ]
    if cells:
        session.execute(insert(MissingCell).on_conflict_do_nothing(), cells)


def load_missing_fields(
    session: Session, spreadsheet_id: str, target: Target
) -> dict[str, set[str]]:
    """Return the fields of the tracked cells, by row id."""
    query = select(MissingCell).filter_by(spreadsheet_id=spreadsheet_id, target=target)
    fields_by_id: dict[str, set[str]] = {}
    for cell in session.scalars(query):
        fields_by_id.setdefault(cell.row_id, set()).add(cell.field)
    return fields_by_id


def delete_missing_cells(
    session: Session,
    spreadsheet_id: str,
    target: Target,
    fields_by_id: Mapping[str, Collection[str]],
) -> None:
    """Stop tracking the cells in `fields_by_id`. From then on an empty one reads as cleared."""
    key = {"spreadsheet_id": spreadsheet_id, "target": target}
    tracked_cells = session.execute(
        select(MissingCell.row_id, MissingCell.field)
        .filter_by(**key)
        .where(MissingCell.row_id.in_(fields_by_id))
        .order_by(MissingCell.row_id, MissingCell.field)
    )
    for row_id, field in tracked_cells.all():
        if field in fields_by_id[row_id]:
            session.execute(delete(MissingCell).filter_by(**key, row_id=row_id, field=field))
