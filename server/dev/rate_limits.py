from ransel.core.redis import get_redis


def clear_rate_limits(user_id: str) -> None:
    """Delete the user's counters, which have the user id in their keys."""
    for key in get_redis().scan_iter(f"*{user_id}*", count=10_000):
        get_redis().delete(key)
