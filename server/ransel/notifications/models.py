from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.clock import get_now
from ransel.core.models import Base, Record
from ransel.notifications.kinds import NotificationKind
from ransel.users.models import User


class Notification(Record):
    """One occurrence. Its recipients share the row and the id, so one socket frame serves them all."""

    __tablename__ = "notifications"

    kind: Mapped[NotificationKind]
    target_id: Mapped[UUID] = mapped_column(index=True)
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    subject: Mapped[str]
    # Copied from the event, because a cancellation outlives it.
    event_school_id: Mapped[str | None]
    event_starts_at: Mapped[datetime | None]

    actor: Mapped[User | None] = relationship(lazy="joined")
    recipients: Mapped[list["NotificationRecipient"]] = relationship(
        primaryjoin="Notification.id == foreign(NotificationRecipient.notification_id)", viewonly=True
    )


class NotificationRecipient(Base):
    """The table has no foreign keys, because checking them triples the time to insert a school's guardians.

    `delete_recipients` takes the place of a cascade, and a user's row is never deleted.
    """

    __tablename__ = "notification_recipients"
    __table_args__ = (Index(None, "notification_id", postgresql_where=text("is_mail_pending")),)

    notification_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    is_read: Mapped[bool]
    is_mail_pending: Mapped[bool]


class PushDevice(Base):
    """The push registration of one auth session. Signing out deletes it."""

    __tablename__ = "push_devices"

    auth_session_id: Mapped[UUID] = mapped_column(ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True)
    device_id: Mapped[str]
    # The unread notifications that the device has acknowledged.
    shown_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
