from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ransel.core.models import Record


class CalendarFeed(Record):
    """A user's subscription. Its URL holds the signed `id`, so deleting the row revokes the URL."""

    __tablename__ = "calendar_feeds"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
