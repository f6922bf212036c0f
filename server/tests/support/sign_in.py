from urllib.parse import parse_qsl, urlsplit

import requests

from tests.support.guardian import Guardian, expect_success

# The example in RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
AUTHORIZE_QUERY = {
    "redirect_uri": "ransel://auth",
    "state": "app-state",
    "code_challenge": CODE_CHALLENGE,
    "code_challenge_method": "S256",
}


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_login(client, **parameters):
    return client.get("/auth/authorize", query_string=AUTHORIZE_QUERY | parameters)


def choose_login(provider_url, name):
    """Submit the local provider's form, and return the callback URL. An empty `name` cancels."""
    return requests.post(provider_url, data={"name": name}, allow_redirects=False, timeout=10).headers["Location"]


def authorize_login(client, provider="vipps", name="Åse Marie Vik"):
    """Run the browser's part of sign-in, and return the parameters that the app receives."""
    callback_url = choose_login(start_login(client, provider=provider).location, name)
    return parse_query(client.get(callback_url).location)


def build_exchange_body(client, provider="vipps", name="Åse Marie Vik"):
    return {"code": authorize_login(client, provider, name)["code"], "codeVerifier": CODE_VERIFIER}


def sign_in(client, provider="vipps", name="Åse Marie Vik", **fields):
    result = expect_success(client.post("/auth/session", json=build_exchange_body(client, provider, name) | fields))
    return Guardian(result["profile"]["id"], result["token"])
