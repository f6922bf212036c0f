"""The ways in which a placement ends without becoming a past one."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from ransel.access.families import get_approved_placement, get_own_placement, lock_placement
from ransel.children.changes import track_family_change
from ransel.classes.models import MEMBER_STATUSES, Placement, PlacementStatus
from ransel.classes.placements import cancel_rollover, delete_placement, notify_family
from ransel.core.clock import get_now
from ransel.core.errors import BusinessRuleError
from ransel.notifications.kinds import NotificationKind
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

_ADMITTED_PLACEMENT_QUERY = (
    select(Placement)
    .where(Placement.admission_id == bindparam("admission_id"), Placement.status.in_(MEMBER_STATUSES))
    .order_by(Placement.activated_at)
)


def withdraw_placement(session: Session, user: User, placement_id: UUID) -> None:
    placement = get_own_placement(session, user, placement_id)
    if placement.is_member:
        raise BusinessRuleError("placement_already_decided", f"Placement {placement_id} has status {placement.status}.")
    with track_family_change(session, placement.child):
        delete_placement(session, placement)


def remove_placement(session: Session, placement: Placement) -> None:
    """Remove the child from the class and notify its guardians. No access remains, not even to past content."""
    lock_placement(session, placement.id)
    if placement.status == PlacementStatus.REJECTED:
        return
    with track_family_change(session, placement.child):
        placement.status = PlacementStatus.REJECTED
        placement.ended_at = None
        placement.undo_deadline = None
        for other_placement in list(placement.child.placements):
            if other_placement is not placement and other_placement.class_id == placement.class_id:
                delete_placement(session, other_placement)
        cancel_rollover(session, placement)
    notify_family(session, placement, NotificationKind.PLACEMENT_REMOVAL)


def undo_approval(session: Session, user: User, placement_id: UUID) -> Placement:
    placement = get_approved_placement(session, user, placement_id)
    if placement.status == PlacementStatus.REJECTED:
        return placement
    if placement.undo_deadline is None or placement.undo_deadline <= get_now():
        raise BusinessRuleError("undo_expired", f"The undo deadline of placement {placement_id} has passed.")
    for removed_placement in [placement, *_list_dependent_placements(session, placement)]:
        remove_placement(session, removed_placement)
    return placement


def transfer_approval(session: Session, placement: Placement) -> None:
    """Call before deleting the child of `placement`, so that the undo still reaches the siblings that it admitted."""
    if placement.undo_deadline is None:
        return
    siblings = [row for row in _list_dependent_placements(session, placement) if row.child_id != placement.child_id]
    if not siblings:
        return
    target = lock_placement(session, siblings[0].id)
    with track_family_change(session, target.child):
        # The approver's card keeps the adult's name, because the sibling's requester can be hidden.
        target.requester = placement.requester
        target.decider = placement.decider
        target.undo_deadline = placement.undo_deadline


def _list_dependent_placements(session: Session, placement: Placement) -> list[Placement]:
    """Return the placements that needed no approval because of `placement`, oldest first: a twin's, and next year's.

    There is one per child and class, because removing it deletes the others.
    """
    rows = session.scalars(_ADMITTED_PLACEMENT_QUERY, {"admission_id": placement.admission_id})
    placements_by_key = {(row.child_id, row.class_id): row for row in rows}
    placements_by_key.pop((placement.child_id, placement.class_id), None)
    return list(placements_by_key.values())


def expire_undo_deadlines(session: Session, now: datetime) -> None:
    """Remove the approvals that can no longer be undone from their approvers' sync data."""
    decider_scope_id = select(User.scope_id).where(User.id == Placement.decider_id).correlate(Placement)
    statement = (
        update(Placement)
        .where(Placement.undo_deadline <= now)
        .values(undo_deadline=None)
        .returning(Placement.id, decider_scope_id.scalar_subquery())
    )
    for placement_id, scope_id in session.execute(statement):
        record_change(session, EntityType.PLACEMENT_REQUEST, placement_id, [scope_id])
