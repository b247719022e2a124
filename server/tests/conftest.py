"""Shared fixtures: a real PostgreSQL database, fake Google over HTTP, and the API.

Tests commit, because locks and notifications need real transactions. They stay independent by
signing in as new accounts.
"""

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev.background_server import find_free_port, serve_in_thread
from dev.canned_extractor import CannedExtractor
from dev.database import DatabaseSetupError, create_temporary_database
from dev.fake_google.app import FakeGoogle, build_fake_endpoints
from dev.fake_google.sheets.state import SheetsSettings
from dev.mail_catcher import MailCatcher
from dev.settings import create_dev_settings
from sliprow.app import create_app
from sliprow.context import Dependencies
from sliprow.jobs.models import PendingJob
from sliprow.migrations import upgrade_database
from sliprow.settings import DatabaseSettings
from tests.support.spreadsheets import GoogleLogin, create_sheet
from tests.support.users import sign_in


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            upgrade_database(DatabaseSettings(database_url=url))
            yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error))


@pytest.fixture
def empty_database_url():
    """A migrated database for a test that changes every account or closes every connection."""
    with create_temporary_database() as url:
        upgrade_database(DatabaseSettings(database_url=url))
        yield url


@pytest.fixture(scope="session")
def fake_google():
    fake = FakeGoogle()
    fake.sheets.settings = SheetsSettings(user_quota=1_000_000, project_quota=1_000_000)
    return fake


@pytest.fixture(scope="session")
def fake_google_url(fake_google):
    with serve_in_thread(fake_google.app) as port:
        yield f"http://127.0.0.1:{port}"


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(MailCatcher(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def mail_catcher(smtp_server):
    return smtp_server.handler


@pytest.fixture(scope="session")
def create_settings(database_url, smtp_server, tmp_path_factory):
    state_directory = tmp_path_factory.mktemp("state")

    def create(**overrides):
        defaults = {
            "database_url": database_url,
            "state_directory": state_directory,
            "public_url": "https://testserver",
            "smtp_port": smtp_server.port,
            "celery_broker_url": "memory://",
            "max_requests_per_minute": 1_000_000,
        }
        return create_dev_settings(**(defaults | overrides))

    return create


@pytest.fixture(scope="session")
def dependencies(fake_google_url):
    return Dependencies(
        google=build_fake_endpoints(fake_google_url), create_extractor=lambda _: CannedExtractor()
    )


@pytest.fixture(scope="session")
def create_client(create_settings, dependencies):
    """`with create_client(setting=value) as client` starts another API on the same database."""

    def create(**overrides):
        app = create_app(create_settings(**overrides), dependencies)
        return TestClient(app, base_url="https://testserver")

    return create


@pytest.fixture(scope="session")
def shared_client(create_client):
    with create_client() as client:
        yield client


@pytest.fixture
def client(shared_client):
    yield shared_client
    shared_client.cookies.clear()
    shared_client.app.dependency_overrides.clear()
    with shared_client.app.state.context.session_factory.begin() as session:
        session.execute(delete(PendingJob))


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def user(client):
    return sign_in(client)


@pytest.fixture
def other_user(client):
    return sign_in(client)


@pytest.fixture
def google(user, fake_google_url):
    return GoogleLogin(fake_google_url, user.email)


@pytest.fixture
def sheet(client, user, fake_google_url):
    """A new spreadsheet, linked to `user`."""
    return create_sheet(client, user, fake_google_url)
