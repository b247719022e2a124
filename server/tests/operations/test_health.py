import pytest

from dev.background_server import find_free_port
from tests.support.database import terminate_connections


@pytest.fixture
def client_without_database(create_client):
    with create_client(database_url=f"postgresql://127.0.0.1:{find_free_port()}/sliprow") as client:
        yield client


def test_server_with_a_migrated_database_is_ready(client):
    assert client.get("/health/ready").status_code == 200


def test_server_without_a_database_is_live_but_not_ready(client_without_database):
    assert client_without_database.get("/health/live").status_code == 200
    assert client_without_database.get("/health/ready").status_code == 503


def test_database_outage_asks_for_a_retry_and_not_a_sign_in(client_without_database, user):
    response = client_without_database.get("/account", headers=user.headers)

    assert response.json()["code"] == "service_unavailable"
    assert "Retry-After" in response.headers


def test_first_request_after_a_database_restart_succeeds(create_client, empty_database_url):
    client = create_client(database_url=empty_database_url)
    context = client.app.state.context
    with context.engine.connect(), context.engine.connect():
        pass
    terminate_connections(context)

    assert client.get("/health/ready").status_code == 200
