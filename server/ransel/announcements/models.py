from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.clock import get_now
from ransel.core.models import Base
from ransel.posts.models import Post, PostKind


class PollOption(Base):
    __tablename__ = "poll_options"

    announcement_id: Mapped[UUID] = mapped_column(
        Uuid, ForeignKey("polls.announcement_id", ondelete="CASCADE"), primary_key=True
    )
    option_index: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str]


class Vote(Base):
    """One option that one user chose."""

    __tablename__ = "votes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["announcement_id", "option_index"],
            ["poll_options.announcement_id", "poll_options.option_index"],
            ondelete="CASCADE",
        ),
    )

    announcement_id: Mapped[UUID] = mapped_column(primary_key=True)
    option_index: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Poll(Base):
    __tablename__ = "polls"

    announcement_id: Mapped[UUID] = mapped_column(
        Uuid, ForeignKey("announcements.id", ondelete="CASCADE"), primary_key=True
    )
    is_multiple_choice: Mapped[bool]

    options: Mapped[list[PollOption]] = relationship(
        cascade="all, delete-orphan", lazy="joined", order_by=PollOption.option_index
    )


class MoneyCollection(Base):
    __tablename__ = "money_collections"
    __table_args__ = (CheckConstraint("suggested_amount > 0", name="positive_amount"),)

    announcement_id: Mapped[UUID] = mapped_column(
        Uuid, ForeignKey("announcements.id", ondelete="CASCADE"), primary_key=True
    )
    # In whole kroner.
    suggested_amount: Mapped[int]
    vipps_number: Mapped[str]
    number_changed_at: Mapped[datetime | None]


class Payment(Base):
    """A user's own statement that they have paid. No money passes through the server."""

    __tablename__ = "payments"

    announcement_id: Mapped[UUID] = mapped_column(
        Uuid, ForeignKey("money_collections.announcement_id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # The number on the payer's screen, which the collector may have changed since.
    vipps_number: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class AnnouncementRead(Base):
    __tablename__ = "announcement_reads"

    announcement_id: Mapped[UUID] = mapped_column(
        Uuid, ForeignKey("announcements.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Announcement(Post):
    __tablename__ = "announcements"
    __table_args__ = ()
    __mapper_args__ = {"polymorphic_identity": PostKind.ANNOUNCEMENT}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    text: Mapped[str]
    is_edited: Mapped[bool] = mapped_column(default=False)
    is_pinned: Mapped[bool] = mapped_column(default=False)

    poll: Mapped[Poll | None] = relationship(cascade="all, delete-orphan", passive_deletes=True)
    collection: Mapped[MoneyCollection | None] = relationship(cascade="all, delete-orphan", lazy="joined")
