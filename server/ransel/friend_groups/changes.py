from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.friend_groups import select_members
from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, PlacementStatus, SchoolClass
from ransel.conversations.models import Conversation
from ransel.core.statements import match_any
from ransel.friend_groups.conversations import AccessChange, GroupAccess, update_conversation_members
from ransel.friend_groups.models import FriendGroup, FriendGroupMember, FriendGroupRound
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

_GROUP_ID_QUERY = (
    select(FriendGroupMember.group_id).where(match_any(FriendGroupMember.placement_id, "placement_ids")).distinct()
)

_LOCK_CONVERSATIONS = (
    select(FriendGroup.id, FriendGroup.round_id, SchoolClass.scope_id, Conversation)
    .join(FriendGroup.conversation)
    .join(FriendGroup.round)
    .join(FriendGroupRound.school_class)
    .where(
        match_any(FriendGroup.id, "group_ids"),
        FriendGroupRound.deleted_at.is_(None) | (Conversation.last_sequence_number > 0),
    )
    .order_by(Conversation.id)
    .with_for_update(of=Conversation, key_share=True)
    .execution_options(populate_existing=True)
)

_MEMBER_QUERY = (
    select_members()
    .join(Guardianship, Guardianship.child_id == Child.id)
    .join(User, User.id == Guardianship.user_id)
    .add_columns(Child.is_hidden, Placement.status, User.id, User.scope_id)
    .where(match_any(FriendGroupMember.group_id, "group_ids"), Placement.status.in_(MEMBER_STATUSES))
)


@dataclass
class _GroupMembers:
    listed_child_ids: set[UUID] = field(default_factory=set)
    # By the guardian's id and scope id.
    access: dict[tuple[UUID, int], GroupAccess] = field(default_factory=dict)

    def get_access(self, guardian: tuple[UUID, int]) -> GroupAccess:
        return self.access.get(guardian, GroupAccess.NONE)


def record_round(session: Session, group_round: FriendGroupRound) -> None:
    record_change(session, EntityType.FRIEND_GROUP_ROUND, group_round.id, [group_round.school_class.scope_id])


def list_placement_group_ids(session: Session, placement_ids: Collection[UUID]) -> Sequence[UUID]:
    return session.scalars(_GROUP_ID_QUERY, {"placement_ids": placement_ids}).all() if placement_ids else []


@contextmanager
def track_friend_groups(session: Session, group_ids: Collection[UUID]) -> Iterator[None]:
    """Wrap a change to the groups' members or their families, to update the rounds and conversations.

    Only the difference is applied, so a guardian who left a conversation is not added again.
    """
    groups = session.execute(_LOCK_CONVERSATIONS, {"group_ids": group_ids}).all() if group_ids else []
    locked_ids = [group_id for group_id, _, _, _ in groups]
    members_before = _load_group_members(session, locked_ids)
    yield
    members_after = _load_group_members(session, locked_ids)

    changes = []
    for group_id, round_id, class_scope_id, conversation in groups:
        before, after = members_before[group_id], members_after[group_id]
        if before.listed_child_ids != after.listed_child_ids:
            record_change(session, EntityType.FRIEND_GROUP_ROUND, round_id, [class_scope_id])
        changes += [
            AccessChange(conversation, *guardian, before.get_access(guardian), after.get_access(guardian))
            for guardian in before.access | after.access
            if before.get_access(guardian) != after.get_access(guardian)
        ]
    update_conversation_members(session, changes)


def _load_group_members(session: Session, group_ids: Collection[UUID]) -> defaultdict[UUID, _GroupMembers]:
    members_by_group_id: defaultdict[UUID, _GroupMembers] = defaultdict(_GroupMembers)
    rows = session.execute(_MEMBER_QUERY, {"group_ids": group_ids}).all() if group_ids else []
    for group_id, child_id, is_hidden, status, user_id, scope_id in rows:
        members = members_by_group_id[group_id]
        if status == PlacementStatus.PAST:
            access = GroupAccess.PAST
        elif is_hidden:
            access = GroupAccess.HIDDEN
        else:
            access = GroupAccess.LISTED
            members.listed_child_ids.add(child_id)
        members.access[user_id, scope_id] = max(access, members.get_access((user_id, scope_id)))
    return members_by_group_id
