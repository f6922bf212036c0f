from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.clock import OSLO, get_now
from ransel.core.models import Base, Record
from ransel.posts.models import Post, PostKind
from ransel.users.models import User


class RsvpAnswer(StrEnum):
    YES = auto()
    NO = auto()


class Rsvp(Base):
    __tablename__ = "rsvps"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), primary_key=True)
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"), primary_key=True, index=True)
    responder_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    answer: Mapped[RsvpAnswer]
    answered_at: Mapped[datetime]


class TaskTaker(Base):
    __tablename__ = "task_takers"

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class Task(Record):
    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("slots > 0", name="has_slots"),
        CheckConstraint("(starts_at IS NULL) = (ends_at IS NULL)", name="has_both_times_or_none"),
        CheckConstraint("ends_at > starts_at", name="end_after_start"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    sort_index: Mapped[int]
    title: Mapped[str]
    slots: Mapped[int]
    # Null unless the task is a shift.
    starts_at: Mapped[datetime | None]
    ends_at: Mapped[datetime | None]

    takers: Mapped[list[TaskTaker]] = relationship(
        cascade="all, delete-orphan", lazy="joined", order_by=(TaskTaker.created_at, TaskTaker.user_id)
    )


class CoOrganizer(Base):
    __tablename__ = "co_organizers"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Event(Post):
    __tablename__ = "events"
    __table_args__ = (CheckConstraint("ends_at > starts_at", name="end_after_start"),)
    __mapper_args__ = {"polymorphic_identity": PostKind.EVENT}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    place: Mapped[str | None]
    description: Mapped[str]
    # An all-day event starts and ends at midnight in Oslo.
    is_all_day: Mapped[bool] = mapped_column(default=False, server_default="false")
    rsvp_deadline: Mapped[date | None]
    reminded_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    # Calendar apps replace their copy of the event when this increases, and an edit of an earlier one is rejected.
    revision: Mapped[int] = mapped_column(default=0, server_default="0")

    tasks: Mapped[list[Task]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=Task.sort_index
    )

    @property
    def first_day(self) -> date:
        return self.starts_at.astimezone(OSLO).date()

    @property
    def last_day(self) -> date:
        """`ends_at` is exclusive, so an event that ends at midnight has the day before as its last."""
        return (self.ends_at - timedelta.resolution).astimezone(OSLO).date()
