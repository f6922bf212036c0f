import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from ransel.core.migrations import upgrade_database


def select_database(suffix: str) -> None:
    """Point DATABASE_URL at the database on the same server whose name ends in `suffix`."""
    url = make_url(os.environ["DATABASE_URL"])
    os.environ["DATABASE_URL"] = url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection:
    url = make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5)


def prepare_database(*, recreate: bool = False) -> None:
    """Create the database at DATABASE_URL if it is missing, and migrate it."""
    url = make_url(os.environ["DATABASE_URL"])
    name = sql.Identifier(url.database or "")
    with connect_to_server() as connection:
        if recreate:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(name))
    upgrade_database()
