from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.models import Base, Record
from ransel.photos.models import Photo
from ransel.posts.models import Post
from ransel.users.models import User


class Comment(Record):
    __tablename__ = "comments"
    __table_args__ = (UniqueConstraint("author_id", "client_id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    text: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"), unique=True)
    is_edited: Mapped[bool] = mapped_column(default=False)

    post: Mapped[Post] = relationship()
    author: Mapped[User] = relationship()
    photo: Mapped[Photo | None] = relationship()


class ReactionEmoji(StrEnum):
    HEART = "❤️"
    THUMBS_UP = "👍"
    LAUGHING = "😂"
    PARTY = "🎉"
    THANKS = "🙏"
    SAD = "😢"


class Reaction(Base):
    __tablename__ = "reactions"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    emoji: Mapped[ReactionEmoji]
    created_at: Mapped[datetime]
