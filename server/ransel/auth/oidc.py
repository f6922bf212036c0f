"""OpenID Connect with Vipps and BankID."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.flask_client import FlaskIntegration, FlaskOAuth2App
from joserfc.errors import JoseError
from pydantic import BaseModel
from requests import RequestException

from ransel.auth.identities import VerifiedIdentity, hash_subject
from ransel.auth.login_store import PendingLogin
from ransel.auth.models import Provider
from ransel.auth.settings import ProviderSettings, get_auth_settings
from ransel.core.schemas import Name
from ransel.core.settings import get_settings

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 10


class ProviderError(Exception):
    def __init__(self, oauth_error: str) -> None:
        super().__init__(oauth_error)
        self.oauth_error = oauth_error


class _NameClaims(BaseModel):
    given_name: Name
    family_name: Name


class _VippsUserInfo(_NameClaims):
    phone_number: str
    email: str | None = None
    email_verified: bool = False


def build_authorization_url(login: PendingLogin) -> str:
    with _open_client(login.provider) as client:
        authorization = client.create_authorization_url(
            _build_callback_url(login.provider),
            state=login.state,
            nonce=login.nonce,
            code_verifier=login.code_verifier,
            ui_locales=login.app_request.ui_locales,
        )
        return str(authorization["url"])


def fetch_identity(login: PendingLogin, code: str) -> VerifiedIdentity:
    """Redeem the provider's `code`, and validate the ID token's signature, issuer, audience, lifetime and nonce."""
    subject_claim = get_auth_settings().providers[login.provider].subject_claim
    with _open_client(login.provider) as client:
        callback_url = _build_callback_url(login.provider)
        token = client.fetch_access_token(callback_url, code=code, code_verifier=login.code_verifier)
        claims = client.parse_id_token(token, login.nonce, claims_options={subject_claim: {"essential": True}})
        if claims is None:
            raise ValueError("The token response has no id_token.")

        names: _NameClaims
        phone = email = None
        if login.provider == Provider.VIPPS:
            # Authlib compares the response's `sub` with that of the token's `userinfo`.
            names = user_info = _VippsUserInfo.model_validate(client.userinfo(token={**token, "userinfo": claims}))
            phone = "+" + user_info.phone_number.removeprefix("+")
            email = user_info.email if user_info.email_verified else None
        else:
            # BankID's phone number and e-mail address are typed by the user, so they prove nothing.
            names = _NameClaims.model_validate(claims)

    return VerifiedIdentity(
        provider=login.provider,
        national_id_hash=hash_subject(login.provider, str(claims[subject_claim])),
        first_name=names.given_name,
        last_name=names.family_name,
        phone=phone,
        email=email,
    )


def _build_callback_url(provider: Provider) -> str:
    # One URL per provider prevents mix-up attacks (RFC 9700, section 4.4).
    return f"{get_settings().public_url.rstrip('/')}/auth/callback/{provider}"


@contextmanager
def _open_client(provider: Provider) -> Iterator[FlaskOAuth2App]:
    try:
        yield _create_client(provider, get_auth_settings().providers[provider])
    except (RequestException, AuthlibBaseError, JoseError, ValueError) as error:
        # An exception's message can quote a code or a claim, so only its type is logged.
        logger.warning("Sign-in with %s failed: %s", provider, type(error).__name__)
        is_outage = isinstance(error, RequestException)
        raise ProviderError("temporarily_unavailable" if is_outage else "server_error") from error


@cache
def _create_client(provider: Provider, settings: ProviderSettings) -> FlaskOAuth2App:
    """The client is reused, because it keeps the provider's metadata and keys."""
    return FlaskOAuth2App(
        FlaskIntegration(provider),
        name=provider,
        client_id=settings.client_id,
        client_secret=settings.client_secret.get_secret_value(),
        server_metadata_url=settings.discovery_url,
        client_kwargs={
            "scope": settings.scope,
            "code_challenge_method": "S256",
            "default_timeout": REQUEST_TIMEOUT_SECONDS,
        },
    )
