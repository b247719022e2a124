"""The calls to Google's OAuth endpoints."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime
from functools import partial
from typing import Any, cast

import httpx
import requests
import structlog
from google.auth.exceptions import GoogleAuthError, RefreshError, TransportError
from google.auth.transport.requests import Request
from google.oauth2 import id_token
from google.oauth2.credentials import Credentials
from google_auth_oauthlib.flow import Flow
from oauthlib.oauth2 import InvalidGrantError, OAuth2Error

from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode

SPREADSHEETS_SCOPE = "https://www.googleapis.com/auth/spreadsheets"
DRIVE_FILE_SCOPE = "https://www.googleapis.com/auth/drive.file"
# Google reports `email` under this name, so it is requested under it too.
IDENTITY_SCOPES = ("openid", "https://www.googleapis.com/auth/userinfo.email")
APP_SCOPES = (*IDENTITY_SCOPES, SPREADSHEETS_SCOPE, DRIVE_FILE_SCOPE)

ID_TOKEN_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
CLOCK_SKEW_SECONDS = 30
TIMEOUT_SECONDS = 8
RETRY_AFTER_SECONDS = 30

logger = structlog.get_logger()


@dataclass(frozen=True)
class AccessToken:
    value: str = field(repr=False)
    expires_at: datetime


@dataclass(frozen=True)
class GoogleGrant:
    subject: str
    email: str
    scopes: frozenset[str]
    access_token: AccessToken
    refresh_token: str | None = field(repr=False)


def build_authorization_url(
    context: AppContext, state: str, code_challenge: str, *, is_identity_only: bool = False
) -> str:
    """`is_identity_only` asks who the user is, without spreadsheet or offline access."""
    flow = _create_flow(context, IDENTITY_SCOPES if is_identity_only else APP_SCOPES)
    url: str
    url, _ = flow.authorization_url(
        state=state,
        code_challenge=code_challenge,
        code_challenge_method="S256",
        access_type="online" if is_identity_only else "offline",
        # Without `consent`, Google sends a refresh token on the first sign-in only.
        prompt="select_account" if is_identity_only else "select_account consent",
    )
    return url


def exchange_code(context: AppContext, code: str, code_verifier: str) -> GoogleGrant:
    # With no scopes to compare, oauthlib accepts a partial grant instead of raising.
    flow = _create_flow(context, scopes=None)
    try:
        token = flow.fetch_token(code=code, code_verifier=code_verifier, timeout=TIMEOUT_SECONDS)
    except InvalidGrantError as error:
        raise ApiError(ErrorCode.SIGN_IN_FAILED, "Google rejected the code.") from error
    except OAuth2Error as error:
        logger.error("google_code_exchange_failed", oauth_error=error.error)
        raise _create_unavailable_error() from error
    except requests.RequestException as error:
        raise _create_unavailable_error() from error
    claims = _verify_id_token(context, token.get("id_token", ""))
    expires_at = datetime.fromtimestamp(token["expires_at"], UTC)
    return GoogleGrant(
        subject=claims["sub"],
        email=claims["email"],
        scopes=frozenset(token.get("scope", ())),
        access_token=AccessToken(token["access_token"], expires_at),
        refresh_token=token.get("refresh_token"),
    )


def refresh_access_token(context: AppContext, refresh_token: str) -> AccessToken:
    credentials = Credentials(
        token=None,
        refresh_token=refresh_token,
        token_uri=context.google.token_url,
        client_id=context.settings.google_client_id,
        client_secret=context.settings.google_client_secret.get_secret_value(),
    )
    try:
        credentials.refresh(_create_transport())
    except RefreshError as error:
        # The message starts with the OAuth error code. Any other code, such as invalid_client,
        # is a fault of the deployment that signing in again would not repair.
        oauth_error = str(error.args[0]).partition(":")[0]
        if oauth_error in ("invalid_grant", "admin_policy_enforced"):
            message = "Google access was revoked or has expired."
            raise ApiError(ErrorCode.GOOGLE_ACCESS_EXPIRED, message) from error
        logger.error("google_token_refresh_failed", oauth_error=oauth_error[:100])
        raise _create_unavailable_error() from error
    except TransportError as error:
        raise _create_unavailable_error() from error
    assert credentials.token is not None and credentials.expiry is not None
    return AccessToken(credentials.token, credentials.expiry.replace(tzinfo=UTC))


def revoke_grant(context: AppContext, refresh_token: str) -> None:
    """End the grant on every phone. Google answers 400 when it has already ended."""
    try:
        response = httpx.post(
            context.google.revocation_url, data={"token": refresh_token}, timeout=TIMEOUT_SECONDS
        )
    except httpx.TransportError as error:
        raise _create_unavailable_error() from error
    if response.status_code not in (httpx.codes.OK, httpx.codes.BAD_REQUEST):
        raise _create_unavailable_error()


def _create_flow(context: AppContext, scopes: tuple[str, ...] | None) -> Flow:
    client_config = {
        "client_id": context.settings.google_client_id,
        "client_secret": context.settings.google_client_secret.get_secret_value(),
        "auth_uri": context.google.authorization_url,
        "token_uri": context.google.token_url,
    }
    return Flow.from_client_config(
        {"web": client_config},
        scopes=scopes,
        redirect_uri=f"{context.settings.public_url}/auth/google/callback",
        # The client keeps the verifier; the server sees it only when the code is redeemed.
        autogenerate_code_verifier=False,
    )


def _create_transport() -> Request:
    """google-auth's own timeout is 120 s, far past the phone's."""
    return cast(Request, partial(Request(), timeout=TIMEOUT_SECONDS))


def _verify_id_token(context: AppContext, token: str) -> Mapping[str, Any]:
    try:
        claims: Mapping[str, Any] = id_token.verify_token(
            token,
            _create_transport(),
            audience=context.settings.google_client_id,
            certs_url=context.google.certificates_url,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except TransportError as error:
        raise _create_unavailable_error() from error
    except (GoogleAuthError, ValueError) as error:
        raise ApiError(ErrorCode.SIGN_IN_FAILED, "The ID token is invalid.") from error
    if claims.get("iss") not in ID_TOKEN_ISSUERS:
        raise ApiError(ErrorCode.SIGN_IN_FAILED, "The ID token's issuer is not Google.")
    if not claims.get("email") or not claims.get("email_verified"):
        raise ApiError(ErrorCode.SIGN_IN_FAILED, "The ID token has no verified email address.")
    return claims


def _create_unavailable_error() -> ApiError:
    message = "Google's sign-in service did not answer."
    return ApiError(ErrorCode.GOOGLE_UNAVAILABLE, message, RETRY_AFTER_SECONDS)
