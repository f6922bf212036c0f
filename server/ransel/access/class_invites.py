"""Who may manage a class's invite, and which invites are valid."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from ransel.access.viewer import load_viewer
from ransel.class_invites.models import ClassInvite
from ransel.classes.models import SchoolClass
from ransel.core.clock import get_school_year, get_today
from ransel.core.errors import ForbiddenError
from ransel.users.models import User


def get_active_class(session: Session, user: User, class_id: UUID) -> SchoolClass:
    if class_id not in load_viewer(session, user).active_class_ids:
        raise ForbiddenError
    return session.get_one(SchoolClass, class_id)


def find_valid_invite(session: Session, condition: ColumnElement[bool]) -> ClassInvite | None:
    is_year_open = SchoolClass.school_year >= get_school_year(get_today())
    return session.scalar(select(ClassInvite).join(ClassInvite.school_class).where(condition, is_year_open))
