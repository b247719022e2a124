import secrets
from datetime import timedelta

import pytest
from sqlalchemy import func, update

from dev.fake_google.oauth_state import OAuthState
from sliprow.auth.google_oauth import APP_SCOPES
from sliprow.auth.models import SignInAttempt
from sliprow.auth.sign_in import compute_code_challenge
from tests.support.users import (
    REDIRECT_URI,
    answer_consent_page,
    authorize,
    create_email,
    load_account,
    parse_query,
    sign_in,
    start_sign_in,
)

CODE_VERIFIER = secrets.token_urlsafe(32)


def test_code_challenge_matches_the_example_in_rfc_7636():
    code_challenge = compute_code_challenge("dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk")

    assert code_challenge == "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def test_consent_url_asks_for_offline_access_with_pkce(client):
    start = start_sign_in(client, CODE_VERIFIER)

    query = parse_query(start["authorizationUrl"])

    assert query["scope"].split() == list(APP_SCOPES)
    assert query["access_type"] == "offline"
    assert "consent" in query["prompt"].split()
    assert query["code_challenge"] == compute_code_challenge(CODE_VERIFIER)
    assert query["state"] == start["state"]


def test_first_sign_in_creates_a_profile_without_a_spreadsheet(client):
    email = create_email()

    profile = client.post("/auth/google", json=authorize(client, email)).json()["profile"]

    assert (profile["email"], profile["spreadsheetId"]) == (email, None)


def test_second_sign_in_finds_the_same_account(client, user):
    assert sign_in(client, user.email).id == user.id


def test_account_follows_the_google_subject_when_the_email_changes(
    client, context, fake_google, user
):
    new_email = create_email()
    subject = load_account(context, user).google_subject
    fake_google.oauth.id_token_overrides[new_email] = {"sub": subject}

    assert sign_in(client, new_email).id == user.id
    assert load_account(context, user).email == new_email


def test_redirect_uri_outside_the_allowlist_is_refused(client):
    body = {"redirectUri": "other://auth", "codeChallenge": compute_code_challenge(CODE_VERIFIER)}

    response = client.post("/auth/google/start", json=body)

    assert response.json()["code"] == "redirect_uri_not_allowed"


def test_cancelled_consent_returns_to_the_app_with_an_error(client):
    start = start_sign_in(client, CODE_VERIFIER)

    redirect_url = answer_consent_page(client, start["authorizationUrl"], cancel=True)

    assert redirect_url == f"{REDIRECT_URI}?state={start['state']}&error=access_denied"


@pytest.mark.parametrize("state", ["unknown", "", "\x00"])
def test_callback_with_an_unknown_state_shows_a_page_and_does_not_redirect(client, state):
    response = client.get("/auth/google/callback", params={"state": state, "code": "4/code"})

    assert response.status_code == 400
    assert "This sign-in has expired" in response.text


def test_unticked_spreadsheets_scope_is_refused(client):
    body = authorize(client, create_email(), allow_spreadsheets=False)

    assert client.post("/auth/google", json=body).json()["code"] == "scope_not_granted"


def test_state_is_accepted_once(client):
    body = authorize(client, create_email())
    client.post("/auth/google", json=body).raise_for_status()

    assert client.post("/auth/google", json=body).json()["code"] == "sign_in_failed"


def test_expired_state_is_refused(client, context):
    body = authorize(client, create_email())
    with context.session_factory.begin() as session:
        session.execute(update(SignInAttempt).values(expires_at=func.now() - timedelta(seconds=1)))

    assert client.post("/auth/google", json=body).json()["code"] == "sign_in_failed"


@pytest.mark.parametrize("change", [{"codeVerifier": CODE_VERIFIER}, {"code": "4/unknown"}])
def test_wrong_verifier_or_code_is_refused(client, change):
    body = authorize(client, create_email()) | change

    assert client.post("/auth/google", json=body).json()["code"] == "sign_in_failed"


@pytest.mark.parametrize(
    "claims",
    [{"aud": "other-client"}, {"iss": "other-issuer"}, {"exp": 1}, {"email_verified": False}],
)
def test_id_token_with_a_wrong_claim_is_refused(client, fake_google, claims):
    email = create_email()
    fake_google.oauth.id_token_overrides[email] = claims

    response = client.post("/auth/google", json=authorize(client, email))

    assert response.json()["code"] == "sign_in_failed"


def test_id_token_with_a_wrong_signature_is_refused(client, fake_google, monkeypatch):
    other_public_keys = OAuthState().get_public_keys()
    monkeypatch.setattr(fake_google.oauth, "get_public_keys", lambda: other_public_keys)

    response = client.post("/auth/google", json=authorize(client, create_email()))

    assert response.json()["code"] == "sign_in_failed"


def test_google_outage_asks_the_app_to_retry(client, fake_google):
    email = create_email()
    fake_google.oauth.unavailable_emails.add(email)

    response = client.post("/auth/google", json=authorize(client, email))

    assert response.json()["code"] == "google_unavailable"
    assert "Retry-After" in response.headers


def test_sign_in_without_a_refresh_token_keeps_the_stored_one(client, context, fake_google, user):
    stored_token = load_account(context, user).encrypted_refresh_token
    fake_google.oauth.emails_without_refresh_token.add(user.email)

    sign_in(client, user.email)

    assert load_account(context, user).encrypted_refresh_token == stored_token


def test_first_sign_in_without_a_refresh_token_is_refused(client, fake_google):
    email = create_email()
    fake_google.oauth.emails_without_refresh_token.add(email)

    response = client.post("/auth/google", json=authorize(client, email))

    assert response.json()["code"] == "sign_in_failed"
