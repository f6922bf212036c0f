"""Which conversations a user reads, and which of their messages. The statements bind `viewer_id`."""

from uuid import UUID

from sqlalchemy import Integer, and_, bindparam, func, literal_column, select, union_all
from sqlalchemy.orm import Session

from ransel.access.viewer import build_access_end
from ransel.children.models import Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement
from ransel.conversations.models import IS_READER, Conversation, ConversationMember, Message
from ransel.core.errors import ForbiddenError
from ransel.users.models import User

# One row for each readable conversation. A class's history starts at its first message, and a group's when the viewer
# joined. Both end when the viewer's placement did.
HISTORIES = (
    union_all(
        select(
            Conversation.id.label("conversation_id"),
            literal_column("1", Integer).label("first_sequence_number"),
            build_access_end(Placement.ended_at).label("ended_at"),
        )
        .join_from(Guardianship, Placement, Placement.child_id == Guardianship.child_id)
        .join(Conversation, Conversation.class_id == Placement.class_id)
        .where(Guardianship.user_id == bindparam("viewer_id"), Placement.status.in_(MEMBER_STATUSES))
        .group_by(Conversation.id),
        select(
            ConversationMember.conversation_id, ConversationMember.first_sequence_number, ConversationMember.left_at
        ).where(ConversationMember.user_id == bindparam("viewer_id"), IS_READER),
    )
    .cte("histories")
    .prefix_with("MATERIALIZED")
)

IS_IN_HISTORY = and_(
    Message.conversation_id == HISTORIES.c.conversation_id,
    Message.sequence_number >= HISTORIES.c.first_sequence_number,
    HISTORIES.c.ended_at.is_(None) | (Message.created_at <= HISTORIES.c.ended_at),
)

READABLE_MESSAGES = select(Message).join(HISTORIES, IS_IN_HISTORY)

_MESSAGE_QUERY = READABLE_MESSAGES.where(Message.id == bindparam("message_id"))
_PHOTO_MESSAGE_QUERY = READABLE_MESSAGES.where(Message.photo_id == bindparam("photo_id"))

# The conversation's own counter would tell a past member how many messages were written later.
_LAST_SEQUENCE_NUMBER = select(func.max(Message.sequence_number)).where(IS_IN_HISTORY).scalar_subquery()
_LAST_SEQUENCE_NUMBER_QUERY = (
    select(func.coalesce(_LAST_SEQUENCE_NUMBER, 0))
    .select_from(HISTORIES)
    .where(HISTORIES.c.conversation_id == bindparam("conversation_id"))
)

_HISTORY_QUERY = select(HISTORIES).where(HISTORIES.c.conversation_id == bindparam("conversation_id"))


def require_readable_conversation(session: Session, user: User, conversation_id: UUID) -> None:
    if not session.scalar(_HISTORY_QUERY, {"viewer_id": user.id, "conversation_id": conversation_id}):
        raise ForbiddenError


def get_last_readable_sequence_number(session: Session, user: User, conversation_id: UUID) -> int:
    """Return 0 for a readable conversation that has no readable message."""
    parameters = {"viewer_id": user.id, "conversation_id": conversation_id}
    sequence_number: int | None = session.scalar(_LAST_SEQUENCE_NUMBER_QUERY, parameters)
    if sequence_number is None:
        raise ForbiddenError
    return sequence_number


def can_read_message_photo(session: Session, user: User, photo_id: UUID) -> bool:
    return session.scalar(_PHOTO_MESSAGE_QUERY, {"viewer_id": user.id, "photo_id": photo_id}) is not None


def get_readable_message(session: Session, user: User, message_id: UUID) -> Message:
    message = session.scalar(_MESSAGE_QUERY, {"viewer_id": user.id, "message_id": message_id})
    if message is None:
        raise ForbiddenError
    return message
