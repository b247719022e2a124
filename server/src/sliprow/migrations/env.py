"""Alembic runs this script for every command."""

from alembic import context
from sqlalchemy import func, select

from sliprow.database import create_database_engine
from sliprow.models import metadata
from sliprow.settings import DatabaseSettings

MIGRATION_LOCK_NAME = "sliprow.migrations"


def is_own_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Kombu creates its own tables when PostgreSQL is the Celery broker."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


def run_migrations() -> None:
    engine = create_database_engine(context.config.attributes.get("settings") or DatabaseSettings())
    with engine.begin() as connection:
        # Servers that start together migrate one after the other.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(MIGRATION_LOCK_NAME))))
        context.configure(
            connection=connection,
            target_metadata=metadata,
            include_name=is_own_object,
            compare_server_default=True,
        )
        context.run_migrations()
    engine.dispose()


run_migrations()
