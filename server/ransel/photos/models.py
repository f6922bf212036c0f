from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.models import Base, Record


class Photo(Record):
    """An upload. It can be attached once, to a post, a comment or a message."""

    __tablename__ = "photos"
    __table_args__ = (UniqueConstraint("uploader_id", "client_id"),)

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    attached_at: Mapped[datetime | None]

    @property
    def image_key(self) -> str:
        return f"images/{self.id}.jpg"

    @property
    def thumbnail_key(self) -> str:
        return f"thumbnails/{self.id}.jpg"


class PostPhoto(Base):
    __tablename__ = "post_photos"

    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    sort_index: Mapped[int]

    photo: Mapped[Photo] = relationship(lazy="joined", innerjoin=True)
