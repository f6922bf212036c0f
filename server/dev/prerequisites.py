import click
import psycopg
from redis import RedisError

from dev.database import connect_to_server
from ransel.core.redis import get_redis


def check_prerequisites() -> None:
    try:
        connect_to_server().close()
    except psycopg.OperationalError as error:
        raise _build_error("PostgreSQL", "DATABASE_URL", error) from error
    try:
        get_redis().ping()
    except RedisError as error:
        raise _build_error("Redis", "REDIS_URL", error) from error


def _build_error(service: str, variable: str, cause: Exception) -> click.ClickException:
    reason = str(cause).partition("\n")[0]
    return click.ClickException(f"Cannot connect to {service}. Start it, or set {variable}. ({reason})")
