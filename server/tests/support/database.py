from sqlalchemy import text


def terminate_connections(context):
    """Close the test database's other connections, as a restart of PostgreSQL does."""
    with context.engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid() "
                "AND backend_type = 'client backend'"
            )
        )
        connection.invalidate()
