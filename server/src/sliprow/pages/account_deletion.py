"""Account deletion in a browser, for someone who no longer has the app."""

import secrets
import uuid
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated

import jwt
from fastapi import APIRouter, Cookie, Form
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from sliprow.accounts.deletion import request_account_deletion
from sliprow.accounts.models import Account
from sliprow.auth.google_oauth import build_authorization_url
from sliprow.auth.schemas import SignInRequest
from sliprow.auth.sign_in import (
    ATTEMPT_LIFETIME,
    compute_code_challenge,
    create_sign_in_attempt,
    redeem_code,
)
from sliprow.auth.tokens import load_signing_key
from sliprow.context import Context, DatabaseSession
from sliprow.errors import ApiError
from sliprow.pages.rendering import render_page
from sliprow.settings import Settings

PATH = "/delete-account"
CONFIRMATION_WORD = "DELETE"
# A ticket is a JWT that proves a recent sign-in and allows nothing but the deletion.
TICKET_AUDIENCE = "sliprow-account-deletion"
TICKET_LIFETIME = timedelta(minutes=15)

router = APIRouter(prefix=PATH, include_in_schema=False)


@router.get("")
def show_deletion_page() -> HTMLResponse:
    return render_page("deletion_start.html", is_retry=False)


@router.post("/sign-in")
def start_deletion_sign_in(context: Context, session: DatabaseSession) -> RedirectResponse:
    """A cookie holds the PKCE verifier, which ties the sign-in to this browser."""
    public_url = context.settings.public_url
    code_verifier = secrets.token_urlsafe(32)
    code_challenge = compute_code_challenge(code_verifier)
    state = create_sign_in_attempt(session, f"{public_url}{PATH}/confirm", code_challenge)
    url = build_authorization_url(context, state, code_challenge, is_identity_only=True)
    response = RedirectResponse(url, HTTPStatus.SEE_OTHER)
    response.set_cookie(
        "code_verifier",
        code_verifier,
        max_age=int(ATTEMPT_LIFETIME.total_seconds()),
        path=PATH,
        secure=public_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )
    return response


@router.get("/confirm")
def show_confirmation_page(
    context: Context,
    session: DatabaseSession,
    code: str = "",
    state: str = "",
    code_verifier: Annotated[str, Cookie()] = "",
) -> HTMLResponse:
    try:
        request = SignInRequest(code=code, state=state, code_verifier=code_verifier)
        grant = redeem_code(context, session, request)
    except (ApiError, ValidationError):
        return _render_retry_page()
    account = session.scalar(select(Account).where(Account.google_subject == grant.subject))
    if account is None:
        return render_page("deletion_no_account.html", email=grant.email)
    if account.deletion_requested_at is not None:
        return render_page("deletion_started.html", email=account.email)
    ticket = _encode_ticket(context.settings, account)
    return _render_confirmation_form(account, ticket, clear_rows=False, is_mistyped=False)


@router.post("")
def submit_deletion(
    context: Context,
    session: DatabaseSession,
    ticket: Annotated[str, Form()] = "",
    confirmation: Annotated[str, Form()] = "",
    clear_rows: Annotated[bool, Form()] = False,
) -> HTMLResponse:
    account = _find_ticket_account(context.settings, session, ticket)
    if account is None:
        return _render_retry_page()
    if confirmation.strip().upper() != CONFIRMATION_WORD:
        return _render_confirmation_form(account, ticket, clear_rows=clear_rows, is_mistyped=True)
    request_account_deletion(session, account.id, clear_rows=clear_rows)
    return render_page("deletion_started.html", email=account.email)


def _encode_ticket(settings: Settings, account: Account) -> str:
    expires_at = datetime.now(UTC) + TICKET_LIFETIME
    claims = {"aud": TICKET_AUDIENCE, "sub": str(account.id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings))


def _find_ticket_account(settings: Settings, session: Session, ticket: str) -> Account | None:
    try:
        claims = jwt.decode(ticket, load_signing_key(settings), audience=TICKET_AUDIENCE)
    except jwt.InvalidTokenError:
        return None
    return session.get(Account, uuid.UUID(claims["sub"]))


def _render_retry_page() -> HTMLResponse:
    return render_page("deletion_start.html", HTTPStatus.BAD_REQUEST, is_retry=True)


def _render_confirmation_form(
    account: Account, ticket: str, *, clear_rows: bool, is_mistyped: bool
) -> HTMLResponse:
    return render_page(
        "deletion_confirm.html",
        email=account.email,
        ticket=ticket,
        clear_rows=clear_rows,
        is_mistyped=is_mistyped,
        confirmation_word=CONFIRMATION_WORD,
    )
