"""Runs the API on Uvicorn."""

import uvicorn
from fastapi import FastAPI

# Longer than the slowest request, an extraction that runs into its 30 s timeout.
SHUTDOWN_TIMEOUT_SECONDS = 35
# Longer than a proxy's or a phone's idle timeout, so that they never reuse a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 310
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def run_server(app: FastAPI, host: str, port: int) -> None:
    """On SIGTERM or SIGINT, stop accepting connections, finish open requests and return."""
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        # Uvicorn's access log holds URLs. RequestLogMiddleware replaces it.
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
