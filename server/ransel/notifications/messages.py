"""Message notifications. They are never stored, because a row per recipient would slow down every message."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, literal_column, select, true
from sqlalchemy.orm import Session

from ransel.access.messages import HISTORIES, IS_IN_HISTORY
from ransel.access.viewer import Viewer
from ransel.conversations.history import READ_POSITION, READABLE_CONVERSATIONS
from ransel.conversations.models import ConversationState, Message
from ransel.conversations.schemas import MessageEntity
from ransel.conversations.serializers import serialize_messages
from ransel.moderation.models import Block
from ransel.notifications.entities import build_message_notification
from ransel.notifications.schemas import NotificationEntity
from ransel.realtime.publisher import publish_frame
from ransel.realtime.schemas import NotificationNewFrame

_BLOCKED_IDS = select(Block.blocked_id).where(Block.blocker_id == bindparam("viewer_id"))
_LATEST_RECEIVED_MESSAGE = (
    select(Message.id, Message.sequence_number)
    .where(
        IS_IN_HISTORY,
        Message.created_at > bindparam("since"),
        Message.deleted_at.is_(None),
        Message.sender_id != bindparam("viewer_id"),
        Message.sender_id.not_in(_BLOCKED_IDS),
    )
    .order_by(Message.created_at.desc(), Message.sequence_number.desc())
    .limit(literal_column("1"))
    .lateral()
)
_UNREAD_MESSAGE_QUERY = (
    READABLE_CONVERSATIONS.join(_LATEST_RECEIVED_MESSAGE, true())
    .with_only_columns(_LATEST_RECEIVED_MESSAGE.c.id)
    .where(
        HISTORIES.c.ended_at.is_(None),
        ConversationState.is_muted.is_not(True),
        _LATEST_RECEIVED_MESSAGE.c.sequence_number > READ_POSITION,
    )
)


def notify_message_recipients(session: Session, user_ids: Iterable[UUID], message: MessageEntity) -> None:
    """The caller omits from `user_ids` those who have muted the conversation, blocked the sender or opted out."""
    other_ids = [user_id for user_id in user_ids if user_id != message.sender.id]
    frame = NotificationNewFrame(type="notification.new", notification=build_message_notification(message))
    publish_frame(session, other_ids, frame)


def list_message_notifications(session: Session, viewer: Viewer, since: datetime) -> list[NotificationEntity]:
    """Return a notification for the latest unread message after `since` in each unmuted conversation."""
    message_ids = session.scalars(_UNREAD_MESSAGE_QUERY, {"viewer_id": viewer.user.id, "since": since}).all()
    if not message_ids:
        return []
    return [build_message_notification(message) for message in serialize_messages(session, viewer, message_ids)]
