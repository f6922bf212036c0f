import json
from uuid import UUID

import pytest
from websocket import ABNF, STATUS_MESSAGE_TOO_BIG

from ransel.core.limits import MAX_FRAME_BYTES, MAX_JSON_BODY_BYTES, MAX_MESSAGE_LENGTH
from ransel.core.rate_limits import consume_write_limit
from tests.support.conversations import post_message


@pytest.mark.parametrize(
    ("data", "expected_error"),
    [
        pytest.param("{", (400, "malformed_json"), id="truncated"),
        pytest.param("[" * 10_000, (400, "malformed_json"), id="deeply nested"),
        pytest.param(b"\xff\xfe", (400, "malformed_json"), id="binary"),
        pytest.param('{"clientId": "\\ud800"}', (400, "malformed_json"), id="lone surrogate"),
        pytest.param("[]", (422, "invalid_input"), id="array"),
        pytest.param('{"type": "unknown"}', (422, "invalid_input"), id="unknown type"),
        pytest.param('{"type": "message.send", "clientId": 7}', (422, "invalid_input"), id="missing fields"),
        pytest.param(json.dumps("x" * MAX_FRAME_BYTES), (413, "body_too_large"), id="oversized"),
    ],
)
def test_invalid_frame_gets_error_and_keeps_socket_open(connect, guardian, data, expected_error):
    client = connect(guardian)

    client.connection.send(data, ABNF.OPCODE_BINARY if isinstance(data, bytes) else ABNF.OPCODE_TEXT)

    error = client.receive_frame("error")
    assert (error["status"], error["body"]["code"]) == expected_error
    assert client.send_ping() == {"type": "pong"}


def test_frame_too_large_to_buffer_closes_only_its_socket(connect, guardian, classmate, conversation):
    client, other_client = connect(guardian), connect(classmate)

    client.connection.send("x" * (MAX_JSON_BODY_BYTES + 1))

    close_frame = next(frame for frame in iter(client.connection.recv_frame, None) if frame.opcode == ABNF.OPCODE_CLOSE)
    assert int.from_bytes(close_frame.data[:2]) == STATUS_MESSAGE_TOO_BIG
    assert other_client.send_message(conversation)["type"] == "message.ack"


@pytest.mark.parametrize("text", [" ", "x" * (MAX_MESSAGE_LENGTH + 1)], ids=["blank", "too long"])
def test_error_frame_has_status_and_body_of_http_error(connect, guardian, conversation, text):
    response = post_message(guardian, conversation, text)

    error = connect(guardian).send_message(conversation, text, clientId="rejected")

    assert error == {"type": "error", "clientId": "rejected", "status": 422, "body": response.json}


def test_outsider_cannot_send_over_socket(connect, outsider, conversation):
    assert connect(outsider).send_message(conversation)["status"] == 403


def test_frames_count_against_write_limit(connect, outsider):
    client = connect(outsider)
    # Connecting took two of the 600 writes: the socket token and a ping.
    for _ in range(597):
        consume_write_limit(UUID(outsider.id))

    assert client.send_ping() == {"type": "pong"}
    assert client.send_ping()["status"] == 429


def test_handshake_declines_compression(connect, guardian):
    client = connect(guardian, header=["Sec-WebSocket-Extensions: permessage-deflate"])

    assert "sec-websocket-extensions" not in client.connection.getheaders()
