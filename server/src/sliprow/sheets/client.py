"""The Sheets and Drive calls. Each is sent exactly once; its errors are typed."""

import threading
from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import cache
from typing import Any

import httplib2
import httpx
from googleapiclient.discovery import build
from googleapiclient.errors import HttpError

from sliprow.errors import ApiError, ErrorCode
from sliprow.google_endpoints import GoogleEndpoints
from sliprow.sheets.cells import CellValue, Json
from sliprow.sheets.google_errors import TabMissingError, UnknownOutcomeError, translate_error

# Below the phone's 20 s.
TIMEOUT_SECONDS = 15
KEEP_ALIVE_SECONDS = 3
SPREADSHEET_FIELD_MASK = (
    "properties(title,locale,timeZone),"
    "sheets(properties(sheetId,title,gridProperties),developerMetadata(metadataKey,metadataValue),"
    "protectedRanges(range,unprotectedRanges,requestingUserCanEdit,warningOnly))"
)
BATCH_FIELD_MASK = "spreadsheetId,updatedSpreadsheet.sheets.data.rowData.values.formattedValue"
SPREADSHEET_MIME_TYPE = "application/vnd.google-apps.spreadsheet"
DRIVE_REFUSAL_CODES = {
    ErrorCode.SPREADSHEET_NOT_FOUND,
    ErrorCode.SPREADSHEET_ACCESS_DENIED,
    ErrorCode.SCOPE_NOT_GRANTED,
    ErrorCode.GOOGLE_API_DISABLED,
}

# A range's values, column by column, without trailing empty cells and columns.
ColumnValues = list[list[CellValue]]


@dataclass(frozen=True)
class RowAddress:
    sheet_id: int
    row_index: int


@cache
def get_http_client() -> httpx.Client:
    limits = httpx.Limits(max_connections=None, keepalive_expiry=KEEP_ALIVE_SECONDS)
    return httpx.Client(timeout=TIMEOUT_SECONDS, limits=limits)


@dataclass(frozen=True)
class Transport:
    """Replaces httplib2, which is not thread-safe and resends a POST after a dropped connection."""

    access_token: str

    def request(
        self, uri: str, method: str, body: str | None, headers: dict[str, str]
    ) -> tuple[httplib2.Response, bytes]:
        headers = {**headers, "authorization": f"Bearer {self.access_token}"}
        response = get_http_client().request(method, uri, content=body, headers=headers)
        return httplib2.Response({"status": str(response.status_code)}), response.content


resource_lock = threading.Lock()


def get_resource(url: str, api_name: str, version: str, *path: str) -> Any:
    """Building a resource takes about 100 ms and 20 MB, so concurrent first calls share one."""
    with resource_lock:
        return build_resource(url, api_name, version, path)


@cache
def build_resource(url: str, api_name: str, version: str, path: tuple[str, ...]) -> Any:
    """The resource has no credentials; each call brings its own transport."""
    if not path:
        return build(api_name, version, http=Transport(""), client_options={"api_endpoint": url})
    return getattr(build_resource(url, api_name, version, path[:-1]), path[-1])()


def execute_request(request: Any, transport: Transport) -> Json:
    try:
        response: Json = request.execute(http=transport)
    except HttpError as error:
        raise translate_error(error) from None
    except httpx.HTTPError as error:
        raise UnknownOutcomeError from error
    return response


def get_range_key(grid_range: Json) -> frozenset[tuple[str, int]]:
    """Google omits zeros when it echoes a range."""
    return frozenset((name, index) for name, index in grid_range.items() if index)


