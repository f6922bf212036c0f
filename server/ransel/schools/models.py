from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ransel.core.models import Base
from ransel.sync.models import ScopeOwner


class SchoolKind(StrEnum):
    SCHOOL = auto()
    KINDERGARTEN = auto()


class School(Base, ScopeOwner):
    """A school or kindergarten from the public register. The id is its organization number."""

    __tablename__ = "schools"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    kind: Mapped[SchoolKind]
    municipality: Mapped[str]
    min_grade: Mapped[int | None]
    max_grade: Mapped[int | None]
    departments: Mapped[list[str]] = mapped_column(JSONB, default=list)
    # Udir's DatoEndret at the last refresh. A refresh downloads the full record only when it differs.
    udir_version: Mapped[str | None]
    has_verified_class: Mapped[bool] = mapped_column(default=False)


class SchoolAffiliation(Base):
    """A school where a user has ever had a placement, and whose content may therefore carry their name."""

    __tablename__ = "school_affiliations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    school_id: Mapped[str] = mapped_column(ForeignKey("schools.id"), primary_key=True, index=True)
