import json

import websocket

from tests.support.conversations import build_message_body
from tests.support.guardian import expect_success

TIMEOUT_SECONDS = 30


def create_socket_token(guardian):
    return expect_success(guardian.post("/socket-token"))["token"]


def build_send_frame(conversation, text="Hei", **fields):
    return {"type": "message.send", "conversationId": conversation["id"], **build_message_body(text, **fields)}


class SocketClient:
    def __init__(self, server, token, **options):
        self.connection = websocket.create_connection(
            f"ws://127.0.0.1:{server.port}/ws?token={token}",
            timeout=TIMEOUT_SECONDS,
            http_no_proxy=["127.0.0.1"],
            skip_utf8_validation=True,
            **options,
        )
        self.received_frames = []

    def send_frame(self, frame):
        self.connection.send(json.dumps(frame, ensure_ascii=False))

    def iterate_frames(self):
        """Yield frames until the server closes the socket."""
        try:
            while data := self.connection.recv():
                self.received_frames.append(json.loads(data))
                yield self.received_frames[-1]
        except (websocket.WebSocketConnectionClosedException, ConnectionError):
            return

    def receive_frame(self, *frame_types):
        """Return the next frame that has one of `frame_types`."""
        return next(frame for frame in self.iterate_frames() if frame["type"] in frame_types)

    def receive_message(self):
        return self.receive_frame("message.new")["message"]

    def send_message(self, conversation, text="Hei", **fields):
        """Return the ack or the error frame."""
        self.send_frame(build_send_frame(conversation, text, **fields))
        return self.receive_frame("message.ack", "error")

    def send_ping(self):
        self.send_frame({"type": "ping"})
        return self.receive_frame("pong", "error")
