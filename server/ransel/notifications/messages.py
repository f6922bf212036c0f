"""Message notifications. They are never stored, because a row per recipient would slow down every message."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import Session

from ransel.access.conversations import select_joined_conversation_ids, select_readable_messages
from ransel.access.viewer import Viewer
from ransel.conversations.models import Conversation, Message
from ransel.conversations.schemas import MessageEntity
from ransel.conversations.serializers import serialize_conversations, serialize_messages
from ransel.moderation.models import Block
from ransel.notifications.entities import build_message_notification
from ransel.notifications.schemas import NotificationEntity
from ransel.realtime.publisher import publish_frame
from ransel.realtime.schemas import NotificationNewFrame


def notify_message_recipients(session: Session, user_ids: Iterable[UUID], message: MessageEntity) -> None:
    """The caller omits from `user_ids` those who have muted the conversation, blocked the sender or opted out."""
    other_ids = [user_id for user_id in user_ids if user_id != message.sender.id]
    frame = NotificationNewFrame(type="notification.new", notification=build_message_notification(message))
    publish_frame(session, other_ids, frame)


def list_message_notifications(session: Session, viewer: Viewer, since: datetime) -> list[NotificationEntity]:
    """Return a notification for the latest unread message after `since` in each unmuted conversation."""
    message_ids = _list_latest_received_ids(session, viewer, since)
    if not message_ids:
        return []
    messages = serialize_messages(session, viewer, message_ids)
    conversations = serialize_conversations(session, viewer, [message.conversation_id for message in messages])
    unmuted_conversations = {
        conversation.id: conversation for conversation in conversations if not conversation.is_muted
    }
    return [
        build_message_notification(message)
        for message in messages
        if (conversation := unmuted_conversations.get(message.conversation_id))
        and message.sequence_number > conversation.last_read_sequence_number
    ]


def _list_latest_received_ids(session: Session, viewer: Viewer, since: datetime) -> list[UUID]:
    conversation_ids = [
        *(membership.conversation_id for membership in viewer.active_memberships),
        *session.scalars(select_joined_conversation_ids(viewer.user)),
    ]
    latest_message = (
        select_readable_messages(viewer)
        .with_only_columns(Message.id)
        .where(
            Message.conversation_id == Conversation.id,
            Message.created_at > since,
            Message.deleted_at.is_(None),
            Message.sender_id != viewer.user.id,
            Message.sender_id.not_in(select(Block.blocked_id).filter_by(blocker_id=viewer.user.id)),
        )
        .order_by(Message.created_at.desc(), Message.sequence_number.desc())
        .limit(1)
        .lateral()
    )
    query = select(latest_message.c.id).join_from(Conversation, latest_message, true())
    return list(session.scalars(query.where(Conversation.id.in_(conversation_ids))))
