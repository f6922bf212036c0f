"""Load a child or placement by a client's id and authorize the user, in one step. Each function locks its row."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.viewer import load_viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, PlacementOrigin
from ransel.core.errors import ForbiddenError
from ransel.users.models import User


def get_own_child(session: Session, user: User, child_id: UUID) -> Child:
    query = select(Child).join(Guardianship).where(Child.id == child_id, Guardianship.user_id == user.id)
    child = session.scalar(query.with_for_update(of=Child, key_share=True))
    if child is None:
        raise ForbiddenError
    return child


def get_own_placement(session: Session, user: User, placement_id: UUID) -> Placement:
    placement = session.get(Placement, placement_id, with_for_update=True)
    if placement is None or placement.child_id not in load_viewer(session, user).child_ids:
        raise ForbiddenError
    return placement


def get_decidable_placement(session: Session, user: User, placement_id: UUID) -> Placement:
    """Return another family's request to join a class in which `user` is active."""
    placement = session.get(Placement, placement_id, with_for_update=True)
    viewer = load_viewer(session, user)
    if (
        placement is None
        or placement.origin != PlacementOrigin.REQUEST
        or placement.class_id not in viewer.active_class_ids
        or placement.child_id in viewer.child_ids
    ):
        raise ForbiddenError
    return placement
