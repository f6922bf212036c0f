import socket
from contextlib import suppress
from queue import Full, Queue
from threading import Thread
from uuid import UUID

import wsproto
from simple_websocket import ConnectionClosed, Server
from wsproto.events import TextMessage
from wsproto.utilities import LocalProtocolError

from ransel.core.errors import ApiError, UnauthorizedError
from ransel.realtime.schemas import ErrorFrame

MAX_QUEUED_FRAMES = 256
FLUSH_TIMEOUT_SECONDS = 2


def encode_frame(frame: str) -> bytes:
    """A server's frames are neither masked nor compressed, so the same bytes serve every socket."""
    return wsproto.connection.Connection(wsproto.ConnectionType.SERVER).send(TextMessage(frame))


class Connection:
    """An open socket with its own queue and writer, so that a client that stops reading blocks no other."""

    def __init__(self, websocket: Server, user_id: UUID, auth_session_id: UUID) -> None:
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self.is_open = True
        self._websocket = websocket
        # None ends the queue.
        self._frames: Queue[bytes | None] = Queue(MAX_QUEUED_FRAMES)
        self._writer = Thread(target=self._write_frames, daemon=True)
        self._writer.start()

    def send_frame(self, frame: str) -> None:
        self.send_encoded_frame(encode_frame(frame))

    def send_encoded_frame(self, frame: bytes) -> None:
        """Queue `frame` without blocking. An overflow disconnects the client, which then reconnects and syncs."""
        if self.is_open:
            self._enqueue_frame(frame)

    def send_error(self, error: ApiError, client_id: str | None = None) -> None:
        """Queue an error frame, and close the socket if `error` means that the device is signed out."""
        frame = ErrorFrame(type="error", client_id=client_id, status=error.status, body=error.body)
        self.send_frame(frame.model_dump_json())
        if isinstance(error, UnauthorizedError):
            self.close()

    def close(self) -> None:
        """Close the socket after the frames that are already queued, without blocking."""
        self.is_open = False
        self._enqueue_frame(None)

    def wait_until_closed(self) -> None:
        self._writer.join(FLUSH_TIMEOUT_SECONDS)
        self._shut_down_socket()
        self._writer.join()

    def _enqueue_frame(self, frame: bytes | None) -> None:
        try:
            self._frames.put_nowait(frame)
        except Full:
            self._shut_down_socket()

    def _write_frames(self) -> None:
        with suppress(ConnectionClosed, LocalProtocolError, OSError):
            frames: list[bytes | None] = []
            while None not in frames:
                frames = [self._frames.get()]
                frames += [self._frames.get() for _ in range(self._frames.qsize())]
                self._websocket.sock.sendall(b"".join(frame for frame in frames if frame))
            self._websocket.close()
        self._shut_down_socket()

    def _shut_down_socket(self) -> None:
        """Unblock the reader and the writer. A close frame would wait behind the data that the client has not read."""
        self.is_open = False
        with suppress(OSError):
            self._websocket.sock.shutdown(socket.SHUT_RDWR)
