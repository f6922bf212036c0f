"""Queries for who receives content. They include hidden families, so their results never go into a response."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from ransel.children.models import Guardianship
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.users.models import User


def select_active_guardian_ids() -> Select[UUID]:
    """Select the guardians of actively placed children. Filter the result on Placement or SchoolClass."""
    return (
        select(Guardianship.user_id)
        .join(Placement, Placement.child_id == Guardianship.child_id)
        .join(SchoolClass, SchoolClass.id == Placement.class_id)
        .where(Placement.status == PlacementStatus.ACTIVE)
    )


def list_class_guardian_ids(session: Session, class_id: UUID) -> set[UUID]:
    return set(session.scalars(select_active_guardian_ids().where(SchoolClass.id == class_id)))


def list_child_guardians(session: Session, child_ids: Collection[UUID]) -> Sequence[User]:
    guardian_ids = select(Guardianship.user_id).where(Guardianship.child_id.in_(child_ids))
    return session.scalars(select(User).where(User.id.in_(guardian_ids))).all()
