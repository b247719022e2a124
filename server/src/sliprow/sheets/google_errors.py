"""Maps Google's error responses to typed errors. Its 400s differ only in their text."""

import json
import re

import structlog
from googleapiclient.errors import HttpError

from sliprow.errors import ApiError, ErrorCode

# Quotas refill each minute, and Google sends no Retry-After.
QUOTA_WAIT_SECONDS = 60
OUTAGE_WAIT_SECONDS = 30
QUOTA_REASONS = {"RATE_LIMIT_EXCEEDED", "rateLimitExceeded", "userRateLimitExceeded"}

logger = structlog.get_logger()


class AccessTokenRejectedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.GOOGLE_ACCESS_EXPIRED, "Google rejected the access token.")


class UnknownOutcomeError(ApiError):
    """No verdict arrived. A write may have been applied, or may be applied later."""

    def __init__(self) -> None:
        message = "Google Sheets did not answer."
        super().__init__(ErrorCode.GOOGLE_UNAVAILABLE, message, OUTAGE_WAIT_SECONDS)


class ConcurrentEditError(ApiError):
    """The spreadsheet no longer matches what was read. Reading it again may help."""

    def __init__(self) -> None:
        message = "The spreadsheet changed during the write."
        super().__init__(ErrorCode.SPREADSHEET_BUSY, message, retry_after_seconds=5)


class TabMissingError(ConcurrentEditError):
    pass


class OutOfGridError(ConcurrentEditError):
    pass


class DuplicateMarkerError(ConcurrentEditError):
    """The batch was rejected because its fence marker exists."""


def translate_error(error: HttpError) -> ApiError:
    status = error.status_code
    message, reasons = parse_error_body(error.content)
    if status == 401:
        return AccessTokenRejectedError()
    if status == 429 or reasons & QUOTA_REASONS:
        message = "The Google Sheets quota for this minute is used up."
        return ApiError(ErrorCode.GOOGLE_QUOTA_EXCEEDED, message, QUOTA_WAIT_SECONDS)
    if "ACCESS_TOKEN_SCOPE_INSUFFICIENT" in reasons:
        return ApiError(ErrorCode.SCOPE_NOT_GRANTED, "The Google grant lacks a required scope.")
    if status == 403 and reasons - {"forbidden"}:
        # SERVICE_DISABLED and its kin concern the Cloud project, so the link must stay.
        logger.error("google_api_disabled", reasons=sorted(reasons))
        message = "A Google API is disabled for the server's Cloud project."
        return ApiError(ErrorCode.GOOGLE_API_DISABLED, message, retry_after_seconds=600)
    if status == 403:
        return ApiError(ErrorCode.SPREADSHEET_ACCESS_DENIED, "The account cannot edit the file.")
    if status == 404:
        return ApiError(ErrorCode.SPREADSHEET_NOT_FOUND, "The spreadsheet does not exist.")
    if status == 400:
        return translate_bad_request(message)
    return UnknownOutcomeError()


def translate_bad_request(message: str) -> ApiError:
    if re.search("No (grid|sheet) with id|Unable to parse range", message, re.IGNORECASE):
        return TabMissingError()
    if re.search("after last (row|column)|grid (size|limits)|doesn't exist|non-frozen", message):
        return OutOfGridError()
    # The marker is always the first request. Google does not document the rest of this text.
    if "requests[0].createDeveloperMetadata" in message and "limit" not in message:
        return DuplicateMarkerError()
    if re.search("addSheet.*already exists", message):
        return ConcurrentEditError()
    if "protected cell or object" in message:
        return ApiError(ErrorCode.RANGE_PROTECTED, "The cells are protected against this account.")
    if "not supported for this document" in message:
        message = "The file is not a Google spreadsheet. Convert it in Google Sheets first."
        return ApiError(ErrorCode.SPREADSHEET_UNSUPPORTED, message)
    if "above the limit of" in message:
        return ApiError(ErrorCode.SPREADSHEET_FULL, "The spreadsheet has reached its cell limit.")
    # Google's text can quote a cell, so only the name of the rejected request is logged.
    request_name = re.match(r"Invalid requests\[\d+\]\.(\w+)", message)
    logger.error("google_request_rejected", request=request_name[1] if request_name else None)
    return ApiError(ErrorCode.SPREADSHEET_WRITE_REJECTED, "Google Sheets rejected the request.")


def parse_error_body(content: bytes) -> tuple[str, set[str]]:
    """Return the message and the reasons. A proxy's error page has neither."""
    try:
        error = json.loads(content)["error"]
        details = error.get("details", []) + error.get("errors", [])
        return error["message"], {detail["reason"] for detail in details if "reason" in detail}
    except (ValueError, LookupError, TypeError, AttributeError):
        return "", set()
