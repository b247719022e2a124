"""What the server remembers about spreadsheets: ids and positions, never a cell's content."""

import uuid
from typing import Any

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, attribute_keyed_dict, mapped_column, relationship

from sliprow.accounts.models import Account
from sliprow.database import Base
from sliprow.sheets.values import Target


class SpreadsheetState(Base):
    """Shared by the accounts that write to one spreadsheet. Change it only under its lock."""

    __tablename__ = "spreadsheets"

    id: Mapped[str] = mapped_column(primary_key=True)
    time_zone: Mapped[str]
    is_trashed: Mapped[bool] = mapped_column(default=False)
    # The marker id of the next batch, or of the last one while its outcome is unknown.
    marker_id: Mapped[int]
    is_outcome_unknown: Mapped[bool] = mapped_column(default=False)
    # A `JournalEntry`: the rows that a batch addressed, until it is known to have hit them.
    unverified_batch: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    tabs: Mapped[dict[str, "TabState"]] = relationship(
        collection_class=attribute_keyed_dict("target"),
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="joined",
    )


class TabState(Base):
    __tablename__ = "spreadsheet_tabs"

    spreadsheet_id: Mapped[str] = mapped_column(
        ForeignKey(SpreadsheetState.id, ondelete="CASCADE"), primary_key=True
    )
    target: Mapped[str] = mapped_column(primary_key=True)
    sheet_id: Mapped[int]
    # Where each field's column was last seen. Every write checks it against the header row.
    column_indexes: Mapped[dict[str, int]] = mapped_column(JSONB)


class SpreadsheetLink(Base):
    """An account that has ever linked a spreadsheet, and what its next response must report."""

    __tablename__ = "spreadsheet_links"

    account_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    spreadsheet_id: Mapped[str] = mapped_column(
        ForeignKey(SpreadsheetState.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    recreated_targets: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    displaced_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Identifies the write whose response last carried the two lists.
    reported_request_hash: Mapped[str | None]

    def take_recreated_targets(self) -> list[Target]:
        """Return the targets that no write has reported, and forget them."""
        if self.reported_request_hash is not None:
            return []
        targets, self.recreated_targets = self.recreated_targets, []
        return [Target(target) for target in targets]

    def acknowledge_reports(self, request_hash: str) -> None:
        """A different request shows that the response arrived; a repeated one, that it was lost."""
        if self.reported_request_hash not in (None, request_hash):
            self.recreated_targets = []
            self.displaced_ids = []
            self.reported_request_hash = None

    def mark_reported(self, request_hash: str) -> None:
        if self.recreated_targets or self.displaced_ids:
            self.reported_request_hash = request_hash


class RowOwner(Base):
    """The account that first appended a row, and whose "Delete all my data" clears it."""

    __tablename__ = "row_owners"
    __table_args__ = (Index(None, "account_id", "spreadsheet_id", "target"),)

    spreadsheet_id: Mapped[str] = mapped_column(
        ForeignKey(SpreadsheetState.id, ondelete="CASCADE"), primary_key=True
    )
    target: Mapped[str] = mapped_column(primary_key=True)
    row_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"))


class MissingCell(Base):
    """A cell of a deleted column that was restored empty, until it is written or filled."""

    __tablename__ = "missing_cells"

    spreadsheet_id: Mapped[str] = mapped_column(
        ForeignKey(SpreadsheetState.id, ondelete="CASCADE"), primary_key=True
    )
    target: Mapped[str] = mapped_column(primary_key=True)
    row_id: Mapped[str] = mapped_column(primary_key=True)
    field: Mapped[str] = mapped_column(primary_key=True)
