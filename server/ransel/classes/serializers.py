from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager, joinedload

from ransel.access.families import IS_APPROVER
from ransel.access.members import select_active_class_ids, select_own_child_ids
from ransel.access.viewer import Viewer
from ransel.class_invites.models import ClassInvite
from ransel.class_invites.serializers import serialize_class_invite
from ransel.classes.models import (
    OPEN_STATUSES,
    Placement,
    PlacementStatus,
    SchoolClass,
)
from ransel.classes.schemas import ClassEntity, ClassSummary, PlacementEntity, PlacementRequestEntity
from ransel.classes.succession import build_later_placement_condition
from ransel.core.statements import match_any
from ransel.users.schemas import Person

_CLASS_QUERY = (
    select(SchoolClass, ClassInvite)
    .outerjoin_from(SchoolClass, ClassInvite)
    .where(match_any(SchoolClass.id, "class_ids"))
)

_PLACEMENT_QUERY = (
    select(Placement, build_later_placement_condition(OPEN_STATUSES))
    .join(Placement.school_class)
    .where(match_any(Placement.id, "placement_ids"), match_any(Placement.child_id, "child_ids"))
    .options(contains_eager(Placement.school_class), joinedload(Placement.decider))
)

# This includes a hidden child's adult and a family that has left, or an intruder could escape the undo.
_IS_UNDOABLE = IS_APPROVER & Placement.undo_deadline.is_not(None)
_IS_DECIDABLE = (
    Placement.class_id.in_(select_active_class_ids())
    & Placement.is_pending_request
    & Placement.child_id.not_in(select_own_child_ids())
)
_REQUEST_QUERY = (
    select(Placement)
    .where(match_any(Placement.id, "placement_ids"), _IS_DECIDABLE | _IS_UNDOABLE)
    .options(joinedload(Placement.child), joinedload(Placement.requester))
)


def serialize_classes(session: Session, viewer: Viewer, class_ids: Collection[UUID]) -> list[ClassEntity]:
    rows = session.execute(_CLASS_QUERY, {"class_ids": viewer.class_ids.intersection(class_ids)})
    return [_serialize_class(viewer, school_class, invite) for school_class, invite in rows]


def _serialize_class(viewer: Viewer, school_class: SchoolClass, invite: ClassInvite | None) -> ClassEntity:
    memberships = viewer.list_class_memberships(school_class.id)
    current_memberships = [membership for membership in memberships if membership.is_active]
    return ClassEntity(
        **dict(ClassSummary.from_class(school_class)),
        type="class",
        conversation_id=memberships[0].conversation_id,
        is_read_only=not current_memberships,
        is_verified=school_class.is_verified,
        is_restricted=school_class.school_id in viewer.restricted_school_ids,
        is_family_hidden=all(membership.is_child_hidden for membership in current_memberships or memberships),
        invite=serialize_class_invite(invite) if invite and current_memberships else None,
    )


def serialize_placements(session: Session, viewer: Viewer, placement_ids: Collection[UUID]) -> list[PlacementEntity]:
    return [
        PlacementEntity(
            type="placement",
            id=placement.id,
            child_id=placement.child_id,
            class_id=placement.class_id,
            school_class=ClassSummary.from_class(placement.school_class),
            status=placement.status,
            origin=placement.origin,
            approver=_serialize_approver(placement),
            is_removed=placement.status == PlacementStatus.REJECTED and placement.activated_at is not None,
            needs_new_school=placement.status == PlacementStatus.ACTIVE and placement.is_rolled_over and not is_placed,
            created_at=placement.created_at,
            ended_at=placement.ended_at,
        )
        for placement, is_placed in session.execute(
            _PLACEMENT_QUERY, {"placement_ids": placement_ids, "child_ids": viewer.child_ids}
        )
    ]


def _serialize_approver(placement: Placement) -> Person | None:
    """A rejected family is outside the class, so it does not learn who decided."""
    return Person.from_user(placement.decider) if placement.decider and placement.is_member else None


def serialize_placement_requests(
    session: Session, viewer: Viewer, placement_ids: Collection[UUID]
) -> list[PlacementRequestEntity]:
    return [
        PlacementRequestEntity(
            type="placementRequest",
            id=placement.id,
            class_id=placement.class_id,
            status=placement.status,
            requester=Person.from_user(placement.requester),
            requester_verified_name=placement.requester.verified_name,
            child_name=None
            if placement.child.is_hidden or placement.class_id not in viewer.class_ids
            else f"{placement.child.first_name} {placement.child.last_name}",
            created_at=placement.created_at,
            activated_at=placement.activated_at,
            undo_deadline=placement.undo_deadline,
        )
        for placement in session.scalars(_REQUEST_QUERY, {"placement_ids": placement_ids, "user_id": viewer.user.id})
    ]
