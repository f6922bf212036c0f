"""The life cycle of a placement: request, decision or confirmed rollover, and its end."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.families import get_decidable_placement, get_own_placement
from ransel.access.members import list_class_guardian_ids
from ransel.children.changes import track_family_change
from ransel.children.models import Child
from ransel.classes.admission import find_admission_id, is_approval_required
from ransel.classes.models import (
    OPEN_STATUSES,
    Placement,
    PlacementOrigin,
    PlacementStatus,
    SchoolClass,
)
from ransel.classes.service import lock_class, verify_class_if_eligible
from ransel.core.clock import get_now, get_school_year, get_today
from ransel.core.errors import BusinessRuleError, ForbiddenError
from ransel.core.rate_limits import consume_daily_limit
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import delete_notifications, notify_users
from ransel.users.models import User

UNDO_PERIOD = timedelta(days=7)


def request_placement(
    session: Session, user: User, child: Child, school_class: SchoolClass, client_id: str | None = None
) -> Placement:
    """Return the child's placement in `school_class`. It replaces that year's pending and rejected placements."""
    same_year_placements = [
        placement for placement in child.placements if placement.school_class.school_year == school_class.school_year
    ]
    for placement in same_year_placements:
        if placement.class_id == school_class.id and placement.status in OPEN_STATUSES:
            return confirm_rollover(session, user, placement.id) if placement.is_unanswered_rollover else placement

    consume_daily_limit("placement requests", user.id)
    with track_family_change(session, child):
        for placement in same_year_placements:
            if not placement.is_member:
                delete_placement(session, placement)
        new_placement = Placement(child=child, school_class=school_class, requester=user, client_id=client_id)
        session.add(new_placement)
        _submit_placement(session, new_placement)
    return new_placement


def confirm_rollover(session: Session, user: User, placement_id: UUID) -> Placement:
    placement = get_own_placement(session, user, placement_id)
    if placement.origin != PlacementOrigin.ROLLOVER:
        raise ForbiddenError
    if placement.is_unanswered_rollover:
        with track_family_change(session, placement.child):
            placement.requester = user
            _submit_placement(session, placement)
    return placement


def _submit_placement(session: Session, placement: Placement) -> None:
    """Activate a pending placement, or send it to the class as a request."""
    lock_class(session, placement.school_class)
    if not is_approval_required(session, placement.requester, placement.school_class):
        if admission_id := find_admission_id(session, placement.requester, placement.school_class):
            placement.admission_id = admission_id
        _activate_placement(session, placement)
        return
    placement.origin = PlacementOrigin.REQUEST
    notify_users(
        session,
        list_class_guardian_ids(session, placement.class_id),
        NotificationKind.PLACEMENT_REQUEST,
        target_id=placement.id,
        actor=placement.requester,
        subject=placement.school_class.label,
    )


def decide_placement(session: Session, user: User, placement_id: UUID, *, is_approved: bool) -> Placement:
    # The lock on the child makes the first of two concurrent decisions win.
    placement, twin_requests = get_decidable_placement(session, user, placement_id)
    new_status = PlacementStatus.ACTIVE if is_approved else PlacementStatus.REJECTED
    if placement.status == new_status and placement.decider_id == user.id:
        return placement
    if placement.status != PlacementStatus.PENDING:
        raise BusinessRuleError("placement_already_decided", f"Placement {placement_id} is no longer pending.")

    if is_approved:
        _approve_requests(session, user, placement, twin_requests)
    else:
        reject_request(session, placement, user)
    return placement


def _approve_requests(session: Session, approver: User, placement: Placement, twin_requests: list[Placement]) -> None:
    """The approval admits the requester, whose other children then need none."""
    placement.decider = approver
    placement.undo_deadline = get_now() + UNDO_PERIOD
    for request in [placement, *twin_requests]:
        request.admission_id = placement.admission_id
        admit_request(session, request, approver)


def admit_request(session: Session, placement: Placement, approver: User | None = None) -> None:
    with track_family_change(session, placement.child):
        lock_class(session, placement.school_class)
        _activate_placement(session, placement)
    notify_family(session, placement, NotificationKind.PLACEMENT_APPROVAL, actor=approver)


def reject_request(session: Session, placement: Placement, decider: User | None = None) -> None:
    with track_family_change(session, placement.child):
        placement.decider = decider
        placement.status = PlacementStatus.REJECTED
    notify_family(session, placement, NotificationKind.PLACEMENT_REJECTION)


def leave_class(session: Session, user: User, placement_id: UUID) -> Placement:
    placement = get_own_placement(session, user, placement_id)
    if placement.status == PlacementStatus.PAST:
        return placement
    if placement.status != PlacementStatus.ACTIVE:
        raise BusinessRuleError("placement_not_active", f"Placement {placement_id} has status {placement.status}.")
    with track_family_change(session, placement.child):
        _end_placement(placement)
        cancel_rollover(session, placement)
    return placement


def _activate_placement(session: Session, placement: Placement) -> None:
    """Activate `placement`, and end those that it replaces. The caller locks the class and records the family."""
    placement.status = PlacementStatus.ACTIVE
    placement.activated_at = get_now()
    for other_placement in list(placement.child.placements):
        if _is_replaced(other_placement, placement):
            _end_placement(other_placement)
            cancel_rollover(session, other_placement)
    verify_class_if_eligible(session, placement.school_class)


def _is_replaced(placement: Placement, new_placement: Placement) -> bool:
    """A child has one class a year. A class from August replaces this year's class only once the year has turned."""
    if placement is new_placement or placement.status != PlacementStatus.ACTIVE:
        return False
    year, new_year = placement.school_class.school_year, new_placement.school_class.school_year
    is_year_over = placement.is_rolled_over or year < get_school_year(get_today())
    return year == new_year or (year < new_year and is_year_over)


def _end_placement(placement: Placement) -> None:
    """The caller records the family."""
    placement.status = PlacementStatus.PAST
    placement.ended_at = get_now()


def cancel_rollover(session: Session, ended_placement: Placement) -> None:
    """Delete the unanswered rollover that follows `ended_placement`. The caller records the family."""
    next_year = ended_placement.school_class.school_year + 1
    for placement in list(ended_placement.child.placements):
        if placement.is_unanswered_rollover and placement.school_class.school_year == next_year:
            delete_placement(session, placement)


def delete_placement(session: Session, placement: Placement) -> None:
    """The caller records the family."""
    delete_notifications(session, placement.id)
    placement.child.placements.remove(placement)


def notify_family(session: Session, placement: Placement, kind: NotificationKind, actor: User | None = None) -> None:
    """Replace the notifications about `placement` with one of `kind` to the child's guardians."""
    delete_notifications(session, placement.id)
    guardian_ids = placement.child.guardian_ids
    notify_users(session, guardian_ids, kind, target_id=placement.id, actor=actor, subject=placement.school_class.label)
