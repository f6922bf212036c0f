from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.classes.models import SchoolClass
from ransel.core.models import Record
from ransel.schools.models import School
from ransel.users.models import User


def build_council_id(school_id: str) -> UUID:
    """Sync identifies entities by UUID, and a school's id is its organization number."""
    return UUID(int=int(school_id))


class MatterStatus(StrEnum):
    PROPOSED = auto()
    ACTIVE = auto()
    CLOSED = auto()


class CouncilMatter(Record):
    __tablename__ = "council_matters"
    __table_args__ = (UniqueConstraint("proposer_id", "client_id"),)

    school_id: Mapped[str] = mapped_column(ForeignKey("schools.id"))
    proposer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    title: Mapped[str]
    description: Mapped[str]
    status: Mapped[MatterStatus] = mapped_column(default=MatterStatus.PROPOSED)
    decision: Mapped[str | None]
    status_changed_at: Mapped[datetime | None]

    school: Mapped[School] = relationship()
    proposer: Mapped[User] = relationship()


class CouncilRoleKind(StrEnum):
    BOARD = auto()
    MEMBER = auto()
    CLASS_CONTACT = "classContact"


class CouncilRole(Record):
    """A user has at most one seat (board or member) at a school, and can be the contact of several classes."""

    __tablename__ = "council_roles"
    __table_args__ = (
        UniqueConstraint("user_id", "school_id", "class_id", postgresql_nulls_not_distinct=True),
        CheckConstraint("(kind = 'CLASS_CONTACT') = (class_id IS NOT NULL)", name="contact_has_class"),
    )

    school_id: Mapped[str] = mapped_column(ForeignKey("schools.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[CouncilRoleKind]
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"))

    school: Mapped[School] = relationship()
    user: Mapped[User] = relationship()
    school_class: Mapped[SchoolClass | None] = relationship()
