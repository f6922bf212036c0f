from uuid import UUID

import pytest
from sqlalchemy import update
from websocket import WebSocketBadStatusException

from ransel.auth.models import AuthSession
from ransel.auth.sessions import create_auth_session
from ransel.auth.tokens import create_token
from ransel.core.clock import get_now
from ransel.users.models import User
from tests.support.conversations import list_message_texts, send_message
from tests.support.guardian import Guardian, expect_success
from tests.support.sockets import SocketClient


@pytest.fixture
def other_device(app, session, guardian):
    with app.app_context(), session.begin():
        return Guardian(guardian.id, create_token(create_auth_session(session, session.get(User, UUID(guardian.id)))))


def get_handshake_status(server, token):
    with pytest.raises(WebSocketBadStatusException) as error:
        SocketClient(server, token)
    return error.value.status_code


def test_socket_refuses_missing_token(server):
    assert get_handshake_status(server, "") == 401


def test_socket_refuses_session_token(server, guardian):
    assert get_handshake_status(server, guardian.token) == 401


def test_sign_out_closes_socket(connect, guardian):
    client = connect(guardian)

    expect_success(guardian.delete("/auth/session"))

    *_, last_frame = client.iterate_frames()
    assert (last_frame["type"], last_frame["status"]) == ("error", 401)


def test_sign_out_keeps_socket_of_other_device(connect, guardian, other_device, classmate, conversation):
    client = connect(other_device)

    expect_success(guardian.delete("/auth/session"))

    assert send_message(classmate, conversation) == client.receive_message()


def expire_sessions(session, guardian):
    session.execute(update(AuthSession).filter_by(user_id=UUID(guardian.id)).values(expires_at=get_now()))
    session.commit()


def test_malformed_frame_does_not_keep_socket_of_expired_session_open(connect, session, guardian):
    client = connect(guardian)
    expire_sessions(session, guardian)

    client.connection.send("{")

    assert client.receive_frame("error")["status"] == 401
    assert list(client.iterate_frames()) == []


def test_frame_after_session_expiry_is_refused(connect, session, guardian, classmate, conversation):
    client = connect(guardian)
    expire_sessions(session, guardian)

    assert client.send_message(conversation)["status"] == 401
    assert list_message_texts(classmate, conversation) == []
