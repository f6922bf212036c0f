import html
import re

import pytest
from joserfc.jwk import RSAKey

from dev import identity_provider
from dev.environment import build_discovery_url
from dev.services import run_identity_provider
from tests.support.sign_in import authorize_login, choose_login, parse_query, start_login


def list_links(response):
    return [html.unescape(url) for url in re.findall(r'<a [^>]*href="([^"]+)"', response.text)]


def test_choice_page_links_to_both_providers_and_back_to_the_app(client, provider_url):
    vipps_url, bankid_url, cancel_url = list_links(start_login(client))

    assert client.get(vipps_url).location.startswith(f"{provider_url}/vipps/authorize?")
    assert client.get(bankid_url).location.startswith(f"{provider_url}/bankid/authorize?")
    assert cancel_url == "ransel://auth?error=access_denied&state=app-state"


@pytest.mark.parametrize(("ui_locales", "expected_title"), [("xx en-GB", "Sign in"), ("../en", "Logg inn")])
def test_choice_page_uses_the_first_known_language(client, ui_locales, expected_title):
    assert f"<h1>{expected_title}</h1>" in start_login(client, ui_locales=ui_locales).text


def test_only_configured_provider_opens_directly(client, provider_url, monkeypatch):
    for name in ("CLIENT_ID", "CLIENT_SECRET", "DISCOVERY_URL"):
        monkeypatch.delenv(f"VIPPS_{name}")

    assert start_login(client).location.startswith(f"{provider_url}/bankid/authorize?")
    assert parse_query(start_login(client, provider="vipps").location)["error"] == "invalid_request"


def test_app_state_returns_unchanged(client):
    state = '"><b>x</b>&code=1'
    callback_url = choose_login(start_login(client, provider="vipps", state=state).location, "Åse Vik")

    assert parse_query(client.get(callback_url).location)["state"] == state


@pytest.mark.parametrize(
    "redirect_uri",
    [None, "https://example.com/auth", "ransel://auth.example.com", "http://localhost:1@example.com/auth"],
)
def test_foreign_redirect_uri_gets_an_error_page(client, redirect_uri):
    response = start_login(client, provider="vipps", redirect_uri=redirect_uri)

    assert (response.status_code, response.location) == (400, None)
    assert "invalid_redirect_uri" in response.text


def test_listed_loopback_redirect_uri_matches_on_any_port(client):
    assert start_login(client, redirect_uri="http://localhost:19006/auth").status_code == 200


def test_loopback_redirect_uri_is_foreign_by_default(client, monkeypatch):
    monkeypatch.delenv("APP_REDIRECT_URIS")

    assert start_login(client, redirect_uri="http://localhost:19006/auth").status_code == 400


@pytest.mark.parametrize(
    ("name", "value"), [("code_challenge", None), ("code_challenge_method", "plain"), ("state", None)]
)
def test_invalid_parameter_is_named_to_the_app(client, name, value):
    result = parse_query(start_login(client, provider="vipps", **{name: value}).location)

    assert result["error"] == "invalid_request"
    assert name in result["error_description"]


@pytest.mark.parametrize(("original", "replacement"), [("state=", "state=x"), ("/vipps", "/bankid")])
def test_callback_with_wrong_state_gets_an_error_page_and_keeps_the_login(client, original, replacement):
    callback_url = choose_login(start_login(client, provider="vipps").location, "Åse Vik")

    response = client.get(callback_url.replace(original, replacement))

    assert response.status_code == 400
    assert "invalid_state" in response.text
    assert "code" in parse_query(client.get(callback_url).location)


def test_callback_works_once(client):
    callback_url = choose_login(start_login(client, provider="vipps").location, "Åse Vik")

    assert [client.get(callback_url).status_code for _ in range(2)] == [302, 400]


def test_cancelling_at_the_provider_returns_access_denied(client):
    assert authorize_login(client, name="") == {"error": "access_denied", "state": "app-state"}


def test_provider_error_returns_server_error(client):
    state = parse_query(start_login(client, provider="vipps").location)["state"]

    response = client.get("/auth/callback/vipps", query_string={"state": state, "error": "outdated_app_version"})

    assert response.location == "ransel://auth?error=server_error&state=app-state"


def test_provider_outage_at_the_start_returns_temporarily_unavailable(client, httpserver, monkeypatch):
    httpserver.expect_request("/metadata").respond_with_data(status=503)
    monkeypatch.setenv("VIPPS_DISCOVERY_URL", httpserver.url_for("/metadata"))

    assert parse_query(start_login(client, provider="vipps").location)["error"] == "temporarily_unavailable"


def test_provider_outage_at_the_callback_returns_temporarily_unavailable(client, monkeypatch):
    with run_identity_provider("127.0.0.1", 0) as provider_url:
        monkeypatch.setenv("VIPPS_DISCOVERY_URL", build_discovery_url(provider_url, "vipps"))
        callback_url = choose_login(start_login(client, provider="vipps").location, "Åse Vik")

    assert parse_query(client.get(callback_url).location)["error"] == "temporarily_unavailable"


def test_wrong_client_secret_returns_server_error(client, monkeypatch):
    monkeypatch.setenv("VIPPS_CLIENT_SECRET", "wrong")

    assert authorize_login(client)["error"] == "server_error"


@pytest.mark.parametrize(
    "claims", [{"nonce": "other"}, {"aud": "other"}, {"iss": "https://example.com"}, {"exp": 1}, {"bankid_altsub": ""}]
)
def test_id_token_with_an_invalid_claim_is_refused(client, monkeypatch, claims):
    build_claims = identity_provider.build_id_token_claims
    monkeypatch.setattr(identity_provider, "build_id_token_claims", lambda *args: build_claims(*args) | claims)

    assert authorize_login(client, "bankid") == {"error": "server_error", "state": "app-state"}


def test_id_token_with_an_invalid_signature_is_refused(client, monkeypatch):
    encode = identity_provider.jwt.encode
    foreign_key = RSAKey.generate_key()
    monkeypatch.setattr(identity_provider.jwt, "encode", lambda header, claims, _: encode(header, claims, foreign_key))

    assert authorize_login(client, "bankid") == {"error": "server_error", "state": "app-state"}
