"""For tests that start the server as its command does."""

import httpx
from cryptography.fernet import Fernet

from tests.support.users import browser

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/sliprow",
    "PUBLIC_URL": "https://sliprow.example/",
    "GOOGLE_CLIENT_ID": "client-id",
    "GOOGLE_CLIENT_SECRET": "client-secret",
    "SESSION_SECRET": "s" * 32,
    "TOKEN_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "CELERY_BROKER_URL": "redis://localhost",
    "MEDIA_STORE_URL": "file:///var/lib/sliprow",
    "SMTP_URL": "smtps://localhost",
    "MAIL_SENDER": "no-reply@sliprow.example",
    "CONTACT_EMAIL": "privacy@sliprow.example",
}


def is_ready(api_url):
    try:
        return browser.get(f"{api_url}/health/ready").is_success
    except httpx.TransportError:
        return False
