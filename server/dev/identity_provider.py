"""A local OpenID Connect provider that answers like Vipps under /vipps, and like BankID under /bankid."""

import secrets
import time
from dataclasses import dataclass
from http import HTTPStatus

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Flask, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from jinja2 import ChoiceLoader, PackageLoader
from joserfc import jwt
from joserfc.jwk import RSAKey

from dev.environment import CLIENT_ID, CLIENT_SECRET, SERVER_DIRECTORY
from dev.logins import LISTED_LOGINS, Login, build_login
from ransel.auth.models import Provider
from ransel.core.translations import Translator

TOKEN_LIFETIME_SECONDS = 300


@dataclass(frozen=True)
class Grant:
    login: Login
    parameters: dict[str, str]


app = Flask(__name__, static_folder=SERVER_DIRECTORY / "ransel" / "static")
app.jinja_env.loader = ChoiceLoader([PackageLoader("dev"), PackageLoader("ransel")])

_signing_key = RSAKey.generate_key(auto_kid=True)
_grants_by_code: dict[str, Grant] = {}
_logins_by_access_token: dict[str, Login] = {}


@app.get("/<provider>/.well-known/openid-configuration")
def get_metadata(provider: str) -> ResponseReturnValue:
    return {
        "issuer": _build_issuer(provider),
        "authorization_endpoint": url_for("show_logins", provider=provider, _external=True),
        "token_endpoint": url_for("create_tokens", provider=provider, _external=True),
        "userinfo_endpoint": f"{request.host_url}{provider}/userinfo",
        "jwks_uri": url_for("list_keys", _external=True),
        "id_token_signing_alg_values_supported": ["RS256"],
    }


@app.get("/keys")
def list_keys() -> ResponseReturnValue:
    return {"keys": [_signing_key.as_dict(private=False)]}


@app.get("/<provider>/authorize")
def show_logins(provider: str) -> ResponseReturnValue:
    provider_name = "Vipps" if provider == Provider.VIPPS else "BankID"
    return render_template("logins.html", t=Translator("en"), provider_name=provider_name, logins=LISTED_LOGINS)


@app.post("/<provider>/authorize")
def choose_login(provider: str) -> ResponseReturnValue:
    result = {"error": "access_denied"}
    if name := request.form.get("name", "").strip():
        result = {"code": secrets.token_urlsafe()}
        _grants_by_code[f"{provider}:{result['code']}"] = Grant(build_login(name), request.args.to_dict())
    return redirect(
        add_params_to_uri(request.args["redirect_uri"], [*result.items(), ("state", request.args["state"])])
    )


@app.post("/<provider>/token")
def create_tokens(provider: str) -> ResponseReturnValue:
    credentials = request.authorization
    if credentials is None or (credentials.username, credentials.password) != (CLIENT_ID, CLIENT_SECRET):
        return {"error": "invalid_client"}, HTTPStatus.UNAUTHORIZED
    grant = _grants_by_code.pop(f"{provider}:{request.form['code']}", None)
    if (
        grant is None
        or grant.parameters["redirect_uri"] != request.form["redirect_uri"]
        or grant.parameters["code_challenge"] != create_s256_code_challenge(request.form["code_verifier"])
    ):
        return {"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST

    access_token = secrets.token_urlsafe()
    _logins_by_access_token[access_token] = grant.login
    header = {"alg": "RS256", "kid": _signing_key.kid}
    return {
        "token_type": "bearer",
        "access_token": access_token,
        "expires_in": TOKEN_LIFETIME_SECONDS,
        "id_token": jwt.encode(header, build_id_token_claims(provider, grant), _signing_key),
    }


@app.get("/vipps/userinfo")
def get_user_info() -> ResponseReturnValue:
    login = _logins_by_access_token.get(request.headers["Authorization"].removeprefix("Bearer "))
    if login is None:
        return {"error": "invalid_token"}, HTTPStatus.UNAUTHORIZED
    return {
        "sub": login.subject,
        "given_name": login.first_name,
        "family_name": login.last_name,
        "phone_number": login.phone.removeprefix("+"),
        "email": login.email,
        "email_verified": True,
    }


def build_id_token_claims(provider: str, grant: Grant) -> dict[str, object]:
    now = int(time.time())
    claims: dict[str, object] = {
        "iss": _build_issuer(provider),
        "aud": CLIENT_ID,
        "iat": now,
        "exp": now + TOKEN_LIFETIME_SECONDS,
        "nonce": grant.parameters["nonce"],
    }
    if provider == Provider.VIPPS:
        return claims | {"sub": grant.login.subject}
    return claims | {
        # BankID's `sub` is not stable.
        "sub": secrets.token_hex(),
        "bankid_altsub": grant.login.subject,
        "given_name": grant.login.first_name,
        "family_name": grant.login.last_name,
    }


def _build_issuer(provider: str) -> str:
    return request.host_url + ("vipps/" if provider == Provider.VIPPS else provider)
