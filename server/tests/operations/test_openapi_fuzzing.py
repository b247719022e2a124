"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI document."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.background_server import serve_in_thread
from sliprow.app import create_app
from sliprow.openapi import build_openapi_document
from tests.support.images import upload_image

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_dict(build_openapi_document(), config=config)


@pytest.fixture(scope="module")
def api_url(create_settings, dependencies):
    with serve_in_thread(create_app(create_settings(), dependencies)) as port:
        yield f"http://127.0.0.1:{port}"


@pytest.fixture
def existing_ids(client, user, sheet):
    """Generated ids match nothing, which would end most requests at their first lookup."""
    return {"spreadsheetId": sheet.id, "key": upload_image(client, user)["key"]}


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_not_a_server_error(case, api_url, user, existing_ids):
    if isinstance(case.body, dict):
        case.body |= {name: value for name, value in existing_ids.items() if name in case.body}

    case.call_and_validate(
        base_url=api_url,
        headers=user.headers,
        checks=[not_a_server_error, response_schema_conformance],
    )
