"""The fake token, key and revocation endpoints."""

import base64
import hashlib
from collections.abc import Mapping
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import JSONResponse

from dev.fake_google.oauth_state import (
    CLIENT_ID,
    CLIENT_SECRET,
    TOKEN_LIFETIME_SECONDS,
    Grant,
    OAuthState,
)

BASIC_AUTHORIZATION = "Basic " + base64.b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()


def create_oauth_router(oauth: OAuthState) -> APIRouter:
    router = APIRouter()

    @router.post("/token")
    async def issue_tokens(request: Request) -> JSONResponse:
        form = {name: str(value) for name, value in (await request.form()).items()}
        has_client_credentials = request.headers.get("authorization") == BASIC_AUTHORIZATION or (
            form.get("client_id") == CLIENT_ID and form.get("client_secret") == CLIENT_SECRET
        )
        if not has_client_credentials:
            return _create_error("invalid_client", "Unauthorized", HTTPStatus.UNAUTHORIZED)
        match form.get("grant_type"):
            case "authorization_code":
                return _exchange_code(oauth, form)
            case "refresh_token":
                return _refresh_access_token(oauth, form)
            case _:
                return _create_error("unsupported_grant_type", "Invalid grant_type")

    @router.get("/oauth2/v1/certs")
    async def get_public_keys() -> dict[str, str]:
        return oauth.get_public_keys()

    @router.post("/revoke")
    async def revoke_token(token: Annotated[str, Form()]) -> JSONResponse:
        grant = oauth.get_grant(token, "refresh") or oauth.get_grant(token, "access")
        if grant is None:
            return _create_error("invalid_token", "Token expired or revoked")
        if grant.email in oauth.unavailable_emails:
            return _create_outage_error()
        oauth.revoke_grant(grant.email)
        return JSONResponse({})

    @router.post("/control/logins/{email}/revoke", status_code=HTTPStatus.NO_CONTENT)
    async def revoke_login_grant(email: str) -> None:
        """As if the user had removed Sliprow in their Google account's settings."""
        oauth.revoke_grant(email)

    return router


def _exchange_code(oauth: OAuthState, form: Mapping[str, str]) -> JSONResponse:
    authorization = oauth.consume_code(form.get("code", ""))
    if authorization is None:
        return _create_error("invalid_grant", "Malformed auth code.")
    if form.get("redirect_uri") != authorization.redirect_uri:
        return _create_error("redirect_uri_mismatch", "Bad Request")
    digest = hashlib.sha256(form.get("code_verifier", "").encode()).digest()
    if base64.urlsafe_b64encode(digest).decode().rstrip("=") != authorization.code_challenge:
        return _create_error("invalid_grant", "Invalid code verifier.")
    grant = authorization.grant
    is_offline = authorization.is_offline and grant.email not in oauth.emails_without_refresh_token
    return _create_token_response(oauth, grant, has_refresh_token=is_offline)


def _refresh_access_token(oauth: OAuthState, form: Mapping[str, str]) -> JSONResponse:
    grant = oauth.get_grant(form.get("refresh_token", ""), "refresh")
    if grant is None:
        return _create_error("invalid_grant", "Token has been expired or revoked.")
    return _create_token_response(oauth, grant, has_refresh_token=False)


def _create_token_response(
    oauth: OAuthState, grant: Grant, *, has_refresh_token: bool
) -> JSONResponse:
    if grant.email in oauth.unavailable_emails:
        return _create_outage_error()
    body = {
        "access_token": oauth.issue_token(grant),
        "expires_in": TOKEN_LIFETIME_SECONDS,
        "scope": " ".join(grant.scopes),
        "token_type": "Bearer",
        "id_token": oauth.issue_id_token(grant.email),
    }
    if has_refresh_token:
        body["refresh_token"] = oauth.issue_token(grant, "refresh")
    return JSONResponse(body)


def _create_outage_error() -> JSONResponse:
    return _create_error("internal_failure", "Backend Error", HTTPStatus.BAD_GATEWAY)


def _create_error(
    error: str, description: str, status: HTTPStatus = HTTPStatus.BAD_REQUEST
) -> JSONResponse:
    return JSONResponse({"error": error, "error_description": description}, status)
