from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import Session

from ransel.access.notifications import load_notification_access
from ransel.access.viewer import Viewer
from ransel.core.statements import match_any
from ransel.notifications.entities import build_notification_entity
from ransel.notifications.messages import list_message_notifications
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.notifications.preferences import PREFERENCE_BY_KIND, is_enabled
from ransel.notifications.schemas import NotificationEntity

_RECEIVED_NOTIFICATIONS = (
    select(Notification, NotificationRecipient.is_read)
    .join(Notification.recipients)
    .where(NotificationRecipient.user_id == bindparam("user_id"))
    .order_by(Notification.created_at, Notification.id)
)
_SELECTION_QUERY = _RECEIVED_NOTIFICATIONS.where(match_any(Notification.id, "notification_ids"))
_UNREAD_QUERY = _RECEIVED_NOTIFICATIONS.where(
    ~NotificationRecipient.is_read, Notification.created_at > bindparam("since")
)


def serialize_notifications(
    session: Session, viewer: Viewer, notification_ids: Collection[UUID]
) -> list[NotificationEntity]:
    rows = session.execute(_SELECTION_QUERY, {"user_id": viewer.user.id, "notification_ids": notification_ids}).all()
    return _serialize_visible_rows(session, viewer, rows)


def list_unread_notifications(session: Session, viewer: Viewer, since: datetime) -> list[NotificationEntity]:
    """Return the unread notifications after `since` whose toggles are on, messages included, oldest first."""
    rows = session.execute(_UNREAD_QUERY, {"user_id": viewer.user.id, "since": since}).all()
    notifications = _serialize_visible_rows(session, viewer, rows) + list_message_notifications(session, viewer, since)
    return sorted(
        (entity for entity in notifications if is_enabled(viewer.user, PREFERENCE_BY_KIND[entity.kind])),
        key=lambda entity: entity.created_at,
    )


def _serialize_visible_rows(
    session: Session, viewer: Viewer, rows: Sequence[Row[Notification, bool]]
) -> list[NotificationEntity]:
    access = load_notification_access(session, viewer, [notification for notification, _ in rows])
    return [
        build_notification_entity(notification, is_read=is_read, shows_actor=access.shows_actor(notification))
        for notification, is_read in rows
        if access.shows_notification(notification)
    ]
