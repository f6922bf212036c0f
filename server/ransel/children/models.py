from datetime import date, datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.clock import get_now
from ransel.core.models import Base, Record
from ransel.users.models import User

if TYPE_CHECKING:
    from ransel.classes.models import Placement


class Guardianship(Base):
    """An active guardian of a child. A person who is only invited has an Invite instead."""

    __tablename__ = "guardianships"

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    user: Mapped[User] = relationship()


class HideFlag(Base):
    """One guardian's choice to hide a child. It outlives that guardianship."""

    __tablename__ = "hide_flags"

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


class Child(Record):
    __tablename__ = "children"
    __table_args__ = (UniqueConstraint("creator_id", "client_id"),)

    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    first_name: Mapped[str]
    last_name: Mapped[str]
    birth_date: Mapped[date]
    # True while the child has a HideFlag. Stored, because nearly every access query filters on it.
    is_hidden: Mapped[bool] = mapped_column(default=False)

    guardianships: Mapped[list[Guardianship]] = relationship(cascade="all, delete-orphan")
    hide_flags: Mapped[list[HideFlag]] = relationship(cascade="all, delete-orphan")
    placements: Mapped[list["Placement"]] = relationship(back_populates="child", cascade="all, delete-orphan")

    @property
    def guardians(self) -> list[User]:
        return [guardianship.user for guardianship in self.guardianships]

    @property
    def guardian_ids(self) -> set[UUID]:
        return {guardianship.user_id for guardianship in self.guardianships}

    @property
    def member_placements(self) -> list["Placement"]:
        return [placement for placement in self.placements if placement.is_member]

    @property
    def listed_placements(self) -> list["Placement"]:
        """The placements through which other families see the child."""
        return [] if self.is_hidden else self.member_placements
