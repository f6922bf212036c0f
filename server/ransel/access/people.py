"""Which children and guardians a viewer may see, and whose contact details."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from weakref import WeakKeyDictionary

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.viewer import Membership, Viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, SchoolClass
from ransel.users.models import ShareLevel, User


@dataclass(frozen=True)
class RosterEntry:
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
    query = (
        select(
            Placement.class_id,
            Placement.child_id,
            Guardianship.user_id,
            Placement.activated_at,
            Guardianship.created_at,
            Placement.ended_at,
        )
        .join_from(Placement, Child)
        .join(Guardianship)
        .where(
            Placement.class_id.in_(viewer.class_ids),
            Placement.status.in_(MEMBER_STATUSES),
            ~Child.is_hidden | Child.id.in_(viewer.child_ids),
        )
        .order_by(Guardianship.created_at, Guardianship.user_id, Placement.activated_at, Placement.id)
    )
    return [
        RosterEntry(class_id, child_id, guardian_id, ended_at is None and class_id in viewer.active_class_ids)
        for class_id, child_id, guardian_id, activated_at, guardian_since, ended_at in session.execute(query)
        if any(
            _is_listed(membership, max(activated_at or guardian_since, guardian_since), ended_at)
            for membership in viewer.list_class_memberships(class_id)
            if membership.is_active or class_id not in viewer.active_class_ids
        )
    ]


def _is_listed(membership: Membership, joined_at: datetime, left_at: datetime | None) -> bool:
    """A current class lists its current families, and a past class those that overlapped with the viewer."""
    if membership.is_active:
        return left_at is None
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
    family_and_class_ids = {
        viewer.user.id,
        *session.scalars(select(Guardianship.user_id).where(Guardianship.child_id.in_(viewer.child_ids))),
        *(entry.guardian_id for entry in roster if entry.is_current),
    }
    directory = _load_school_directory(session, viewer, user_ids)

    guardians = []
    for user in session.scalars(select(User).where(User.id.in_(user_ids))):
        school_ids = directory[user.id]
        is_reachable = user.id in family_and_class_ids or bool(school_ids)
        is_trusted = user.id in family_and_class_ids or bool(school_ids - viewer.restricted_school_ids)
        if is_reachable or user.id in listed_ids:
            shows_contact_details = is_trusted and user.share_level != ShareLevel.HIDDEN
            guardians.append(VisibleGuardian(user, shows_contact_details, is_reachable, school_ids))
    return guardians


def _load_school_directory(session: Session, viewer: Viewer, user_ids: Collection[UUID]) -> defaultdict[UUID, set[str]]:
    query = (
        select_active_guardian_ids()
        .add_columns(SchoolClass.school_id)
        .join(Child, Child.id == Placement.child_id)
        .join(User, User.id == Guardianship.user_id)
        .where(
            User.id.in_(user_ids),
            User.share_level == ShareLevel.SCHOOL,
            SchoolClass.school_id.in_(viewer.active_school_ids),
            ~Child.is_hidden,
        )
    )
    school_ids_by_user_id = defaultdict(set)
    for user_id, school_id in session.execute(query):
        school_ids_by_user_id[user_id].add(school_id)
    return school_ids_by_user_id
