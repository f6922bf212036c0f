import logging
from collections.abc import Callable
from functools import cache

from sqlalchemy import Engine, create_engine, event, func, make_url, select
from sqlalchemy.orm import Session, SessionTransaction

from ransel.core.settings import get_settings

logger = logging.getLogger(__name__)


@cache
def get_engine() -> Engine:
    url = make_url(get_settings().database_url).set(drivername="postgresql+psycopg")
    # JIT compilation pays off only for long analytical queries, and we have none.
    connect_args = {"options": "-c timezone=UTC -c jit=off"}
    # hide_parameters keeps users' text out of logged database errors.
    return create_engine(url, hide_parameters=True, pool_size=10, connect_args=connect_args)


def create_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


def acquire_lock(session: Session, *key_parts: object) -> None:
    """Serialize the transactions that pass the same `key_parts`, for invariants that have no row to lock yet."""
    key = ":".join(str(part) for part in key_parts)
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Defer a side effect until the transaction has committed. `callback` must not use `session`."""
    session.info.setdefault("after_commit_callbacks", []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    for callback in session.info.pop("after_commit_callbacks", []):
        try:
            callback()
        except Exception:
            # The write is stored, so the client must get its success response.
            logger.exception("An after-commit callback failed.")


@event.listens_for(Session, "after_transaction_end")
def _clear_transaction_state(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.clear()
