"""The `sliprow` command. Each subcommand imports only what it needs, to start quickly."""

import json
import uuid
from typing import TypeVar

import click
from pydantic import ValidationError

from sliprow.extraction.cli import extract_files
from sliprow.settings import DatabaseSettings, Settings

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


@click.group()
def main() -> None:
    """The Sliprow server. Settings are read from environment variables."""


main.add_command(extract_files)


@main.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
def serve_api(host: str, port: int) -> None:
    """Run one API process."""
    settings = load_settings(Settings)

    from sliprow.app import create_app
    from sliprow.context import Dependencies
    from sliprow.logs import configure_logging
    from sliprow.server import run_server

    configure_logging()
    run_server(create_app(settings, Dependencies()), host, port)


@main.command("worker")
@click.option("--concurrency", default=4, show_default=True, help="Jobs that run at once.")
def start_worker(concurrency: int) -> None:
    """Run background jobs: account deletion, mail, exports and clean-up."""
    settings = load_settings(Settings)

    from sliprow.context import Dependencies, create_context
    from sliprow.jobs.worker import run_worker
    from sliprow.logs import configure_logging

    configure_logging()
    run_worker(create_context(settings, Dependencies()), concurrency)


@main.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL up to date."""
    from sqlalchemy.exc import OperationalError

    from sliprow.migrations import upgrade_database

    try:
        upgrade_database(load_settings(DatabaseSettings))
    except OperationalError as error:
        raise click.ClickException(f"DATABASE_URL: {error.orig}") from error


@main.command("rotate-keys")
def rotate_keys() -> None:
    """Encrypt the stored Google tokens with the first of TOKEN_ENCRYPTION_KEYS."""
    from sliprow.auth.credentials import reencrypt_tokens
    from sliprow.context import Dependencies, create_context

    undecryptable_count = reencrypt_tokens(create_context(load_settings(Settings), Dependencies()))
    if undecryptable_count:
        raise click.ClickException(
            f"No key in TOKEN_ENCRYPTION_KEYS decrypts the tokens of {undecryptable_count} "
            "accounts. All other tokens now use the first key."
        )
    click.echo("Every token now uses the first key.")


@main.command("delete-account")
@click.argument("account_id", type=click.UUID)
def delete_account(account_id: uuid.UUID) -> None:
    """Queue an account's deletion. Its spreadsheet's rows stay."""
    from sliprow.accounts.deletion import request_account_deletion
    from sliprow.accounts.models import Account
    from sliprow.context import Dependencies, create_context

    context = create_context(load_settings(Settings), Dependencies())
    with context.session_factory.begin() as session:
        if session.get(Account, account_id) is None:
            raise click.ClickException(f"No account has the id {account_id}.")
        request_account_deletion(session, account_id, clear_rows=False)
    click.echo("The worker will delete the account.")


@main.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    from sliprow.openapi import build_openapi_document

    click.echo(json.dumps(build_openapi_document(), indent=2))


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"  {str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()
        ]
        raise click.ClickException("\n".join(["Invalid settings:", *lines])) from error
