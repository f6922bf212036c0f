from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.council import get_board_permissions, get_verifiable_class
from ransel.classes.models import SchoolClass
from ransel.classes.schemas import ClassSummary
from ransel.classes.service import verify_class
from ransel.core.clock import get_school_year, get_today
from ransel.council.schemas import ClassVerification
from ransel.users.models import User


def list_class_verifications(session: Session, user: User, school_id: str) -> list[ClassVerification]:
    get_board_permissions(session, user, school_id)
    query = (
        select(SchoolClass)
        .where(SchoolClass.school_id == school_id, SchoolClass.school_year >= get_school_year(get_today()))
        .order_by(SchoolClass.school_year, SchoolClass.grade, SchoolClass.name_key)
    )
    return [_serialize_verification(school_class) for school_class in session.scalars(query)]


def verify_class_as_board(session: Session, user: User, class_id: UUID) -> ClassVerification:
    school_class = get_verifiable_class(session, user, class_id)
    verify_class(session, school_class)
    return _serialize_verification(school_class)


def _serialize_verification(school_class: SchoolClass) -> ClassVerification:
    return ClassVerification(**dict(ClassSummary.from_class(school_class)), is_verified=school_class.is_verified)
