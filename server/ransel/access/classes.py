from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from ransel.access.members import select_active_class_ids
from ransel.classes.models import SchoolClass
from ransel.core.errors import ForbiddenError
from ransel.users.models import User

_ACTIVE_CLASS_QUERY = select(SchoolClass).where(
    SchoolClass.id == bindparam("class_id"), SchoolClass.id.in_(select_active_class_ids())
)


def get_active_class(session: Session, user: User, class_id: UUID) -> SchoolClass:
    """Return a class in which `user` has an actively placed child."""
    school_class = session.scalar(_ACTIVE_CLASS_QUERY, {"class_id": class_id, "user_id": user.id})
    if school_class is None:
        raise ForbiddenError
    return school_class
