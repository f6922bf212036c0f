"""Unfinished sign-ins. They are in Redis, because the return from the Vipps app can lack the browser's cookies."""

import secrets
from datetime import timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel

from ransel.auth.identities import VerifiedIdentity
from ransel.auth.models import Provider
from ransel.auth.schemas import AuthorizationRequest, CodeExchange
from ransel.core.errors import BusinessRuleError
from ransel.core.redis import get_redis

LOGIN_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)


class PendingLogin(BaseModel):
    """A sign-in that waits for the provider. `state`, `nonce` and `code_verifier` are the server's, not the app's."""

    app_request: AuthorizationRequest
    provider: Provider
    state: str
    nonce: str
    code_verifier: str


def create_pending_login(app_request: AuthorizationRequest, provider: Provider) -> PendingLogin:
    login = PendingLogin(
        app_request=app_request,
        provider=provider,
        state=secrets.token_urlsafe(32),
        nonce=secrets.token_urlsafe(32),
        code_verifier=secrets.token_urlsafe(48),
    )
    get_redis().set(_build_login_key(provider, login.state), login.model_dump_json(), ex=LOGIN_LIFETIME)
    return login


def consume_pending_login(provider_name: str, state: str) -> PendingLogin | None:
    value = get_redis().getdel(_build_login_key(provider_name, state))
    return PendingLogin.model_validate_json(value) if value else None


def create_code(verified: VerifiedIdentity, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    get_redis().set(_build_code_key(code, code_challenge), verified.model_dump_json(), ex=CODE_LIFETIME)
    return code


def consume_code(exchange: CodeExchange) -> VerifiedIdentity:
    value = get_redis().getdel(_build_code_key(exchange.code, create_s256_code_challenge(exchange.code_verifier)))
    if not value:
        message = "The code is unknown, used or expired, or codeVerifier does not match its challenge."
        raise BusinessRuleError("invalid_sign_in_code", message, "code")
    return VerifiedIdentity.model_validate_json(value)


def _build_login_key(provider_name: str, state: str) -> str:
    return f"auth:login:{provider_name}:{state}"


def _build_code_key(code: str, code_challenge: str) -> str:
    # With the challenge in the key, an app that intercepts the code can neither use it nor invalidate it.
    return f"auth:code:{code}:{code_challenge}"
