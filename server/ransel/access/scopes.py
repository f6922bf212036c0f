"""Which sync scopes a user reads, and which users read a scope."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Integer,
    Text,
    any_,
    bindparam,
    false,
    func,
    literal_column,
    null,
    select,
    true,
    union,
    union_all,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.viewer import build_access_end
from ransel.children.models import Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, SchoolClass
from ransel.conversations.models import IS_READER, Conversation, ConversationMember
from ransel.friend_groups.models import FRIEND_GROUP_SCOPE_IDS, FriendGroup, FriendGroupMember
from ransel.schools.models import School
from ransel.sync.models import Scope
from ransel.users.models import User


@dataclass(frozen=True)
class ReadableScope:
    id: int
    version: int
    reset_version: int
    # Versions are comparable only within one epoch, which all scopes share.
    database_epoch: str
    # Entities that entered the scope after this time are not readable.
    ended_at: datetime | None
    # The user's own scope, and those of their current classes, friend groups and schools.
    is_primary: bool


_PLACEMENTS = (
    select(
        (array([SchoolClass.scope_id, School.scope_id]) + FRIEND_GROUP_SCOPE_IDS).label("scope_ids"),
        Conversation.scope_id.label("conversation_scope_id"),
        Placement.ended_at,
    )
    .join_from(Guardianship, Placement, Placement.child_id == Guardianship.child_id)
    .join(SchoolClass, SchoolClass.id == Placement.class_id)
    .join(School, School.id == SchoolClass.school_id)
    .join(Conversation, Conversation.class_id == SchoolClass.id)
    .where(Guardianship.user_id == bindparam("user_id"), Placement.status.in_(MEMBER_STATUSES))
    .cte()
)

# One row for each reason that the user reads a scope.
_GRANTS = union_all(
    select(
        func.unnest(_PLACEMENTS.c.scope_ids).label("scope_id"),
        _PLACEMENTS.c.ended_at,
        _PLACEMENTS.c.ended_at.is_(None).label("is_primary"),
    ),
    select(_PLACEMENTS.c.conversation_scope_id, _PLACEMENTS.c.ended_at, false()),
    select(bindparam("user_scope_id", type_=Integer), null(), true()),
    select(Conversation.scope_id, ConversationMember.left_at, false())
    .join(ConversationMember)
    .where(ConversationMember.user_id == bindparam("user_id"), IS_READER),
).subquery()

# A restored backup reuses versions that phones have seen. A physical restore or a failover changes the server's start
# time, and pg_restore changes the table's OID.
_DATABASE_EPOCH = literal_column("left(md5(concat(pg_postmaster_start_time(), 'scopes'::regclass::oid)), 8)", Text)

_READABLE_SCOPE_QUERY = (
    select(
        _GRANTS.c.scope_id,
        func.coalesce(Scope.version, 0),
        func.coalesce(Scope.reset_version, 0),
        _DATABASE_EPOCH,
        build_access_end(_GRANTS.c.ended_at),
        func.bool_or(_GRANTS.c.is_primary),
    )
    .outerjoin_from(_GRANTS, Scope, Scope.id == _GRANTS.c.scope_id)
    .group_by(_GRANTS.c.scope_id, Scope.id)
    .order_by(_GRANTS.c.scope_id.desc())
)

_SCOPE_IDS = bindparam("scope_ids", type_=ARRAY(Integer))

# An array is computed once. A join that is planned while the tables are nearly empty scans the groups for each member.
_FRIEND_GROUP_IDS = func.array(select(FriendGroup.id).where(FriendGroup.scope_id == any_(_SCOPE_IDS)).scalar_subquery())

_SCOPE_USER_QUERY = union(
    select(User.id).where(User.scope_id == any_(_SCOPE_IDS)),
    select_active_guardian_ids().where(SchoolClass.scope_id == any_(_SCOPE_IDS)),
    select_active_guardian_ids().join(School).where(School.scope_id == any_(_SCOPE_IDS)),
    select_active_guardian_ids().join(Conversation).where(Conversation.scope_id == any_(_SCOPE_IDS)),
    select_active_guardian_ids().join(FriendGroupMember).where(FriendGroupMember.group_id == any_(_FRIEND_GROUP_IDS)),
    select(ConversationMember.user_id)
    .join(Conversation)
    .where(Conversation.scope_id == any_(_SCOPE_IDS), ConversationMember.left_at.is_(None)),
)


def list_readable_scopes(session: Session, user: User) -> list[ReadableScope]:
    rows = session.execute(_READABLE_SCOPE_QUERY, {"user_id": user.id, "user_scope_id": user.scope_id})
    return [ReadableScope(*row) for row in rows]


def list_scope_user_ids(session: Session, scope_ids: Collection[int]) -> Sequence[UUID]:
    """Return the users who currently receive new content in any of `scope_ids`."""
    return session.scalars(_SCOPE_USER_QUERY, {"scope_ids": list(scope_ids)}).all()
