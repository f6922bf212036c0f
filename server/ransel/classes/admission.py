"""Whether joining a class requires approval."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, case, exists, select
from sqlalchemy.orm import Session

from ransel.access.viewer import Viewer, load_viewer
from ransel.children.models import Guardianship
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


def build_occupancy_condition(ignored_child_ids: Collection[UUID] = ()) -> ColumnElement[bool]:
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


def _build_approval_condition(viewer: Viewer) -> ColumnElement[bool]:
    is_moving_up = select_previous_child_ids().where(PreviousPlacement.class_id.in_(viewer.active_class_ids)).exists()
    # Anyone can invent a 3A, so it gives no right to a 4A that other families have started by themselves.
    is_unrelated_class = (
        exists().where(Placement.class_id == SchoolClass.id, _IS_ACTIVE) & ~build_continuation_condition()
    )
    return case(
        (SchoolClass.id.in_(viewer.active_class_ids), False),
        (is_moving_up, is_unrelated_class),
        else_=build_occupancy_condition(viewer.child_ids),
    )


def is_approval_required(session: Session, user: User, school_class: SchoolClass) -> bool:
    condition = _build_approval_condition(load_viewer(session, user))
    return session.execute(select(condition).where(SchoolClass.id == school_class.id)).scalar_one()


def find_admission_id(session: Session, user: User, school_class: SchoolClass) -> UUID | None:
    """Return the admission_id of the placement that exempts `user` from approval in `school_class`, if any."""
    is_same_class = Placement.class_id == school_class.id
    is_previous_class = Placement.class_id.in_(select_predecessor_ids([school_class.id]))
    query = (
        select(Placement.admission_id)
        .join(Guardianship, Guardianship.child_id == Placement.child_id)
        .where(Guardianship.user_id == user.id, _IS_ACTIVE, is_same_class | is_previous_class)
        .order_by(is_same_class.desc(), Placement.activated_at)
    )
    return session.scalar(query.limit(1))


def list_class_options(session: Session, user: User, school_id: str, school_year: int) -> list[ClassOption]:
    query = (
        select(SchoolClass, _build_approval_condition(load_viewer(session, user)))
        .where(SchoolClass.school_id == school_id, SchoolClass.school_year == school_year)
        .order_by(SchoolClass.grade, SchoolClass.name_key)
    )
    return [
        ClassOption(**dict(ClassSummary.from_class(school_class)), requires_approval=requires_approval)
        for school_class, requires_approval in session.execute(query)
    ]
