"""Errors in the shape and wording of Google's APIs."""

from fastapi.responses import JSONResponse

STATUS_NAMES = {
    400: "INVALID_ARGUMENT",
    401: "UNAUTHENTICATED",
    403: "PERMISSION_DENIED",
    404: "NOT_FOUND",
    429: "RESOURCE_EXHAUSTED",
    500: "INTERNAL",
    502: "UNAVAILABLE",
    503: "UNAVAILABLE",
}
UNAUTHENTICATED = (401, "Request had invalid authentication credentials.", None)
SCOPE_MISSING = (
    403,
    "Request had insufficient authentication scopes.",
    "ACCESS_TOKEN_SCOPE_INSUFFICIENT",
)
QUOTA_EXCEEDED = (429, "Quota exceeded for 'sheets.googleapis.com'.", "RATE_LIMIT_EXCEEDED")
SERVICE_DISABLED = (403, "Google Sheets API is disabled in this project.", "SERVICE_DISABLED")
INTERNAL_ERROR = (500, "Internal error encountered.", None)
BAD_GATEWAY = (502, "Bad Gateway", None)
UNAVAILABLE = (503, "The service is currently unavailable.", None)


class GoogleError(Exception):
    def __init__(
        self, code: int, message: str, reason: str | None = None, *, status: str | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.reason = reason
        self.status = status or STATUS_NAMES[code]

    def build_response(self) -> JSONResponse:
        error = {"code": self.code, "message": self.message, "status": self.status}
        if self.reason:
            error["details"] = [
                {"@type": "type.googleapis.com/google.rpc.ErrorInfo", "reason": self.reason}
            ]
        return JSONResponse({"error": error}, self.code)
