from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from sqlalchemy import CheckConstraint, Constraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.classes.models import SchoolClass
from ransel.core.clock import get_now
from ransel.core.models import Base, Record
from ransel.friend_groups.models import FriendGroup
from ransel.schools.models import School
from ransel.users.models import User


class PostKind(StrEnum):
    EVENT = auto()
    ANNOUNCEMENT = auto()


class PlacementReference(Protocol):
    """The attributes of a placement that decide whether an audience contains it."""

    @property
    def class_id(self) -> UUID: ...
    @property
    def school_id(self) -> str: ...
    @property
    def school_year(self) -> int: ...
    @property
    def grade(self) -> int | None: ...
    @property
    def friend_group_scope_ids(self) -> list[int]: ...


class AudienceClass(Base):
    __tablename__ = "audience_classes"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    school_class: Mapped[SchoolClass] = relationship(lazy="joined", innerjoin=True)


class AudienceGrade(Base):
    __tablename__ = "audience_grades"
    __table_args__ = (CheckConstraint("grade BETWEEN 1 AND 10", name="grade_range"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    school_year: Mapped[int] = mapped_column(primary_key=True)
    grade: Mapped[int] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Post(Record):
    """What events and announcements share: an author, and an audience within one school.

    Each part of the audience has the time at which it was added, so an edit never reaches a family that has left.
    """

    __tablename__ = "posts"
    __table_args__: tuple[Constraint, ...] = (
        UniqueConstraint("author_id", "kind", "client_id"),
        CheckConstraint("(friend_group_id IS NULL) = (friend_group_since IS NULL)", name="friend_group_has_time"),
        CheckConstraint("friend_group_id IS NULL OR kind = 'EVENT'", name="friend_group_only_for_event"),
    )
    __mapper_args__ = {"polymorphic_on": "kind"}  # noqa: RUF012

    kind: Mapped[PostKind]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    school_id: Mapped[str] = mapped_column(ForeignKey("schools.id"), index=True)
    # Null unless the audience is the whole school.
    school_wide_since: Mapped[datetime | None]
    # Null unless the audience is one friend group, and nobody else.
    friend_group_id: Mapped[UUID | None] = mapped_column(ForeignKey("friend_groups.id"), index=True)
    friend_group_since: Mapped[datetime | None]
    # Only an event sets this.
    include_siblings: Mapped[bool] = mapped_column(default=False)

    author: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    school: Mapped[School] = relationship(lazy="joined", innerjoin=True)
    friend_group: Mapped[FriendGroup | None] = relationship(lazy="selectin")
    audience_classes: Mapped[list[AudienceClass]] = relationship(cascade="all, delete-orphan", lazy="selectin")
    audience_grades: Mapped[list[AudienceGrade]] = relationship(cascade="all, delete-orphan", lazy="selectin")

    @property
    def is_for_grade_or_school(self) -> bool:
        return bool(self.school_wide_since or self.audience_grades)

    def get_targeting_time(self, reference: PlacementReference) -> datetime | None:
        """Return when the placement's class or friend group entered the audience, or None if it is outside."""
        if self.friend_group:
            return self.friend_group_since if self.friend_group.scope_id in reference.friend_group_scope_ids else None
        if reference.school_id != self.school_id:
            return None
        times = [target.created_at for target in self.audience_classes if target.class_id == reference.class_id]
        times += [
            target.created_at
            for target in self.audience_grades
            if (target.school_year, target.grade) == (reference.school_year, reference.grade)
        ]
        return min(times, default=self.school_wide_since)
