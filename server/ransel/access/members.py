"""Queries for who receives content. They include hidden families, so their results never go into a response."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from ransel.children.models import Guardianship
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.core.statements import match_any
from ransel.users.models import User


def select_active_guardian_ids() -> Select[UUID]:
    """Select the guardians of actively placed children. Filter the result on Placement or SchoolClass."""
    return (
        select(Guardianship.user_id)
        .join(Placement, Placement.child_id == Guardianship.child_id)
        .join(SchoolClass, SchoolClass.id == Placement.class_id)
        .where(Placement.status == PlacementStatus.ACTIVE)
    )


def select_own_child_ids() -> Select[UUID]:
    """Select the children of the user who is bound to `user_id`."""
    return select(Guardianship.child_id).where(Guardianship.user_id == bindparam("user_id")).correlate(None)


def select_co_guardian_ids(parameter_name: str) -> Select[UUID]:
    """Select all guardians of the children of the users who are bound to `parameter_name`."""
    child_ids = select(Guardianship.child_id).where(match_any(Guardianship.user_id, parameter_name)).correlate(None)
    return select(Guardianship.user_id).where(Guardianship.child_id.in_(child_ids)).correlate(None)


def select_active_class_ids() -> Select[UUID]:
    """Select the current classes of the user who is bound to `user_id`."""
    is_own_placement = Placement.child_id.in_(select_own_child_ids())
    return (
        select(Placement.class_id).where(is_own_placement, Placement.status == PlacementStatus.ACTIVE).correlate(None)
    )


_CLASS_GUARDIAN_QUERY = select_active_guardian_ids().where(SchoolClass.id == bindparam("class_id"))
_CHILD_GUARDIAN_QUERY = select(User).where(
    User.id.in_(select(Guardianship.user_id).where(match_any(Guardianship.child_id, "child_ids")))
)


def list_class_guardian_ids(session: Session, class_id: UUID) -> set[UUID]:
    return set(session.scalars(_CLASS_GUARDIAN_QUERY, {"class_id": class_id}))


def list_child_guardians(session: Session, child_ids: Collection[UUID]) -> Sequence[User]:
    return session.scalars(_CHILD_GUARDIAN_QUERY, {"child_ids": child_ids}).all()
