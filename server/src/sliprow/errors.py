"""The API's one error shape. Clients branch on `code`, never on `message`."""

from enum import StrEnum
from http import HTTPStatus
from typing import Self

from pydantic import Field

from sliprow.schemas import ApiModel


class ErrorCode(StrEnum):
    """Each member is its JSON value and its HTTP status."""

    status: HTTPStatus

    def __new__(cls, value: str, status: HTTPStatus = HTTPStatus.BAD_REQUEST) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = status
        return member

    # Any endpoint
    INVALID_REQUEST = "invalid_request", HTTPStatus.UNPROCESSABLE_ENTITY
    NOT_FOUND = "not_found", HTTPStatus.NOT_FOUND
    METHOD_NOT_ALLOWED = "method_not_allowed", HTTPStatus.METHOD_NOT_ALLOWED
    BODY_TOO_LARGE = "body_too_large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    RATE_LIMITED = "rate_limited", HTTPStatus.TOO_MANY_REQUESTS
    SERVICE_UNAVAILABLE = "service_unavailable", HTTPStatus.SERVICE_UNAVAILABLE
    INTERNAL_ERROR = "internal_error", HTTPStatus.INTERNAL_SERVER_ERROR

    # Sign-in and accounts
    UNAUTHENTICATED = "unauthenticated", HTTPStatus.UNAUTHORIZED
    GOOGLE_ACCESS_EXPIRED = "google_access_expired", HTTPStatus.UNAUTHORIZED
    GOOGLE_UNAVAILABLE = "google_unavailable", HTTPStatus.SERVICE_UNAVAILABLE
    REDIRECT_URI_NOT_ALLOWED = "redirect_uri_not_allowed", HTTPStatus.BAD_REQUEST
    SIGN_IN_FAILED = "sign_in_failed", HTTPStatus.BAD_REQUEST
    SCOPE_NOT_GRANTED = "scope_not_granted", HTTPStatus.FORBIDDEN
    ACCOUNT_DELETION_PENDING = "account_deletion_pending", HTTPStatus.CONFLICT
    ACCOUNT_DELETED = "account_deleted", HTTPStatus.GONE

    # Media
    MEDIA_NOT_FOUND = "media_not_found", HTTPStatus.NOT_FOUND
    FILE_EMPTY = "file_empty", HTTPStatus.UNPROCESSABLE_ENTITY
    FILE_TOO_LARGE = "file_too_large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    NOT_AN_IMAGE = "not_an_image", HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    TOO_MANY_PIXELS = "too_many_pixels", HTTPStatus.UNPROCESSABLE_ENTITY
    STORAGE_LIMIT_REACHED = "storage_limit_reached", HTTPStatus.FORBIDDEN

    # Extraction
    EXTRACTION_BUSY = "extraction_busy", HTTPStatus.SERVICE_UNAVAILABLE
    EXTRACTION_TIMEOUT = "extraction_timeout", HTTPStatus.GATEWAY_TIMEOUT

    # Sheets and exports
    SPREADSHEET_NOT_LINKED = "spreadsheet_not_linked", HTTPStatus.CONFLICT
    SPREADSHEET_CHANGED = "spreadsheet_changed", HTTPStatus.CONFLICT
    SPREADSHEET_NOT_FOUND = "spreadsheet_not_found", HTTPStatus.NOT_FOUND
    SPREADSHEET_ACCESS_DENIED = "spreadsheet_access_denied", HTTPStatus.FORBIDDEN
    SPREADSHEET_LINK_INVALID = "spreadsheet_link_invalid", HTTPStatus.BAD_REQUEST
    SPREADSHEET_LINK_PUBLISHED = "spreadsheet_link_published", HTTPStatus.BAD_REQUEST
    SPREADSHEET_UNSUPPORTED = "spreadsheet_unsupported", HTTPStatus.BAD_REQUEST
    SPREADSHEET_FULL = "spreadsheet_full", HTTPStatus.CONFLICT
    SPREADSHEET_BUSY = "spreadsheet_busy", HTTPStatus.SERVICE_UNAVAILABLE
    SPREADSHEET_WRITE_REJECTED = "spreadsheet_write_rejected", HTTPStatus.BAD_GATEWAY
    TAB_CONFLICT = "tab_conflict", HTTPStatus.CONFLICT
    RANGE_PROTECTED = "range_protected", HTTPStatus.CONFLICT
    ROW_NOT_FOUND = "row_not_found", HTTPStatus.NOT_FOUND
    GOOGLE_QUOTA_EXCEEDED = "google_quota_exceeded", HTTPStatus.TOO_MANY_REQUESTS
    GOOGLE_API_DISABLED = "google_api_disabled", HTTPStatus.SERVICE_UNAVAILABLE
    EXPORT_NOT_FOUND = "export_not_found", HTTPStatus.NOT_FOUND


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    tab_name: str | None = Field(
        default=None, exclude_if=lambda name: name is None, description="Set for `tab_conflict`."
    )


class ApiError(Exception):
    """A failure that the client receives as an ErrorResponse."""

    def __init__(
        self, code: ErrorCode, message: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(code, message, retry_after_seconds)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds

    def __str__(self) -> str:
        return self.message


class TabConflictError(ApiError):
    """The tab `tab_name` lacks the columns that its target needs."""

    def __init__(self, tab_name: str, message: str) -> None:
        super().__init__(ErrorCode.TAB_CONFLICT, message)
        self.tab_name = tab_name
