from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
import requests
from requests.adapters import HTTPAdapter, Retry
from sqlalchemy import text

from ransel.core.database import get_engine
from tests.support.conversations import build_message_body, get_class_conversation, list_message_texts
from tests.support.redis_process import RedisProcess
from tests.support.server import ServerProcess

MESSAGES_PER_SENDER = 30
TIMEOUT_SECONDS = 60
SERVER_APPLICATION_NAME = "server-under-test"


def kill_api_worker(server, redis):
    server.kill_worker()


def restart_redis(server, redis):
    redis.stop()
    redis.start()


def drop_database_connections(server, redis):
    statement = """
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = :name
    """
    with get_engine().connect() as connection:
        assert connection.execute(text(statement), {"name": SERVER_APPLICATION_NAME}).all()


def build_texts(sender):
    return [f"{sender.id} {index}" for index in range(MESSAGES_PER_SENDER)]


def drain_queue(server, sender, conversation, first_ack):
    """Send as the app's write queue does: one at a time, retrying with the same clientId, and syncing in between."""
    retry = Retry(total=12, backoff_factor=0.02, allowed_methods=None, status_forcelist=[503])
    with requests.Session() as http:
        http.mount("http://", HTTPAdapter(max_retries=retry))
        for message_text in build_texts(sender):
            http.post(
                f"http://127.0.0.1:{server.port}/conversations/{conversation['id']}/messages",
                json=build_message_body(message_text),
                headers={"Authorization": f"Bearer {sender.token}"},
                timeout=TIMEOUT_SECONDS,
            ).raise_for_status()
            first_ack.set()
            sender.sync()


@pytest.fixture(scope="module")
def redis():
    with RedisProcess() as redis:
        yield redis


@pytest.fixture(scope="module")
def server(app, redis):
    with ServerProcess(REDIS_URL=redis.url, PGAPPNAME=SERVER_APPLICATION_NAME) as server:
        yield server


@pytest.mark.parametrize("inject_fault", [kill_api_worker, restart_redis, drop_database_connections])
def test_every_message_is_stored_once_and_in_order(server, redis, guardian, classmate, inject_fault):
    conversation = get_class_conversation(guardian)
    senders = [guardian, classmate]
    first_ack = Event()

    with ThreadPoolExecutor() as executor:
        queues = [executor.submit(drain_queue, server, sender, conversation, first_ack) for sender in senders]
        assert first_ack.wait(TIMEOUT_SECONDS)
        inject_fault(server, redis)
        for queue in queues:
            queue.result()

    texts = list_message_texts(guardian, conversation)
    assert list_message_texts(classmate, conversation) == texts
    for sender in senders:
        assert [item for item in texts if item.startswith(sender.id)] == build_texts(sender)
