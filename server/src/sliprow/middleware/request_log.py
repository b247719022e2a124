"""Gives each request an id, logs its outcome, and turns a crash into an ErrorResponse."""

import time
import uuid

import structlog
from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sliprow.error_handlers import create_error_response
from sliprow.errors import ApiError, ErrorCode

REQUEST_ID_HEADER = "X-Request-Id"

logger = structlog.get_logger()


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid.uuid4().hex
        started_at = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        structlog.contextvars.clear_contextvars()
        structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            await self._app(scope, receive, send_with_request_id)
        except ClientDisconnect:
            logger.info("client_disconnected")
        except Exception:
            logger.exception("request_crashed")
            if status is None:
                error = ApiError(ErrorCode.INTERNAL_ERROR, f"Request {request_id} failed.")
                await create_error_response(error)(scope, receive, send_with_request_id)
        # The route's name stands in for the URL, which can hold an image link or a code.
        logger.info(
            "request_finished",
            method=scope["method"],
            route=getattr(scope.get("route"), "name", None),
            status=status,
            duration_ms=round((time.perf_counter() - started_at) * 1000),
        )
