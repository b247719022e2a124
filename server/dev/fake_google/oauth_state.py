"""The codes, tokens and keys of the fake OAuth server."""

import hashlib
import secrets
import time
from dataclasses import dataclass
from typing import Any, Literal

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

CLIENT_ID = "sliprow-dev.apps.googleusercontent.com"
CLIENT_SECRET = "fake-google-client-secret-for-development"
KEY_ID = "fake-google-key"
TOKEN_KEY = jwt.Key.load(CLIENT_SECRET, "HS256")
TOKEN_LIFETIME_SECONDS = 3599

TokenKind = Literal["access", "refresh"]


@dataclass(frozen=True)
class Grant:
    email: str
    scopes: tuple[str, ...]


@dataclass(frozen=True)
class Authorization:
    """What an authorization code stands for."""

    grant: Grant
    redirect_uri: str
    code_challenge: str
    is_offline: bool


class OAuthState:
    """Tokens are signed rather than stored, so a sign-in outlasts a restart of the fake."""

    def __init__(self) -> None:
        self._signing_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._authorizations: dict[str, Authorization] = {}
        self._invalid_before: dict[tuple[str, TokenKind], int] = {}
        # Tests set these to script a faulty answer for one login.
        self.id_token_overrides: dict[str, dict[str, Any]] = {}
        self.emails_without_refresh_token: set[str] = set()
        self.unavailable_emails: set[str] = set()

    def issue_code(self, authorization: Authorization) -> str:
        code = f"4/{secrets.token_urlsafe(24)}"
        self._authorizations[code] = authorization
        return code

    def consume_code(self, code: str) -> Authorization | None:
        return self._authorizations.pop(code, None)

    def issue_token(self, grant: Grant, kind: TokenKind = "access") -> str:
        claims: dict[str, Any] = {
            "aud": kind,
            "email": grant.email,
            "scopes": grant.scopes,
            "issued_at_ns": time.time_ns(),
        }
        if kind == "access":
            claims["exp"] = int(time.time()) + TOKEN_LIFETIME_SECONDS
        return jwt.encode(claims, TOKEN_KEY)

    def get_grant(self, token: str, kind: TokenKind = "access") -> Grant | None:
        """Return None for an unknown, expired or revoked token."""
        try:
            claims = jwt.decode(token, TOKEN_KEY, audience=kind)
        except jwt.InvalidTokenError:
            return None
        if claims["issued_at_ns"] <= self._invalid_before.get((claims["email"], kind), 0):
            return None
        return Grant(claims["email"], tuple(claims["scopes"]))

    def expire_access_tokens(self, email: str) -> None:
        self._invalid_before[email, "access"] = time.time_ns()

    def revoke_grant(self, email: str) -> None:
        self.expire_access_tokens(email)
        self._invalid_before[email, "refresh"] = time.time_ns()

    def issue_id_token(self, email: str) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": "https://accounts.google.com",
            "aud": CLIENT_ID,
            "azp": CLIENT_ID,
            "sub": str(int(hashlib.sha256(email.encode()).hexdigest()[:17], 16)),
            "email": email,
            "email_verified": True,
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
            **self.id_token_overrides.get(email, {}),
        }
        return jwt.encode(claims, jwt.Key.load(self._signing_key, "RS256"), headers={"kid": KEY_ID})

    def get_public_keys(self) -> dict[str, str]:
        pem = self._signing_key.public_key().public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        return {KEY_ID: pem.decode()}
