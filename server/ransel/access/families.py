"""Load a child or placement by a client's id and authorize the user, in one step.

The lock on a child's row guards its placements, guardians, hide flags and invites, so that no write records a child
in a class's scope while another hides it. Locks are taken in this order: children by id, class, school.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, bindparam, select, union
from sqlalchemy.orm import Session, aliased, joinedload

from ransel.access.members import select_active_class_ids, select_own_child_ids
from ransel.access.viewer import load_viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, PlacementOrigin
from ransel.classes.succession import select_predecessor_ids, select_successor_ids
from ransel.core.errors import ForbiddenError
from ransel.core.statements import match_any
from ransel.users.models import User

_LOCK_STATEMENT = select(Child.id).order_by(Child.id).with_for_update(key_share=True)
_LOCK_CHILD = _LOCK_STATEMENT.where(Child.id == bindparam("child_id"))
_LOCK_PLACED_CHILD = _LOCK_STATEMENT.where(
    Child.id == select(Placement.child_id).where(Placement.id == bindparam("placement_id")).scalar_subquery()
)
_Request = aliased(Placement)
_LOCK_REQUESTED_CHILDREN = _LOCK_STATEMENT.where(
    Child.id.in_(
        select(Placement.child_id)
        .join(_Request, (_Request.class_id == Placement.class_id) & (_Request.requester_id == Placement.requester_id))
        .where(_Request.id == bindparam("placement_id"))
    )
)
_LOCK_OWN_CHILDREN = _LOCK_STATEMENT.where(Child.id.in_(select_own_child_ids()))

# This is not joined to the locking statement, which would read the other tables from before its wait.
_FAMILY_QUERY = (
    select(Child)
    .where(match_any(Child.id, "child_ids"))
    .order_by(Child.id)
    .options(
        joinedload(Child.guardianships).joinedload(Guardianship.user),
        joinedload(Child.placements).joinedload(Placement.school_class),
    )
    .execution_options(populate_existing=True)
)

_ACTIVE_CLASS_IDS = select_active_class_ids()
# The user `user_id` approved another family's Placement, and is active in its class, in that year or an adjacent one.
IS_APPROVER = (
    (Placement.decider_id == bindparam("user_id"))
    & Placement.activated_at.is_not(None)
    & Placement.child_id.not_in(select_own_child_ids())
    & Placement.class_id.in_(
        union(_ACTIVE_CLASS_IDS, select_predecessor_ids(_ACTIVE_CLASS_IDS), select_successor_ids(_ACTIVE_CLASS_IDS))
    )
)
_APPROVED_PLACEMENT_QUERY = select(Placement.id).where(Placement.id == bindparam("placement_id"), IS_APPROVER)


def _lock_children(session: Session, statement: Select[UUID], **parameters: UUID) -> Sequence[Child]:
    child_ids = session.scalars(statement, parameters).all()
    return session.scalars(_FAMILY_QUERY, {"child_ids": child_ids}).unique().all() if child_ids else []


def lock_child(session: Session, child_id: UUID) -> Child:
    """Lock the child and reload it with its guardians and placements, without authorization."""
    for child in _lock_children(session, _LOCK_CHILD, child_id=child_id):
        return child
    raise ForbiddenError


def lock_own_children(session: Session, user: User) -> list[Child]:
    children = _lock_children(session, _LOCK_OWN_CHILDREN, user_id=user.id)
    # A guardianship can end during the wait for the lock.
    return [child for child in children if user.id in child.guardian_ids]


def lock_placement(session: Session, placement_id: UUID) -> Placement:
    """Lock and reload the placement's child, without authorization."""
    return _get_placement(_lock_children(session, _LOCK_PLACED_CHILD, placement_id=placement_id), placement_id)


def _get_placement(children: Sequence[Child], placement_id: UUID) -> Placement:
    for child in children:
        for placement in child.placements:
            if placement.id == placement_id:
                return placement
    raise ForbiddenError


def get_own_child(session: Session, user: User, child_id: UUID) -> Child:
    child = lock_child(session, child_id)
    if user.id not in child.guardian_ids:
        raise ForbiddenError
    return child


def get_own_placement(session: Session, user: User, placement_id: UUID) -> Placement:
    placement = lock_placement(session, placement_id)
    if user.id not in placement.child.guardian_ids:
        raise ForbiddenError
    return placement


def get_decidable_placement(session: Session, user: User, placement_id: UUID) -> tuple[Placement, list[Placement]]:
    """Return another family's request to join a class in which `user` is active, and its requester's other ones."""
    children = _lock_children(session, _LOCK_REQUESTED_CHILDREN, placement_id=placement_id)
    placement = _get_placement(children, placement_id)
    if (
        placement.origin != PlacementOrigin.REQUEST
        or user.id in placement.child.guardian_ids
        or placement.class_id not in load_viewer(session, user).active_class_ids
    ):
        raise ForbiddenError
    twin_requests = [
        other
        for child in children
        for other in child.placements
        if other is not placement
        and other.is_pending_request
        and (other.class_id, other.requester_id) == (placement.class_id, placement.requester_id)
    ]
    return placement, twin_requests


def get_approved_placement(session: Session, user: User, placement_id: UUID) -> Placement:
    """Return a placement that `user` has approved."""
    placement = lock_placement(session, placement_id)
    if session.scalar(_APPROVED_PLACEMENT_QUERY, {"placement_id": placement_id, "user_id": user.id}) is None:
        raise ForbiddenError
    return placement
