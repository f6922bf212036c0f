from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from ransel.access.viewer import Viewer
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.notifications.serializers import serialize_notifications
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

SNAPSHOT_SIZE = 100

_LATEST_ID_QUERY = (
    select(Notification.id)
    .join(Notification.recipients)
    .where(NotificationRecipient.user_id == bindparam("user_id"))
    .order_by(Notification.created_at.desc(), Notification.id)
    .limit(bindparam("limit"))
)


def _list_latest_ids(session: Session, viewer: Viewer, scope_ids: Collection[int]) -> Sequence[UUID]:
    if viewer.user.scope_id not in scope_ids:
        return []
    return session.scalars(_LATEST_ID_QUERY, {"user_id": viewer.user.id, "limit": SNAPSHOT_SIZE}).all()


SOURCES = [SyncSource(EntityType.NOTIFICATION, serialize_notifications, _list_latest_ids)]
