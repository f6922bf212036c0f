"""Which children and guardians a viewer may see, and whose contact details."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID
from weakref import WeakKeyDictionary

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.viewer import Membership, Viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, PlacementStatus, SchoolClass
from ransel.core.statements import match_any
from ransel.users.models import ShareLevel, User

_ROSTER_QUERY = (
    select(Placement.class_id, Placement.child_id, Guardianship.user_id)
    .join_from(Placement, Child)
    .join(Guardianship)
    .where(match_any(Placement.class_id, "class_ids"), ~Child.is_hidden | match_any(Child.id, "child_ids"))
)
_CURRENT_ROSTER_QUERY = _ROSTER_QUERY.where(Placement.status == PlacementStatus.ACTIVE)
_PAST_ROSTER_QUERY = _ROSTER_QUERY.where(Placement.status.in_(MEMBER_STATUSES)).add_columns(
    func.greatest(Placement.activated_at, Guardianship.created_at), Placement.ended_at
)

_IS_CO_GUARDIAN = exists().where(Guardianship.user_id == User.id, match_any(Guardianship.child_id, "child_ids"))
_DIRECTORY_SCHOOL_IDS = (
    select_active_guardian_ids()
    .join(Child, Child.id == Placement.child_id)
    .with_only_columns(SchoolClass.school_id)
    .where(
        Guardianship.user_id == User.id,
        User.share_level == ShareLevel.SCHOOL,
        match_any(SchoolClass.school_id, "school_ids"),
        ~Child.is_hidden,
    )
)
_GUARDIAN_QUERY = select(User, _IS_CO_GUARDIAN, func.array(_DIRECTORY_SCHOOL_IDS.scalar_subquery())).where(
    match_any(User.id, "user_ids")
)


class RosterEntry(NamedTuple):
    """A child and one of its guardians, as listed for the viewer in one class."""

    class_id: UUID
    child_id: UUID
    guardian_id: UUID
    # Both this family and the viewer are in the class now.
    is_current: bool


_rosters: WeakKeyDictionary[Viewer, Sequence[RosterEntry]] = WeakKeyDictionary()


def load_roster(session: Session, viewer: Viewer) -> Sequence[RosterEntry]:
    """Return the class lists of all the viewer's classes. A hidden child is listed only for its own guardians.

    Like the memberships, the lists are read once per Viewer object.
    """
    if viewer not in _rosters:
        _rosters[viewer] = _query_roster(session, viewer)
    return _rosters[viewer]


def _query_roster(session: Session, viewer: Viewer) -> list[RosterEntry]:
    """A current class lists its current families, and a past class those that overlapped with the viewer."""
    roster = []
    if viewer.active_class_ids:
        parameters = {"class_ids": viewer.active_class_ids, "child_ids": viewer.child_ids}
        roster += [RosterEntry(*row, True) for row in session.execute(_CURRENT_ROSTER_QUERY, parameters).all()]
    if past_class_ids := viewer.class_ids - viewer.active_class_ids:
        rows = session.execute(_PAST_ROSTER_QUERY, {"class_ids": past_class_ids, "child_ids": viewer.child_ids})
        memberships = {class_id: viewer.list_class_memberships(class_id) for class_id in past_class_ids}
        roster += [
            RosterEntry(class_id, child_id, guardian_id, False)
            for class_id, child_id, guardian_id, joined_at, left_at in rows.all()
            if any(_has_overlap(membership, joined_at, left_at) for membership in memberships[class_id])
        ]
    return roster


def _has_overlap(membership: Membership, joined_at: datetime, left_at: datetime | None) -> bool:
    return membership.covers_time(joined_at) and (left_at is None or left_at >= membership.activated_at)


@dataclass(frozen=True)
class VisibleGuardian:
    user: User
    shows_contact_details: bool
    # Whether the viewer may start a conversation with the guardian.
    is_reachable: bool
    # The viewer's schools at which the guardian can be found through the share level `school`.
    school_ids: set[str]


def list_visible_guardians(session: Session, viewer: Viewer, user_ids: Collection[UUID]) -> list[VisibleGuardian]:
    """Return those of `user_ids` who are in the viewer's family, class lists or school directory."""
    roster = load_roster(session, viewer)
    listed_ids = {entry.guardian_id for entry in roster}
    current_ids = {viewer.user.id, *(entry.guardian_id for entry in roster if entry.is_current)}
    parameters = {"user_ids": user_ids, "child_ids": viewer.child_ids, "school_ids": viewer.active_school_ids}

    guardians = []
    for user, is_co_guardian, directory_school_ids in session.execute(_GUARDIAN_QUERY, parameters):
        school_ids = set(directory_school_ids)
        is_in_family_or_class = is_co_guardian or user.id in current_ids
        is_reachable = is_in_family_or_class or bool(school_ids)
        is_trusted = is_in_family_or_class or bool(school_ids - viewer.restricted_school_ids)
        if is_reachable or user.id in listed_ids:
            shows_contact_details = is_trusted and user.share_level != ShareLevel.HIDDEN
            guardians.append(VisibleGuardian(user, shows_contact_details, is_reachable, school_ids))
    return guardians
