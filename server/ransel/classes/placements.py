from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from ransel.access.families import get_decidable_placement, get_own_placement
from ransel.access.members import list_child_guardians, list_class_guardian_ids
from ransel.access.viewer import Viewer, load_viewer
from ransel.children.changes import record_family, track_family_change
from ransel.children.models import Child
from ransel.classes.models import Placement, PlacementOrigin, PlacementStatus, SchoolClass
from ransel.classes.schemas import ClassOption, ClassSummary
from ransel.classes.service import verify_class_by_guardian_count
from ransel.core.clock import get_now
from ransel.core.errors import BusinessRuleError
from ransel.core.rate_limits import consume_daily_limit
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import delete_notifications, notify_users
from ransel.users.models import User


def _build_approval_condition(viewer: Viewer) -> ColumnElement[bool]:
    """Joining a SchoolClass needs approval if another family is in it or is moving up to it, and the viewer is not."""
    is_unanswered_rollover = (Placement.origin == PlacementOrigin.ROLLOVER) & (
        Placement.status == PlacementStatus.PENDING
    )
    has_other_family = exists().where(
        Placement.class_id == SchoolClass.id,
        Placement.child_id.not_in(viewer.child_ids),
        (Placement.status == PlacementStatus.ACTIVE) | is_unanswered_rollover,
    )
    return has_other_family & SchoolClass.id.not_in(viewer.active_class_ids)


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


def request_placement(session: Session, user: User, child: Child, school_class: SchoolClass) -> Placement:
    consume_daily_limit("placement requests", user.id)
    approval_condition = _build_approval_condition(load_viewer(session, user))
    requires_approval = session.scalar(select(approval_condition).where(SchoolClass.id == school_class.id))

    placement = Placement(child=child, school_class=school_class, requester=user)
    session.add(placement)
    session.flush()
    if requires_approval:
        notify_users(
            session,
            list_class_guardian_ids(session, school_class.id),
            NotificationKind.PLACEMENT_REQUEST,
            target_id=placement.id,
            actor=user,
            subject=school_class.label,
        )
    else:
        activate_placement(session, placement)
    record_family(session, child)
    return placement


def activate_placement(session: Session, placement: Placement) -> None:
    """The caller records the family."""
    placement.status = PlacementStatus.ACTIVE
    placement.activated_at = get_now()
    verify_class_by_guardian_count(session, placement.school_class)


def end_placement(placement: Placement) -> None:
    """The caller records the family."""
    placement.status = PlacementStatus.PAST
    placement.ended_at = get_now()


def decide_placement(session: Session, user: User, placement_id: UUID, *, is_approved: bool) -> Placement:
    # The row lock makes the first of two concurrent decisions win.
    placement = get_decidable_placement(session, user, placement_id)
    new_status = PlacementStatus.ACTIVE if is_approved else PlacementStatus.REJECTED
    if placement.status == new_status and placement.decider_id == user.id:
        return placement
    if placement.status != PlacementStatus.PENDING:
        raise BusinessRuleError("placement_already_decided", f"Placement {placement_id} is no longer pending.")

    with track_family_change(session, placement.child):
        placement.decider = user
        if is_approved:
            activate_placement(session, placement)
        else:
            placement.status = PlacementStatus.REJECTED

    delete_notifications(session, placement.id)
    notify_users(
        session,
        [guardian.id for guardian in list_child_guardians(session, [placement.child_id])],
        NotificationKind.PLACEMENT_APPROVAL if is_approved else NotificationKind.PLACEMENT_REJECTION,
        target_id=placement.id,
        actor=user if is_approved else None,
        subject=placement.school_class.label,
    )
    return placement


def leave_class(session: Session, user: User, placement_id: UUID) -> Placement:
    placement = get_own_placement(session, user, placement_id)
    if placement.status == PlacementStatus.PAST:
        return placement
    if placement.status != PlacementStatus.ACTIVE:
        raise BusinessRuleError("placement_not_active", f"Placement {placement_id} has status {placement.status}.")
    with track_family_change(session, placement.child):
        end_placement(placement)
    return placement
