"""Checks every operation in the OpenAPI document, so that a new one is covered at once."""

import re
import uuid
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from sliprow.auth.tokens import load_signing_key
from sliprow.openapi import build_openapi_document
from tests.support.users import delete_account

PUBLIC_OPERATIONS = {
    ("POST", "/auth/google/start"),
    ("POST", "/auth/google"),
    ("GET", "/account/{account_id}/status"),
    ("GET", "/health/live"),
    ("GET", "/health/ready"),
}
PROTECTED_OPERATIONS = sorted(
    (method.upper(), path)
    for path, methods in build_openapi_document()["paths"].items()
    for method in methods
    if (method.upper(), path) not in PUBLIC_OPERATIONS
)

for_every_operation = pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)


def get_error_code(client, method, path, token):
    url = re.sub(r"\{\w+\}", uuid.uuid4().hex, path)
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return client.request(method, url, headers=headers).json()["code"]


def read_claims(user):
    return jwt.decode(user.token, options={"verify_signature": False})


@for_every_operation
def test_request_without_a_token_is_refused(client, method, path):
    assert get_error_code(client, method, path, token=None) == "unauthenticated"


@for_every_operation
def test_token_signed_with_another_key_is_refused(client, user, method, path):
    token = jwt.encode(read_claims(user), jwt.Key.load("x" * 32, "HS256"))

    assert get_error_code(client, method, path, token) == "unauthenticated"


@for_every_operation
def test_unsigned_token_is_refused(client, user, method, path):
    token = jwt.encode(read_claims(user), None, algorithm="none")

    assert get_error_code(client, method, path, token) == "unauthenticated"


@for_every_operation
def test_expired_token_is_refused(client, context, user, method, path):
    claims = read_claims(user) | {"exp": datetime.now(UTC) - timedelta(seconds=1)}
    token = jwt.encode(claims, load_signing_key(context.settings))

    assert get_error_code(client, method, path, token) == "unauthenticated"


@for_every_operation
def test_signed_out_token_is_refused(client, user, method, path):
    client.post("/auth/sign-out", headers=user.headers).raise_for_status()

    assert get_error_code(client, method, path, user.token) == "unauthenticated"


@pytest.mark.parametrize(
    ("method", "path"),
    [operation for operation in PROTECTED_OPERATIONS if operation != ("DELETE", "/account")],
)
def test_token_of_a_deleted_account_is_refused(client, user, method, path):
    delete_account(client, user)

    assert get_error_code(client, method, path, user.token) == "account_deleted"
