"""Everything that fake Sheets remembers. Only the event loop's thread may change it."""

import time
from collections import Counter, defaultdict, deque
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field

from dev.fake_google.sheets import errors
from dev.fake_google.sheets.errors import GoogleError
from dev.fake_google.sheets.faults import Fault, Operation
from dev.fake_google.sheets.model import Json, Spreadsheet
from sliprow.schemas import ApiModel

QUOTA_WINDOW_SECONDS = 60


class SheetsSettings(ApiModel):
    """Google's quotas are per minute, and count reads and writes apart."""

    latency_seconds: float = 0
    user_quota: int = 60
    project_quota: int = 300


@dataclass
class DelayedCall:
    due_call_count: int
    apply: Callable[[], Json]


@dataclass
class Login:
    faults: list[Fault] = field(default_factory=list)
    call_counts: Counter[Operation] = field(default_factory=Counter)
    processing_seconds: float = 0
    delayed_calls: list[DelayedCall] = field(default_factory=list)

    def apply_due_calls(self) -> None:
        call_count = self.call_counts.total()
        due_calls = [call for call in self.delayed_calls if call.due_call_count <= call_count]
        for call in due_calls:
            self.delayed_calls.remove(call)
            # The caller has gone, so nobody learns that a late call was rejected.
            with suppress(GoogleError):
                call.apply()


class SheetsState:
    def __init__(self) -> None:
        self.settings = SheetsSettings()
        self.spreadsheets: dict[str, Spreadsheet] = {}
        self.logins: defaultdict[str, Login] = defaultdict(Login)
        self._call_times: defaultdict[tuple[str, bool], deque[float]] = defaultdict(deque)

    def open_spreadsheet(self, spreadsheet_id: str, email: str, *, is_write: bool) -> Spreadsheet:
        spreadsheet = self.spreadsheets.get(spreadsheet_id)
        if spreadsheet is None:
            raise GoogleError(404, "Requested entity was not found.")
        if spreadsheet.get_role(email) not in (["writer"] if is_write else ["writer", "reader"]):
            raise GoogleError(403, "The caller does not have permission")
        if spreadsheet.is_excel_file:
            raise GoogleError(
                400,
                "This operation is not supported for this document",
                status="FAILED_PRECONDITION",
            )
        return spreadsheet

    def consume_quota(self, email: str, *, is_write: bool) -> None:
        now = time.monotonic()
        windows = [
            (self._call_times[email, is_write], self.settings.user_quota),
            (self._call_times["project", is_write], self.settings.project_quota),
        ]
        for call_times, quota in windows:
            while call_times and call_times[0] <= now - QUOTA_WINDOW_SECONDS:
                call_times.popleft()
            if len(call_times) >= quota:
                raise GoogleError(*errors.QUOTA_EXCEEDED)
        for call_times, _ in windows:
            call_times.append(now)
