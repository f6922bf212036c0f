from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import Session, joinedload

from ransel.access.conversations import IS_LISTED_MEMBER
from ransel.access.messages import HISTORIES, READABLE_MESSAGES, require_readable_conversation
from ransel.access.people import load_roster
from ransel.access.viewer import Viewer
from ransel.conversations.history import (
    MESSAGES_PER_PAGE,
    READ_POSITION,
    READABLE_CONVERSATIONS,
    select_latest_message_ids,
)
from ransel.conversations.models import IS_PAST_MEMBER, Conversation, ConversationMember, ConversationState, Message
from ransel.conversations.schemas import ConversationEntity, MessageEntity, MessagePage
from ransel.core.statements import match_any
from ransel.photos.schemas import PhotoReference
from ransel.users.models import User
from ransel.users.schemas import Person

_IS_PAST = HISTORIES.c.ended_at.is_not(None)
_HAS_DELETED_USER = exists().where(
    User.id.in_([Conversation.first_user_id, Conversation.second_user_id]), User.deleted_at.is_not(None)
)
_MEMBER_IDS = select(ConversationMember.user_id).where(
    ConversationMember.conversation_id == Conversation.id,
    ConversationMember.left_at.is_(None) | (IS_PAST_MEMBER & _IS_PAST),
    (ConversationMember.user_id == bindparam("viewer_id")) | IS_LISTED_MEMBER,
)
_CONVERSATION_QUERY = (
    READABLE_CONVERSATIONS.add_columns(
        HISTORIES.c.first_sequence_number,
        READ_POSITION,
        ConversationState.is_muted.is_(True).label("is_muted"),
        _IS_PAST.label("is_past"),
        _HAS_DELETED_USER.label("has_deleted_user"),
        func.array(_MEMBER_IDS.scalar_subquery()).label("member_ids"),
    )
    .where(match_any(Conversation.id, "conversation_ids"))
    .order_by(Conversation.id)
)
_NAME_QUERY = select(User.id, User.first_name, User.last_name).where(match_any(User.id, "user_ids"))

_MESSAGE_QUERY = (
    READABLE_MESSAGES.where(match_any(Message.id, "message_ids"))
    .options(joinedload(Message.sender, innerjoin=True), joinedload(Message.photo))
    .order_by(Message.conversation_id, Message.sequence_number)
)
_PAGE_QUERY = select_latest_message_ids(MESSAGES_PER_PAGE + 1, Message.sequence_number < bindparam("before")).where(
    HISTORIES.c.conversation_id == bindparam("conversation_id")
)


def serialize_conversations(
    session: Session, viewer: Viewer, conversation_ids: Collection[UUID]
) -> list[ConversationEntity]:
    parameters = {"viewer_id": viewer.user.id, "child_ids": viewer.child_ids, "conversation_ids": conversation_ids}
    rows = session.execute(_CONVERSATION_QUERY, parameters).all()
    member_ids = [_list_member_ids(session, viewer, row.Conversation, row.member_ids, row.is_past) for row in rows]
    people = _load_people(session, set().union(*member_ids))
    return [
        ConversationEntity(
            type="conversation",
            id=row.Conversation.id,
            kind=row.Conversation.kind,
            name=row.Conversation.name,
            class_id=row.Conversation.class_id,
            members=[people[user_id] for user_id in sorted(user_ids)],
            first_sequence_number=row.first_sequence_number,
            last_read_sequence_number=row.read_position,
            is_muted=row.is_muted,
            is_read_only=row.is_past or row.has_deleted_user,
            created_at=row.Conversation.created_at,
        )
        for row, user_ids in zip(rows, member_ids, strict=True)
    ]


def _list_member_ids(
    session: Session, viewer: Viewer, conversation: Conversation, stored_ids: list[UUID], is_past: bool
) -> set[UUID]:
    """A class lists the guardians of its class list, and a past friend group those of its members who are in one."""
    if conversation.class_id:
        return {entry.guardian_id for entry in load_roster(session, viewer) if entry.class_id == conversation.class_id}
    if is_past:
        return {entry.guardian_id for entry in load_roster(session, viewer)}.intersection(stored_ids)
    return conversation.direct_user_ids.union(stored_ids)


def _load_people(session: Session, user_ids: set[UUID]) -> dict[UUID, Person]:
    return {
        user_id: Person(id=user_id, first_name=first_name, last_name=last_name)
        for user_id, first_name, last_name in session.execute(_NAME_QUERY, {"user_ids": user_ids})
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
    messages = session.scalars(_MESSAGE_QUERY, {"viewer_id": viewer.user.id, "message_ids": message_ids})
    return [serialize_message(message) for message in messages]


def serialize_message_page(session: Session, viewer: Viewer, conversation_id: UUID, before: int) -> MessagePage:
    require_readable_conversation(session, viewer.user, conversation_id)
    parameters = {"viewer_id": viewer.user.id, "conversation_id": conversation_id, "before": before}
    messages = serialize_messages(session, viewer, session.scalars(_PAGE_QUERY, parameters).all())
    return MessagePage(messages=messages[-MESSAGES_PER_PAGE:], has_more=len(messages) > MESSAGES_PER_PAGE)
