import re
from http import HTTPStatus

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse
from starlette.datastructures import URL

from sliprow.accounts.schemas import UserProfile
from sliprow.auth.dependencies import CurrentSession
from sliprow.auth.google_oauth import build_authorization_url
from sliprow.auth.schemas import (
    STATE_PATTERN,
    SessionToken,
    SignInRequest,
    SignInResult,
    SignInStart,
    SignInStartRequest,
)
from sliprow.auth.sessions import renew_user_session, start_user_session
from sliprow.auth.sign_in import (
    create_sign_in_attempt,
    find_redirect_uri,
    redeem_code,
    save_account,
)
from sliprow.context import Context, DatabaseSession
from sliprow.errors import ApiError, ErrorCode
from sliprow.pages.rendering import render_page

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/google/start")
def start_sign_in(
    body: SignInStartRequest, context: Context, session: DatabaseSession
) -> SignInStart:
    """Issue the URL of Google's consent page."""
    if body.redirect_uri not in context.settings.app_redirect_uris:
        message = "redirectUri is not in the server's APP_REDIRECT_URIS."
        raise ApiError(ErrorCode.REDIRECT_URI_NOT_ALLOWED, message)
    state = create_sign_in_attempt(session, body.redirect_uri, body.code_challenge)
    authorization_url = build_authorization_url(context, state, body.code_challenge)
    return SignInStart(authorization_url=authorization_url, state=state)


@router.get("/google/callback", include_in_schema=False)
def forward_google_callback(
    session: DatabaseSession, state: str = "", code: str = "", error: str = "access_denied"
) -> Response:
    """Redirect the browser to the attempt's redirect URI with `state` and `code` or `error`."""
    redirect_uri = find_redirect_uri(session, state) if re.fullmatch(STATE_PATTERN, state) else None
    if redirect_uri is None:
        return render_page("sign_in_expired.html", HTTPStatus.BAD_REQUEST)
    outcome = {"code": code} if code else {"error": error}
    url = URL(redirect_uri).include_query_params(state=state, **outcome)
    return RedirectResponse(url, HTTPStatus.FOUND)


@router.post("/google")
def sign_in(body: SignInRequest, context: Context, session: DatabaseSession) -> SignInResult:
    """Exchange the authorization code for a session token."""
    grant = redeem_code(context, session, body)
    account = save_account(context, session, grant)
    token = start_user_session(session, context.settings, account)
    return SignInResult(token=token, profile=UserProfile.model_validate(account))


@router.post("/renew")
def renew_session(user_session: CurrentSession, context: Context) -> SessionToken:
    """Extend the session by a full lifetime."""
    return SessionToken(token=renew_user_session(context.settings, user_session))


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(user_session: CurrentSession, session: DatabaseSession) -> None:
    """End this session. The account's other sessions and its Google grant stay."""
    session.delete(user_session)
