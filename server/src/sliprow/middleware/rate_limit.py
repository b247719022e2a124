"""Limits requests per minute for each account, or for each address without a valid token."""

import math
import time

from fastapi.security.utils import get_authorization_scheme_param
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from sliprow.auth.tokens import decode_session_token
from sliprow.error_handlers import create_error_response
from sliprow.errors import ApiError, ErrorCode
from sliprow.settings import Settings

EXEMPT_PATH_PREFIX = "/health/"


class RateLimitMiddleware:
    """Each process counts on its own, so a refusal costs no database or network call."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._settings = settings
        self._limit = RateLimitItemPerMinute(settings.max_requests_per_minute)
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan" or scope["path"].startswith(EXEMPT_PATH_PREFIX):
            await self._app(scope, receive, send)
            return
        client_key = self._get_client_key(HTTPConnection(scope))
        if self._limiter.hit(self._limit, client_key):
            await self._app(scope, receive, send)
        elif scope["type"] == "websocket":
            await WebSocketClose()(scope, receive, send)
        else:
            await create_error_response(self._create_error(client_key))(scope, receive, send)

    def _get_client_key(self, connection: HTTPConnection) -> str:
        _, token = get_authorization_scheme_param(connection.headers.get("authorization"))
        try:
            return str(decode_session_token(self._settings, token).account_id)
        except ApiError:
            return connection.client.host if connection.client else "unknown"

    def _create_error(self, client_key: str) -> ApiError:
        reset_time = self._limiter.get_window_stats(self._limit, client_key).reset_time
        return ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit is {self._limit.amount} requests per minute.",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )
