import socket
from contextlib import suppress
from uuid import UUID

import wsproto
from simple_websocket import Server
from wsproto.events import CloseConnection, Event, TextMessage
from wsproto.frame_protocol import CloseReason

from ransel.core.errors import ApiError, UnauthorizedError
from ransel.realtime.schemas import AnyServerFrame, ErrorFrame

SEND_BUFFER_BYTES = 256 * 1024


def _encode_event(event: Event) -> bytes:
    return wsproto.connection.Connection(wsproto.ConnectionType.SERVER).send(event)


def encode_frame(frame: str) -> bytes:
    """A server's frames are neither masked nor compressed, so the same bytes serve every socket."""
    return _encode_event(TextMessage(frame))


class Connection:
    """An open socket. No method blocks, so a client that stops reading delays no other."""

    def __init__(self, websocket: Server, user_id: UUID, auth_session_id: UUID) -> None:
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self.is_open = True
        self._websocket = websocket
        self._socket = websocket.sock
        self._socket.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, SEND_BUFFER_BYTES)

    def send_frame(self, frame: AnyServerFrame) -> None:
        self.send_bytes(encode_frame(frame.model_dump_json()))

    def send_bytes(self, encoded_frames: bytes) -> None:
        """Write to the kernel's send buffer. An overflow disconnects the client, which then reconnects and syncs."""
        sent_count = 0
        if self._websocket.connected:
            with suppress(OSError):
                # gevent's sockets take a timeout.
                sent_count = self._socket.send(encoded_frames, timeout=0)  # type: ignore[call-arg]
        if sent_count < len(encoded_frames):
            self._shut_down_socket()

    def send_error(self, error: ApiError, client_id: str | None = None) -> None:
        """Send an error frame, and close the socket if `error` means that the device is signed out."""
        self.send_frame(ErrorFrame(type="error", client_id=client_id, status=error.status, body=error.body))
        if isinstance(error, UnauthorizedError):
            self.close()

    def close(self) -> None:
        self.send_bytes(_encode_event(CloseConnection(CloseReason.NORMAL_CLOSURE)))
        self._shut_down_socket()

    def _shut_down_socket(self) -> None:
        """Make the reader see the end of the stream, and later writes fail. The kernel still sends what it holds."""
        self.is_open = False
        with suppress(OSError):
            self._socket.shutdown(socket.SHUT_RDWR)
