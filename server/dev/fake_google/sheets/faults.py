"""Faults that a test scripts for the next calls of one login."""

from typing import Literal

from pydantic import Field

from dev.fake_google.sheets import errors
from dev.fake_google.sheets.user_edits import UserEdit
from sliprow.schemas import ApiModel

# `get` is spreadsheets.get, `read` a read of values, `write` a batchUpdate, `drive` files.get,
# `search` files.list.
Operation = Literal["create", "get", "read", "write", "drive", "search"]

# These faults refuse a call without applying it.
REFUSALS = {
    "unauthenticated": errors.UNAUTHENTICATED,
    "scope_missing": errors.SCOPE_MISSING,
    "service_disabled": errors.SERVICE_DISABLED,
    "quota": errors.QUOTA_EXCEEDED,
    "internal_error": errors.INTERNAL_ERROR,
    "bad_gateway": errors.BAD_GATEWAY,
    "outage": errors.UNAVAILABLE,
}


class Fault(ApiModel):
    """Beside the refusals, `kind` is one of:

    - `apply_then_drop`: applies the call, then closes the connection.
    - `delayed_apply`: answers 503, and applies the call after `delay_call_count` further calls.
    - `user_edit`: applies `edit` just before the call, which then succeeds.
    """

    kind: Literal[
        "unauthenticated",
        "scope_missing",
        "service_disabled",
        "quota",
        "internal_error",
        "bad_gateway",
        "outage",
        "apply_then_drop",
        "delayed_apply",
        "user_edit",
    ]
    operation: Operation | None = Field(default=None, description="Null matches every call.")
    skip_count: int = Field(default=0, description="Matching calls to let through first.")
    count: int = Field(default=1, description="Matching calls to affect.")
    delay_call_count: int = 0
    edit: UserEdit | None = None


def take_faults(faults: list[Fault], operation: Operation) -> list[Fault]:
    """Count one call against `faults`, and return those that affect it."""
    active_faults = []
    for fault in faults:
        if fault.operation not in (None, operation):
            continue
        if fault.skip_count:
            fault.skip_count -= 1
        else:
            fault.count -= 1
            active_faults.append(fault)
    faults[:] = [fault for fault in faults if fault.count > 0]
    return active_faults
