"""`python -m dev` runs the API, the worker, fake Google and the mail catcher until Ctrl-C."""

import signal
import socket
import sys
from contextlib import ExitStack, suppress

from aiosmtpd.controller import Controller

from dev.background_server import find_free_port, serve_in_thread
from dev.database import DatabaseSetupError, create_missing_database, find_database_url
from dev.environment import DevEnvironment
from dev.extraction_modes import ExtractionModes
from dev.fake_google.app import FakeGoogle
from dev.mail_catcher import MailCatcher
from dev.worker import run_worker_process
from sliprow.app import create_app
from sliprow.context import Dependencies
from sliprow.logs import configure_logging
from sliprow.migrations import upgrade_database
from sliprow.server import run_server


def run_stack(environment: DevEnvironment) -> None:
    check_port_is_free(environment.bind_host, environment.api_port, "SLIPROW_API_PORT")
    check_port_is_free(environment.bind_host, environment.google_port, "SLIPROW_GOOGLE_PORT")
    database_url = find_database_url()
    create_missing_database(database_url)
    smtp_port = find_free_port()
    settings = environment.create_settings(database_url, smtp_port)
    upgrade_database(settings)

    google = environment.build_google_endpoints()
    api = create_app(settings, Dependencies(google=google))
    mail_catcher = MailCatcher()
    fake_google = FakeGoogle()
    fake_google.app.include_router(mail_catcher.create_router())
    extraction_modes = ExtractionModes()
    extraction_modes.override_extractor(api)
    fake_google.app.include_router(extraction_modes.create_router())

    with ExitStack() as stack:
        smtp_server = Controller(mail_catcher, hostname="127.0.0.1", port=smtp_port)
        smtp_server.start()
        stack.callback(smtp_server.stop)
        stack.enter_context(
            serve_in_thread(fake_google.app, environment.bind_host, environment.google_port)
        )
        stack.enter_context(run_worker_process(settings, google))
        print(f"API           {environment.api_url}")
        print(f"Spreadsheets  {environment.google_url}/spreadsheets")
        print(f"Caught mail   {environment.google_url}/mail", flush=True)
        run_server(api, environment.bind_host, environment.api_port)


def check_port_is_free(host: str, port: int, variable_name: str) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError:
        sys.exit(f"Port {port} is in use: stop what uses it, or set {variable_name}.")


if __name__ == "__main__":
    configure_logging("WARNING")
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        with suppress(KeyboardInterrupt):
            run_stack(DevEnvironment())
    except DatabaseSetupError as error:
        sys.exit(str(error))
