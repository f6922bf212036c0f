from urllib.parse import urlsplit

import requests

from dev.logins import build_login
from tests.support.conversations import get_class_conversation
from tests.support.factories import join_class
from tests.support.guardian import Guardian
from tests.support.server import ServerProcess
from tests.support.sign_in import AUTHORIZE_QUERY, CODE_VERIFIER, choose_login, parse_query
from tests.support.sockets import TIMEOUT_SECONDS, SocketClient, create_socket_token


def fetch_redirect_url(url, query):
    return requests.get(url, query, allow_redirects=False, timeout=TIMEOUT_SECONDS).headers["Location"]


def test_sign_in_and_chat_leave_no_secret_or_personal_data_in_the_logs(capfd):
    with ServerProcess(GUNICORN_CMD_ARGS="--access-logfile=- --log-level=debug") as server:
        base_url = f"http://127.0.0.1:{server.port}"
        provider_url = fetch_redirect_url(f"{base_url}/auth/authorize", AUTHORIZE_QUERY | {"provider": "vipps"})
        callback_url = choose_login(provider_url, "Ingrid Solheim")
        callback_query = parse_query(callback_url)
        code = parse_query(fetch_redirect_url(base_url + urlsplit(callback_url).path, callback_query))["code"]
        body = {"code": code, "codeVerifier": CODE_VERIFIER}
        result = requests.post(f"{base_url}/auth/session", json=body, timeout=TIMEOUT_SECONDS).json()

        guardian = Guardian(result["profile"]["id"], result["token"])
        join_class(guardian)
        socket_token = create_socket_token(guardian)
        frame = SocketClient(server, socket_token).send_message(get_class_conversation(guardian), "Overraskelsesfest")
    logs = "".join(capfd.readouterr())

    assert frame["type"] == "message.ack"
    assert "GET /auth/callback/vipps 302" in logs
    login = build_login("Ingrid Solheim")
    credentials = [guardian.token, socket_token, *body.values(), *callback_query.values()]
    personal_data = [login.subject, login.phone.removeprefix("+47"), login.last_name, "Overraskelsesfest"]
    assert [value for value in credentials + personal_data if value in logs] == []
