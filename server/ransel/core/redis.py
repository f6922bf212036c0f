from functools import cache

from redis import BlockingConnectionPool, Redis

from ransel.core.settings import get_settings


@cache
def get_redis() -> Redis:
    # The default pool raises an error when it is exhausted, as it is when many sockets send a frame at once.
    pool = BlockingConnectionPool.from_url(get_settings().redis_url, decode_responses=True, socket_connect_timeout=2)
    return Redis(connection_pool=pool)
