from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, case, func, select
from sqlalchemy.orm import Session

from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, SchoolClass
from ransel.conversations.models import Conversation
from ransel.friend_groups.models import FRIEND_GROUP_SCOPE_IDS
from ransel.schools.models import School
from ransel.users.models import User


@dataclass(frozen=True)
class Membership:
    """An active or past placement of one of the viewer's children: the source of all access to a class."""

    child_id: UUID
    is_child_hidden: bool
    activated_at: datetime
    ended_at: datetime | None
    class_id: UUID
    school_year: int
    grade: int | None
    is_class_verified: bool
    school_id: str
    school_has_verified_class: bool
    conversation_id: UUID
    friend_group_scope_ids: list[int]

    @property
    def is_active(self) -> bool:
        return self.ended_at is None

    def covers_time(self, time: datetime) -> bool:
        """Return whether content created at `time` is readable through this membership."""
        return self.ended_at is None or time <= self.ended_at


def get_access_end(memberships: Iterable[Membership]) -> datetime | None:
    """Return when the last of `memberships` ended, or None while one is active."""
    end_times = [membership.ended_at for membership in memberships]
    return None if None in end_times else max(time for time in end_times if time)


def build_access_end(ended_at: SQLColumnExpression[datetime | None]) -> ColumnElement[datetime | None]:
    """`get_access_end` as an SQL aggregate."""
    return case((func.bool_and(ended_at.is_not(None)), func.max(ended_at)))


@dataclass(frozen=True, eq=False)
class Viewer:
    """A user and everything that their access follows from."""

    user: User
    child_ids: frozenset[UUID]
    memberships: tuple[Membership, ...]

    @cached_property
    def active_memberships(self) -> list[Membership]:
        return [membership for membership in self.memberships if membership.is_active]

    @cached_property
    def class_ids(self) -> set[UUID]:
        return {membership.class_id for membership in self.memberships}

    @cached_property
    def active_class_ids(self) -> set[UUID]:
        return {membership.class_id for membership in self.active_memberships}

    @cached_property
    def active_school_ids(self) -> set[str]:
        return {membership.school_id for membership in self.active_memberships}

    @cached_property
    def restricted_school_ids(self) -> set[str]:
        """Schools that have a verified class while the viewer is active in none of them.

        Anyone can invent a class, so there the viewer gets no photos or contact details from other classes.
        """
        school_ids = {membership.school_id for membership in self.memberships if membership.school_has_verified_class}
        return school_ids - {
            membership.school_id for membership in self.active_memberships if membership.is_class_verified
        }

    def list_class_memberships(self, class_id: UUID) -> list[Membership]:
        return [membership for membership in self.memberships if membership.class_id == class_id]


_MEMBERSHIP_QUERY = (
    select(
        Guardianship.child_id,
        Child.is_hidden.label("is_child_hidden"),
        Placement.activated_at,
        Placement.ended_at,
        Placement.class_id,
        SchoolClass.school_year,
        SchoolClass.grade,
        SchoolClass.is_verified.label("is_class_verified"),
        SchoolClass.school_id,
        School.has_verified_class.label("school_has_verified_class"),
        Conversation.id.label("conversation_id"),
        FRIEND_GROUP_SCOPE_IDS,
    )
    .join_from(Guardianship, Child)
    .outerjoin(Placement, and_(Placement.child_id == Child.id, Placement.status.in_(MEMBER_STATUSES)))
    .outerjoin(SchoolClass, SchoolClass.id == Placement.class_id)
    .outerjoin(School, School.id == SchoolClass.school_id)
    .outerjoin(Conversation, Conversation.class_id == SchoolClass.id)
    .where(Guardianship.user_id == bindparam("user_id"))
    .order_by(Placement.activated_at, Placement.id)
)


def load_viewer(session: Session, user: User) -> Viewer:
    rows = session.execute(_MEMBERSHIP_QUERY, {"user_id": user.id}).all()
    return Viewer(
        user=user,
        child_ids=frozenset(row.child_id for row in rows),
        memberships=tuple(Membership(**row._asdict()) for row in rows if row.class_id),
    )


def build_viewer_parameters(viewer: Viewer) -> dict[str, object]:
    """Return the values for a prebuilt statement with a condition on the viewer."""
    return {
        "user_id": viewer.user.id,
        "user_phone": viewer.user.phone,
        "own_child_ids": viewer.child_ids,
        "active_class_ids": viewer.active_class_ids,
        "active_school_ids": viewer.active_school_ids,
    }
