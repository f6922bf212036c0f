from datetime import datetime
from typing import Literal
from uuid import UUID

from ransel.core.schemas import Schema
from ransel.notifications.kinds import NotificationKind
from ransel.users.schemas import Person


class NotificationEntity(Schema):
    type: Literal["notification"]
    id: UUID
    kind: NotificationKind
    target_id: UUID
    actor: Person | None
    subject: str
    is_read: bool
    created_at: datetime
