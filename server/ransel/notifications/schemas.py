from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ransel.core.schemas import ClientId, Schema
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


class NotificationReadInput(Schema):
    """Each field narrows the selection, so an empty body marks every notification as read."""

    ids: list[UUID] | None = None
    target_id: UUID | None = None


class PushRegistrationInput(Schema):
    device_id: ClientId


class PushRegistration(Schema):
    token: str


class PushFetchInput(Schema):
    token: str
    shown_ids: list[UUID] = Field(description="What the device has shown since its last successful fetch, or more.")


class NotificationList(Schema):
    notifications: list[NotificationEntity]
