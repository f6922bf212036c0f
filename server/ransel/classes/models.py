from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.children.models import Child
from ransel.core.models import Record
from ransel.schools.models import School
from ransel.sync.models import ScopeOwner
from ransel.users.models import User


class SchoolClass(Record, ScopeOwner):
    """A class, or a kindergarten department (no grade), during one school year."""

    __tablename__ = "classes"
    __table_args__ = (
        UniqueConstraint("school_id", "school_year", "grade", "name_key", postgresql_nulls_not_distinct=True),
        CheckConstraint("grade BETWEEN 1 AND 10", name="grade_range"),
    )

    school_id: Mapped[str] = mapped_column(ForeignKey("schools.id"))
    school_year: Mapped[int]
    grade: Mapped[int | None]
    name: Mapped[str]
    # The name without case and spaces, so that different spellings are one class.
    name_key: Mapped[str]
    is_verified: Mapped[bool] = mapped_column(default=False)

    school: Mapped[School] = relationship(lazy="joined", innerjoin=True)

    @property
    def label(self) -> str:
        """The name that parents use: "3A", "3 Rød", "3. trinn" or "Blåbær"."""
        if self.grade is None:
            return self.name
        if not self.name:
            return f"{self.grade}. trinn"
        return f"{self.grade} {self.name}" if len(self.name) > 1 or self.name.isdigit() else f"{self.grade}{self.name}"


class PlacementStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    REJECTED = auto()
    PAST = auto()


class PlacementOrigin(StrEnum):
    REQUEST = auto()
    ROLLOVER = auto()


# The statuses that give a family access to the class.
MEMBER_STATUSES = (PlacementStatus.ACTIVE, PlacementStatus.PAST)
OPEN_STATUSES = (PlacementStatus.PENDING, PlacementStatus.ACTIVE)


class Placement(Record):
    __tablename__ = "placements"
    __table_args__ = (
        Index(
            "uq_placements_open",
            "child_id",
            "class_id",
            unique=True,
            postgresql_where=text("status IN ('PENDING', 'ACTIVE')"),
        ),
        UniqueConstraint("child_id", "client_id"),
        CheckConstraint("(status = 'PAST') = (ended_at IS NOT NULL)", name="past_has_end"),
        CheckConstraint("status NOT IN ('ACTIVE', 'PAST') OR activated_at IS NOT NULL", name="member_has_start"),
    )

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"), index=True)
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    status: Mapped[PlacementStatus] = mapped_column(default=PlacementStatus.PENDING)
    origin: Mapped[PlacementOrigin] = mapped_column(default=PlacementOrigin.REQUEST)
    client_id: Mapped[str | None]
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    decider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # A rejected placement has this time only if the family was removed from the class.
    activated_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # Set while the decider can undo the approval. A periodic task clears it.
    undo_deadline: Mapped[datetime | None] = mapped_column(index=True)
    # Shared with the placements that needed no approval because of this one. An undo removes them all.
    admission_id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid(), index=True)
    # The rollover job has processed the end of this placement's school year.
    is_rolled_over: Mapped[bool] = mapped_column(default=False)

    child: Mapped[Child] = relationship(back_populates="placements")
    school_class: Mapped[SchoolClass] = relationship()
    requester: Mapped[User] = relationship(foreign_keys=requester_id)
    decider: Mapped[User | None] = relationship(foreign_keys=decider_id)

    @property
    def is_member(self) -> bool:
        return self.status in MEMBER_STATUSES

    @hybrid_property
    def is_pending_request(self) -> bool:
        return (self.origin == PlacementOrigin.REQUEST) & (self.status == PlacementStatus.PENDING)

    @hybrid_property
    def is_unanswered_rollover(self) -> bool:
        return (self.origin == PlacementOrigin.ROLLOVER) & (self.status == PlacementStatus.PENDING)
