"""Per-user rate limits. They count in Redis, so HTTP routes and sockets on all processes share them."""

from functools import cache
from http import HTTPStatus
from uuid import UUID

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from ransel.core.errors import ApiError
from ransel.core.limits import SENSITIVE_ACTION_RATE_LIMIT, WRITE_RATE_LIMIT
from ransel.core.redis import get_redis
from ransel.core.settings import get_settings


@cache
def _get_limiter() -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(RedisStorage(get_settings().redis_url, get_redis().connection_pool))


def consume_write_limit(user_id: UUID) -> None:
    if not _get_limiter().hit(parse(WRITE_RATE_LIMIT), "writes", str(user_id)):
        message = f"The limit of {WRITE_RATE_LIMIT} for writes is exceeded."
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", message)


def consume_daily_limit(action: str, user_id: UUID) -> None:
    """Count one attempt at an action that can be abused, such as "invites". A rollback does not undo the count."""
    if not _get_limiter().hit(parse(SENSITIVE_ACTION_RATE_LIMIT), action, str(user_id)):
        message = f"The limit of {SENSITIVE_ACTION_RATE_LIMIT} for {action} is exceeded."
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "daily_limit_exceeded", message)
