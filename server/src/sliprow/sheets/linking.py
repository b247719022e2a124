"""Creates, links and checks an account's spreadsheet."""

from sliprow.accounts.notices import clear_access_lost
from sliprow.auth.models import UserSession
from sliprow.context import AppContext
from sliprow.events.publisher import publish_event
from sliprow.events.schemas import SpreadsheetChangedEvent
from sliprow.sheets.access import (
    create_trashed_error,
    get_linked_spreadsheet_id,
    get_spreadsheet_state,
    notify_on_lost_access,
    reload_active_account,
    run_with_client,
)
from sliprow.sheets.cells import Json
from sliprow.sheets.client import GoogleClient
from sliprow.sheets.columns import REQUIRED_TARGETS
from sliprow.sheets.lock import lock_spreadsheet
from sliprow.sheets.locked_spreadsheet import LockedSpreadsheet, generate_marker_id
from sliprow.sheets.models import SpreadsheetLink, SpreadsheetState
from sliprow.sheets.schemas import SpreadsheetInfo, SpreadsheetTab
from sliprow.sheets.serial_dates import find_time_zone
from sliprow.sheets.tab_lookup import generate_sheet_id, list_sheets
from sliprow.sheets.tabs import build_sheet_properties, ensure_tabs
from sliprow.sheets.values import Target

SPREADSHEET_TITLE = "Sliprow"
DEFAULT_TIME_ZONE = "Etc/GMT"


def create_and_link_spreadsheet(
    context: AppContext, user_session: UserSession, time_zone: str
) -> SpreadsheetInfo:
    body = {
        "properties": {
            "title": SPREADSHEET_TITLE,
            "timeZone": time_zone if find_time_zone(time_zone) else DEFAULT_TIME_ZONE,
        },
        "sheets": [
            {"properties": build_sheet_properties(target, target, generate_sheet_id())}
            for target in REQUIRED_TARGETS
        ],
    }
    spreadsheet_id = run_with_client(
        context,
        user_session.account,
        lambda client: find_unused_spreadsheet(client) or client.create_spreadsheet(body),
    )
    return link_spreadsheet(context, user_session, spreadsheet_id)


def find_unused_spreadsheet(client: GoogleClient) -> str | None:
    """Return the spreadsheet of an earlier creation whose response was lost, if it is untouched.

    `spreadsheets.create` has no idempotency key, and Drive takes no generated id for a spreadsheet.
    """
    spreadsheet_id = client.find_newest_spreadsheet(SPREADSHEET_TITLE)
    if spreadsheet_id is None:
        return None
    sheets = list_sheets(client.get_spreadsheet(spreadsheet_id))
    # Linking tags the tabs.
    if any(sheet.tags for sheet in sheets):
        return None
    blocks = client.read_ranges(spreadsheet_id, [{"sheetId": sheet.id} for sheet in sheets])
    return None if any(blocks) else spreadsheet_id


def link_spreadsheet(
    context: AppContext, user_session: UserSession, spreadsheet_id: str
) -> SpreadsheetInfo:
    """Make the spreadsheet the account's. After a failure the earlier link stays."""

    def run(client: GoogleClient) -> SpreadsheetInfo:
        if client.is_trashed(spreadsheet_id):
            raise create_trashed_error()
        with lock_spreadsheet(context, spreadsheet_id) as session:
            account = reload_active_account(session, user_session.account)
            metadata = client.get_spreadsheet(spreadsheet_id)
            state = session.get(SpreadsheetState, spreadsheet_id) or SpreadsheetState(
                id=spreadsheet_id, marker_id=generate_marker_id(), time_zone=DEFAULT_TIME_ZONE
            )
            session.add(state)
            # Even after a failure, the link lets the account's deletion find and delete `state`.
            link = session.merge(
                SpreadsheetLink(account_id=account.id, spreadsheet_id=spreadsheet_id)
            )
            spreadsheet = LockedSpreadsheet(client, session, state)
            sheet_ids = prepare_spreadsheet(spreadsheet, metadata, must_try_write=True)

            link.recreated_targets = []
            account.spreadsheet_id = spreadsheet_id
            clear_access_lost(account)
            event = SpreadsheetChangedEvent(spreadsheet_id=spreadsheet_id)
            publish_event(session, account.id, event, excluded_session_id=user_session.id)
            return describe_spreadsheet(context, spreadsheet_id, metadata, sheet_ids, [])

    return run_with_client(context, user_session.account, run)


def check_linked_spreadsheet(context: AppContext, user_session: UserSession) -> SpreadsheetInfo:
    """Check the trash and recreate missing tabs. A healthy spreadsheet is only read."""
    spreadsheet_id = get_linked_spreadsheet_id(user_session.account)

    def run(client: GoogleClient) -> SpreadsheetInfo:
        is_trashed = client.is_trashed(spreadsheet_id)
        with lock_spreadsheet(context, spreadsheet_id) as session:
            account = reload_active_account(session, user_session.account)
            state = get_spreadsheet_state(session, spreadsheet_id)
            if is_trashed:
                # Sheets accepts writes to a file in the trash, so later requests need this flag.
                state.is_trashed = True
                session.commit()
                raise create_trashed_error()
            metadata = client.get_spreadsheet(spreadsheet_id)
            sheet_ids = prepare_spreadsheet(
                LockedSpreadsheet(client, session, state),
                metadata,
                must_try_write=account.access_lost_at is not None,
            )
            clear_access_lost(account)
            link = session.get_one(SpreadsheetLink, (account.id, spreadsheet_id))
            recreated_targets = link.take_recreated_targets()
            return describe_spreadsheet(
                context, spreadsheet_id, metadata, sheet_ids, recreated_targets
            )

    with notify_on_lost_access(context, user_session.account):
        return run_with_client(context, user_session.account, run)


def prepare_spreadsheet(
    spreadsheet: LockedSpreadsheet, metadata: Json, *, must_try_write: bool
) -> dict[Target, int]:
    """Return the tabs' sheet ids. Only a write reveals that access is view-only."""
    state = spreadsheet.state
    state.time_zone = metadata["properties"]["timeZone"]
    state.is_trashed = False
    if spreadsheet.settle_last_batch():
        metadata = spreadsheet.get_metadata()
    marker_id = state.marker_id
    sheet_ids = ensure_tabs(spreadsheet, metadata, REQUIRED_TARGETS)
    if must_try_write and state.marker_id == marker_id:
        spreadsheet.send_batch([])
    return sheet_ids


def describe_spreadsheet(
    context: AppContext,
    spreadsheet_id: str,
    metadata: Json,
    sheet_ids: dict[Target, int],
    recreated_targets: list[Target],
) -> SpreadsheetInfo:
    return SpreadsheetInfo(
        spreadsheet_id=spreadsheet_id,
        title=metadata["properties"]["title"],
        url=f"{context.google.spreadsheets_url}/d/{spreadsheet_id}/edit",
        tabs=[
            SpreadsheetTab(target=target, sheet_id=sheet_ids[target])
            for target in Target
            if target in sheet_ids
        ],
        recreated_targets=recreated_targets,
    )
