"""The Sheets and Drive methods that the server calls."""

import asyncio
import json
import time
from collections.abc import Callable

from fastapi import APIRouter, Request, Response
from fastapi.responses import JSONResponse
from starlette.types import Receive, Scope, Send

from dev.fake_google.oauth_state import OAuthState
from dev.fake_google.sheets import errors
from dev.fake_google.sheets.batch_update import apply_batch
from dev.fake_google.sheets.discovery import ApiMethod, parse_field_mask, select_fields
from dev.fake_google.sheets.errors import GoogleError
from dev.fake_google.sheets.faults import REFUSALS, Operation, take_faults
from dev.fake_google.sheets.file_search import search_files
from dev.fake_google.sheets.model import Json, Spreadsheet
from dev.fake_google.sheets.resources import describe_spreadsheet, read_values
from dev.fake_google.sheets.state import DelayedCall, SheetsState

METHOD_IDS: dict[Operation, str] = {
    "create": "sheets.spreadsheets.create",
    "get": "sheets.spreadsheets.get",
    "read": "sheets.spreadsheets.values.batchGetByDataFilter",
    "write": "sheets.spreadsheets.batchUpdate",
    "drive": "drive.files.get",
    "search": "drive.files.list",
}
DRIVE_OPERATIONS = ("drive", "search")
DRIVE_FILE_SCOPE = "https://www.googleapis.com/auth/drive.file"
MAX_BODY_BYTES = 2 * 1024 * 1024

# Takes the caller's email and the request body; returns the response body.
Handler = Callable[[str, Json], Json]


class DroppedResponse(Response):
    """Promises a body and sends none, so that the server closes the connection."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = [(b"content-length", b"2")]
        await send({"type": "http.response.start", "status": 200, "headers": headers})


class Gateway:
    """What precedes every method: latency, authentication, validation, quota and faults."""

    def __init__(self, state: SheetsState, oauth_state: OAuthState) -> None:
        self._state = state
        self._oauth_state = oauth_state

    async def handle(self, request: Request, operation: Operation, handler: Handler) -> Response:
        content = await request.body()
        await asyncio.sleep(self._state.settings.latency_seconds)
        started_at = time.perf_counter()
        try:
            method = ApiMethod(METHOD_IDS[operation])
            email = self._authenticate(request, method, operation)
            if len(content) > MAX_BODY_BYTES:
                raise GoogleError(400, "Request payload size exceeds the limit.")
            body = json.loads(content or b"{}")
            method.validate_request(request.query_params, body)
            paths = parse_field_mask(request.query_params.get("fields", ""))
            response = self._execute(
                request, operation, email, lambda: select_fields(handler(email, body), paths)
            )
        except GoogleError as error:
            return error.build_response()
        self._state.logins[email].processing_seconds += time.perf_counter() - started_at
        return response

    def _authenticate(self, request: Request, method: ApiMethod, operation: Operation) -> str:
        access_token = request.headers.get("authorization", "").removeprefix("Bearer ")
        grant = self._oauth_state.get_grant(access_token)
        if grant is None:
            raise GoogleError(*errors.UNAUTHENTICATED)
        # drive.file covers only files that the app created; the fake simplifies it to Drive.
        scopes = (
            method.scopes if operation in DRIVE_OPERATIONS else method.scopes - {DRIVE_FILE_SCOPE}
        )
        if scopes.isdisjoint(grant.scopes):
            raise GoogleError(*errors.SCOPE_MISSING)
        return grant.email

    def _execute(
        self, request: Request, operation: Operation, email: str, apply: Callable[[], Json]
    ) -> Response:
        login = self._state.logins[email]
        login.apply_due_calls()
        login.call_counts[operation] += 1
        if operation not in DRIVE_OPERATIONS:
            self._state.consume_quota(email, is_write=operation in ("create", "write"))
        faults = take_faults(login.faults, operation)
        for fault in faults:
            if fault.edit:
                fault.edit.apply(self._state.spreadsheets[request.path_params["spreadsheet_id"]])
        for fault in faults:
            if fault.kind in REFUSALS:
                raise GoogleError(*REFUSALS[fault.kind])
            if fault.kind == "delayed_apply":
                due_call_count = login.call_counts.total() + fault.delay_call_count
                login.delayed_calls.append(DelayedCall(due_call_count, apply))
                raise GoogleError(*errors.UNAVAILABLE)
            if fault.kind == "apply_then_drop":
                apply()
                return DroppedResponse()
        return JSONResponse(apply())


def create_api_router(state: SheetsState, oauth_state: OAuthState) -> APIRouter:
    router = APIRouter()
    gateway = Gateway(state, oauth_state)

    @router.post("/v4/spreadsheets")
    async def create_spreadsheet(request: Request) -> Response:
        def create(email: str, body: Json) -> Json:
            properties = body["properties"]
            spreadsheet = Spreadsheet(
                email, properties["title"], time_zone=properties["timeZone"], is_app_created=True
            )
            for sheet in body["sheets"]:
                spreadsheet.add_tab(sheet["properties"])
            state.spreadsheets[spreadsheet.id] = spreadsheet
            return describe_spreadsheet(spreadsheet, str(request.base_url))

        return await gateway.handle(request, "create", create)

    @router.get("/v4/spreadsheets/{spreadsheet_id}")
    async def get_spreadsheet(request: Request, spreadsheet_id: str) -> Response:
        def get(email: str, _body: Json) -> Json:
            spreadsheet = state.open_spreadsheet(spreadsheet_id, email, is_write=False)
            return describe_spreadsheet(spreadsheet, str(request.base_url))

        return await gateway.handle(request, "get", get)

    @router.post("/v4/spreadsheets/{spreadsheet_id}/values:batchGetByDataFilter")
    async def get_values(request: Request, spreadsheet_id: str) -> Response:
        def read(email: str, body: Json) -> Json:
            return read_values(state.open_spreadsheet(spreadsheet_id, email, is_write=False), body)

        return await gateway.handle(request, "read", read)

    @router.post("/v4/spreadsheets/{spreadsheet_id}:batchUpdate")
    async def update_spreadsheet(request: Request, spreadsheet_id: str) -> Response:
        def write(email: str, body: Json) -> Json:
            spreadsheet = state.open_spreadsheet(spreadsheet_id, email, is_write=True)
            return apply_batch(spreadsheet, body)

        return await gateway.handle(request, "write", write)

    @router.get("/drive/v3/files")
    async def list_files(request: Request) -> Response:
        def search(email: str, _body: Json) -> Json:
            return search_files(state.spreadsheets.values(), email, request.query_params)

        return await gateway.handle(request, "search", search)

    @router.get("/drive/v3/files/{spreadsheet_id}")
    async def get_file(request: Request, spreadsheet_id: str) -> Response:
        def get(email: str, _body: Json) -> Json:
            spreadsheet = state.spreadsheets.get(spreadsheet_id)
            if not (
                spreadsheet and spreadsheet.is_app_created and spreadsheet.owner_email == email
            ):
                raise GoogleError(404, f"File not found: {spreadsheet_id}.")
            return {"id": spreadsheet.id, "trashed": spreadsheet.is_trashed}

        return await gateway.handle(request, "drive", get)

    return router
