"""The PostgreSQL engine and the base of all models."""

from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase

from sliprow.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_index",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text(),
    }


def parse_database_url(database_url: str) -> URL:
    """Accept `postgres://` and `postgresql://` URLs and select the psycopg 3 driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    idle_connection_count = max(1, settings.database_pool_size // 2)
    return create_engine(
        parse_database_url(settings.database_url.get_secret_value()),
        pool_size=idle_connection_count,
        max_overflow=settings.database_pool_size - idle_connection_count,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Replaces the connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
