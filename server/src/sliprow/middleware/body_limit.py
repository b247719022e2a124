"""Refuses an oversized body by its Content-Length, or as soon as a chunked one passes the limit."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sliprow.error_handlers import create_error_response
from sliprow.errors import ApiError, ErrorCode
from sliprow.extraction.images import MAX_FILE_BYTES

UPLOAD_PATH = "/media"
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_json_body_bytes: int) -> None:
        self._app = app
        self._max_json_body_bytes = max_json_body_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        if scope["path"] == UPLOAD_PATH:
            limit_bytes = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
            error = ApiError(ErrorCode.FILE_TOO_LARGE, f"The file exceeds {MAX_FILE_BYTES} bytes.")
        else:
            limit_bytes = self._max_json_body_bytes
            error = ApiError(ErrorCode.BODY_TOO_LARGE, f"The body exceeds {limit_bytes} bytes.")

        if get_content_length(Headers(scope=scope)) > limit_bytes:
            await create_error_response(error)(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit_bytes:
                raise error
            return message

        await self._app(scope, receive_within_limit, send)


def get_content_length(headers: Headers) -> int:
    """Return 0 for a chunked body. The HTTP server has already rejected a malformed header."""
    return int(headers.get("content-length", 0))
