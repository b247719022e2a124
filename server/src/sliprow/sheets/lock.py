"""One writer per spreadsheet, across processes."""

from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import LockNotAvailable
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode

LOCK_TIMEOUT_SECONDS = 10


@contextmanager
def lock_spreadsheet(context: AppContext, spreadsheet_id: str) -> Iterator[Session]:
    """Hold an advisory lock and yield a session on the lock's own connection.

    The holder may commit as often as it likes. If the connection dies, the lock is released and
    the holder's next commit fails; a commit precedes every batch, so it sends no further one.
    """
    key = func.hashtextextended(f"spreadsheet:{spreadsheet_id}", 0)
    with context.engine.connect() as connection:
        try:
            connection.execute(
                select(func.set_config("lock_timeout", f"{LOCK_TIMEOUT_SECONDS}s", True))
            )
            connection.execute(select(func.pg_advisory_lock(key)))
        except OperationalError as error:
            if not isinstance(error.orig, LockNotAvailable):
                raise
            message = "Another write to the spreadsheet is still running."
            raise ApiError(ErrorCode.SPREADSHEET_BUSY, message, LOCK_TIMEOUT_SECONDS) from None
        try:
            connection.commit()
            with context.session_factory(bind=connection) as session:
                yield session
                session.commit()
        finally:
            if not connection.invalidated:
                connection.execute(select(func.pg_advisory_unlock(key)))
