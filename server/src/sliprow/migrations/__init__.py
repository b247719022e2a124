"""Alembic migrations. They are part of the package, so that an installed wheel can run them."""

from alembic import command
from alembic.config import Config

from sliprow.settings import DatabaseSettings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "sliprow:migrations")
    return config


def upgrade_database(settings: DatabaseSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")
