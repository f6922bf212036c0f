import pytest

from tests.support.conversations import get_class_conversation
from tests.support.server import ServerProcess
from tests.support.sockets import SocketClient, create_socket_token


@pytest.fixture(scope="session")
def server(app):
    with ServerProcess() as server:
        yield server


@pytest.fixture
def connect(server):
    """Open a guardian's socket, and return once the server delivers frames to it."""
    clients = []

    def open_socket(guardian, server=server, **options):
        client = SocketClient(server, create_socket_token(guardian), **options)
        clients.append(client)
        client.send_ping()
        return client

    yield open_socket
    for client in clients:
        client.connection.shutdown()


@pytest.fixture
def conversation(guardian, classmate):
    return get_class_conversation(guardian)
