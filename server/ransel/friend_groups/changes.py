from collections import defaultdict
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from ransel.access.friend_groups import select_members
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, PlacementStatus
from ransel.conversations.changes import record_conversation
from ransel.conversations.models import Conversation, ConversationMember
from ransel.conversations.service import store_members
from ransel.core.clock import get_now
from ransel.friend_groups.models import FriendGroup, FriendGroupMember, FriendGroupRound
from ransel.sync.changes import record_change, reset_scopes
from ransel.sync.models import EntityType
from ransel.users.models import User


@dataclass
class _GroupMembers:
    """The listed children with their guardians, and the guardians of the hidden ones."""

    child_ids: set[UUID] = field(default_factory=set)
    guardians: set[User] = field(default_factory=set)
    hidden_guardians: set[User] = field(default_factory=set)


def record_round(session: Session, group_round: FriendGroupRound) -> None:
    record_change(session, EntityType.FRIEND_GROUP_ROUND, group_round.id, [group_round.school_class.scope_id])


def build_member_condition(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """FriendGroup has a member whose Placement and Child match `condition`."""
    return FriendGroup.id.in_(select_members().with_only_columns(FriendGroupMember.group_id).where(condition))


@contextmanager
def track_friend_groups(session: Session, condition: ColumnElement[bool]) -> Iterator[None]:
    """Wrap a change to who is listed in the groups that match `condition`, to update their rounds and conversations.

    Only the difference is applied, so a guardian who left a conversation is not added again.
    """
    has_conversation = FriendGroup.round.has(deleted_at=None) | (Conversation.last_sequence_number > 0)
    query = (
        select(FriendGroup, Conversation)
        .join(FriendGroup.conversation)
        .where(condition, has_conversation)
        .order_by(Conversation.id)
        .with_for_update(of=Conversation, key_share=True)
    )
    conversations = dict(session.execute(query).all())
    members_before = _load_group_members(session, conversations)
    yield
    members_after = _load_group_members(session, conversations)

    removals = []
    for group, conversation in conversations.items():
        before, after = members_before[group.id], members_after[group.id]
        if before.child_ids != after.child_ids:
            record_round(session, group.round)
        added_guardians = after.guardians - before.guardians
        if returning_guardians := added_guardians & before.hidden_guardians:
            store_members(session, conversation, [user.id for user in returning_guardians], keep_history=True)
        if new_guardians := added_guardians - before.hidden_guardians:
            _add_conversation_members(session, conversation, new_guardians)
        removals += [(conversation, guardian) for guardian in before.guardians - after.guardians]
    remove_conversation_members(session, removals)


def remove_conversation_members(session: Session, members: Collection[tuple[Conversation, User]]) -> None:
    if not members:
        return
    rows = [
        {"conversation_id": conversation.id, "user_id": user.id, "left_at": get_now()} for conversation, user in members
    ]
    session.execute(update(ConversationMember), rows)
    for conversation, user in members:
        record_conversation(session, conversation)
        reset_scopes(session, [user.scope_id])


def _add_conversation_members(session: Session, conversation: Conversation, users: Collection[User]) -> None:
    """A user whom a member has already added keeps the earlier messages."""
    query = select(ConversationMember.user_id).filter_by(conversation_id=conversation.id, left_at=None)
    if new_ids := {user.id for user in users}.difference(session.scalars(query)):
        store_members(session, conversation, new_ids)


def _load_group_members(session: Session, groups: Collection[FriendGroup]) -> defaultdict[UUID, _GroupMembers]:
    members_by_group_id: defaultdict[UUID, _GroupMembers] = defaultdict(_GroupMembers)
    if not groups:
        return members_by_group_id
    query = (
        select_members()
        .join(Guardianship, Guardianship.child_id == Child.id)
        .join(User, User.id == Guardianship.user_id)
        .add_columns(Child.is_hidden, User)
        .where(FriendGroupMember.group_id.in_([group.id for group in groups]))
        .where(Placement.status == PlacementStatus.ACTIVE)
    )
    for group_id, child_id, is_hidden, guardian in session.execute(query):
        members = members_by_group_id[group_id]
        if is_hidden:
            members.hidden_guardians.add(guardian)
        else:
            members.child_ids.add(child_id)
            members.guardians.add(guardian)
    return members_by_group_id
