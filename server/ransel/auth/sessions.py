from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from ransel.auth.models import AuthSession
from ransel.core.clock import get_now
from ransel.core.errors import ApiError, UnauthorizedError
from ransel.realtime.publisher import publish_revocation
from ransel.users.models import User

SESSION_LIFETIME = timedelta(days=180)

_AUTH_SESSION_QUERY = select(AuthSession).where(AuthSession.id == bindparam("id"))


def create_auth_session(session: Session, user: User, device_name: str = "") -> AuthSession:
    if user.suspended_at:
        raise ApiError(HTTPStatus.FORBIDDEN, "account_suspended", "The operator has suspended the account.")
    auth_session = AuthSession(user=user, device_name=device_name, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    return auth_session


def get_valid_auth_session(session: Session, auth_session_id: UUID) -> AuthSession:
    auth_session = session.scalar(_AUTH_SESSION_QUERY, {"id": auth_session_id})
    if auth_session is None or auth_session.expires_at <= get_now() or auth_session.user.suspended_at:
        raise UnauthorizedError
    return auth_session


def list_auth_sessions(session: Session, user: User) -> Sequence[AuthSession]:
    query = select(AuthSession).where(AuthSession.user_id == user.id, AuthSession.expires_at > get_now())
    return session.scalars(query.order_by(AuthSession.created_at.desc())).all()


def revoke_auth_session(session: Session, auth_session: AuthSession) -> None:
    """Invalidate the device's tokens and close its socket."""
    session.delete(auth_session)
    publish_revocation(session, auth_session.user_id, auth_session.id)


def delete_expired_auth_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_now()))
