"""Every router of the server."""

from sliprow.accounts.router import router as account_router
from sliprow.auth.router import router as auth_router
from sliprow.events.router import router as events_router
from sliprow.exports.router import router as exports_router
from sliprow.extraction.router import router as extraction_router
from sliprow.health.router import router as health_router
from sliprow.media.router import router as media_router
from sliprow.pages.account_deletion import router as deletion_pages_router
from sliprow.pages.router import router as pages_router
from sliprow.sheets.router import router as sheets_router

ROUTERS = [
    auth_router,
    account_router,
    media_router,
    extraction_router,
    sheets_router,
    exports_router,
    events_router,
    health_router,
    pages_router,
    deletion_pages_router,
]
