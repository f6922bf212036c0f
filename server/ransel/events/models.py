from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.clock import get_now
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
    responder_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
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
    __table_args__ = (CheckConstraint("slots > 0", name="has_slots"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    sort_index: Mapped[int]
    title: Mapped[str]
    slots: Mapped[int]

    takers: Mapped[list[TaskTaker]] = relationship(
        cascade="all, delete-orphan", lazy="joined", order_by=(TaskTaker.created_at, TaskTaker.user_id)
    )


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

    tasks: Mapped[list[Task]] = relationship(cascade="all, delete-orphan", lazy="selectin", order_by=Task.sort_index)
