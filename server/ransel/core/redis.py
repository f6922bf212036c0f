from functools import cache

from redis import Redis

from ransel.core.settings import get_settings


@cache
def get_redis() -> Redis:
    return Redis.from_url(get_settings().redis_url, decode_responses=True, socket_connect_timeout=2)
