"""FastAPI dependencies that authenticate a request's bearer token."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sliprow.accounts.models import Account
from sliprow.auth.models import UserSession
from sliprow.auth.sessions import get_active_user_session
from sliprow.auth.tokens import SessionClaims, decode_session_token
from sliprow.context import Context, DatabaseSession
from sliprow.errors import ApiError, ErrorCode

bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_claims(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> SessionClaims:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token.")
    return decode_session_token(context.settings, credentials.credentials)


CurrentClaims = Annotated[SessionClaims, Depends(get_current_claims)]


def get_current_session(claims: CurrentClaims, session: DatabaseSession) -> UserSession:
    user_session = get_active_user_session(session, claims)
    # Returns the connection to the pool: routes wait for uploads, OCR and Google without one.
    session.commit()
    return user_session


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_account(user_session: CurrentSession) -> Account:
    return user_session.account


CurrentAccount = Annotated[Account, Depends(get_current_account)]
