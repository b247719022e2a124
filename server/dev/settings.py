"""Settings for a server that talks to fake Google over plain http."""

import os
import secrets
from pathlib import Path
from typing import Any

from cryptography.fernet import Fernet
from pydantic import BaseModel, Field

from dev.fake_google.oauth_state import CLIENT_ID, CLIENT_SECRET
from sliprow.database import parse_database_url
from sliprow.settings import Settings

APP_REDIRECT_URIS = ["sliprow://auth", "sliprow-preview://auth", "sliprow-dev://auth"]


class DevSettings(Settings):
    IS_HTTPS_REQUIRED = False


class DevSecrets(BaseModel):
    session_secret: str = Field(default_factory=lambda: secrets.token_urlsafe(48))
    token_encryption_key: str = Field(default_factory=lambda: Fernet.generate_key().decode())


def load_dev_secrets(state_directory: Path) -> DevSecrets:
    """Generate the secrets on the first run and keep them, so that sessions outlast a restart."""
    path = state_directory / "secrets.json"
    if not path.exists():
        state_directory.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(DevSecrets().model_dump_json())
    return DevSecrets.model_validate_json(path.read_text())


def build_broker_url(database_url: str) -> str:
    """Kombu's SQLAlchemy transport makes PostgreSQL the Celery broker."""
    return "sqla+" + parse_database_url(database_url).render_as_string(hide_password=False)


def create_dev_settings(
    *, database_url: str, state_directory: Path, public_url: str, smtp_port: int, **overrides: Any
) -> DevSettings:
    """Every setting that is not given here is still read from the environment."""
    # oauthlib refuses an http token endpoint unless this variable is set.
    os.environ["OAUTHLIB_INSECURE_TRANSPORT"] = "1"
    dev_secrets = load_dev_secrets(state_directory)
    values: dict[str, Any] = {
        "database_url": database_url,
        "public_url": public_url,
        "app_redirect_uris": APP_REDIRECT_URIS,
        "google_client_id": CLIENT_ID,
        "google_client_secret": CLIENT_SECRET,
        "session_secret": dev_secrets.session_secret,
        "token_encryption_keys": [dev_secrets.token_encryption_key],
        "celery_broker_url": build_broker_url(database_url),
        "media_store_url": (state_directory / "media").resolve().as_uri(),
        "smtp_url": f"smtp://127.0.0.1:{smtp_port}",
        "mail_sender": "Sliprow <no-reply@example.com>",
        "contact_email": "privacy@example.com",
    }
    return DevSettings(**(values | overrides))
