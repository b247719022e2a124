"""`fixtures/database-*.sql` are dumps of the database at each revision. Never regenerate one:
add a dump for each later format instead."""

import uuid
from io import BytesIO, StringIO
from pathlib import Path

import pytest
from alembic import command

from dev.database import create_temporary_database
from sliprow.database import create_database_engine
from sliprow.migrations import create_alembic_config, upgrade_database
from sliprow.settings import DatabaseSettings
from tests.support.jobs import run_retries
from tests.support.users import User, load_account

DUMP_PATHS = sorted((Path(__file__).parent.parent / "fixtures").glob("database-*.sql"))
# The secrets and the rows that the dumps were made with.
SESSION_SECRET = "the-session-secret-of-the-database-fixture"
ENCRYPTION_KEY = "dGhlLWtleS1vZi10aGUtZGF0YWJhc2UtZml4dHVyZSE="
USER = User(
    id=uuid.UUID("11111111-1111-4111-8111-111111111111"),
    email="fixture@example.com",
    token=(
        "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJhdWQiOiJzbGlwcm93LWFwaSIsInN1YiI6IjExMTExMTExLTE"
        "xMTEtNDExMS04MTExLTExMTExMTExMTExMSIsInNpZCI6IjIyMjIyMjIyLTIyMjItNDIyMi04MjIyLTIyMjIyMjI"
        "yMjIyMiIsImV4cCI6NDkyMjg5OTIwMH0.jGlf7Fta5iACCkcKeQcYktON3v5qiHSkVHK2w-_5pd8"
    ),
)
MEDIA_KEY = "a" * 32
LINK_TOKEN = "b" * 32


@pytest.fixture(scope="module", params=DUMP_PATHS, ids=lambda path: path.stem)
def client_on_dump(request, create_client):
    with create_temporary_database() as url:
        settings = DatabaseSettings(database_url=url)
        engine = create_database_engine(settings)
        with engine.begin() as connection:
            connection.exec_driver_sql(request.param.read_text())
        engine.dispose()
        upgrade_database(settings)
        with create_client(
            database_url=url, session_secret=SESSION_SECRET, token_encryption_keys=[ENCRYPTION_KEY]
        ) as client:
            yield client


@pytest.fixture
def dump_context(client_on_dump):
    return client_on_dump.app.state.context


def test_upgraded_dump_matches_the_models(dump_context):
    config = create_alembic_config(dump_context.settings)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


def test_stored_session_is_still_signed_in(client_on_dump):
    profile = client_on_dump.get("/account", headers=USER.headers).json()

    assert profile["email"] == USER.email


def test_stored_refresh_token_is_still_decrypted(dump_context):
    encrypted_token = load_account(dump_context, USER).encrypted_refresh_token

    assert dump_context.token_cipher.decrypt(encrypted_token) == "fixture-refresh-token"


def test_stored_image_link_still_opens(client_on_dump, dump_context):
    dump_context.media_store.write(MEDIA_KEY, BytesIO(b"image"))

    assert client_on_dump.get(f"/images/{LINK_TOKEN}/image.jpg").content == b"image"


def test_stored_job_still_runs(dump_context, mail_catcher):
    initial_count = len(mail_catcher.get_messages(USER.email))

    run_retries(dump_context)

    assert len(mail_catcher.get_messages(USER.email)) == initial_count + 1
