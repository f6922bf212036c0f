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


def _consume_limit(limit: str, action: str, user_id: UUID) -> None:
    if not _get_limiter().hit(parse(limit), action, str(user_id)):
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", f"The limit of {limit} for {action} is exceeded.")


def consume_write_limit(user_id: UUID) -> None:
    _consume_limit(WRITE_RATE_LIMIT, "writes", user_id)


def consume_daily_limit(action: str, user_id: UUID) -> None:
    """Count one attempt at an action that can be abused, such as "invites". A rollback does not undo the count."""
    _consume_limit(SENSITIVE_ACTION_RATE_LIMIT, action, user_id)