@dataclass(frozen=True)
class GoogleClient:
    """Acts as one account."""

    endpoints: GoogleEndpoints
    transport: Transport
    # Each read tab's title in A1 notation, by sheet id.
    _quoted_titles: dict[int, str] = field(default_factory=dict)

    def create_spreadsheet(self, body: Json) -> str:
        request = self._get_sheets_resource().create(body=body, fields="spreadsheetId")
        return str(execute_request(request, self.transport)["spreadsheetId"])

    def get_spreadsheet(self, spreadsheet_id: str) -> Json:
        request = self._get_sheets_resource().get(
            spreadsheetId=spreadsheet_id, fields=SPREADSHEET_FIELD_MASK
        )
        return execute_request(request, self.transport)

    def read_ranges(self, spreadsheet_id: str, grid_ranges: Sequence[Json]) -> list[ColumnValues]:
        """Return the values of each of `grid_ranges`, in one call."""
        if not grid_ranges:
            return []
        body = {
            "dataFilters": [{"gridRange": grid_range} for grid_range in grid_ranges],
            "majorDimension": "COLUMNS",
            "valueRenderOption": "UNFORMATTED_VALUE",
        }
        request = self._get_sheets_resource("values").batchGetByDataFilter(
            spreadsheetId=spreadsheet_id, body=body
        )
        values_by_key = {}
        # Matches arrive in any order, each with the filters that it answers.
        for match in execute_request(request, self.transport).get("valueRanges", []):
            value_range = match["valueRange"]
            for grid_range in (data_filter["gridRange"] for data_filter in match["dataFilters"]):
                values_by_key[get_range_key(grid_range)] = value_range.get("values", [])
                quoted_title = value_range["range"].rpartition("!")[0]
                self._quoted_titles[grid_range.get("sheetId", 0)] = quoted_title
        try:
            return [values_by_key[get_range_key(grid_range)] for grid_range in grid_ranges]
        except KeyError:
            raise TabMissingError from None

    def send_batch(
        self, spreadsheet_id: str, requests: Sequence[Json], returned_row: RowAddress | None = None
    ) -> list[str]:
        """Return the texts of `returned_row` after the batch. Its tab must have been read."""
        body: Json = {"requests": requests}
        if returned_row:
            title, number = self._quoted_titles[returned_row.sheet_id], returned_row.row_index + 1
            body |= {
                "includeSpreadsheetInResponse": True,
                "responseIncludeGridData": True,
                "responseRanges": [f"{title}!{number}:{number}"],
            }
        request = self._get_sheets_resource().batchUpdate(
            spreadsheetId=spreadsheet_id, body=body, fields=BATCH_FIELD_MASK
        )
        response = execute_request(request, self.transport)
        return [
            cell.get("formattedValue", "")
            for sheet in response.get("updatedSpreadsheet", {}).get("sheets", [])
            for grid in sheet.get("data", [])
            for row in grid.get("rowData", [])
            for cell in row.get("values", [])
        ]

    def is_trashed(self, spreadsheet_id: str) -> bool:
        """With the drive.file scope, Drive answers only for files that the app created."""
        request = self._get_files_resource().get(
            fileId=spreadsheet_id, fields="trashed", supportsAllDrives=True
        )
        return bool(self._execute_drive_request(request).get("trashed"))

    def find_newest_spreadsheet(self, title: str) -> str | None:
        """Search the account's own files that the app created. `title` must hold no quote."""
        query = (
            f"name = '{title}' and mimeType = '{SPREADSHEET_MIME_TYPE}' "
            "and 'me' in owners and trashed = false"
        )
        request = self._get_files_resource().list(
            q=query, orderBy="createdTime desc", fields="files(id)"
        )
        files = self._execute_drive_request(request).get("files")
        return str(files[0]["id"]) if files else None

    def _execute_drive_request(self, request: Any) -> Json:
        """Return an empty response if Drive refuses: the app also works without Drive."""
        try:
            return execute_request(request, self.transport)
        except ApiError as error:
            if error.code in DRIVE_REFUSAL_CODES:
                return {}
            raise

    def _get_files_resource(self) -> Any:
        return get_resource(self.endpoints.drive_url, "drive", "v3", "files")

    def _get_sheets_resource(self, *path: str) -> Any:
        return get_resource(self.endpoints.sheets_url, "sheets", "v4", "spreadsheets", *path)
