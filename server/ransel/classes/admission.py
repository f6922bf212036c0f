"""Whether joining a class requires approval."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, case, exists, select
from sqlalchemy.orm import Session

from ransel.access.members import select_active_class_ids, select_own_child_ids
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.classes.schemas import ClassOption, ClassSummary
from ransel.classes.succession import (
    PreviousPlacement,
    build_continuation_condition,
    select_predecessor_ids,
    select_previous_child_ids,
)
from ransel.users.models import User

_IS_ACTIVE = Placement.status == PlacementStatus.ACTIVE


def build_occupancy_condition(ignored_child_ids: Select[UUID] | Collection[UUID] = ()) -> ColumnElement[bool]:
    """A family is in SchoolClass or is moving up to it.

    Families that the rollover job has yet to move count too. Otherwise a stranger could be first in next year's class.
    """
    has_family = exists().where(
        Placement.class_id == SchoolClass.id,
        Placement.child_id.not_in(ignored_child_ids),
        _IS_ACTIVE | Placement.is_unanswered_rollover,
    )
    incoming_child_ids = select_previous_child_ids().where(
        PreviousPlacement.child_id.not_in(ignored_child_ids),
        PreviousPlacement.status == PlacementStatus.ACTIVE,
        ~PreviousPlacement.is_rolled_over,
    )
    return has_family.correlate(SchoolClass) | incoming_child_ids.exists()


def _build_approval_condition() -> ColumnElement[bool]:
    """The user who is bound to `user_id` needs approval to add a child to SchoolClass."""
    active_class_ids = select_active_class_ids()
    is_moving_up = select_previous_child_ids().where(PreviousPlacement.class_id.in_(active_class_ids)).exists()
    # Anyone can invent a 3A, so it gives no right to a 4A that other families have started by themselves.
    is_unrelated_class = (
        exists().where(Placement.class_id == SchoolClass.id, _IS_ACTIVE) & ~build_continuation_condition()
    )
    return case(
        (SchoolClass.id.in_(active_class_ids), False),
        (is_moving_up, is_unrelated_class),
        else_=build_occupancy_condition(select_own_child_ids()),
    )


_APPROVAL_QUERY = select(_build_approval_condition()).where(SchoolClass.id == bindparam("class_id"))

_OPTION_QUERY = (
    select(SchoolClass, _build_approval_condition())
    .where(SchoolClass.school_id == bindparam("school_id"), SchoolClass.school_year == bindparam("school_year"))
    .order_by(SchoolClass.grade, SchoolClass.name_key)
)

_IS_SAME_CLASS = Placement.class_id == bindparam("class_id")
_ADMISSION_QUERY = (
    select(Placement.admission_id)
    .where(
        Placement.child_id.in_(select_own_child_ids()),
        _IS_ACTIVE,
        _IS_SAME_CLASS | Placement.class_id.in_(select_predecessor_ids(select(bindparam("class_id", type_=Uuid)))),
    )
    .order_by(_IS_SAME_CLASS.desc(), Placement.activated_at)
    .limit(1)
)


def is_approval_required(session: Session, user: User, school_class: SchoolClass) -> bool:
    return session.execute(_APPROVAL_QUERY, {"user_id": user.id, "class_id": school_class.id}).scalar_one()


def find_admission_id(session: Session, user: User, school_class: SchoolClass) -> UUID | None:
    """Return the admission_id of the placement that exempts `user` from approval in `school_class`, if any."""
    return session.scalar(_ADMISSION_QUERY, {"user_id": user.id, "class_id": school_class.id})


def list_class_options(session: Session, user: User, school_id: str, school_year: int) -> list[ClassOption]:
    parameters = {"user_id": user.id, "school_id": school_id, "school_year": school_year}
    return [
        ClassOption(**dict(ClassSummary.from_class(school_class)), requires_approval=requires_approval)
        for school_class, requires_approval in session.execute(_OPTION_QUERY, parameters)
    ]
