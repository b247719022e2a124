import json
import logging
from contextlib import redirect_stdout
from io import StringIO
from unittest.mock import Mock

import pytest
import structlog

from sliprow.logs import configure_logging
from tests.support.images import create_image, post_file, upload_image
from tests.support.users import authorize, create_email


@pytest.fixture
def log_output(monkeypatch):
    output = StringIO()
    monkeypatch.setattr(logging.root, "handlers", [])
    with redirect_stdout(output):
        configure_logging()
    yield output
    structlog.reset_defaults()


def test_request_is_one_json_line_with_the_responses_request_id(client, user, log_output):
    response = client.get("/account", headers=user.headers)

    entry = json.loads(log_output.getvalue())
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["route"], entry["status"]) == ("get_account", 200)


def test_sign_in_logs_no_code_token_or_address(client, log_output):
    email = create_email()

    body = authorize(client, email)
    token = client.post("/auth/google", json=body).json()["token"]

    logs = log_output.getvalue()
    assert "sign_in" in logs
    assert [value for value in (*body.values(), token, email) if value in logs] == []


def test_image_requests_log_no_key_or_link(client, user, log_output):
    media = upload_image(client, user)
    client.get(f"/media/{media['key']}", headers=user.headers)
    client.get(media["url"])

    logs = log_output.getvalue()
    assert "show_images_page" in logs
    assert media["key"] not in logs
    assert media["url"].rpartition("/")[2] not in logs


def test_crash_logs_the_exceptions_type_but_not_its_message(
    client, context, user, monkeypatch, log_output
):
    monkeypatch.setattr(context.media_store, "write", Mock(side_effect=KeyError("Rs 640 debited")))

    response = post_file(client, user, create_image())

    logs = log_output.getvalue()
    assert response.json()["code"] == "internal_error"
    assert "KeyError" in logs
    assert "Rs 640 debited" not in logs
