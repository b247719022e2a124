"""The long-lived objects of one API or worker process, and their FastAPI dependencies."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from typing import Annotated

from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from sliprow.auth.encryption import TokenCipher
from sliprow.database import create_database_engine
from sliprow.extraction.extractor import Extractor, create_ocr_extractor
from sliprow.google_endpoints import GoogleEndpoints
from sliprow.jobs.broker import create_celery, dispatch_jobs_after_commit
from sliprow.media.store import MediaStore, create_media_store
from sliprow.settings import Settings


@dataclass(frozen=True)
class Dependencies:
    """What an entry point may replace. The defaults are production's."""

    google: GoogleEndpoints = field(default_factory=GoogleEndpoints)
    create_extractor: Callable[[Settings], Extractor] = create_ocr_extractor


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    google: GoogleEndpoints
    engine: Engine
    session_factory: sessionmaker[Session]
    media_store: MediaStore
    token_cipher: TokenCipher
    celery: Celery


def create_context(settings: Settings, dependencies: Dependencies) -> AppContext:
    """Build the context without opening a connection."""
    engine = create_database_engine(settings)
    session_factory = sessionmaker(engine, expire_on_commit=False)
    celery = create_celery(settings)
    dispatch_jobs_after_commit(session_factory, celery)
    return AppContext(
        settings=settings,
        google=dependencies.google,
        engine=engine,
        session_factory=session_factory,
        media_store=create_media_store(settings.media_store_url),
        token_cipher=TokenCipher(settings.token_encryption_keys),
        celery=celery,
    )


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


def open_database_session(context: Context) -> Iterator[Session]:
    """Commit when the route returns; roll back when it raises."""
    with context.session_factory() as session:
        yield session
        session.commit()


# The "function" scope commits before the response is sent, so a 2xx means that it is stored.
DatabaseSession = Annotated[Session, Depends(open_database_session, scope="function")]
