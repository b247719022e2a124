"""One HTTP server that stands in for Google's OAuth, Sheets and Drive services."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_google.consent import CONSENT_PATH, create_consent_router
from dev.fake_google.oauth import create_oauth_router
from dev.fake_google.oauth_state import OAuthState
from dev.fake_google.sheets.api import create_api_router
from dev.fake_google.sheets.control import create_control_router
from dev.fake_google.sheets.pages import create_pages_router
from dev.fake_google.sheets.state import SheetsState
from sliprow.google_endpoints import GoogleEndpoints


class FakeGoogle:
    """`app` is the ASGI application; the other attributes are its state, which tests script."""

    def __init__(self) -> None:
        self.oauth = OAuthState()
        self.sheets = SheetsState()
        self.app = FastAPI(openapi_url=None)
        # The app's control panel calls /control/* from its own origin.
        self.app.add_middleware(
            CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
        )
        self.app.include_router(create_consent_router(self.oauth))
        self.app.include_router(create_oauth_router(self.oauth))
        self.app.include_router(create_api_router(self.sheets, self.oauth))
        self.app.include_router(create_control_router(self.sheets))
        self.app.include_router(create_pages_router(self.sheets))


def build_fake_endpoints(base_url: str) -> GoogleEndpoints:
    return GoogleEndpoints(
        authorization_url=f"{base_url}{CONSENT_PATH}",
        token_url=f"{base_url}/token",
        revocation_url=f"{base_url}/revoke",
        certificates_url=f"{base_url}/oauth2/v1/certs",
        sheets_url=f"{base_url}/",
        drive_url=f"{base_url}/drive/v3/",
        spreadsheets_url=f"{base_url}/spreadsheets",
    )
