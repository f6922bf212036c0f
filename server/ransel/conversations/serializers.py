from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from ransel.access.conversations import (
    build_readable_conversation_condition,
    build_unlisted_member_condition,
    get_readable_conversation,
    select_readable_messages,
)
from ransel.access.people import load_roster
from ransel.access.viewer import Viewer
from ransel.conversations.models import IS_PAST_MEMBER, Conversation, ConversationMember, Message
from ransel.conversations.schemas import ConversationEntity, MessageEntity, MessagePage
from ransel.conversations.viewer_state import VIEWER_STATE_QUERY
from ransel.photos.schemas import PhotoReference
from ransel.users.models import User
from ransel.users.schemas import Person

MESSAGES_PER_PAGE = 50


def serialize_conversations(
    session: Session, viewer: Viewer, conversation_ids: Collection[UUID]
) -> list[ConversationEntity]:
    query = VIEWER_STATE_QUERY.where(
        Conversation.id.in_(conversation_ids), build_readable_conversation_condition(viewer)
    )
    rows = session.execute(query.order_by(Conversation.id), {"viewer_id": viewer.user.id}).all()
    past_ids = {conversation.id for conversation, _, left_at, _, _ in rows if left_at}
    members = _load_listed_members(session, viewer, [conversation for conversation, *_ in rows], past_ids)
    return [
        ConversationEntity(
            type="conversation",
            id=conversation.id,
            kind=conversation.kind,
            name=conversation.name,
            class_id=conversation.class_id,
            members=[Person.from_user(member) for member in members[conversation.id]],
            first_sequence_number=first_sequence_number,
            last_read_sequence_number=read_position,
            is_muted=is_muted,
            is_read_only=left_at is not None or _is_read_only(viewer, conversation, members[conversation.id]),
            created_at=conversation.created_at,
        )
        for conversation, first_sequence_number, left_at, read_position, is_muted in rows
    ]


def _is_read_only(viewer: Viewer, conversation: Conversation, members: list[User]) -> bool:
    if conversation.class_id:
        return conversation.class_id not in viewer.active_class_ids
    return any(member.deleted_at and member.id in conversation.direct_user_ids for member in members)


def _load_listed_members(
    session: Session, viewer: Viewer, conversations: Sequence[Conversation], past_ids: set[UUID]
) -> dict[UUID, list[User]]:
    """Return the members by conversation id. A class conversation lists the same guardians as the class list.

    A friend group's conversation in `past_ids` lists also its other past members, but only those in a class list.
    """
    guardian_ids: defaultdict[UUID | None, set[UUID]] = defaultdict(set)
    for entry in load_roster(session, viewer):
        guardian_ids[entry.class_id].add(entry.guardian_id)
    member_ids = {
        conversation.id: conversation.direct_user_ids | guardian_ids[conversation.class_id]
        for conversation in conversations
    }
    member_query = select(ConversationMember.conversation_id, ConversationMember.user_id).where(
        ConversationMember.conversation_id.in_(list(member_ids)),
        ConversationMember.left_at.is_(None) | (IS_PAST_MEMBER & ConversationMember.conversation_id.in_(past_ids)),
        (ConversationMember.user_id == viewer.user.id) | ~build_unlisted_member_condition(viewer.child_ids),
    )
    class_guardian_ids = set().union(*guardian_ids.values())
    for conversation_id, user_id in session.execute(member_query):
        if conversation_id not in past_ids or user_id in class_guardian_ids:
            member_ids[conversation_id].add(user_id)

    user_query = select(User).where(User.id.in_(set().union(*member_ids.values())))
    users = {user.id: user for user in session.scalars(user_query)}
    return {
        conversation_id: [users[user_id] for user_id in sorted(user_ids)]
        for conversation_id, user_ids in member_ids.items()
    }


def serialize_message(message: Message) -> MessageEntity:
    return MessageEntity(
        type="message",
        id=message.id,
        client_id=message.client_id,
        conversation_id=message.conversation_id,
        sequence_number=message.sequence_number,
        sender=Person.from_user(message.sender),
        text=message.text,
        photo=PhotoReference.from_photo(message.photo) if message.photo else None,
        is_deleted=message.deleted_at is not None,
        sent_at=message.created_at,
    )


def serialize_messages(session: Session, viewer: Viewer, message_ids: Collection[UUID]) -> list[MessageEntity]:
    query = select_readable_messages(viewer).where(Message.id.in_(message_ids))
    return _load_messages(session, query.order_by(Message.conversation_id, Message.sequence_number))


def serialize_message_page(session: Session, viewer: Viewer, conversation_id: UUID, before: int) -> MessagePage:
    get_readable_conversation(session, viewer, conversation_id)
    query = select_readable_messages(viewer).where(
        Message.conversation_id == conversation_id, Message.sequence_number < before
    )
    messages = _load_messages(session, query.order_by(Message.sequence_number.desc()).limit(MESSAGES_PER_PAGE + 1))
    return MessagePage(messages=messages[:MESSAGES_PER_PAGE][::-1], has_more=len(messages) > MESSAGES_PER_PAGE)


def _load_messages(session: Session, query: Select[Message]) -> list[MessageEntity]:
    messages = session.scalars(query.options(joinedload(Message.sender, innerjoin=True), joinedload(Message.photo)))
    return [serialize_message(message) for message in messages]
