"""Delivers published frames to this process's sockets, through one Redis subscription."""

import logging
import time
from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from threading import Event, Thread

from pydantic_core import from_json
from redis import TimeoutError as RedisTimeoutError

from ransel.core.errors import UnauthorizedError
from ransel.core.redis import get_redis
from ransel.realtime.connection import Connection, encode_frame
from ransel.realtime.publisher import CHANNEL, Envelope
from ransel.realtime.schemas import SyncChangedFrame

SUBSCRIBE_TIMEOUT_SECONDS = 5
RESUBSCRIBE_DELAY_SECONDS = 0.5
REDIS_PING_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


class Subscriber:
    """Needs no lock, because threads are greenlets under gevent, and delivery never yields."""

    def __init__(self) -> None:
        self._connections_by_user_id: dict[str, set[Connection]] = {}
        self._subscribed = Event()
        self._thread: Thread | None = None

    def wait_until_subscribed(self) -> None:
        """Subscribe at the first call, so that CLI commands and Celery workers never do."""
        if self._thread is None:
            self._thread = Thread(target=self._maintain_subscription, daemon=True)
            self._thread.start()
        if not self._subscribed.wait(SUBSCRIBE_TIMEOUT_SECONDS):
            raise RedisTimeoutError(f"No subscription to {CHANNEL} after {SUBSCRIBE_TIMEOUT_SECONDS} seconds.")

    def add_connection(self, connection: Connection) -> None:
        self._connections_by_user_id.setdefault(str(connection.user_id), set()).add(connection)

    def remove_connection(self, connection: Connection) -> None:
        user_id = str(connection.user_id)
        self._connections_by_user_id[user_id].remove(connection)
        if not self._connections_by_user_id[user_id]:
            del self._connections_by_user_id[user_id]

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
                        self._deliver_envelopes(from_json(data))
                    case {"type": "subscribe"}:
                        self._request_sync()
                        self._subscribed.set()
                    case None:
                        # Only a write reveals a connection that was dropped silently.
                        subscription.ping()

    def _request_sync(self) -> None:
        """Make every client fetch what was published while this process had no subscription."""
        for connection in self._list_connections(self._connections_by_user_id):
            connection.send_frame(SyncChangedFrame(type="sync.changed"))

    def _deliver_envelopes(self, envelopes: list[Envelope[str]]) -> None:
        bytes_by_connection: defaultdict[Connection, bytes] = defaultdict(bytes)
        for envelope in envelopes:
            connections = self._list_connections(envelope["user_ids"])
            if envelope["frame"]:
                encoded_frame = encode_frame(envelope["frame"])
                for connection in connections:
                    bytes_by_connection[connection] += encoded_frame
            else:
                for connection in connections:
                    if str(connection.auth_session_id) == envelope["revoked_auth_session_id"]:
                        connection.send_error(UnauthorizedError())
        for connection, encoded_frames in bytes_by_connection.items():
            connection.send_bytes(encoded_frames)

    def _list_connections(self, user_ids: Iterable[str]) -> list[Connection]:
        return [connection for user_id in user_ids for connection in self._connections_by_user_id.get(user_id, ())]


@cache
def get_subscriber() -> Subscriber:
    return Subscriber()
