"""A spreadsheet whose lock is held, and the fence that lets each batch apply at most once.

A batch that timed out can still be applied later, after other writes have moved the rows that it
addresses. So each batch first creates developer metadata (its marker) with an id that the database
holds. Sheets rejects a whole batch whose marker id exists. After an unknown outcome, a batch with
that marker alone settles the matter: either it is rejected, so the original was applied, or it is
accepted, so the original never can be.
"""

import secrets
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from sliprow.errors import ApiError
from sliprow.sheets.cells import Json
from sliprow.sheets.client import ColumnValues, GoogleClient, RowAddress
from sliprow.sheets.google_errors import DuplicateMarkerError, UnknownOutcomeError
from sliprow.sheets.models import SpreadsheetLink, SpreadsheetState
from sliprow.sheets.values import Target

MARKER_KEY = "sliprow"
# Marker ids are consecutive, and each batch deletes the one this far behind its own. At Google's
# quota of 60 writes a minute per user, a marker outlives its batch by over three minutes.
RETAINED_MARKER_COUNT = 200


def generate_marker_id() -> int:
    """Return a start that leaves room to count up within a positive 32-bit integer."""
    return RETAINED_MARKER_COUNT + 1 + secrets.randbelow(2**30)


def build_marker_requests(marker_id: int) -> list[Json]:
    marker = {
        "metadataId": marker_id,
        "metadataKey": MARKER_KEY,
        "location": {"spreadsheet": True},
        "visibility": "PROJECT",
    }
    old_marker = {"metadataId": marker_id - RETAINED_MARKER_COUNT, "metadataKey": MARKER_KEY}
    return [
        {"createDeveloperMetadata": {"developerMetadata": marker}},
        {"deleteDeveloperMetadata": {"dataFilter": {"developerMetadataLookup": old_marker}}},
    ]


@dataclass(frozen=True)
class LockedSpreadsheet:
    """`session` comes from `lock_spreadsheet`."""

    client: GoogleClient
    session: Session
    state: SpreadsheetState

    def get_metadata(self) -> Json:
        return self.client.get_spreadsheet(self.state.id)

    def read_ranges(self, grid_ranges: Sequence[Json]) -> list[ColumnValues]:
        return self.client.read_ranges(self.state.id, grid_ranges)

    def send_batch(
        self, requests: Sequence[Json], returned_row: RowAddress | None = None
    ) -> list[str]:
        """Return once `requests` are applied. Call `settle_last_batch` before the first read.

        The result is the texts of `returned_row`, or empty if the response was lost.
        """
        marker_id = self.state.marker_id
        self.state.is_outcome_unknown = True
        self.session.commit()
        fenced_requests = [*build_marker_requests(marker_id), *requests]
        try:
            texts = self.client.send_batch(self.state.id, fenced_requests, returned_row)
        except UnknownOutcomeError:
            if self.settle_last_batch():
                return []
            raise
        except DuplicateMarkerError:
            # Other metadata has this id, or the database was restored from a backup.
            self._record_outcome(is_applied=False, next_marker_id=generate_marker_id())
            raise
        except ApiError:
            self._record_outcome(is_applied=False, next_marker_id=marker_id)
            raise
        self._record_outcome(is_applied=True, next_marker_id=marker_id + 1)
        return texts

    def settle_last_batch(self) -> bool:
        """Resolve an unknown outcome, if there is one. Return whether that batch was applied."""
        if not self.state.is_outcome_unknown:
            return False
        try:
            self.client.send_batch(self.state.id, build_marker_requests(self.state.marker_id))
            is_applied = False
        except DuplicateMarkerError:
            is_applied = True
        self._record_outcome(is_applied=is_applied, next_marker_id=self.state.marker_id + 1)
        return is_applied

    def report_recreated_tab(self, target: Target) -> None:
        for link in self._get_links():
            link.recreated_targets = sorted({*link.recreated_targets, target})
            link.reported_request_hash = None

    def report_displaced_rows(self, row_ids: Iterable[str]) -> None:
        if new_ids := set(row_ids):
            for link in self._get_links():
                link.displaced_ids = sorted(new_ids.union(link.displaced_ids))
                link.reported_request_hash = None

    def _get_links(self) -> Sequence[SpreadsheetLink]:
        query = select(SpreadsheetLink).where(SpreadsheetLink.spreadsheet_id == self.state.id)
        return self.session.scalars(query).all()

    def _record_outcome(self, *, is_applied: bool, next_marker_id: int) -> None:
        journal_entry = self.state.unverified_batch
        if not is_applied and journal_entry and journal_entry["marker_id"] == self.state.marker_id:
            self.state.unverified_batch = None
        self.state.marker_id = next_marker_id
        self.state.is_outcome_unknown = False
        self.session.commit()
