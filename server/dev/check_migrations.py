"""`python -m dev.check_migrations` runs `alembic check` on a newly migrated database."""

import sys

from alembic import command
from alembic.util import CommandError
from pydantic import SecretStr

from dev.database import DatabaseSetupError, create_temporary_database
from sliprow.migrations import create_alembic_config, upgrade_database
from sliprow.settings import DatabaseSettings


def check_migrations() -> None:
    with create_temporary_database() as database_url:
        settings = DatabaseSettings(database_url=SecretStr(database_url))
        upgrade_database(settings)
        command.check(create_alembic_config(settings))


if __name__ == "__main__":
    try:
        check_migrations()
    except (CommandError, DatabaseSetupError) as error:
        sys.exit(str(error))
