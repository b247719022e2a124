"""Signs test logins in through the real flow."""

import secrets
import uuid
from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit

import httpx

from sliprow.accounts.models import Account
from sliprow.auth.sign_in import compute_code_challenge

REDIRECT_URI = "sliprow://auth"

# Creating a client loads the CA bundle, which takes longer than a whole sign-in.
browser = httpx.Client(limits=httpx.Limits(max_keepalive_connections=0))


@dataclass(frozen=True)
class User:
    id: uuid.UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def create_email():
    return f"user-{secrets.token_hex(6)}@example.com"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_sign_in(client, code_verifier):
    body = {"redirectUri": REDIRECT_URI, "codeChallenge": compute_code_challenge(code_verifier)}
    return client.post("/auth/google/start", json=body).raise_for_status().json()


def answer_consent_page(client, authorization_url, **form):
    """Return the URL that the server's callback redirects to."""
    callback_url = browser.post(authorization_url, data=form).headers["location"]
    response = client.get(
        "/auth/google/callback", params=parse_query(callback_url), follow_redirects=False
    )
    return response.headers["location"]


def authorize(client, email, allow_spreadsheets=True):
    """Return the body for POST /auth/google."""
    code_verifier = secrets.token_urlsafe(32)
    authorization_url = start_sign_in(client, code_verifier)["authorizationUrl"]
    redirect_url = answer_consent_page(
        client, authorization_url, email=email, allow_spreadsheets=allow_spreadsheets
    )
    return {**parse_query(redirect_url), "codeVerifier": code_verifier}


def sign_in(client, email=None):
    """Without `email`, create a new account. With a known one, add a second phone."""
    email = email or create_email()
    result = client.post("/auth/google", json=authorize(client, email)).raise_for_status().json()
    return User(uuid.UUID(result["profile"]["id"]), email, result["token"])


def load_account(context, user):
    """Return None once the account is purged."""
    with context.session_factory() as session:
        return session.get(Account, user.id)


def delete_account(client, user, clear_rows=False):
    """Return the status: "deleting" or "deleted"."""
    response = client.delete("/account", params={"clearRows": clear_rows}, headers=user.headers)
    return response.raise_for_status().json()["status"]
