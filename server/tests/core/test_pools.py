from contextlib import ExitStack, closing
from functools import partial
from http.client import HTTPConnection

from ransel.core.database import POOL_SIZE
from ransel.core.redis import get_redis
from tests.support.factories import run_concurrently
from tests.support.server import ServerProcess


def test_redis_command_waits_for_a_free_connection():
    command_count = get_redis().connection_pool.max_connections + 10
    pop_missing_list = partial(get_redis().blpop, "missing", timeout=0.2)

    assert run_concurrently([pop_missing_list] * command_count) == [None] * command_count


def test_unfinished_request_bodies_hold_no_database_connection(outsider):
    with ServerProcess() as server, ExitStack() as stack:

        def start_request(method, **headers):
            connection = stack.enter_context(closing(HTTPConnection("127.0.0.1", server.port)))
            connection.request(method, "/me", headers={"Authorization": f"Bearer {outsider.token}", **headers})
            return connection

        for _ in range(POOL_SIZE):
            start_request("PATCH", **{"Content-Length": "2"})

        assert start_request("GET").getresponse().status == 200
