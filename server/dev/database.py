"""Finds the local PostgreSQL and creates development and test databases on it."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from sliprow.database import CONNECT_TIMEOUT_SECONDS

# Homebrew and Postgres.app trust the login user; Docker and Windows installations have
# `postgres`; Linux packages authenticate the login user on the Unix socket.
DEFAULT_DATABASE_URLS = (
    "postgresql://localhost/sliprow",
    "postgresql://postgres:postgres@localhost/sliprow",
    "postgresql:///sliprow",
)


class DatabaseSetupError(Exception):
    """Its message is one sentence for the terminal."""


def find_database_url() -> str:
    """Return DATABASE_URL, or else the first default at which PostgreSQL accepts a connection."""
    configured_url = os.environ.get("DATABASE_URL")
    candidate_urls = [configured_url] if configured_url else list(DEFAULT_DATABASE_URLS)
    for url in candidate_urls:
        try:
            _connect_to_server(make_url(url)).close()
        except psycopg.OperationalError:
            continue
        except (ArgumentError, ValueError) as error:
            message = "DATABASE_URL must look like postgresql://user:password@localhost/sliprow."
            raise DatabaseSetupError(message) from error
        return url
    raise DatabaseSetupError(
        f"Cannot connect to PostgreSQL at {make_url(candidate_urls[0])}: start it, or set "
        "DATABASE_URL to postgresql://user:password@host:port/database."
    )


def create_missing_database(database_url: str) -> None:
    url = make_url(database_url)
    if url.database is None:
        raise DatabaseSetupError("DATABASE_URL must end with a database name, such as /sliprow.")
    with _connect_to_server(url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(url.database)))
        except psycopg.errors.InsufficientPrivilege as error:
            message = f"The role {connection.info.user} needs CREATEDB to create {url.database}."
            raise DatabaseSetupError(message) from error


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    server_url = make_url(find_database_url())
    name = f"sliprow_test_{uuid.uuid4().hex[:12]}"
    database_url = server_url.set(database=name).render_as_string(hide_password=False)
    create_missing_database(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_server(server_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


def _connect_to_server(url: URL) -> psycopg.Connection:
    """Connect to the maintenance database, because `url`'s own may not exist yet."""
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        maintenance_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
