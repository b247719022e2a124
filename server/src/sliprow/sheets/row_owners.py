"""Records which account appended which row id."""

import uuid
from collections.abc import Collection

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from sliprow.sheets.locked_spreadsheet import LockedSpreadsheet
from sliprow.sheets.models import RowOwner
from sliprow.sheets.values import Target


def add_row_owners(
    spreadsheet: LockedSpreadsheet, account_id: uuid.UUID, target: Target, row_ids: Collection[str]
) -> None:
    """Call before the batch, so that a row that lands after a crash has an owner too."""
    if not row_ids:
        return
    owner = {"spreadsheet_id": spreadsheet.state.id, "target": target, "account_id": account_id}
    spreadsheet.session.execute(
        insert(RowOwner).on_conflict_do_nothing(), [owner | {"row_id": id_} for id_ in row_ids]
    )


def delete_row_owners(
    spreadsheet: LockedSpreadsheet, target: Target, row_ids: Collection[str]
) -> None:
    spreadsheet.session.execute(
        delete(RowOwner).where(
            RowOwner.spreadsheet_id == spreadsheet.state.id,
            RowOwner.target == target,
            RowOwner.row_id.in_(row_ids),
        )
    )
