from uuid import UUID

from sqlalchemy.orm import Session

from ransel.auth.models import AuthSession
from ransel.core.errors import ForbiddenError
from ransel.users.models import User


def get_own_auth_session(session: Session, user: User, auth_session_id: UUID) -> AuthSession:
    auth_session = session.get(AuthSession, auth_session_id)
    if auth_session is None or auth_session.user_id != user.id:
        raise ForbiddenError
    return auth_session
