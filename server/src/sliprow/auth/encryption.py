"""Encryption of Google's tokens at rest."""

from collections.abc import Sequence

import structlog
from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from pydantic import SecretStr

from sliprow.errors import ApiError, ErrorCode

logger = structlog.get_logger()


class TokenCipher:
    """Encrypts with the first key and decrypts with any, so that keys can be rotated."""

    def __init__(self, keys: Sequence[SecretStr]) -> None:
        self._fernet = MultiFernet([Fernet(key.get_secret_value()) for key in keys])

    def encrypt(self, token: str) -> str:
        return self._fernet.encrypt(token.encode()).decode()

    def decrypt(self, encrypted_token: str) -> str:
        """A token whose key was removed counts as expired: signing in again replaces it."""
        try:
            return self._fernet.decrypt(encrypted_token).decode()
        except InvalidToken as error:
            logger.error("token_encryption_key_missing")
            message = "No key in TOKEN_ENCRYPTION_KEYS decrypts the stored Google token."
            raise ApiError(ErrorCode.GOOGLE_ACCESS_EXPIRED, message) from error
