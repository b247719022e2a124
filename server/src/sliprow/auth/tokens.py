"""Session tokens: JWTs that name a row of `user_sessions`."""

import uuid
from dataclasses import dataclass

import jwt

from sliprow.auth.models import UserSession
from sliprow.errors import ApiError, ErrorCode
from sliprow.settings import Settings

ALGORITHM = "HS256"
AUDIENCE = "sliprow-api"


@dataclass(frozen=True)
class SessionClaims:
    account_id: uuid.UUID
    session_id: uuid.UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.session_secret.get_secret_value(), ALGORITHM)


def encode_session_token(settings: Settings, user_session: UserSession) -> str:
    payload = {
        "aud": AUDIENCE,
        "sub": str(user_session.account_id),
        "sid": str(user_session.id),
        "exp": user_session.expires_at,
    }
    return jwt.encode(payload, load_signing_key(settings))


def decode_session_token(settings: Settings, token: str) -> SessionClaims:
    """Verify the signature and the expiry. Revocation is checked against the database."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            audience=AUDIENCE,
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        message = "The session token is invalid or expired."
        raise ApiError(ErrorCode.UNAUTHENTICATED, message) from error
    return SessionClaims(uuid.UUID(payload["sub"]), uuid.UUID(payload["sid"]))
