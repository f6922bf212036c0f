from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from ransel.auth.models import Provider
from ransel.core.schemas import Schema, ShortText
from ransel.core.translations import DEFAULT_LANGUAGE
from ransel.users.schemas import ProfileEntity


class AuthorizationRequest(BaseModel):
    """The app's query string, with OAuth's parameter names."""

    redirect_uri: str
    state: str = Field(min_length=1, max_length=512)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]
    ui_locales: str = Field(DEFAULT_LANGUAGE, max_length=100)
    provider: Provider | None = None


class CodeExchange(Schema):
    code: str = Field(pattern=r"^[A-Za-z0-9_-]{1,128}$")
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class SignInInput(CodeExchange):
    device_name: ShortText = ""
    locale: str = Field(DEFAULT_LANGUAGE, pattern=r"^[a-z]{2,3}$", description="The language of a new user.")


class SignInResult(Schema):
    token: str
    profile: ProfileEntity


class ProviderLink(Schema):
    provider: Provider
    is_linked: bool


class ProviderLinkList(Schema):
    providers: list[ProviderLink]


class DeviceSession(Schema):
    id: UUID
    device_name: str
    created_at: datetime
    is_current: bool


class DeviceSessionList(Schema):
    sessions: list[DeviceSession]
