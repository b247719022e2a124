import pytest
from click.testing import CliRunner

from sliprow.cli import main
from sliprow.settings import Settings
from tests.support.processes import PRODUCTION_ENVIRONMENT


def run_serve_command(**changes):
    return CliRunner().invoke(main, ["serve"], env=PRODUCTION_ENVIRONMENT | changes)


def test_lists_are_read_from_comma_separated_variables(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    monkeypatch.setenv("APP_REDIRECT_URIS", "a://auth, b://auth")

    assert Settings().app_redirect_uris == ["a://auth", "b://auth"]


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_server_refuses_to_start_without_a_required_variable(name):
    result = run_serve_command(**{name: None})

    assert result.exit_code == 1
    assert f"{name}: Field required" in result.output


@pytest.mark.parametrize("name", ["PUBLIC_URL", "APP_REDIRECT_URIS", "CORS_ORIGINS"])
def test_server_refuses_to_start_with_an_http_address(name):
    result = run_serve_command(**{name: "http://sliprow.example"})

    assert result.exit_code == 1
    assert "must use https" in result.output


@pytest.mark.parametrize(
    "name",
    ["SESSION_SECRET", "TOKEN_ENCRYPTION_KEYS", "DATABASE_URL", "SMTP_URL", "MEDIA_STORE_URL"],
)
def test_invalid_value_is_named_but_not_printed(name):
    result = run_serve_command(**{name: "hunter2"})

    assert f"{name}: " in result.output
    assert "hunter2" not in result.output
