"""Starting direct and group conversations, and changing a group's name and members."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.conversations import get_writable_conversation, require_available, require_reachable
from ransel.access.scopes import list_scope_user_ids
from ransel.conversations.changes import record_conversation, record_membership_change
from ransel.conversations.models import IS_PAST_MEMBER, Conversation, ConversationKind, ConversationMember
from ransel.conversations.schemas import ConversationInput, ConversationMembersInput
from ransel.core.clock import get_now
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError, InvalidInputError
from ransel.core.limits import MAX_GROUP_MEMBERS
from ransel.core.statements import match_any
from ransel.sync.changes import reset_scopes
from ransel.users.models import User

_PAST_MEMBER_SCOPE_QUERY = (
    select(User.scope_id)
    .join(ConversationMember)
    .where(
        ConversationMember.conversation_id == bindparam("conversation_id"),
        match_any(User.id, "user_ids"),
        IS_PAST_MEMBER,
    )
)

_INSERT_MEMBERS = insert(ConversationMember).from_select(
    [ConversationMember.conversation_id, ConversationMember.user_id, ConversationMember.first_sequence_number],
    select(
        bindparam("conversation_id", type_=Uuid),
        func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
        bindparam("next_sequence_number", type_=Integer),
    ),
)
_STORE_MEMBERS = _INSERT_MEMBERS.on_conflict_do_update(
    index_elements=[ConversationMember.conversation_id, ConversationMember.user_id],
    set_={
        "first_sequence_number": _INSERT_MEMBERS.excluded.first_sequence_number,
        "left_at": None,
        "leave_reason": None,
    },
).execution_options(dml_strategy="raw")


def start_conversation(session: Session, user: User, data: ConversationInput) -> Conversation:
    other_ids = set(data.member_ids) - {user.id}
    if not other_ids:
        raise InvalidInputError({"memberIds": "memberIds must contain a user other than the caller."})
    if len(other_ids) == 1 and not data.name:
        return _open_direct_conversation(session, user, other_ids.pop())
    require_reachable(session, user, other_ids)
    return _create_group(session, user, data.client_id, other_ids, data.name or None)


def add_members(session: Session, user: User, conversation_id: UUID, data: ConversationMembersInput) -> Conversation:
    """Return the group that has the new members. For a direct conversation, that is a new group."""
    conversation, recipients = get_writable_conversation(session, user, conversation_id)
    if conversation.kind == ConversationKind.CLASS:
        raise _build_not_group_error(conversation)
    new_ids = set(data.member_ids) - recipients.keys() - conversation.direct_user_ids
    if not new_ids:
        return conversation
    require_reachable(session, user, new_ids)
    if conversation.kind == ConversationKind.DIRECT:
        return _create_group(session, user, data.client_id, new_ids | conversation.direct_user_ids, None)
    # A past member's phone has earlier messages, and a cursor that is past the later ones.
    parameters = {"conversation_id": conversation.id, "user_ids": new_ids}
    reset_scopes(session, session.scalars(_PAST_MEMBER_SCOPE_QUERY, parameters))
    _add_group_members(session, user, conversation, new_ids, len(recipients))
    return conversation


def rename_group(session: Session, user: User, conversation_id: UUID, name: str) -> None:
    conversation, _ = _get_writable_group(session, user, conversation_id)
    conversation.name = name or None
    record_conversation(session, conversation)


def leave_group(session: Session, user: User, conversation_id: UUID) -> None:
    member = session.get(ConversationMember, (conversation_id, user.id))
    if member and member.left_at:
        return
    conversation, recipients = _get_writable_group(session, user, conversation_id)
    session.get_one(ConversationMember, (conversation_id, user.id)).left_at = get_now()
    record_membership_change(session, conversation, recipients)
    # Without a reset, a device that syncs only after the user is added again would keep the earlier messages.
    reset_scopes(session, [user.scope_id])


def store_members(session: Session, conversation: Conversation, user_ids: Collection[UUID]) -> None:
    """Let `user_ids` read the conversation from its next message on. The caller has locked or created its row."""
    parameters = {
        "conversation_id": conversation.id,
        "user_ids": list(user_ids),
        "next_sequence_number": conversation.last_sequence_number + 1,
    }
    session.execute(_STORE_MEMBERS, parameters)
    record_membership_change(session, conversation, list_scope_user_ids(session, [conversation.scope_id]))


def _open_direct_conversation(session: Session, user: User, other_id: UUID) -> Conversation:
    pair = {"first_user_id": min(user.id, other_id), "second_user_id": max(user.id, other_id)}
    acquire_lock(session, "direct conversation", *pair.values())
    conversation = session.scalar(select(Conversation).filter_by(**pair).with_for_update(key_share=True))
    if conversation and session.get(ConversationMember, (conversation.id, user.id)):
        return conversation

    require_reachable(session, user, {other_id})
    require_available(session, user, [other_id])
    if conversation is None:
        conversation = Conversation(kind=ConversationKind.DIRECT, **pair)
        session.add(conversation)
        session.flush()
    store_members(session, conversation, [user.id])
    return conversation


def _create_group(
    session: Session, user: User, client_id: str, member_ids: set[UUID], name: str | None
) -> Conversation:
    acquire_lock(session, "group conversation", user.id, client_id)
    if group := session.scalar(select(Conversation).filter_by(creator_id=user.id, client_id=client_id)):
        return group
    group = Conversation(kind=ConversationKind.GROUP, name=name, creator_id=user.id, client_id=client_id)
    session.add(group)
    session.flush()
    _add_group_members(session, user, group, member_ids | {user.id}, 0)
    return group


def _add_group_members(
    session: Session, user: User, group: Conversation, new_ids: set[UUID], member_count: int
) -> None:
    if member_count + len(new_ids) > MAX_GROUP_MEMBERS:
        raise BusinessRuleError("group_full", f"A group can have at most {MAX_GROUP_MEMBERS} members.", "memberIds")
    require_available(session, user, new_ids)
    store_members(session, group, new_ids)


def _get_writable_group(session: Session, user: User, conversation_id: UUID) -> tuple[Conversation, Collection[UUID]]:
    conversation, recipients = get_writable_conversation(session, user, conversation_id)
    if conversation.kind != ConversationKind.GROUP:
        raise _build_not_group_error(conversation)
    return conversation, recipients


def _build_not_group_error(conversation: Conversation) -> BusinessRuleError:
    return BusinessRuleError("conversation_not_group", f"Conversation {conversation.id} has kind {conversation.kind}.")
