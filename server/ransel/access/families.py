"""Load a child or placement by a client's id and authorize the user, in one step.

The lock on a child's row guards its placements, guardians, hide flags and invites, so that no write records a child
in a class's scope while another hides it. Locks are taken in this order: children by id, class, school.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, select
from sqlalchemy.orm import Session

from ransel.access.viewer import Viewer, load_viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, PlacementOrigin
from ransel.classes.succession import select_predecessor_ids, select_successor_ids
from ransel.core.errors import ForbiddenError
from ransel.users.models import User


def _select_children_for_update() -> Select[Child]:
    return select(Child).order_by(Child.id).with_for_update(key_share=True).execution_options(populate_existing=True)


def lock_child(session: Session, child_id: UUID | ScalarSelect[UUID]) -> Child:
    """Lock and reload the child, without authorization."""
    child = session.scalar(_select_children_for_update().where(Child.id == child_id))
    if child is None:
        raise ForbiddenError
    return child


def lock_own_children(session: Session, user: User) -> Sequence[Child]:
    child_ids = select(Guardianship.child_id).where(Guardianship.user_id == user.id)
    return session.scalars(_select_children_for_update().where(Child.id.in_(child_ids))).all()


def lock_placement(session: Session, placement_id: UUID) -> Placement:
    """Lock the placement's child and reload the placement, without authorization."""
    lock_child(session, select(Placement.child_id).where(Placement.id == placement_id).scalar_subquery())
    placement = session.get(Placement, placement_id, populate_existing=True)
    if placement is None:
        raise ForbiddenError
    return placement


def get_own_child(session: Session, user: User, child_id: UUID) -> Child:
    child = lock_child(session, child_id)
    if child_id not in load_viewer(session, user).child_ids:
        raise ForbiddenError
    return child


def get_own_placement(session: Session, user: User, placement_id: UUID) -> Placement:
    placement = lock_placement(session, placement_id)
    if placement.child_id not in load_viewer(session, user).child_ids:
        raise ForbiddenError
    return placement


def get_decidable_placement(session: Session, user: User, placement_id: UUID) -> Placement:
    """Return another family's request to join a class in which `user` is active."""
    placement = lock_placement(session, placement_id)
    viewer = load_viewer(session, user)
    if (
        placement.origin != PlacementOrigin.REQUEST
        or placement.class_id not in viewer.active_class_ids
        or placement.child_id in viewer.child_ids
    ):
        raise ForbiddenError
    return placement


def build_approver_condition(viewer: Viewer) -> ColumnElement[bool]:
    """The viewer approved another family's Placement, and is active in its class, in that year or an adjacent one."""
    class_ids = viewer.active_class_ids
    adjacent_class_ids = select_predecessor_ids(class_ids).union(select_successor_ids(class_ids))
    return (
        (Placement.decider_id == viewer.user.id)
        & Placement.activated_at.is_not(None)
        & Placement.child_id.not_in(viewer.child_ids)
        & (Placement.class_id.in_(class_ids) | Placement.class_id.in_(adjacent_class_ids))
    )


def get_approved_placement(session: Session, user: User, placement_id: UUID) -> Placement:
    """Return a placement that `user` has approved."""
    placement = lock_placement(session, placement_id)
    is_approver = build_approver_condition(load_viewer(session, user))
    if session.scalar(select(Placement.id).where(Placement.id == placement_id, is_approver)) is None:
        raise ForbiddenError
    return placement
