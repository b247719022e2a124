"""The fake consent page. Any address that is typed into it becomes a test login."""

from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Query
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel, field_validator
from starlette.datastructures import URL

from dev.fake_google.oauth_state import CLIENT_ID, Authorization, Grant, OAuthState
from dev.rendering import render_dev_page
from sliprow.auth.google_oauth import SPREADSHEETS_SCOPE

CONSENT_PATH = "/o/oauth2/v2/auth"
TEST_LOGINS = ("alex@example.com", "sam@example.com")


class ConsentRequest(BaseModel):
    client_id: str
    response_type: Literal["code"]
    redirect_uri: str
    scope: str
    state: str
    code_challenge: str
    code_challenge_method: Literal["S256"]
    access_type: Literal["online", "offline"] = "online"

    @field_validator("client_id")
    @classmethod
    def validate_client_id(cls, client_id: str) -> str:
        if client_id != CLIENT_ID:
            raise ValueError("the OAuth client was not found")
        return client_id


class ConsentAnswer(BaseModel):
    email: str = ""
    test_login: str = ""
    allow_spreadsheets: bool = False
    cancel: bool = False


def create_consent_router(oauth: OAuthState) -> APIRouter:
    router = APIRouter()

    @router.get(CONSENT_PATH)
    async def show_consent_page(request: Annotated[ConsentRequest, Query()]) -> HTMLResponse:
        return render_dev_page(
            "consent.html",
            test_logins=TEST_LOGINS,
            asks_for_spreadsheets=SPREADSHEETS_SCOPE in request.scope.split(),
        )

    @router.post(CONSENT_PATH)
    async def submit_consent(
        request: Annotated[ConsentRequest, Query()], answer: Annotated[ConsentAnswer, Form()]
    ) -> RedirectResponse:
        email = (answer.test_login or answer.email).strip().lower()
        if answer.cancel or not email:
            outcome = {"error": "access_denied"}
        else:
            scopes = tuple(
                scope
                for scope in request.scope.split()
                if scope != SPREADSHEETS_SCOPE or answer.allow_spreadsheets
            )
            authorization = Authorization(
                grant=Grant(email, scopes),
                redirect_uri=request.redirect_uri,
                code_challenge=request.code_challenge,
                is_offline=request.access_type == "offline",
            )
            outcome = {"code": oauth.issue_code(authorization), "scope": " ".join(scopes)}
        url = URL(request.redirect_uri).include_query_params(state=request.state, **outcome)
        return RedirectResponse(url, HTTPStatus.FOUND)

    return router
