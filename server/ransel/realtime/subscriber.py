"""Delivers published frames to this process's sockets, through one Redis subscription."""

import logging
import time
from functools import cache
from threading import Event, Lock, Thread
from uuid import UUID

from redis import TimeoutError as RedisTimeoutError

from ransel.core.errors import UnauthorizedError
from ransel.core.redis import get_redis
from ransel.realtime.connection import Connection, encode_frame
from ransel.realtime.publisher import CHANNEL, ENVELOPE_LIST, Envelope
from ransel.realtime.schemas import SyncChangedFrame

SUBSCRIBE_TIMEOUT_SECONDS = 5
RESUBSCRIBE_DELAY_SECONDS = 0.5
REDIS_PING_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


class Subscriber:
    def __init__(self) -> None:
        self._connections_by_user_id: dict[UUID, set[Connection]] = {}
        self._lock = Lock()
        self._subscribed = Event()
        self._thread: Thread | None = None

    def wait_until_subscribed(self) -> None:
        """Subscribe at the first call, so that CLI commands and Celery workers never do."""
        with self._lock:
            if self._thread is None:
                self._thread = Thread(target=self._maintain_subscription, daemon=True)
                self._thread.start()
        if not self._subscribed.wait(SUBSCRIBE_TIMEOUT_SECONDS):
            raise RedisTimeoutError(f"No subscription to {CHANNEL} after {SUBSCRIBE_TIMEOUT_SECONDS} seconds.")

    def add_connection(self, connection: Connection) -> None:
        with self._lock:
            self._connections_by_user_id.setdefault(connection.user_id, set()).add(connection)

    def remove_connection(self, connection: Connection) -> None:
        with self._lock:
            connections = self._connections_by_user_id[connection.user_id]
            connections.remove(connection)
            if not connections:
                del self._connections_by_user_id[connection.user_id]

    def _maintain_subscription(self) -> None:
        while True:
            try:
                self._receive_envelopes()
            except Exception as error:
                self._subscribed.clear()
                logger.warning("The subscription to %s failed with %s.", CHANNEL, type(error).__name__)
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _receive_envelopes(self) -> None:
        with get_redis().pubsub() as subscription:
            subscription.subscribe(CHANNEL)
            while True:
                match subscription.get_message(timeout=REDIS_PING_INTERVAL_SECONDS):
                    case {"type": "message", "data": data}:
                        for envelope in ENVELOPE_LIST.validate_json(data):
                            self._deliver_envelope(envelope)
                    case {"type": "subscribe"}:
                        self._request_sync()
                        self._subscribed.set()
                    case None:
                        # Only a write reveals a connection that was dropped silently.
                        subscription.ping()

    def _request_sync(self) -> None:
        """Make every client fetch what was published while this process had no subscription."""
        frame = SyncChangedFrame(type="sync.changed").model_dump_json()
        self._deliver_envelope(Envelope(user_ids=list(self._connections_by_user_id), frame=frame))

    def _deliver_envelope(self, envelope: Envelope) -> None:
        with self._lock:
            connections = [
                connection
                for user_id in envelope.user_ids
                for connection in self._connections_by_user_id.get(user_id, ())
            ]
        encoded_frame = envelope.frame and encode_frame(envelope.frame)
        for connection in connections:
            if encoded_frame:
                connection.send_encoded_frame(encoded_frame)
            elif connection.auth_session_id == envelope.revoked_auth_session_id:
                connection.send_error(UnauthorizedError())


@cache
def get_subscriber() -> Subscriber:
    return Subscriber()
