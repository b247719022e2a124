from pydantic import Field

from sliprow.accounts.schemas import UserProfile
from sliprow.schemas import ApiModel

STATE_PATTERN = r"^[A-Za-z0-9_-]{1,128}$"


class SignInStartRequest(ApiModel):
    redirect_uri: str = Field(max_length=2048)
    code_challenge: str = Field(
        pattern=r"^[A-Za-z0-9_-]{43}$",
        description="The SHA-256 of the code verifier, as base64url without padding.",
    )


class SignInStart(ApiModel):
    authorization_url: str
    state: str


class SignInRequest(ApiModel):
    code: str = Field(pattern=r"^[ -~]{1,2048}$")
    state: str = Field(pattern=STATE_PATTERN)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class SessionToken(ApiModel):
    token: str


class SignInResult(SessionToken):
    profile: UserProfile
