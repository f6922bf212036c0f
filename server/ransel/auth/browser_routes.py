"""The part of sign-in that runs in the phone's browser. It answers with pages and redirects, not JSON."""

import re
from http import HTTPStatus
from urllib.parse import urlencode

from apiflask import APIBlueprint
from flask import make_response, redirect, render_template, request, url_for
from pydantic import ValidationError
from werkzeug import Response

from ransel.auth import login_store, oidc
from ransel.auth.guard import allow_anonymous
from ransel.auth.schemas import AuthorizationRequest
from ransel.auth.settings import get_auth_settings
from ransel.core.pages import add_security_headers
from ransel.core.translations import Translator

blueprint = APIBlueprint("browser", __name__, enable_openapi=False)
blueprint.after_request(add_security_headers)

_LOOPBACK_PORT = re.compile(r"^(http://(?:localhost|127\.0\.0\.1)):[0-9]{1,5}(?=/)")


@blueprint.get("/auth/authorize")
@allow_anonymous
def start_login() -> Response:
    settings = get_auth_settings()
    redirect_uri, state = request.args.get("redirect_uri", ""), request.args.get("state", "")
    # A listed loopback URI matches on any port (RFC 8252, section 7.3).
    if _LOOPBACK_PORT.sub(r"\1", redirect_uri) not in settings.app_redirect_uris:
        return _render_error_page("invalid_redirect_uri")
    try:
        app_request = AuthorizationRequest.model_validate(request.args.to_dict())
    except ValidationError as error:
        description = f"Missing or invalid parameter: {error.errors()[0]['loc'][0]}."
        return redirect(_build_app_url(redirect_uri, state, error="invalid_request", error_description=description))

    providers = [provider for provider in settings.providers if app_request.provider in (None, provider)]
    if not providers:
        description = f"The provider {app_request.provider} is not configured."
        return _redirect_to_app(app_request, error="invalid_request", error_description=description)
    if len(providers) > 1:
        return _render_choice_page(app_request)
    try:
        return redirect(oidc.build_authorization_url(login_store.create_pending_login(app_request, providers[0])))
    except oidc.ProviderError as error:
        return _redirect_to_app(app_request, error=error.oauth_error)


@blueprint.get("/auth/callback/<provider_name>")
@allow_anonymous
def finish_login(provider_name: str) -> Response:
    login = login_store.consume_pending_login(provider_name, request.args.get("state", ""))
    if login is None:
        return _render_error_page("invalid_state")
    if "code" not in request.args:
        is_cancelled = request.args.get("error") == "access_denied"
        return _redirect_to_app(login.app_request, error="access_denied" if is_cancelled else "server_error")
    try:
        verified = oidc.fetch_identity(login, request.args["code"])
    except oidc.ProviderError as error:
        return _redirect_to_app(login.app_request, error=error.oauth_error)
    return _redirect_to_app(login.app_request, code=login_store.create_code(verified, login.app_request.code_challenge))


def _build_app_url(redirect_uri: str, state: str, **parameters: str) -> str:
    return f"{redirect_uri}?{urlencode({**parameters, 'state': state})}"


def _redirect_to_app(app_request: AuthorizationRequest, **parameters: str) -> Response:
    return redirect(_build_app_url(app_request.redirect_uri, app_request.state, **parameters))


def _create_translator() -> Translator:
    return Translator(*request.args.get("ui_locales", "").split(), *request.accept_languages.values())


def _render_choice_page(app_request: AuthorizationRequest) -> Response:
    parameters = app_request.model_dump(exclude={"provider"})
    provider_urls = {
        provider: url_for(".start_login", provider=provider, **parameters) for provider in get_auth_settings().providers
    }
    cancel_url = _build_app_url(app_request.redirect_uri, app_request.state, error="access_denied")
    return make_response(
        render_template("auth/choice.html", t=_create_translator(), provider_urls=provider_urls, cancel_url=cancel_url)
    )


def _render_error_page(error_code: str) -> Response:
    """Report an error for which no trusted redirect URI is known."""
    page = render_template("auth/error.html", t=_create_translator(), error_code=error_code)
    return make_response(page, HTTPStatus.BAD_REQUEST)
