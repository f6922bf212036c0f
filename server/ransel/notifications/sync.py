from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.viewer import Viewer
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.notifications.serializers import serialize_notifications
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SNAPSHOT_SIZE = 100


def _list_latest_ids(session: Session, viewer: Viewer, scope_ids: Collection[int]) -> Sequence[UUID]:
    if viewer.user.scope_id not in scope_ids:
        return []
    query = select(Notification.id).join(NotificationRecipient).where(NotificationRecipient.user_id == viewer.user.id)
    return session.scalars(query.order_by(Notification.created_at.desc(), Notification.id).limit(SNAPSHOT_SIZE)).all()


SOURCES = [SyncSource(EntityType.NOTIFICATION, serialize_notifications, _list_latest_ids)]
