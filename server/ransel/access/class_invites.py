"""Which class invites are valid."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from ransel.class_invites.models import ClassInvite
from ransel.classes.models import SchoolClass
from ransel.core.clock import get_school_year, get_today


def find_valid_invite(session: Session, condition: ColumnElement[bool]) -> ClassInvite | None:
    is_year_open = SchoolClass.school_year >= get_school_year(get_today())
    return session.scalar(select(ClassInvite).join(ClassInvite.school_class).where(condition, is_year_open))
