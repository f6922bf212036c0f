"""Which sync scopes a user reads, and which users read a scope."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Text, any_, bindparam, func, literal_column, select, union
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.viewer import Membership, Viewer, get_access_end
from ransel.classes.models import SchoolClass
from ransel.conversations.models import Conversation, ConversationMember
from ransel.friend_groups.models import FriendGroup, FriendGroupMember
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


_SCOPE_IDS = bindparam("scope_ids", type_=ARRAY(Integer))

_READABLE_SCOPE_IDS = union(
    select(func.unnest(_SCOPE_IDS).label("id")),
    select(Conversation.scope_id)
    .join(ConversationMember)
    .where(ConversationMember.user_id == bindparam("user_id"), ConversationMember.left_at.is_(None)),
).subquery()

# A restored backup reuses versions that phones have seen. A physical restore or a failover changes the server's start
# time, and pg_restore changes the table's OID.
_DATABASE_EPOCH = literal_column("left(md5(concat(pg_postmaster_start_time(), 'scopes'::regclass::oid)), 8)", Text)

_SCOPE_VERSION_QUERY = (
    select(_READABLE_SCOPE_IDS.c.id, func.coalesce(Scope.version, 0), func.coalesce(Scope.reset_version, 0))
    .add_columns(_DATABASE_EPOCH)
    .outerjoin_from(_READABLE_SCOPE_IDS, Scope, Scope.id == _READABLE_SCOPE_IDS.c.id)
    .order_by(_READABLE_SCOPE_IDS.c.id.desc())
)

_SCOPE_USER_QUERY = union(
    select(User.id).where(User.scope_id == any_(_SCOPE_IDS)),
    select_active_guardian_ids().where(SchoolClass.scope_id == any_(_SCOPE_IDS)),
    select_active_guardian_ids().join(School).where(School.scope_id == any_(_SCOPE_IDS)),
    select_active_guardian_ids().join(Conversation).where(Conversation.scope_id == any_(_SCOPE_IDS)),
    select_active_guardian_ids()
    .join(FriendGroupMember)
    .join(FriendGroup)
    .where(FriendGroup.scope_id == any_(_SCOPE_IDS)),
    select(ConversationMember.user_id)
    .join(Conversation)
    .where(Conversation.scope_id == any_(_SCOPE_IDS), ConversationMember.left_at.is_(None)),
)


def list_readable_scopes(session: Session, viewer: Viewer) -> list[ReadableScope]:
    memberships_by_scope_id: dict[int, list[Membership]] = defaultdict(list)
    for membership in viewer.memberships:
        class_scope_ids = [membership.class_scope_id, membership.school_scope_id, membership.conversation_scope_id]
        for scope_id in class_scope_ids + membership.friend_group_scope_ids:
            memberships_by_scope_id[scope_id].append(membership)
    end_times = {scope_id: get_access_end(memberships) for scope_id, memberships in memberships_by_scope_id.items()}

    primary_scope_ids = {viewer.user.scope_id}
    for membership in viewer.active_memberships:
        primary_scope_ids |= {membership.class_scope_id, membership.school_scope_id, *membership.friend_group_scope_ids}

    parameters = {"scope_ids": [viewer.user.scope_id, *end_times], "user_id": viewer.user.id}
    return [
        ReadableScope(scope_id, version, reset_version, epoch, end_times.get(scope_id), scope_id in primary_scope_ids)
        for scope_id, version, reset_version, epoch in session.execute(_SCOPE_VERSION_QUERY, parameters)
    ]


def list_scope_user_ids(session: Session, scope_ids: Collection[int]) -> Sequence[UUID]:
    """Return the users who currently receive new content in any of `scope_ids`."""
    return session.scalars(_SCOPE_USER_QUERY, {"scope_ids": list(scope_ids)}).all()
