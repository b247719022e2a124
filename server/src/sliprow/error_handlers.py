"""Turns every failure into an ErrorResponse."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from sliprow.errors import ApiError, ErrorCode, ErrorResponse, TabConflictError

DATABASE_RETRY_AFTER_SECONDS = 5
MAX_REPORTED_PROBLEMS = 5
CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
}

logger = structlog.get_logger()


def create_error_response(error: ApiError) -> JSONResponse:
    tab_name = error.tab_name if isinstance(error, TabConflictError) else None
    body = ErrorResponse(code=error.code, message=error.message, tab_name=tab_name)
    response = JSONResponse(body.model_dump(), error.code.status)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.code.status is HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    structlog.contextvars.bind_contextvars(error_code=error.code.value)
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:MAX_REPORTED_PROBLEMS]
        ]
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, "; ".join(problems)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps whatever is raised while it reads a body, the size limit's error included.
        if isinstance(error.__cause__, ApiError):
            return create_error_response(error.__cause__)
        code = CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = create_error_response(ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(StaleDataError)
    async def handle_concurrent_deletion(_request: Request, _error: StaleDataError) -> JSONResponse:
        # The retry gets the precise error, such as media_not_found or unauthenticated.
        message = "Another request deleted what this one was changing."
        return create_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, message, retry_after_seconds=1)
        )

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        cause = error.__cause__ or error
        logger.warning("database_unavailable", error_type=type(cause).__name__)
        message = "The database is unavailable."
        return create_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, message, DATABASE_RETRY_AFTER_SECONDS)
        )
