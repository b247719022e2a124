"""Server settings, read from environment variables of the same name in upper case."""

from typing import Annotated, ClassVar
from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MEBIBYTE = 1024 * 1024


def require_scheme(url: str, *schemes: str) -> None:
    """The error leaves `url` out, because it can hold a password."""
    if urlsplit(url).scheme not in schemes:
        raise ValueError(f"the URL's scheme must be one of: {', '.join(schemes)}")


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: int = Field(default=20, ge=2)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: SecretStr) -> SecretStr:
        require_scheme(url.get_secret_value(), "postgresql", "postgres", "postgresql+psycopg")
        return url


class Settings(DatabaseSettings):
    """No secret has a default, so a server that lacks one does not start."""

    IS_HTTPS_REQUIRED: ClassVar[bool] = True

    public_url: str
    app_redirect_uris: Annotated[list[str], NoDecode] = ["sliprow://auth"]
    cors_origins: Annotated[list[str], NoDecode] = []

    google_client_id: str
    google_client_secret: SecretStr
    session_secret: SecretStr = Field(min_length=32)
    # The first key encrypts; all of them decrypt.
    token_encryption_keys: Annotated[list[SecretStr], NoDecode] = Field(min_length=1)
    session_lifetime_days: int = Field(default=90, ge=1)

    celery_broker_url: SecretStr
    media_store_url: str
    smtp_url: SecretStr
    mail_sender: str
    # Shown on the privacy page.
    contact_email: str

    max_json_body_bytes: int = Field(default=8 * MEBIBYTE, ge=1)
    max_account_storage_bytes: int = Field(default=10 * 1024 * MEBIBYTE, ge=1)
    max_requests_per_minute: int = Field(default=1200, ge=1)
    unsaved_media_retention_days: int = Field(default=30, ge=1)

    # Each worker uses one core while it reads an image.
    extraction_worker_count: int = Field(default=2, ge=1)
    extraction_queue_size: int = Field(default=16, ge=0)

    @field_validator("app_redirect_uris", "cors_origins", "token_encryption_keys", mode="before")
    @classmethod
    def split_comma_separated_list(cls, value: object) -> object:
        if isinstance(value, str):
            return [item.strip() for item in value.split(",") if item.strip()]
        return value

    @field_validator("token_encryption_keys")
    @classmethod
    def validate_fernet_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            Fernet(key.get_secret_value())
        return keys

    @field_validator("smtp_url")
    @classmethod
    def validate_smtp_url(cls, url: SecretStr) -> SecretStr:
        require_scheme(url.get_secret_value(), "smtp", "smtps")
        return url

    @field_validator("media_store_url")
    @classmethod
    def validate_media_store_url(cls, url: str) -> str:
        require_scheme(url, "file", "s3")
        return url

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, url: str) -> str:
        parts = urlsplit(url)
        if parts.scheme not in ("http", "https") or not parts.hostname:
            raise ValueError(f"expected an absolute https URL, got {url!r}")
        return url.rstrip("/")

    @field_validator("public_url", "app_redirect_uris", "cors_origins")
    @classmethod
    def reject_http_urls(cls, value: str | list[str]) -> str | list[str]:
        for url in [value] if isinstance(value, str) else value:
            if cls.IS_HTTPS_REQUIRED and urlsplit(url).scheme == "http":
                raise ValueError(f"{url} must use https")
        return value
