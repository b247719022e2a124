import uuid

import pytest
from click.testing import CliRunner

from dev.background_server import find_free_port
from sliprow.cli import main
from tests.support.processes import PRODUCTION_ENVIRONMENT


@pytest.fixture
def run_command(database_url):
    def run(*arguments, **variables):
        environment = {"DATABASE_URL": database_url, "CELERY_BROKER_URL": "memory://", **variables}
        return CliRunner().invoke(main, arguments, env=PRODUCTION_ENVIRONMENT | environment)

    return run


def test_delete_account_closes_the_account(client, run_command, user):
    run_command("delete-account", str(user.id))

    assert client.get("/account", headers=user.headers).json()["code"] == "account_deleted"


def test_delete_account_reports_an_unknown_id(run_command):
    assert "No account has the id" in run_command("delete-account", str(uuid.uuid4())).output


def test_migrate_reports_an_unreachable_database(run_command):
    result = run_command("migrate", DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/db")

    assert result.exit_code == 1
    assert result.output.startswith("Error: DATABASE_URL")


@pytest.mark.usefixtures("user")
def test_rotate_keys_reports_tokens_that_no_key_decrypts(run_command):
    result = run_command("rotate-keys")

    assert result.exit_code == 1
    assert "TOKEN_ENCRYPTION_KEYS" in result.output
