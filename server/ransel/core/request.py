from flask import g
from sqlalchemy.orm import Session

from ransel.core.database import create_session


def get_session() -> Session:
    """Return the request's database session, which `Application` commits after the view."""
    if "database_session" not in g:
        g.database_session = create_session()
    session: Session = g.database_session
    return session


def close_session(_error: BaseException | None = None) -> None:
    if session := g.pop("database_session", None):
        session.close()
