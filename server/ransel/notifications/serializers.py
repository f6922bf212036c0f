from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from ransel.access.notifications import load_notification_access
from ransel.access.viewer import Viewer
from ransel.notifications.entities import build_notification_entity
from ransel.notifications.messages import list_message_notifications
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.notifications.preferences import PREFERENCE_BY_KIND, is_enabled
from ransel.notifications.schemas import NotificationEntity


def serialize_notifications(
    session: Session, viewer: Viewer, notification_ids: Collection[UUID]
) -> list[NotificationEntity]:
    return _load_notifications(session, viewer, Notification.id.in_(notification_ids))


def list_unread_notifications(session: Session, viewer: Viewer, since: datetime) -> list[NotificationEntity]:
    """Return the unread notifications after `since` whose toggles are on, messages included, oldest first."""
    notifications = [
        *_load_notifications(session, viewer, ~NotificationRecipient.is_read & (Notification.created_at > since)),
        *list_message_notifications(session, viewer, since),
    ]
    return sorted(
        (entity for entity in notifications if is_enabled(viewer.user, PREFERENCE_BY_KIND[entity.kind])),
        key=lambda entity: entity.created_at,
    )


def _load_notifications(session: Session, viewer: Viewer, condition: ColumnElement[bool]) -> list[NotificationEntity]:
    query = (
        select(Notification, NotificationRecipient.is_read)
        .join_from(Notification, NotificationRecipient)
        .where(NotificationRecipient.user_id == viewer.user.id, condition)
        .order_by(Notification.created_at, Notification.id)
    )
    rows = session.execute(query).all()
    access = load_notification_access(session, viewer, {notification.target_id for notification, _ in rows})
    return [
        build_notification_entity(notification, is_read=is_read, shows_actor=access.shows_actor(notification))
        for notification, is_read in rows
        if access.shows_notification(notification)
    ]
