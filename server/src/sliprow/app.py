"""Assembles the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio import to_thread
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from sliprow.context import AppContext, Dependencies, create_context
from sliprow.error_handlers import add_error_handlers
from sliprow.errors import ErrorResponse
from sliprow.events.listener import EventListener
from sliprow.middleware.body_limit import BodyLimitMiddleware
from sliprow.middleware.rate_limit import RateLimitMiddleware
from sliprow.middleware.request_log import REQUEST_ID_HEADER, RequestLogMiddleware
from sliprow.middleware.security_headers import SecurityHeadersMiddleware
from sliprow.routers import ROUTERS
from sliprow.settings import Settings

# Routes mostly wait for Google. With AnyIO's default of 40, threads that wait for a database
# connection could leave none for the requests that hold one.
REQUEST_THREAD_COUNT = 256


def create_app(settings: Settings, dependencies: Dependencies) -> FastAPI:
    app = create_routed_app()
    app.state.context = create_context(settings, dependencies)
    app.state.extractor = dependencies.create_extractor(settings)
    add_error_handlers(app)
    # A request passes through these from the last to the first.
    app.add_middleware(BodyLimitMiddleware, max_json_body_bytes=settings.max_json_body_bytes)
    app.add_middleware(RateLimitMiddleware, settings=settings)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After", REQUEST_ID_HEADER],
    )
    return app


def create_routed_app() -> FastAPI:
    """The routes alone, which is enough to generate the OpenAPI document without settings."""
    app = FastAPI(
        title="Sliprow API",
        version=version("sliprow"),
        openapi_url=None,
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "An error"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("sliprow.pages", "static")]))
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    to_thread.current_default_thread_limiter().total_tokens = REQUEST_THREAD_COUNT
    app.state.event_listener = EventListener(context.engine.url)
    listener_task = asyncio.create_task(app.state.event_listener.listen_forever())
    try:
        yield
    finally:
        listener_task.cancel()
        await asyncio.wait([listener_task])
        context.engine.dispose()
