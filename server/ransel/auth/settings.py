from functools import cache
from typing import Self

from pydantic import BaseModel, ConfigDict, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from ransel.auth.models import Provider


class ProviderSettings(BaseModel):
    model_config = ConfigDict(frozen=True)

    client_id: str
    client_secret: SecretStr
    discovery_url: str
    scope: str
    subject_claim: str


class VippsSettings(ProviderSettings):
    discovery_url: str = "https://api.vipps.no/access-management-1.0/access/.well-known/openid-configuration"
    scope: str = "openid name phoneNumber email"
    subject_claim: str = "sub"


class BankIdSettings(ProviderSettings):
    discovery_url: str = "https://auth.bankid.no/auth/realms/prod/.well-known/openid-configuration"
    scope: str = "openid profile"
    subject_claim: str = "bankid_altsub"


class AuthSettings(BaseSettings):
    """A provider is enabled by its variables, such as VIPPS_CLIENT_ID and VIPPS_CLIENT_SECRET."""

    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1, hide_input_in_errors=True)

    # Separate from SECRET_KEY, which can be rotated. Changing this key detaches every user from their account.
    identity_hash_key: SecretStr = Field(min_length=32)
    app_redirect_uris: list[str] = ["ransel://auth"]
    vipps: VippsSettings | None = None
    bankid: BankIdSettings | None = None

    @property
    def providers(self) -> dict[Provider, ProviderSettings]:
        candidates = {Provider.VIPPS: self.vipps, Provider.BANKID: self.bankid}
        return {provider: settings for provider, settings in candidates.items() if settings}

    @model_validator(mode="after")
    def require_provider(self) -> Self:
        if not self.providers:
            raise ValueError("set VIPPS_CLIENT_ID and VIPPS_CLIENT_SECRET, or the same variables for BANKID")
        return self


@cache
def get_auth_settings() -> AuthSettings:
    return AuthSettings()
