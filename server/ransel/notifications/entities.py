"""Builds the entities that the socket, sync and the push fetch share. The callers check access."""

from ransel.conversations.schemas import MessageEntity
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.models import Notification
from ransel.notifications.schemas import NotificationEntity
from ransel.users.schemas import Person

MAX_SUBJECT_LENGTH = 120


def truncate_subject(text: str) -> str:
    return text if len(text) <= MAX_SUBJECT_LENGTH else f"{text[: MAX_SUBJECT_LENGTH - 1]}…"


def build_notification_entity(
    notification: Notification, *, is_read: bool, shows_actor: bool = True
) -> NotificationEntity:
    return NotificationEntity(
        type="notification",
        id=notification.id,
        kind=notification.kind,
        target_id=notification.target_id,
        actor=Person.from_user(notification.actor) if notification.actor and shows_actor else None,
        subject=notification.subject,
        is_read=is_read,
        created_at=notification.created_at,
    )


def build_message_notification(message: MessageEntity) -> NotificationEntity:
    return NotificationEntity(
        type="notification",
        id=message.id,
        kind=NotificationKind.MESSAGE,
        target_id=message.conversation_id,
        actor=message.sender,
        subject=truncate_subject(message.text),
        is_read=False,
        created_at=message.sent_at,
    )
