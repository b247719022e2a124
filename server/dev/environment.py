"""The addresses of the development stack, read from SLIPROW_* environment variables."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from dev.fake_google.app import build_fake_endpoints
from dev.settings import APP_REDIRECT_URIS, DevSettings, create_dev_settings
from sliprow.google_endpoints import GoogleEndpoints


class DevEnvironment(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SLIPROW_", env_ignore_empty=True)

    api_port: int = 8000
    google_port: int = 8001
    app_port: int = 8081
    # This computer's address on the local network. Without it, only loopback is served.
    lan_host: str | None = None
    state_directory: Path = Path(__file__).parent.parent / ".dev"

    @property
    def bind_host(self) -> str:
        return "0.0.0.0" if self.lan_host else "127.0.0.1"

    @property
    def api_url(self) -> str:
        return f"http://{self.lan_host or 'localhost'}:{self.api_port}"

    @property
    def google_url(self) -> str:
        return f"http://{self.lan_host or 'localhost'}:{self.google_port}"

    def build_google_endpoints(self) -> GoogleEndpoints:
        return build_fake_endpoints(self.google_url)

    def create_settings(self, database_url: str, smtp_port: int) -> DevSettings:
        hosts = [host for host in ("localhost", "127.0.0.1", self.lan_host) if host]
        origins = [f"http://{host}:{self.app_port}" for host in hosts]
        browser_redirect_uris = [f"{origin}/consent-callback.html" for origin in origins]
        return create_dev_settings(
            database_url=database_url,
            state_directory=self.state_directory,
            public_url=self.api_url,
            smtp_port=smtp_port,
            cors_origins=origins,
            app_redirect_uris=[*APP_REDIRECT_URIS, *browser_redirect_uris],
        )
